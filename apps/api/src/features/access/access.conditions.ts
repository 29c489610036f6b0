// Who may see what, as SQL conditions. `viewer` is an SQL expression for a user id, `$1` or `:viewerId`.
// Each condition reads the row of its table under the table's own name, without an alias.
import { PIN_TYPES, type Author } from '@plotling/contract';
import type { SqlExpression } from '../../database/entity-page';

/** All that a signed-out visitor may see. */
export const IS_GARDEN_PUBLIC = `(gardens.visibility = 'public' AND NOT gardens.hidden)`;
export const IS_POST_PUBLIC = `(${IS_GARDEN_PUBLIC} AND NOT posts.hidden)`;

export const IS_GARDEN_ON_MAP = `(${IS_GARDEN_PUBLIC} AND gardens."showOnMap")`;
export const IS_POST_ON_MAP = `(${IS_GARDEN_ON_MAP} AND NOT posts.hidden
  AND posts.kind = ANY('{${PIN_TYPES.join()}}'))`;

/** Whether anyone but the owner can have access to the garden. */
export const IS_GARDEN_SHARED = `(gardens.visibility <> 'private' AND NOT gardens.hidden)`;

/**
 * Whether a row of `follows` is a follower or still a request. It is derived from the visibility,
 * so leaving `public` turns every follower whom the owner never approved into a request.
 */
export const IS_FOLLOW_ACTIVE = `(follows."isApproved" OR gardens.visibility = 'public')`;

/** The only position by which another user's garden is shown, filtered or sorted. */
export const SHARED_POSITION = { lat: 'gardens."roundedLat"', lng: 'gardens."roundedLng"' };

/** A block works in both directions. */
export function isNotBlocked(viewer: string, otherUser: string): string {
  return `NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocks."blockerId" = ${viewer} AND blocks."blockedId" = ${otherUser})
       OR (blocks."blockerId" = ${otherUser} AND blocks."blockedId" = ${viewer})
  )`;
}

/** An SQL array of the users for whom `isNotBlocked` is false. It is evaluated once per query. */
export function selectBlockedUserIds(viewer: string): string {
  return `ARRAY(
    SELECT CASE WHEN "blockerId" = ${viewer} THEN "blockedId" ELSE "blockerId" END
    FROM blocks WHERE "blockerId" = ${viewer} OR "blockedId" = ${viewer}
  )`;
}

/** The names of the garden and its owner, which a follow request needs. */
export function canFindGarden(viewer: string): string {
  return `(gardens."ownerId" = ${viewer} OR (
    ${IS_GARDEN_SHARED} AND ${isNotBlocked(viewer, 'gardens."ownerId"')}
  ))`;
}

/** The garden's page and everything on it. */
export function canSeeGarden(viewer: string): string {
  return `(${canFindGarden(viewer)} AND (
    gardens.visibility = 'public' OR gardens."ownerId" = ${viewer} OR EXISTS (
      SELECT FROM follows
      WHERE follows."gardenId" = gardens.id AND follows."followerId" = ${viewer}
        AND follows."isApproved"
    )
  ))`;
}

/** One post, comment, topic or reply, given that the viewer may see what contains it. */
export function canSeeContent(
  viewer: string,
  table: string,
  author = `${table}."authorId"`,
): string {
  return `(${author} = ${viewer} OR (NOT ${table}.hidden AND ${isNotBlocked(viewer, author)}))`;
}

/**
 * Given that the viewer may see the comment's garden and post. A block between its author and the
 * garden's owner hides it from everyone, since the owner can no longer see it to delete it.
 */
export function canSeeComment(viewer: string): string {
  return `(${canSeeContent(viewer, 'comments')}
    AND ${isNotBlocked('gardens."ownerId"', 'comments."authorId"')})`;
}

/** Whether a row of `forum_replies`, joined to its topic, may label the topic's photos for training. */
export const IS_SUGGESTION_TRAINABLE = `(NOT forum_topics.hidden AND NOT forum_replies.hidden
  AND ${isNotBlocked('forum_topics."authorId"', 'forum_replies."authorId"')}
  AND (SELECT "allowsPhotoTraining" FROM users WHERE users.id = forum_topics."authorId"))`;

/** Given that the viewer may see the post's garden. */
export function canSeePost(viewer: string): string {
  return `(NOT posts.hidden OR gardens."ownerId" = ${viewer})`;
}

/** A listing is published by itself, whatever the visibility of its owner's garden. */
export function canFindListing(viewer: string): string {
  return `(listings.state = 'open' AND NOT listings.hidden
    AND listings."ownerId" <> ALL(${selectBlockedUserIds(viewer)}))`;
}

/** Once it is taken or closed, a listing stays visible only to its owner and to its threads' guests. */
export function canSeeListing(viewer: string): string {
  return `(${canSeeContent(viewer, 'listings', 'listings."ownerId"')} AND (
    listings.state = 'open' OR listings."ownerId" = ${viewer} OR EXISTS (
      SELECT FROM threads WHERE threads."listingId" = listings.id AND threads."guestId" = ${viewer}
    )
  ))`;
}

/** A listing moves with its garden, so after its expiry only the owner may read its position. */
export function canReadListingAt(viewer: string, time: string): string {
  return `(${canSeeListing(viewer)}
    AND (listings."expiresAt" > ${time} OR listings."ownerId" = ${viewer}))`;
}

/** Only the two participants; a moderator sees just the messages that are reported. */
export function canSeeThread(viewer: string): string {
  return `(${viewer} IN (listings."ownerId", threads."guestId")
    AND ${isNotBlocked('listings."ownerId"', 'threads."guestId"')})`;
}

/** An SQL expression for the contract's `Author`, or NULL if `user` is NULL. */
export function selectAuthor(viewer: string, user: string): SqlExpression<Author> {
  return `(
    SELECT json_build_object(
      'id', author.id,
      'displayName', author."displayName",
      'gardenId', (SELECT id FROM gardens WHERE "ownerId" = author.id AND ${canFindGarden(viewer)})
    )
    FROM users author WHERE author.id = ${user}
  )`;
}
