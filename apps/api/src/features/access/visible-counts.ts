// SQL expressions for the counts that a viewer is shown. Triggers maintain the stored counters,
// which leave out hidden rows; these expressions also subtract the rows that a block hides.
import { selectBlockedUserIds } from './access.conditions';

/** For a row of `forum_topics`. */
export function selectReplyCount(viewer: string): string {
  return subtractBlockedRows({
    counter: 'forum_topics."replyCount"',
    table: 'forum_replies',
    parentCondition: '"topicId" = forum_topics.id',
    blockedUserIds: selectBlockedUserIds(viewer),
  });
}

/** For a row of `posts`, joined to `gardens`. As in `canSeeComment`, the owner's blocks apply too. */
export function selectCommentCount(viewer: string): string {
  return subtractBlockedRows({
    counter: 'posts."commentCount"',
    table: 'comments',
    parentCondition: '"postId" = posts.id',
    blockedUserIds: `${selectBlockedUserIds(viewer)} || ${selectBlockedUserIds('gardens."ownerId"')}`,
  });
}

interface CountSource {
  counter: string;
  table: string;
  parentCondition: string;
  blockedUserIds: string;
}

/** Reads `table` only if `counter` is above 0 and there is a block. */
function subtractBlockedRows({ counter, table, parentCondition, blockedUserIds }: CountSource) {
  return `(${counter} - CASE WHEN ${counter} > 0 AND cardinality(${blockedUserIds}) > 0 THEN (
    SELECT count(*)::int FROM ${table}
    WHERE ${parentCondition} AND NOT hidden AND "authorId" = ANY(${blockedUserIds})
  ) ELSE 0 END)`;
}
