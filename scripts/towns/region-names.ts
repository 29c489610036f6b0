// Translates GeoNames' regions with CLDR's subdivisions. They share no code, so names are matched.
import { readFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '@plotling/contract';
import type { LocalNames } from '../../apps/api/src/features/knowledge/towns/town-index';
import { createMultimap } from '../../apps/api/src/lib/multimap';
import { splitWords } from '../../apps/api/src/lib/search-text';

// The package's own reader takes over a minute for 24 languages.
const SUBDIVISIONS_URL = new URL(
  '../3rdparty/cldr/common/subdivisions/',
  import.meta.resolve('cldr'),
);
const SUBDIVISION_ELEMENT = /<subdivision type="(\w+)"[^>]*>([^<]+)</g;
/** CLDR tells equal names apart with a remark or a superscript. */
const DISAMBIGUATION = /\s*\(.*\)|[¹²³]/g;
// prettier-ignore
const GENERIC_WORDS = new Set([
  'region', 'province', 'county', 'district', 'municipality', 'state', 'of', 'the', 'kraj', 'oblast',
]);

async function readSubdivisionNames(language: Language) {
  const xml = await readFile(new URL(`${language}.xml`, SUBDIVISIONS_URL), 'utf8');
  return [...xml.matchAll(SUBDIVISION_ELEMENT)].map(([, code = '', name = '']) => ({
    code,
    language,
    name: name.replace(DISAMBIGUATION, '').replaceAll('&amp;', '&'),
  }));
}

function getNameKey(code: string, name: string): string {
  const words = splitWords(name).filter((word) => !GENERIC_WORDS.has(word));
  return `${code.slice(0, 2).toLowerCase()} ${words.join('')}`;
}

const entries = (await Promise.all(LANGUAGES.map(readSubdivisionNames))).flat();
const entriesByCode = createMultimap(entries, ({ code }) => [code]);
const entriesByName = createMultimap(entries, ({ code, name }) => [getNameKey(code, name)]);

/** Undefined unless one subdivision of the country has that name in the most languages. */
export function findRegionNames(regionCode: string, regionName: string): LocalNames | undefined {
  const matches = entriesByName.get(getNameKey(regionCode, regionName)) ?? [];
  const [best, second] = [...createMultimap(matches, ({ code }) => [code])].sort(
    ([, firstMatches], [, secondMatches]) => secondMatches.length - firstMatches.length,
  );
  if (!best || best[1].length === second?.[1].length) return undefined;
  return Object.fromEntries(
    (entriesByCode.get(best[0]) ?? [])
      .filter(({ name }) => name !== regionName)
      .map(({ language, name }) => [language, name]),
  );
}
