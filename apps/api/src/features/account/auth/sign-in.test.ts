import { createHash, randomUUID } from 'node:crypto';
import { MS_PER_DAY } from '@plotling/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSignInFlow, readEmailCode } from '../../../../../../dev/server/sign-in-client';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

const createEmail = () => `${randomUUID()}@plotling.example`;

async function requestCode(queryOverrides = {}) {
  const email = createEmail();
  const flow = createSignInFlow(server, queryOverrides);
  await flow.submitEmail(email);
  const code = await readEmailCode(server, email);
  return { flow, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function requestAuthorizationCode() {
  const { flow, code } = await requestCode();
  const { authorizationCode } = await flow.submitCode(code);
  return { flow, authorizationCode };
}

describe('reopening the page after a code was sent', () => {
  async function submitEmail() {
    const { pageUrl } = createSignInFlow(server);
    const body = new URLSearchParams({ email: createEmail() });
    const response = await fetch(pageUrl, { method: 'POST', body });
    return { pageUrl, cookie: response.headers.get('set-cookie').split(';')[0] };
  }

  async function fetchPage(url, cookie) {
    return (await fetch(url, { headers: { cookie } })).text();
  }

  test('shows the code form in the same browser', async () => {
    const { pageUrl, cookie } = await submitEmail();

    expect(await fetchPage(pageUrl, cookie)).toContain('name="code"');
  });

  test.each([
    ['in another browser', ({ pageUrl }) => fetchPage(pageUrl, '')],
    ['with a malformed cookie', ({ pageUrl, cookie }) => fetchPage(pageUrl, `${cookie}x`)],
    ['for another request', ({ cookie }) => fetchPage(createSignInFlow(server).pageUrl, cookie)],
    ['with prompt=login', ({ pageUrl, cookie }) => fetchPage(`${pageUrl}&prompt=login`, cookie)],
  ])('shows the e-mail form %s', async (_name, reopenPage) => {
    expect(await reopenPage(await submitEmail())).toContain('type="email"');
  });
});

describe('authorization request', () => {
  test.each([
    ['an unlisted redirect', { redirect_uri: 'https://other.example/signed-in' }],
    ['a missing PKCE challenge', { code_challenge: '' }],
    ['the plain PKCE method', { code_challenge_method: 'plain' }],
  ])('%s is refused', async (_name, queryOverrides) => {
    const response = await fetch(createSignInFlow(server, queryOverrides).pageUrl);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('Go back to Plotling');
  });

  test('the redirect returns the state', async () => {
    const { flow, code } = await requestCode({ state: 'state-1' });

    expect((await flow.submitCode(code)).location).toMatch(
      /^plotling:\/\/signed-in\?code=.+&state=state-1$/,
    );
  });

  test('ui_locales sets the language of the e-mail', async () => {
    await requestCode({ ui_locales: 'de' });

    expect(server.inbox.messages[0].subject).toContain('ist dein Plotling-Code');
  });
});

describe('e-mail address', () => {
  test('case and spaces do not make a second account', async () => {
    const first = await server.signIn('ada@plotling.example');
    const second = await server.signIn('  Ada@Plotling.Example ');

    expect(second.userId).toBe(first.userId);
  });

  test('an invalid address is shown back as text', async () => {
    const { status, page } = await createSignInFlow(server).submitEmail('"><b>ada');

    expect(status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;ada"');
  });

  test('the sixth code in 15 minutes is refused', async () => {
    const email = createEmail();
    const statuses = [];
    for (let index = 0; index < 6; index++) {
      statuses.push((await createSignInFlow(server).submitEmail(email)).status);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('a mail outage keeps the typed address', async () => {
    server.inbox.isDown = true;
    onTestFinished(() => {
      server.inbox.isDown = false;
    });
    const email = createEmail();

    const { status, page } = await createSignInFlow(server).submitEmail(email);

    expect(status).toBe(503);
    expect(page).toContain(`value="${email}"`);
  });
});

describe('e-mail code', () => {
  test('a wrong code shows an error', async () => {
    const { flow, wrongCode } = await requestCode();

    expect((await flow.submitCode(wrongCode)).page).toContain('That code isn&#39;t right');
  });

  test('the fifth attempt can still succeed', async () => {
    const { flow, code, wrongCode } = await requestCode();
    for (let index = 0; index < 4; index++) await flow.submitCode(wrongCode);

    expect((await flow.submitCode(code)).status).toBe(303);
  });

  test('five concurrent wrong attempts invalidate it', async () => {
    const { flow, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => flow.submitCode(wrongCode)));

    expect((await flow.submitCode(code)).page).toContain('expired or was tried too often');
  });

  test('spaces in it are ignored', async () => {
    const { flow, code } = await requestCode();

    expect((await flow.submitCode(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(303);
  });

  test('it works once', async () => {
    const { flow, code } = await requestCode();
    await flow.submitCode(code);

    expect((await flow.submitCode(code)).status).toBe(400);
  });

  test('it expires after 10 minutes', async () => {
    const { flow, code } = await requestCode();
    server.clock.advanceBy(10 * 60_000);

    expect((await flow.submitCode(code)).status).toBe(400);
  });

  test('it is not stored in plain text', async () => {
    const { code } = await requestCode();

    const rows = await server.context.database.query('SELECT * FROM email_codes');

    expect(rows.flatMap(Object.values)).not.toContain(code);
  });
});

describe('authorization code', () => {
  test.each([
    ['another verifier', { codeVerifier: 'v'.repeat(43) }],
    ['another redirect', { redirectUri: 'plotling://other' }],
  ])('it is refused with %s', async (_name, bodyOverrides) => {
    const { flow, authorizationCode } = await requestAuthorizationCode();

    const response = await flow.exchangeCode(authorizationCode, bodyOverrides);

    expect(await response.json()).toMatchObject({ code: 'invalidAuthorizationCode' });
  });

  test('it works once', async () => {
    const { flow, authorizationCode } = await requestAuthorizationCode();
    await flow.exchangeCode(authorizationCode);

    expect((await flow.exchangeCode(authorizationCode)).status).toBe(400);
  });
});

describe('session', () => {
  test('its token is not stored in plain text', async () => {
    const { token } = await server.signIn();

    const rows = await server.context.database.query('SELECT * FROM sessions');

    expect(rows.flatMap(Object.values)).not.toContain(token);
  });

  test('logout revokes it', async () => {
    const user = await server.signIn();
    await user.post('/auth/logout');

    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('it expires after 90 days without use', async () => {
    const user = await server.signIn();
    server.clock.advanceBy(90 * MS_PER_DAY);

    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('use renews it', async () => {
    const user = await server.signIn();
    server.clock.advanceBy(60 * MS_PER_DAY);
    await user.get('/me');
    server.clock.advanceBy(60 * MS_PER_DAY);

    expect(await user.get('/me')).toMatchObject({ id: user.userId });
  });
});

describe('revocation', () => {
  test("a token's hash ends that session only", async () => {
    const email = createEmail();
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    const tokenHash = createHash('sha256').update(phone.token).digest('hex');

    await server.anonymous.post('/auth/revocations', { tokenHash });

    await expect(phone.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await tablet.get('/me')).toMatchObject({ authId: email });
  });

  test("signing out other devices keeps the caller's and other users' sessions", async () => {
    const email = createEmail();
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    const otherUser = await server.signIn(createEmail());

    await phone.delete('/me/other-sessions');

    await expect(tablet.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await phone.get('/me')).toMatchObject({ authId: email });
    expect(await otherUser.get('/me')).toMatchObject({ authId: otherUser.email });
  });
});

describe('e-mail change', () => {
  async function requestChange(email = createEmail()) {
    const user = await server.signIn(createEmail());
    const { codeId } = await user.post('/me/email-codes', { email: ` ${email.toUpperCase()} ` });
    return { user, email, confirmation: { codeId, code: await readEmailCode(server, email) } };
  }

  test('the new address signs in to the same account, and the old one does not', async () => {
    const { user, email, confirmation } = await requestChange();
    const { id } = await user.get('/me');

    await user.put('/me/email', confirmation);

    expect(await (await server.signIn(email)).get('/me')).toMatchObject({ id });
    expect(await (await server.signIn(user.email)).get('/me')).not.toMatchObject({ id });
  });

  test('the old address gets a notice that names the new one', async () => {
    const { user, email, confirmation } = await requestChange();

    await user.put('/me/email', confirmation);

    expect(server.inbox.messages[0].to).toBe(user.email);
    expect(server.inbox.messages[0].text).toContain(email);
  });

  test('five wrong codes use up the code', async () => {
    const { user, confirmation } = await requestChange();
    const errorCodes = [];

    for (const code of [...Array(5).fill('wrong'), confirmation.code]) {
      await user
        .put('/me/email', { ...confirmation, code })
        .catch((error) => errorCodes.push(error.code));
    }

    expect(errorCodes).toEqual([...Array(4).fill('wrongCode'), 'expiredCode', 'expiredCode']);
  });

  test("another account's address is refused only after its code was entered", async () => {
    const otherUser = await server.signIn(createEmail());
    const { user, confirmation } = await requestChange(otherUser.email);

    await expect(user.put('/me/email', confirmation)).rejects.toMatchObject({ code: 'emailTaken' });
  });
});

describe('app version', () => {
  test.each([
    ['0.1.9', 426],
    ['0.2.0', 200],
    ['0.10.0', 200],
    ['latest', 400],
  ])('%s gets HTTP %i', async (version, expectedStatus) => {
    const response = await fetch(`${server.apiUrl}/about`, { headers: { 'App-Version': version } });

    expect(response.status).toBe(expectedStatus);
  });

  test('the server names the oldest version that it serves', async () => {
    expect(await server.anonymous.get('/about')).toMatchObject({ minimumAppVersion: '0.2.0' });
  });
});
