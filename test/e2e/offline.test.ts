import { expect, test } from 'vitest';
import { TOKEN_KEY } from '../../dev/browser/storage-keys';
import { addPlant, completeTask, listOpenWaterings, listTasks } from '../support/garden-fixtures';
import { MELBOURNE } from '../support/test-server';
import { findText, openTab, setOffline } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { waitForStoredQuery } from './support/query-cache';

const { server, openApp } = await startAppSuite();

function findCheckbox(page, plantName, checked?) {
  return page.getByRole('checkbox', { name: `Water: ${plantName}`, checked });
}

async function openAppWithPlants(plantNames, gardenOverrides?) {
  const gardener = await server.createGardener(gardenOverrides);
  const plants = [];
  for (const commonName of plantNames) plants.push(await addPlant(gardener, { commonName }));

  const page = await openApp(gardener);
  for (const queryKey of [['home'], ['agenda', 'tasks'], ['plants', 'list']]) {
    await waitForStoredQuery(page, queryKey);
  }
  return { gardener, plants, page };
}

function waitForEmptyQueue(page) {
  return page.waitForFunction(
    () => JSON.parse(localStorage.getItem('plotling.completions')).state.items.length === 0,
  );
}

async function listWateredNames(gardener) {
  const doneTasks = (await listTasks(gardener)).filter((task) => task.state === 'done');
  return doneTasks.map((task) => task.plant.commonName).sort();
}

async function completeCustomTask(gardener) {
  await completeTask(
    gardener,
    await gardener.post('/tasks', { title: 'Weed', dueOn: gardener.getDate() }),
  );
}

test('acceptance check 9: a task done offline is done on the server after reconnecting', async () => {
  const { gardener, page } = await openAppWithPlants(['Fern']);
  await page.getByLabel('Score: 10 points').waitFor();
  await setOffline(page, true);
  await findCheckbox(page, 'Fern').click();
  await expect(findText(page, 'Waiting to sync')).toBeVisible();
  expect(await listWateredNames(gardener)).toEqual([]);

  await setOffline(page, false);

  await expect(page.getByLabel('Score: 15 points')).toBeVisible();
  expect(await listWateredNames(gardener)).toEqual(['Fern']);
});

test('a cold start offline shows a queued completion on every screen', async () => {
  const { page } = await openAppWithPlants(['Fern']);
  const wateredSprite = page.getByRole('button', { name: /^Fern, (?!Thirsty)/ });
  await setOffline(page, true);
  await findCheckbox(page, 'Fern').click();

  await page.reload();

  await expect(findText(page, "You're offline")).toBeVisible();
  await expect(findText(page, '0 tasks')).toBeVisible();
  await expect(wateredSprite).toBeVisible();
  await openTab(page, 'Agenda');
  await expect(findCheckbox(page, 'Fern', true)).toBeVisible();
  await openTab(page, 'Plants');
  await wateredSprite.click();
  await expect(findText(page, /in 7 days/i)).toBeVisible();
});

test('a completion whose response is lost three times counts once', async () => {
  const { gardener, page } = await openAppWithPlants(['Fern']);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/tasks/complete', dropResponse, { times: 3 });

  await findCheckbox(page, 'Fern').click();
  await waitForEmptyQueue(page);

  expect(await gardener.get('/me')).toMatchObject({ score: 15 });
  expect(await listOpenWaterings(gardener)).toMatchObject([{ dueOn: gardener.getDate(7) }]);
});

test('a completion synced two days later counts for the day of the tap', async () => {
  server.clock.setTime('2027-01-09T08:00:00+11:00');
  const { gardener, page } = await openAppWithPlants(['Fern'], MELBOURNE);
  await completeCustomTask(gardener);
  await setOffline(page, true);
  await page.clock.setSystemTime('2027-01-10T08:00:00+11:00');
  await findCheckbox(page, 'Fern').click();
  for (const date of ['2027-01-11', '2027-01-12']) {
    server.clock.setTime(`${date}T08:00:00+11:00`);
    await completeCustomTask(gardener);
  }

  await setOffline(page, false);
  await waitForEmptyQueue(page);

  expect(await gardener.get('/me')).toMatchObject({ streakDays: 4 });
});

test('the queue survives a 401 and drops only the task of a deleted plant', async () => {
  const { gardener, plants, page } = await openAppWithPlants(['A', 'B', 'C']);
  await setOffline(page, true);
  for (const plant of plants) await findCheckbox(page, plant.commonName).click();
  await gardener.delete(`/plants/${plants[1].id}`);
  await gardener.post('/auth/logout');
  await setOffline(page, false);
  await findText(page, 'Continue with e-mail').waitFor();

  const session = await server.signIn(gardener.email);
  await page.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [TOKEN_KEY, session.token],
  );
  await page.reload();

  await expect(page.getByText('A task you ticked no longer exists')).toBeVisible();
  await waitForEmptyQueue(page);
  expect(await listWateredNames(session)).toEqual(['A', 'C']);
});
