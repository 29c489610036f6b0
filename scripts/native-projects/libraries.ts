import { existsSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../apps/mobile/package.json' with { type: 'json' };

const MODULES_DIRECTORY = path.resolve(import.meta.dirname, '../../node_modules');

/** Returns `relativePath` in each of the app's dependencies that has such a file. */
export function listLibraryFiles(relativePath: string): string[] {
  return Object.keys(appPackage.dependencies)
    .map((name) => path.join(MODULES_DIRECTORY, name, relativePath))
    .filter(existsSync);
}
