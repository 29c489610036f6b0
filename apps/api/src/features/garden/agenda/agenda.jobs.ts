import { addDays } from '@plotling/contract';
import { LessThan, Not } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../../context';
import type { JobDefinition } from '../../../jobs/job';
import { getLocalDate } from '../../../lib/local-time';
import { refreshForecastPaced } from '../../knowledge/weather/weather.service';
import { getPlanFingerprint } from './garden-day';
import { getPlannedGardenDay } from './planning.service';
import { TaskEntity } from './task.entity';
import { listGardenPlans, type GardenPlanRow } from './garden-day.queries';

const BATCH_SIZE = 500;
const CANCELLED_TASK_RETENTION_DAYS = 90;

/** Runs hourly, so each garden gets its forecast and plan in the first hour of its own day. */
export const refreshAgendasJob: JobDefinition = {
  name: 'refresh-agendas',
  cron: '5 * * * *',
  async run(context) {
    let lastGardenId: string | undefined = NIL_UUID;
    while (lastGardenId) {
      const gardens: GardenPlanRow[] = await listGardenPlans(
        context.database,
        lastGardenId,
        BATCH_SIZE,
      );
      for (const garden of gardens) {
        await refreshAgenda(context, garden).catch((error: unknown) =>
          context.logger.error({ err: error }, `refreshing garden ${garden.id} failed`),
        );
      }
      lastGardenId = gardens.at(-1)?.id;
    }
  },
};

export const deleteCancelledTasksJob: JobDefinition = {
  name: 'delete-cancelled-tasks',
  cron: '20 3 * * *',
  async run({ database, clock }) {
    const cutoffDate = addDays(getLocalDate(clock.now(), 'UTC'), -CANCELLED_TASK_RETENTION_DAYS);
    // A custom task is kept, since it returns if its plant is revived.
    await database.delete(TaskEntity, {
      state: 'cancelled',
      type: Not('custom'),
      closedOn: LessThan(cutoffDate),
    });
  },
};

async function refreshAgenda(context: AppContext, garden: GardenPlanRow): Promise<void> {
  const now = context.clock.now();
  const isForecastFresh = garden.forecastExpiresAt !== null && garden.forecastExpiresAt > now;
  const fingerprint = getPlanFingerprint(garden, getLocalDate(now, garden.timeZone));
  if (isForecastFresh && fingerprint === garden.plannedFingerprint) return;

  if (!isForecastFresh) await refreshForecastPaced(context, garden.weatherCell);
  await getPlannedGardenDay(context, garden.id);
}
