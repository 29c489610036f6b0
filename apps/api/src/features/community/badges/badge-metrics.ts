import type { BadgeMetric, ScoredAction } from '@plotling/contract';
import { IS_FOLLOW_ACTIVE } from '../../access/access.conditions';

const IN_OWN_GARDEN = '"gardenId" = (SELECT id FROM gardens WHERE "ownerId" = $1)';

const countAwards = (action: ScoredAction) =>
  `SELECT count(*) FROM score_awards WHERE "userId" = $1 AND action = '${action}'`;
// A task that was completed through a holiday link has no award, and so does not count.
const countDoneTasks = (type: string) =>
  `SELECT count(*) FROM tasks JOIN score_awards ON "subjectId" = tasks.id
   WHERE ${IN_OWN_GARDEN} AND type = '${type}' AND state = 'done'`;
const countPosts = (kind: string) =>
  `SELECT count(*) FROM posts WHERE ${IN_OWN_GARDEN} AND kind = '${kind}' AND NOT hidden`;

/** SQL for the current value of each metric. `$1` is the user id. */
export const METRIC_QUERIES: Record<BadgeMetric, string> = {
  plantCount: `SELECT count(*) FROM plants WHERE ${IN_OWN_GARDEN}`,
  speciesCount: `SELECT count(DISTINCT lower("speciesName")) FROM plants WHERE ${IN_OWN_GARDEN}`,
  taskCount: countAwards('task'),
  harvestCount: `SELECT (${countDoneTasks('harvest')}) + (${countPosts('harvest')})`,
  pruneCount: countDoneTasks('prune'),
  bestStreakDays: 'SELECT "bestStreakDays" FROM score_totals WHERE "userId" = $1',
  recoveryCount: countAwards('diagnosis'),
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

/** The metrics that each scored action can raise. */
export const METRICS_BY_ACTION: Record<ScoredAction, BadgeMetric[]> = {
  plant: ['plantCount', 'speciesCount'],
  task: ['taskCount', 'harvestCount', 'pruneCount', 'bestStreakDays'],
  diagnosis: ['recoveryCount'],
  post: ['postCount', 'bloomCount', 'harvestCount', 'bestStreakDays'],
};
