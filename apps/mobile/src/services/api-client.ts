import { LIMITS } from '@plotling/contract';
import { create, isAxiosError } from 'axios';
import { useSessionStore } from '../stores/session-store';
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

export function configureApiClient(apiUrl: string, onUnauthorized: () => Promise<void>): void {
  apiClient.defaults.baseURL = apiUrl;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  });

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error)) throw error;

    // A late 401 for an earlier token must not end the session that replaced it.
    const sentHeader = error.config?.headers.Authorization;
    const isCurrentSession = Boolean(sentHeader) && sentHeader === getAuthorizationHeader();
    if (error.response?.status === 401 && isCurrentSession) await onUnauthorized();

    throw convertAxiosError(error);
  });
}
