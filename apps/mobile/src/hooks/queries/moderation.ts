import type { ReportState } from '@plotling/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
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

const moderationKeys = {
  blockedUsers: ['blocks'] as const,
  reportedItems: (state: ReportState) => ['moderation', 'items', state] as const,
  actions: ['moderation', 'actions'] as const,
};

export function useAcceptRules() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: acceptRules,
    onSuccess: (user) => queryClient.setQueryData(userKeys.current, user),
    meta: { hasInlineError: true, invalidates: [] },
  });
}

export function useCreateReport() {
  return useMutation({ mutationFn: createReport, meta: { hasInlineError: true } });
}

export function useBlockedUsers() {
  return usePagedQuery(moderationKeys.blockedUsers, fetchBlockedUsers);
}

export function useBlockUser(userId: string) {
  return useMutation({ mutationFn: () => blockUser(userId), meta: { hasInlineError: true } });
}

export function useUnblockUser() {
  return useMutation({ mutationFn: unblockUser });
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
  return useMutation({ mutationFn: submitDecision });
}
