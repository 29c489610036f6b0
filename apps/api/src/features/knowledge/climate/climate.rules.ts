import type { ClimateZone, MonthWindow, Season } from '@plotling/contract';

const TROPIC_LATITUDE = 23.44;
/** Above this, the tropics are cool all year and can have night frost. */
const MIN_HIGHLAND_ELEVATION_M = 2000;
/** Closer to the equator, a highland has no cold season. */
const MIN_SEASONAL_HIGHLAND_LATITUDE = 10;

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

/** Days by which a zone's seasons follow the care sheets' months. */
export const SEASON_SHIFT_DAYS: Record<ClimateZone, number> = {
  tropical: 0,
  highland: 0,
  desert: -14,
  mediterranean: -14,
  subtropical: -14,
  steppe: 0,
  oceanic: 0,
  continental: 7,
  subarctic: 14,
  alpine: 14,
};

export interface GardenClimate {
  lat: number;
  climateZone: ClimateZone;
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

/** Converts a care sheet's northern windows to the garden's hemisphere. */
export function localizeWindows(windows: MonthWindow[], climate: GardenClimate): MonthWindow[] {
  if (!hasSeasons(climate)) return [];
  return windows.map(({ from, to }) => ({
    from: convertHemisphereMonth(from, climate),
    to: convertHemisphereMonth(to, climate),
  }));
}

function convertHemisphereMonth(month: number, { lat }: GardenClimate): number {
  if (lat >= 0) return month;
  return month > 6 ? month - 6 : month + 6;
}
