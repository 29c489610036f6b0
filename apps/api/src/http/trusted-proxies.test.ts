import { expect, onTestFinished, test } from 'vitest';
import { createSignInFlow } from '../../../../dev/server/sign-in-client';
import { getFreePort } from '../../../../test/support/free-port';
import { startSuiteServer } from '../../../../test/support/suite-server';
import { hashSubject } from '../lib/rate-limit';
import { startServer } from '../server';

const server = await startSuiteServer();

const PEER_ADDRESS = '127.0.0.1';
const CLIENT_ADDRESS = '203.0.113.7';
const SPOOFED_ADDRESS = '198.51.100.9';

test.each([
  { trustedProxies: undefined, expectedAddress: PEER_ADDRESS },
  { trustedProxies: ['10.0.0.0/8'], expectedAddress: PEER_ADDRESS },
  { trustedProxies: ['10.0.0.0/8', PEER_ADDRESS], expectedAddress: CLIENT_ADDRESS },
])(
  'with TRUSTED_PROXIES $trustedProxies, a forwarded request counts against $expectedAddress',
  async ({ trustedProxies, expectedAddress }) => {
    const { context } = server;
    const settings = {
      ...context.settings,
      PORT: await getFreePort(),
      TRUSTED_PROXIES: trustedProxies,
    };
    const proxiedServer = await startServer({ ...context, settings });
    onTestFinished(() => proxiedServer.close());
    const { pageUrl } = createSignInFlow({ apiUrl: `http://${PEER_ADDRESS}:${settings.PORT}` });
    await context.database.query('DELETE FROM rate_limits');

    await fetch(pageUrl, {
      method: 'POST',
      headers: { 'x-forwarded-for': `${SPOOFED_ADDRESS}, ${CLIENT_ADDRESS}` },
      body: new URLSearchParams({ email: 'proxied@plotling.example' }),
    });

    const counters = await context.database.query(
      `SELECT key FROM rate_limits WHERE key LIKE 'code-ip:%'`,
    );
    expect(counters).toEqual([{ key: `code-ip:${hashSubject(context, expectedAddress)}` }]);
  },
);
