import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@plotling/contract';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Each of these has one locale for every language. */
export const LOCALE_DIRECTORIES = {
  app: 'apps/mobile/src/locales',
  permissionPrompts: 'apps/mobile/permission-prompts',
  server: 'apps/api/src/locales',
  problems: 'data/problems/locales',
  guides: 'data/guides/locales',
  lexicons: 'data/lexicons',
  plantNames: 'data/names',
};

/** Values by their dot-separated path in the JSON file. */
export type Locale<Value = string> = Record<string, Value>;

/** Returns null if `directory` has no locale for `language`. */
export function readLocale<Value = string>(
  directory: string,
  language: Language,
): Locale<Value> | null {
  const filePath = path.join(ROOT_DIRECTORY, directory, `${language}.json`);
  return existsSync(filePath) ? Object.fromEntries(listEntries<Value>(readJson(filePath))) : null;
}

function readJson(filePath: string): object {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (cause) {
    throw new Error(`${filePath} is not valid JSON`, { cause });
  }
}

/** An array of strings is one value. */
function listEntries<Value>(node: object, keyPrefix = ''): [string, Value][] {
  return Object.entries(node).flatMap(([name, child]) => {
    const isStringArray = Array.isArray(child) && child.every((item) => typeof item === 'string');
    const isLeaf = isStringArray || !(child instanceof Object);
    return isLeaf ? [[keyPrefix + name, child]] : listEntries<Value>(child, `${keyPrefix}${name}.`);
  });
}
