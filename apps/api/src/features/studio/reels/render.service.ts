import { randomUUID } from 'node:crypto';
import type { RenderedVideo } from '../../../adapters/video/video-renderer';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { runInTransaction } from '../../../database/transaction';
import { deleteVideo, storeVideo } from '../../account/media/video.service';
import { ReelEntity } from './reel.entities';
import { publishReelChange } from './reel.events';
import { getFailureCode, isOutageError, RenderFailure } from './render-failure';
import { buildStoryboard, requireReelPhotos } from './storyboard.service';

const HEARTBEAT_INTERVAL_MS = 500;

/** A reel as one worker claimed it. */
type Attempt = ReelEntity & { attemptId: string };

/** Takes a queued reel to `ready` or `failed`. Does nothing for a reel in any other state. */
export async function renderReel(context: AppContext, reelId: string): Promise<void> {
  const attempt = await claimReel(context, reelId);
  if (!attempt) return;

  const monitor = startMonitor(context, attempt);
  try {
    const storyboard = await buildStoryboard(context, attempt);
    const rendered = await context.adapters.videoRenderer.renderVideo(storyboard, monitor);
    await requireReelPhotos(context, attempt);
    await completeAttempt(context, attempt, rendered);
  } catch (error) {
    if (isOutageError(error)) {
      context.logger.warn({ err: error, reelId }, 'render interrupted by an outage');
      // The heartbeat stops, so `recoverStalledReelsJob` queues the reel again. The attempt does
      // not count, unless the database is down and this update fails too.
      await updateAttempt(context, attempt, { attemptCount: attempt.attemptCount - 1 });
      return;
    }
    const failureCode = getFailureCode(error);
    const isCurrent = await updateAttempt(context, attempt, { state: 'failed', failureCode });
    if (isCurrent) context.logger.error({ err: error, reelId }, `render failed: ${failureCode}`);
  } finally {
    monitor.stop();
  }
}

function claimReel(context: AppContext, reelId: string): Promise<Attempt | undefined> {
  return runInTransaction(context, async (transaction) => {
    const [attempt] = await queryRows<Attempt>(
      transaction.database,
      `UPDATE reels
       SET state = 'rendering', "attemptId" = $2, "attemptCount" = "attemptCount" + 1, "heartbeatAt" = $3
       WHERE id = $1 AND state = 'queued' RETURNING *`,
      [reelId, randomUUID(), transaction.clock.now()],
    );
    if (attempt) await publishReelChange(transaction, attempt);
    return attempt;
  });
}

/** Saves progress as a heartbeat, and aborts on timeout or once the attempt is no longer current. */
function startMonitor(context: AppContext, attempt: Attempt) {
  const { RENDER_TIMEOUT_MS } = context.settings;
  const controller = new AbortController();
  let percent = 0;

  async function saveHeartbeat(): Promise<void> {
    const changes = { percent, heartbeatAt: context.clock.now() };
    if (!(await updateAttempt(context, attempt, changes))) controller.abort();
  }
  const heartbeatTimer = setInterval(() => {
    saveHeartbeat().catch((error: unknown) => controller.abort(error));
  }, HEARTBEAT_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => {
    controller.abort(new RenderFailure('timedOut', `render exceeded ${RENDER_TIMEOUT_MS} ms`));
  }, RENDER_TIMEOUT_MS);

  return {
    signal: controller.signal,
    onProgress(newPercent: number) {
      percent = newPercent;
    },
    stop() {
      clearInterval(heartbeatTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

async function completeAttempt(
  context: AppContext,
  attempt: Attempt,
  rendered: RenderedVideo,
): Promise<void> {
  const videoId = await storeVideo(context, attempt.ownerId, rendered);
  await runInTransaction(context, async (transaction) => {
    const changes = { state: 'ready', percent: 100, videoId } as const;
    const isCurrent = await updateAttempt(transaction, attempt, changes);
    const unusedVideoId = isCurrent ? attempt.videoId : videoId;
    if (unusedVideoId) await deleteVideo(transaction, unusedVideoId);
  });
}

/** Returns false, and changes nothing, if the reel was deleted, finished or queued again. */
function updateAttempt(
  context: AppContext,
  attempt: Attempt,
  changes: Partial<ReelEntity>,
): Promise<boolean> {
  return runInTransaction(context, async (transaction) => {
    const { affected } = await transaction.database.update(
      ReelEntity,
      { id: attempt.id, attemptId: attempt.attemptId, state: 'rendering' },
      changes,
    );
    if (!affected) return false;
    await publishReelChange(transaction, { ...attempt, ...changes });
    return true;
  });
}
