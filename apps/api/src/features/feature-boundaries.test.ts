import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

/** An area may use only the areas before it. */
const AREA_ORDER = ['account', 'knowledge', 'garden', 'community', 'studio', 'overview'];
/** A table after an SQL keyword, or named in a query builder call or a foreign key. */
const TABLE_REFERENCE = /(?:(?:FROM|JOIN|UPDATE|INTO)\s+"?|(?:Join|from|ForeignKey)\(\s*')(\w+)/g;

const sourceFiles = readdirSync(import.meta.dirname, { recursive: true })
  .filter((file) => file.includes('/') && file.endsWith('.ts') && !file.endsWith('.test.ts'))
  .map((file) => ({ file, text: readFileSync(path.join(import.meta.dirname, file), 'utf8') }));

function getAreaName(file) {
  return file.split('/')[0];
}

function getFeatureName(file) {
  return path.dirname(file).split('/').slice(0, 2).join('/');
}

/** Pairs of files: the importing one and the imported one. */
function listImports() {
  return sourceFiles.flatMap(({ file, text }) =>
    ts
      .preProcessFile(text)
      .importedFiles.filter(({ fileName }) => fileName.startsWith('..'))
      .map(({ fileName }) => [file, path.join(file, '..', fileName)]),
  );
}

/** Pairs of files: one whose SQL names a table, and the one that declares that table. */
function listTableUses() {
  const listMatches = (pattern) =>
    sourceFiles.flatMap(({ file, text }) =>
      [...text.matchAll(pattern)].map(([, table]) => [table, file]),
    );
  const entityFilesByTable = new Map(listMatches(/@Entity\('(\w+)'/g));
  return listMatches(TABLE_REFERENCE)
    .filter(([table]) => entityFilesByTable.has(table))
    .map(([table, file]) => [file, entityFilesByTable.get(table)]);
}

/** `access` has no index in the order: it reads every area's tables, and every area asks it. */
function findUsesOfLaterAreas(pairs) {
  return pairs.filter((pair) => {
    const [userIndex, usedIndex] = pair.map((file) => AREA_ORDER.indexOf(getAreaName(file)));
    return userIndex >= 0 && usedIndex > userIndex;
  });
}

/** Repeatedly drops imports of features that import nothing; what remains leads into a cycle. */
function findCyclicImports(imports) {
  const importers = new Set(imports.map(([importer]) => importer));
  const remaining = imports.filter(([, imported]) => importers.has(imported));
  return remaining.length === imports.length ? remaining : findCyclicImports(remaining);
}

function formatPairs(pairs) {
  return [...new Set(pairs.map((pair) => pair.join(' -> ')))];
}

test('every feature belongs to a known area', () => {
  const areaNames = new Set(sourceFiles.map(({ file }) => getAreaName(file)));

  expect(areaNames).toEqual(new Set([...AREA_ORDER, 'access']));
});

test('no area imports a later one', () => {
  expect(formatPairs(findUsesOfLaterAreas(listImports()))).toEqual([]);
});

test("no area's SQL names a later area's table", () => {
  expect(formatPairs(findUsesOfLaterAreas(listTableUses()))).toEqual([]);
});

test('features form no import cycle', () => {
  const featureImports = listImports()
    .map((pair) => pair.map(getFeatureName))
    .filter(([importer, imported]) => importer !== imported);

  expect(formatPairs(findCyclicImports(featureImports))).toEqual([]);
});
