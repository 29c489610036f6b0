import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { Settings } from './settings';

/** Writes JSON lines to `destination`, by default to standard output. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): FastifyBaseLogger {
  const options = {
    level,
    // URLs and database errors can carry tokens, codes and coordinates, so only the route
    // pattern and the error's own text are logged.
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: Error) => {
        const { type, message, stack } = pino.stdSerializers.err(error);
        return { type, message, stack };
      },
    },
  };
  return pino(options, destination);
}
