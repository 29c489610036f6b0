import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './test-server';

/** 10:00 in Leipzig on a Thursday. */
export const SUITE_START_TIME = '2027-06-10T08:00:00Z';

/** One server for a test file. Each test starts at `SUITE_START_TIME`. */
export async function startSuiteServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  server.clock.setTime(SUITE_START_TIME);
  beforeEach(() => server.clock.setTime(SUITE_START_TIME));
  afterAll(() => server.close());
  return server;
}
