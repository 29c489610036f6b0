import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { ERROR_STATUS_BY_CODE } from '@plotling/contract';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { reportError } from '../../../http/error-handlers';
import type { RouteModule } from '../../../http/route-module';
import { sendWebPage } from '../../../http/web-page';
import {
  createAuthorizationRequestSchema,
  type AuthorizationRequest,
} from './authorization-request';
import { authorizeWithEmailCode } from './authorization.service';
import { findPendingCode, setPendingCodeCookie } from './pending-code-cookie';
import {
  codeFormSchema,
  emailFormSchema,
  handleEmailForm,
  sendCodeRejection,
} from './email-code.handlers';
import {
  renderCodePage,
  renderEmailPage,
  renderFailurePage,
  type EmailCodeFlow,
} from './email-code.pages';

/** The sign-in page. Each step carries the authorization request in its query. */
export const registerSignInRoutes: RouteModule = async (router, context) => {
  const querystring = createAuthorizationRequestSchema(context.settings.REDIRECT_URIS);
  const schema = { security: [], querystring };
  await router.register(formBody);
  await router.register(cookie);

  router.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = ERROR_STATUS_BY_CODE[reportError(error, request).code];
    const language = querystring.pick({ ui_locales: true }).parse(request.query).ui_locales;
    const page = renderFailurePage(language, status < 500 ? 'invalidLink' : 'serverFailure');
    return sendWebPage(reply.status(status), page);
  });

  router.get(
    '/auth/authorize',
    {
      schema: {
        ...schema,
        querystring: querystring.extend({ prompt: z.literal('login').optional() }),
      },
    },
    async ({ query: { prompt, ...query }, cookies }, reply) => {
      const flow = getSignInFlow(query);
      const pendingCode = prompt ? undefined : await findPendingCode(context, cookies, query);
      const page = pendingCode
        ? renderCodePage(flow, pendingCode)
        : renderEmailPage(flow, { email: '' });
      return sendWebPage(reply, page);
    },
  );

  router.post(
    '/auth/authorize',
    { schema: { ...schema, body: emailFormSchema } },
    ({ query, body }, reply) =>
      handleEmailForm(context, reply, getSignInFlow(query), body, (codeId) =>
        setPendingCodeCookie(context, reply, query, codeId),
      ),
  );

  router.post(
    '/auth/verify',
    { schema: { ...schema, body: codeFormSchema } },
    async ({ query, body }, reply) => {
      const result = await authorizeWithEmailCode(context, query, body);
      if (result.status === 'authorized') return reply.redirect(result.redirectUrl, 303);
      return sendCodeRejection(reply, getSignInFlow(query), body, result.status);
    },
  );
};

function getSignInFlow(request: AuthorizationRequest): EmailCodeFlow {
  const query = new URLSearchParams(request).toString();
  return {
    purpose: 'signIn',
    language: request.ui_locales,
    // `prompt=login` shows the e-mail form even while a code is pending.
    emailFormUrl: `/auth/authorize?${query}&prompt=login`,
    codeFormUrl: `/auth/verify?${query}`,
  };
}
