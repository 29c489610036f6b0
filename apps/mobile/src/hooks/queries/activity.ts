import { useQueryClient } from '@tanstack/react-query';
import { fetchActivities, markActivitiesRead } from '../../services/activity';
import { usePagedQuery } from '../usePagedQuery';
import { useSocketEvents } from '../useSocketEvents';
import { gardenPageKeys } from './garden-pages';
import { homeKeys, useHome } from './home';
import { useAppMutation } from '../useAppMutation';

const activityKeys = { list: ['activity'] as const };

export function useActivities() {
  return usePagedQuery(activityKeys.list, fetchActivities);
}

/** Also keeps the queries that an activity affects up to date. */
export function useUnreadActivityCount(): number {
  const queryClient = useQueryClient();
  useSocketEvents(null, (event) => {
    if (event.type !== 'activityChanged') return;
    for (const queryKey of [homeKeys.summary, activityKeys.list, gardenPageKeys.all]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
  return useHome().data?.unreadActivityCount ?? 0;
}

export function useMarkActivitiesRead() {
  return useAppMutation({ mutationFn: markActivitiesRead, invalidates: [homeKeys.summary] });
}
