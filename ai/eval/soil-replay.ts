import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { WeatherDay } from '../../apps/api/src/adapters/weather/weather-client';
import type { Measurement } from './measurement';
import {
  countDryDays,
  listFixedWateringDates,
  listPlannedWateringDates,
  type CropSeason,
} from './soil-simulation';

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

type WeatherRow = Record<'date' | 'precip_mm' | 'tmax_c' | 'tmin_c', string>;
type SeasonResult = ReturnType<typeof simulateSeason>;

/** Simulates a vegetable bed on loam under recorded weather, with soil-aware watering on. */
export async function evaluateSoilReplay(dataDirectory: string): Promise<Measurement[]> {
  const results: SeasonResult[] = [];
  for (const [site, lat] of Object.entries(LATITUDES_BY_SITE)) {
    for (const days of await readSeasons(path.join(dataDirectory, 'weather', `${site}.csv`))) {
      results.push(
        ...BED_SPECIES.map((speciesName) => simulateSeason(site, { speciesName, lat, days })),
      );
    }
  }

  const label = `simulated bed, ${results.length / BED_SPECIES.length} seasons`;
  const groups = [...Object.keys(LATITUDES_BY_SITE), ...BED_SPECIES];
  return [
    { ...measureWaterings(label, results), target: { comparison: 'atMost', value: 50 } },
    {
      ...measureDryDays(label, results, 'dryDayCount'),
      target: { comparison: 'atMost', value: 2 },
    },
    measureDryDays('fixed 3-day reminder', results, 'fixedDryDayCount'),
    ...groups.flatMap((group) => {
      const groupResults = results.filter(({ site, speciesName }) =>
        [site, speciesName].includes(group),
      );
      return [
        measureWaterings(group, groupResults),
        measureDryDays(group, groupResults, 'dryDayCount'),
      ];
    }),
  ];
}

function simulateSeason(site: string, season: CropSeason) {
  const plannedDates = listPlannedWateringDates(season);
  const fixedDates = listFixedWateringDates(season);
  return {
    site,
    speciesName: season.speciesName,
    wateringCount: plannedDates.length,
    dryDayCount: countDryDays(season, plannedDates),
    fixedWateringCount: fixedDates.length,
    fixedDryDayCount: countDryDays(season, fixedDates),
  };
}

type CountField = Exclude<keyof SeasonResult, 'site' | 'speciesName'>;

function computeMean(results: SeasonResult[], field: CountField): number {
  return results.reduce((sum, result) => sum + result[field], 0) / results.length;
}

function measureWaterings(label: string, results: SeasonResult[]): Measurement {
  const ratio = computeMean(results, 'wateringCount') / computeMean(results, 'fixedWateringCount');
  return {
    name: `${label}: waterings, of a fixed 3-day reminder's`,
    value: 100 * ratio,
    unit: 'percent',
  };
}

function measureDryDays(label: string, results: SeasonResult[], field: CountField): Measurement {
  const value = Number(computeMean(results, field).toFixed(2));
  return { name: `${label}: too-dry days a plant and season`, value, unit: 'count' };
}

/** April to October of each year. */
async function readSeasons(filePath: string): Promise<WeatherDay[][]> {
  const rows = parse<WeatherRow>(await readFile(filePath), { columns: true });
  const days = rows
    .filter(({ date }) => date.slice(5) >= '04-01' && date.slice(5) <= '10-31')
    .map((row) => ({
      date: row.date,
      precipMm: parseValue(row.precip_mm),
      maxC: parseValue(row.tmax_c),
      minC: parseValue(row.tmin_c),
    }));
  const years = new Set(days.map((day) => day.date.slice(0, 4)));
  return [...years].map((year) => days.filter((day) => day.date.startsWith(year)));
}

function parseValue(text: string): number | null {
  return text === '' ? null : Number(text);
}
