import type { Language } from '@plotling/contract';
import type { WebPage } from '../../../http/web-page';
import { html, type Html } from '../../../lib/html';
import { getTranslator } from '../../../lib/translate';
import type { CodePurpose } from './email-code.service';

const SUBMIT_ONCE_SCRIPT = html`<script src="/assets/submit-once.js" defer></script>`;

/** Two forms: one asks for an e-mail address, the next for the code that was sent there. */
export interface EmailCodeFlow {
  purpose: CodePurpose;
  language: Language;
  emailFormUrl: string;
  codeFormUrl: string;
}

interface FormState {
  email: string;
  /** A key under `errors` in the sign-in texts. */
  errorKey?: string;
}

export function renderEmailPage(flow: EmailCodeFlow, form: FormState): WebPage {
  const { language, purpose } = flow;
  const translate = getTranslator(language, 'signIn');
  const translatePurpose = getTranslator(language, purpose);
  const privacyLabel = getTranslator(language, 'privacy')('title');
  return {
    language,
    title: translatePurpose('emailTitle'),
    head: SUBMIT_ONCE_SCRIPT,
    content: html`<p>${translatePurpose('emailIntro')}</p>
      <form method="post" action="${flow.emailFormUrl}" novalidate>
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
        ${renderError(language, form)}
        <button class="button">${translate('sendCode')}</button>
      </form>
      <a class="link" href="/privacy?language=${language}">${privacyLabel}</a>`,
  };
}

export function renderCodePage(flow: EmailCodeFlow, form: FormState & { codeId: string }): WebPage {
  const { language, purpose } = flow;
  const translate = getTranslator(language, 'signIn');
  const translatePurpose = getTranslator(language, purpose);
  const buttonClass = purpose === 'accountDeletion' ? 'button danger' : 'button';
  return {
    language,
    title: translate('codeTitle'),
    head: SUBMIT_ONCE_SCRIPT,
    content: html`<p>${translate('codeIntro', { email: form.email })}</p>
      <form method="post" action="${flow.codeFormUrl}">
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
        ${renderError(language, form)}
        <button class="${buttonClass}">${translatePurpose('confirmCode')}</button>
      </form>
      <form method="post" action="${flow.emailFormUrl}">
        <input type="hidden" name="email" value="${form.email}" />
        <button class="button secondary">${translate('requestNewCode')}</button>
      </form>
      <a class="link" href="${flow.emailFormUrl}">${translate('changeEmail')}</a>`,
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

function renderError(language: Language, { errorKey }: FormState): Html | null {
  if (!errorKey) return null;
  const message = getTranslator(language, 'signIn')(`errors.${errorKey}`);
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}
