import { ERROR_STATUS_BY_CODE, LIMITS } from '@plotling/contract';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/connection-error';
import { ApiError } from '../lib/api-error';

const FOREIGN_KEY_VIOLATION = '23503';

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler((request) => {
    throw new ApiError('notFound', `no ${request.method} route at this path`);
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message } = reportError(error, request);
    return reply
      .status(ERROR_STATUS_BY_CODE[code])
      .type('application/json')
      .send({ code, message });
  });
}

/** Classifies `error` for the client and logs it when the server is at fault. */
export function reportError(error: FastifyError, request: FastifyRequest): ApiError {
  const apiError = toApiError(error);
  if (ERROR_STATUS_BY_CODE[apiError.code] >= 500) {
    request.log.error({ err: error }, apiError.code);
  }
  return apiError;
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('databaseUnavailable', 'the database is unreachable');
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError('notFound', 'a record that the request refers to has been deleted');
  }
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('photoTooLarge', `file exceeds ${LIMITS.photoBytes} bytes`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('bodyTooLarge', `body exceeds ${LIMITS.jsonBodyBytes} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError', 'unexpected server error');
}
