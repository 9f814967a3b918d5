const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature imports only from earlier rows. docs/architecture.md describes each feature. */
const FEATURE_ROWS = [
  ['premium', 'scanner'],
  ['artists'],
  ['drawings'],
  ['records', 'voice-notes', 'lighting'],
  ['photo-import', 'look-together', 'versions', 'export', 'widget', 'sync', 'sketchbook-merge'],
  ['capture', 'sketchbook', 'editor', 'gallery', 'backup', 'recovery'],
  ['album', 'year-in-review', 'paywall', 'settings', 'onboarding'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictImports(files, patterns) {
  const sourcePatterns = [
    { regex: '^(@dev|(\\.\\./)+dev)/', message: 'Pass stand-ins in through Services.' },
    { regex: '^@/features/[^/]+/', message: 'Import another feature through its index.ts.' },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias outside the current feature.' },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...sourcePatterns, ...patterns] }] },
  };
}

const featureRules = FEATURE_ROWS.map((row, rowIndex) =>
  restrictImports(
    row.map((feature) => `src/features/${feature}/**`),
    [
      {
        regex: `^@/features/(${FEATURE_ROWS.slice(rowIndex).flat().join('|')})$`,
        message: 'A feature imports only from earlier rows of FEATURE_ROWS.',
      },
    ],
  ),
);

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'dev/public/vendor', 'src/lib/database/migrations'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  restrictImports(['index.tsx', 'src/**'], []),
  restrictImports(
    ['src/shared/**', 'src/lib/**'],
    [{ regex: '^@/features/', message: 'shared and lib import no feature.' }],
  ),
  featureRules,
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'navigator', 'fetch'],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'Pass platform differences in through Services.' },
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes does not implement it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="aria-modal"]',
          message: 'On iOS, View ignores aria-modal. Use accessibilityViewIsModal.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > [name.name="aria-label"]',
          message: 'On iOS, this component ignores aria-label. Use accessibilityLabel.',
        },
      ],
    },
  },
  {
    files: ['{src,dev,modules,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['dev/**'],
    rules: { 'react/no-unknown-property': ['error', { ignore: ['onScrollEnd'] }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
