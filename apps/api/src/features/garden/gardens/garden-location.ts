import type { Coordinates } from '@plotling/contract';
import { KoppenLookup } from 'koppen-climate-lookup';
import { findNearestTown, roundCoordinates } from '../../knowledge/towns/town.service';
import { getWeatherCell } from '../../knowledge/weather/weather-cell';
import { getClimateZone } from '../../knowledge/climate/climate.rules';

// The climate grid has land cells only, so a small island needs a wide search.
const CLIMATE_SEARCH_RADIUS_KM = 500;
const koppenLookup = KoppenLookup.getInstance();

/** Every garden column that follows from its coordinates. */
export async function resolveGardenLocation({ lat, lng }: Coordinates) {
  const rounded = roundCoordinates({ lat, lng });
  const town = await findNearestTown({ lat, lng });
  const climateCell = koppenLookup.findNearest(rounded.lat, rounded.lng, CLIMATE_SEARCH_RADIUS_KM);
  return {
    lat,
    lng,
    roundedLat: rounded.lat,
    roundedLng: rounded.lng,
    weatherCell: getWeatherCell(rounded),
    climateZone: getClimateZone(rounded.lat, town.elevationM, climateCell?.koppenClass ?? ''),
    elevationM: town.elevationM,
    townName: town.name,
    regionCode: town.regionCode,
    regionName: town.regionName,
    timeZone: town.timeZone,
  };
}
