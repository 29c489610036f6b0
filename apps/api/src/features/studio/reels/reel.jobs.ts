import { In, LessThan, Not } from 'typeorm';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { enqueueJob, type JobDefinition } from '../../../jobs/job';
import { deleteJobsByPayload } from '../../../jobs/job.queries';
import { ReelEntity } from './reel.entities';
import { publishReelChange } from './reel.events';
import { getFailureChanges, getHeartbeatDeadline, getRenderPriority } from './reel.rules';
import { renderReel } from './render.service';

/** Stops a reel that crashes its worker from doing so forever. */
const MAX_ATTEMPT_COUNT = 3;

/** A worker process runs one of these at a time. */
export const renderReelJob: JobDefinition<{ reelId: string }> = {
  name: 'render-reel',
  run: (context, { reelId }) => renderReel(context, reelId),
};

export const recoverStalledReelsJob: JobDefinition = {
  name: 'recover-stalled-reels',
  cron: '* * * * *',
  // A run that loses its worker blocks the following runs until it expires.
  queueOptions: { expireInMinutes: 1 },
  run: (context) => runInTransaction(context, recoverStalledReels),
};

/** Saves `reel`, tells its owner, and enqueues its render if it is `queued`. */
export async function saveReelState(transaction: AppContext, reel: ReelEntity): Promise<void> {
  await transaction.database.update(ReelEntity, { id: reel.id }, reel);
  await publishReelChange(transaction, reel);
  if (reel.state !== 'queued') return;

  const otherCount = await countOtherUnfinishedReels(transaction, reel);
  const priority = getRenderPriority(transaction.clock.now(), otherCount);
  await enqueueJob(transaction, renderReelJob, { reelId: reel.id }, { priority });
}

export function countOtherUnfinishedReels(
  { database }: AppContext,
  { id, ownerId }: ReelEntity,
): Promise<number> {
  return database.countBy(ReelEntity, { id: Not(id), ownerId, state: In(['queued', 'rendering']) });
}

export async function deleteRenderJobs({ database }: AppContext, ownerId: string): Promise<void> {
  const reelIds = (await database.findBy(ReelEntity, { ownerId })).map(({ id }) => id);
  await deleteJobsByPayload(database, renderReelJob.name, 'reelId', reelIds);
}

async function recoverStalledReels(transaction: AppContext): Promise<void> {
  const { database, clock } = transaction;
  const reels = await database.find(ReelEntity, {
    where: { state: 'rendering', heartbeatAt: LessThan(getHeartbeatDeadline(clock.now())) },
    lock: { mode: 'pessimistic_write' },
  });
  for (const reel of reels) {
    if (reel.attemptCount < MAX_ATTEMPT_COUNT) {
      await saveReelState(transaction, { ...reel, state: 'queued', percent: 0 });
    } else {
      await saveReelState(transaction, { ...reel, ...getFailureChanges(reel, 'interrupted') });
    }
  }
}
