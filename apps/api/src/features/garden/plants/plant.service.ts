import {
  LIMITS,
  LIVING_STATUSES,
  type CreatePlantInput,
  type Page,
  type Plant,
  type UpdatePlantInput,
} from '@plotling/contract';
import { Any, IsNull, Not } from 'typeorm';
import { v5 as deriveUuid } from 'uuid';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { ApiError } from '../../../lib/api-error';
import { runWithReplan } from '../agenda/planning.service';
import { cancelPlantTasks, listDoneTaskIds } from '../agenda/task.service';
import { getSeason } from '../../knowledge/climate/climate.rules';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { awardPoints, revokeTodaysPoints } from '../score/score.service';
import { setLastWatering } from '../agenda/watering-log.service';
import { listPlantDiagnoses, revivePlant } from './plant-health.service';
import { resolveSpeciesColumns, toPlantColumns, toPlantingColumns } from './plant-input';
import { findPlants, getOwnPlantEntity, getPlant } from './plant-list.service';
import { PlantPhotoEntity } from './plant-photo.entity';
import { PlantEntity } from './plant.entity';

type NewPlant = CreatePlantInput & { id: string };

export async function createPlant(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreatePlantInput,
): Promise<Plant> {
  await insertPlants(context, actor, [{ ...input, id }]);
  return getPlant(context, actor, id);
}

/** Adds all of the plants or none. */
export async function createPlantBatch(
  context: AppContext,
  actor: Actor,
  batchId: string,
  inputs: CreatePlantInput[],
): Promise<Page<Plant>> {
  const plants = inputs.map((input, index) => ({ ...input, id: deriveUuid(`${index}`, batchId) }));
  await insertPlants(context, actor, plants);
  // A retry returns the whole batch of the first attempt, which may have been longer.
  const plantIds = Array.from({ length: LIMITS.plantsPerBatch }, (_, index) =>
    deriveUuid(`${index}`, batchId),
  );
  return createSinglePage(await findPlants(context, actor, plantIds));
}

export async function updatePlant(
  context: AppContext,
  actor: Actor,
  id: string,
  input: UpdatePlantInput,
): Promise<Plant> {
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    const plant = await getOwnPlantEntity(transaction, actor, id);
    scope.addPlants([plant.id]);
    const zones = input.zone ? await listOtherPlantsZones(transaction, day.gardenId, [id]) : [];
    const changes = toPlantColumns(input, { today: day.today, zones });

    if (input.speciesName) {
      const { speciesName, variety } = input;
      Object.assign(changes, resolveSpeciesColumns({ speciesName, variety }, actor.language));
    }
    if (input.exposure && input.exposure !== plant.exposure) changes.summerExposure = null;
    if (input.lastWateredOn) {
      await setLastWatering(transaction, actor, day, {
        plantId: plant.id,
        wateredOn: input.lastWateredOn,
      });
      changes.reportedWateredOn = null;
    }
    if (input.status === 'dead' || input.status === 'removed') {
      changes.status = input.status;
      await cancelPlantTasks(transaction, day, id);
    }
    if (input.status === 'healthy' && !LIVING_STATUSES.includes(plant.status)) {
      await revivePlant(transaction, day, id);
    }
    await transaction.database.save(PlantEntity, { ...changes, id });
  });
  return getPlant(context, actor, id);
}

export function deletePlant(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithReplan(context, actor, async (transaction, _day, scope) => {
    const plant = await getOwnPlantEntity(transaction, actor, id);
    scope.addPlants([plant.id]);
    const doneTaskIds = await listDoneTaskIds(transaction, plant.id);
    const diagnoses = await listPlantDiagnoses(transaction, plant.id);
    const diagnosisIds = diagnoses.map((diagnosis) => diagnosis.id);
    await revokeTodaysPoints(transaction, actor, [plant.id, ...doneTaskIds, ...diagnosisIds]);
    await transaction.database.delete(PlantEntity, { id: plant.id });
  });
}

function insertPlants(context: AppContext, actor: Actor, plants: NewPlant[]): Promise<void> {
  const plantIds = plants.map((plant) => plant.id);
  const photoLinks = plants.flatMap(({ id, photoId }) => (photoId ? { plantId: id, photoId } : []));

  return runWithReplan(context, actor, async (transaction, { gardenId, today, climate }, scope) => {
    const { database } = transaction;
    if (await database.existsBy(PlantEntity, { id: Any(plantIds) })) return;
    await assertGardenCapacity(transaction, gardenId, plants.length);
    await assertOwnPhotos(
      transaction,
      actor,
      photoLinks.map((link) => link.photoId),
    );

    const zones = await listOtherPlantsZones(transaction, gardenId, plantIds);
    const season = getSeason(today, climate);
    const rows = plants.map((plant) => {
      const species = resolveSpeciesColumns(plant, actor.language);
      return {
        ...toPlantColumns(plant, { today, zones }),
        id: plant.id,
        gardenId,
        ...species,
        ...toPlantingColumns(plant, species.speciesName, { today, season }),
        createdAt: context.clock.now(),
      };
    });
    scope.addPlants(plantIds);
    await database.insert(PlantEntity, rows);
    await database.insert(PlantPhotoEntity, photoLinks);
    await awardPoints(transaction, actor, {
      action: 'plant',
      subjectIds: plantIds,
      metrics: ['plantCount', 'speciesCount'],
    });
  });
}

async function assertGardenCapacity(
  { database }: AppContext,
  gardenId: string,
  addedCount: number,
) {
  const plantCount = await database.countBy(PlantEntity, { gardenId });
  if (plantCount + addedCount > LIMITS.plantsPerGarden) {
    const message = `the garden has ${plantCount} plants; the limit is ${LIMITS.plantsPerGarden}`;
    throw new ApiError('plantLimitReached', message);
  }
}

async function listOtherPlantsZones(
  { database }: AppContext,
  gardenId: string,
  excludedPlantIds: string[],
): Promise<string[]> {
  const rows = await database
    .createQueryBuilder(PlantEntity, 'plant')
    .select('plant.zone', 'zone')
    .distinct()
    .where({ gardenId, zone: Not(IsNull()), id: Not(Any(excludedPlantIds)) })
    .getRawMany<{ zone: string }>();
  return rows.map((row) => row.zone);
}
