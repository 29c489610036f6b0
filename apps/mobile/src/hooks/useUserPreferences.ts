import type { User } from '@plotling/contract';
import { useUpdateUser } from './queries/user';

/** `preferences` shows a change while it is being saved, and reverts if saving fails. */
export function useUserPreferences(user: User) {
  const { isPending, variables, mutate } = useUpdateUser();
  return { preferences: isPending ? { ...user, ...variables } : user, savePreferences: mutate };
}
