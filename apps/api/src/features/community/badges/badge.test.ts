import { MS_PER_DAY } from '@plotling/contract';
import { expect, test } from 'vitest';
import {
  addPost,
  addReply,
  addTopic,
  createMember,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { addDiagnosis } from '../../../../../../test/support/diagnosis-fixtures';
import {
  addPlant,
  addPlants,
  completeTask,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { addListing } from '../../../../../../test/support/listing-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';

const server = await startSuiteServer();
const visitor = await createMember(server);

const listEarnedCodes = async ({ garden }) => (await visitor.get(`/gardens/${garden.id}`)).badges;

async function repeatAction(count, runAction) {
  for (let index = 0; index < count; index++) await runAction(index);
}

async function completeSeasonTask(member, type) {
  await addPlant(member, { speciesName: 'Solanum lycopersicum' });
  const tasks = await listTasks(member, '?to=2099-01-01');
  await completeTask(
    member,
    tasks.find((task) => task.type === type),
  );
}

test.each([
  [['firstPlant', 'tenPlants', 'fiftyPlants'], (member) => addPlants(member, 50)],
  [
    ['tenSpecies'],
    (member) => repeatAction(10, (index) => addPlant(member, { speciesName: `Bean ${index}` })),
  ],
  [
    ['firstTask', 'hundredTasks'],
    async (member) => {
      await addPlants(member, 100);
      const taskIds = (await listTasks(member)).map((task) => task.id);
      await member.post('/tasks/complete', { taskIds });
    },
  ],
  [['firstHarvest'], (member) => completeSeasonTask(member, 'harvest')],
  [['firstPrune'], (member) => completeSeasonTask(member, 'prune')],
  [
    ['weekStreak', 'monthStreak', 'firstPost', 'tenBlooms'],
    (member) =>
      repeatAction(30, async () => {
        await addPost(member, { kind: 'bloom' });
        server.clock.advanceBy(MS_PER_DAY);
      }),
  ],
  [
    ['firstRecovery'],
    async (member) => {
      const diagnosis = await addDiagnosis(member, (await addPlant(member)).id);
      await member.post(`/diagnoses/${diagnosis.id}/close`);
    },
  ],
  [['firstFollower'], (member) => visitor.put(`/follows/${member.garden.id}`)],
  [
    ['forumHelper'],
    (member) => repeatAction(5, async () => addReply(member, (await addTopic(visitor)).id)),
  ],
  [
    ['cuttingShared'],
    async (member) =>
      member.patch(`/listings/${(await addListing(member)).id}`, { state: 'taken' }),
  ],
])('the garden page shows %j once earned', async (codes, earnBadges) => {
  const member = await createMember(server);

  await earnBadges(member);

  expect(await listEarnedCodes(member)).toEqual(expect.arrayContaining(codes));
});

test('a badge below its target shows its progress', async () => {
  const member = await createMember(server);
  await addPlants(member, 9);

  const { badges } = await member.get('/progress');

  expect(badges).toHaveLength(16);
  expect(badges).toContainEqual({ code: 'tenPlants', value: 9, target: 10, earnedAt: null });
});

test('adding and deleting a plant ten times earns only the first badge', async () => {
  const member = await createMember(server);

  await repeatAction(10, async () => member.delete(`/plants/${(await addPlant(member)).id}`));

  expect(await listEarnedCodes(member)).toEqual(['firstPlant']);
});

test('a badge is announced once on the socket', async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);

  await Promise.all([addPlant(member), addPlant(member)]);

  expect(await client.readEvents()).toEqual([{ type: 'badgeEarned', code: 'firstPlant' }]);
});

test('a badge is unseen until the app has shown it', async () => {
  const member = await createMember(server);
  await addPlant(member);
  await addPost(member);

  await member.put('/badges/firstPlant/seen');

  expect(await listItems(member, '/badges/unseen')).toMatchObject([{ code: 'firstPost' }]);
});
