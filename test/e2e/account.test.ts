import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { parseExport } from '../account/export-archive';
import { addPlant } from '../support/garden-fixtures';
import { LEIPZIG } from '../support/test-server';
import { findText, openMenuItem, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { signInThroughPopup, submitName, submitSoilAndGarden } from './support/onboarding-actions';

const { server, openApp } = await startAppSuite();

test('acceptance check 12: deleting the account signs out, and the next sign-in starts empty', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  const page = await openApp(gardener, {
    permissions: ['geolocation'],
    geolocation: { latitude: LEIPZIG.lat, longitude: LEIPZIG.lng },
  });
  await openMenuItem(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');
  await expect(findText(page, 'Your account has been deleted.')).toBeVisible();

  await signInThroughPopup(page, server, gardener.email);
  await submitName(page);
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Next');
  await submitSoilAndGarden(page);
  await expect(findText(page, 'No plants yet')).toBeVisible();
});

test('one tap hands the export to the share service', async () => {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  const page = await openApp(gardener);
  await openMenuItem(page, 'Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export my data'),
  ]);

  const { recordsByTable } = parseExport(await readFile(await download.path()));
  expect(recordsByTable.plants).toMatchObject([{ id: plant.id }]);
});
