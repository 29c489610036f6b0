import { aboutQuerySchema, aboutSchema, type About, type Language } from '@plotling/contract';
import { getPageLanguage } from '../../../http/page-language';
import type { RouteModule } from '../../../http/route-module';
import { sendWebPage, type WebPage } from '../../../http/web-page';
import { html } from '../../../lib/html';
import { getTranslator } from '../../../lib/translate';
import { getAbout } from './about.service';

export const registerAboutRoutes: RouteModule = (router, context) => {
  router.get(
    '/about',
    { schema: { security: [], querystring: aboutQuerySchema, response: { 200: aboutSchema } } },
    (request) => getAbout(context, request.query.language),
  );

  router.get('/privacy', { schema: { security: [] } }, (request, reply) => {
    const language = getPageLanguage(request);
    return sendWebPage(reply, renderPrivacyPage(language, getAbout(context, language)));
  });
};

function renderPrivacyPage(language: Language, { privacyNotice }: About): WebPage {
  const sections = privacyNotice.map(
    ({ title, paragraphs }) =>
      html`<h2>${title}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}`,
  );
  const deletionLabel = getTranslator(language, 'accountDeletion')('emailTitle');
  return {
    language,
    title: getTranslator(language, 'privacy')('title'),
    content: html`<article class="prose">${sections}</article>
      <a class="button secondary" href="/delete-account?language=${language}">${deletionLabel}</a>`,
  };
}
