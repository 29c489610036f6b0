import { expect, test } from 'vitest';
import { listOpenWaterings } from '../support/garden-fixtures';
import { addBedPlant, createWeatherSeries } from '../support/soil-fixtures';
import { openTab, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

test('one tap snoozes a watering until the soil dries', async () => {
  const gardener = await server.createGardener({ soilType: 'loam' });
  await server.setForecast(createWeatherSeries(gardener));
  await addBedPlant(gardener);
  const page = await openApp(gardener);
  await openTab(page, 'Agenda');

  await pressButton(page, /Still moist: can wait until Monday/);

  await expect
    .poll(() => listOpenWaterings(gardener))
    .toMatchObject([{ state: 'snoozed', dueOn: gardener.getDate(4) }]);
});
