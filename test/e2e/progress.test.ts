import { expect, test } from 'vitest';
import { createMember } from '../support/community-fixtures';
import { addPlant, addPlants } from '../support/garden-fixtures';
import { findText, openMenuItem, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

test('a new badge is announced and then appears on the garden page', async () => {
  const member = await createMember(server);
  const page = await openApp(member);
  await findText(page, 'No plants yet').waitFor();

  await Promise.all([expect(findText(page, 'New badge!')).toBeVisible(), addPlant(member)]);

  await findText(page, 'New badge!').waitFor({ state: 'hidden' });
  await openMenuItem(page, 'My page');
  await expect(findText(page, 'First sprout')).toBeVisible();
});

test('a private garden is on no leaderboard', async () => {
  const [viewer, friend, privateFriend] = await Promise.all(
    ['Robin', 'Basil', 'Fern'].map((displayName) => createMember(server, { displayName })),
  );
  for (const other of [friend, privateFriend]) {
    await addPlants(other, 2);
    await viewer.put(`/follows/${other.garden.id}`);
    await other.put(`/follows/${viewer.garden.id}`);
  }
  await privateFriend.patch(`/gardens/${privateFriend.garden.id}`, { visibility: 'private' });
  const page = await openApp(viewer);

  await openMenuItem(page, 'Progress');
  await selectOption(page, 'Leaderboard');

  for (const scope of ['Friends', 'Region', 'World']) {
    await selectOption(page, scope);
    await expect(page.getByRole('button', { name: /^Rank 1 Basil.*20 points$/ })).toBeVisible();
    await expect(findText(page, 'Fern')).toBeHidden();
  }
});
