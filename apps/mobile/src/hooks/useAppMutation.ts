import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { restartQueries } from '../offline/restart-queries';
import type { QueryTargets } from '../types/query-keys';

interface AppMutationOptions<Result, Input, Context> extends Omit<
  UseMutationOptions<Result, Error, Input, Context>,
  'meta'
> {
  /** The queries whose data a success changes. `query-groups.ts` has the common sets. */
  invalidates: QueryTargets | ((input: Input) => QueryTargets);
  /** The screen shows the error itself, so no toast appears. */
  hasInlineError?: boolean;
}

/** Every mutation uses this hook, so that none can omit what it invalidates. */
export function useAppMutation<Result, Input = void, Context = unknown>({
  invalidates,
  hasInlineError,
  onSuccess,
  ...options
}: AppMutationOptions<Result, Input, Context>) {
  const queryClient = useQueryClient();
  return useMutation<Result, Error, Input, Context>({
    ...options,
    meta: { hasInlineError },
    onSuccess: (result, input, ...rest) => {
      const targets = typeof invalidates === 'function' ? invalidates(input) : invalidates;
      void restartQueries(queryClient, targets);
      return onSuccess?.(result, input, ...rest);
    },
  });
}
