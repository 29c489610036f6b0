import { expect, test } from 'vitest';
import { listOpenWaterings } from '../support/garden-fixtures';
import { addBedPlant, createWeatherSeries } from '../support/soil-fixtures';
import { findText, openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openGardenWithMoistBed() {
  const gardener = await server.createGardener({ soilType: 'loam' });
  await server.setForecast(createWeatherSeries(gardener));
  await addBedPlant(gardener);
  return { gardener, page: await openApp(gardener) };
}

test('a plant whose due watering can wait is not thirsty', async () => {
  const { page } = await openGardenWithMoistBed();

  await openTab(page, 'Plants');

  await expect(findText(page, 'Healthy')).toBeVisible();
});

test('one tap snoozes a watering until the soil dries', async () => {
  const { gardener, page } = await openGardenWithMoistBed();
  await openTab(page, 'Agenda');

  await pressButton(page, /Still moist: can wait until Monday/);

  await expect
    .poll(() => listOpenWaterings(gardener))
    .toMatchObject([{ state: 'snoozed', dueOn: gardener.getDate(4) }]);
});
