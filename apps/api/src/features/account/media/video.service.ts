import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Video } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import type { SeekableFile } from '../../../http/byte-range';
import { enqueueJob } from '../../../jobs/job';
import { createNotFoundError } from '../../../lib/api-error';
import { openMediaFile, writeMediaFile } from './media-files';
import { assertSignedQuery, createSignedQuery, type SignedQuery } from './media-links';
import { deleteMediaFilesJob } from './media.jobs';
import { assertStorageAvailable } from './storage-usage.service';
import { VideoEntity } from './video.entity';

export function getVideoKeys(videoId: string) {
  const prefix = `videos/${videoId.slice(0, 2)}/${videoId}`;
  return { video: `${prefix}.mp4`, poster: `${prefix}-poster.jpg` };
}

export function listVideoKeys(videoId: string): string[] {
  return Object.values(getVideoKeys(videoId));
}

/** The links grant access, so call this only for a user who may see the video. */
export function toVideo(context: AppContext, id: string): Video {
  const baseUrl = `${context.settings.PUBLIC_URL}/videos/${id}`;
  const query = createSignedQuery(context, id);
  return { id, url: `${baseUrl}/video.mp4?${query}`, posterUrl: `${baseUrl}/poster.jpg?${query}` };
}

/**
 * Returns the new video's id. Call it outside a transaction: the row commits before the files are
 * written, so `deleteUnusedVideosJob` finds them if the caller then fails.
 */
export async function storeVideo(
  context: AppContext,
  ownerId: string,
  { video, poster }: { video: Buffer; poster: Buffer },
): Promise<string> {
  const id = randomUUID();
  const createdAt = context.clock.now();
  await context.database.insert(VideoEntity, { id, ownerId, byteCount: video.length, createdAt });
  const keys = getVideoKeys(id);
  await writeMediaFile(context, keys.video, video);
  await writeMediaFile(context, keys.poster, poster);
  return id;
}

export async function readVideoFiles(context: AppContext, id: string) {
  const keys = getVideoKeys(id);
  return {
    video: await buffer(await openMediaFile(context, keys.video)),
    poster: await buffer(await openMediaFile(context, keys.poster)),
  };
}

/** Returns the copy's id. Call it outside a transaction, like `storeVideo`. */
export async function copyVideo(context: AppContext, ownerId: string, id: string): Promise<string> {
  await assertStorageAvailable(context, ownerId);
  return storeVideo(context, ownerId, await readVideoFiles(context, id));
}

export function deleteVideo(context: AppContext, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await transaction.database.delete(VideoEntity, { id });
    await enqueueJob(transaction, deleteMediaFilesJob, { keys: listVideoKeys(id) });
  });
}

export async function getSignedVideo(
  context: AppContext,
  id: string,
  query: SignedQuery,
): Promise<SeekableFile> {
  assertSignedQuery(context, id, query);
  const video = await context.database.findOneBy(VideoEntity, { id });
  if (!video) throw createNotFoundError('video', id);
  return {
    byteCount: video.byteCount,
    openStream: (range) => openMediaFile(context, getVideoKeys(id).video, range),
  };
}

export function openSignedPoster(
  context: AppContext,
  id: string,
  query: SignedQuery,
): Promise<Readable> {
  assertSignedQuery(context, id, query);
  return openMediaFile(context, getVideoKeys(id).poster);
}
