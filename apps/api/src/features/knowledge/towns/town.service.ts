import { readFile } from 'node:fs/promises';
import {
  getLocaleTag,
  normalizeSearchText,
  type Coordinates,
  type Language,
  type Page,
  type Town,
} from '@plotling/contract';
import { createSinglePage } from '../../../database/keyset';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '../../../lib/distance';
import { NAME_SEPARATOR, TOWN_INDEX_PATH, type IndexedTown } from './town-index';

const MAX_RESULTS = 12;
const MAX_AREA_CANDIDATES = 500;
/** Each word can cost one scan of the index. */
const MAX_NAME_WORDS = 5;

let townIndex: Promise<IndexedTown[]> | undefined;

export function loadTownIndex(): Promise<IndexedTown[]> {
  townIndex ??= readFile(TOWN_INDEX_PATH, 'utf8').then((json) => JSON.parse(json) as IndexedTown[]);
  return townIndex;
}

/**
 * `query` is a town name or its prefix, optionally followed by a region or country. Those only
 * affect the order, because the index has regions in English alone. A postal code is ignored.
 */
export async function searchTowns(query: string, language: Language): Promise<Page<Town>> {
  const { matches, area } = matchLongestName(query, await loadTownIndex());
  const countryNames = new Intl.DisplayNames(getLocaleTag(language), { type: 'region' });
  const towns = matches.slice(0, area ? MAX_AREA_CANDIDATES : MAX_RESULTS).map((match) => ({
    ...match,
    region: match.regionName,
    countryName: countryNames.of(match.countryCode) ?? match.countryCode,
  }));
  const rankedTowns = new Set([...towns.filter((town) => isInArea(town, area)), ...towns]);
  return createSinglePage([...rankedTowns].slice(0, MAX_RESULTS));
}

/** A district is returned under the name of its city. */
export async function findNearestTown(location: Coordinates): Promise<IndexedTown> {
  let nearestTown: IndexedTown | undefined;
  let nearestDistanceKm = Infinity;
  for (const town of await loadTownIndex()) {
    // The latitude difference is a cheap lower bound of the distance.
    if (Math.abs(town.lat - location.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(location, town);
    if (distanceKm < nearestDistanceKm) {
      nearestTown = town;
      nearestDistanceKm = distanceKm;
    }
  }
  if (!nearestTown) throw new Error(`town index ${TOWN_INDEX_PATH} is empty`);
  return { ...nearestTown, name: nearestTown.cityName ?? nearestTown.name };
}

/** The towns that the most leading words of `query` name, and the remaining words as `area`. */
function matchLongestName(query: string, index: IndexedTown[]) {
  const words = splitQuery(query);
  const [textBeforeComma = ''] = query.split(',');
  const maxWordCount = Math.min(splitQuery(textBeforeComma).length, MAX_NAME_WORDS);

  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const matches = findTownsByName(words.slice(0, wordCount).join(' '), index);
    if (matches.length > 0) return { matches, area: words.slice(wordCount).join(' ') };
  }
  return { matches: [], area: '' };
}

function splitQuery(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .filter((word) => /^[a-z]+$/.test(word));
}

function findTownsByName(name: string, index: IndexedTown[]): IndexedTown[] {
  if (name.length < 2) return [];
  const prefix = NAME_SEPARATOR + name;
  const matches = index.filter((town) => town.searchNames.includes(prefix));
  const rankedMatches = new Set([
    ...matches.filter((town) => town.searchNames.includes(prefix + NAME_SEPARATOR)),
    ...matches.filter((town) => town.searchNames.startsWith(prefix)),
    ...matches,
  ]);
  return [...rankedMatches];
}

function isInArea(town: Town, area: string): boolean {
  const areaNames = [town.region, town.countryName, town.countryCode];
  return areaNames.some((areaName) => normalizeSearchText(areaName).startsWith(area));
}
