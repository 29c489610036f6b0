import escapeHtml from 'escape-html';
import { expect, test } from 'vitest';
import {
  addPost,
  addReports,
  createMember,
  createMembers,
  MIXED_TEXT,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

async function fetchPage({ garden }) {
  return (await fetch(garden.shareUrl)).text();
}

test("users' text is escaped everywhere on the page", async () => {
  const owner = await createMember(server, { name: MIXED_TEXT, displayName: MIXED_TEXT });
  await owner.patch(`/gardens/${owner.garden.id}`, { description: MIXED_TEXT });
  await addPost(owner, { text: `Post ${MIXED_TEXT}` });

  const page = await fetchPage(owner);

  expect(page).not.toContain('<b>');
  expect(page).toContain(`dir="auto">Post ${escapeHtml(MIXED_TEXT)}</p>`);
  expect(page).toContain(`property="og:title" content="${escapeHtml(MIXED_TEXT)}"`);
});

test('the page links to the garden in the app', async () => {
  const owner = await createMember(server);

  expect(await fetchPage(owner)).toContain(`href="plotling://gardens/${owner.garden.id}"`);
});

test('the preview image still loads after signed links have expired', async () => {
  const owner = await createMember(server);
  const photo = await uploadTestPhoto(owner);
  await owner.patch(`/gardens/${owner.garden.id}`, { coverPhotoId: photo.id });
  const [, imageUrl] = /og:image" content="(.+?)"/.exec(await fetchPage(owner));

  server.clock.setTime('2027-07-01T08:00:00Z');

  expect((await fetch(imageUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('a hidden post is not on the page', async () => {
  const [owner, ...reporters] = await createMembers(server, 4);
  const post = await addPost(owner, { text: 'Buy now' });
  await addPost(owner, { text: 'First rose' });

  await addReports(reporters, { targetType: 'post', targetId: post.id });

  const page = await fetchPage(owner);
  expect(page).toContain('First rose');
  expect(page).not.toContain('Buy now');
});

test("the page is in the owner's language", async () => {
  const [owner, firstRater, secondRater] = await createMembers(server, 3);
  await owner.patch('/me', { language: 'de' });
  await firstRater.put(`/ratings/${owner.garden.id}`, { stars: 4 });
  await secondRater.put(`/ratings/${owner.garden.id}`, { stars: 5 });

  expect(await fetchPage(owner)).toContain('4,5 (2 Bewertungen)');
});
