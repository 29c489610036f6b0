import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchHolidayLinkStatus, revokeHolidayLink, saveHolidayLink } from '../../services/holiday';
import { restartQueries } from '../../offline/restart-queries';
import { useSocketEvents } from '../useSocketEvents';

const holidayKeys = { status: ['holiday-link'] as const };

export function useHolidayLinkStatus() {
  return useQuery({ queryKey: holidayKeys.status, queryFn: fetchHolidayLinkStatus });
}

export function useSaveHolidayLink() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveHolidayLink,
    onSuccess: (status) => queryClient.setQueryData(holidayKeys.status, status),
  });
}

export function useRevokeHolidayLink() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: revokeHolidayLink,
    onSuccess: () => queryClient.setQueryData(holidayKeys.status, { link: null }),
  });
}

/** Refetches what is on screen when a task is completed or reopened through the holiday link. */
export function useHolidayRoundSync(): void {
  const queryClient = useQueryClient();

  useSocketEvents(null, async (event) => {
    if (event.type === 'holidayRoundChanged') await restartQueries(queryClient, []);
  });
}
