import { afterAll, afterEach, beforeEach, expect, inject } from 'vitest';
import { SUITE_START_TIME } from '../../support/suite-server';
import { startAppDriver, type ServerOptions } from './app-driver';
import './matchers';

/** One server and browser for a test file. A test fails if the app throws an uncaught error. */
export async function startAppSuite(serverOptions?: ServerOptions) {
  const driver = await startAppDriver(inject('appUrl'), serverOptions);
  beforeEach(() => driver.server.clock.setTime(SUITE_START_TIME));
  afterEach(async () => expect(await driver.closePages()).toEqual([]));
  afterAll(() => driver.close());
  return driver;
}
