import { addDays, EXPOSURES, GARDEN_KINDS, MS_PER_DAY } from '@plotling/contract';
import { careSheets } from '@plotling/data';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NIL as NIL_UUID } from 'uuid';
import {
  addPlant,
  addPlants,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer, SUITE_START_TIME } from '../../../../../../test/support/suite-server';
import { addDiagnosis } from '../../../../../../test/support/diagnosis-fixtures';
import { ScoreDayEntity, ScoreTotalEntity } from '../score/score.entities';
import { summarizeDays } from '../score/score.rules';
import { diffPlan } from './planner/diff-plan';
import { planAgenda } from './planner/plan-agenda';
import { loadPlannerInput } from './planning.queries';
import { getPlannedGardenDay } from './planning.service';

const server = await startSuiteServer();
const seed = 20270610;
const TODAY = '2027-06-10';
const DRY_MONTH = Array.from({ length: 30 }, (_, index) => ({
  date: addDays(TODAY, index - 30),
  precipMm: 0,
  maxC: 25,
  minC: 14,
}));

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
    hasCustomInterval: fc.boolean(),
    isInGround: fc.boolean(),
    isEstablished: fc.boolean(),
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
      const soil = {
        soilType: 'sandy',
        soilAwareWatering: true,
        wateringWeekdays: [3, 7],
        weatherSeries: [...DRY_MONTH, ...generated.forecast],
        fetchedOn: TODAY,
      };
      const input = { ...generated, soil, today: TODAY, openTasks: [], doneTasks: [] };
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

test('after any write, the stored agenda and score equal a full recomputation', async () => {
  const { database } = server.context;
  const speciesNames = ['Solanum lycopersicum', 'Rosa (bush)', 'Test plant'];
  const createCareChange = (number) => ({
    kind: GARDEN_KINDS[number % GARDEN_KINDS.length],
    isEnabled: number >= 40,
  });
  const writes = {
    advanceDay: ({ number }) => server.clock.advanceBy((1 + (number % 2)) * MS_PER_DAY),
    setForecast: (event) => server.setForecast(event.forecast),
    complete: ({ gardener, task }) => completeTask(gardener, task),
    completeLate: ({ gardener, task, number }) =>
      completeTask(gardener, task, `${gardener.getDate(-(number % 4))}T07:00:00Z`),
    completeDue: ({ gardener, tasks }) =>
      gardener.post('/tasks/complete', {
        taskIds: tasks.filter(({ dueOn }) => dueOn <= gardener.getDate()).map(({ id }) => id),
      }),
    undo: ({ gardener, tasks }) =>
      gardener.post('/tasks/undo', { taskIds: tasks.map(({ id }) => id) }),
    snooze: ({ gardener, task }) => gardener.post(`/tasks/${task.id}/snooze`, {}),
    cancelSnooze: ({ gardener, task }) => gardener.delete(`/tasks/${task.id}/snooze`),
    addTask: ({ gardener }) =>
      gardener.post('/tasks', { title: 'Weed', dueOn: gardener.getDate(1) }),
    addPlant: ({ gardener, number }) =>
      addPlant(gardener, {
        speciesName: speciesNames[number % 3],
        lastWateredOn: gardener.getDate(),
      }),
    movePlant: ({ gardener, plant, number }) =>
      gardener.patch(`/plants/${plant.id}`, { exposure: EXPOSURES[number % 3] }),
    setStatus: ({ gardener, plant }) =>
      gardener.patch(`/plants/${plant.id}`, {
        status: plant.status === 'dead' ? 'healthy' : 'dead',
      }),
    deletePlant: ({ gardener, plant }) => gardener.delete(`/plants/${plant.id}`),
    logWatering: ({ gardener, plant }) =>
      gardener.post('/waterings', { plantIds: [plant.id], wateredOn: gardener.getDate(-1) }),
    skip: ({ gardener, task }) => gardener.post(`/tasks/${task.id}/skip`),
    setPlantCare: ({ gardener, plant, number }) =>
      gardener.patch(`/plants/${plant.id}/care-plan`, createCareChange(number)),
    setGardenCare: ({ gardener, number }) =>
      gardener.patch('/agenda/settings', createCareChange(number)),
    diagnose: ({ gardener, plant }) =>
      addDiagnosis(gardener, plant.id, { problemCode: 'overwatering' }),
  };
  const event = fc.record({
    type: fc.constantFrom(...Object.keys(writes)),
    number: fc.nat(59),
    forecast,
  });

  /** A write may be refused, such as the snooze of a done task. */
  async function applyEvent(gardener, { type, number, ...fields }) {
    const tasks = await listTasks(gardener);
    const { items: plants } = await gardener.get('/plants');
    const [task, plant] = [tasks, plants].map(
      (items) => items[number % items.length] ?? { id: NIL_UUID },
    );
    try {
      await writes[type]({ ...fields, gardener, number, tasks, task, plant });
    } catch (error) {
      if (![400, 404, 409].includes(error.status)) throw error;
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(event), { minLength: 25, maxLength: 25 }),
      async (events) => {
        server.clock.setTime(SUITE_START_TIME);
        const gardener = await server.createGardener();
        const { userId } = gardener;
        await addPlants(gardener, 2);

        for (const generatedEvent of events) {
          await applyEvent(gardener, generatedEvent);

          const input = await loadPlannerInput(
            database,
            await getPlannedGardenDay(server.context, gardener.garden.id),
          );
          expect(diffPlan(input.openTasks, planAgenda(input))).toEqual({
            created: [],
            updated: [],
            cancelledIds: [],
          });
          expect(await database.findOneBy(ScoreTotalEntity, { userId })).toMatchObject(
            summarizeDays(await database.findBy(ScoreDayEntity, { userId })),
          );
        }
      },
    ),
    { seed, numRuns: 8, endOnFailure: true },
  );
}, 120_000);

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
