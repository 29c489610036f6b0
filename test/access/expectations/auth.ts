import { randomUUID } from 'node:crypto';
import type { EmailCodeReceipt } from '@plotling/contract';
import {
  APP_REDIRECT_URI,
  createSignInFlow,
  readEmailCode,
} from '../../../dev/server/sign-in-client';
import { allowWithoutSession, expectAnyUser, isAnyone, type Expectations } from '../expectation';
import { type Scenario } from '../scenario';

const createEmail = () => `${randomUUID()}@plotling.example`;

function getSignInQuery({ server }: Scenario) {
  return Object.fromEntries(new URL(createSignInFlow(server).pageUrl).searchParams);
}

export const expectations: Expectations = {
  'GET /auth/authorize': {
    status: allowWithoutSession(isAnyone),
    prepareRequest: (scenario) => ({ query: getSignInQuery(scenario) }),
  },
  'POST /auth/authorize': {
    status: allowWithoutSession(isAnyone),
    prepareRequest: (scenario) => ({
      query: getSignInQuery(scenario),
      body: new URLSearchParams({ email: createEmail() }),
    }),
  },
  // No role can skip the e-mail code or the authorization code.
  'POST /auth/verify': {
    status: () => 400,
    prepareRequest: (scenario) => ({
      query: getSignInQuery(scenario),
      body: new URLSearchParams({ email: createEmail(), codeId: randomUUID(), code: '000000' }),
    }),
  },
  'POST /auth/session': {
    status: () => 400,
    prepareRequest: () => ({
      body: { code: 'unknown', codeVerifier: 'v'.repeat(43), redirectUri: APP_REDIRECT_URI },
    }),
  },
  'POST /auth/logout': expectAnyUser(async ({ server }, caller) => ({
    token: (await server.signIn(caller.email)).token,
  })),
  'POST /auth/revocations': {
    status: allowWithoutSession(isAnyone),
    prepareRequest: () => ({ body: { tokenHash: '0'.repeat(64) } }),
  },
  // These two use a new account, since they would end or rename the one that other cases share.
  'DELETE /me/other-sessions': expectAnyUser(async ({ server }) => ({
    token: (await server.signIn(createEmail())).token,
  })),
  'PUT /me/email': expectAnyUser(async ({ server }) => {
    const user = await server.signIn(createEmail());
    const { codeId, email } = await user.post<EmailCodeReceipt>('/me/email-codes', {
      email: createEmail(),
    });
    return { token: user.token, body: { codeId, code: await readEmailCode(server, email) } };
  }),
  'POST /me/email-codes': expectAnyUser(() => ({ body: { email: createEmail() } })),
};
