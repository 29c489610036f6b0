import { noContentSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { deleteAccount } from './deletion.service';
import { openExport } from './export.service';

export const registerAccountRoutes: RouteModule = (router, context) => {
  // A HEAD request would generate the whole archive and discard it.
  router.get('/me/export', { exposeHeadRoute: false }, async (request, reply) => {
    const archive = await openExport(context, request.actor.userId);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="plotling-export.zip"')
      .header('cache-control', 'no-store')
      .send(archive);
  });

  router.delete(
    '/me',
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, request.actor.userId);
      return reply.status(204).send();
    },
  );
};
