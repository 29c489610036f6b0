import type { TestServer } from '../support/test-server';
import type { Expectations } from './expectation';

const expectationFiles = import.meta.glob('./expectations/*.ts', {
  eager: true,
  import: 'expectations',
});
export const expectations: Expectations = Object.assign({}, ...Object.values(expectationFiles));

/** The OpenAPI operations by method and path, such as `GET /plants/{id}`. */
export async function getOperationsByRoute(server: TestServer) {
  const { paths } = await server.anonymous.get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

/** A plain object as `body` is sent as JSON. */
export function fetchRoute(server: TestServer, route: string, request): Promise<Response> {
  const { params, query, body, token, headers, signal } = request;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const isJson = body?.constructor === Object;

  return fetch(`${server.apiUrl}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
    redirect: 'manual',
    signal,
  });
}
