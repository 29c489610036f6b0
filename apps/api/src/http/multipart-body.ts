import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from '../lib/api-error';

/** A `preValidation` hook that sets `request.body` to the form's fields, with files as buffers. */
export async function parseMultipartBody(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // An exceeded limit has a status code; a syntax error or a truncated upload has none.
    const { statusCode, message } = error as FastifyError;
    throw statusCode
      ? error
      : new ApiError('invalidRequest', `malformed multipart body: ${message}`);
  }
  request.body = Object.fromEntries(fields);
}
