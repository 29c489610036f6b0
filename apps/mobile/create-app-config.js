const { readdirSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const { withStorageSize } = require('./plugins/with-storage-size');
const { withoutUnusedCapabilities } = require('./plugins/without-unused-capabilities');
const { PRIVACY_MANIFEST } = require('./privacy-manifest');

const APPLICATION_ID = 'app.plotling.garden';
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

/** Two digits each for minor, patch and `BUILD_REVISION`: revision 4 of 1.2.3 is 1020304. */
function getBuildNumber() {
  const revision = process.env.BUILD_REVISION || '0';
  const parts = [...version.split('.'), revision];
  if (!parts.every((part) => /^\d{1,2}$/.test(part))) {
    throw new Error(
      `version ${version} and BUILD_REVISION ${revision} must consist of integers from 0 to 99`,
    );
  }
  return Number(parts.map((part) => part.padStart(2, '0')).join(''));
}

/** The Expo config for an entry point in `projectDirectory` that talks to `apiUrl`. */
function createAppConfig({ projectDirectory, apiUrl }) {
  const resolveFile = (file) => path.relative(projectDirectory, require.resolve(file));
  const { ios: prompts } = require('./permission-prompts/en.json');

  return {
    name: 'Plotling',
    slug: 'plotling',
    version,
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
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(getBuildNumber()),
      appleTeamId: process.env.APPLE_TEAM_ID || undefined,
      appStoreUrl: process.env.APP_STORE_URL || undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: getBuildNumber(),
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
      adaptiveIcon: {
        foregroundImage: resolveFile('./assets/adaptive-icon.png'),
        backgroundColor: SKY_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: [
      withoutUnusedCapabilities,
      withStorageSize,
      // Without a scene manifest, an app built with Xcode 27 stops at launch on iOS 27.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
          // The library always links Core Motion, so App Store Connect requires this text.
          motionUsagePermission: prompts.NSMotionUsageDescription,
        },
      ],
    ],
    extra: { apiUrl },
  };
}

module.exports = { createAppConfig };
