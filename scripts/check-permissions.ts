// Fails if the app declares a permission that it does not use.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../apps/mobile/package.json' with { type: 'json' };
import { runExpo } from './run-expo';

const MODULES_DIRECTORY = path.resolve(import.meta.dirname, '../node_modules');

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
  return Object.keys(appPackage.dependencies)
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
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

const unusedPermissions = listDeclaredPermissions().filter((name) => !USED_PERMISSIONS.has(name));

if (unusedPermissions.length > 0) {
  console.error(`Declared but not in USED_PERMISSIONS: ${unusedPermissions.join(', ')}`);
  process.exitCode = 1;
} else {
  console.log('The app declares no unused permission.');
}
