import { KoppenLookup } from 'koppen-climate-lookup';
import {
  getClimateZone,
  type GardenSite,
} from '../../apps/api/src/features/knowledge/climate/climate.rules';
import type {
  FrostCoefficients,
  FrostEstimate,
} from '../../apps/api/src/features/knowledge/climate/frost-dates.rules';
import {
  computeFrostPredictors,
  type FrostModelName,
} from '../../apps/api/src/features/knowledge/climate/frost-predictors';
import { readReferenceRows } from '../eval/care-sheets-reference';

export interface StationSample {
  isEuropean: boolean;
  predictors: number[];
  observed: FrostEstimate;
}

const COLUMNS = {
  lastDay: 'last_frost_doy',
  safeLastDay: 'last_frost_p90_doy',
  firstDay: 'first_frost_doy',
  earlyFirstDay: 'first_frost_p10_doy',
  winterMinC: 'mean_annual_extreme_min_c',
} as const;
type StationColumn =
  (typeof COLUMNS)[keyof FrostEstimate] | 'region' | 'lat' | 'lon' | 'elevation_m';

const RIDGE_PENALTY = 0.2;
const CLIMATE_SEARCH_RADIUS_KM = 500;

/** The stations on which `model` is fitted: the European ones, or all. */
export async function readStationSamples(
  dataDirectory: string,
  model: FrostModelName,
): Promise<StationSample[]> {
  const rows = await readReferenceRows<StationColumn>(dataDirectory, 'climate/frost-stations.csv');
  const samples = rows.map((row) => {
    const [lat, lng, elevationM] = [Number(row.lat), Number(row.lon), Number(row.elevation_m)];
    const cell = KoppenLookup.getInstance().findNearest(lat, lng, CLIMATE_SEARCH_RADIUS_KM);
    const climateZone = getClimateZone(lat, elevationM, cell?.koppenClass ?? '');
    const site: GardenSite = { lat, lng, elevationM, climateZone };
    return {
      isEuropean: row.region === 'Europe',
      predictors: computeFrostPredictors(model, site),
      observed: mapEstimateFields((name) => Number(row[COLUMNS[name]])),
    };
  });
  return samples.filter((sample) => model === 'world' || sample.isEuropean);
}

export function fitFrostCoefficients(samples: StationSample[]): FrostCoefficients {
  const columns = (samples[0]?.predictors ?? []).map((_, index) =>
    samples.map((sample) => sample.predictors[index] ?? 0),
  );
  // The first predictor is the intercept, which ridge regression does not penalise.
  const normalMatrix = columns.map((first, row) =>
    columns.map(
      (second, column) =>
        computeDotProduct(first, second) + (row === column && row > 0 ? RIDGE_PENALTY : 0),
    ),
  );
  return mapEstimateFields((name) => {
    const observed = samples.map((sample) => sample.observed[name]);
    return solveLinearSystem(
      normalMatrix,
      columns.map((column) => computeDotProduct(column, observed)),
    );
  });
}

function mapEstimateFields<Value>(getValue: (name: keyof FrostEstimate) => Value) {
  const names = Object.keys(COLUMNS) as (keyof FrostEstimate)[];
  const entries = names.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<keyof FrostEstimate, Value>;
}

function computeDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

/** Gauss-Jordan elimination. `matrix` is positive definite, so it needs no pivoting. */
function solveLinearSystem(matrix: number[][], constants: number[]): number[] {
  let rows = matrix.map((row, index) => [...row, constants[index] ?? 0]);
  for (const pivot of matrix.keys()) {
    const pivotRow = rows[pivot] ?? [];
    const unitRow = pivotRow.map((value) => value / (pivotRow[pivot] ?? 1));
    rows = rows.map((row, index) =>
      index === pivot
        ? unitRow
        : row.map((value, column) => value - (row[pivot] ?? 0) * (unitRow[column] ?? 0)),
    );
  }
  return rows.map((row) => row.at(-1) ?? 0);
}
