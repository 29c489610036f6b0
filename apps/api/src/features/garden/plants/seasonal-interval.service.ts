import { LIVING_STATUSES, type SeasonalIntervals } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { getGardenDay } from '../agenda/garden-day';
import { runWithReplan } from '../agenda/planning.service';
import { getSeason } from '../../knowledge/climate/climate.rules';
import {
  PLANT_SUMMARY_COLUMNS,
  toPlantSummary,
  type PlantSummaryRow,
} from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { requireGardenId } from '../../access/garden-access';
import { PlantEntity } from './plant.entity';

export async function getSeasonalIntervals(
  context: AppContext,
  actor: Actor,
): Promise<SeasonalIntervals> {
  const { gardenId, today, climate } = await getGardenDay(context, requireGardenId(actor));
  const season = getSeason(today, climate);
  const plants = await queryRows<PlantSummaryRow>(
    context.database,
    `SELECT ${PLANT_SUMMARY_COLUMNS} FROM plants
     WHERE "gardenId" = $1 AND status = ANY($2) AND "intervalSeason" <> $3
     ORDER BY "speciesName", id`,
    [gardenId, LIVING_STATUSES, season],
  );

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

    await transaction.database.query(
      `UPDATE plants SET "wateringEveryDays" = suggestion.days
       FROM unnest($1::uuid[], $2::smallint[]) AS suggestion (id, days)
       WHERE plants.id = suggestion.id`,
      [accepted.map((change) => change.plant.id), accepted.map((change) => change.suggestedDays)],
    );
    await transaction.database.update(PlantEntity, { gardenId }, { intervalSeason: season });
  });
}
