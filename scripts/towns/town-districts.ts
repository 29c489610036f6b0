// GeoNames has no boundaries, so a district's city is inferred from its codes and its distance.
import type { Coordinates } from '@plotling/contract';
import { getDistanceKm } from '../../apps/api/src/lib/distance';

const SECTION_FEATURE_CODE = 'PPLX';
/** Places that are not the seat of an administrative division. */
const PLAIN_FEATURE_CODES = ['PPL', 'PPLL'];
const MIN_CITY_POPULATION = 50_000;
const CITY_POPULATION_PER_KM2 = 1000;
const MAX_CITY_RADIUS_KM = 20;

export interface PopulatedPlace extends Coordinates {
  name: string;
  featureCode: string;
  /** The country's code, then those of ever smaller administrative divisions. */
  divisionCodes: string[];
  population: number;
}

export function isCity({ featureCode, population }: PopulatedPlace): boolean {
  return featureCode !== SECTION_FEATURE_CODE && population >= MIN_CITY_POPULATION;
}

export function isDistrictOf(place: PopulatedPlace, city: PopulatedPlace): boolean {
  const isInDivision = city.divisionCodes.every(
    (code, index) => code === place.divisionCodes[index],
  );
  if (!isInDivision || getDistanceKm(place, city) > estimateRadiusKm(city)) return false;

  // Some districts, such as Warsaw's, are plain places in a subdivision of their city.
  const isInSubdivision =
    PLAIN_FEATURE_CODES.includes(place.featureCode) &&
    place.divisionCodes.length > city.divisionCodes.length;
  return place.featureCode === SECTION_FEATURE_CODE || isInSubdivision;
}

function estimateRadiusKm({ population }: PopulatedPlace): number {
  const areaKm2 = population / CITY_POPULATION_PER_KM2;
  return Math.min(MAX_CITY_RADIUS_KM, Math.sqrt(areaKm2 / Math.PI));
}
