module.exports = function configureBabel(api) {
  // Under Jest, a module loads on first use. A service test can then import a feature's index.ts
  // without loading that feature's screens and React Native.
  const presetOptions = api.env('test') ? { lazyImports: () => true } : {};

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
