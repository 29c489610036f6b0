import {
  addDays,
  getLaterDate,
  getTaskIdentity,
  type Page,
  type ProjectionQuery,
  type RepeatProjection,
} from '@plotling/contract';
import { Any, IsNull, Not } from 'typeorm';
import { v5 as deriveUuid } from 'uuid';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { requireGardenId } from '../../access/garden-access';
import type { GardenDay } from './garden-day';
import { getPlannedGardenDay } from './planning.service';
import { findRepeatGroups } from './repeat.queries';
import { findNextRepeatDate, listRepeatDates } from './repeat.rules';
import { TaskEntity } from './task.entity';
import { cancelObsoleteTasks } from './task.queries';
import { moveTask } from './task.service';

/** Creates the next task of each repeating one among the gardener's own. Missed dates are dropped. */
export async function scheduleRepeats(
  { database }: AppContext,
  day: GardenDay,
  doneTaskIds: string[],
): Promise<void> {
  const doneTasks = await database.findBy(TaskEntity, {
    id: Any(doneTaskIds),
    seriesId: Not(IsNull()),
  });
  const successors = doneTasks.flatMap((task) => {
    const { gardenId, plantId, ownZone, title, repeat, seriesId } = task;
    if (!repeat) return [];
    const lastDate = getLaterDate(task.snoozedFrom ?? task.dueOn, task.closedOn ?? day.today);
    return {
      ...getTaskIdentity('custom'),
      ...moveTask(task, findNextRepeatDate(repeat, lastDate), day),
      id: deriveUuid('successor', task.id),
      gardenId,
      plantId,
      ownZone,
      title,
      repeat,
      seriesId,
    };
  });
  if (successors.length === 0) return;

  await database
    .createQueryBuilder()
    .insert()
    .into(TaskEntity)
    .values(successors)
    .orIgnore()
    .execute();
  await cancelObsoleteTasks(
    database,
    successors.map((task) => task.id),
    day.today,
  );
}

/** The later dates of every open task that repeats: feeding, mowing and the gardener's own. */
export async function listRepeatProjections(
  context: AppContext,
  actor: Actor,
  { from, to }: ProjectionQuery,
): Promise<Page<RepeatProjection>> {
  const { gardenId, today } = await getPlannedGardenDay(context, requireGardenId(actor));
  const groups = await findRepeatGroups(context.database, gardenId);
  const lastPastDate = getLaterDate(today, addDays(from, -1));

  const projectionsByKey = new Map<string, RepeatProjection>();
  for (const { type, title, dueOn, repeat, plantIds } of groups) {
    for (const date of listRepeatDates(repeat, getLaterDate(dueOn, lastPastDate), to)) {
      const key = [date, type, title].join();
      const otherPlantIds = projectionsByKey.get(key)?.plantIds ?? [];
      projectionsByKey.set(key, { date, type, title, plantIds: [...otherPlantIds, ...plantIds] });
    }
  }
  return createSinglePage(
    [...projectionsByKey.values()].sort((first, second) => first.date.localeCompare(second.date)),
  );
}
