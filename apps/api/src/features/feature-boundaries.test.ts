import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const featuresDirectory = import.meta.dirname;

function getFeatureName(filePath) {
  const directory = path.relative(featuresDirectory, path.dirname(filePath));
  return directory.split(path.sep).slice(0, 2).join('/');
}

/** Pairs of feature names: the importing feature and the imported one. */
function listFeatureImports() {
  return readdirSync(featuresDirectory, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map((file) => path.join(featuresDirectory, file))
    .flatMap((filePath) =>
      ts
        .preProcessFile(readFileSync(filePath, 'utf8'))
        .importedFiles.filter(({ fileName }) => fileName.startsWith('..'))
        .map(({ fileName }) =>
          [filePath, path.resolve(filePath, '..', fileName)].map(getFeatureName),
        ),
    )
    .filter(([importer, imported]) => importer !== imported);
}

/** Repeatedly drops imports of features that import nothing; what remains leads into a cycle. */
function findCyclicImports(imports) {
  const importers = new Set(imports.map(([importer]) => importer));
  const remaining = imports.filter(([, imported]) => importers.has(imported));
  return remaining.length === imports.length ? remaining : findCyclicImports(remaining);
}

test('features form no import cycle', () => {
  const cyclicImports = findCyclicImports(listFeatureImports()).map((pair) => pair.join(' -> '));

  expect([...new Set(cyclicImports)]).toEqual([]);
});
