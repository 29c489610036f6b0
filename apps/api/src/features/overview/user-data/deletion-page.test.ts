import { expect, test } from 'vitest';
import { createSignInFlow, readEmailCode } from '../../../../../../dev/server/sign-in-client';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function submitForm(path, fields) {
  const body = new URLSearchParams(fields);
  return (await fetch(server.apiUrl + path, { method: 'POST', body })).text();
}

function requestCode(email) {
  return submitForm('/delete-account', { email });
}

async function submitCode(codePage, email, overrides = {}) {
  const [, codeId] = /name="codeId" value="(.+?)"/.exec(codePage);
  const code = await readEmailCode(server, email);
  return submitForm('/delete-account/confirm', { email, codeId, code, ...overrides });
}

test('the e-mailed code deletes the account, however the address is capitalized', async () => {
  const user = await server.signIn();

  const page = await submitCode(await requestCode(` ${user.email.toUpperCase()} `), user.email);

  expect(page).toContain('Account deleted');
  await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a wrong code deletes nothing', async () => {
  const user = await server.signIn();

  const page = await submitCode(await requestCode(user.email), user.email, { code: 'wrong' });

  expect(page).toContain('Check the e-mail and try again.');
  expect(await user.get('/me')).toMatchObject({ id: user.userId });
});

test('a sign-in code deletes nothing', async () => {
  const user = await server.signIn();
  const { page } = await createSignInFlow(server).submitEmail(user.email);

  await submitCode(page, user.email);

  expect(await user.get('/me')).toMatchObject({ id: user.userId });
});

test("a code deletes only its recipient's account", async () => {
  const [user, otherUser] = await Promise.all([server.signIn(), server.signIn()]);

  await submitCode(await requestCode(user.email), user.email, { email: otherUser.email });

  expect(await otherUser.get('/me')).toMatchObject({ id: otherUser.userId });
});

test('an address without an account is told so after its code', async () => {
  const email = 'nobody@plotling.example';

  expect(await submitCode(await requestCode(email), email)).toContain('No account found');
});

test('markup in the address stays text', async () => {
  expect(await requestCode('"><script>')).toContain('value="&quot;&gt;&lt;script&gt;"');
});

test("the page uses the browser's language", async () => {
  const headers = { 'accept-language': 'de-AT,de;q=0.9' };

  const response = await fetch(`${server.apiUrl}/delete-account`, { headers });

  expect(await response.text()).toContain('Dein Konto löschen');
});
