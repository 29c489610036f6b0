import path from 'node:path';
import type { GardenScenario } from './simulation';

const GARDENS = {
  leeds: {
    file: 'leeds-allotment',
    station: 'de_bilt',
    settings: { language: 'en', lat: 53.8, lng: -1.55, soilType: 'clay', year: 2005, offsetC: 0 },
  },
  madrid: {
    file: 'madrid-flat',
    station: 'perpignan',
    settings: { language: 'es', lat: 40.42, lng: -3.7, soilType: 'loam', year: 2003, offsetC: 0 },
  },
  helsinki: {
    file: 'helsinki-mature-garden',
    station: 'muenchen',
    settings: { language: 'fi', lat: 60.17, lng: 24.94, soilType: 'clay', year: 2006, offsetC: -3 },
  },
} as const;

export type GardenName = keyof typeof GARDENS;
export const GARDEN_NAMES = Object.keys(GARDENS) as GardenName[];

export function getScenario(dataDirectory: string, name: GardenName): GardenScenario {
  const { file, station, settings } = GARDENS[name];
  return {
    ...settings,
    gardenPath: path.join(dataDirectory, 'gardens', `${file}.csv`),
    weatherPath: path.join(dataDirectory, 'weather', `${station}.csv`),
    hasPlantingDates: false,
  };
}
