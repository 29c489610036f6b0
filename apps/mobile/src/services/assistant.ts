import type {
  AnswerMessage,
  AssistantOverview,
  ChatMessage,
  Page,
  QuestionInput,
  SecondOpinion,
  Task,
} from '@plotling/contract';
import { throwAnalysisError } from './api-error';
import { callApi, type Cursor } from './call-api';

export function fetchAssistantOverview(plantId?: string): Promise<AssistantOverview> {
  return callApi('GET /assistant', { query: { plantId } });
}

export function fetchChatMessages(cursor: Cursor): Promise<Page<ChatMessage>> {
  return callApi('GET /assistant/messages', { query: { cursor } });
}

export function sendQuestion({
  idempotencyKey,
  ...input
}: QuestionInput & { idempotencyKey: string }): Promise<AnswerMessage> {
  return callApi('POST /assistant', { body: input, idempotencyKey }).catch(throwAnalysisError);
}

export async function deleteChatMessages(): Promise<void> {
  await callApi('DELETE /assistant/messages');
}

export function addSuggestedTask(answerId: string): Promise<Task> {
  return callApi('POST /assistant/messages/:id/task', { params: { id: answerId } });
}

export function requestSecondOpinion(photoId: string): Promise<SecondOpinion> {
  const request = callApi('POST /assistant/second-opinion', { body: { photoId } });
  return request.catch(throwAnalysisError);
}
