import type { Coordinates } from '@plotling/contract';
import { KoppenLookup } from 'koppen-climate-lookup';
import { findNearestTown } from '../../knowledge/towns/town.service';
import { getWeatherCell } from '../../knowledge/weather/weather-cell';
import { getClimateZone } from '../../knowledge/climate/climate.rules';

// The climate grid has land cells only, so a small island needs a wide search.
const CLIMATE_SEARCH_RADIUS_KM = 500;
const koppenLookup = KoppenLookup.getInstance();

/** Every garden column that follows from its coordinates. */
export async function resolveGardenLocation({ lat, lng }: Coordinates) {
  const rounded = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
  const town = await findNearestTown(rounded);
  const climateCell = koppenLookup.findNearest(rounded.lat, rounded.lng, CLIMATE_SEARCH_RADIUS_KM);
  return {
    lat,
    lng,
    roundedLat: rounded.lat,
    roundedLng: rounded.lng,
    weatherCell: getWeatherCell(rounded),
    climateZone: getClimateZone(rounded.lat, climateCell?.koppenClass ?? ''),
    townName: town.name,
    regionCode: town.regionCode,
    regionName: town.regionName,
    timeZone: town.timeZone,
  };
}

/** Two decimals are about 1 km. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}
