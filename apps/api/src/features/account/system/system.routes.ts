import { z } from 'zod';
import type { RouteModule } from '../../../http/route-module';
import { pingDatabase } from './system.queries';

const probeOptions = {
  logLevel: 'warn',
  schema: { security: [], response: { 200: z.object({ status: z.literal('ok') }) } },
} as const;

export const registerSystemRoutes: RouteModule = (router, context) => {
  router.get('/health', probeOptions, () => ({ status: 'ok' as const }));

  router.get('/ready', probeOptions, async () => {
    await pingDatabase(context.database);
    return { status: 'ok' as const };
  });

  router.get('/openapi.json', { schema: { security: [] } }, () => router.swagger());
};
