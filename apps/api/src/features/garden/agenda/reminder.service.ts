import { addDays, type Reminders } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { getLocalDate } from '../../../lib/local-time';
import { getUser } from '../../account/users/user.service';
import { requireGardenId } from '../../access/garden-access';
import { listWateringProjections } from './projection.service';
import { planReminders, type ReminderInput } from './reminder.rules';

const PROJECTION_DAYS = 28;

export async function getReminders(context: AppContext, actor: Actor): Promise<Reminders> {
  const now = context.clock.now();
  const today = getLocalDate(now, actor.timeZone);
  const range = { from: today, to: addDays(today, PROJECTION_DAYS) };
  const projections = await listWateringProjections(context, actor, range);
  const tasks = await queryRows<ReminderInput['tasks'][number]>(
    context.database,
    `SELECT id, title, origin, "dueOn", "remindAt" FROM tasks
     WHERE "gardenId" = $1 AND "closedOn" IS NULL AND state <> 'skipped'`,
    [requireGardenId(actor)],
  );
  const { timeZone, reminderHour, remindersEnabled } = await getUser(context, actor.userId);

  const projectedDates = projections.items.map((projection) => projection.date);
  const reminders = planReminders({ now, timeZone, reminderHour, tasks, projectedDates });
  return remindersEnabled ? reminders : { ...reminders, upcoming: [] };
}
