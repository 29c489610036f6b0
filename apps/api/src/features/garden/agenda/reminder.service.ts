import { addDays, type Reminders } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getLocalDate } from '../../../lib/local-time';
import { getUser } from '../../account/users/user.service';
import { requireGardenId } from '../../access/garden-access';
import { listWateringProjections } from './projection.service';
import { planReminders } from './reminder.rules';
import { findReminderTasks } from './task.queries';
import { listRepeatProjections } from './repeat.service';

const PROJECTION_DAYS = 28;

export async function getReminders(context: AppContext, actor: Actor): Promise<Reminders> {
  const now = context.clock.now();
  const today = getLocalDate(now, actor.timeZone);
  const range = { from: today, to: addDays(today, PROJECTION_DAYS) };
  const projections = await listWateringProjections(context, actor, range);
  const repeats = await listRepeatProjections(context, actor, range);
  const tasks = await findReminderTasks(context.database, requireGardenId(actor));
  const { timeZone, reminderHour, remindersEnabled } = await getUser(context, actor.userId);

  const projectedDates = [...projections.items, ...repeats.items].map(({ date }) => date);
  const reminders = planReminders({ now, timeZone, reminderHour, tasks, projectedDates });
  return remindersEnabled ? reminders : { ...reminders, upcoming: [] };
}
