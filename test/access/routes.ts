/// <reference lib="es2024.string" />
import { readdir } from 'node:fs/promises';
import type { TestServer } from '../support/test-server';
import type { Expectations, RouteRequest } from './expectation';

type OpenApiPaths = Record<string, Record<string, object>>;

export const expectations: Expectations = {};
for (const fileName of await readdir(`${import.meta.dirname}/expectations`)) {
  const module = await import(`${import.meta.dirname}/expectations/${fileName}`);
  Object.assign(expectations, module.expectations);
}

/** The OpenAPI operations by method and path, such as `GET /plants/{id}`. */
export async function getOperationsByRoute(server: TestServer) {
  const { paths } = await server.anonymous.get<{ paths: OpenApiPaths }>('/openapi.json');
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
export function fetchRoute(
  server: Pick<TestServer, 'apiUrl'>,
  route: string,
  request: RouteRequest & { headers?: Record<string, string>; signal?: AbortSignal },
): Promise<Response> {
  const { params = {}, query, body, token, headers, signal } = request;
  const [method, pattern = ''] = route.split(' ');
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
    body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
    redirect: 'manual',
    signal,
  });
}
