import { LIMITS } from '@plotling/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createMember, createMembers, MIXED_TEXT } from '../support/community-fixtures';
import { startServerProcess } from '../support/server-process';
import { fillField, findText, openMenuItem, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { findMessage, sendMessage } from './support/community-actions';

const { server, openApp } = await startAppSuite();

function openGarden(viewer, owner, options = {}) {
  return openApp(viewer, { ...options, linkPath: `/gardens/${owner.garden.id}` });
}

test('acceptance check 6: changing a rating keeps the count at 1 and updates the average', async () => {
  const [owner, visitor] = await createMembers(server, 2);
  const page = await openGarden(visitor, owner);

  await selectOption(page, '4 stars');
  await expect(findText(page, '4 · 1 rating')).toBeVisible();

  await selectOption(page, '2 stars');
  await expect(findText(page, '2 · 1 rating')).toBeVisible();
});

test('acceptance check 7: the owner sees no rating control', async () => {
  const page = await openApp(await createMember(server));

  await openMenuItem(page, 'My page');

  await expect(findText(page, 'No ratings yet')).toBeVisible();
  await expect(page.getByRole('radio', { name: /star/ })).toBeHidden();
});

test('a comment appears live and as typed in a browser on a second server process', async () => {
  const secondServer = await startServerProcess(server);
  onTestFinished(() => secondServer.close());
  const [owner, writer, reader] = await createMembers(server, 3);
  const readerPage = await openGarden(reader, owner, { apiUrl: secondServer.apiUrl });
  const writerPage = await openGarden(writer, owner);
  await selectOption(readerPage, 'Comments');
  await selectOption(writerPage, 'Comments');
  await findText(readerPage, "It's quiet here").waitFor();

  await sendMessage(writerPage, 'Write a comment', MIXED_TEXT);

  await expect(findMessage(readerPage, MIXED_TEXT)).toBeVisible();
});

test('refuses a comment past the limit, and keeps the draft through a restart', async () => {
  const [owner, visitor] = await createMembers(server, 2);
  const draft = 'a'.repeat(LIMITS.commentLength + 1);
  const page = await openGarden(visitor, owner);
  await selectOption(page, 'Comments');

  await fillField(page, 'Write a comment', draft);
  await page.reload();
  await selectOption(page, 'Comments');

  await expect(findText(page, 'Too long. The character limit is 1,000.')).toBeVisible();
  expect(await page.getByRole('button', { name: 'Send' }).isDisabled()).toBe(true);
  expect(await page.getByRole('textbox').inputValue()).toBe(draft);
});

test('a followers garden opens once its owner approves the request from the bell', async () => {
  const owner = await createMember(server, { visibility: 'followers' });
  const visitorPage = await openGarden(await createMember(server, { displayName: 'Kim' }), owner);
  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('heading', { name: 'Latest posts' }).waitFor();

  await pressButton(visitorPage, 'Ask to follow');
  await pressButton(ownerPage, 'Notifications, 1 unread');
  await pressButton(ownerPage, /^Kim asked to follow you/);
  await pressButton(ownerPage, 'Approve');

  await expect(findText(visitorPage, 'Achievements')).toBeVisible();
});
