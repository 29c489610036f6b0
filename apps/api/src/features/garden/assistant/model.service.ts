import type { ChatModel, ChatRequest } from '../../../adapters/chat/chat-model';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';

const ASSISTANT_LIMIT: RateLimit = { name: 'assistant', maxRequests: 60, windowSeconds: 600 };

/** Throws unless the assistant is configured and the user is within its rate limit. */
export async function admitRequest(context: AppContext, actor: Actor): Promise<ChatModel> {
  const { chatModel } = context.adapters;
  if (!chatModel) throw new ApiError('assistantNotConfigured', 'CHAT_URL is not set');
  await enforceRateLimit(context, ASSISTANT_LIMIT, actor.userId);
  return chatModel;
}

/** Calls the chat model under the rate limit and the timeout. Call it outside transactions. */
export async function requestModelReply<Reply extends { refusal: boolean }>(
  context: AppContext,
  actor: Actor,
  request: ChatRequest<Reply>,
): Promise<Reply> {
  const chatModel = await admitRequest(context, actor);
  const signal = AbortSignal.timeout(context.settings.ANALYSIS_TIMEOUT_MS);
  const reply = await chatModel.generateReply(request, signal).catch((cause: unknown) => {
    throw new ApiError('analysisFailed', 'the chat model gave no usable reply', { cause });
  });
  if (reply.refusal) throw new ApiError('analysisFailed', 'the chat model refused the request');
  return reply;
}
