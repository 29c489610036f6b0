import type { ChatRequest } from '../../../adapters/chat/chat-model';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';

const ASSISTANT_LIMIT: RateLimit = { name: 'assistant', maxRequests: 60, windowSeconds: 600 };

export function enforceAssistantLimit(context: AppContext, actor: Actor): Promise<void> {
  return enforceRateLimit(context, ASSISTANT_LIMIT, actor.userId);
}

/** Calls the chat model under the timeout. Call it outside transactions. */
export async function requestModelReply<Reply extends { refusal: boolean }>(
  context: AppContext,
  request: ChatRequest<Reply>,
): Promise<Reply> {
  const { chatModel } = context.adapters;
  if (!chatModel) throw new ApiError('assistantNotConfigured', 'CHAT_URL is not set');
  const signal = AbortSignal.timeout(context.settings.ANALYSIS_TIMEOUT_MS);
  const reply = await chatModel.generateReply(request, signal).catch((cause: unknown) => {
    throw new ApiError('analysisFailed', 'the chat model gave no usable reply', { cause });
  });
  if (reply.refusal) throw new ApiError('analysisFailed', 'the chat model refused the request');
  return reply;
}
