import path from 'node:path';
import { GENERATED_DIRECTORY } from '../../../assets';

/** Written by `scripts/build-town-index.ts`: an `IndexedTown[]`, most populous first. */
export const TOWN_INDEX_PATH = path.join(GENERATED_DIRECTORY, 'towns.json');

export const NAME_SEPARATOR = '|';

export interface IndexedTown {
  name: string;
  /** Set for a district of a city. */
  cityName?: string;
  /** Normalized names, each between two `NAME_SEPARATOR`s; the first is `name`. */
  searchNames: string;
  countryCode: string;
  /** GeoNames code of the state or province, such as `DE.13`. */
  regionCode: string;
  regionName: string;
  timeZone: string;
  lat: number;
  lng: number;
}
