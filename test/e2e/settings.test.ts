import { expect, test } from 'vitest';
import { openMenuItem, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openSettings(gardener) {
  const page = await openApp(gardener);
  await openMenuItem(page, 'Settings');
  return page;
}

async function switchToGerman(page) {
  await pressButton(page, /^Language/);
  await selectOption(page, 'Deutsch');
}

test('acceptance check 11: switching to German translates the menus without a restart', async () => {
  const page = await openSettings(await server.createGardener());

  await switchToGerman(page);

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await pressButton(page, 'Zurück');
  for (const name of ['Start', 'Pflanzen', 'Aufgaben']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
});
