import { MS_PER_DAY } from '@plotling/contract';
import { expect, test } from 'vitest';
import { addPost, createMember } from '../../../../../../test/support/community-fixtures';
import { addPlants } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

test("today's breakdown shows the points above the cap", async () => {
  const member = await createMember(server);
  await addPlants(member, 11);
  await addPost(member);

  const { breakdowns } = await member.get('/progress');

  expect(breakdowns.today).toEqual({
    points: 100,
    cappedPoints: 13,
    actions: [
      { action: 'task', count: 0, points: 0 },
      { action: 'plant', count: 11, points: 110 },
      { action: 'diagnosis', count: 0, points: 0 },
      { action: 'post', count: 1, points: 3 },
    ],
  });
});

test('the total includes earlier days', async () => {
  const member = await createMember(server);
  await addPlants(member, 12);
  server.clock.advanceBy(MS_PER_DAY);
  await addPost(member);

  expect((await member.get('/progress')).breakdowns).toMatchObject({
    today: { points: 3, cappedPoints: 0 },
    total: { points: 103, cappedPoints: 20 },
  });
});

test('the personal best outlasts a broken streak', async () => {
  const member = await createMember(server);
  const activeDates = ['2027-06-10', '2027-06-11', '2027-06-12', '2027-06-14'];
  for (const date of activeDates) {
    server.clock.setTime(`${date}T10:00:00Z`);
    await addPost(member);
  }

  expect(await member.get('/progress')).toMatchObject({
    streakDays: 1,
    bestStreakDays: 3,
    activeDates,
  });
});
