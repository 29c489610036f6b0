import { addAbortListener } from 'node:events';
import { LIMITS } from '@plotling/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../lib/api-error';
import { createCloseSignal } from './close-signal';

/**
 * A `preValidation` hook that sets `request.body` to the form's fields, with files as buffers.
 * The request holds a slot of the upload queue from before its body is read until its reply.
 */
export function createMultipartParser({ requestQueues }: AppContext) {
  return async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const signal = createCloseSignal(reply);
    const { userId } = request.actor;
    const releaseSlot = await requestQueues.uploads.acquireSlot({ userId, signal });
    addAbortListener(signal, releaseSlot);
    await parseMultipartBody(request);
  };
}

async function parseMultipartBody(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  // A stalled upload must not keep its slot in the queue.
  const timeoutTimer = setTimeout(() => request.raw.destroy(), LIMITS.requestTimeoutMs);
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
  } finally {
    clearTimeout(timeoutTimer);
  }
  request.body = Object.fromEntries(fields);
}
