import type { Badge, BadgeCode, LeaderboardScope } from '@plotling/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchLeaderboard,
  fetchProgress,
  fetchUnseenBadges,
  markBadgeSeen,
} from '../../services/progress';
import { LIVE_QUERY_OPTIONS } from '../../offline/query-client';
import { useSocketEvents } from '../useSocketEvents';
import { useAppMutation } from '../useAppMutation';

const progressKeys = {
  all: ['progress'] as const,
  summary: ['progress', 'summary'] as const,
  unseenBadges: ['progress', 'unseenBadges'] as const,
  leaderboard: (scope: LeaderboardScope) => ['progress', 'leaderboard', scope] as const,
};

export function useProgress() {
  return useQuery({
    queryKey: progressKeys.summary,
    queryFn: fetchProgress,
    refetchOnMount: 'always',
  });
}

export function useLeaderboard(scope: LeaderboardScope) {
  return useQuery({
    queryKey: progressKeys.leaderboard(scope),
    queryFn: () => fetchLeaderboard(scope),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useUnseenBadges() {
  const queryClient = useQueryClient();
  useSocketEvents(null, (event) => {
    if (event.type !== 'badgeEarned') return;
    void queryClient.invalidateQueries({ queryKey: progressKeys.all });
  });
  return useQuery({
    queryKey: progressKeys.unseenBadges,
    queryFn: fetchUnseenBadges,
    ...LIVE_QUERY_OPTIONS,
  });
}

/** A failure shows no error: the badges are then announced again later. */
export function useMarkBadgesSeen() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (codes: BadgeCode[]) => Promise.all(codes.map(markBadgeSeen)),
    onMutate: (codes) =>
      queryClient.setQueryData<Badge[]>(progressKeys.unseenBadges, (badges) =>
        badges?.filter((badge) => !codes.includes(badge.code)),
      ),
    invalidates: [progressKeys.unseenBadges],
    hasInlineError: true,
  });
}
