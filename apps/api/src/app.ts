import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { LIMITS } from '@plotling/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ASSETS_DIRECTORY } from './assets';
import type { AppContext } from './context';
import { registerAuthentication } from './features/account/auth/authentication';
import { registerDeletedAccountHandler } from './features/overview/user-data/deleted-account';
import { routeModules } from './features/registry';
import { registerAppVersionCheck } from './http/app-version';
import { registerErrorHandlers } from './http/error-handlers';
import { compileReplySerializer } from './http/reply-serializer';

const IDLE_CHECK_INTERVAL_MS = 100;
/** A smaller reply fits into TCP's initial congestion window. */
const MIN_COMPRESSED_BYTES = 12_000;

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    loggerInstance: context.logger,
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileReplySerializer);
  registerErrorHandlers(app);

  await app.register(helmet, {
    // The sign-in form redirects to the app, which `form-action` and an opener policy would block.
    contentSecurityPolicy: { directives: { formAction: null, upgradeInsecureRequests: null } },
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(cors, {
    origin: getWebOrigins(settings.REDIRECT_URIS),
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Plotling API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await app.register(websocket, { options: { maxPayload: LIMITS.socketMessageBytes } });
  await app.register(staticFiles, { root: ASSETS_DIRECTORY, prefix: '/assets/', maxAge: '1d' });

  registerAppVersionCheck(app, settings.MINIMUM_APP_VERSION);
  await app.register(async (authenticatedScope) => {
    registerAuthentication(authenticatedScope, context);
    registerDeletedAccountHandler(authenticatedScope, context);
    for (const registerRoutes of routeModules) {
      await authenticatedScope.register(async (featureScope) => {
        await registerRoutes(featureScope.withTypeProvider<ZodTypeProvider>(), context);
      });
    }
  });
  return app;
}

/** Stops accepting requests and waits for the running ones, at most `requestTimeoutMs`. */
export async function closeApp(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at the start, so a keep-alive connection whose
  // request finishes later would delay the shutdown until its keep-alive timeout.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), LIMITS.requestTimeoutMs);
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }
}

function getWebOrigins(redirectUris: string[]): string[] {
  return redirectUris.filter((uri) => uri.startsWith('http')).map((uri) => new URL(uri).origin);
}
