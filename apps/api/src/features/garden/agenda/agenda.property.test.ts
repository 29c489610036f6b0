import { addDays, EXPOSURES, MS_PER_DAY } from '@plotling/contract';
import { careSheets } from '@plotling/data';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer, SUITE_START_TIME } from '../../../../../../test/support/suite-server';
import { diffPlan } from './planner/diff-plan';
import { planAgenda } from './planner/plan-agenda';

const server = await startSuiteServer();
const seed = 20270610;
const TODAY = '2027-06-10';

const createNullableInteger = (min, max) => fc.option(fc.integer({ min, max }));
const pastDate = fc.integer({ min: -40, max: 0 }).map((offset) => addDays(TODAY, offset));
const forecast = fc
  .array(
    fc.record({
      precipMm: createNullableInteger(0, 10),
      maxC: createNullableInteger(-5, 40),
      minC: createNullableInteger(-15, 20),
    }),
    { maxLength: 16 },
  )
  .map((days) => days.map((day, index) => ({ ...day, date: addDays(TODAY, index) })));

test('replanning twice changes nothing', () => {
  const plant = fc.record({
    id: fc.uuid(),
    exposure: fc.constantFrom(...EXPOSURES),
    wateringEveryDays: fc.integer({ min: 1, max: 30 }),
    addedOn: pastDate,
    lastWateredOn: fc.option(pastDate),
    lastSkippedOn: fc.option(pastDate),
    careSheet: fc.constantFrom(...careSheets),
  });
  const garden = fc.record({
    forecast,
    plants: fc.uniqueArray(plant, { selector: ({ id }) => id }),
    climate: fc.record({
      lat: fc.constantFrom(-38, 51),
      climateZone: fc.constantFrom('oceanic', 'mediterranean', 'tropical'),
    }),
  });

  fc.assert(
    fc.property(garden, (generated) => {
      const input = { ...generated, today: TODAY, openTasks: [], doneTasks: [] };
      const openTasks = planAgenda(input).map((task) => ({
        ...task,
        id: task.planKey,
        snoozedUntil: null,
        closedOn: null,
      }));

      expect(diffPlan(openTasks, planAgenda({ ...input, openTasks }))).toEqual({
        created: [],
        updated: [],
        cancelledIds: [],
      });
    }),
    { seed, numRuns: 500 },
  );
});

test('a living plant has exactly one open watering after any sequence of events', async () => {
  const applyEvent = {
    advanceDay: () => server.clock.advanceBy(MS_PER_DAY),
    setForecast: ({ event }) => server.setForecast(event.forecast),
    complete: ({ gardener, watering }) => watering && completeTask(gardener, watering),
    snooze: ({ gardener, watering }) =>
      watering && gardener.post(`/tasks/${watering.id}/snooze`, {}),
    markDead: ({ gardener, plant }) => gardener.patch(`/plants/${plant.id}`, { status: 'dead' }),
    revive: ({ gardener, plant }) => gardener.patch(`/plants/${plant.id}`, { status: 'healthy' }),
    async undo({ gardener }) {
      const taskIds = (await listTasks(gardener)).map((task) => task.id);
      if (taskIds.length > 0) await gardener.post('/tasks/undo', { taskIds });
    },
  };
  const events = fc.array(
    fc.record({ type: fc.constantFrom(...Object.keys(applyEvent)), forecast }),
    { minLength: 15, maxLength: 15 },
  );

  await fc.assert(
    fc.asyncProperty(events, async (generatedEvents) => {
      server.clock.setTime(SUITE_START_TIME);
      const gardener = await server.createGardener();
      const plant = await addPlant(gardener, {
        speciesName: 'Solanum lycopersicum',
        wateringEveryDays: 2,
      });
      let waterings = await listOpenWaterings(gardener);

      for (const event of generatedEvents) {
        await applyEvent[event.type]({ event, gardener, plant, watering: waterings[0] });
        waterings = await listOpenWaterings(gardener);
        const { status } = await gardener.get(`/plants/${plant.id}`);
        expect(waterings).toHaveLength(status === 'dead' ? 0 : 1);
      }
    }),
    { seed, numRuns: 12 },
  );
});

test('any order or repetition of completions gives the same score and streak', async () => {
  const daysAgo = fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 5, maxLength: 5 });
  const replayOrder = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 2, 4], { minLength: 8 });

  async function replayCompletions(dayOffsets, order) {
    const gardener = await server.createGardener();
    await addPlants(gardener, dayOffsets.length);
    const waterings = await listOpenWaterings(gardener);
    for (const index of order) {
      await completeTask(
        gardener,
        waterings[index],
        `${addDays(TODAY, -dayOffsets[index])}T07:00:00Z`,
      );
    }
    const { score, streakDays } = await gardener.get('/me');
    return { score, streakDays };
  }

  await fc.assert(
    fc.asyncProperty(daysAgo, replayOrder, async (dayOffsets, order) => {
      expect(await replayCompletions(dayOffsets, order)).toEqual(
        await replayCompletions(dayOffsets, [0, 1, 2, 3, 4]),
      );
    }),
    { seed, numRuns: 10 },
  );
});
