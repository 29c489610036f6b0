import { expect, test } from 'vitest';
import { listItems } from '../../../test/support/community-fixtures';
import { startSuiteServer } from '../../../test/support/suite-server';
import { SAMPLE_MODERATOR_EMAIL, seedCommunity } from './seed-community';

const server = await startSuiteServer();
await seedCommunity(server);

test('a new gardener in Leipzig is offered sample gardens with covers', async () => {
  const gardener = await server.createGardener();
  const sampleGarden = { name: expect.stringMatching(/^Sample /), coverUrl: expect.any(String) };

  const { nearby } = await gardener.get('/gardens/suggestions');

  expect(nearby).toMatchObject([sampleGarden, sampleGarden, sampleGarden]);
});

test('a new gardener in Leipzig finds the sample listings of that city', async () => {
  expect(await listItems(await server.createGardener(), '/listings')).toHaveLength(4);
});

test('the sample moderator has a report to review', async () => {
  const moderator = await server.signIn(SAMPLE_MODERATOR_EMAIL);

  expect(await listItems(moderator, '/reports')).toMatchObject([{ targetType: 'comment' }]);
});

test('a database with users is not seeded again', async () => {
  expect(await seedCommunity(server)).toBe(false);
});
