import type { Readable } from 'node:stream';
import type { Photo, UpdatePhotoInput, UploadPhotoFields } from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { enqueueJob } from '../../../jobs/job';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { runInGardenTransaction } from '../../access/garden-access';
import { assertSignedQuery, toPhoto, type SignedQuery } from './media-links';
import { deleteMediaFilesJob } from './media.jobs';
import { encodePhoto, readPixelCount } from './photo-encoding';
import {
  listPhotoKeys,
  openPhotoFile,
  readPhotoFile,
  writePhotoFiles,
  type PhotoVariant,
} from './photo-files';
import { PhotoEntity } from './photo.entity';
import { assertStorageAvailable } from './storage-usage.service';

/** The app's own uploads have at most 1 megapixel. */
const LARGE_PHOTO_PIXELS = 4_000_000;
const UPLOAD_LIMIT: RateLimit = { name: 'upload', maxRequests: 600, windowSeconds: 600 };

export async function uploadPhoto(
  context: AppContext,
  actor: Actor,
  id: string,
  upload: UploadPhotoFields & { file: Buffer },
): Promise<Photo> {
  await enforceRateLimit(context, UPLOAD_LIMIT, actor.userId);
  const existing = await context.database.findOneBy(PhotoEntity, { id });
  if (existing) return toPhoto(context, existing);

  await assertStorageAvailable(context, actor.userId);
  const encoded = await encodeUpload(context, actor, upload.file);
  await writePhotoFiles(context, id, encoded);

  const createdAt = context.clock.now();
  const photo: PhotoEntity = {
    id,
    ownerId: actor.userId,
    kind: upload.kind ?? 'plant',
    width: encoded.width,
    height: encoded.height,
    byteCount: encoded.full.length + encoded.thumbnail.length,
    takenAt: upload.takenAt ? clampToNow(context, upload.takenAt) : createdAt,
    hasCaptureDate: upload.takenAt !== undefined,
    createdAt,
  };
  await savePhotoRow(context, photo);
  return toPhoto(context, photo);
}

async function encodeUpload(context: AppContext, { userId }: Actor, file: Buffer) {
  if ((await readPixelCount(file)) <= LARGE_PHOTO_PIXELS) return encodePhoto(file);
  const slotRequest = { userId, signal: context.closeSignal };
  return context.requestQueues.largePhotos.runTask(slotRequest, () => encodePhoto(file));
}

async function savePhotoRow(context: AppContext, photo: PhotoEntity): Promise<void> {
  try {
    // A retry can arrive while the first attempt is still encoding.
    await runInUserTransaction(context, photo.ownerId, ({ database }) =>
      database.createQueryBuilder().insert().into(PhotoEntity).values(photo).orIgnore().execute(),
    );
  } catch (error) {
    const isOwnerDeleted = error instanceof ApiError && error.code === 'unauthorized';
    if (isOwnerDeleted) {
      await enqueueJob(context, deleteMediaFilesJob, { keys: listPhotoKeys(photo.id) });
    }
    throw error;
  }
}

export async function updatePhoto(
  context: AppContext,
  actor: Actor,
  id: string,
  changes: UpdatePhotoInput,
): Promise<Photo> {
  await assertOwnPhotos(context, actor, [id]);
  const takenAt = clampToNow(context, changes.takenAt);
  const saveDate = ({ database }: AppContext) =>
    database.update(PhotoEntity, { id }, { takenAt, hasCaptureDate: true });
  // A trigger records a revision of each plant that has the photo.
  await (actor.gardenId
    ? runInGardenTransaction(context, actor.gardenId, saveDate)
    : saveDate(context));
  return toPhoto(context, await context.database.findOneByOrFail(PhotoEntity, { id }));
}

export async function assertOwnPhotos(
  context: AppContext,
  { userId }: Pick<Actor, 'userId'>,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const photos = await context.database.findBy(PhotoEntity, { id: Any(photoIds), ownerId: userId });
  const missingId = photoIds.find((id) => !photos.some((photo) => photo.id === id));
  if (missingId) throw createNotFoundError('photo', missingId);
}

export async function readOwnPhoto(
  context: AppContext,
  owner: Pick<Actor, 'userId'>,
  photoId: string,
): Promise<Buffer> {
  await assertOwnPhotos(context, owner, [photoId]);
  return readPhotoFile(context, photoId);
}

/** Signs links for a whole reply in one query. The caller has checked access to the photos. */
export async function getPhotosById(
  context: AppContext,
  photoIds: (string | null)[],
): Promise<Map<string | null, Photo>> {
  const ids = photoIds.filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await context.database.findBy(PhotoEntity, { id: Any(ids) });
  return new Map(rows.map((row) => [row.id, toPhoto(context, row)]));
}

export function openSignedPhoto(
  context: AppContext,
  file: { id: string; variant: PhotoVariant },
  query: SignedQuery,
): Promise<Readable> {
  assertSignedQuery(context, file.id, query);
  return openPhotoFile(context, file.id, file.variant);
}

/** A camera's clock can be ahead. */
function clampToNow({ clock }: AppContext, timestamp: string): Date {
  return new Date(Math.min(Date.parse(timestamp), clock.now().getTime()));
}
