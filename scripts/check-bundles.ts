// Exports the iOS and Android bundles, and fails if they hold development code or server data.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the repository's root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(data|dev|test)\/|\.test\.tsx?$/;

function readSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function findForbiddenSources(platform: string): string[] {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readSources(path.join(bundleDirectory, fileName)));

  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `the ${platform} source map does not list ${ENTRY_SOURCE}: its path format changed`,
    );
  }
  return sources.filter((source) => FORBIDDEN_SOURCE.test(source));
}

runExpo([
  'export',
  '--source-maps',
  '--no-bytecode',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);

const violations = PLATFORMS.flatMap((platform) =>
  findForbiddenSources(platform).map((source) => `${platform} bundle contains ${source}`),
);

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS and Android bundles hold no development code or server data.');
}
