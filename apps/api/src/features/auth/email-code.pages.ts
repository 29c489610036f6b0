import type { Language } from '@plotling/contract';
import type { WebPage } from '../../http/web-page';
import { html, type Html } from '../../lib/html';
import { getTranslator } from '../../lib/translate';

interface FormState {
  language: Language;
  actionUrl: string;
  email: string;
  /** A key under `errors` in the sign-in texts. */
  errorKey?: string;
}

export function renderEmailPage(form: FormState): WebPage {
  const translate = getTranslator(form.language, 'signIn');
  return {
    language: form.language,
    title: translate('emailTitle'),
    content: html`<p>${translate('emailIntro')}</p>
      <form method="post" action="${form.actionUrl}" novalidate>
        <label for="email">${translate('emailLabel')}</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          autocapitalize="none"
          value="${form.email}"
          ${renderErrorAttributes(form)}
          required
        />
        ${renderError(form)}
        <button class="button">${translate('sendCode')}</button>
      </form>`,
  };
}

export function renderCodePage(form: FormState & { codeId: string; restartUrl: string }): WebPage {
  const translate = getTranslator(form.language, 'signIn');
  return {
    language: form.language,
    title: translate('codeTitle'),
    content: html`<p>${translate('codeIntro', { email: form.email })}</p>
      <form method="post" action="${form.actionUrl}">
        <input type="hidden" name="codeId" value="${form.codeId}" />
        <input type="hidden" name="email" value="${form.email}" />
        <label for="code">${translate('codeLabel')}</label>
        <input
          id="code"
          name="code"
          class="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          ${renderErrorAttributes(form)}
          autofocus
          required
        />
        ${renderError(form)}
        <button class="button">${translate('confirmCode')}</button>
      </form>
      <a class="button secondary" href="${form.restartUrl}">${translate('requestNewCode')}</a>`,
  };
}

export function renderFailurePage(
  language: Language,
  errorKey: 'invalidLink' | 'serverFailure',
): WebPage {
  const translate = getTranslator(language, 'signIn');
  return {
    language,
    title: translate('errorTitle'),
    content: html`<p role="alert">${translate(`errors.${errorKey}`)}</p>`,
  };
}

function renderErrorAttributes({ errorKey }: FormState): Html | null {
  return errorKey ? html`aria-invalid="true" aria-describedby="error"` : null;
}

function renderError({ language, errorKey }: FormState): Html | null {
  if (!errorKey) return null;
  const message = getTranslator(language, 'signIn')(`errors.${errorKey}`);
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}
