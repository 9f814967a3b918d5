const BUNDLE_IDENTIFIER = 'app.cornersun';

// Several plugins write the same Info.plist keys, so each receives the same text. Passing `false`
// to one plugin would delete the key for all of them.
const cameraPermission = 'Cornersun uses the camera to photograph your child’s drawings.';
const microphonePermission =
  'Cornersun uses the microphone to record what your child says about a drawing.';
const photosPermission = 'Cornersun adds the photos you choose to your child’s sketchbook.';
const savePhotosPermission = 'Cornersun saves copies of your child’s drawings to Photos.';

const FONT_PATHS = [
  './node_modules/@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf',
  './node_modules/@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf',
];

const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cornersun',
  slug: 'cornersun',
  scheme: 'cornersun',
  version: require('./package.json').version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    buildNumber: '2',
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${BUNDLE_IDENTIFIER}`],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${BUNDLE_IDENTIFIER}`],
      'com.apple.developer.icloud-services': ['CloudKit'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Without scene support, a build made with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-media-library', { photosPermission, savePhotosPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F1E8',
        dark: { backgroundColor: '#1C1F24' },
      },
    ],
    '@bacons/apple-targets',
  ],
};
