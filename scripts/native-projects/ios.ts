import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type * as PlistModule from '@expo/plist';
import { LANGUAGES, APP_SCHEME } from '@plotling/contract';
import appPackage from '../../apps/mobile/package.json' with { type: 'json' };
import { listLibraryFiles } from './libraries';

// With `import`, Node and TypeScript disagree on this CommonJS package's default export.
const { default: plist } = createRequire(import.meta.url)('@expo/plist') as typeof PlistModule;

const EXPECTED_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface PrivacyManifest {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: unknown[];
  NSPrivacyAccessedAPITypes: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

function readPlist<Contents = Record<string, unknown>>(...pathSegments: string[]): Contents {
  return plist.parse(readFileSync(path.join(...pathSegments), 'utf8')) as Contents;
}

function checkLaunch(directory: string): void {
  const info = readPlist(directory, 'Info.plist');
  assert.equal(info.CFBundleShortVersionString, appPackage.version);
  assert.ok(Number(info.CFBundleVersion) > 1, 'CFBundleVersion is the default');
  assert.match(JSON.stringify(info.UIApplicationSceneManifest ?? {}), /EXExpoAppSceneDelegate/);
  assert.match(
    readFileSync(path.join(directory, 'AppDelegate.swift'), 'utf8'),
    /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  );
  assert.match(JSON.stringify(info.CFBundleURLTypes), new RegExp(`"${APP_SCHEME}"`));
  assert.match(JSON.stringify(info.NSAppTransportSecurity), /"NSAllowsArbitraryLoads":false/);
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
}

function checkPrompts(directory: string): void {
  const prompts = Object.entries(readPlist(directory, 'Info.plist'))
    // Expo applies the dev client's plugin to every app in the workspace. That plugin's build phase
    // deletes its prompt from release builds.
    .filter(([, text]) => typeof text === 'string' && !text.startsWith('Expo Dev Launcher'))
    .map(([key]) => key)
    .filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts.sort(), EXPECTED_PROMPTS);

  for (const language of LANGUAGES) {
    const filePath = path.join(directory, `Supporting/${language}.lproj/InfoPlist.strings`);
    const translatedPrompts = readFileSync(filePath, 'utf8').match(/NS\w+UsageDescription/g);
    assert.deepEqual(
      translatedPrompts?.toSorted(),
      EXPECTED_PROMPTS,
      `${filePath} has other prompts`,
    );
  }
}

function listApiReasons(manifest: PrivacyManifest): string[] {
  return manifest.NSPrivacyAccessedAPITypes.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

function checkPrivacyManifest(directory: string): void {
  const manifest = readPlist<PrivacyManifest>(directory, 'PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.notEqual(manifest.NSPrivacyCollectedDataTypes.length, 0, 'no collected data is declared');

  const libraryManifestPaths = [
    ...listLibraryFiles('ios/PrivacyInfo.xcprivacy'),
    ...listLibraryFiles('React/Resources/PrivacyInfo.xcprivacy'),
    ...listLibraryFiles('ReactCommon/react/timing/PrivacyInfo.xcprivacy'),
  ];
  const declaredReasons = listApiReasons(manifest);
  for (const filePath of libraryManifestPaths) {
    for (const reason of listApiReasons(readPlist(filePath))) {
      assert.ok(
        declaredReasons.includes(reason),
        `privacy-manifest.js lacks ${reason} of ${filePath}`,
      );
    }
  }
}

/** `directory` is the generated app target, which holds Info.plist. */
export function checkIosProject(directory: string): void {
  checkLaunch(directory);
  checkPrompts(directory);
  checkPrivacyManifest(directory);
  assert.deepEqual(Object.keys(readPlist(directory, 'Plotling.entitlements')), []);
}
