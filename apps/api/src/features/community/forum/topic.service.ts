import type {
  Author,
  ContentChange,
  CreateTopicInput,
  ForumTopic,
  Page,
  TopicQuery,
  UpdateTopicInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { queryRows } from '../../../database/query';
import { toPrefixQuery, toSearchVector } from '../../../database/text-search';
import { queryTimePage } from '../../../database/time-page';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { createNotFoundError } from '../../../lib/api-error';
import { canSeeContent, selectAuthor } from '../../access/access.conditions';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { selectReplyCount } from '../../access/visible-counts';
import { deleteActivities } from '../activity/activity.service';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { ForumTopicEntity } from './forum.entities';

interface TopicRow extends Omit<ForumTopicEntity, 'searchVector' | 'photoId'> {
  author: Author;
  photo: SelectedPhoto | null;
}

const SELECT_VISIBLE_TOPICS = `
  SELECT id, "authorId", category, title, body, hidden, "createdAt", "editedAt", "lastActiveAt",
    ${selectReplyCount('$1')} AS "replyCount",
    ${selectAuthor('$1', '"authorId"')} AS author, ${selectPhoto('"photoId"')} AS photo
  FROM forum_topics WHERE ${canSeeContent('$1', 'forum_topics')}`;

/** The most recently active topic comes first. */
export async function listTopics(
  context: AppContext,
  actor: Actor,
  query: TopicQuery,
): Promise<Page<ForumTopic>> {
  const page = await queryTimePage<TopicRow>(context.database, query, {
    ...buildListSource(actor, query),
    timeColumn: 'lastActiveAt',
  });
  return { ...page, items: page.items.map((row) => toTopic(context, row)) };
}

export async function getTopic(context: AppContext, actor: Actor, id: string): Promise<ForumTopic> {
  const sql = `${SELECT_VISIBLE_TOPICS} AND id = $2`;
  const [row] = await queryRows<TopicRow>(context.database, sql, [actor.userId, id]);
  if (!row) throw createNotFoundError('topic', id);
  return toTopic(context, row);
}

export function createTopic(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateTopicInput,
): Promise<ForumTopic> {
  return runContentCreation(context, actor, async (transaction) => {
    const isRetry = await transaction.database.existsBy(ForumTopicEntity, { id });
    if (isRetry) return getTopic(transaction, actor, id);

    if (input.photoId) await assertOwnPhotos(transaction, actor, [input.photoId]);
    const createdAt = context.clock.now();
    const topic = {
      ...input,
      id,
      authorId: actor.userId,
      searchVector: toSearchVector(input.title, input.body),
      createdAt,
      lastActiveAt: createdAt,
    };
    await transaction.database.insert(ForumTopicEntity, topic);
    await publishTopicChange(transaction, topic, 'created');
    return getTopic(transaction, actor, id);
  });
}

export function updateTopic(
  context: AppContext,
  actor: Actor,
  id: string,
  changes: UpdateTopicInput,
): Promise<ForumTopic> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const topic = await getOwnTopic(transaction, actor, id);
    if (changes.photoId) await assertOwnPhotos(transaction, actor, [changes.photoId]);
    const { title = topic.title, body = topic.body } = changes;
    await transaction.database.update(
      ForumTopicEntity,
      { id },
      { ...changes, searchVector: toSearchVector(title, body), editedAt: context.clock.now() },
    );
    await publishTopicChange(transaction, topic, 'updated');
    return getTopic(transaction, actor, id);
  });
}

export function deleteTopic(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const topic = await getOwnTopic(transaction, actor, id);
    await transaction.database.delete(ForumTopicEntity, { id });
    await deleteActivities(transaction, { subjectId: id });
    await publishTopicChange(transaction, topic, 'removed');
  });
}

export function publishTopicChange(
  context: AppContext,
  { id, authorId }: Pick<ForumTopicEntity, 'id' | 'authorId'>,
  change: ContentChange,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'topicChanged', change, topicId: id },
    {
      channels: ['forum', `topic:${id}`],
      record: change === 'removed' ? undefined : { type: 'topic', id },
      authorId,
    },
  );
}

/** A filtered list is not prepared, since its best index depends on `category` and `q`. */
function buildListSource({ userId }: Actor, { category, q }: TopicQuery) {
  if (!category && !q)
    return { sql: SELECT_VISIBLE_TOPICS, parameters: [userId], isPrepared: true };
  return {
    sql: `${SELECT_VISIBLE_TOPICS}
      AND ($2::text IS NULL OR category = $2) AND ($3::tsquery IS NULL OR "searchVector" @@ $3)`,
    parameters: [userId, category, q ? toPrefixQuery(q) : null],
  };
}

async function getOwnTopic({ database }: AppContext, actor: Actor, id: string) {
  const topic = await database.findOneBy(ForumTopicEntity, { id, authorId: actor.userId });
  if (!topic) throw createNotFoundError('topic', id);
  return topic;
}

function toTopic(context: AppContext, row: TopicRow): ForumTopic {
  return {
    ...formatTimestamps(row),
    photo: row.photo && signSelectedPhoto(context, row.photo),
    lastActiveAt: row.lastActiveAt.toISOString(),
  };
}
