import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  findText,
  openMenuItem,
  selectOption,
  waitForNoText,
} from '../../../../../test/native/actions';
import { openApp, server } from '../../../../../test/native/app-suite';
import { addPlant, addPlants } from '../../../../../test/support/garden-fixtures';

test('a new badge is announced and then appears on the garden page', async () => {
  const gardener = await server.createGardener({ visibility: 'public' });
  await openApp(gardener);
  await findText('No plants yet');

  await Promise.all([findText('New badge!'), addPlant(gardener)]);

  await waitForNoText('New badge!');
  await openMenuItem('My page');
  expect(await findText('First sprout')).toBeOnTheScreen();
});

test('a private garden is on no leaderboard', async () => {
  const [viewer, friend, privateFriend] = await Promise.all(
    ['Robin', 'Basil', 'Fern'].map((displayName) =>
      server.createGardener({ displayName, visibility: 'public' }),
    ),
  );
  for (const other of [friend, privateFriend]) {
    await addPlants(other, 2);
    await viewer.put(`/follows/${other.garden.id}`);
    await other.put(`/follows/${viewer.garden.id}`);
  }
  await privateFriend.patch(`/gardens/${privateFriend.garden.id}`, { visibility: 'private' });
  await openApp(viewer);

  await openMenuItem('Progress');
  await selectOption('Leaderboard');

  for (const scope of ['Friends', 'Region', 'World']) {
    await selectOption(scope);
    expect(await findText('Basil')).toBeOnTheScreen();
    expect(screen.queryByText('Fern')).toBeNull();
  }
});
