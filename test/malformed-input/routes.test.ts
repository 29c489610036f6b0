import { LIMITS } from '@plotling/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROLES } from '../access/expectation';
import { expectations, fetchRoute, getOperationsByRoute } from '../access/routes';
import { createScenario } from '../access/scenario';
import { startSuiteServer } from '../support/suite-server';
import { createSolidJpeg } from '../support/test-images';
import { RUN_OPTIONS } from './arbitraries';
import { applyMutation, createMutations } from './mutations';

const server = await startSuiteServer();
const scenario = await createScenario(server, 'public');
const routeCases = Object.entries(await getOperationsByRoute(server)).map(
  ([route, operation], index) => [route, operation, RUN_OPTIONS.seed * 1000 + index],
);

/** Accepted mutations would otherwise exhaust the rate limits and the limit on queued reels. */
async function resetLimits() {
  await server.context.database.query(
    `DELETE FROM rate_limits;
     UPDATE reels SET state = 'failed', "failureCode" = 'interrupted' WHERE state = 'queued'`,
  );
}

/** Sent by a role that may call the route, so that mutations get past the access checks. */
async function prepareValidRequest(route) {
  const { status, prepareRequest, changesRelations } = expectations[route];
  const role = ROLES.find((candidate) => status(candidate, scenario.visibility) === 'success');
  const caller = scenario.users[role ?? 'owner'];
  await resetLimits();
  if (changesRelations) await scenario.resetRelations();
  return { token: caller.token, ...(await prepareRequest?.(scenario, caller)) };
}

/** Rejects if the reply is not complete by the time that the app would give up. */
async function expectNoServerError(route, request) {
  const signal = AbortSignal.timeout(LIMITS.requestTimeoutMs);
  const response = await fetchRoute(server, route, { ...request, signal });
  expect(response.status, await response.text()).toBeLessThan(500);
  return response;
}

test.each(routeCases)('%s survives malformed input', async (route, operation, seed) => {
  const { examples, arbitrary } = createMutations(route, operation);
  let validRequest = await prepareValidRequest(route);

  await fc.assert(
    fc.asyncProperty(arbitrary, async (mutation) => {
      const response = await expectNoServerError(route, applyMutation(validRequest, mutation));
      const mayHaveConsumedRecord = response.ok && !route.startsWith('GET');
      if (mayHaveConsumedRecord || response.status === 429) {
        validRequest = await prepareValidRequest(route);
      }
    }),
    {
      ...RUN_OPTIONS,
      seed,
      examples: examples.map((mutation) => [mutation]),
      numRuns: examples.length + RUN_OPTIONS.numRuns,
    },
  );
  if (expectations[route].changesRelations) await scenario.resetRelations();
});

test('POST /media survives a corrupted photo', async () => {
  const jpeg = await createSolidJpeg({ width: 16, height: 16 });
  const offsetArbitrary = fc.nat(jpeg.length - 1);

  await fc.assert(
    fc.asyncProperty(offsetArbitrary, fc.nat(255), fc.boolean(), async (offset, byte, isCut) => {
      const bytes = new Uint8Array(jpeg).with(offset, byte);
      const body = new FormData();
      body.set('file', new Blob([isCut ? bytes.subarray(0, offset) : bytes]));
      await expectNoServerError('POST /media', { token: scenario.owner.token, body });
    }),
    { ...RUN_OPTIONS, numRuns: RUN_OPTIONS.numRuns * 3 },
  );
});

test('a signed video link survives a malformed Range header', async () => {
  const { id, url } = scenario.reelPost.video;
  const request = { params: { id }, query: new URL(url).searchParams };
  const boundArbitrary = fc.constantFrom('', '0', '5', '-1', '1.5', 'x', '0-1,3', '9'.repeat(30));

  await fc.assert(
    fc.asyncProperty(boundArbitrary, boundArbitrary, async (start, end) => {
      const headers = { range: `bytes=${start}-${end}` };
      await expectNoServerError('GET /videos/{id}/video.mp4', { ...request, headers });
    }),
    { ...RUN_OPTIONS, numRuns: RUN_OPTIONS.numRuns * 3 },
  );
});
