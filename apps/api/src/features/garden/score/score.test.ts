import { MS_PER_DAY } from '@plotling/contract';
import { describe, expect, test } from 'vitest';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { MELBOURNE } from '../../../../../../test/support/test-server';

const server = await startSuiteServer();

/** The plants are added a day earlier, so that today's points start at 0. */
async function createGardenerWithWaterings(wateringCount, location = {}) {
  const gardener = await server.createGardener(location);
  await addPlants(gardener, wateringCount);
  server.clock.advanceBy(MS_PER_DAY);
  return { gardener, waterings: await listOpenWaterings(gardener) };
}

describe('score', () => {
  test('adding and deleting a plant ten times earns nothing', async () => {
    const gardener = await server.createGardener();

    for (let index = 0; index < 10; index++) {
      await gardener.delete(`/plants/${(await addPlant(gardener)).id}`);
    }

    expect((await gardener.get('/me')).score).toBe(0);
  });

  test('deleting a plant on a later day keeps its points', async () => {
    const gardener = await server.createGardener();
    const plant = await addPlant(gardener);
    server.clock.advanceBy(MS_PER_DAY);

    await gardener.delete(`/plants/${plant.id}`);

    expect((await gardener.get('/me')).score).toBe(10);
  });

  test('25 concurrent completions earn the daily cap', async () => {
    const { gardener, waterings } = await createGardenerWithWaterings(25);

    await Promise.all(waterings.map((watering) => completeTask(gardener, watering)));

    expect((await gardener.get('/home')).pointsToday).toBe(100);
  });

  test('a batch of 40 is all done and earns the daily cap', async () => {
    const { gardener, waterings } = await createGardenerWithWaterings(40);

    await gardener.post('/tasks/complete', { taskIds: waterings.map((task) => task.id) });

    expect(await gardener.get('/home')).toMatchObject({ pointsToday: 100, dueTaskCount: 0 });
  });

  test('undoing a batch restores the tasks, the score and the streak', async () => {
    const { gardener, waterings } = await createGardenerWithWaterings(40);
    const expectedHome = await gardener.get('/home');
    const taskIds = waterings.map((task) => task.id);
    await gardener.post('/tasks/complete', { taskIds });

    await gardener.post('/tasks/undo', { taskIds });

    expect(await gardener.get('/home')).toEqual(expectedHome);
  });
});

describe('streak', () => {
  test('adding a plant does not start one', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener);

    expect((await gardener.get('/me')).streakDays).toBe(0);
  });

  test.each([
    [1, 1],
    [2, 0],
  ])('%i days after a completion it is %i', async (elapsedDays, streakDays) => {
    const { gardener, waterings } = await createGardenerWithWaterings(1);
    await completeTask(gardener, waterings[0]);

    server.clock.advanceBy(elapsedDays * MS_PER_DAY);

    expect((await gardener.get('/me')).streakDays).toBe(streakDays);
  });

  test('a late completion fills its own local day in Melbourne', async () => {
    server.clock.setTime('2027-01-08T08:00:00+11:00');
    const { gardener, waterings } = await createGardenerWithWaterings(4, MELBOURNE);
    for (const [index, day] of ['09', '11', '12'].entries()) {
      server.clock.setTime(`2027-01-${day}T18:00:00+11:00`);
      await completeTask(gardener, waterings[index]);
    }

    await completeTask(gardener, waterings[3], '2027-01-10T08:00:00+11:00');

    expect((await gardener.get('/me')).streakDays).toBe(4);
  });
});

describe('after travel from Leipzig to New York', () => {
  async function createTraveller() {
    const traveller = await createGardenerWithWaterings(3);
    await completeTask(traveller.gardener, traveller.waterings[0]);
    server.clock.setTime('2027-06-12T07:00:00-04:00');
    await traveller.gardener.patch('/me', { timeZone: 'America/New_York' });
    return traveller;
  }

  test('the digest is at 08:00 in New York', async () => {
    const { gardener } = await createTraveller();

    const { upcoming } = await gardener.get('/agenda/reminders');

    expect(upcoming[0].remindAt).toBe('2027-06-12T12:00:00.000Z');
  });

  test("a completion after Leipzig's midnight continues the streak", async () => {
    const { gardener, waterings } = await createTraveller();
    await completeTask(gardener, waterings[1]);
    server.clock.setTime('2027-06-13T20:00:00-04:00');

    await completeTask(gardener, waterings[2]);

    expect((await gardener.get('/me')).streakDays).toBe(3);
  });
});
