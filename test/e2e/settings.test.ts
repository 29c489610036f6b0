import { expect, test } from 'vitest';
import { addPlant } from '../support/garden-fixtures';
import { fillField, findText, openMenuItem, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openSettings(gardener) {
  const page = await openApp(gardener);
  await openMenuItem(page, 'Settings');
  return page;
}

function waitForPatch(page) {
  return page.waitForResponse((response) => response.request().method() === 'PATCH');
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

test('plant names follow the language', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });
  const page = await openSettings(gardener);

  await switchToGerman(page);
  await pressButton(page, 'Zurück');

  await expect(findText(page, 'Tomate')).toBeVisible();
});

test('shows a new garden name on Home', async () => {
  const page = await openSettings(await server.createGardener());

  await pressButton(page, /^Garden name/);
  await fillField(page, 'Garden name', 'Roof terrace');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Roof terrace' })).toBeVisible();
});

test('saves a new visibility', async () => {
  const gardener = await server.createGardener();
  const page = await openSettings(gardener);

  await pressButton(page, /^Visibility/);
  await Promise.all([waitForPatch(page), selectOption(page, 'Public')]);

  expect(await gardener.get(`/gardens/${gardener.garden.id}`)).toMatchObject({
    visibility: 'public',
  });
});

test('saves the reminder hour and the units', async () => {
  const gardener = await server.createGardener();
  const page = await openSettings(gardener);

  for (const [row, option] of [
    [/^Time of day/, /^6:00\sPM/],
    [/^Temperature/, 'Fahrenheit (°F)'],
    [/^Measurements/, 'Imperial'],
  ]) {
    await pressButton(page, row);
    await Promise.all([waitForPatch(page), selectOption(page, option)]);
  }

  expect(await gardener.get('/me')).toMatchObject({
    reminderHour: 18,
    temperatureUnit: 'fahrenheit',
    measurementSystem: 'imperial',
  });
});

test('turns reminders off', async () => {
  const gardener = await server.createGardener();
  const page = await openSettings(gardener);

  await Promise.all([
    waitForPatch(page),
    page.getByRole('switch', { name: 'Send reminders' }).click(),
  ]);

  expect(await gardener.get('/me')).toMatchObject({ remindersEnabled: false });
});
