import type { RouteRequest } from './expectation';

/** `route` is a method and an OpenAPI path, such as `GET /plants/{id}`. */
export async function sendRouteRequest(
  apiUrl: string,
  route: string,
  { params = {}, query, body, token }: RouteRequest,
) {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(params[name])));
  const isJson = body?.constructor === Object;
  const headers = new Headers(isJson ? { 'content-type': 'application/json' } : {});
  if (token) headers.set('authorization', `Bearer ${token}`);

  const response = await fetch(`${apiUrl}${path}?${new URLSearchParams(query)}`, {
    method,
    headers,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
  });
  return { status: response.ok ? 'success' : response.status, text: await response.text() };
}
