import type { Page, PageQuery, Post, PostQuery } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage, type TimePageSql } from '../../../database/time-page';
import { createNotFoundError } from '../../../lib/api-error';
import {
  canSeeGarden,
  canSeePost,
  IS_GARDEN_ON_MAP,
  IS_POST_PUBLIC,
  SHARED_POSITION,
} from '../../access/access.conditions';
import { assertVisible } from '../../access/access.service';
import { selectCommentCount } from '../../access/visible-counts';
import { selectPhoto } from '../../account/media/photo-selection';
import { toPost, type PostRow } from './post.presenter';

/** `$1` is the viewer's user id. The caller adds the access conditions. */
const SELECT_POST_ROWS = `
  SELECT posts.*, gardens.name AS "gardenName", gardens."ownerId",
    (SELECT "displayName" FROM users WHERE users.id = gardens."ownerId") AS "ownerName",
    CASE WHEN ${IS_GARDEN_ON_MAP} THEN ${SHARED_POSITION.lat} END AS lat,
    CASE WHEN ${IS_GARDEN_ON_MAP} THEN ${SHARED_POSITION.lng} END AS lng,
    ${selectCommentCount('$1')} AS "visibleCommentCount",
    to_json(ARRAY(
      SELECT ${selectPhoto('"photoId"')} FROM post_photos WHERE "postId" = posts.id ORDER BY position
    )) AS photos
  FROM posts JOIN gardens ON gardens.id = posts."gardenId"`;

export async function getPost(context: AppContext, actor: Actor, id: string): Promise<Post> {
  const [row] = await queryRows<PostRow>(
    context.database,
    `${SELECT_POST_ROWS} WHERE posts.id = $2 AND ${canSeeGarden('$1')} AND ${canSeePost('$1')}`,
    [actor.userId, id],
  );
  if (!row) throw createNotFoundError('post', id);
  return toPost(context, row);
}

export async function listGardenPosts(
  context: AppContext,
  actor: Actor,
  query: PostQuery,
): Promise<Page<Post>> {
  await assertVisible(context, actor, { type: 'garden', id: query.gardenId });
  const sql = `${SELECT_POST_ROWS}
    WHERE gardens.id = $2 AND ($3::text IS NULL OR kind = $3) AND ${canSeePost('$1')}`;
  return listPosts(context, query, sql, [actor.userId, query.gardenId, query.kind]);
}

/** For a signed-out visitor. */
export function listPublicPosts(
  context: AppContext,
  gardenId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  const sql = `${SELECT_POST_ROWS} WHERE gardens.id = $2 AND ${IS_POST_PUBLIC}`;
  return listPosts(context, query, sql, [null, gardenId]);
}

/**
 * Posts of the followed gardens and the actor's own. It merges one page of index entries from each
 * garden, so the cost depends on the number of follows and not on the number of posts.
 */
export function listFeed(context: AppContext, actor: Actor, query: PageQuery): Promise<Page<Post>> {
  const buildSql: TimePageSql = (limitToPage) => {
    const gardenEntries = limitToPage(
      `SELECT id, "createdAt" FROM posts WHERE "gardenId" = gardens.id AND ${canSeePost('$1')}`,
    );
    const feedEntries = limitToPage(
      `SELECT entry.* FROM gardens, LATERAL (${gardenEntries}) entry
       WHERE gardens.id = ANY(ARRAY(SELECT "gardenId" FROM follows WHERE "followerId" = $1) || $2::uuid)
         AND ${canSeeGarden('$1')}`,
    );
    return `${SELECT_POST_ROWS} JOIN (${feedEntries}) feed ON feed.id = posts.id`;
  };
  return listPosts(context, query, buildSql, [actor.userId, actor.gardenId]);
}

async function listPosts(
  context: AppContext,
  query: PageQuery,
  sql: TimePageSql,
  parameters: unknown[],
): Promise<Page<Post>> {
  const page = await queryTimePage<PostRow>(context.database, query, {
    sql,
    parameters,
    timeColumn: 'createdAt',
    isPrepared: true,
  });
  return { ...page, items: page.items.map((row) => toPost(context, row)) };
}
