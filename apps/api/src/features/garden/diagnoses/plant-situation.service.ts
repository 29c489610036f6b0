import { addDays, type DailyForecast } from '@plotling/contract';
import { Any, MoreThan } from 'typeorm';
import type { AppContext } from '../../../context';
import { createMultimap } from '../../../lib/multimap';
import type { PlantSituation } from '../../knowledge/problems/likely-causes.rules';
import { listPlantConditions } from '../../knowledge/problems/plant-conditions.rules';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { ForecastEntity } from '../../knowledge/weather/forecast.entity';
import { getGardenDay } from '../agenda/garden-day';
import { TaskEntity } from '../agenda/task.entity';
import { GardenEntity } from '../gardens/garden.entity';
import type { PlantEntity } from '../plants/plant.entity';

/** Longer than the longest watering interval. */
const WATERING_HISTORY_DAYS = 200;

export async function getPlantSituation(
  context: AppContext,
  plant: PlantEntity,
): Promise<PlantSituation> {
  const { today, climate } = await getGardenDay(context, plant.gardenId);
  const wateringDates = (await getWateringDates(context, [plant], today)).get(plant.id) ?? [];
  const weatherDays = await listWeatherDays(context, plant.gardenId);
  return {
    careSheet: findCareSheet(plant.speciesName),
    exposure: plant.exposure,
    climate,
    today,
    conditions: listPlantConditions({ ...plant, wateringDates }, weatherDays, today),
  };
}

/** By plant id, newest first. Includes the date that the gardener gave when adding the plant. */
export async function getWateringDates(
  { database }: AppContext,
  plants: Pick<PlantEntity, 'id' | 'reportedWateredOn'>[],
  today: string,
): Promise<Map<string, string[]>> {
  const waterings = await database.find(TaskEntity, {
    select: { id: true, plantId: true, closedOn: true },
    where: {
      plantId: Any(plants.map(({ id }) => id)),
      type: 'water',
      state: 'done',
      closedOn: MoreThan(addDays(today, -WATERING_HISTORY_DAYS)),
    },
  });
  const wateringsByPlantId = createMultimap(waterings, (task) => [task.plantId]);
  return new Map(
    plants.map(({ id, reportedWateredOn }) => {
      const loggedDates = (wateringsByPlantId.get(id) ?? []).map((task) => task.closedOn);
      const dates = [...loggedDates, reportedWateredOn].flatMap((date) => date ?? []);
      return [id, [...new Set(dates)].sort().reverse()];
    }),
  );
}

/** The recorded past days, then the forecast. */
export async function listWeatherDays(
  { database }: AppContext,
  gardenId: string,
): Promise<DailyForecast[]> {
  const forecast = await database
    .createQueryBuilder(ForecastEntity, 'forecast')
    .select(['forecast.cell', 'forecast.weatherSeries'])
    .innerJoin(GardenEntity, 'garden', 'garden.weatherCell = forecast.cell')
    .where('garden.id = :gardenId', { gardenId })
    .getOne();
  return forecast?.weatherSeries ?? [];
}
