import type { SqlExpression } from '../../../database/entity-page';
import { canSeeContent } from '../../access/access.conditions';

/** An SQL expression. `user` is an SQL expression for a user id. */
export function selectUnreadCount(user: string): string {
  return `(SELECT count(*)::int FROM activities WHERE "userId" = ${user} AND NOT "isRead")`;
}

/** For a row of `activities`. It is not stored, so that it follows edits and blocks. */
export function selectTopicTitle(viewer: string): SqlExpression<string | null> {
  return `(SELECT title FROM forum_topics
    WHERE id = activities."subjectId" AND activities.kind = 'reply'
      AND ${canSeeContent(viewer, 'forum_topics')})`;
}
