import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { checkLanguage, listAppLanguages } from './check-language';
import { LOCALE_DIRECTORIES, ROOT_DIRECTORY } from './locale-files';

const { app, server, problems, lexicons } = LOCALE_DIRECTORIES;

function readIndex(directory) {
  return readFileSync(path.join(ROOT_DIRECTORY, directory, 'index.ts'), 'utf8');
}

describe.each(listAppLanguages())('%s', (language) => {
  test('passes every rule', () => {
    expect(checkLanguage(language)).toEqual([]);
  });

  test('is imported by every index', () => {
    const importPattern = new RegExp(`'\\./${language}(\\.json)?'`);

    for (const directory of [app, server, problems, lexicons]) {
      expect(readIndex(directory), directory).toMatch(importPattern);
    }
  });
});
