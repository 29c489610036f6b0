import { errorResponseSchema, type ErrorCode, type Photo } from '@plotling/contract';

export class ApiResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Each method resolves to the reply's JSON and rejects with `ApiResponseError` on a failure. */
export function createApiClient(apiUrl: string, token?: string, sendRequest = fetch) {
  function createMethod(method: string) {
    return async <Reply>(
      path: string,
      body?: unknown,
      extraHeaders: Record<string, string> = {},
    ) => {
      const headers = new Headers(extraHeaders);
      if (token) headers.set('authorization', `Bearer ${token}`);
      const isForm = body instanceof FormData;
      if (body !== undefined && !isForm) headers.set('content-type', 'application/json');

      const response = await sendRequest(apiUrl + path, {
        method,
        headers,
        body: isForm ? body : JSON.stringify(body),
      });
      if (!response.ok) {
        const { code, message } = errorResponseSchema.parse(await response.json());
        throw new ApiResponseError(response.status, code, `${method} ${path}: ${message}`);
      }
      return (response.status === 204 ? undefined : await response.json()) as Reply;
    };
  }

  const post = createMethod('POST');
  return {
    get: createMethod('GET'),
    post,
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    uploadPhoto: (image: Buffer, fields: Record<string, string> = {}): Promise<Photo> => {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(image)]), 'photo');
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      return post('/media', form);
    },
  };
}
