import { clientMessageSchema, LIMITS, SOCKET_CLOSE_CODES } from '@plotling/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suite-server';
import { connectSocket, openSocket } from '../support/test-socket';
import { RUN_OPTIONS, valueArbitrary } from './arbitraries';

// RFC 6455 close codes.
const INVALID_UTF8 = 1007;
const MESSAGE_TOO_BIG = 1009;

const server = await startSuiteServer();
const user = await server.signIn();
const runOptions = { ...RUN_OPTIONS, numRuns: RUN_OPTIONS.numRuns * 5 };

const invalidFrameArbitrary = fc.oneof(
  fc.uint8Array(),
  fc.json(),
  fc
    .record({
      type: fc.constantFrom('authenticate', 'subscribe', 'unsubscribe', 'constructor'),
      token: valueArbitrary,
      channel: valueArbitrary,
    })
    .filter((message) => !clientMessageSchema.safeParse(message).success)
    .map((message) => JSON.stringify(message)),
);

describe.each([
  ['before authentication', () => openSocket(server.apiUrl)],
  ['after authentication', () => connectSocket(server, user)],
])('%s', (_state, createClient) => {
  test('a malformed frame closes the socket with a client error', async () => {
    const expectedCodes = [SOCKET_CLOSE_CODES.invalidMessage, INVALID_UTF8, MESSAGE_TOO_BIG];

    await fc.assert(
      fc.asyncProperty(invalidFrameArbitrary, fc.boolean(), async (frame, binary) => {
        const client = await createClient();
        client.socket.send(frame, { binary });
        expect(await client.closeCode).toBeOneOf(expectedCodes);
      }),
      runOptions,
    );
  });

  test('an oversized frame closes the socket', async () => {
    const client = await createClient();

    client.socket.send('x'.repeat(LIMITS.socketMessageBytes + 1));

    expect(await client.closeCode).toBe(MESSAGE_TOO_BIG);
  });
});

test('any unknown token closes the socket as unauthorized', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (token) => {
      const client = await openSocket(server.apiUrl);
      client.sendMessage({ type: 'authenticate', token });
      expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
    }),
    { ...runOptions, examples: [['a\u0000b'], ['a\ud800b']] },
  );
});
