import { APP_VERSION_HEADER, LIMITS } from '@plotling/contract';
import { create, isAxiosError } from 'axios';
import { useAppVersionStore } from '../stores/app-version-store';
import { usePreferencesStore } from '../stores/preferences-store';
import { useSessionStore } from '../stores/session-store';
import type { DeviceServices } from '../types/device-services';
import { convertAxiosError } from './api-error';

/** Every request rejects with an `ApiError`. */
export const apiClient = create({
  timeout: LIMITS.requestTimeoutMs,
  transitional: { clarifyTimeoutError: true },
});

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

/** The URL and headers with which `FileExporter` downloads an API path that needs the session. */
export function createAuthorizedRequest(path: string) {
  return {
    url: apiClient.getUri({ url: path }),
    headers: { Authorization: getAuthorizationHeader() ?? '' },
  };
}

export function configureApiClient(
  { apiUrl, appRelease }: DeviceServices,
  onUnauthorized: () => Promise<void>,
): void {
  apiClient.defaults.baseURL = apiUrl;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    config.headers['Accept-Language'] = usePreferencesStore.getState().language;
    config.headers[APP_VERSION_HEADER] = appRelease.version;
    return config;
  });

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;

    // A late 401 for an earlier token must not end the session that replaced it.
    const sentHeader = error.config?.headers.Authorization;
    const isCurrentSession = Boolean(sentHeader) && sentHeader === getAuthorizationHeader();
    if (error.response?.status === 401 && isCurrentSession) await onUnauthorized();

    const apiError = convertAxiosError(error);
    if (apiError.code === 'appOutdated') useAppVersionStore.setState({ isOutdated: true });
    throw apiError;
  });
}
