import formBody from '@fastify/formbody';
import { ERROR_STATUS_BY_CODE, idSchema } from '@plotling/contract';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { reportError } from '../../http/error-handlers';
import type { RouteModule } from '../../http/route-module';
import { sendWebPage } from '../../http/web-page';
import {
  createAuthorizationRequestSchema,
  type AuthorizationRequest,
} from './authorization-request';
import { authorizeWithEmailCode } from './authorization.service';
import { renderCodePage, renderEmailPage, renderFailurePage } from './email-code.pages';
import { sendEmailCode } from './email-code.service';

const emailFormSchema = z.object({ email: z.string() });
const codeFormSchema = emailFormSchema.extend({ codeId: idSchema, code: z.string() });

/** The sign-in page. Each step carries the authorization request in its query. */
export const registerSignInRoutes: RouteModule = async (router, context) => {
  const querystring = createAuthorizationRequestSchema(context.settings.REDIRECT_URIS);
  const schema = { security: [], querystring };
  await router.register(formBody);

  router.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = ERROR_STATUS_BY_CODE[reportError(error, request).code];
    const language = querystring.pick({ ui_locales: true }).parse(request.query).ui_locales;
    const page = renderFailurePage(language, status < 500 ? 'invalidLink' : 'serverFailure');
    return sendWebPage(reply.status(status), page);
  });

  router.get('/auth/authorize', { schema }, ({ query }, reply) =>
    sendWebPage(reply, renderEmailPage({ ...getEmailStep(query), email: '' })),
  );

  router.post(
    '/auth/authorize',
    { schema: { ...schema, body: emailFormSchema } },
    async ({ query, body, ip }, reply) => {
      const language = query.ui_locales;
      const result = await sendEmailCode(context, { email: body.email, language, ipAddress: ip });
      if (result.status === 'sent') {
        return sendWebPage(reply, renderCodePage({ ...getCodeStep(query), ...result }));
      }
      const status = result.status === 'invalidEmail' ? 400 : ERROR_STATUS_BY_CODE[result.status];
      const page = renderEmailPage({ ...getEmailStep(query), ...body, errorKey: result.status });
      return sendWebPage(reply.status(status), page);
    },
  );

  router.post(
    '/auth/verify',
    { schema: { ...schema, body: codeFormSchema } },
    async ({ query, body }, reply) => {
      const result = await authorizeWithEmailCode(context, query, body);
      if (result.status === 'authorized') return reply.redirect(result.redirectUrl, 303);

      const form = { ...body, errorKey: result.status };
      const page =
        result.status === 'wrongCode'
          ? renderCodePage({ ...getCodeStep(query), ...form })
          : renderEmailPage({ ...getEmailStep(query), ...form });
      return sendWebPage(reply.status(400), page);
    },
  );
};

function getEmailStep(request: AuthorizationRequest) {
  const actionUrl = `/auth/authorize?${new URLSearchParams(request).toString()}`;
  return { language: request.ui_locales, actionUrl };
}

function getCodeStep(request: AuthorizationRequest) {
  const actionUrl = `/auth/verify?${new URLSearchParams(request).toString()}`;
  return { language: request.ui_locales, actionUrl, restartUrl: getEmailStep(request).actionUrl };
}
