import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addPost,
  addReports,
  addTopic,
  createMember,
  createMembers,
  createModerator,
  MIXED_TEXT,
} from '../support/community-fixtures';
import { SUITE_START_TIME } from '../support/suite-server';
import { createSolidJpeg } from '../support/test-images';
import {
  choosePhoto,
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

test('the first post offers the visibility choice and asks for the rules', async () => {
  const gardener = await server.createGardener();
  const page = await openApp(gardener);
  await openTab(page, 'Community');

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

describe('a moderator who has accepted the rules', () => {
  let user, page;
  beforeAll(async () => {
    server.clock.setTime(SUITE_START_TIME);
    user = await createModerator(server);
    page = await openSharedApp(user);
  });
  beforeEach(() => returnToDock(page));

  async function openForum() {
    await openTab(page, 'Community');
    await selectOption(page, 'Forum');
    await selectOption(page, 'All');
  }

  async function openFollowedPostOptions() {
    await openForum();
    const author = await createMember(server);
    const post = await addPost(author);
    await user.put(`/follows/${author.garden.id}`);
    await selectOption(page, 'Following');
    await pressButton(page, 'Options');
    return post;
  }

  test('starts a topic and replies to it', async () => {
    await openForum();

    await pressButton(page, 'New topic');
    await fillField(page, 'Title', 'Slugs');
    await fillField(page, 'Text', 'What helps?');
    await pressButton(page, 'Publish');
    await sendMessage(page, 'Write a reply', MIXED_TEXT);

    await expect(findMessage(page, MIXED_TEXT)).toBeVisible();
  });

  test('a new topic starts in the selected category', async () => {
    await openForum();
    await selectOption(page, 'Fruit');

    await pressButton(page, 'New topic');

    await findText(page, 'Photo (optional)').waitFor();
    await expect(page.getByRole('radio', { name: 'Fruit', checked: true })).toBeVisible();
  });

  test('deleting a topic closes its screen when the live update precedes the reply', async () => {
    const topic = await addTopic(user, { title: 'Moles' });
    await openForum();
    await pressButton(page, /^Moles/);
    await pressButton(page, 'Options');
    await pressButton(page, 'Delete');
    await page.route(`**/forum/${topic.id}`, async (route) => {
      if (route.request().method() !== 'DELETE') return route.continue();
      const response = await route.fetch();
      await findText(page, 'This is no longer here.').waitFor();
      await route.fulfill({ response });
    });

    await pressButton(page, 'Delete');

    await expect(page.getByRole('searchbox', { name: 'Search the forum' })).toBeVisible();
  });

  test('the third report removes a post from the feed', async () => {
    const post = await openFollowedPostOptions();
    await addReports(await createMembers(server, 2), { targetType: 'post', targetId: post.id });

    await pressButton(page, 'Report');
    await selectOption(page, 'Spam');
    await pressButton(page, 'Send report');

    await expect(findText(page, 'No posts yet')).toBeVisible();
  });

  test('blocking an author removes their posts from the feed', async () => {
    await openFollowedPostOptions();

    await pressButton(page, 'Block Robin');
    await pressButton(page, 'Block');

    await expect(findText(page, 'No posts yet')).toBeVisible();
  });

  test('a moderator restores a hidden post, and the history records it', async () => {
    const [author, ...reporters] = await createMembers(server, 4);
    const post = await addPost(author, { text: 'Prize marrow' });
    await addReports(reporters, { targetType: 'post', targetId: post.id });
    await openTab(page, 'Home');
    await openMenuItem(page, 'Settings');
    await pressButton(page, 'Moderation');

    await pressButton(findText(page, 'Prize marrow').locator('..'), 'Restore');
    await expect(findText(page, 'Prize marrow')).toBeHidden();
    await selectOption(page, 'History');

    await expect(findText(page, /^Decided by Robin/)).toBeVisible();
    expect(await author.get(`/posts/${post.id}`)).toMatchObject({ hidden: false });
  });
});
