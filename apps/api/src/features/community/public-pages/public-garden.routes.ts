import { ERROR_STATUS_BY_CODE, idParamsSchema } from '@plotling/contract';
import type { FastifyError } from 'fastify';
import { reportError } from '../../../http/error-handlers';
import { getPageLanguage } from '../../../http/page-language';
import type { RouteModule } from '../../../http/route-module';
import { sendWebPage } from '../../../http/web-page';
import { renderErrorPage, renderGardenPage } from './public-garden.pages';
import { getPublicGardenView, openPublicCover } from './public-garden.service';

export const registerPublicGardenRoutes: RouteModule = (router, context) => {
  const schema = { security: [], params: idParamsSchema };

  router.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = ERROR_STATUS_BY_CODE[reportError(error, request).code];
    const language = getPageLanguage(request);
    const page = renderErrorPage(language, status < 500 ? 'notFound' : 'failure');
    return sendWebPage(reply.status(status), page);
  });

  router.get('/g/:id', { schema }, async (request, reply) =>
    sendWebPage(reply, renderGardenPage(await getPublicGardenView(context, request.params.id))),
  );

  router.get('/g/:id/cover', { schema }, async (request, reply) => {
    const stream = await openPublicCover(context, request.params.id);
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(stream);
  });
};
