import type { ApiReply, ApiRequest, ApiRoute, Page } from '@plotling/contract';
import type { AxiosRequestConfig } from 'axios';
import { apiClient } from './api-client';

interface CallOptions extends Pick<AxiosRequestConfig, 'headers' | 'signal'> {
  /** For a call that creates something. Retries must send the same key. */
  idempotencyKey?: string;
}

/** The request is optional if the route requires no part of it. */
type CallArguments<Route extends ApiRoute> =
  object extends ApiRequest<Route>
    ? [request?: ApiRequest<Route> & CallOptions]
    : [request: ApiRequest<Route> & CallOptions];

interface UntypedRequest extends CallOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

type PageItem<Route extends ApiRoute> = ApiReply<Route> extends Page<infer Item> ? Item : never;

/** Undefined requests the first page. */
export type Cursor = string | undefined;

/** Sends a request to a route of the contract. Rejects with an `ApiError`. */
export function callApi<Route extends ApiRoute>(
  route: Route,
  ...[request]: CallArguments<Route>
): Promise<ApiReply<Route>> {
  return sendRequest(route, request as UntypedRequest | undefined);
}

/** Follows `nextCursor` to the end, for lists that are read offline. */
export function fetchAllPages<Route extends ApiRoute>(
  route: Route,
  ...[request]: CallArguments<Route>
): Promise<PageItem<Route>[]> {
  return collectPages(route, request as UntypedRequest | undefined);
}

async function collectPages<Item>(route: ApiRoute, request: UntypedRequest = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await sendRequest(route, {
      ...request,
      query: { ...request.query, cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function sendRequest<Reply>(route: ApiRoute, request: UntypedRequest = {}): Promise<Reply> {
  const { params = {}, query, body, idempotencyKey, headers, signal } = request;
  const [method, pathPattern = ''] = route.split(' ');
  const hasBody = method !== 'GET' && method !== 'DELETE';

  const response = await apiClient.request<Reply>({
    method,
    url: pathPattern.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    ),
    params: query,
    // Without data, axios sends a form content type, which the server refuses.
    data: hasBody ? (body ?? {}) : undefined,
    headers: {
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      ...headers,
    },
    signal,
  });
  return response.data;
}
