import type {
  AnswerMessage,
  AssistantOverview,
  ChatMessage,
  Page,
  QuestionInput,
  SecondOpinion,
  Task,
} from '@plotling/contract';
import { apiClient, createIdempotentConfig, fetchPage, type Cursor } from './api-client';
import { throwAnalysisError } from './api-error';

export async function fetchAssistantOverview(plantId?: string): Promise<AssistantOverview> {
  return (await apiClient.get<AssistantOverview>('/assistant', { params: { plantId } })).data;
}

export function fetchChatMessages(cursor: Cursor): Promise<Page<ChatMessage>> {
  return fetchPage('/assistant/messages', { cursor });
}

export async function sendQuestion({
  idempotencyKey,
  ...input
}: QuestionInput & { idempotencyKey: string }): Promise<AnswerMessage> {
  const config = createIdempotentConfig(idempotencyKey);
  return (
    await apiClient.post<AnswerMessage>('/assistant', input, config).catch(throwAnalysisError)
  ).data;
}

export async function deleteChatMessages(): Promise<void> {
  await apiClient.delete('/assistant/messages');
}

export async function addSuggestedTask(answerId: string): Promise<Task> {
  return (await apiClient.post<Task>(`/assistant/messages/${answerId}/task`, {})).data;
}

export async function requestSecondOpinion(photoId: string): Promise<SecondOpinion> {
  const request = apiClient.post<SecondOpinion>('/assistant/second-opinion', { photoId });
  return (await request.catch(throwAnalysisError)).data;
}
