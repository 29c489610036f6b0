import { randomUUID } from 'node:crypto';
import { allowWithoutSession, expectAnyUser, isAnyone, type Expectations } from '../expectation';

export const expectations: Expectations = {
  'GET /about': { status: allowWithoutSession(isAnyone) },
  'GET /privacy': { status: allowWithoutSession(isAnyone) },
  // The reply is compressed, so test/account searches its entries for leaks.
  'GET /me/export': expectAnyUser(),
  'DELETE /me': expectAnyUser(async ({ server }) => ({ token: (await server.signIn()).token })),
  'GET /delete-account': { status: allowWithoutSession(isAnyone) },
  'POST /delete-account': {
    status: allowWithoutSession(isAnyone),
    prepareRequest: () => ({
      body: new URLSearchParams({ email: `${randomUUID()}@plotling.example` }),
    }),
  },
  // No role can skip the e-mail code.
  'POST /delete-account/confirm': {
    status: () => 400,
    prepareRequest: () => ({
      body: new URLSearchParams({ email: '', codeId: randomUUID(), code: '000000' }),
    }),
  },
};
