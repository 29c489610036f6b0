import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@plotling/contract';
import { GENERATED_DIRECTORY } from '../../../assets';

/** Written by `scripts/build-town-index.ts`: an `IndexedTown[]`, most populous first. */
export const TOWN_INDEX_PATH = path.join(GENERATED_DIRECTORY, 'towns.json');

export const NAME_SEPARATOR = '|';

/** Only the names that differ from GeoNames' own. */
export type LocalNames = Partial<Record<Language, string>>;

export interface IndexedTown {
  name: string;
  localNames?: LocalNames;
  /** Set for a district of a city. */
  cityName?: string;
  /** Normalized names, each between two `NAME_SEPARATOR`s; the first is `name`. */
  searchNames: string;
  countryCode: string;
  /** GeoNames code of the state or province, such as `DE.13`. */
  regionCode: string;
  regionName: string;
  /** Stored once, on the region's most populous town. */
  localRegionNames?: LocalNames;
  timeZone: string;
  lat: number;
  lng: number;
  elevationM: number;
}

/** A place as gardens store it, in GeoNames' own names. */
interface StoredPlace {
  townName: string;
  regionCode: string;
  regionName: string;
}

const localNamesByKey = new Map<string, LocalNames>();
let townIndex: Promise<IndexedTown[]> | undefined;

export function loadTownIndex(): Promise<IndexedTown[]> {
  townIndex ??= readTownIndex();
  return townIndex;
}

/** Needs `loadTownIndex`, which the server awaits before its first request. */
export function getTownName(place: Omit<StoredPlace, 'regionName'>, language: Language): string {
  return localNamesByKey.get(`${place.regionCode} ${place.townName}`)?.[language] ?? place.townName;
}

/** Needs `loadTownIndex`, as `getTownName` does. */
export function getRegionName(place: Omit<StoredPlace, 'townName'>, language: Language): string {
  return localNamesByKey.get(place.regionCode)?.[language] ?? place.regionName;
}

async function readTownIndex(): Promise<IndexedTown[]> {
  const towns = JSON.parse(await readFile(TOWN_INDEX_PATH, 'utf8')) as IndexedTown[];
  for (const { name, regionCode, localNames, localRegionNames } of towns) {
    if (localNames) localNamesByKey.set(`${regionCode} ${name}`, localNames);
    if (localRegionNames) localNamesByKey.set(regionCode, localRegionNames);
  }
  return towns;
}
