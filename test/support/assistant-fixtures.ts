import type { AnswerMessage, ChatMessage, Page } from '@plotling/contract';
import { vi } from 'vitest';
import type { ModelAnswer } from '../../apps/api/src/features/garden/assistant/model-reply';
import type { ApiClient } from '../../dev/server/api-client';
import { createCompletion, type ChatStandIn } from '../../dev/server/stand-ins/chat-server';
import type { TestServer } from './test-server';

const EMPTY_ANSWER: ModelAnswer = { refusal: false, advice: '', task: null };
const VALID_ANSWER = { ...EMPTY_ANSWER, advice: 'Add compost to the bed.' };

/** Each way in which a model server fails, as a replacement for the stand-in's `respond`. */
export const MODEL_FAILURES: Record<string, ChatStandIn['respond']> = {
  'a timeout': () => new Promise(() => {}),
  'a refusal': () => createCompletion({ ...VALID_ANSWER, refusal: true }),
  'a truncated reply': () => createCompletion(VALID_ANSWER, 'length'),
  'broken JSON': () => createCompletion('{"refusal": false, "advice": "'),
  'a 503': () => ({ status: 503, body: { error: { message: 'Loading model' } } }),
};

export function askAssistant(client: ApiClient, text: string, plantId?: string) {
  return client.post<AnswerMessage>('/assistant', { text, plantId });
}

export async function listChatMessages(client: ApiClient): Promise<ChatMessage[]> {
  return (await client.get<Page<ChatMessage>>('/assistant/messages')).items;
}

export function scriptModelReply(server: TestServer, reply: object) {
  return vi.spyOn(server.chatStandIn, 'respond').mockReturnValue(createCompletion(reply));
}

export function scriptModelAnswer(server: TestServer, answer: Partial<ModelAnswer>) {
  return scriptModelReply(server, { ...EMPTY_ANSWER, ...answer });
}
