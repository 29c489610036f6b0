// A plant's log of waterings is its done `water` tasks, at most one a day. Logging earns no points.
import { randomUUID } from 'node:crypto';
import { getTaskIdentity, type LogWateringsInput } from '@plotling/contract';
import { Any, IsNull, MoreThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { getInstantAtHour } from '../../../lib/local-time';
import { revokeTodaysPoints } from '../score/score.service';
import type { GardenDay } from './garden-day';
import { runWithReplan } from './planning.service';
import { assertLivingPlants, getOwnTaskEntity } from './task-list.service';
import { TaskEntity } from './task.entity';

/** The time of day given to a watering that is logged for an earlier date. */
const LOGGED_HOUR = 12;

export function logWaterings(
  context: AppContext,
  actor: Actor,
  { plantIds, wateredOn }: LogWateringsInput,
): Promise<void> {
  return runWithReplan(context, actor, async (transaction, day, scope) => {
    await assertLivingPlants(transaction, day.gardenId, plantIds);
    scope.addPlantTasks(plantIds);
    await insertWaterings(transaction, day, plantIds, wateredOn);
  });
}

/** Moves a done watering to `wateredOn`, or removes it if that is null. */
export function correctWatering(
  context: AppContext,
  actor: Actor,
  id: string,
  wateredOn: string | null,
): Promise<void> {
  return runWithReplan(context, actor, async (transaction, day, scope) => {
    const watering = await getOwnTaskEntity(transaction, actor, {
      id,
      type: 'water',
      state: 'done',
    });
    scope.addTasks([watering]);
    if (watering.closedOn === wateredOn) return;

    await deleteWaterings(transaction, actor, [watering]);
    if (wateredOn && watering.plantId)
      await insertWaterings(transaction, day, [watering.plantId], wateredOn);
  });
}

/** Makes `wateredOn` the last entry of the plant's log. Call it inside `runWithReplan`. */
export async function setLastWatering(
  context: AppContext,
  actor: Actor,
  day: GardenDay,
  { plantId, wateredOn }: { plantId: string; wateredOn: string },
): Promise<void> {
  await deleteWaterings(context, actor, await findWateringsAfter(context, [plantId], wateredOn));
  await insertWaterings(context, day, [plantId], wateredOn);
}

async function findUnwateredPlantIds(
  { database }: AppContext,
  plantIds: string[],
  date: string,
): Promise<string[]> {
  if (plantIds.length === 0) return [];
  const waterings = await database.find(TaskEntity, {
    select: { id: true, plantId: true },
    where: { plantId: Any(plantIds), type: 'water', state: 'done', closedOn: date },
  });
  const wateredIds = new Set(waterings.map((watering) => watering.plantId));
  return [...new Set(plantIds)].filter((id) => !wateredIds.has(id));
}

async function insertWaterings(
  context: AppContext,
  day: GardenDay,
  plantIds: string[],
  date: string,
) {
  const { database, clock } = context;
  const { gardenId, today, timeZone } = day;
  if (date > today) throw new ApiError('dateInFuture', `wateredOn ${date} is after ${today}`);

  const completedAt = date === today ? clock.now() : getInstantAtHour(date, LOGGED_HOUR, timeZone);
  const entries = (await findUnwateredPlantIds(context, plantIds, date)).map((plantId) => ({
    ...getTaskIdentity('water'),
    id: randomUUID(),
    gardenId,
    plantId,
    state: 'done' as const,
    dueOn: date,
    closedOn: date,
    completedAt,
  }));
  await database.insert(TaskEntity, entries);

  // A snooze postponed the watering that has now happened, so the next one follows the interval.
  const laterWaterings = await findWateringsAfter(context, plantIds, date);
  const unchangedIds = new Set(laterWaterings.map((watering) => watering.plantId));
  await database.update(
    TaskEntity,
    {
      plantId: Any(plantIds.filter((id) => !unchangedIds.has(id))),
      type: 'water',
      closedOn: IsNull(),
    },
    { snoozedUntil: null, snoozedFrom: null },
  );
}

function findWateringsAfter({ database }: AppContext, plantIds: string[], date: string) {
  return database.find(TaskEntity, {
    select: { id: true, plantId: true },
    where: { plantId: Any(plantIds), type: 'water', state: 'done', closedOn: MoreThan(date) },
  });
}

async function deleteWaterings(context: AppContext, actor: Actor, waterings: TaskEntity[]) {
  const ids = waterings.map((watering) => watering.id);
  await context.database.delete(TaskEntity, { id: Any(ids) });
  await revokeTodaysPoints(context, actor, ids);
}
