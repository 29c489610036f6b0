import { existsSync } from 'node:fs';
import path from 'node:path';
import { OAUTH_REDIRECT_PATH } from '@plotling/contract';
import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { API_URL_KEY, TOKEN_KEY } from '../../../dev/browser/storage-keys';
import { APP_REDIRECT_URI } from '../../../dev/server/sign-in-client';
import { startTestServer } from '../../support/test-server';

const ACTION_TIMEOUT_MS = 40_000;

/** The address bar's pages would cost each new window about 2 s of CPU. */
const ADDRESS_BAR_FEATURES = 'PreloadTopChromeWebUI,WebUIOmniboxAimPopup,WebUIOmniboxPopup';
/** Playwright disables these too, but Chromium reads only the last `--disable-features`. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled,AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose,HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,LensOverlay',
  'MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
].join();

export type ServerOptions = Parameters<typeof startTestServer>[0];

interface OpenAppOptions extends BrowserContextOptions {
  /** Another server process on the same database. */
  apiUrl?: string;
  /** For timing: the test clock replaces the page's timers, frames and `performance.now`. */
  hasRealClock?: boolean;
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

/** A test server, and a Chromium that opens the build at `appUrl` against it. */
export async function startAppDriver(appUrl: string, serverOptions: ServerOptions = {}) {
  const environment = {
    REDIRECT_URIS: `${APP_REDIRECT_URI},${appUrl}/${OAUTH_REDIRECT_PATH}`,
    ...serverOptions.environment,
  };
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [`--disable-features=${ADDRESS_BAR_FEATURES},${PLAYWRIGHT_DISABLED_FEATURES}`],
  });
  const server = await startTestServer({ ...serverOptions, environment });
  const uncaughtErrors: Error[] = [];
  const sharedContexts = new Set<BrowserContext>();

  /** Opens the app as a phone with its own storage; signed out when `user` is null. */
  async function openApp(
    user: { token: string } | null,
    { apiUrl = server.apiUrl, hasRealClock, ...contextOptions }: OpenAppOptions = {},
  ): Promise<Page> {
    const localStorage = [{ name: API_URL_KEY, value: apiUrl }];
    if (user) localStorage.push({ name: TOKEN_KEY, value: user.token });

    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    if (!hasRealClock) await context.clock.setSystemTime(server.clock.now());

    const page = await context.newPage();
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.goto(appUrl);
    return page;
  }

  return {
    server,
    openApp,
    /** As `openApp`, but `closePages` keeps it open. A launch costs more CPU than most tests. */
    async openSharedApp(user: { token: string }): Promise<Page> {
      const page = await openApp(user);
      sharedContexts.add(page.context());
      return page;
    },
    /** Closes the pages of `openApp`, and returns the errors that any page threw. */
    async closePages(): Promise<Error[]> {
      const contexts = browser.contexts().filter((context) => !sharedContexts.has(context));
      await Promise.all(contexts.map((context) => context.close()));
      return uncaughtErrors.splice(0);
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
