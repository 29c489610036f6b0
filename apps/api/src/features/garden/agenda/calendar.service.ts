import {
  getLaterDate,
  type CalendarDay,
  type Page,
  type ProjectionQuery,
  type TaskType,
} from '@plotling/contract';
import { Between, IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { requireGardenId } from '../../access/garden-access';
import { getPlannedGardenDay } from './planning.service';
import { listWateringProjections } from './projection.service';
import { TaskEntity } from './task.entity';
import { listRepeatProjections } from './repeat.service';

export async function listCalendarDays(
  context: AppContext,
  actor: Actor,
  { from, to }: ProjectionQuery,
): Promise<Page<CalendarDay>> {
  const { gardenId, today } = await getPlannedGardenDay(context, requireGardenId(actor));
  const marks = await context.database
    .createQueryBuilder(TaskEntity, 'task')
    .select('coalesce(task.closedOn, task.dueOn)', 'date')
    .addSelect('task.type', 'type')
    .distinct()
    .where([
      { gardenId, closedOn: Between(from, to), state: 'done' },
      {
        gardenId,
        closedOn: IsNull(),
        dueOn: Between(getLaterDate(from, today), to),
        state: Not('skipped'),
      },
    ])
    .getRawMany<{ date: string; type: TaskType }>();
  const projections = await listWateringProjections(context, actor, { from, to });
  const repeats = (await listRepeatProjections(context, actor, { from, to })).items;

  const dates = new Set([...marks, ...repeats, ...projections.items].map(({ date }) => date));
  return createSinglePage(
    [...dates].sort().map((date) => ({
      date,
      taskTypes: marks.filter((mark) => mark.date === date).map((mark) => mark.type),
      repeatTypes: repeats.filter((repeat) => repeat.date === date).map((repeat) => repeat.type),
      hasProjection: projections.items.some((projection) => projection.date === date),
    })),
  );
}
