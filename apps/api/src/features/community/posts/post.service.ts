import {
  createPostSchema,
  type CreatePostInput,
  type Post,
  type UpdatePostInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { hasChangedFields } from '../../../lib/changed-fields';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { publishPinRemoval } from '../map/map-pin.service';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { deleteVideo } from '../../account/media/video.service';
import { awardPoints, revokeTodaysPoints } from '../../garden/score/score.service';
import { requireGardenId } from '../../access/garden-access';
import { awardBadges } from '../badges/badge.service';
import { getPost } from './post.queries';
import { PostEntity, PostPhotoEntity } from './post.entities';
import { getEditChange } from '../review/screening.service';
import { changeAudience } from './audience.service';
import { screenPost } from './post-screening.service';
import { propagatePostChange, publishPostChange } from './post.events';

interface NewPost extends Omit<CreatePostInput, 'kind'>, Pick<Post, 'kind'> {
  videoId?: string;
}

export function createPost(
  context: AppContext,
  actor: Actor,
  id: string,
  { photoIds = [], audience, ...input }: NewPost,
): Promise<Post> {
  const gardenId = requireGardenId(actor);
  return runContentCreation(context, actor, async (transaction, author) => {
    const { database, clock } = transaction;
    if (audience) await changeAudience(transaction, actor, audience);
    if (await database.existsBy(PostEntity, { id })) return getPost(transaction, actor, id);

    await assertOwnPhotos(transaction, actor, photoIds);
    const hidden = await screenPost(transaction, author, { id, gardenId, text: input.text });
    await database.insert(PostEntity, { ...input, id, gardenId, hidden, createdAt: clock.now() });
    await insertPhotos(transaction, id, photoIds);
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
  changes: UpdatePostInput,
): Promise<Post> {
  return runCommunityWrite(context, actor, async (transaction, author) => {
    const { database, clock } = transaction;
    await lockOwnPost(transaction, actor, id);
    const post = await getPost(transaction, actor, id);
    const savedPhotoIds = post.photos.map((photo) => photo.id);
    if (!hasChangedFields({ text: post.text, photoIds: savedPhotoIds }, changes)) return post;

    const { text, photoIds = savedPhotoIds } = changes;
    assertValidContent({ kind: post.kind, text, photoIds });
    await assertOwnPhotos(transaction, actor, photoIds);
    const hidden =
      text === post.text ? post.hidden : await screenPost(transaction, author, { ...post, text });
    await database.update(PostEntity, { id }, { text, hidden, editedAt: clock.now() });
    await database.delete(PostPhotoEntity, { postId: id });
    await insertPhotos(transaction, id, photoIds);
    await propagatePostChange(transaction, post, getEditChange(post.hidden, hidden));
    return getPost(transaction, actor, id);
  });
}

export function deletePost(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const post = await lockOwnPost(transaction, actor, id);
    await publishPinRemoval(transaction, { id, ownerId: actor.userId });
    await transaction.database.delete(PostEntity, { id });
    if (post.videoId) await deleteVideo(transaction, post.videoId);
    await revokeTodaysPoints(transaction, actor, [id]);
    await deleteActivities(transaction, { subjectId: id });
    await publishPostChange(transaction, post, 'removed');
  });
}

/** An edited post must meet the rules of a new one. */
function assertValidContent(content: Pick<Required<NewPost>, 'kind' | 'text' | 'photoIds'>): void {
  if (content.kind === 'reel') {
    if (content.photoIds.length === 0) return;
    throw new ApiError('invalidRequest', 'photoIds must be empty for kind reel');
  }
  const issue = createPostSchema.safeParse(content).error?.issues[0];
  if (issue) throw new ApiError('invalidRequest', `${issue.path.join('.')} ${issue.message}`);
}

async function insertPhotos({ database }: AppContext, postId: string, photoIds: string[]) {
  await database.insert(
    PostPhotoEntity,
    photoIds.map((photoId, position) => ({ postId, position, photoId })),
  );
}

async function lockOwnPost({ database }: AppContext, actor: Actor, id: string) {
  const post = await database.findOne(PostEntity, {
    where: { id, gardenId: requireGardenId(actor) },
    lock: { mode: 'for_no_key_update' },
  });
  if (!post) throw createNotFoundError('post', id);
  return post;
}
