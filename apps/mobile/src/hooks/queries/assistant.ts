import type { QuestionInput } from '@plotling/contract';
import { useMutationState, useQuery } from '@tanstack/react-query';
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
import { useAppMutation } from '../useAppMutation';
import { TASK_QUERIES } from './query-groups';

const assistantKeys = {
  overview: (plantId?: string) => ['assistantOverview', plantId] as const,
  messages: ['chatMessages'] as const,
};

const QUESTION_MUTATION_KEY = ['sendQuestion'];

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
  return useAppMutation({
    mutationKey: QUESTION_MUTATION_KEY,
    mutationFn: sendQuestion,
    onSuccess: async (answer) => {
      await refetchMessages();
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
    hasInlineError: true,
    invalidates: [],
  });
}

/** The latest question's state, which outlives the screen that sent it. */
export function useLatestQuestion() {
  const state = useMutationState({ filters: { mutationKey: QUESTION_MUTATION_KEY } }).at(-1);
  const isPending = state?.status === 'pending';
  return {
    isPending,
    pendingText: isPending ? (state.variables as QuestionInput).text : undefined,
    error: state?.error ?? null,
  };
}

export function useClearChat() {
  return useAppMutation({
    mutationFn: deleteChatMessages,
    invalidates: [assistantKeys.messages],
  });
}

export function useAddSuggestedTask() {
  return useAppMutation({
    mutationFn: addSuggestedTask,
    onSuccess: refetchMessages,
    invalidates: TASK_QUERIES,
  });
}

export function useSecondOpinion() {
  return useAppMutation({
    mutationFn: requestSecondOpinion,
    hasInlineError: true,
    invalidates: [],
  });
}
