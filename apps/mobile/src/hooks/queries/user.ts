import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchUser, updateUser } from '../../services/user';
import { useIsSignedIn } from '../../stores/session-store';

export const userKeys = { current: ['user'] as const };

export function useUser() {
  const isSignedIn = useIsSignedIn();
  return useQuery({ queryKey: userKeys.current, queryFn: fetchUser, enabled: isSignedIn });
}

export function useUpdateUser() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateUser,
    onSuccess: (user) => queryClient.setQueryData(userKeys.current, user),
  });
}
