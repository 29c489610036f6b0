import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  SECOND_OPINION_SCHEMA_NAME,
  type ModelAnswer,
  type ModelOpinion,
} from '../../../apps/api/src/features/garden/assistant/model-reply';
import type { PromptInput } from '../../../apps/api/src/features/garden/assistant/prompt';

const MAX_BODY_BYTES = 10 * 1024 * 1024;

const requestSchema = z.object({
  messages: z.array(
    z.object({ role: z.string(), content: z.union([z.string(), z.array(z.unknown())]) }),
  ),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({ name: z.string() }),
  }),
});
export type CompletionRequest = z.infer<typeof requestSchema>;

export interface CompletionResponse {
  status: number;
  body: unknown;
}

/** A test replaces `respond` to script the model. */
export interface ChatStandIn {
  respond(request: CompletionRequest): CompletionResponse | Promise<CompletionResponse>;
}

const ENGLISH_TEXTS = {
  advice: 'This is the development stand-in, not a language model.',
  task: 'Inspect the leaves',
};
const TEXTS_BY_LANGUAGE_NAME: Record<string, typeof ENGLISH_TEXTS> = {
  English: ENGLISH_TEXTS,
  German: {
    advice: 'Hier antwortet der Entwicklungsersatz, kein Sprachmodell.',
    task: 'Blätter kontrollieren',
  },
  French: {
    advice: 'Ceci est le substitut de développement, pas un modèle de langage.',
    task: 'Inspecter les feuilles',
  },
  Polish: {
    advice: 'To jest zamiennik deweloperski, a nie model językowy.',
    task: 'Sprawdź liście',
  },
};

export function createCompletion(
  reply: object | string,
  finishReason = 'stop',
): CompletionResponse {
  const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  return { status: 200, body: { object: 'chat.completion', model: 'stand-in', choices: [choice] } };
}

/** Serves the chat-completions protocol. Its advice says that it is a stand-in. */
export function registerChatStandIn(app: FastifyInstance): ChatStandIn {
  const standIn: ChatStandIn = { respond: (request) => createCompletion(createReply(request)) };
  app.post('/v1/chat/completions', { bodyLimit: MAX_BODY_BYTES }, async (request, reply) => {
    const { status, body } = await standIn.respond(requestSchema.parse(request.body));
    return reply.status(status).send(body);
  });
  return standIn;
}

function createReply(request: CompletionRequest): ModelAnswer | ModelOpinion {
  if (request.response_format.json_schema.name === SECOND_OPINION_SCHEMA_NAME) {
    return { refusal: false, scientificName: 'Development stand-in' };
  }
  return createAnswer(JSON.parse(String(request.messages.at(-1)?.content)) as PromptInput);
}

function createAnswer({ language, plants }: PromptInput): ModelAnswer {
  const texts = TEXTS_BY_LANGUAGE_NAME[language] ?? ENGLISH_TEXTS;
  const task = plants[0]?.countInGarden ? { title: texts.task, dueInDays: 1 } : null;
  return { refusal: false, advice: texts.advice, task };
}
