import { LIVING_STATUSES, type SeasonalIntervals } from '@plotling/contract';
import { Any, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { getGardenDay } from '../agenda/garden-day';
import { runWithReplan } from '../agenda/planning.service';
import { getSeason } from '../../knowledge/climate/climate.rules';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { requireGardenId } from '../../access/garden-access';
import { PlantEntity } from './plant.entity';

export async function getSeasonalIntervals(
  context: AppContext,
  actor: Actor,
): Promise<SeasonalIntervals> {
  const { gardenId, today, climate } = await getGardenDay(context, requireGardenId(actor));
  const season = getSeason(today, climate);
  const plants = await context.database.find(PlantEntity, {
    where: { gardenId, status: Any(LIVING_STATUSES), intervalSeason: Not(season) },
    order: { speciesName: 'ASC', id: 'ASC' },
  });

  const changes = plants.flatMap((plant) => {
    const suggestedDays = findCareSheet(plant.speciesName)?.wateringDays[season];
    if (suggestedDays === undefined || suggestedDays === plant.wateringEveryDays) return [];
    return { plant: toPlantSummary(plant, actor.language), suggestedDays };
  });
  return { season, changes };
}

/** Applies the suggestion to `plantIds` and marks every plant as reviewed for this season. */
export function applySeasonalIntervals(
  context: AppContext,
  actor: Actor,
  plantIds: string[],
): Promise<void> {
  return runWithReplan(context, actor, async (transaction, { gardenId }) => {
    const { season, changes } = await getSeasonalIntervals(transaction, actor);
    const acceptedIds = new Set(plantIds);
    const accepted = changes.filter((change) => acceptedIds.has(change.plant.id));

    for (const days of new Set(accepted.map((change) => change.suggestedDays))) {
      const ids = accepted
        .filter((change) => change.suggestedDays === days)
        .map((change) => change.plant.id);
      await transaction.database.update(PlantEntity, { id: Any(ids) }, { wateringEveryDays: days });
    }
    await transaction.database.update(PlantEntity, { gardenId }, { intervalSeason: season });
  });
}
