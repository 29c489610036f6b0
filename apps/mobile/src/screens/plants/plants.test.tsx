import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openTab,
  pickDate,
  pressButton,
  pressRole,
  selectOption,
} from '../../../../../test/native/actions';
import { openApp, server, setOffline } from '../../../../../test/native/app-suite';
import { addPlant, listOpenWaterings } from '../../../../../test/support/garden-fixtures';

async function searchByName(plantName) {
  const gardener = await server.createGardener();
  await openApp(gardener);
  await openTab('Plants');
  await pressButton('Add by name');
  await fillField('Plant name', plantName);
  return gardener;
}

async function openPlantEditor() {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  await openApp(gardener);
  await pressButton('Test plant, Thirsty');
  await pressButton('Edit plant');
  return gardener;
}

test('adds a plant as free text, with its interval and last watering', async () => {
  const gardener = await searchByName('Zzyzx');

  await pressButton(/^Add “Zzyzx”/);
  await selectOption('My own interval');
  await pressButton('Increase');
  await pickDate(/^Last watered/, new Date(2027, 5, 6));
  await pressButton('Add to garden');
  await screen.findByRole('button', { name: /^Zzyzx/ });

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: '2027-06-14', plant: { commonName: 'Zzyzx' } },
  ]);
});

test("preselects the care sheet's exposure", async () => {
  await searchByName('Sansevieria trifasciata');

  await pressButton(/Dracaena trifasciata/);

  expect(await screen.findByRole('radio', { name: 'Indoors' })).toBeChecked();
});

test('a small pot shows its shorter interval', async () => {
  await searchByName('Lavandula');
  fireEvent.press(await findText('Lavender'));

  await selectOption('In a pot');
  await selectOption('Small');

  expect(await findText(/^Every 3 days/)).toBeOnTheScreen();
});

test("a room's round on Home opens to its plants, which can be completed singly", async () => {
  const gardener = await server.createGardener();
  for (const commonName of ['Fern', 'Ivy']) await addPlant(gardener, { commonName, zone: 'Hall' });
  await openApp(gardener);

  await pressButton(/Water: Hall/);
  await pressRole('checkbox', 'Water: Fern');

  await waitFor(async () => expect((await gardener.get('/home')).dueTaskCount).toBe(1));
});

test('offers no free text for the exact name of a care sheet', async () => {
  await searchByName('lily');

  await findText('Lilium');

  expect(screen.queryByText('Add “lily”')).toBeNull();
});

test('filters the inventory by zone', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { commonName: 'Fern', zone: 'Bathroom' });
  await addPlant(gardener, { commonName: 'Leek', zone: 'Raised bed' });
  await openApp(gardener);

  await openTab('Plants');
  await selectOption('Bathroom');

  expect(await findText('Fern')).toBeOnTheScreen();
  expect(screen.queryByText('Leek')).toBeNull();
});

test('shows a new name after saving', async () => {
  await openPlantEditor();

  await fillField(/^Nickname/, 'Audrey');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Audrey' })).toBeOnTheScreen();
});

test('keeps typed text when the user cancels leaving', async () => {
  await openPlantEditor();

  await fillField(/^Nickname/, 'Audrey');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Audrey')).toBeOnTheScreen();
});

test('leaves the form when the user discards changes', async () => {
  await openPlantEditor();

  await fillField(/^Nickname/, 'Audrey');
  await pressButton('Back');
  await pressButton('Discard');

  expect(await findText('I could use a drink!')).toBeOnTheScreen();
});

test('rejects an interval past the limit beside its field', async () => {
  await openPlantEditor();

  await fillField('Water every', '121');

  expect(await findText('Enter 120 or less.')).toBeOnTheScreen();
});

test('a plant marked dead loses its watering', async () => {
  const gardener = await openPlantEditor();

  await selectOption('Dead');
  await pressButton('Save');
  await findText('Thanks for the care.');

  expect(await listOpenWaterings(gardener)).toEqual([]);
});

test('deletes a plant after confirmation', async () => {
  await openPlantEditor();

  await pressButton('Delete plant');
  await pressButton('Delete');

  expect(await findText('No plants yet')).toBeOnTheScreen();
});

test('says that the form is offline', async () => {
  await openPlantEditor();

  await setOffline(true);

  expect(await findText(/offline/i)).toBeOnTheScreen();
});
