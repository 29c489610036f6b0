import { LessThan } from 'typeorm';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { enqueueJob, type JobDefinition } from '../../../jobs/job';
import { ReelEntity } from './reel.entities';
import { publishReelChange } from './reel.events';
import { getHeartbeatDeadline } from './reel.rules';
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
  if (reel.state === 'queued') await enqueueJob(transaction, renderReelJob, { reelId: reel.id });
}

/** pg-boss has no method that selects jobs by payload. */
export async function deleteRenderJobs({ database }: AppContext, ownerId: string): Promise<void> {
  await database.query(
    `DELETE FROM pgboss.job
     WHERE name = $1 AND data->>'reelId' IN (SELECT id::text FROM reels WHERE "ownerId" = $2)`,
    [renderReelJob.name, ownerId],
  );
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
      await saveReelState(transaction, { ...reel, state: 'failed', failureCode: 'interrupted' });
    }
  }
}
