import type { ContentChange, CreatePostInput, Post, UpdatePostInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { publishPinRemoval, syncMapPins } from '../map/map-pin.service';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { deleteVideo } from '../../account/media/video.service';
import { awardPoints, revokeTodaysPoints } from '../../garden/score/score.service';
import { requireGardenId } from '../../access/garden-access';
import { awardBadges } from '../badges/badge.service';
import { getPost } from './post.queries';
import { PostEntity, PostPhotoEntity } from './post.entities';

interface NewPost extends Omit<CreatePostInput, 'kind'>, Pick<Post, 'kind'> {
  videoId?: string;
}

export function createPost(
  context: AppContext,
  actor: Actor,
  id: string,
  { photoIds = [], ...input }: NewPost,
): Promise<Post> {
  const gardenId = requireGardenId(actor);
  return runContentCreation(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    if (await database.existsBy(PostEntity, { id })) return getPost(transaction, actor, id);

    await assertOwnPhotos(transaction, actor, photoIds);
    await database.insert(PostEntity, { ...input, id, gardenId, createdAt: clock.now() });
    await database.insert(
      PostPhotoEntity,
      photoIds.map((photoId, position) => ({ postId: id, position, photoId })),
    );
    await awardPoints(transaction, actor, { action: 'post', subjectIds: [id] });
    await awardBadges(transaction, actor.userId, ['postCount', 'bloomCount', 'harvestCount']);
    await propagatePostChange(transaction, { id, gardenId }, 'created');
    return getPost(transaction, actor, id);
  });
}

export function updatePost(
  context: AppContext,
  actor: Actor,
  id: string,
  { text }: UpdatePostInput,
): Promise<Post> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const post = await getOwnPost(transaction, actor, id);
    if (
      text === '' &&
      !post.videoId &&
      !(await database.existsBy(PostPhotoEntity, { postId: id }))
    ) {
      throw new ApiError('invalidRequest', 'text must not be empty in a post without photos');
    }
    await database.update(PostEntity, { id }, { text, editedAt: clock.now() });
    await publishPostChange(transaction, post, 'updated');
    return getPost(transaction, actor, id);
  });
}

export function deletePost(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const post = await getOwnPost(transaction, actor, id);
    await publishPinRemoval(transaction, { id, ownerId: actor.userId });
    await transaction.database.delete(PostEntity, { id });
    if (post.videoId) await deleteVideo(transaction, post.videoId);
    await revokeTodaysPoints(transaction, actor, [id]);
    await deleteActivities(transaction, { subjectId: id });
    await publishPostChange(transaction, post, 'removed');
  });
}

/** For a post that was created, hidden or restored. */
export async function propagatePostChange(
  transaction: AppContext,
  post: Pick<PostEntity, 'id' | 'gardenId'>,
  change: ContentChange,
): Promise<void> {
  await syncMapPins(transaction, post.gardenId);
  await publishPostChange(transaction, post, change);
}

function publishPostChange(
  context: AppContext,
  { id, gardenId }: Pick<PostEntity, 'id' | 'gardenId'>,
  change: ContentChange,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'postChanged', change, postId: id, gardenId },
    {
      channels: [`garden:${gardenId}`, `post:${id}`],
      record: change === 'removed' ? { type: 'garden', id: gardenId } : { type: 'post', id },
    },
  );
}

async function getOwnPost({ database }: AppContext, actor: Actor, id: string) {
  const post = await database.findOneBy(PostEntity, { id, gardenId: requireGardenId(actor) });
  if (!post) throw createNotFoundError('post', id);
  return post;
}
