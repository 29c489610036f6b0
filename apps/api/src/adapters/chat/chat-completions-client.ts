import OpenAI from 'openai';
import { z } from 'zod';
import type { ChatModel, ChatRequest } from './chat-model';

/** With a prompt of 2,500 tokens, this fits Ollama's default context of 4,096. */
const MAX_REPLY_TOKENS = 700;
const TEMPERATURE = 0.2;
/**
 * llama.cpp and vLLM read the first field and Ollama the second; each ignores the other.
 * Older vLLM refuses the standard `reasoning_effort: 'none'`, and older llama.cpp ignores it.
 */
const NO_REASONING_FIELDS = {
  chat_template_kwargs: { enable_thinking: false },
  reasoning: { effort: 'none' },
};

/** `baseUrl` may end in `/v1`. llama.cpp serves one model and accepts any `model` name. */
export function createChatCompletionsClient(
  baseUrl: string,
  { model = 'default', apiKey = 'unused' }: { model?: string; apiKey?: string } = {},
): ChatModel {
  // Explicit values keep the client from reading its vendor's host and account from the environment.
  const client = new OpenAI({
    baseURL: baseUrl.replace(/(\/v1)?\/*$/, '/v1'),
    apiKey,
    organization: null,
    project: null,
    maxRetries: 0,
  });

  return {
    async generateReply(request, signal) {
      const { choices } = await client.chat.completions.create(
        {
          model,
          messages: [
            { role: 'system', content: request.instructions },
            { role: 'user', content: buildUserContent(request) },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: request.schemaName, schema: z.toJSONSchema(request.replySchema) },
          },
          max_tokens: MAX_REPLY_TOKENS,
          temperature: TEMPERATURE,
          ...NO_REASONING_FIELDS,
        },
        { signal },
      );

      const [choice] = choices;
      if (choice?.finish_reason !== 'stop') {
        throw new Error(`chat completion ended with finish_reason "${choice?.finish_reason}"`);
      }
      if (choice.message.refusal) throw new Error('chat completion has a refusal');
      return request.replySchema.parse(JSON.parse(choice.message.content ?? ''));
    },
  };
}

function buildUserContent({
  input,
  jpeg,
}: ChatRequest<unknown>): OpenAI.ChatCompletionUserMessageParam['content'] {
  if (!jpeg) return input;
  return [
    { type: 'text', text: input },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
  ];
}
