import type { FastifyInstance } from 'fastify';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { authenticateToken } from './session.service';
import { findRequestLanguage } from '../../../http/request-language';

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on public routes. */
    actor: Actor;
  }
}

/** Requires a session on every route of `scope` except those with OpenAPI's `security: []`. */
export function registerAuthentication(scope: FastifyInstance, context: AppContext): void {
  scope.decorateRequest('actor');
  scope.addHook('onRequest', async (request) => {
    const isPublicRoute = request.routeOptions.schema?.security?.length === 0;
    if (isPublicRoute) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized', 'the Authorization header has no Bearer token');
    request.actor = await authenticateToken(context, token);
    // Each of a user's phones has its own language.
    request.actor.language = findRequestLanguage(request) ?? request.actor.language;
  });
}
