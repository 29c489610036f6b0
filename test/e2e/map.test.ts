import { beforeEach, expect, test } from 'vitest';
import { addPost, addReports, createMember, createMembers } from '../support/community-fixtures';
import { ATHENS } from '../support/test-server';
import { findText, openMenuItem, openTab, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const REFRESH_INTERVAL_MS = 30_000;

const { server, openApp } = await startAppSuite();
let owner;
let post;

const findBloomPin = (page) => page.getByRole('button', { name: 'Bloom', exact: true });

async function openMap(user) {
  const page = await openApp(user);
  await openTab(page, 'Map');
  await findBloomPin(page).waitFor();
  return page;
}

async function expectEmptyMap(page) {
  await expect(findText(page, 'Nothing here right now')).toBeVisible();
  await expect(findBloomPin(page)).toBeHidden();
}

async function changeSettings(page, applyChange) {
  await openTab(page, 'Home');
  await openMenuItem(page, 'Settings');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    applyChange(),
  ]);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');
  await openTab(page, 'Map');
}

beforeEach(async () => {
  await server.context.database.query('DELETE FROM users');
  owner = await createMember(server, { name: 'Rose yard', showOnMap: true });
  post = await addPost(owner, { kind: 'bloom' });
});

test('acceptance check 8: the blooms of a garden that is set to private leave the map', async () => {
  const page = await openMap(owner);

  await changeSettings(page, async () => {
    await pressButton(page, /^Visibility/);
    await selectOption(page, 'Private');
  });

  await expectEmptyMap(page);
});

test('the blooms of a garden that leaves the map disappear', async () => {
  const page = await openMap(owner);

  await changeSettings(page, () => page.getByRole('switch', { name: 'Show on the map' }).click());

  await expectEmptyMap(page);
});

test('a hidden post leaves an open map', async () => {
  const reporters = await createMembers(server, 3);
  const page = await openMap(reporters[0]);

  await addReports(reporters, { targetType: 'post', targetId: post.id });

  await expectEmptyMap(page);
});

test("a block removes the owner's pins at the next timed refresh", async () => {
  const viewer = await createMember(server);
  const page = await openMap(viewer);

  await owner.put(`/blocks/${viewer.userId}`);
  await page.clock.fastForward(REFRESH_INTERVAL_MS);

  await expectEmptyMap(page);
});

test('a pin opens a preview card, which opens the garden', async () => {
  const page = await openMap(await createMember(server));

  await findBloomPin(page).click();
  await pressButton(page, /Rose yard.*Leipzig/);

  await expect(page.getByRole('heading', { name: 'Rose yard' })).toBeVisible();
});

test('one tap loads the pins of the whole world', async () => {
  await addPost(await createMember(server, { ...ATHENS, showOnMap: true }), { kind: 'harvest' });
  const page = await openMap(owner);

  await pressButton(page, 'Whole world');

  await expect(page.getByRole('button', { name: 'Harvest', exact: true })).toBeVisible();
});
