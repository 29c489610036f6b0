// Exports the iOS and Android bundles, and fails if they hold development code or if the app
// declares a permission that it does not use.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the repository's root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test)\/|\.test\.tsx?$/;

const USED_PERMISSIONS = new Set([
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  // Scheduled reminders are restored after a reboot.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // The image picker's camera requires it on Android 9 and earlier.
  'android.permission.WRITE_EXTERNAL_STORAGE',
]);

interface IntrospectedConfig {
  ios: { infoPlist: Record<string, unknown> };
  _internal: {
    modResults: {
      android: {
        manifest: {
          manifest: {
            'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[];
          };
        };
      };
    };
  };
}

function runExpo(args: string[]): string {
  return execFileSync('npx', ['expo', ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: {
      // The address goes into the native build, not the bundles, so any value serves here.
      PUBLIC_URL: 'https://api.plotling.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function findForbiddenSources(platform: string): string[] {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => readJson<{ sources: string[] }>(path.join(bundleDirectory, fileName)).sources,
    );

  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `the ${platform} source map does not list ${ENTRY_SOURCE}: its path format changed`,
    );
  }
  return sources.filter((source) => FORBIDDEN_SOURCE.test(source));
}

/**
 * Expo applies the dev client's plugin to every app in the workspace. That plugin's own build phase
 * deletes its prompt from release builds, so the prompt is left out here.
 */
function listIosPermissions(infoPlist: Record<string, unknown>): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .filter((key) => !String(infoPlist[key]).startsWith('Expo Dev Launcher'));
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>(
    path.join(APP_DIRECTORY, 'package.json'),
  );

  return Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ??
        [],
    );
}

function listDeclaredPermissions(): string[] {
  const config = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  ) as IntrospectedConfig;
  const elements = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const permissions = new Set([
    ...listIosPermissions(config.ios.infoPlist),
    ...elements.map((element) => element.$['android:name']),
    ...listLibraryPermissions(),
  ]);

  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions];
}

runExpo([
  'export',
  '--source-maps',
  '--no-bytecode',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);

const violations = [
  ...PLATFORMS.flatMap((platform) =>
    findForbiddenSources(platform).map((source) => `${platform} bundle contains ${source}`),
  ),
  ...listDeclaredPermissions()
    .filter((permission) => !USED_PERMISSIONS.has(permission))
    .map((permission) => `${permission} is declared but not in USED_PERMISSIONS`),
];

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS and Android bundles hold no development code and no unused permission.');
}
