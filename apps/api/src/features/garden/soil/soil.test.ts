import { MS_PER_DAY } from '@plotling/contract';
import { expect, test } from 'vitest';
import {
  addPlant,
  completeTask,
  listOpenWaterings,
} from '../../../../../../test/support/garden-fixtures';
import { addBedPlant, createWeatherSeries } from '../../../../../../test/support/soil-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

const AUTOMATIC = { wateringEveryDays: null };

async function createBed(plantOverrides = {}, rainMmByOffset = {}) {
  const gardener = await server.createGardener({ soilType: 'loam' });
  await server.setForecast(createWeatherSeries(gardener, rainMmByOffset));
  const plant = await addBedPlant(gardener, plantOverrides);
  return {
    gardener,
    getMoisture: () => gardener.get(`/plants/${plant.id}/moisture`),
    getWatering: async () => (await listOpenWaterings(gardener))[0],
    updateGarden: (changes) => gardener.patch(`/gardens/${gardener.garden.id}`, changes),
  };
}

test('a typed interval on moist soil stays due and says how long it can wait', async () => {
  const { gardener, getWatering } = await createBed();

  expect(await getWatering()).toMatchObject({
    dueOn: gardener.getDate(),
    moistUntil: gardener.getDate(4),
  });
});

test('by default a watering waits for the last round before the soil dries', async () => {
  const { gardener, getWatering } = await createBed(AUTOMATIC);

  expect(await getWatering()).toMatchObject({ dueOn: gardener.getDate(3), state: 'pending' });
});

test('with the switch off a watering follows its interval', async () => {
  const { gardener, getWatering, updateGarden } = await createBed(AUTOMATIC);

  await updateGarden({ soilAwareWatering: false });

  expect(await getWatering()).toMatchObject({ dueOn: gardener.getDate() });
});

test('sandy soil dries sooner than loam', async () => {
  const { gardener, getWatering, updateGarden } = await createBed(AUTOMATIC);

  await updateGarden({ soilType: 'sandy' });

  expect(await getWatering()).toMatchObject({ dueOn: gardener.getDate() });
});

test('adding a mature garden produces no watering', async () => {
  const gardener = await server.createGardener();
  await server.setForecast(createWeatherSeries(gardener));
  const speciesNames = ['Betula pendula', 'Rosa', 'Hosta', 'Syringa vulgaris', 'Lolium perenne'];

  await gardener.post('/plants/batch', {
    plants: speciesNames.map((speciesName) => ({ speciesName, isEstablished: true })),
  });

  expect(await listOpenWaterings(gardener)).toEqual([]);
});

test.each([
  ['a pot', { isInGround: false }, 'notInOpenGround'],
  ['a greenhouse bed', { exposure: 'covered' }, 'notInOpenGround'],
])('%s keeps its interval', async (_name, plantOverrides, status) => {
  const { gardener, getMoisture, getWatering } = await createBed({
    ...AUTOMATIC,
    ...plantOverrides,
  });

  expect(await getWatering()).toMatchObject({ dueOn: gardener.getDate(), moistUntil: null });
  expect(await getMoisture()).toMatchObject({ status });
});

test('a weather outage restores the plain interval', async () => {
  const { gardener, getMoisture, getWatering } = await createBed(AUTOMATIC);

  await server.setForecast(null);

  expect(await getWatering()).toMatchObject({ dueOn: gardener.getDate(), moistUntil: null });
  expect(await getMoisture()).toEqual({ status: 'weatherUnavailable' });
});

test('rain that fell fills the soil', async () => {
  const { getMoisture } = await createBed({}, { [-1]: 30 });

  expect(await getMoisture()).toMatchObject({ status: 'estimated', moisture: 1 });
});

test('rain that is only forecast does not extend the wait', async () => {
  const { gardener, getMoisture } = await createBed({}, { 0: 30, 1: 30 });

  expect(await getMoisture()).toMatchObject({ moistUntil: gardener.getDate(4) });
});

test("yesterday's forecast rain does not count before the weather is refreshed", async () => {
  const { gardener, getMoisture } = await createBed({}, { 0: 30 });

  server.clock.advanceBy(MS_PER_DAY);

  expect(await getMoisture()).toMatchObject({ moistUntil: gardener.getDate(3) });
});

async function skipWateringForRain(fallenMm) {
  const gardener = await server.createGardener();
  await server.setForecast(createWeatherSeries(gardener, { 0: 8 }));
  await addPlant(gardener);
  server.clock.advanceBy(MS_PER_DAY);
  await server.setForecast(createWeatherSeries(gardener, { [-1]: fallenMm }));
  return gardener;
}

test('a skipped watering returns when its rain did not come', async () => {
  const gardener = await skipWateringForRain(1);

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { state: 'pending', dueOn: gardener.getDate(), missedRain: { forecastMm: 8, fallenMm: 1 } },
  ]);
});

test('a skip stands when 5 mm fell', async () => {
  const gardener = await skipWateringForRain(5);

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: gardener.getDate(6), missedRain: null },
  ]);
});

test('a snooze of two intervals on moist soil saves two waterings', async () => {
  const { gardener, getWatering } = await createBed({ wateringEveryDays: 2 });
  const watering = await getWatering();
  await gardener.post(`/tasks/${watering.id}/snooze`, { until: watering.moistUntil });
  server.clock.advanceBy(4 * MS_PER_DAY);
  await server.setForecast(createWeatherSeries(gardener));

  await completeTask(gardener, watering);

  expect(await gardener.get('/agenda/savings')).toEqual({ savedWateringCount: 2 });
});

test('a postponed watering that is done at once saves nothing', async () => {
  const { gardener, getWatering } = await createBed(AUTOMATIC);

  await completeTask(gardener, await getWatering());

  expect(await gardener.get('/agenda/savings')).toEqual({ savedWateringCount: 0 });
});
