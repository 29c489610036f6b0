import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@plotling/contract';
import { parse } from 'csv-parse/sync';
import { resolvePlantName } from '../../apps/api/src/features/knowledge/species/names/resolve-plant-name';
import { searchSpeciesNames } from '../../apps/api/src/features/knowledge/species/species-search';
import { readReferenceRows } from './care-sheets-reference';
import type { Measurement } from './measurement';

/** A garden's file name starts with its town. */
const LANGUAGES_BY_TOWN: Record<string, Language> = { helsinki: 'fi', madrid: 'es' };

/** The typed names have no reference labels, so each first match is printed for review. */
export async function evaluatePlantNames(dataDirectory: string): Promise<Measurement[]> {
  const firstMatches = (await readTypedNames(dataDirectory)).map(({ text, language }) => {
    const [match] = searchSpeciesNames(text, language);
    const { certainty } = resolvePlantName(text, language);
    const variety = match?.variety ? ` '${match.variety}'` : '';
    console.log(`  ${text} -> ${match?.speciesName ?? 'no match'}${variety} (${certainty})`);
    return match;
  });
  const popularRows = await readReferenceRows<'name'>(dataDirectory, 'plants/popular.csv');
  const popularResolutions = [...new Set(popularRows.map(({ name }) => name))].map((name) =>
    resolvePlantName(name, 'en'),
  );

  return [
    measureShare('typed names with a first match', firstMatches),
    measureShare(
      'typed names resolved without a question',
      firstMatches.map((match) => match?.isExactMatch),
    ),
    measureShare(
      'popular plants resolved by name',
      popularResolutions.map(({ sheet, certainty }) => sheet && certainty !== 'genus'),
    ),
    {
      ...measureShare(
        'popular plants resolved by name or genus',
        popularResolutions.map(({ sheet }) => sheet),
      ),
      target: { comparison: 'atLeast', value: 80 },
    },
  ];
}

async function readTypedNames(dataDirectory: string) {
  const directory = path.join(dataDirectory, 'gardens');
  const typedNames = [];
  for (const fileName of await readdir(directory)) {
    const language = LANGUAGES_BY_TOWN[fileName.replace(/-.*/, '')] ?? 'en';
    const rows = parse<{ typed_name: string }>(await readFile(path.join(directory, fileName)), {
      columns: true,
    });
    typedNames.push(...rows.map((row) => ({ text: row.typed_name, language })));
  }
  return typedNames;
}

function measureShare(name: string, results: unknown[]): Measurement {
  const value = (100 * results.filter(Boolean).length) / results.length;
  return { name: `${name} (of ${results.length})`, value, unit: 'percent' };
}
