import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_SCHEME } from '@plotling/contract';
import configPlugins from 'expo/config-plugins.js';
import appPackage from '../../apps/mobile/package.json' with { type: 'json' };
import { listLibraryFiles } from './libraries';

const { Manifest, Scheme } = configPlugins.AndroidConfig;

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // Scheduled reminders are restored after a reboot.
  'RECEIVE_BOOT_COMPLETED',
  // The image picker's camera requires it on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** Merges the libraries' manifests into the app's, as Gradle does. */
async function listPermissions(appManifestPath: string): Promise<string[]> {
  const permissions = new Set<string>();
  const libraryManifestPaths = listLibraryFiles('android/src/main/AndroidManifest.xml');
  for (const filePath of [...libraryManifestPaths, appManifestPath]) {
    const { manifest } = await Manifest.readAndroidManifestAsync(filePath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'app/src/main/AndroidManifest.xml');
  assert.deepEqual(await listPermissions(manifestPath), EXPECTED_PERMISSIONS);

  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  assert.ok(Scheme.hasScheme(APP_SCHEME, manifest), `no intent filter opens ${APP_SCHEME}://`);
  // The sign-in redirect must reach the running activity.
  assert.equal(Manifest.getMainActivityOrThrow(manifest).$['android:launchMode'], 'singleTask');
  const { $: application } = Manifest.getMainApplicationOrThrow(manifest);
  assert.notEqual(
    application['android:usesCleartextTraffic'],
    'true',
    'cleartext traffic is allowed',
  );

  const buildScript = readFileSync(path.join(directory, 'app/build.gradle'), 'utf8');
  assert.equal(/versionName "(.+)"/.exec(buildScript)?.[1], appPackage.version);
  assert.ok(Number(/versionCode (\d+)/.exec(buildScript)?.[1]) > 1, 'versionCode is the default');

  const properties = readFileSync(path.join(directory, 'gradle.properties'), 'utf8');
  assert.match(properties, /^hermesEnabled=true$/m);
  assert.match(properties, /^AsyncStorage_db_size_in_MB=\d+$/m);
}
