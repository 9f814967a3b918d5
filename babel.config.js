module.exports = function configureBabel(api) {
  // Under Jest, a module loads on first use. A service test can then import a feature's index.ts
  // without loading that feature's screens and React Native. The testing library registers Jest
  // hooks as it loads, which is not allowed inside a test.
  const isLazyImport = (specifier) => !specifier.includes('testing-library');
  const presetOptions = api.env('test') ? { lazyImports: isLazyImport } : {};

  return {
    presets: ['babel-preset-expo'],
    overrides: [
      {
        test: (filename) => Boolean(filename) && !filename.includes('node_modules'),
        presets: [['babel-preset-expo', presetOptions]],
        plugins: [['inline-import', { extensions: ['.sql'] }]],
      },
    ],
  };
};
