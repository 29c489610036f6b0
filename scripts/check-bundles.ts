// Exports the iOS and Android bundles, checks what they contain, and compiles them for Hermes.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { APP_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the repository's root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const FORBIDDEN_SOURCES = [
  /^\/(apps\/api|data|dev|test)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/any-ascii\//,
];

/** The hosts for which React Native publishes the compiler. */
const COMPILER_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function findBundlePath(platform: string): string {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const [fileName, ...others] = readdirSync(directory).filter((name) => name.endsWith('.js'));
  if (!fileName || others.length > 0) throw new Error(`expected one bundle in ${directory}`);
  return path.join(directory, fileName);
}

function checkSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}: its path format changed`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains:\n${forbiddenSources.join('\n')}`);
  }
}

async function compileBundle(bundlePath: string): Promise<void> {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATH_BY_HOST[host];
  if (!compilerPath) return console.warn(`Not compiled: there is no Hermes compiler for ${host}.`);

  const compiler = createRequire(import.meta.url).resolve(
    `hermes-compiler/hermesc/${compilerPath}`,
  );
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  // -O0 skips the optimizer, which does not change the syntax that Hermes accepts.
  await promisify(execFile)(compiler, [
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`Compiled ${path.relative(APP_DIRECTORY, bytecodePath)}`);
}

// Like a native build, this compiles the unminified bundle in a second step. The export's own
// bytecode step also optimizes and rewrites the source maps, one platform at a time.
runExpo([
  'export',
  '--source-maps',
  '--no-minify',
  '--no-bytecode',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);

const bundlePaths = PLATFORMS.map(findBundlePath);
bundlePaths.forEach(checkSources);
console.log('The iOS and Android bundles hold no development code or server data.');
await Promise.all(bundlePaths.map(compileBundle));
