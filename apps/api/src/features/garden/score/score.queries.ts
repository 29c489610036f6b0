// Every completed task runs these statements, so they are prepared.
import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../../database/prepared-query';
import { IS_GARDEN_PUBLIC } from '../../access/access.conditions';
import type { ScoreAwardEntity } from './score.entities';
import type { DayScore, ScoreTotal } from './score.rules';

export type SelectedScore = ScoreTotal & { pointsToday: number | null };

/** An SQL expression for a `SelectedScore`, or NULL for a user who has never scored. */
export function selectScore(user: string, today: string): string {
  return `(
    SELECT to_json(selected) FROM (
      SELECT total.*, day.points AS "pointsToday" FROM score_totals total
      LEFT JOIN score_days day ON day."userId" = total."userId" AND day.date = ${today}
      WHERE total."userId" = ${user}
    ) selected
  )`;
}

export async function findScore(
  database: EntityManager,
  userId: string,
  today: string,
): Promise<SelectedScore | null> {
  const [row] = await queryPreparedRows<{ score: SelectedScore | null }>(
    database,
    `SELECT ${selectScore('$1', '$2')} AS score`,
    [userId, today],
  );
  return row?.score ?? null;
}

export async function insertAwards(
  database: EntityManager,
  subjectIds: string[],
  { action, userId, date, points }: Omit<ScoreAwardEntity, 'subjectId'>,
): Promise<void> {
  await queryPreparedRows(
    database,
    `INSERT INTO score_awards ("subjectId", action, "userId", date, points)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5 ON CONFLICT DO NOTHING`,
    [subjectIds, action, userId, date, points],
  );
}

/** Serializes the changes to a user's score. Take this lock after the garden's. */
export async function lockScoreTotal(database: EntityManager, userId: string): Promise<ScoreTotal> {
  const [total] = await queryPreparedRows<ScoreTotal>(
    database,
    `INSERT INTO score_totals ("userId", score, "lastStreakDays") VALUES ($1, 0, 0)
     ON CONFLICT ("userId") DO UPDATE SET score = score_totals.score
     RETURNING score, "lastActiveDate", "lastStreakDays", "bestStreakDays"`,
    [userId],
  );
  if (!total) throw new Error(`the upsert of score_totals returned no row for user ${userId}`);
  return total;
}

interface ScoreDayRow {
  storedDay: DayScore | null;
  /** The ledger's points for that date, by action. */
  awards: Pick<ScoreAwardEntity, 'action' | 'points'>[];
}

export async function loadScoreDay(
  database: EntityManager,
  userId: string,
  date: string,
): Promise<ScoreDayRow> {
  const [row] = await queryPreparedRows<ScoreDayRow>(
    database,
    `SELECT coalesce(json_agg(awards), '[]') AS awards,
       (SELECT to_json(score_days) FROM score_days WHERE "userId" = $1 AND date = $2) AS "storedDay"
     FROM (
       SELECT action, sum(points) AS points FROM score_awards
       WHERE "userId" = $1 AND date = $2 GROUP BY action
     ) awards`,
    [userId, date],
  );
  return row ?? { storedDay: null, awards: [] };
}

export async function saveScore(
  database: EntityManager,
  userId: string,
  { date, points, isActive }: DayScore & { date: string },
  { score, lastActiveDate, lastStreakDays, bestStreakDays }: ScoreTotal,
): Promise<void> {
  await queryPreparedRows(
    database,
    `WITH saved_day AS (
       INSERT INTO score_days ("userId", date, points, "isActive") VALUES ($1, $2, $3, $4)
       ON CONFLICT ("userId", date) DO UPDATE SET points = $3, "isActive" = $4
     )
     UPDATE score_totals
     SET score = $5, "lastActiveDate" = $6, "lastStreakDays" = $7, "bestStreakDays" = $8
     WHERE "userId" = $1`,
    [userId, date, points, isActive, score, lastActiveDate, lastStreakDays, bestStreakDays],
  );
}

/** Writes no row for a week without points, or for a user whose garden is not public. */
export async function upsertWeeklyScores(
  database: EntityManager,
  userId: string,
  firstDate: string,
): Promise<void> {
  await queryPreparedRows(
    database,
    `INSERT INTO weekly_scores ("userId", "regionCode", "weekStartsOn", points)
     SELECT "userId", "regionCode", date_trunc('week', date::timestamp) AS week, sum(points)
     FROM gardens JOIN score_days ON "userId" = "ownerId"
     WHERE "ownerId" = $1 AND ${IS_GARDEN_PUBLIC} AND date >= $2 AND points > 0
     GROUP BY "userId", "regionCode", week
     ON CONFLICT ("userId", "weekStartsOn") DO UPDATE SET points = EXCLUDED.points`,
    [userId, firstDate],
  );
}
