import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { pressButton } from './actions';
import { phone } from './phone';
import { server } from './server';

const { fetch } = globalThis.nodeNetwork;

function submitForm(url, fields) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const body = new URLSearchParams(fields).toString();
  return fetch(url, { method: 'POST', headers, body, redirect: 'manual' });
}

/** Returns the browser tab that the app opens. */
export async function openSignInTab() {
  await pressButton('Continue with e-mail');
  await waitFor(() => expect(phone.browserTabs).toHaveLength(1));
  return phone.browserTabs.pop();
}

/** Submits both forms of the server's page, and returns the URL that it redirects to. */
export async function submitSignInForms({ url }, email) {
  const codePage = await (await submitForm(url, { email })).text();
  const [, codeId] = /name="codeId" value="(.+?)"/.exec(codePage);
  const message = (await server.listMail()).find(({ to }) => to === email);
  const [code] = /\b\d{6}\b/.exec(message.text);
  const response = await submitForm(url.replace('/authorize', '/verify'), { email, codeId, code });
  return response.headers.get('location');
}

export async function signInThroughBrowser({ email }) {
  const tab = await openSignInTab();
  tab.redirect(await submitSignInForms(tab, email));
  return tab;
}
