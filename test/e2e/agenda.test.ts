import { beforeEach, expect, test } from 'vitest';
import { createMildForecast } from '../../dev/server/stand-ins/weather-server';
import { addDiagnosis } from '../support/diagnosis-fixtures';
import { addPlant, listOpenWaterings, listTasks } from '../support/garden-fixtures';
import { fillField, findText, openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const TASK_LIST_URL = /\/tasks(\/changes)?(\?|$)/;

const { server, openApp } = await startAppSuite();

beforeEach(() => server.setForecast(createMildForecast(server.clock.now())));

async function openAgenda(gardener) {
  const page = await openApp(gardener);
  await openTab(page, 'Agenda');
  return page;
}

test('acceptance check 5: 8 mm tomorrow shows the watering as skipped', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { lastWateredOn: gardener.getDate(-6) });
  await server.setForecast([{ date: gardener.getDate(1), precipMm: 8, maxC: 20, minC: 12 }]);

  const page = await openAgenda(gardener);

  await expect(findText(page, /^Skipped: rain expected \(8\smm\)$/)).toBeVisible();
});

test('ticking a zone completes only the tasks in it', async () => {
  const gardener = await server.createGardener();
  for (const zone of ['Bed', 'Bed', 'Porch']) await addPlant(gardener, { zone });
  const page = await openAgenda(gardener);

  await Promise.all([
    page.waitForResponse('**/tasks/complete'),
    page.getByRole('checkbox', { name: 'Water: Bed' }).click(),
  ]);

  const doneTasks = (await listTasks(gardener)).filter((task) => task.state === 'done');
  expect(doneTasks.map((task) => task.plant.zone)).toEqual(['Bed', 'Bed']);
});

test('snoozing moves a watering to the next day', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  const page = await openAgenda(gardener);

  await pressButton(page, /Every 7 days/);
  await pressButton(page, 'Snooze one day');
  await findText(page, 'Snoozed').waitFor();

  expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: gardener.getDate(1) }]);
});

test("a custom task's reminder appears under the bell at its time", async () => {
  const page = await openAgenda(await server.createGardener());
  await pressButton(page, 'New task');
  await fillField(page, 'What needs doing?', 'Net the cherries');
  await pressButton(page, /Choose a time/);
  await page.locator('input[type=time]').fill('17:30');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add task');
  await findText(page, /^Reminder at 5:30/).waitFor();

  server.clock.setTime('2027-06-10T15:31:00Z');
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await pressButton(page, 'Notifications, 2 unread');

  await expect(page.getByRole('button', { name: /Net the cherries.*5:30/ })).toBeVisible();
});

test("a new task beyond the list's range is shown in the calendar", async () => {
  const page = await openAgenda(await server.createGardener());
  await pressButton(page, 'New task');
  await fillField(page, 'What needs doing?', 'Order bulbs');
  await pressButton(page, /2027/);
  await page.locator('input[type=date]').fill('2027-09-01');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add task');

  await expect(page.getByRole('checkbox', { name: 'Order bulbs' })).toBeVisible();
});

test("tapping a treat task shows the diagnosis's treatment steps", async () => {
  const gardener = await server.createGardener();
  const diagnosis = await addDiagnosis(gardener, (await addPlant(gardener)).id);
  const page = await openAgenda(gardener);

  await pressButton(page, /Treat.*Powdery mildew/);

  await expect(findText(page, diagnosis.treatment[0])).toBeVisible();
});

test('retrying a failed load shows the empty agenda', async () => {
  const page = await openApp(await server.createGardener());
  await page.route(TASK_LIST_URL, (route) => route.abort());
  await page.addInitScript(() =>
    localStorage.removeItem('plotling.query/["agenda","tasks"]/index'),
  );
  await page.reload();
  await openTab(page, 'Agenda');
  await findText(page, 'Try again').waitFor();

  await page.unroute(TASK_LIST_URL);
  await pressButton(page, 'Try again');

  await expect(findText(page, 'Nothing to do')).toBeVisible();
});
