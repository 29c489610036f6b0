import { LIMITS, type Page } from '@plotling/contract';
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

/** Request config for a call that creates something. Retries must send the same key. */
export function createIdempotentConfig(idempotencyKey: string) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Null requests the first page. */
export type Cursor = string | null;

export async function fetchPage<Item>(path: string, params: object): Promise<Page<Item>> {
  return (await apiClient.get<Page<Item>>(path, { params })).data;
}

/** Follows `nextCursor` to the end, for lists that are read offline. */
export async function fetchAllPages<Item>(path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const page: Page<Item> = await fetchPage(path, { ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
