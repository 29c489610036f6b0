import { expect, test } from 'vitest';
import {
  addPost,
  addReports,
  createMember,
  createMembers,
  createModerator,
  MIXED_TEXT,
} from '../support/community-fixtures';
import { createSolidJpeg } from '../support/test-images';
import {
  choosePhoto,
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { startAppSuite } from './support/app-suite';
import { findMessage, sendMessage } from './support/community-actions';

const { server, openApp } = await startAppSuite();

async function openCommunity(user) {
  const page = await openApp(user);
  await openTab(page, 'Community');
  return page;
}

async function openFollowedPostOptions() {
  const [author, reader] = await createMembers(server, 2);
  const post = await addPost(author);
  await reader.put(`/follows/${author.garden.id}`);
  const page = await openCommunity(reader);
  await pressButton(page, 'Options');
  return { page, post };
}

test('the first post offers the visibility choice and asks for the rules', async () => {
  const gardener = await server.createGardener();
  const page = await openCommunity(gardener);

  await pressButton(page, 'New post');
  await pressButton(page, 'Add photo');
  await choosePhoto(page, await createSolidJpeg());
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await fillField(page, 'Text', MIXED_TEXT);
  await selectOption(page, 'Public');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Accept the rules');

  await expect(findText(page, '0 comments')).toBeVisible();
  const stranger = await createMember(server);
  expect(await stranger.get(`/posts?gardenId=${gardener.garden.id}`)).toMatchObject({
    items: [{ text: MIXED_TEXT, photos: [{ width: 640 }] }],
  });
});

test('starts a topic and replies to it', async () => {
  const page = await openCommunity(await createMember(server));
  await selectOption(page, 'Forum');

  await pressButton(page, 'New topic');
  await fillField(page, 'Title', 'Slugs');
  await fillField(page, 'Text', 'What helps?');
  await pressButton(page, 'Publish');
  await sendMessage(page, 'Write a reply', MIXED_TEXT);

  await expect(findMessage(page, MIXED_TEXT)).toBeVisible();
});

test('the third report removes a post from the feed', async () => {
  const { page, post } = await openFollowedPostOptions();
  await addReports(await createMembers(server, 2), { targetType: 'post', targetId: post.id });

  await pressButton(page, 'Report');
  await selectOption(page, 'Spam');
  await pressButton(page, 'Send report');

  await expect(findText(page, 'No posts yet')).toBeVisible();
});

test('blocking an author removes their posts from the feed', async () => {
  const { page } = await openFollowedPostOptions();

  await pressButton(page, 'Block Robin');
  await pressButton(page, 'Block');

  await expect(findText(page, 'No posts yet')).toBeVisible();
});

test('a moderator restores a hidden post, and the history records it', async () => {
  const [author, ...reporters] = await createMembers(server, 4);
  const post = await addPost(author, { text: 'Prize marrow' });
  await addReports(reporters, { targetType: 'post', targetId: post.id });
  const page = await openApp(await createModerator(server));
  await openMenuItem(page, 'Settings');
  await pressButton(page, 'Moderation');

  await pressButton(findText(page, 'Prize marrow').locator('..'), 'Restore');
  await expect(findText(page, 'Prize marrow')).toBeHidden();
  await selectOption(page, 'History');

  await expect(findText(page, /^Decided by Robin/)).toBeVisible();
  expect(await author.get(`/posts/${post.id}`)).toMatchObject({ hidden: false });
});
