import { advanceGardenDate, getCalendarDate } from '../utils/dates';
import { useAgendaOverview } from './queries/agenda';
import { useNow } from './useNow';

/** Today in the garden's time zone as `YYYY-MM-DD`; the device's date until that is known. */
export function useGardenToday(): string {
  const nowMs = useNow();
  const { data: overview, dataUpdatedAt } = useAgendaOverview();
  return overview
    ? advanceGardenDate(overview, dataUpdatedAt, nowMs)
    : getCalendarDate(new Date(nowMs));
}
