import { LIMITS } from '@plotling/contract';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { addComment, createMember, MIXED_TEXT } from '../support/community-fixtures';
import { startServerProcess } from '../support/server-process';
import { SUITE_START_TIME } from '../support/suite-server';
import {
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  returnToDock,
  selectOption,
} from './support/actions';
import { startAppSuite } from './support/app-suite';
import { findMessage, sendMessage } from './support/community-actions';

const { server, openApp, openSharedApp } = await startAppSuite();

let user, page;
beforeAll(async () => {
  server.clock.setTime(SUITE_START_TIME);
  user = await createMember(server, { displayName: 'Kim' });
  page = await openSharedApp(user);
});
beforeEach(() => returnToDock(page));

/** Finds the garden by its name, which must be unique in this file. */
async function openGarden({ name }, targetPage = page) {
  await openTab(targetPage, 'Community');
  await pressButton(targetPage, /^Find gardens/);
  await fillField(targetPage, 'Garden name', name);
  await pressButton(targetPage, new RegExp(name));
}

test('acceptance check 6: changing a rating keeps the count at 1 and updates the average', async () => {
  const { garden } = await createMember(server, { name: 'Orchard' });
  await openGarden(garden);

  await selectOption(page, '4 stars');
  await expect(findText(page, '4 · 1 rating')).toBeVisible();

  await selectOption(page, '2 stars');
  await expect(findText(page, '2 · 1 rating')).toBeVisible();
});

test('acceptance check 7: the owner sees no rating control', async () => {
  await openTab(page, 'Home');

  await openMenuItem(page, 'My page');

  await expect(findText(page, 'No ratings yet')).toBeVisible();
  await expect(page.getByRole('radio', { name: /star/ })).toBeHidden();
});

test('a comment appears live and as typed in a browser on a second server process', async () => {
  const secondServer = await startServerProcess(server);
  onTestFinished(() => secondServer.close());
  const { garden } = await createMember(server, { name: 'Meadow' });
  const readerPage = await openApp(await createMember(server), { apiUrl: secondServer.apiUrl });
  await openGarden(garden, readerPage);
  await openGarden(garden);
  await selectOption(page, 'Comments');
  await selectOption(readerPage, 'Comments');
  await findText(readerPage, "It's quiet here").waitFor();

  await sendMessage(page, 'Write a comment', MIXED_TEXT);

  await expect(findMessage(readerPage, MIXED_TEXT)).toBeVisible();
});

test('refuses a comment past the limit, and keeps the draft through a restart', async () => {
  const { garden } = await createMember(server, { name: 'Rockery' });
  const draft = 'a'.repeat(LIMITS.commentLength + 1);
  await openGarden(garden);
  await selectOption(page, 'Comments');

  await fillField(page, 'Write a comment', draft);
  await page.reload();
  await openGarden(garden);
  await selectOption(page, 'Comments');

  await expect(findText(page, 'Too long. The character limit is 1,000.')).toBeVisible();
  expect(await page.getByRole('button', { name: 'Send' }).isDisabled()).toBe(true);
  expect(await page.getByRole('textbox').inputValue()).toBe(draft);
});

test('a garden comment that is opened from the bell scrolls into view', async () => {
  await addComment(await createMember(server), { gardenId: user.garden.id }, 'Fine beans');
  await openTab(page, 'Home');

  await pressButton(page, /^Notifications/);
  await pressButton(page, /^Robin commented on your garden/);

  const composerBox = await page.getByRole('textbox').boundingBox();
  const getCommentTop = async () => (await findText(page, 'Fine beans').boundingBox()).y;
  await expect.poll(getCommentTop, { timeout: 10_000 }).toBeLessThan(composerBox.y);
});

test('a followers garden opens once its owner approves the request from the bell', async () => {
  const owner = await createMember(server, { name: 'Courtyard', visibility: 'followers' });
  await openGarden(owner.garden);
  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('heading', { name: 'Latest posts' }).waitFor();

  await pressButton(page, 'Ask to follow');
  await pressButton(ownerPage, 'Notifications, 1 unread');
  await pressButton(ownerPage, /^Kim asked to follow you/);
  await pressButton(ownerPage, 'Approve');

  await expect(findText(page, 'Achievements')).toBeVisible();
});
