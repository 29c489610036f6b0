import { randomUUID } from 'node:crypto';
import type { RenderedVideo, RenderOptions } from '../../../adapters/video/video-renderer';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { deleteVideo, readVideoFiles, storeVideo } from '../../account/media/video.service';
import { ReelEntity } from './reel.entities';
import { publishReelChange } from './reel.events';
import { getFailureChanges } from './reel.rules';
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
    await completeAttempt(context, attempt, await renderAttempt(context, attempt, monitor));
  } catch (error) {
    if (isOutageError(error)) {
      context.logger.warn({ err: error, reelId }, 'render interrupted by an outage');
      // The heartbeat stops, so `recoverStalledReelsJob` queues the reel again. The attempt does
      // not count, unless the database is down and this update fails too.
      await updateAttempt(context, attempt, { attemptCount: attempt.attemptCount - 1 });
      return;
    }
    const failureCode = getFailureCode(error);
    const isCurrent = await updateAttempt(
      context,
      attempt,
      getFailureChanges(attempt, failureCode),
    );
    if (isCurrent) context.logger.error({ err: error, reelId }, `render failed: ${failureCode}`);
  } finally {
    monitor.stop();
  }
}

async function renderAttempt(
  context: AppContext,
  attempt: Attempt,
  options: RenderOptions,
): Promise<RenderedVideo> {
  const { videoRenderer } = context.adapters;
  const { videoId, videoMood, mood } = attempt;
  if (videoId && videoMood) {
    const files = await readVideoFiles(context, videoId);
    return videoRenderer.changeMusic({ ...files, oldMood: videoMood, newMood: mood }, options);
  }
  const rendered = await videoRenderer.renderVideo(
    await buildStoryboard(context, attempt),
    options,
  );
  await requireReelPhotos(context, attempt);
  return rendered;
}

function claimReel(context: AppContext, id: string): Promise<Attempt | null> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const reel = await database.findOne(ReelEntity, {
      where: { id, state: 'queued' },
      lock: { mode: 'pessimistic_write' },
    });
    if (!reel) return null;

    const attempt: Attempt = {
      ...reel,
      state: 'rendering',
      attemptId: randomUUID(),
      attemptCount: reel.attemptCount + 1,
      heartbeatAt: clock.now(),
    };
    await database.update(ReelEntity, { id }, attempt);
    await publishReelChange(transaction, attempt);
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
    const changes = { state: 'ready', percent: 100, videoId, videoMood: attempt.mood } as const;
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
