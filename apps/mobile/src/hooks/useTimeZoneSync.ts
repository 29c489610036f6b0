import { useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { restartQueries } from '../offline/restart-queries';
import { syncTimeZone } from '../services/time-zone';
import { TASK_QUERIES } from './queries/query-groups';
import { useIsOnline } from './useIsOnline';

/** A failed attempt is repeated at the next launch, reconnection or background refresh. */
export function useTimeZoneSync(): void {
  const queryClient = useQueryClient();
  const [{ timeZone }] = useCalendars();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function syncAndRefetch() {
      if (await syncTimeZone())
        await restartQueries(queryClient, [...TASK_QUERIES, 'progress', 'user']);
    }
    if (isOnline) syncAndRefetch().catch(console.error);
  }, [isOnline, queryClient, timeZone]);
}
