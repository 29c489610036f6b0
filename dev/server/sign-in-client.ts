import {
  APP_SCHEME,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_PATH,
  sessionSchema,
  type Session,
} from '@plotling/contract';
import { generateToken, hashToken } from '../../apps/api/src/lib/secrets';
import type { InboxMessage } from './stand-ins/mail-inbox';

export const APP_REDIRECT_URI = `${APP_SCHEME}://${OAUTH_REDIRECT_PATH}`;

export interface StackUrls {
  apiUrl: string;
  standInUrl: string;
}

/** The steps of the real sign-in, as the app and its browser perform them. */
export function createSignInFlow(
  { apiUrl }: StackUrls,
  queryOverrides: Record<string, string> = {},
) {
  const codeVerifier = generateToken();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: APP_REDIRECT_URI,
    code_challenge: hashToken(codeVerifier),
    code_challenge_method: 'S256',
    state: generateToken(),
    ...queryOverrides,
  }).toString();
  let hiddenFields = { email: '', codeId: '' };

  async function submitForm(path: string, fields: Record<string, string>) {
    const response = await fetch(`${apiUrl}${path}?${query}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
    const location = response.headers.get('location');
    const authorizationCode = location && new URL(location).searchParams.get('code');
    return { status: response.status, page: await response.text(), location, authorizationCode };
  }

  return {
    codeVerifier,
    pageUrl: `${apiUrl}/auth/authorize?${query}`,
    async submitEmail(email: string) {
      const result = await submitForm('/auth/authorize', { email });
      hiddenFields = { email, codeId: /name="codeId" value="(.+?)"/.exec(result.page)?.[1] ?? '' };
      return result;
    },
    submitCode: (code: string) => submitForm('/auth/verify', { ...hiddenFields, code }),
    exchangeCode: (code: string | null, bodyOverrides: Record<string, string> = {}) =>
      fetch(`${apiUrl}/auth/session`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          code,
          codeVerifier,
          redirectUri: APP_REDIRECT_URI,
          ...bodyOverrides,
        }),
      }),
  };
}

export async function readEmailCode({ standInUrl }: StackUrls, email: string): Promise<string> {
  const response = await fetch(`${standInUrl}/inbox`);
  const messages = (await response.json()) as InboxMessage[];
  const newestMessage = messages.find((message) => message.to === email.trim().toLowerCase());
  const code = newestMessage?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`the dev inbox has no code for ${email}`);
  return code;
}

export async function signInByEmail(stack: StackUrls, email: string): Promise<Session> {
  const flow = createSignInFlow(stack);
  const { status } = await flow.submitEmail(email);
  if (status !== 200) throw new Error(`requesting a code for ${email} gave HTTP ${status}`);
  const { authorizationCode } = await flow.submitCode(await readEmailCode(stack, email));
  const response = await flow.exchangeCode(authorizationCode);
  return sessionSchema.parse(await response.json());
}
