import { KoppenLookup } from 'koppen-climate-lookup';
import { memoizeByKey } from '../../../lib/memoize';
import type { GardenSite } from './climate.rules';

export type FrostModelName = 'europe' | 'world';

/** Centres of smooth local corrections to the European trend, in degrees. */
const CORRECTION_GRID = {
  latitudes: [38, 45, 52, 59, 66],
  latitudeStep: 7,
  longitudes: [-6, 4, 14, 24, 34],
  longitudeStep: 10,
};
const CLIMATE_CELL_DEGREES = 0.5;
const CELL_MATCH_RADIUS_KM = 5;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

export function selectFrostModel({ lat, lng }: GardenSite): FrostModelName {
  return lat >= 27 && lat <= 72 && lng >= -25 && lng <= 50 ? 'europe' : 'world';
}

/** The regression's inputs, in the order of the coefficients in `frost-model.json`. */
export function computeFrostPredictors(model: FrostModelName, site: GardenSite): number[] {
  const north = (Math.abs(site.lat) - 50) / 10;
  const elevationKm = Math.max(0, site.elevationM ?? 0) / 1000;
  const shared = [1, north, north ** 2, elevationKm, Math.sqrt(elevationKm), getSeaShare(site)];
  if (model === 'europe') {
    const east = (site.lng - 10) / 10;
    return [...shared, east, east ** 2, north * east, ...computeCorrectionWeights(site)];
  }
  // The southern hemisphere has no land mass that is large enough for a continental winter.
  const maritime = Number(site.lat < 0 || ['oceanic', 'mediterranean'].includes(site.climateZone));
  const desert = Number(site.lat >= 0 && site.climateZone === 'desert');
  return [...shared, maritime, maritime * north, maritime * elevationKm, desert];
}

function computeCorrectionWeights({ lat, lng }: GardenSite): number[] {
  const { latitudes, latitudeStep, longitudes, longitudeStep } = CORRECTION_GRID;
  return latitudes.flatMap((centerLat) =>
    longitudes.map((centerLng) =>
      Math.exp(
        -(((lat - centerLat) / latitudeStep) ** 2) - ((lng - centerLng) / longitudeStep) ** 2,
      ),
    ),
  );
}

function getSeaShare({ lat, lng }: GardenSite): number {
  return getCellSeaShare(
    [lat, lng].map((degrees) => Math.floor(degrees / CLIMATE_CELL_DEGREES)).join(),
  );
}

/** The share of sea among a cell and its eight neighbours. The climate grid has land cells only. */
const getCellSeaShare = memoizeByKey((cellKey: string) => {
  const [row = 0, column = 0] = cellKey.split(',').map(Number);
  const cells = NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
    NEIGHBOR_OFFSETS.map((columnOffset) => ({
      lat: (row + rowOffset + 0.5) * CLIMATE_CELL_DEGREES,
      lng: (column + columnOffset + 0.5) * CLIMATE_CELL_DEGREES,
    })),
  ).filter((cell) => Math.abs(cell.lat) < 90 && Math.abs(cell.lng) < 180);
  const lookup = KoppenLookup.getInstance();
  const seaCells = cells.filter(
    (cell) => !lookup.findNearest(cell.lat, cell.lng, CELL_MATCH_RADIUS_KM),
  );
  return seaCells.length / cells.length;
});
