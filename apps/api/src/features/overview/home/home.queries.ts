import type { Home } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { createNotFoundError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import { requireGardenId } from '../../access/garden-access';
import { toGardenDay } from '../../garden/agenda/garden-day';
import {
  GARDEN_DAY_COLUMNS,
  GARDEN_PLAN_TABLES,
  type GardenDayRow,
} from '../../garden/agenda/garden-day.queries';
import { FIRST_DUE_TASKS, type TaskRow } from '../../garden/agenda/task.queries';
import { NEWEST_PLANTS, type NewestPlantRow } from '../../garden/plants/plant.queries';
import { selectScore, type SelectedScore } from '../../garden/score/score.queries';
import { toScoreSummary } from '../../garden/score/score.service';
import { selectUnreadCount } from '../../community/activity/activity.queries';
import { getWeek, isWeekend } from '../../studio/reels/reel.rules';
import { selectRecapOffer } from '../../studio/reels/garden-photo.queries';

type Counter = 'plantCount' | 'dueTaskCount' | 'unreadActivityCount' | 'recapOffer';

interface HomeRow extends GardenDayRow, Pick<Home, Counter> {
  plants: NewestPlantRow[];
  tasks: TaskRow[];
  score: SelectedScore | null;
}

// One statement, since each part costs less than its round trip.
const SELECT_HOME = `
  SELECT ${GARDEN_DAY_COLUMNS}, gardens."plantCount", agenda_plans."dueTaskCount",
    ${NEWEST_PLANTS} AS plants, ${FIRST_DUE_TASKS} AS tasks,
    ${selectScore('$1', '$2')} AS score, ${selectUnreadCount('$1')} AS "unreadActivityCount",
    ${selectRecapOffer('$1', '$3', '$4')} AS "recapOffer"
  FROM ${GARDEN_PLAN_TABLES} WHERE gardens.id = $5`;

/** The row's tasks are out of date unless `day.isPlanned`. */
export async function loadHome({ database, clock }: AppContext, actor: Actor) {
  const gardenId = requireGardenId(actor);
  const now = clock.now();
  const today = getLocalDate(now, actor.timeZone);
  const recapWeek = isWeekend(today) ? getWeek(now, actor.timeZone) : null;
  const parameters = [actor.userId, today, recapWeek?.startsAt, recapWeek?.endsAt, gardenId];
  const [row] = await queryPreparedRows<HomeRow>(database, SELECT_HOME, parameters);
  if (!row) throw createNotFoundError('garden', gardenId);
  return { row, day: toGardenDay(row, now), score: toScoreSummary(row.score, today) };
}
