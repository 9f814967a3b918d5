const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/benchmarks'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
  },
};

module.exports = {
  testTimeout: 300_000,
  maxWorkers: 2,
  // Each test file loads its own SQLite and OpenCV, so a worker is restarted as it grows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and query building makes many of them.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'Promise'],
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(.*react-native|@?expo|@gorhom|standard-navigation))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      ],
    },
  ],
};
