import type { ClimateZone, Season, WindowRegion } from '@plotling/contract';

const TROPIC_LATITUDE = 23.44;
/** Above this, the tropics are cool all year and can have night frost. */
const MIN_HIGHLAND_ELEVATION_M = 2000;
/** Closer to the equator, a highland has no cold season. */
const MIN_SEASONAL_HIGHLAND_LATITUDE = 10;
/** São Paulo and Taipei lie just outside the tropics, and grow the same crops in the same months. */
const MAX_NEAR_TROPICAL_LATITUDE = 26;
/** Sydney has a Mediterranean winter; Milan, in the same zone, does not. */
const MAX_MILD_SUBTROPICAL_LATITUDE = 35;
const MIN_SNOW_LATITUDE = 43;
const MIN_COLD_LATITUDE = 55;
const MIN_COLD_OCEANIC_LATITUDE = 59;

/** The first matching Köppen-Geiger pattern wins; what remains (Cfb, Cfc, Cwb, Cwc) is oceanic. */
const ZONES_BY_KOPPEN_PATTERN: [RegExp, ClimateZone][] = [
  [/^A/, 'tropical'],
  [/^B.h/, 'desert'],
  [/^B.k/, 'steppe'],
  [/^Cs/, 'mediterranean'],
  [/^C.a/, 'subtropical'],
  [/^D.[ab]/, 'continental'],
  [/^D/, 'subarctic'],
  [/^E/, 'alpine'],
];

export interface GardenClimate {
  lat: number;
  climateZone: ClimateZone;
}

/** What the estimate of frost dates needs. */
export interface GardenSite extends GardenClimate {
  lng: number;
  elevationM: number | null;
}

export function getClimateZone(lat: number, elevationM: number, koppenClass: string): ClimateZone {
  if (Math.abs(lat) < TROPIC_LATITUDE) {
    return elevationM >= MIN_HIGHLAND_ELEVATION_M ? 'highland' : 'tropical';
  }
  return ZONES_BY_KOPPEN_PATTERN.find(([pattern]) => pattern.test(koppenClass))?.[1] ?? 'oceanic';
}

export function hasSeasons(climate: GardenClimate): boolean {
  if (climate.climateZone === 'highland') {
    return Math.abs(climate.lat) >= MIN_SEASONAL_HIGHLAND_LATITUDE;
  }
  return climate.climateZone !== 'tropical';
}

/** Meteorological season. In the tropics it is always summer. */
export function getSeason(date: string, climate: GardenClimate): Season {
  if (!hasSeasons(climate)) return 'summer';
  const month = convertHemisphereMonth(Number(date.slice(5, 7)), climate);
  if (month >= 3 && month <= 5) return 'spring';
  if (month >= 6 && month <= 8) return 'summer';
  if (month >= 9 && month <= 11) return 'autumn';
  return 'winter';
}

/** The winter scenery has snow, so a garden with mild winters keeps its autumn until spring. */
export function getScenerySeason(date: string, climate: GardenClimate): Season {
  const region = getWindowRegion(climate);
  if (region === 'tropical') return 'summer';
  const season = getSeason(date, climate);
  const isMild =
    region === 'mediterranean' ||
    (region === null &&
      climate.climateZone !== 'continental' &&
      Math.abs(climate.lat) < MIN_SNOW_LATITUDE);
  return season === 'winter' && isMild ? 'autumn' : season;
}

/** Null for a temperate garden, to which the care sheets' own months apply. */
export function getWindowRegion({ lat, climateZone }: GardenClimate): WindowRegion | null {
  const latitude = Math.abs(lat);
  if (climateZone === 'tropical') return 'tropical';
  if (climateZone === 'highland') return null;
  if (climateZone === 'subarctic' || climateZone === 'alpine') return 'cold';
  if (climateZone === 'mediterranean' || climateZone === 'desert') return 'mediterranean';
  if (latitude < MAX_NEAR_TROPICAL_LATITUDE) return 'tropical';
  if (climateZone === 'subtropical') {
    return latitude < MAX_MILD_SUBTROPICAL_LATITUDE ? 'mediterranean' : null;
  }
  const coldLatitude = climateZone === 'oceanic' ? MIN_COLD_OCEANIC_LATITUDE : MIN_COLD_LATITUDE;
  return latitude >= coldLatitude ? 'cold' : null;
}

/** Converts a northern month to the garden's hemisphere, or back. */
export function convertHemisphereMonth(month: number, { lat }: GardenClimate): number {
  if (lat >= 0) return month;
  return month > 6 ? month - 6 : month + 6;
}
