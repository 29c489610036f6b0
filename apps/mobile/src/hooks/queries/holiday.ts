import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchHolidayLinkStatus, revokeHolidayLink, saveHolidayLink } from '../../services/holiday';
import { restartQueries } from '../../offline/restart-queries';
import { useSocketEvents } from '../useSocketEvents';
import { useAppMutation } from '../useAppMutation';
import { CARE_QUERIES } from './query-groups';

const holidayKeys = { status: ['holiday-link'] as const };

export function useHolidayLinkStatus() {
  return useQuery({ queryKey: holidayKeys.status, queryFn: fetchHolidayLinkStatus });
}

export function useSaveHolidayLink() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: saveHolidayLink,
    onSuccess: (status) => queryClient.setQueryData(holidayKeys.status, status),
    invalidates: [],
  });
}

export function useRevokeHolidayLink() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: revokeHolidayLink,
    onSuccess: () => queryClient.setQueryData(holidayKeys.status, { link: null }),
    invalidates: [],
  });
}

/** Refetches the garden's tasks when a task is completed or reopened through the holiday link. */
export function useHolidayRoundSync(): void {
  const queryClient = useQueryClient();

  useSocketEvents(null, async (event) => {
    if (event.type !== 'holidayRoundChanged') return;
    await restartQueries(queryClient, [holidayKeys.status, ...CARE_QUERIES]);
  });
}
