import {
  getLocaleTag,
  LANGUAGES,
  type Coordinates,
  type Language,
  type Page,
  type Town,
} from '@plotling/contract';
import { find as findTimeZones, setCache } from 'geo-tz/all';
import { createSinglePage } from '../../../database/keyset';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '../../../lib/distance';
import { normalizeSearchText } from '../../../lib/search-text';
import {
  getRegionName,
  getTownName,
  loadTownIndex,
  NAME_SEPARATOR,
  TOWN_INDEX_PATH,
  type IndexedTown,
} from './town-index';

const MAX_RESULTS = 12;
const MAX_TOWN_DISTANCE_KM = 100;
const MAX_AREA_CANDIDATES = 500;
/** Each word can cost one scan of the index. */
const MAX_NAME_WORDS = 5;
/** The towns of about 10,000 people or more, which neighbors know by name. */
const LANDMARK_TOWN_COUNT = 40_000;
/** Postal codes with letters of their own: `LV-1050`, the Dutch `5611 EM`, the Maltese `VLT 1117`. */
const LETTERED_POSTAL_CODE =
  /\b[A-Za-z]{1,3}-\d{3,}|\b\d{4} [A-Za-z]{2}(?=[ ,]|$)|\b[A-Z]{2,3} \d{4}\b/g;

// Lookups are rare, and the default cache grows without a limit.
setCache({ store: { get: () => undefined, set: () => undefined } });

const countryNamesByLanguage = new Map(
  LANGUAGES.map((language) => [
    language,
    new Intl.DisplayNames(getLocaleTag(language), { type: 'region' }),
  ]),
);

/**
 * `query` is a town name or its prefix, optionally followed by a region or country in any language.
 * Those only affect the order. A postal code is ignored.
 */
export async function searchTowns(query: string, language: Language): Promise<Page<Town>> {
  const index = await loadTownIndex();
  const { matches, area } = matchQuery(query, index);
  const areaMatches = area ? filterByArea(matches.slice(0, MAX_AREA_CANDIDATES), area) : [];
  const towns = [...new Set([...areaMatches, ...matches.slice(0, MAX_RESULTS)])].slice(
    0,
    MAX_RESULTS,
  );

  return createSinglePage(
    towns.map((town) => {
      const hasNamesake = towns.some(
        (other) =>
          other !== town && other.name === town.name && other.regionCode === town.regionCode,
      );
      const landmark = hasNamesake ? findLandmark(town, index) : undefined;
      return { ...toTown(town, language), nearbyTown: landmark && toTown(landmark, language).name };
    }),
  );
}

/**
 * The nearest town in the same country. A district is returned under the name of its city. Only
 * the country follows from the exact position; the town follows from the rounded one.
 */
export async function findNearestTown(location: Coordinates): Promise<IndexedTown> {
  const index = await loadTownIndex();
  const rounded = roundCoordinates(location);
  // Time zones follow national borders exactly, and every country has its own.
  const timeZones = findTimeZones(location.lat, location.lng);
  const town =
    findNearest(
      rounded,
      index.filter(
        (other) =>
          Math.abs(other.lat - rounded.lat) * KM_PER_LATITUDE_DEGREE < MAX_TOWN_DISTANCE_KM &&
          timeZones.includes(other.timeZone) &&
          getDistanceKm(rounded, other) < MAX_TOWN_DISTANCE_KM,
      ),
    ) ?? findNearest(rounded, index);
  if (!town) throw new Error(`town index ${TOWN_INDEX_PATH} is empty`);
  return { ...town, name: town.cityName ?? town.name };
}

export async function getNearestTown(location: Coordinates, language: Language): Promise<Town> {
  return toTown(await findNearestTown(location), language);
}

/** Two decimals are about 1 km. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

function toTown(town: IndexedTown, language: Language): Town {
  const { name, regionCode, countryCode, lat, lng } = town;
  return {
    name: getTownName({ townName: name, regionCode }, language),
    region: getRegionName(town, language),
    countryCode,
    countryName: getCountryName(countryCode, language),
    lat,
    lng,
  };
}

function getCountryName(countryCode: string, language: Language): string {
  return countryNamesByLanguage.get(language)?.of(countryCode) ?? countryCode;
}

function findLandmark(town: IndexedTown, index: IndexedTown[]): IndexedTown | undefined {
  const landmarks = index
    .slice(0, LANDMARK_TOWN_COUNT)
    .filter(
      (other) =>
        other.countryCode === town.countryCode && other.name !== town.name && !other.cityName,
    );
  return findNearest(town, landmarks);
}

function findNearest(location: Coordinates, towns: IndexedTown[]): IndexedTown | undefined {
  let nearestTown: IndexedTown | undefined;
  let nearestDistanceKm = Infinity;
  for (const town of towns) {
    // The latitude difference is a cheap lower bound of the distance.
    if (Math.abs(town.lat - location.lat) * KM_PER_LATITUDE_DEGREE > nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(location, town);
    if (distanceKm < nearestDistanceKm) {
      nearestTown = town;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestTown;
}

/** In "8420 De Haan" the two letters are no postal code, because they begin a longer name. */
function matchQuery(query: string, index: IndexedTown[]) {
  const match = matchLongestName(query, index);
  const withoutPostalCode = query.replace(LETTERED_POSTAL_CODE, ' ');
  return withoutPostalCode === query || match.wordCount > 1
    ? match
    : matchLongestName(withoutPostalCode, index);
}

/** The towns that the most leading words of `query` name, and the remaining words as `area`. */
function matchLongestName(query: string, index: IndexedTown[]) {
  const words = splitQuery(query);
  const wordsBeforeComma =
    query
      .split(',')
      .map(splitQuery)
      .find((part) => part.length > 0) ?? [];
  const maxWordCount = Math.min(wordsBeforeComma.length, MAX_NAME_WORDS);

  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const matches = findTownsByName(words.slice(0, wordCount).join(' '), index);
    if (matches.length > 0) return { matches, wordCount, area: words.slice(wordCount).join(' ') };
  }
  return { matches: [], wordCount: 0, area: '' };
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

/** The towns whose region or country `area` names, then those where it begins such a name. */
function filterByArea(towns: IndexedTown[], area: string): IndexedTown[] {
  const namesByRegion = new Map<string, string[]>();
  for (const town of towns) {
    if (namesByRegion.has(town.regionCode)) continue;
    const names = LANGUAGES.flatMap((language) => [
      getRegionName(town, language),
      getCountryName(town.countryCode, language),
    ]);
    namesByRegion.set(
      town.regionCode,
      [town.countryCode, ...new Set(names)].map(normalizeSearchText),
    );
  }
  const filterByName = (isMatch: (name: string) => boolean) =>
    towns.filter((town) => namesByRegion.get(town.regionCode)?.some(isMatch));
  return [
    ...filterByName((name) => name === area),
    ...filterByName((name) => name.startsWith(area) || area.startsWith(`${name} `)),
  ];
}
