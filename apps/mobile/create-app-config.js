const { readdirSync } = require('node:fs');
const path = require('node:path');
const { withStorageSize } = require('./plugins/with-storage-size');

const PAGE_COLOR = '#FAFFF0';
const PRIMARY_COLOR = '#1F5D01';
const SKY_COLOR = '#97C4E4';

const LANGUAGES = readdirSync(path.join(__dirname, 'permission-prompts'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

/** Libraries and the Android template declare these; the app does not use them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** The Expo config for an entry point in `projectDirectory` that talks to `apiUrl`. */
function createAppConfig({ projectDirectory, apiUrl }) {
  const resolveFile = (file) => path.relative(projectDirectory, require.resolve(file));
  const { ios: prompts } = require('./permission-prompts/en.json');

  return {
    name: 'Plotling',
    slug: 'plotling',
    version: require('./package.json').version,
    scheme: 'plotling',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: PAGE_COLOR,
    icon: resolveFile('./assets/icon.png'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, resolveFile(`./permission-prompts/${language}.json`)]),
    ),
    ios: {
      bundleIdentifier: 'app.plotling.garden',
      appStoreUrl: process.env.APP_STORE_URL || undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: 'app.plotling.garden',
      playStoreUrl: 'https://play.google.com/store/apps/details?id=app.plotling.garden',
      adaptiveIcon: {
        foregroundImage: resolveFile('./assets/adaptive-icon.png'),
        backgroundColor: SKY_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      withStorageSize,
      '@rnmapbox/maps',
      'expo-background-task',
      [
        'expo-splash-screen',
        {
          image: resolveFile('./assets/splash-icon.png'),
          imageWidth: 192,
          backgroundColor: PAGE_COLOR,
        },
      ],
      [
        'expo-notifications',
        { icon: resolveFile('./assets/notification-icon.png'), color: PRIMARY_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-media-library',
        {
          photosPermission: prompts.NSPhotoLibraryUsageDescription,
          savePhotosPermission: prompts.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: prompts.NSCameraUsageDescription,
          photosPermission: prompts.NSPhotoLibraryUsageDescription,
          // iOS refuses to open its video camera without this prompt.
          microphonePermission: prompts.NSMicrophoneUsageDescription,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
    extra: { apiUrl },
  };
}

module.exports = { createAppConfig };
