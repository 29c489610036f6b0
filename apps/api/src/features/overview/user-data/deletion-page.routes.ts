import formBody from '@fastify/formbody';
import { ERROR_STATUS_BY_CODE, type Language } from '@plotling/contract';
import type { FastifyError, FastifyRequest } from 'fastify';
import { reportError } from '../../../http/error-handlers';
import { getPageLanguage } from '../../../http/page-language';
import type { RouteModule } from '../../../http/route-module';
import { sendWebPage, type WebPage } from '../../../http/web-page';
import { html } from '../../../lib/html';
import { getTranslator } from '../../../lib/translate';
import {
  codeFormSchema,
  emailFormSchema,
  handleEmailForm,
  sendCodeRejection,
} from '../../account/auth/email-code.handlers';
import {
  renderEmailPage,
  renderFailurePage,
  type EmailCodeFlow,
} from '../../account/auth/email-code.pages';
import { deleteAccountWithEmailCode } from './deletion.service';

/** The web page that deletes an account without the app, which Google Play requires. */
export const registerDeletionPageRoutes: RouteModule = async (router, context) => {
  const schema = { security: [] };
  await router.register(formBody);

  router.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = ERROR_STATUS_BY_CODE[reportError(error, request).code];
    const page = renderFailurePage(getPageLanguage(request), 'serverFailure');
    return sendWebPage(reply.status(status), page);
  });

  router.get('/delete-account', { schema }, (request, reply) =>
    sendWebPage(reply, renderEmailPage(getDeletionFlow(request), { email: '' })),
  );

  router.post(
    '/delete-account',
    { schema: { ...schema, body: emailFormSchema } },
    (request, reply) => handleEmailForm(context, reply, getDeletionFlow(request), request.body),
  );

  router.post(
    '/delete-account/confirm',
    { schema: { ...schema, body: codeFormSchema } },
    async (request, reply) => {
      const flow = getDeletionFlow(request);
      const result = await deleteAccountWithEmailCode(context, request.body);
      if (!('email' in result)) return sendCodeRejection(reply, flow, request.body, result.status);
      return sendWebPage(reply, renderResultPage(flow.language, result));
    },
  );
};

function getDeletionFlow(request: FastifyRequest): EmailCodeFlow {
  const language = getPageLanguage(request);
  return {
    purpose: 'accountDeletion',
    language,
    emailFormUrl: `/delete-account?language=${language}`,
    codeFormUrl: `/delete-account/confirm?language=${language}`,
  };
}

function renderResultPage(
  language: Language,
  { status, email }: { status: 'deleted' | 'noAccount'; email: string },
): WebPage {
  const translate = getTranslator(language, 'accountDeletion');
  return {
    language,
    title: translate(`${status}.title`),
    content: html`<p role="status">${translate(`${status}.text`, { email })}</p>`,
  };
}
