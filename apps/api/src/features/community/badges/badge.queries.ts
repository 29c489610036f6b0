import type { BadgeMetric } from '@plotling/contract';
import { IS_FOLLOW_ACTIVE } from '../../access/access.conditions';
import { selectCurrentGardenId } from '../../access/garden-access.queries';
import { GARDEN_METRIC_QUERIES } from '../../garden/score/badge.queries';

const countPosts = (kind: string) =>
  `SELECT count(*) FROM posts WHERE "gardenId" = ${selectCurrentGardenId('$1')} AND kind = '${kind}' AND NOT hidden`;

/** SQL for the current value of each metric. `$1` is the user id. */
export const METRIC_QUERIES: Record<BadgeMetric, string> = {
  ...GARDEN_METRIC_QUERIES,
  harvestCount: `SELECT (${GARDEN_METRIC_QUERIES.harvestCount}) + (${countPosts('harvest')})`,
  postCount: 'SELECT "postCount" FROM gardens WHERE "ownerId" = $1',
  bloomCount: countPosts('bloom'),
  followerCount: `SELECT count(*) FROM follows JOIN gardens ON gardens.id = follows."gardenId"
    WHERE gardens."ownerId" = $1 AND ${IS_FOLLOW_ACTIVE}`,
  answeredTopicCount: `SELECT count(DISTINCT "topicId")
    FROM forum_replies JOIN forum_topics ON forum_topics.id = "topicId"
    WHERE forum_replies."authorId" = $1 AND forum_topics."authorId" <> $1 AND NOT forum_replies.hidden`,
  sharedCuttingCount: `SELECT count(*) FROM listings
    WHERE "ownerId" = $1 AND type = 'cutting' AND direction = 'offer' AND state = 'taken'`,
};
