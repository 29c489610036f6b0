import path from 'node:path';
import type { WeatherDay } from '../../apps/api/src/adapters/weather/weather-client';
import type { Measurement } from './measurement';
import {
  listDryDates,
  listFixedWateringDates,
  listPlannedWateringDates,
  type CropSeason,
} from './soil-simulation';
import { readWeatherSeries } from './weather-series';

/** The temperate series; Maricopa is in a desert. */
const LATITUDES_BY_SITE = { de_bilt: 52.1, muenchen: 48.16, perpignan: 42.74, seattle: 47.45 };
const BED_SPECIES = [
  'Brassica oleracea',
  'Daucus carota',
  'Lactuca sativa',
  'Phaseolus vulgaris',
  'Solanum lycopersicum',
  'Solanum tuberosum',
];

const DRY_DAYS_TARGET = { comparison: 'atMost', value: 2 } as const;

/** How one crop fares under one watering schedule. */
interface ScheduleResult {
  wateringCount: number;
  dryDates: string[];
}

type Schedule = 'planned' | 'fixed';

/** The bed at one site in one year. */
interface SeasonResult {
  site: string;
  crops: ({ speciesName: string } & Record<Schedule, ScheduleResult>)[];
}

/** Simulates a vegetable bed on loam under recorded weather. */
async function simulateSeasons(dataDirectory: string): Promise<SeasonResult[]> {
  const seasons: SeasonResult[] = [];
  for (const [site, lat] of Object.entries(LATITUDES_BY_SITE)) {
    for (const days of await readSeasons(path.join(dataDirectory, 'weather', `${site}.csv`))) {
      const crops = [...listPlannedWateringDates(BED_SPECIES, lat, days)].map(
        ([speciesName, wateringDates]) => simulateCrop({ speciesName, lat, days }, wateringDates),
      );
      seasons.push({ site, crops });
    }
  }
  return seasons;
}

export async function evaluateSoilReplayDryDays(dataDirectory: string): Promise<Measurement> {
  const seasons = await simulateSeasons(dataDirectory);
  return { ...measureDryDays('Soil replay', seasons, 'planned'), target: DRY_DAYS_TARGET };
}

export async function evaluateSoilReplay(dataDirectory: string): Promise<Measurement[]> {
  const seasons = await simulateSeasons(dataDirectory);
  const label = `simulated bed, ${seasons.length} seasons`;
  return [
    { ...measureWaterings(label, seasons), target: { comparison: 'atMost', value: 50 } },
    { ...measureDryDays(label, seasons, 'planned'), target: DRY_DAYS_TARGET },
    {
      name: `${label}: too-dry days in the worst season`,
      value: Math.max(...seasons.map((season) => countDryDays(season, 'planned'))),
      unit: 'count',
    },
    measureDryDays('fixed 3-day reminder', seasons, 'fixed'),
    ...Object.keys(LATITUDES_BY_SITE).flatMap((site) => {
      const siteSeasons = seasons.filter((season) => season.site === site);
      return [measureWaterings(site, siteSeasons), measureDryDays(site, siteSeasons, 'planned')];
    }),
    ...BED_SPECIES.map((speciesName) =>
      measureWaterings(speciesName, selectCrop(seasons, speciesName)),
    ),
  ];
}

function simulateCrop(season: CropSeason, plannedDates: string[]): SeasonResult['crops'][number] {
  const simulateSchedule = (wateringDates: string[]) => ({
    wateringCount: wateringDates.length,
    dryDates: listDryDates(season, wateringDates),
  });
  return {
    speciesName: season.speciesName,
    planned: simulateSchedule(plannedDates),
    fixed: simulateSchedule(listFixedWateringDates(season)),
  };
}

function selectCrop(seasons: SeasonResult[], speciesName: string): SeasonResult[] {
  return seasons.map(({ site, crops }) => ({
    site,
    crops: crops.filter((crop) => crop.speciesName === speciesName),
  }));
}

function countWaterings(seasons: SeasonResult[], schedule: Schedule): number {
  const crops = seasons.flatMap((season) => season.crops);
  return crops.reduce((sum, crop) => sum + crop[schedule].wateringCount, 0);
}

/** Days on which at least one crop of the bed is too dry. */
function countDryDays({ crops }: SeasonResult, schedule: Schedule): number {
  return new Set(crops.flatMap((crop) => crop[schedule].dryDates)).size;
}

function measureWaterings(label: string, seasons: SeasonResult[]): Measurement {
  return {
    name: `${label}: waterings, of a fixed 3-day reminder's`,
    value: (100 * countWaterings(seasons, 'planned')) / countWaterings(seasons, 'fixed'),
    unit: 'percent',
  };
}

function measureDryDays(label: string, seasons: SeasonResult[], schedule: Schedule): Measurement {
  const dayCount = seasons.reduce((sum, season) => sum + countDryDays(season, schedule), 0);
  const value = Number((dayCount / seasons.length).toFixed(2));
  return { name: `${label}: mean too-dry days a season`, value, unit: 'count' };
}

/** April to October of each year. */
async function readSeasons(filePath: string): Promise<WeatherDay[][]> {
  const days = (await readWeatherSeries(filePath)).filter(
    ({ date }) => date.slice(5) >= '04-01' && date.slice(5) <= '10-31',
  );
  const years = new Set(days.map((day) => day.date.slice(0, 4)));
  return [...years].map((year) => days.filter((day) => day.date.startsWith(year)));
}
