import {
  DEFAULT_MOOD_BY_TEMPLATE,
  REEL_LIMITS,
  sortByCaptureTime,
  type CreateReelInput,
  type CreateReelPostInput,
  type Page,
  type PageQuery,
  type Post,
  type Reel,
  type ReelMood,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { assertStorageAvailable } from '../../account/media/storage-usage.service';
import { copyVideo, deleteVideo } from '../../account/media/video.service';
import { createPost } from '../../community/posts/post.service';
import { requireGardenId } from '../../access/garden-access';
import { ReelEntity } from './reel.entities';
import { countOtherUnfinishedReels, saveReelState } from './reel.jobs';
import { toReel } from './reel.presenter';
import { findCommonPlant } from './reel.rules';
import { listReelPhotos, retainUploads } from './studio-photo.service';

/** Counts every request that renders or copies a video. */
const STUDIO_LIMIT: RateLimit = { name: 'studio', maxRequests: 60, windowSeconds: 3600 };

const QUEUED_FIELDS = { state: 'queued', percent: 0, failureCode: null, attemptCount: 0 } as const;

export async function listReels(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Reel>> {
  const builder = context.database
    .createQueryBuilder(ReelEntity, 'reels')
    .where({ ownerId: actor.userId });
  const page = await findEntityPage(builder, query, { timeColumn: 'createdAt' });
  return { ...page, items: page.items.map((reel) => toReel(context, reel)) };
}

export async function getReel(context: AppContext, actor: Actor, id: string): Promise<Reel> {
  return toReel(context, await getOwnReel(context, actor, id));
}

export async function createReel(
  context: AppContext,
  actor: Actor,
  id: string,
  { template, photoIds, mood = DEFAULT_MOOD_BY_TEMPLATE[template] }: CreateReelInput,
): Promise<Reel> {
  requireGardenId(actor);
  await enforceRateLimit(context, STUDIO_LIMIT, actor.userId);
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const { database, clock } = transaction;
    const existing = await database.findOneBy(ReelEntity, { id });
    if (existing) return toReel(transaction, existing);

    await assertOwnPhotos(transaction, actor, photoIds);
    const reel: ReelEntity = {
      ...QUEUED_FIELDS,
      id,
      ownerId: actor.userId,
      template,
      photoIds,
      mood,
      attemptId: null,
      heartbeatAt: null,
      videoId: null,
      videoMood: null,
      createdAt: clock.now(),
    };
    await database.insert(ReelEntity, reel);
    await retainUploads(transaction, reel);
    return queueRender(transaction, actor, reel);
  });
}

/** Changes nothing unless the reel has failed. */
export async function retryReel(context: AppContext, actor: Actor, id: string): Promise<Reel> {
  await enforceRateLimit(context, STUDIO_LIMIT, actor.userId);
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const reel = await lockOwnReel(transaction, actor, id);
    if (reel.state !== 'failed') return toReel(transaction, reel);
    return queueRender(transaction, actor, reel);
  });
}

export async function changeReelMood(
  context: AppContext,
  actor: Actor,
  id: string,
  mood: ReelMood,
): Promise<Reel> {
  await enforceRateLimit(context, STUDIO_LIMIT, actor.userId);
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const reel = await lockOwnReel(transaction, actor, id);
    if (reel.mood === mood) return toReel(transaction, reel);
    return queueRender(transaction, actor, { ...reel, mood });
  });
}

export function deleteReel(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const { videoId } = await lockOwnReel(transaction, actor, id);
    await transaction.database.delete(ReelEntity, { id });
    if (videoId) await deleteVideo(transaction, videoId);
  });
}

/** The post gets its own copy of the video, so that either can change or go without the other. */
export async function postReel(
  context: AppContext,
  actor: Actor,
  reelId: string,
  { id, ...input }: CreateReelPostInput & { id: string },
): Promise<Post> {
  const reel = await getOwnReel(context, actor, reelId);
  if (!reel.videoId) throw new ApiError('reelNotReady', `reel ${reelId} is ${reel.state}`);
  await enforceRateLimit(context, STUDIO_LIMIT, actor.userId);
  const videoId = await copyVideo(context, actor.userId, reel.videoId);
  return createPost(context, actor, id, { ...input, kind: 'reel', videoId });
}

async function queueRender(transaction: AppContext, actor: Actor, reel: ReelEntity): Promise<Reel> {
  if (!reel.videoId) await assertStorageAvailable(transaction, reel.ownerId);
  // A change of music takes its pictures from the video, whatever has become of the photos.
  const photoIds = reel.videoMood ? reel.photoIds : await selectPhotoIds(transaction, actor, reel);
  await assertBelowRenderLimit(transaction, reel);
  const queuedReel = { ...reel, ...QUEUED_FIELDS, photoIds };
  await saveReelState(transaction, queuedReel);
  return toReel(transaction, queuedReel);
}

/** The photos of the next render, in order. Photos deleted since the last one are left out. */
async function selectPhotoIds(
  context: AppContext,
  actor: Actor,
  reel: ReelEntity,
): Promise<string[]> {
  const photos = await listReelPhotos(context, actor, reel);
  if (photos.length < REEL_LIMITS.minPhotoCount) {
    const message = `reel ${reel.id} has ${photos.length} photos left and needs ${REEL_LIMITS.minPhotoCount}`;
    throw new ApiError('reelPhotosDeleted', message);
  }
  if (reel.template !== 'timelapse') return photos.map(({ id }) => id);

  if (photos.some(({ plants }) => plants.length > 0) && !findCommonPlant(photos)) {
    throw new ApiError('invalidRequest', 'photoIds of a timelapse must show one plant');
  }
  return sortByCaptureTime(photos).map(({ id }) => id);
}

async function assertBelowRenderLimit(context: AppContext, reel: ReelEntity): Promise<void> {
  if ((await countOtherUnfinishedReels(context, reel)) >= REEL_LIMITS.unfinishedPerUser) {
    const message = `at most ${REEL_LIMITS.unfinishedPerUser} reels may be queued or rendering`;
    throw new ApiError('renderLimitReached', message);
  }
}

async function getOwnReel(
  { database }: AppContext,
  actor: Actor,
  id: string,
  lock?: { mode: 'pessimistic_write' },
): Promise<ReelEntity> {
  const reel = await database.findOne(ReelEntity, { where: { id, ownerId: actor.userId }, lock });
  if (!reel) throw createNotFoundError('reel', id);
  return reel;
}

/** Workers write to a reel without locking its owner, so the row needs its own lock. */
function lockOwnReel(transaction: AppContext, actor: Actor, id: string): Promise<ReelEntity> {
  return getOwnReel(transaction, actor, id, { mode: 'pessimistic_write' });
}
