import { errorResponseSchema, type ErrorCode } from '@plotling/contract';
import { AxiosError } from 'axios';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'unknown';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;

  constructor(code: ApiErrorCode, message: string, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function convertAxiosError({ code, message, response }: AxiosError): ApiError {
  if (!response)
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message);

  const { data: body } = errorResponseSchema.safeParse(response.data);
  return new ApiError(body?.code ?? 'unknown', body?.message ?? message, response.status);
}

/** For the `catch` of a call to a model: a timeout there counts as a failed analysis. */
export function throwAnalysisError(error: unknown): never {
  if (getErrorCode(error) === 'timeout') throw new ApiError('analysisFailed', 'analysis timed out');
  throw error;
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** No response arrived. */
export function isConnectionErrorCode(code: string | undefined): boolean {
  return code === 'network' || code === 'timeout';
}

/** The resource was deleted, or the user may no longer see it, so a retry cannot succeed. */
export function isUnavailableError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'notFound' || code === 'forbidden';
}

/** The server answered 4xx, so the request changed nothing. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status !== undefined && error.status < 500;
}
