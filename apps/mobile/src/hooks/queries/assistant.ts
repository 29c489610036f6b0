import { useMutation, useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import {
  addSuggestedTask,
  deleteChatMessages,
  fetchAssistantOverview,
  fetchChatMessages,
  requestSecondOpinion,
  sendQuestion,
} from '../../services/assistant';
import { queryClient, TRANSIENT_QUERY_OPTIONS } from '../../offline/query-client';
import { usePagedQuery } from '../usePagedQuery';

const assistantKeys = {
  overview: (plantId?: string) => ['assistant', 'overview', plantId] as const,
  messages: ['assistant', 'messages'] as const,
};

/** As a mutation's `onSuccess`, this keeps it pending until the thread shows the change. */
function refetchMessages(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: assistantKeys.messages });
}

export function useAssistantOverview(plantId?: string) {
  return useQuery({
    queryKey: assistantKeys.overview(plantId),
    queryFn: () => fetchAssistantOverview(plantId),
    ...TRANSIENT_QUERY_OPTIONS,
  });
}

export function useChatMessages() {
  return usePagedQuery(assistantKeys.messages, fetchChatMessages);
}

export function useSendQuestion() {
  return useMutation({
    mutationFn: sendQuestion,
    onSuccess: async (answer) => {
      await refetchMessages();
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
    meta: { hasInlineError: true, invalidates: [] },
  });
}

export function useClearChat() {
  return useMutation({
    mutationFn: deleteChatMessages,
    meta: { invalidates: [assistantKeys.messages] },
  });
}

export function useAddSuggestedTask() {
  return useMutation({ mutationFn: addSuggestedTask, onSuccess: refetchMessages });
}

export function useSecondOpinion() {
  return useMutation({
    mutationFn: requestSecondOpinion,
    meta: { hasInlineError: true, invalidates: [] },
  });
}
