import { MS_PER_DAY } from '@plotling/contract';
import { expect, onTestFinished, test } from 'vitest';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import {
  addPlant,
  completeTask,
  listOpenWaterings,
  listTasks,
} from '../../../../../../test/support/garden-fixtures';
import { addHolidayLink, submitRoundForm } from '../../../../../../test/support/holiday-fixtures';
import { createWeatherSeries } from '../../../../../../test/support/soil-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { buildApp } from '../../../app';
import { createLogger } from '../../../logger';

const DISABLED_CHECKBOX = /role="checkbox"[^>]*disabled/;

const server = await startSuiteServer();

async function createHoliday(plantOverrides = {}, startOffset = 0) {
  const owner = await server.createGardener();
  const plant = await addPlant(owner, plantOverrides);
  const [watering] = await listOpenWaterings(owner);
  const getState = async (task = watering) => (await owner.get(`/tasks/${task.id}`)).state;
  return { owner, plant, watering, getState, link: await addHolidayLink(owner, startOffset) };
}

const fetchText = async (url, headers = {}) => (await fetch(url, { headers })).text();
const fetchStatus = async (url) => (await fetch(url)).status;

test("a visitor's completion earns no points and no streak", async () => {
  const { owner, link, watering, getState } = await createHoliday();
  const { score } = await owner.get('/me');

  await submitRoundForm(link, 'complete', [watering]);

  expect(await getState()).toBe('done');
  expect(await owner.get('/me')).toMatchObject({ score, streakDays: 0 });
});

test("a visitor's harvest does not count for a badge", async () => {
  const { owner, link } = await createHoliday({ speciesName: 'Lactuca sativa' });
  const harvest = (await listTasks(owner)).find((task) => task.type === 'harvest');

  await submitRoundForm(link, 'complete', [harvest]);

  const { badges } = await owner.get('/progress');
  expect((await owner.get('/holiday-link')).link.completedTasks).toHaveLength(1);
  expect(badges.find((badge) => badge.code === 'firstHarvest').value).toBe(0);
});

test('a plant that a visitor brings in is indoors', async () => {
  server.clock.setTime('2027-10-20T10:00:00Z');
  const { owner, link, plant } = await createHoliday({
    speciesName: 'Citrus limon',
    isInGround: false,
  });
  await server.setForecast([{ date: owner.getDate(1), precipMm: 0, maxC: 8, minC: -1 }]);
  const task = (await listTasks(owner)).find(({ type }) => type === 'bringIn');

  await submitRoundForm(link, 'complete', [task]);

  expect(await owner.get(`/plants/${plant.id}`)).toMatchObject({ exposure: 'indoor' });
});

test('a visitor can undo their completion', async () => {
  const { owner, link, watering } = await createHoliday();
  await submitRoundForm(link, 'complete', [watering]);

  await submitRoundForm(link, 'undo', [watering]);

  expect(await listOpenWaterings(owner)).toMatchObject([{ id: watering.id, state: 'pending' }]);
});

test("a visitor cannot undo the owner's completion", async () => {
  const { owner, link, watering, getState } = await createHoliday();
  await completeTask(owner, watering);

  await submitRoundForm(link, 'undo', [watering]);

  expect(await getState()).toBe('done');
});

test("the page disables the checkbox of the owner's completion", async () => {
  const { owner, link, watering } = await createHoliday();

  await completeTask(owner, watering);

  expect(await fetchText(link.url)).toMatch(DISABLED_CHECKBOX);
});

test("the page keeps the checkbox of a visitor's completion enabled", async () => {
  const { link, watering } = await createHoliday();

  await submitRoundForm(link, 'complete', [watering]);

  expect(await fetchText(link.url)).not.toMatch(DISABLED_CHECKBOX);
});

test('a link cannot complete a custom task', async () => {
  const { owner, plant, link, getState } = await createHoliday();
  const task = await owner.post('/tasks', {
    title: 'Repot',
    dueOn: owner.getDate(),
    plantId: plant.id,
  });

  await submitRoundForm(link, 'complete', [task]);

  expect(await getState(task)).toBe('pending');
});

test("a link cannot open another garden's photo", async () => {
  const { link } = await createHoliday();
  const otherOwner = await server.createGardener();
  const plant = await addPlant(otherOwner, { photoId: (await uploadTestPhoto(otherOwner)).id });

  expect(await fetchStatus(`${link.url}/plants/${plant.id}/photo`)).toBe(404);
});

test('nothing can be completed before the first day', async () => {
  const { link, watering, getState } = await createHoliday({}, 1);

  await submitRoundForm(link, 'complete', [watering]);

  expect(await getState()).toBe('pending');
});

test("a link cannot complete another garden's task", async () => {
  const { link } = await createHoliday();
  const other = await createHoliday();

  await submitRoundForm(link, 'complete', [other.watering]);

  expect(await other.getState()).toBe('pending');
});

