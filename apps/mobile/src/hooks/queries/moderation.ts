import type { ReportState, Suspension } from '@plotling/contract';
import { useQueryClient } from '@tanstack/react-query';
import {
  acceptRules,
  blockUser,
  createReport,
  fetchBlockedUsers,
  fetchModerationActions,
  fetchReportedItems,
  fetchSuspendedUsers,
  reinstateUser,
  submitDecision,
  suspendUser,
  unblockUser,
} from '../../services/moderation';
import { usePagedQuery } from '../usePagedQuery';
import { userKeys } from './user';
import { useAppMutation } from '../useAppMutation';
import { COMMUNITY_QUERIES } from './query-groups';
import { useLiveInvalidation } from '../useLiveInvalidation';
import { i18n } from '../../locales/i18n';
import { showToast } from '../../utils/toasts';

const moderationKeys = {
  blockedUsers: ['blocks'] as const,
  reportedItems: (state: ReportState) => ['moderation', 'items', state] as const,
  suspendedUsers: ['moderation', 'suspensions'] as const,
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

/** Keeps every list of the moderation screen up to date. */
export function useLiveModeration(): void {
  useLiveInvalidation(null, ['moderation'], (event) => event.type === 'moderationChanged');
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
    // The live queue may unmount the card before its own callback could run.
    onSuccess: (_result, { action }) => {
      if (action === 'restore') showToast(i18n.t('moderation:queue.allowed'));
    },
    invalidates: ['moderation', ...COMMUNITY_QUERIES],
  });
}

export function useSuspendedUsers() {
  return usePagedQuery(moderationKeys.suspendedUsers, fetchSuspendedUsers);
}

export function useSuspendUser(userId: string) {
  return useAppMutation({
    mutationFn: (suspension: Suspension) => suspendUser(userId, suspension),
    invalidates: ['moderation', ...COMMUNITY_QUERIES],
    hasInlineError: true,
  });
}

export function useReinstateUser(userId: string) {
  return useAppMutation({
    mutationFn: () => reinstateUser(userId),
    invalidates: ['moderation', ...COMMUNITY_QUERIES],
  });
}
