import type { Author, ForumTopic, Page, TopicQuery } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { formatTimestamps } from '../../../database/content-columns';
import { queryRows } from '../../../database/query';
import { toPrefixQuery } from '../../../database/text-search';
import { queryTimePage } from '../../../database/time-page';
import { createNotFoundError } from '../../../lib/api-error';
import { createExcerpt } from '../../../lib/excerpt';
import { canSeeContent, selectAuthor } from '../../access/access.conditions';
import { selectReplyCount } from '../../access/visible-counts';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import type { ForumTopicEntity } from './forum.entities';

interface TopicRow extends Omit<
  ForumTopicEntity,
  'searchVector' | 'photoId' | 'acceptedSpeciesName'
> {
  author: Author;
  photo: SelectedPhoto | null;
  extraPhotos: SelectedPhoto[] | null;
  isIdentified: boolean;
  matchingReply?: { id: string; body: string } | null;
}

/** A search lists the topics of this many matching replies, newest first. */
const MATCHING_REPLY_LIMIT = 500;

const EXTRA_PHOTOS = 'forum_topic_photos WHERE "topicId" = forum_topics.id ORDER BY position';

/** An SQL array for a row of `forum_topics`. It holds NULL if the topic has no photo. */
export const TOPIC_PHOTO_IDS = `(ARRAY[forum_topics."photoId"]
  || ARRAY(SELECT "photoId" FROM ${EXTRA_PHOTOS}))`;

const TOPIC_COLUMNS = `
    id, "authorId", category, title, body, hidden, "createdAt", "editedAt", "lastActiveAt",
    ${selectReplyCount('$1')} AS "replyCount",
    ${selectAuthor('$1', '"authorId"')} AS author, ${selectPhoto('"photoId"')} AS photo,
    "acceptedSpeciesName" IS NOT NULL AS "isIdentified",
    CASE WHEN category = 'identification'
      THEN ARRAY(SELECT ${selectPhoto('"photoId"')} FROM ${EXTRA_PHOTOS}) END AS "extraPhotos"`;
const VISIBLE_TOPICS = `forum_topics WHERE ${canSeeContent('$1', 'forum_topics')}`;
const SELECT_VISIBLE_TOPICS = `SELECT ${TOPIC_COLUMNS} FROM ${VISIBLE_TOPICS}`;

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

/** A filtered list is not prepared, since its best index depends on the filter. */
function buildListSource({ userId }: Actor, { category, q, scope }: TopicQuery) {
  if (!category && !q && !scope) {
    return { sql: SELECT_VISIBLE_TOPICS, parameters: [userId], isPrepared: true };
  }
  // As arrays, the subqueries leave PostgreSQL an index for each side of the OR.
  // Replies are limited before their access check, which costs a lookup for each.
  const matchingReplies = 'forum_replies WHERE forum_replies."searchVector" @@ $3';
  const canSeeReply = canSeeContent('$1', 'forum_replies');
  return {
    sql: `SELECT ${TOPIC_COLUMNS}, CASE WHEN NOT "searchVector" @@ $3::tsquery THEN (
        SELECT json_build_object('id', id, 'body', body) FROM ${matchingReplies}
          AND "topicId" = forum_topics.id AND ${canSeeReply} ORDER BY "createdAt" LIMIT 1
      ) END AS "matchingReply"
      FROM ${VISIBLE_TOPICS} AND ($2::text IS NULL OR category = $2)
        AND ($3 IS NULL OR "searchVector" @@ $3 OR id = ANY(ARRAY(
          SELECT "topicId" FROM (
            SELECT * FROM ${matchingReplies} ORDER BY "createdAt" DESC LIMIT ${MATCHING_REPLY_LIMIT}
          ) forum_replies WHERE ${canSeeReply}
        )))
        AND (NOT $4 OR "authorId" = $1 OR id = ANY(ARRAY(
          SELECT DISTINCT "topicId" FROM forum_replies WHERE "authorId" = $1
        )))`,
    parameters: [userId, category, q ? toPrefixQuery(q) : null, scope === 'own'],
  };
}

function toTopic(context: AppContext, row: TopicRow): ForumTopic {
  const { matchingReply: reply } = row;
  return {
    ...formatTimestamps(row),
    photo: row.photo && signSelectedPhoto(context, row.photo),
    extraPhotos: (row.extraPhotos ?? []).map((photo) => signSelectedPhoto(context, photo)),
    lastActiveAt: row.lastActiveAt.toISOString(),
    matchingReply: reply ? { id: reply.id, excerpt: createExcerpt(reply.body) } : undefined,
  };
}