test('the page shows nothing else of the account', async () => {
  const { owner, plant, link } = await createHoliday();
  await owner.patch('/me', { displayName: 'Rosalind' });
  await owner.post('/tasks', { title: 'Hide the key', dueOn: owner.getDate(), plantId: plant.id });
  const { id, name, townName, lat, lng } = owner.garden;
  const secrets = [
    'Rosalind',
    'Hide the key',
    owner.email,
    owner.userId,
    id,
    name,
    townName,
    lat,
    lng,
  ];

  const page = await fetchText(link.url);

  expect(secrets.filter((secret) => page.includes(secret))).toEqual([]);
});

test('the request log omits the token', async () => {
  const { link } = await createHoliday();
  const { pathname } = new URL(link.url);
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const app = await buildApp({ ...server.context, logger });
  onTestFinished(() => app.close());

  await app.inject(pathname);

  expect(logLines.join('')).toContain('/h/:token');
  expect(logLines.join('')).not.toContain(pathname.split('/').at(-1));
});

test('the page sends no referrer and is not cached', async () => {
  const { link } = await createHoliday();

  const { headers } = await fetch(link.url);

  expect(Object.fromEntries(headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test("the page is in the visitor's language", async () => {
  const { link } = await createHoliday({ speciesName: 'Solanum lycopersicum' });

  expect(await fetchText(link.url, { 'accept-language': 'de-AT' })).toMatch(/Gartenrunde.*Tomate/s);
});

test("the owner's text is escaped", async () => {
  const { link } = await createHoliday({ zone: '<b>Bed</b>', commonName: '"><b>Bean</b>' });

  expect(await fetchText(link.url)).not.toContain('<b>');
});

test.each([
  ['dry', 2, 'Water this plant'],
  ['rainy', 4, 'rain is expected'],
])('a projected watering follows the forecast of a %s day', async (_name, dayOffset, expected) => {
  const { owner, link } = await createHoliday({ wateringEveryDays: 2 });

  await server.setForecast(createWeatherSeries(owner, { 4: 8 }));

  expect(await fetchText(`${link.url}?date=${owner.getDate(dayOffset)}`)).toContain(expected);
});

test.each([
  ['works on its last day', 6, 200],
  ['expires after its last day', 7, 404],
])('a link %s', async (_name, elapsedDays, expectedStatus) => {
  const { link } = await createHoliday();

  server.clock.advanceBy(elapsedDays * MS_PER_DAY);

  expect(await fetchStatus(link.url)).toBe(expectedStatus);
});

test('a new holiday does not revive an expired link', async () => {
  const { owner, link } = await createHoliday();
  server.clock.advanceBy(7 * MS_PER_DAY);

  await addHolidayLink(owner);

  expect(await fetchStatus(link.url)).toBe(404);
});

test('changing the dates keeps the URL', async () => {
  const { owner, link } = await createHoliday();

  expect(await addHolidayLink(owner, 0, 10)).toMatchObject({
    url: link.url,
    endsOn: owner.getDate(10),
  });
});

test('revoking a link ends access to its photos', async () => {
  const owner = await server.createGardener();
  const plant = await addPlant(owner, { photoId: (await uploadTestPhoto(owner)).id });
  const photoUrl = `${(await addHolidayLink(owner)).url}/plants/${plant.id}/photo`;
  expect(await fetchStatus(photoUrl)).toBe(200);

  await owner.delete('/holiday-link');

  expect(await fetchStatus(photoUrl)).toBe(404);
});

test.each([
  ['ends before it starts', 3, 2, 'invalidRequest'],
  ['lasts over 60 days', 0, 60, 'invalidRequest'],
  ['has ended', -5, -1, 'dateInPast'],
])('a holiday that %s is refused', async (_name, startOffset, endOffset, code) => {
  const owner = await server.createGardener();

  await expect(addHolidayLink(owner, startOffset, endOffset)).rejects.toMatchObject({ code });
});

test("a visitor's picking is recorded once and leaves the owner's harvest open", async () => {
  const owner = await server.createGardener();
  await addPlant(owner, { speciesName: 'Fragaria' });
  const harvest = (await listTasks(owner)).find((task) => task.type === 'harvest');
  const link = await addHolidayLink(owner);

  await submitRoundForm(link, 'complete', [harvest]);
  await submitRoundForm(link, 'complete', [harvest]);

  expect(await owner.get(`/tasks/${harvest.id}`)).toEqual(harvest);
  expect((await owner.get('/holiday-link')).link.completedTasks).toMatchObject([
    { type: 'harvest' },
  ]);
});

test('the owner can read what was done after the link has expired', async () => {
  const owner = await server.createGardener();
  await addPlant(owner, { exposure: 'indoor' });
  const waterings = await listOpenWaterings(owner);
  await submitRoundForm(await addHolidayLink(owner, 0, 0), 'complete', waterings);

  server.clock.advanceBy(MS_PER_DAY);

  expect(await owner.get('/holiday-link')).toMatchObject({
    link: null,
    endedHoliday: { completedTasks: [{ id: waterings[0].id }] },
  });
});
