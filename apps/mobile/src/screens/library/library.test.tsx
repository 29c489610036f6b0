import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  pressRole,
  selectOption,
} from '../../../../../test/native/actions';
import { openApp, server, setOffline } from '../../../../../test/native/app-suite';
import { queryClient } from '../../offline/query-client';

async function openAppWithPlant(speciesName) {
  const gardener = await server.createGardener();
  const plant = await gardener.post('/plants', { speciesName, commonName: 'Test plant' });
  await openApp(gardener);
  await screen.findByRole('button', { name: /^Test plant, / });
  return { gardener, plant };
}

test("answering the kind question moves the plant to that kind's sheet", async () => {
  const { gardener, plant } = await openAppWithPlant('Rosa');
  await pressButton(/^Test plant, /);

  await pressButton(/^How does it grow/);
  await selectOption('It climbs and flowers once a year');
  await screen.findByRole('button', { name: /^Pruning, / });

  expect(await gardener.get(`/plants/${plant.id}`)).toMatchObject({
    speciesName: 'Rosa (rambling)',
  });
  expect(screen.queryByText(/\(rambling\)|How does it grow/)).toBeNull();
});

test("a tomato's page names its toxic parts and excepts the ripe fruit", async () => {
  await openAppWithPlant('Solanum lycopersicum');

  await pressButton(/^Test plant, /);

  expect(await screen.findByLabelText('People: Mildly toxic, some parts')).toBeTruthy();
  expect(
    await findText(/leaves, stems, unripe fruit. Not toxic to people: the ripe fruit/),
  ).toBeTruthy();
});

test('adds a plant from a filtered search, as the kind that was answered', async () => {
  const gardener = await server.createGardener();
  await openApp(gardener);
  await openTab('Plants');
  await pressButton('Browse plants');

  await pressRole('checkbox', 'Hardy here');
  await fillField('Plant name', 'raspberry');
  await pressButton('Raspberry');
  await pressButton('Add to garden');
  await findText('New plant');
  await pressButton('When is its main harvest?, Not sure');
  await selectOption('In autumn');
  await pressButton('Add to garden');
  await findText(/is now in your garden/);

  expect((await gardener.get('/plants')).items).toMatchObject([
    { speciesName: 'Rubus idaeus (autumn)' },
  ]);
});

test('opens a guide that a search found', async () => {
  await openApp(await server.createGardener());
  await openMenuItem('Library');

  await fillField('Plant name', 'wisteria');
  await selectOption('Guides');
  await pressButton(/^Prune wisteria/);

  expect(await findText('The usual mistake')).toBeTruthy();
});

test("a plant's facts and their guides open offline without an earlier visit", async () => {
  await openAppWithPlant('Rosa (rambling)');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await setOffline(true);

  await pressButton(/^Test plant, /);
  await pressButton('All care facts');
  await pressButton(/^Pruning, /);

  expect(await screen.findByRole('heading', { name: 'Prune a rambling rose' })).toBeTruthy();
});
