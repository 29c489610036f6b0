// Who may see what, as SQL conditions. `viewer` is an SQL expression for a user id, such as `$1`.
// Each condition reads the row of its table under the table's own name, without an alias.

/** All that a signed-out visitor may see. */
export const IS_GARDEN_PUBLIC = `(gardens.visibility = 'public' AND NOT gardens.hidden)`;
export const IS_POST_PUBLIC = `(${IS_GARDEN_PUBLIC} AND NOT posts.hidden)`;

export const IS_GARDEN_ON_MAP = `(${IS_GARDEN_PUBLIC} AND gardens."showOnMap")`;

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

/** The names of the garden and its owner, which a follow request needs. */
export function canFindGarden(viewer: string): string {
  return `(gardens."ownerId" = ${viewer} OR (
    gardens.visibility <> 'private' AND NOT gardens.hidden
    AND ${isNotBlocked(viewer, 'gardens."ownerId"')}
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

/** Given that the viewer may see the post's garden. */
export function canSeePost(viewer: string): string {
  return `(NOT posts.hidden OR gardens."ownerId" = ${viewer})`;
}

/** An SQL expression for the contract's `Author`, or NULL if `user` is NULL. */
export function selectAuthor(viewer: string, user: string): string {
  return `(
    SELECT json_build_object(
      'id', author.id,
      'displayName', author."displayName",
      'gardenId', (SELECT id FROM gardens WHERE "ownerId" = author.id AND ${canFindGarden(viewer)})
    )
    FROM users author WHERE author.id = ${user}
  )`;
}
