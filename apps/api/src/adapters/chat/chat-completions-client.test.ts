import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createChatCompletionsClient } from './chat-completions-client';

async function captureRequest(options?) {
  let received;
  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', ({ headers, body }) => {
    received = { headers, body };
    return { choices: [{ finish_reason: 'stop', message: { content: '{}' } }] };
  });
  const client = createChatCompletionsClient(
    await server.listen({ host: '127.0.0.1', port: 0 }),
    options,
  );
  onTestFinished(() => server.close());

  const request = { instructions: '', input: '', schemaName: 'reply', replySchema: z.object({}) };
  await client.generateReply(request, new AbortController().signal);
  return received;
}

test('sends the API key as a Bearer token', async () => {
  const { headers } = await captureRequest({ apiKey: 'secret' });

  expect(headers.authorization).toBe('Bearer secret');
});

test('turns reasoning off without reasoning_effort', async () => {
  const { body } = await captureRequest();

  expect(body).not.toHaveProperty('reasoning_effort');
  expect(body).toMatchObject({
    chat_template_kwargs: { enable_thinking: false },
    reasoning: { effort: 'none' },
  });
});
