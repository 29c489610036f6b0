import { MS_PER_DAY } from '@plotling/contract';
import { expect, test, vi } from 'vitest';
import {
  addPlant,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { MELBOURNE } from '../../../../../../test/support/test-server';
import { refreshAgendasJob } from './agenda.jobs';

const server = await startSuiteServer();

const setTomorrowsWeather = (weather) =>
  server.setForecast([{ date: '2027-06-11', precipMm: 0, maxC: 20, minC: 12, ...weather }]);

async function createGardenerWithWateringTomorrow() {
  const gardener = await server.createGardener();
  await addPlant(gardener, { lastWateredOn: '2027-06-04' });
  return gardener;
}

test('8 mm tomorrow skips the watering with "rain expected"', async () => {
  const gardener = await createGardenerWithWateringTomorrow();

  await setTomorrowsWeather({ precipMm: 8 });

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: '2027-06-11', state: 'skipped', skipReason: 'rain expected', forecastValue: 8 },
  ]);
});

test('the same task is pending again when its rain leaves the forecast', async () => {
  const gardener = await createGardenerWithWateringTomorrow();
  await setTomorrowsWeather({ precipMm: 8 });
  const [skipped] = await listOpenWaterings(gardener);

  await setTomorrowsWeather({ precipMm: 1 });

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { id: skipped.id, state: 'pending', skipReason: null },
  ]);
});

test('the next watering counts from a past skip', async () => {
  const gardener = await createGardenerWithWateringTomorrow();
  await setTomorrowsWeather({ precipMm: 8 });

  server.clock.advanceBy(2 * MS_PER_DAY);

  expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-18' }]);
});

test('a late completion replaces a past skip', async () => {
  const gardener = await createGardenerWithWateringTomorrow();
  await setTomorrowsWeather({ precipMm: 8 });
  const [skipped] = await listOpenWaterings(gardener);
  server.clock.advanceBy(2 * MS_PER_DAY);

  const done = await completeTask(gardener, skipped, '2027-06-10T16:00:00Z');

  expect(done).toMatchObject({ state: 'done', skipReason: null });
  expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: '2027-06-17' }]);
});

test('ten refreshes in a heat wave give the same agenda as one', async () => {
  const gardener = await createGardenerWithWateringTomorrow();
  await setTomorrowsWeather({ maxC: 31 });
  const firstAgenda = await listTasks(gardener);

  for (let index = 0; index < 9; index++) await setTomorrowsWeather({ maxC: 31 });

  expect(firstAgenda).toMatchObject([{ dueOn: '2027-06-10', weatherTag: 'moved for heat' }]);
  expect(await listTasks(gardener)).toEqual(firstAgenda);
});

test('an outage gives the plain interval with the tag', async () => {
  const gardener = await createGardenerWithWateringTomorrow();
  await setTomorrowsWeather({ precipMm: 8 });

  await server.setForecast(null);

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: '2027-06-11', state: 'pending', weatherTag: 'weather unavailable' },
  ]);
});

test("forecast days are matched by the garden's local date", async () => {
  server.clock.setTime('2027-06-10T20:00:00Z');
  const gardener = await server.createGardener(MELBOURNE);
  await addPlant(gardener);

  await setTomorrowsWeather({ precipMm: 8 });

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: '2027-06-11', state: 'skipped' },
  ]);
});

test('gardens in one cell share one request a day, for the center of the cell', async () => {
  await setTomorrowsWeather({});
  const fetchForecast = vi.spyOn(server.context.adapters.weather, 'fetchForecast');

  await server.createGardener({ lat: 48.13743, lng: 11.57549 });
  await server.createGardener({ lat: 48.12, lng: 11.61 });
  await refreshAgendasJob.run(server.context, {});

  expect(fetchForecast.mock.calls).toEqual([[{ lat: 48.1, lng: 11.6 }, expect.any(Number)]]);
});

test('the job fetches a new forecast on the next day', async () => {
  await server.createGardener();
  await setTomorrowsWeather({});
  const fetchForecast = vi.spyOn(server.context.adapters.weather, 'fetchForecast');
  server.clock.advanceBy(MS_PER_DAY);

  await refreshAgendasJob.run(server.context, {});

  expect(fetchForecast).toHaveBeenCalledWith({ lat: 51.3, lng: 12.4 }, expect.any(Number));
});

test('GET /weather returns the daily forecast', async () => {
  const gardener = await server.createGardener();
  await setTomorrowsWeather({ precipMm: 2.5 });

  expect((await gardener.get('/weather?lat=51.34&lng=12.37')).items).toEqual([
    { date: '2027-06-11', precipMm: 2.5, maxC: 20, minC: 12 },
  ]);
});

test('moving the garden south replans its harvest', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });

  await gardener.patch(`/gardens/${gardener.garden.id}`, MELBOURNE);

  const tasks = await listTasks(gardener, '?to=2028-06-01');
  expect(tasks.filter((task) => task.type === 'harvest')).toMatchObject([
    { dueOn: '2028-01-01', windowEndsOn: '2028-03-31' },
  ]);
});
