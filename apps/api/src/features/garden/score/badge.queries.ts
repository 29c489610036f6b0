import type { BadgeCode, BadgeMetric, ScoredAction, TaskType } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../../database/prepared-query';
import { selectCurrentGardenId } from '../../access/garden-access.queries';

const IN_OWN_GARDEN = `"gardenId" = ${selectCurrentGardenId('$1')}`;

const countAwards = (action: ScoredAction) =>
  `SELECT count(*) FROM score_awards WHERE "userId" = $1 AND action = '${action}'`;
// A task that was completed through a holiday link has no award, and so does not count.
const countDoneTasks = (type: TaskType) =>
  `SELECT count(*) FROM score_awards JOIN tasks ON tasks.id = "subjectId"
   WHERE "userId" = $1 AND action = 'task' AND type = '${type}' AND state = 'done'`;

/** SQL for the current value of each metric, so that one statement reads several. `$1` is the user. */
export const GARDEN_METRIC_QUERIES = {
  plantCount: `SELECT count(*) FROM plants WHERE ${IN_OWN_GARDEN}`,
  speciesCount: `SELECT count(DISTINCT lower("speciesName")) FROM plants WHERE ${IN_OWN_GARDEN}`,
  taskCount: countAwards('task'),
  harvestCount: countDoneTasks('harvest'),
  pruneCount: countDoneTasks('prune'),
  bestStreakDays: 'SELECT "bestStreakDays" FROM score_totals WHERE "userId" = $1',
  recoveryCount: countAwards('diagnosis'),
} satisfies Partial<Record<BadgeMetric, string>>;

export type GardenMetric = keyof typeof GARDEN_METRIC_QUERIES;

type MetricValues = Partial<Record<BadgeMetric, number | null>>;

export async function queryMetrics<Metric extends BadgeMetric>(
  database: EntityManager,
  userId: string,
  metrics: Metric[],
  queries: Record<Metric, string>,
): Promise<MetricValues> {
  if (metrics.length === 0) return {};
  const columns = [...new Set(metrics)]
    .sort()
    .map((metric) => `(${queries[metric]})::int AS "${metric}"`);
  const [values] = await queryPreparedRows<MetricValues>(database, `SELECT ${columns.join()}`, [
    userId,
  ]);
  return values ?? {};
}

export async function getEarnedAtByCode(
  database: EntityManager,
  userId: string,
): Promise<Map<BadgeCode, Date>> {
  const badges = await queryPreparedRows<{ code: BadgeCode; earnedAt: Date }>(
    database,
    'SELECT code, "earnedAt" FROM badges WHERE "userId" = $1',
    [userId],
  );
  return new Map(badges.map((badge) => [badge.code, badge.earnedAt]));
}
