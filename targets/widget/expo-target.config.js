const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CornersunWidget',
  displayName: config.name,
  // The default is 18.0, which would leave the app's iOS 16 and 17 users without the widget.
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  // The values of src/shared/theme/tokens.ts.
  colors: {
    $accent: '#F2B53A',
    $widgetBackground: { light: '#F7F1E8', dark: '#1C1F24' },
    textPrimary: { light: '#33475B', dark: '#E8EAED' },
    textSecondary: { light: '#52687E', dark: '#A8B0BA' },
  },
});
