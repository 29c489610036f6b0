import { expect, test } from 'vitest';
import { z } from 'zod';
import { compileReplySerializer } from './reply-serializer';

const serializeReply = compileReplySerializer({
  method: 'GET',
  url: '/gardens',
  schema: z.array(
    z.discriminatedUnion('access', [
      z.object({ access: z.literal('owner'), lat: z.number() }),
      z.object({ access: z.literal('locked'), owner: z.object({ name: z.string() }).nullable() }),
    ]),
  ),
});

test('a reply drops the fields that its schema does not name, at every depth', () => {
  const reply = [{ access: 'locked', lat: 51.3, owner: { name: 'Robin', email: 'r@x.example' } }];

  expect(serializeReply(reply)).toBe('[{"access":"locked","owner":{"name":"Robin"}}]');
});

test('a reply that violates its schema throws', () => {
  expect(() => serializeReply([{ access: 'owner' }])).toThrow(z.ZodError);
});
