import { queryOptions, useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { fetchReminders, listDueReminders, omitCompletedReminders } from '../../services/reminders';
import { useCompletionQueue } from '../../offline/useCompletionQueue';
import { useDeviceServices } from '../useDeviceServices';
import { useNow } from '../useNow';
import { agendaKeys } from './agenda';
import { useAppMutation } from '../useAppMutation';

const PERMISSION_KEY = ['notificationPermission'] as const;

const remindersQueryOptions = queryOptions({
  queryKey: agendaKeys.reminders,
  queryFn: fetchReminders,
});

export function useDueReminders() {
  const nowMs = useNow();
  const queue = useCompletionQueue();
  return useQuery({
    ...remindersQueryOptions,
    select: (reminders) => omitCompletedReminders(listDueReminders(reminders, nowMs), queue),
  });
}

export function useUpcomingReminders() {
  const queue = useCompletionQueue();
  return useQuery({
    ...remindersQueryOptions,
    select: ({ upcoming }) => omitCompletedReminders(upcoming, queue),
  });
}

/** Read again whenever the app returns to the foreground, such as from the phone's settings. */
export function useNotificationPermission() {
  const { notifications } = useDeviceServices();
  const { data: permission } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const request = useAppMutation({
    mutationFn: () => notifications.requestPermission(),
    invalidates: [PERMISSION_KEY],
  });
  return { permission, requestPermission: () => request.mutate() };
}
