import type {
  Comment,
  CommentParent,
  CommentQuery,
  ContentChange,
  CreateCommentInput,
  Page,
  UpdateCommentInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { runInTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { canSeeComment, selectAuthor } from '../../access/access.conditions';
import { assertVisible, lockVisible } from '../../access/access.service';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import {
  deleteActivities,
  recordActivity,
  updateActivityExcerpts,
} from '../activity/activity.service';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import type { PostEntity } from '../posts/post.entities';
import { CommentEntity } from './comment.entity';

type CommentRow = CommentEntity & Pick<Comment, 'author'>;

const SELECT_COMMENT_ROWS = `
  SELECT comments.*, ${selectAuthor('$1', '"authorId"')} AS author
  FROM comments JOIN gardens ON gardens.id = comments."gardenId"`;

/** Newest first. */
export async function listComments(
  context: AppContext,
  actor: Actor,
  query: CommentQuery,
): Promise<Page<Comment>> {
  const parent = parseParent(query);
  await assertVisible(context, actor, parent);
  const parentCondition =
    parent.type === 'post' ? '"postId" = $2' : '"gardenId" = $2 AND "postId" IS NULL';
  const page = await queryTimePage<CommentRow>(context.database, query, {
    sql: `${SELECT_COMMENT_ROWS} WHERE ${parentCondition} AND ${canSeeComment('$1')}`,
    parameters: [actor.userId, parent.id],
    timeColumn: 'createdAt',
  });
  return { ...page, items: page.items.map(formatTimestamps) };
}

export function createComment(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateCommentInput,
): Promise<Comment> {
  return runContentCreation(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const isRetry = await database.existsBy(CommentEntity, { id });
    if (isRetry) return getOwnComment(transaction, actor, id);

    const parent = await lockVisible<PostEntity | GardenEntity>(
      transaction,
      actor,
      parseParent(input),
    );
    const isOnPost = 'gardenId' in parent;
    const garden = isOnPost
      ? await database.findOneByOrFail(GardenEntity, { id: parent.gardenId })
      : parent;
    const comment = {
      id,
      gardenId: garden.id,
      postId: isOnPost ? parent.id : null,
      authorId: actor.userId,
      text: input.text,
      createdAt: clock.now(),
    };
    await database.insert(CommentEntity, comment);
    await recordActivity(transaction, {
      userId: garden.ownerId,
      kind: isOnPost ? 'postComment' : 'gardenComment',
      actorId: actor.userId,
      subjectId: parent.id,
      sourceId: id,
      text: input.text,
    });
    await publishCommentChange(transaction, comment, 'created');
    return getOwnComment(transaction, actor, id);
  });
}

export function updateComment(
  context: AppContext,
  actor: Actor,
  id: string,
  { text }: UpdateCommentInput,
): Promise<Comment> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const comment = await getOwnComment(transaction, actor, id);
    await assertVisible(transaction, actor, { type: 'comment', id });
    await transaction.database.update(
      CommentEntity,
      { id },
      { text, editedAt: context.clock.now() },
    );
    await updateActivityExcerpts(transaction, id, text);
    await publishCommentChange(transaction, comment, 'updated');
    return getOwnComment(transaction, actor, id);
  });
}

/** For the garden's owner, and for the author even after losing access to the garden. */
export function deleteComment(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const [comment] = await queryRows<CommentEntity>(
      transaction.database,
      'DELETE FROM comments WHERE id = $1 AND ("authorId" = $2 OR "gardenId" = $3) RETURNING *',
      [id, actor.userId, actor.gardenId],
    );
    if (!comment) throw createNotFoundError('comment', id);
    await deleteActivities(transaction, { sourceId: id });
    await publishCommentChange(transaction, comment, 'removed');
  });
}

export function publishCommentChange(
  context: AppContext,
  { id, gardenId, postId, authorId }: Pick<Comment, 'id' | 'gardenId' | 'postId' | 'authorId'>,
  change: ContentChange,
): Promise<void> {
  const parent = parseParent(postId ? { postId } : { gardenId });
  return publishEvent(
    context,
    { type: 'commentChanged', change, commentId: id, gardenId, postId },
    {
      channels: [`${parent.type}:${parent.id}`],
      record: change === 'removed' ? parent : { type: 'comment', id },
      authorId,
    },
  );
}

function parseParent({ postId, gardenId }: CommentParent) {
  if (postId && !gardenId) return { type: 'post', id: postId } as const;
  if (gardenId && !postId) return { type: 'garden', id: gardenId } as const;
  throw new ApiError('invalidRequest', 'expected exactly one of postId and gardenId');
}

async function getOwnComment({ database }: AppContext, actor: Actor, id: string): Promise<Comment> {
  const sql = `${SELECT_COMMENT_ROWS} WHERE "authorId" = $1 AND comments.id = $2`;
  const [row] = await queryRows<CommentRow>(database, sql, [actor.userId, id]);
  if (!row) throw createNotFoundError('comment', id);
  return formatTimestamps(row);
}
