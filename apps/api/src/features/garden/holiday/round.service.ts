import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import {
  addDays,
  countDaysBetween,
  DEFAULT_LANGUAGE,
  getLaterDate,
  getTaskTiming,
  LIVING_STATUSES,
  type Language,
} from '@plotling/contract';
import { Any, IsNull } from 'typeorm';
import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import { createNotFoundError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { markTasksDone, markTasksOpen } from '../agenda/completion.service';
import type { GardenDay } from '../agenda/garden-day';
import { runWithReplan } from '../agenda/planning.service';
import { TaskEntity } from '../agenda/task.entity';
import { openPhotoFile } from '../../account/media/photo-files';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { findWithComputed } from '../../../database/entity-page';
import { PlantEntity } from '../plants/plant.entity';
import { LATEST_PHOTO_ID } from '../plants/plant.queries';
import { resolveToken, selectCompletedTasks } from './holiday-link.service';
import { HolidayCompletionEntity } from './holiday.entities';
import { planRound, type RoundItem } from './round.rules';

export interface Round {
  today: string;
  date: string;
  /** The remaining days of the holiday. */
  dates: string[];
  items: RoundItem[];
  undoableTaskIds: string[];
}

export interface RoundUpdate {
  action: 'complete' | 'undo';
  taskIds: string[];
}

const UPDATE_LIMIT: RateLimit = { name: 'holiday-round', maxRequests: 2000, windowSeconds: 3600 };

/** A `requestedDate` outside the holiday's remaining days gives the first of them. */
export async function getRound(
  context: AppContext,
  token: string,
  language: Language,
  requestedDate?: string,
): Promise<Round> {
  const { link, day } = await resolveToken(context, token);
  const firstDate = getLaterDate(link.startsOn, day.today);
  const length = countDaysBetween(firstDate, link.endsOn) + 1;
  const dates = Array.from({ length }, (_, index) => addDays(firstDate, index));
  const date = requestedDate && dates.includes(requestedDate) ? requestedDate : firstDate;
  return {
    today: day.today,
    date,
    dates,
    items: await listRoundItems(context, day, date, language),
    undoableTaskIds: (await listUndoableTasks(context, day, link.id)).map((task) => task.id),
  };
}

/** Ignores tasks outside today's round, such as those of a page that was left open overnight. */
export async function updateRound(
  context: AppContext,
  token: string,
  { action, taskIds }: RoundUpdate,
): Promise<void> {
  const { gardenId, ownerId } = (await resolveToken(context, token)).day;
  await enforceRateLimit(context, UPDATE_LIMIT, ownerId);

  await runWithReplan(context, { gardenId }, async (transaction, day, scope) => {
    // The owner may have revoked the link while this request waited for the lock.
    const { link } = await resolveToken(transaction, token);
    if (day.today < link.startsOn) return;

    const applyUpdate = action === 'complete' ? completeRoundTasks : undoRoundTasks;
    scope.addTasks(await applyUpdate(transaction, day, link.id, taskIds));
    await publishEvent(
      transaction,
      { type: 'holidayRoundChanged' },
      { channels: [`user:${ownerId}`] },
    );
  });
}

/** Served through the token, since a signed media link would outlive a revocation. */
export async function openRoundPhoto(
  context: AppContext,
  token: string,
  plantId: string,
): Promise<Readable> {
  const { link } = await resolveToken(context, token);
  const [plant] = await findLivingPlants(context, { id: plantId, gardenId: link.gardenId });
  if (!plant?.photoId) throw createNotFoundError('photo of plant', plantId);
  return openPhotoFile(context, plant.photoId, 'thumbnail');
}

function findLivingPlants({ database }: AppContext, where: { gardenId: string; id?: string }) {
  const builder = database
    .createQueryBuilder(PlantEntity, 'plants')
    .where({ ...where, status: Any(LIVING_STATUSES) });
  return findWithComputed(builder, { photoId: LATEST_PHOTO_ID });
}

async function listRoundItems(
  context: AppContext,
  day: GardenDay,
  date: string,
  language: Language,
): Promise<RoundItem[]> {
  const { gardenId, today } = day;
  const tasks = await context.database.findBy(TaskEntity, [
    { gardenId, closedOn: IsNull() },
    { gardenId, closedOn: today, state: 'done' },
  ]);
  const rows = await findLivingPlants(context, { gardenId });
  const plants = rows.map((row) => ({
    ...row,
    name: toPlantSummary(row, language).commonName,
    hasToxicLookalike: findCareSheet(row.speciesName)?.hasToxicLookalike ?? false,
  }));
  return planRound(tasks, plants, day, date);
}

async function completeRoundTasks(
  context: AppContext,
  day: GardenDay,
  linkId: string,
  requestedIds: string[],
): Promise<TaskEntity[]> {
  const items = await listRoundItems(context, day, day.today, DEFAULT_LANGUAGE);
  const taskIds = items
    .filter((item) => item.state === 'open')
    .flatMap((item) => item.taskId ?? [])
    .filter((taskId) => requestedIds.includes(taskId));
  if (taskIds.length === 0) return [];

  const completedAt = context.clock.now();
  const tasks = await context.database.findBy(TaskEntity, { id: Any(taskIds) });
  // A window lasts beyond the holiday, so the visitor completes a copy and the owner's stays open.
  const copies = tasks
    .filter((task) => getTaskTiming(task) === 'window')
    .map(({ gardenId, plantId, type, origin }) => ({
      id: randomUUID(),
      gardenId,
      plantId,
      type,
      origin,
      dueOn: day.today,
      seriesId: null,
    }));
  await context.database.insert(TaskEntity, copies);
  const doneTasks = [...copies, ...tasks.filter((task) => getTaskTiming(task) !== 'window')];

  await markTasksDone(context, day, doneTasks, completedAt);
  const completions = doneTasks.map(({ id }) => ({ taskId: id, linkId, completedAt }));
  await context.database.upsert(HolidayCompletionEntity, completions, ['taskId']);
  return tasks;
}

async function undoRoundTasks(
  context: AppContext,
  day: GardenDay,
  linkId: string,
  requestedIds: string[],
): Promise<TaskEntity[]> {
  const tasks = await listUndoableTasks(context, day, linkId);
  const requestedTasks = tasks.filter((task) => requestedIds.includes(task.id));
  await markTasksOpen(context, day, requestedTasks);
  return requestedTasks;
}

/** The tasks that were completed today through this link. */
function listUndoableTasks(
  context: AppContext,
  day: GardenDay,
  linkId: string,
): Promise<TaskEntity[]> {
  return selectCompletedTasks(context, linkId)
    .andWhere({ closedOn: day.today })
    .orderBy('task.dueOn')
    .getMany();
}
