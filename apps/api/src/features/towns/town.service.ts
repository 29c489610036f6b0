import { readFile } from 'node:fs/promises';
import {
  normalizeSearchText,
  type Coordinates,
  type Language,
  type Page,
  type Town,
} from '@plotling/contract';
import { createSinglePage } from '../../database/keyset';
import { getDistanceKm } from '../../lib/distance';
import { NAME_SEPARATOR, TOWN_INDEX_PATH, type IndexedTown } from './town-index';

const MAX_RESULTS = 12;
const KM_PER_LATITUDE_DEGREE = 111;

let townIndex: Promise<IndexedTown[]> | undefined;

export function loadTownIndex(): Promise<IndexedTown[]> {
  townIndex ??= readFile(TOWN_INDEX_PATH, 'utf8').then((json) => JSON.parse(json) as IndexedTown[]);
  return townIndex;
}

/** `query` is a town name or its prefix, optionally followed by a comma and a region or country. */
export async function searchTowns(query: string, language: Language): Promise<Page<Town>> {
  const [name = '', area = ''] = query.split(',').map(normalizeSearchText);
  if (name.length < 2) return createSinglePage([]);

  const prefix = NAME_SEPARATOR + name;
  const matches = (await loadTownIndex()).filter((town) => town.searchNames.includes(prefix));
  const rankedMatches = new Set([
    ...matches.filter((town) => town.searchNames.includes(prefix + NAME_SEPARATOR)),
    ...matches.filter((town) => town.searchNames.startsWith(prefix)),
    ...matches,
  ]);

  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const towns: Town[] = [];
  for (const match of rankedMatches) {
    const countryName = countryNames.of(match.countryCode) ?? match.countryCode;
    const town = { ...match, region: match.regionName, countryName };
    if (isInArea(town, area)) towns.push(town);
    if (towns.length === MAX_RESULTS) break;
  }
  return createSinglePage(towns);
}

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
  return nearestTown;
}

function isInArea(town: Town, area: string): boolean {
  const areaNames = [town.region, town.countryName, town.countryCode];
  return areaNames.some((areaName) => normalizeSearchText(areaName).startsWith(area));
}
