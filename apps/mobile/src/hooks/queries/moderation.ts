import type { ReportState } from '@plotling/contract';
import { useQueryClient } from '@tanstack/react-query';
import {
  acceptRules,
  blockUser,
  createReport,
  fetchBlockedUsers,
  fetchModerationActions,
  fetchReportedItems,
  submitDecision,
  unblockUser,
} from '../../services/moderation';
import { usePagedQuery } from '../usePagedQuery';
import { userKeys } from './user';
import { useAppMutation } from '../useAppMutation';
import { COMMUNITY_QUERIES } from './query-groups';

const moderationKeys = {
  blockedUsers: ['blocks'] as const,
  reportedItems: (state: ReportState) => ['moderation', 'items', state] as const,
  actions: ['moderation', 'actions'] as const,
};

export function useAcceptRules() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: acceptRules,
    onSuccess: (user) => queryClient.setQueryData(userKeys.current, user),
    hasInlineError: true,
    invalidates: [],
  });
}

export function useCreateReport() {
  return useAppMutation({
    mutationFn: createReport,
    invalidates: ['moderation', ...COMMUNITY_QUERIES],
    hasInlineError: true,
  });
}

export function useBlockedUsers() {
  return usePagedQuery(moderationKeys.blockedUsers, fetchBlockedUsers);
}

export function useBlockUser(userId: string) {
  return useAppMutation({
    mutationFn: () => blockUser(userId),
    invalidates: ['blocks', ...COMMUNITY_QUERIES],
    hasInlineError: true,
  });
}

export function useUnblockUser() {
  return useAppMutation({ mutationFn: unblockUser, invalidates: ['blocks', ...COMMUNITY_QUERIES] });
}

export function useReportedItems(state: ReportState) {
  return usePagedQuery(moderationKeys.reportedItems(state), (cursor) =>
    fetchReportedItems(state, cursor),
  );
}

export function useModerationActions() {
  return usePagedQuery(moderationKeys.actions, fetchModerationActions);
}

export function useSubmitDecision() {
  return useAppMutation({
    mutationFn: submitDecision,
    invalidates: ['moderation', ...COMMUNITY_QUERIES],
  });
}
