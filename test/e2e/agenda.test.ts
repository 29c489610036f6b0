import { expect, test } from 'vitest';
import { addPlant } from '../support/garden-fixtures';
import { findText, openTab, setOffline } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openAppWithPlant() {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  return openApp(gardener);
}

test('completing a task in the agenda adds 5 points on Home', async () => {
  const page = await openAppWithPlant();
  await page.getByLabel('Score: 10 points').waitFor();

  await openTab(page, 'Agenda');
  await page.getByRole('checkbox', { name: 'Water: Test plant' }).click();
  await openTab(page, 'Home');

  await expect(page.getByLabel('Score: 15 points')).toBeVisible();
});

test('shows the agenda after a restart without a connection', async () => {
  const page = await openAppWithPlant();
  await page.waitForFunction(() =>
    localStorage.getItem('plotling.queries')?.includes('["agenda","tasks"]'),
  );

  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Agenda');

  await expect(page.getByRole('checkbox', { name: 'Water: Test plant' })).toBeVisible();
  await expect(findText(page, "You're offline")).toBeVisible();
});
