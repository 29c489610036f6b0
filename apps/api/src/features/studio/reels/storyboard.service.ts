import type { Storyboard } from '../../../adapters/video/video-renderer';
import type { AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { readOwnPhoto } from '../../account/media/photo.service';
import { UserEntity } from '../../account/users/user.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import type { ReelEntity } from './reel.entities';
import { getWeek, type ReelPhoto } from './reel.rules';
import { RenderFailure } from './render-failure';
import { composeStoryboardText } from './storyboard.rules';
import { listReelPhotos, type ReelOwner } from './studio-photo.service';
import { listWeekFigures } from './weekly-recap.service';

export async function buildStoryboard(context: AppContext, reel: ReelEntity): Promise<Storyboard> {
  const { template, mood } = reel;
  const { gardenName, ...owner } = await getOwner(context, reel);
  const photos = await requireReelPhotos(context, reel);
  const week = getWeek(reel.createdAt, owner.timeZone);
  const figures = template === 'weekly' ? await listWeekFigures(context, owner.userId, week) : [];
  const facts = { owner, gardenName, photos, week, figures };
  const { captions, ...text } = composeStoryboardText(template, facts);

  const jpegs = await Promise.all(photos.map(({ id }) => readJpeg(context, owner, id)));
  return {
    ...text,
    template,
    mood,
    photos: jpegs.map((jpeg, index) => ({ jpeg, caption: captions[index] })),
  };
}

/** Throws the failure `photoDeleted` unless all of the reel's photos still exist. */
export async function requireReelPhotos(
  context: AppContext,
  reel: ReelEntity,
): Promise<ReelPhoto[]> {
  const photos = await listReelPhotos(context, await getOwner(context, reel), reel);
  if (photos.length < reel.photoIds.length) {
    const message = `only ${photos.length} of ${reel.photoIds.length} photos remain`;
    throw new RenderFailure('photoDeleted', message);
  }
  return photos;
}

async function readJpeg(context: AppContext, owner: ReelOwner, photoId: string): Promise<Buffer> {
  try {
    return await readOwnPhoto(context, owner, photoId);
  } catch (error) {
    const isDeleted = error instanceof ApiError && error.code === 'notFound';
    throw isDeleted ? new RenderFailure('photoDeleted', error.message) : error;
  }
}

async function getOwner({ database }: AppContext, { ownerId }: ReelEntity) {
  const { language, timeZone } = await database.findOneByOrFail(UserEntity, { id: ownerId });
  const garden = await database.findOneByOrFail(GardenEntity, { ownerId });
  return { userId: ownerId, language, timeZone, gardenName: garden.name };
}
