import {
  APP_SCHEME,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_PATH,
  type ConfirmEmailInput,
  type EmailCodeReceipt,
  type Language,
  type Session,
} from '@plotling/contract';
import { AuthRequest, CodeChallengeMethod, makeRedirectUri } from 'expo-auth-session';
import { apiClient } from './api-client';
import { ApiError } from './api-error';
import { callApi } from './call-api';

/** Opens the server's sign-in page. Resolves to null when the user closes it. */
export async function requestSession(language: Language): Promise<Session | null> {
  const redirectUri = makeRedirectUri({ scheme: APP_SCHEME, path: OAUTH_REDIRECT_PATH });
  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri,
    codeChallengeMethod: CodeChallengeMethod.S256,
    extraParams: { ui_locales: language },
  });

  const result = await request.promptAsync({
    authorizationEndpoint: apiClient.getUri({ url: '/auth/authorize' }),
  });
  if (result.type === 'error') {
    throw new ApiError('invalidAuthorizationCode', `authorization failed: ${result.error?.code}`);
  }
  if (result.type !== 'success') return null;

  const { code = '' } = result.params;
  const body = { code, codeVerifier: request.codeVerifier ?? '', redirectUri };
  return callApi('POST /auth/session', { body });
}

export async function revokeSession(token: string): Promise<void> {
  await callApi('POST /auth/logout', { headers: { Authorization: `Bearer ${token}` } });
}

export async function revokeSessionByHash(tokenHash: string): Promise<void> {
  await callApi('POST /auth/revocations', { body: { tokenHash } });
}

export async function revokeOtherSessions(): Promise<void> {
  await callApi('DELETE /me/other-sessions');
}

export function requestEmailCode(email: string): Promise<EmailCodeReceipt> {
  return callApi('POST /me/email-codes', { body: { email } });
}

export async function confirmEmail(input: ConfirmEmailInput): Promise<void> {
  await callApi('PUT /me/email', { body: input });
}
