import type {
  AnchoredPage,
  Comment,
  CommentParent,
  CommentQuery,
  ContentChange,
  CreateCommentInput,
  UpdateCommentInput,
} from '@plotling/contract';
import { IsNull } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { findAnchoredPage, findWithComputed } from '../../../database/entity-page';
import { runInTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { canSeeComment, selectAuthor } from '../../access/access.conditions';
import { lockVisible } from '../../access/access.queries';
import { assertVisible } from '../../access/access.service';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import {
  deleteActivities,
  notifyViewers,
  updateActivityExcerpts,
} from '../activity/activity.service';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import type { PostEntity } from '../posts/post.entities';
import { listPostChannels } from '../posts/post.events';
import { getEditChange, screenContent } from '../review/screening.service';
import { CommentEntity } from './comment.entity';

const COMPUTED_COLUMNS = { author: selectAuthor(':viewerId', 'comments."authorId"') };

/** Newest first. */
export async function listComments(
  context: AppContext,
  actor: Actor,
  query: CommentQuery,
): Promise<AnchoredPage<Comment>> {
  const parent = parseParent(query);
  await assertVisible(context, actor, parent);
  const builder = createCommentBuilder(context, actor)
    .innerJoin(GardenEntity, 'gardens', 'gardens.id = comments.gardenId')
    .where(
      parent.type === 'post' ? { postId: parent.id } : { gardenId: parent.id, postId: IsNull() },
    )
    .andWhere(canSeeComment(':viewerId'));
  const page = await findAnchoredPage(builder, query, {
    timeColumn: 'createdAt',
    computed: COMPUTED_COLUMNS,
  });
  return { ...page, items: page.items.map(formatTimestamps) };
}

export function createComment(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateCommentInput,
): Promise<Comment> {
  return runContentCreation(context, actor, async (transaction, author) => {
    const { database, clock } = transaction;
    const isRetry = await database.existsBy(CommentEntity, { id });
    if (isRetry) return getOwnComment(transaction, actor, id);

    const parent = parseParent(input);
    const parentRow = await lockVisible<PostEntity | GardenEntity>(transaction, actor, parent);
    const isOnPost = 'gardenId' in parentRow;
    const comment = {
      id,
      gardenId: isOnPost ? parentRow.gardenId : parentRow.id,
      postId: isOnPost ? parentRow.id : null,
      authorId: actor.userId,
      text: input.text,
      hidden: await screenContent(transaction, author, {
        targetType: 'comment',
        targetId: id,
        texts: [input.text],
        parent,
      }),
      createdAt: clock.now(),
      editedAt: null,
    };
    await database.insert(CommentEntity, comment);
    await propagateCommentChange(transaction, comment, 'created');
    return getOwnComment(transaction, actor, id);
  });
}

export function updateComment(
  context: AppContext,
  actor: Actor,
  id: string,
  { text }: UpdateCommentInput,
): Promise<Comment> {
  return runCommunityWrite(context, actor, async (transaction, author) => {
    const comment = await lockVisible<CommentEntity>(transaction, actor, { type: 'comment', id });
    if (comment.authorId !== actor.userId) throw createNotFoundError('comment', id);
    if (text !== comment.text) {
      const hidden = await screenContent(transaction, author, {
        targetType: 'comment',
        targetId: id,
        texts: [text],
        parent: getParent(comment),
      });
      const changes = { text, hidden, editedAt: context.clock.now() };
      await transaction.database.save(CommentEntity, { id, ...changes });
      await propagateCommentChange(
        transaction,
        { ...comment, ...changes },
        getEditChange(comment.hidden, hidden),
      );
    }
    return getOwnComment(transaction, actor, id);
  });
}

/** For the garden's owner, and for the author even after losing access to the garden. */
export function deleteComment(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const comment = await transaction.database.findOneBy(CommentEntity, { id });
    if (!comment || (comment.authorId !== actor.userId && comment.gardenId !== actor.gardenId)) {
      throw createNotFoundError('comment', id);
    }
    await transaction.database.delete(CommentEntity, { id });
    await propagateCommentChange(transaction, comment, 'removed');
  });
}

export async function propagateCommentChange(
  transaction: AppContext,
  comment: CommentEntity,
  change: ContentChange,
): Promise<void> {
  const { id, gardenId, postId, authorId, text } = comment;
  const parent = getParent(comment);
  if (change === 'removed') await deleteActivities(transaction, { sourceId: id });
  if (change === 'updated') await updateActivityExcerpts(transaction, id, text);
  if (change === 'created' && !comment.hidden) await notifyGardenOwner(transaction, comment);

  await publishEvent(
    transaction,
    { type: 'commentChanged', change, commentId: id, gardenId, postId },
    {
      channels: postId ? listPostChannels({ id: postId, gardenId }) : [`garden:${gardenId}`],
      record: change === 'removed' ? parent : { type: 'comment', id },
      authorId,
    },
  );
}

async function notifyGardenOwner(transaction: AppContext, comment: CommentEntity): Promise<void> {
  const { id, gardenId, postId, authorId, text } = comment;
  const { ownerId } = await transaction.database.findOneByOrFail(GardenEntity, { id: gardenId });
  await notifyViewers(
    transaction,
    [ownerId],
    { type: 'comment', id },
    {
      kind: postId ? 'postComment' : 'gardenComment',
      actorId: authorId,
      subjectId: postId ?? gardenId,
      text,
    },
  );
}

function getParent({ postId, gardenId }: CommentEntity) {
  return parseParent(postId ? { postId } : { gardenId });
}

function parseParent({ postId, gardenId }: CommentParent) {
  if (postId && !gardenId) return { type: 'post', id: postId } as const;
  if (gardenId && !postId) return { type: 'garden', id: gardenId } as const;
  throw new ApiError('invalidRequest', 'expected exactly one of postId and gardenId');
}

function createCommentBuilder({ database }: AppContext, actor: Actor) {
  return database
    .createQueryBuilder(CommentEntity, 'comments')
    .setParameter('viewerId', actor.userId);
}

async function getOwnComment(context: AppContext, actor: Actor, id: string): Promise<Comment> {
  const builder = createCommentBuilder(context, actor).where({ id, authorId: actor.userId });
  const [row] = await findWithComputed(builder, COMPUTED_COLUMNS);
  if (!row) throw createNotFoundError('comment', id);
  return formatTimestamps(row);
}
