import { randomUUID } from 'node:crypto';
import type { HolidayDates, HolidayLinkStatus } from '@plotling/contract';
import { LessThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { hashToken, signMessage } from '../../../lib/secrets';
import { getGardenDay, type GardenDay } from '../agenda/garden-day';
import { getPlannedGardenDay } from '../agenda/planning.service';
import { getTaskBatch } from '../agenda/task-list.service';
import { TaskEntity } from '../agenda/task.entity';
import { getUnsuspendedUser, isUserSuspended } from '../../access/community-write';
import { requireGardenId, runInGardenTransaction } from '../../access/garden-access';
import { HolidayCompletionEntity, HolidayLinkEntity } from './holiday.entities';

const LISTED_COMPLETION_COUNT = 50;

/** The tasks that are done through the link, under the alias `task`. */
export function selectCompletedTasks({ database }: AppContext, linkId: string) {
  return database
    .createQueryBuilder(TaskEntity, 'task')
    .innerJoin(
      HolidayCompletionEntity,
      'completion',
      'completion.taskId = task.id AND completion.completedAt = task.completedAt',
    )
    .where('completion.linkId = :linkId', { linkId });
}

export function getRoundPath(token: string): string {
  return `/h/${token}`;
}

export async function getHolidayLinkStatus(
  context: AppContext,
  actor: Actor,
): Promise<HolidayLinkStatus> {
  const { gardenId, today } = await getGardenDay(context, requireGardenId(actor));
  const link = await context.database.findOneBy(HolidayLinkEntity, { gardenId });
  if (!link || (await isUserSuspended(context, actor.userId))) return { link: null };

  const rows = await selectCompletedTasks(context, link.id)
    .orderBy('task.completedAt', 'DESC')
    .addOrderBy('task.id')
    .limit(LISTED_COMPLETION_COUNT)
    .getMany();
  const taskIds = rows.map((row) => row.id);
  const { items } = await getTaskBatch(context, actor, taskIds);
  const completedTasks = taskIds.flatMap((id) => items.find((task) => task.id === id) ?? []);
  const holiday = { startsOn: link.startsOn, endsOn: link.endsOn, completedTasks };
  if (link.endsOn < today) return { link: null, endedHoliday: holiday };

  const url = context.settings.PUBLIC_URL + getRoundPath(deriveToken(context, link.id));
  return { link: { ...holiday, url } };
}

/** A valid link keeps its URL. An expired one is replaced, so it never works again. */
export function saveHolidayLink(
  context: AppContext,
  actor: Actor,
  dates: HolidayDates,
): Promise<HolidayLinkStatus> {
  return runInGardenTransaction(context, requireGardenId(actor), async (transaction) => {
    const { database } = transaction;
    await getUnsuspendedUser(transaction, actor);
    const { gardenId, today } = await getGardenDay(transaction, requireGardenId(actor));
    if (dates.endsOn < today) {
      throw new ApiError('dateInPast', `endsOn ${dates.endsOn} is before ${today}`);
    }

    await database.delete(HolidayLinkEntity, { gardenId, endsOn: LessThan(today) });
    const validLink = await database.findOneBy(HolidayLinkEntity, { gardenId });
    const id = validLink?.id ?? randomUUID();
    const tokenHash = hashToken(deriveToken(context, id));
    await database.save(HolidayLinkEntity, { ...dates, id, gardenId, tokenHash });
    return getHolidayLinkStatus(transaction, actor);
  });
}

export function revokeHolidayLink(context: AppContext, actor: Actor): Promise<void> {
  return runInGardenTransaction(context, requireGardenId(actor), async ({ database }) => {
    await database.delete(HolidayLinkEntity, { gardenId: requireGardenId(actor) });
  });
}

/** An unknown, a revoked, an expired and a suspended owner's token give the same error. */
export async function resolveToken(
  context: AppContext,
  token: string,
): Promise<{ link: HolidayLinkEntity; day: GardenDay }> {
  const link = await context.database.findOneBy(HolidayLinkEntity, { tokenHash: hashToken(token) });
  if (link) {
    const day = await getPlannedGardenDay(context, link.gardenId);
    const isValid = day.today <= link.endsOn && !(await isUserSuspended(context, day.ownerId));
    if (isValid) return { link, day };
  }
  throw new ApiError('notFound', 'the holiday link is unknown, revoked or expired');
}

/** Derived, so that the owner can share the link again although only its hash is stored. */
function deriveToken({ settings }: AppContext, linkId: string): string {
  return signMessage(settings.SECRET_KEY, `holiday-link:${linkId}`);
}
