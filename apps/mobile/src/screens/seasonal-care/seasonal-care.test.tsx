import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRole,
  selectOption,
  waitForNoText,
} from '../../../../../test/native/actions';
import { openApp, server } from '../../../../../test/native/app-suite';
import { addPlant, listTasks } from '../../../../../test/support/garden-fixtures';

async function openGarden(plantInput) {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener, plantInput);
  await openApp(gardener);
  return { gardener, plant };
}

test('keeping a weed ends its question', async () => {
  await openGarden({ speciesName: 'Taraxacum' });

  await pressButton(/Keep it or remove it/);
  await pressButton('Keep it');

  await waitForNoText('It spreads. Keep it or remove it?');
});

test("saves a plant's own months", async () => {
  const { gardener, plant } = await openGarden();
  await gardener.patch(`/plants/${plant.id}/care-plan`, { kind: 'prune', months: [3] });
  await pressButton('Test plant, Thirsty');
  await pressButton(/^Tasks through the year/);

  await pressButton('Months, March');
  await pressRole('checkbox', 'April');
  await pressButton('Save');
  await findText(/^March.+April$/);

  const { entries } = await gardener.get(`/plants/${plant.id}/care-plan`);
  expect(entries.find((entry) => entry.kind === 'prune').months).toEqual([3, 4]);
});

test('adds a weekly task for a zone', async () => {
  const { gardener } = await openGarden({ zone: 'Bed 1' });
  await openTab('Agenda');
  await pressButton('New task');

  await fillField('What needs doing?', 'Hoe');
  await selectOption('Every week');
  await pressButton(/^The whole garden/);
  // The zone is listed before its plants, whose rows name it too.
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Bed 1' }))[0]);
  await pressButton('Add task');
  await findText('Task added');

  expect((await listTasks(gardener)).find((task) => task.type === 'custom')).toMatchObject({
    zone: 'Bed 1',
    repeat: { unit: 'day', every: 7 },
  });
});
