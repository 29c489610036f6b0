import type { FastifyReply } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../lib/api-error';

/**
 * Aborts when the reply has been sent or the client has disconnected. Fastify's `request.signal`
 * follows the request stream, which already closes when the body has been read.
 */
export function createCloseSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abortRequest = () =>
    controller.abort(new ApiError('invalidRequest', 'the client disconnected'));
  if (response.destroyed) abortRequest();
  else response.once('close', abortRequest);
  return controller.signal;
}

export function addCloseSignal(context: AppContext, reply: FastifyReply): AppContext {
  return { ...context, closeSignal: createCloseSignal(reply) };
}
