const appConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: { reactCompiler: appConfig.experiments.reactCompiler },
  platforms: ['web'],
  web: { output: 'single' },
};
