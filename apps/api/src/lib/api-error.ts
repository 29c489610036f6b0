import type { ErrorCode } from '@plotling/contract';

/** A failure that is sent to the client as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Also used for a record that the actor may not see, so that its existence does not leak. */
export function createNotFoundError(recordType: string, id: string): ApiError {
  return new ApiError('notFound', `${recordType} ${id} not found`);
}

export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'the account has been deleted');
}
