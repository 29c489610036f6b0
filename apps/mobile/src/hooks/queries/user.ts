import type { UpdateUserInput } from '@plotling/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchUser, updateUser } from '../../services/user';
import { useIsSignedIn } from '../../stores/session-store';
import type { QueryTargets } from '../../types/query-keys';
import { useAppMutation } from '../useAppMutation';
import { COMMUNITY_QUERIES, LOCALIZED_QUERIES, TASK_QUERIES } from './query-groups';

export const userKeys = { current: ['user'] as const };

export function useUser() {
  const isSignedIn = useIsSignedIn();
  return useQuery({ queryKey: userKeys.current, queryFn: fetchUser, enabled: isSignedIn });
}

const QUERIES_BY_USER_FIELD: Record<keyof UpdateUserInput, QueryTargets> = {
  displayName: COMMUNITY_QUERIES,
  language: LOCALIZED_QUERIES,
  timeZone: [...TASK_QUERIES, 'progress'],
  remindersEnabled: ['agenda'],
  reminderHour: ['agenda'],
  temperatureUnit: [],
  allowsPhotoTraining: [],
  measurementSystem: [],
};

function listAffectedQueries(input: UpdateUserInput): QueryTargets {
  const fields = Object.keys(input) as (keyof UpdateUserInput)[];
  return fields.flatMap((field) => QUERIES_BY_USER_FIELD[field]);
}

export function useUpdateUser() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: updateUser,
    onSuccess: (user) => queryClient.setQueryData(userKeys.current, user),
    invalidates: listAffectedQueries,
  });
}
