import type { TaskType } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../../database/prepared-query';
import type { RepeatSchedule } from './repeat.rules';

interface RepeatGroup {
  type: TaskType;
  title: string | null;
  dueOn: string;
  repeat: RepeatSchedule;
  plantIds: string[];
}

/** The open tasks that repeat, grouped by schedule. The app reads its reminders after each change. */
export function findRepeatGroups(
  database: EntityManager,
  gardenId: string,
): Promise<RepeatGroup[]> {
  return queryPreparedRows(
    database,
    `SELECT type, title, "dueOn", repeat, array_remove(array_agg("plantId"), NULL) AS "plantIds"
     FROM tasks WHERE "gardenId" = $1 AND "closedOn" IS NULL AND repeat IS NOT NULL
     GROUP BY type, title, "dueOn", repeat`,
    [gardenId],
  );
}
