import formBody from '@fastify/formbody';
import { dateSchema, ERROR_STATUS_BY_CODE, idSchema } from '@plotling/contract';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { reportError } from '../../../http/error-handlers';
import { getPageLanguage } from '../../../http/page-language';
import type { RouteModule } from '../../../http/route-module';
import { sendWebPage } from '../../../http/web-page';
import { getRoundPath } from './holiday-link.service';
import { renderRoundErrorPage, renderRoundPage } from './round.pages';
import { getRound, openRoundPhoto, updateRound } from './round.service';

const params = z.object({ token: z.string() });
const querystring = z.object({ date: dateSchema.optional(), language: z.string().optional() });
const body = z.object({
  action: z.enum(['complete', 'undo']),
  taskIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema)),
});

/** The visitor's pages. The token in the path is their only credential. */
export const registerRoundRoutes: RouteModule = async (router, context) => {
  await router.register(formBody);

  router.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code } = reportError(error, request);
    const page = renderRoundErrorPage(
      getPageLanguage(request),
      code === 'notFound' ? 'invalidLink' : 'failure',
    );
    return sendWebPage(reply.status(ERROR_STATUS_BY_CODE[code]), page);
  });

  router.get(
    '/h/:token',
    { schema: { security: [], params, querystring } },
    async (request, reply) => {
      const { token } = request.params;
      const language = getPageLanguage(request);
      const round = await getRound(context, token, language, request.query.date);
      return sendWebPage(reply, renderRoundPage(round, getRoundPath(token), language));
    },
  );

  router.post('/h/:token', { schema: { security: [], params, body } }, async (request, reply) => {
    const { token } = request.params;
    await updateRound(context, token, request.body);
    return reply.redirect(`${getRoundPath(token)}?language=${getPageLanguage(request)}`, 303);
  });

  router.get(
    '/h/:token/plants/:id/photo',
    { schema: { security: [], params: params.extend({ id: idSchema }) } },
    async (request, reply) => {
      const stream = await openRoundPhoto(context, request.params.token, request.params.id);
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=600').send(stream);
    },
  );
};
