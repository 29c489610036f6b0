import type { Session, User } from '@plotling/contract';
import { Image } from 'expo-image';
import { clearDrafts } from '../stores/draft-store';
import { clearPendingMedia } from '../stores/pending-media-store';
import { loadUserPreferences, unloadUserPreferences } from '../stores/preferences-store';
import { useSessionStore } from '../stores/session-store';
import type { DeviceServices, TokenStore } from '../types/device-services';
import { showErrorToast } from '../utils/toasts';
import { configureApiClient } from './api-client';
import { clearQueryCache, queryClient } from '../offline/query-client';

/** Points the API client at the server and resumes the stored session, if any. */
export async function restoreSession(services: DeviceServices): Promise<void> {
  configureApiClient(services, async () => {
    await endSession(services);
    showErrorToast('unauthorized');
  });
  useSessionStore.setState({ token: await services.tokenStore.readToken() });
}

export async function startSession(
  tokenStore: TokenStore,
  { token, user }: Session,
): Promise<void> {
  // A restored backup holds another session's cache without its token.
  await clearQueryCache();
  await tokenStore.writeToken(token);
  loadUserPreferences(user);
  useSessionStore.setState({ token });
}

export async function endSession({ tokenStore, fileExporter }: DeviceServices): Promise<void> {
  useSessionStore.setState({ token: null });
  unloadUserPreferences(queryClient.getQueryData<User>(['user'])?.id);
  clearDrafts();
  clearPendingMedia();
  await Promise.all([
    tokenStore.deleteToken(),
    clearQueryCache(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
  fileExporter.clearCache();
}
