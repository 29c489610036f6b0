import {
  APP_SCHEME,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_PATH,
  type Language,
  type Session,
} from '@plotling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest, CodeChallengeMethod, makeRedirectUri } from 'expo-auth-session';
import { apiClient } from './api-client';
import { ApiError } from './api-error';
import { callApi } from './call-api';

const STORAGE_KEY = 'plotling.signIn';

/** Stored on the device, because the system may end the app while the user reads their mail. */
interface PendingSignIn {
  pageUrl: string;
  state: string;
  codeVerifier: string;
  language: Language;
}

function getRedirectUri(): string {
  return makeRedirectUri({ scheme: APP_SCHEME, path: OAUTH_REDIRECT_PATH });
}

function createAuthRequest({ language, state }: { language: Language; state?: string }) {
  return new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri: getRedirectUri(),
    codeChallengeMethod: CodeChallengeMethod.S256,
    extraParams: { ui_locales: language },
    state,
  });
}

async function readPendingSignIn(): Promise<PendingSignIn | null> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as PendingSignIn | null;
}

async function createPendingSignIn(language: Language): Promise<PendingSignIn> {
  const request = createAuthRequest({ language });
  const pageUrl = await request.makeAuthUrlAsync({
    authorizationEndpoint: apiClient.getUri({ url: '/auth/authorize' }),
  });
  const { state, codeVerifier = '' } = request;
  const pending = { pageUrl, state, codeVerifier, language };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pending));
  return pending;
}

export function isSignInRedirect(url: string): boolean {
  return url.startsWith(getRedirectUri());
}

/**
 * Opens the server's sign-in page, which resumes an unfinished sign-in at its code form.
 * Resolves to the redirect's URL, or to null when the user returns to the app without one.
 */
export async function openSignInPage(language: Language): Promise<string | null> {
  const stored = await readPendingSignIn();
  const pending = stored?.language === language ? stored : await createPendingSignIn(language);
  const result = await createAuthRequest(pending).promptAsync({}, { url: pending.pageUrl });
  return 'url' in result ? result.url : null;
}

/** Resolves to null when no sign-in is pending, as after an earlier call with the same URL. */
export async function exchangeRedirect(url: string): Promise<Session | null> {
  const pending = await readPendingSignIn();
  if (!pending) return null;

  const result = createAuthRequest(pending).parseReturnUrl(url);
  if (result.type !== 'success') {
    throw new ApiError('invalidAuthorizationCode', 'redirect has an error or an unexpected state');
  }
  await AsyncStorage.removeItem(STORAGE_KEY);
  const { code = '' } = result.params;
  const body = { code, codeVerifier: pending.codeVerifier, redirectUri: getRedirectUri() };
  return callApi('POST /auth/session', { body });
}
