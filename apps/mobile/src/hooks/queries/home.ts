import type { Home, HomeWithFeed } from '@plotling/contract';
import { useQuery } from '@tanstack/react-query';
import { fetchHome } from '../../services/home';

/** `feed` is missing from the launch until the first reply. */
type CachedHome = Home & Partial<Pick<HomeWithFeed, 'feed'>>;

export const homeKeys = { summary: ['home'] as const };

export function useHome() {
  return useQuery<CachedHome>({
    queryKey: homeKeys.summary,
    queryFn: fetchHome,
    // A stored copy of other users' posts would outlive a block or the end of a follow.
    meta: { transientField: 'feed' },
    refetchOnMount: ({ state }) => (state.data?.feed ? true : 'always'),
  });
}
