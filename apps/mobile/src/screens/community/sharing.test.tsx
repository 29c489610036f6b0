import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
  waitForNoText,
} from '../../../../../test/native/actions';
import { network, openApp, server, setTime } from '../../../../../test/native/app-suite';
import { emitLink } from '../../../../../test/native/phone';
import { addPlant } from '../../../../../test/support/garden-fixtures';
import { addListing } from '../../../../../test/support/listing-fixtures';

async function createMember(overrides) {
  const member = await server.createGardener({ visibility: 'public', ...overrides });
  await member.put('/me/community-rules');
  return member;
}

const addPost = (author) => author.post('/posts', { kind: 'bloom', text: 'First shoots' });
const getGarden = (viewer, { garden } = viewer) => viewer.get(`/gardens/${garden.id}`);

async function openAsFollower() {
  const [owner, follower] = [await createMember(), await createMember()];
  const post = await addPost(owner);
  await follower.put(`/follows/${post.gardenId}`);
  await openApp(follower);
  await findText(post.text);
  return { owner, follower, post };
}

async function writeSecondPost(gardenOverrides) {
  const author = await createMember(gardenOverrides);
  await addPost(author);
  await openApp(author);
  await openTab('Community');
  await pressButton('New post');
  await fillField('Text', 'Tulips');
  return author;
}

test("a post leaves a follower's Home when its garden turns private", async () => {
  const { owner, post } = await openAsFollower();

  await owner.patch(`/gardens/${post.gardenId}`, { visibility: 'private' });

  await waitForNoText(post.text);
});

test("a new post reaches a follower's Home", async () => {
  const { owner } = await openAsFollower();

  await owner.post('/posts', { kind: 'story', text: 'Tulips' });

  expect(await findText('Tulips')).toBeOnTheScreen();
});

test('a new comment updates its count in the feed', async () => {
  const { owner, post } = await openAsFollower();
  await openTab('Community');
  await findText('0 comments');

  await owner.post('/comments', { postId: post.id, text: 'Thanks' });

  expect(await findText('1 comment')).toBeOnTheScreen();
});

test("a new plant updates the score on its garden's page", async () => {
  const { owner } = await openAsFollower();
  await emitLink(`plotling://gardens/${owner.garden.id}`);
  await findText('3');

  await addPlant(owner);

  expect(await findText('13')).toBeOnTheScreen();
});

test('a before/after post shows no date for a photo without a capture date', async () => {
  const author = await createMember();
  const jpeg = await server.createJpeg();
  const before = await author.uploadPhoto(jpeg);
  const after = await author.uploadPhoto(jpeg, { takenAt: '2027-05-01T10:00:00Z' });
  await author.post('/posts', { kind: 'beforeAfter', text: '', photoIds: [before.id, after.id] });
  await openApp(author);

  await openTab('Community');

  await findText('May 1, 2027');
  expect(screen.queryByText('June 10, 2027')).toBeNull();
});

test('a failed public post leaves the garden private', async () => {
  const author = await writeSecondPost({ visibility: 'private' });
  network.stub('POST /posts', () => {});
  await selectOption('Public');

  await pressButton('Publish');

  await waitFor(() =>
    expect(network.listRequests('POST /posts')).toMatchObject([
      { body: { audience: { visibility: 'public' } } },
    ]),
  );
  expect(await getGarden(author)).toMatchObject({ visibility: 'private' });
});

test('choosing Public with the map switch on says that earlier posts and pins appear', async () => {
  await writeSecondPost({ visibility: 'private', showOnMap: true });

  await selectOption('Public');

  expect(await findText(/earlier posts.*everyone.*will appear on the map/)).toBeOnTheScreen();
});

test('a later bloom of a public garden that is off the map offers the switch', async () => {
  await writeSecondPost();

  await selectOption('Bloom');

  expect(await findText('Show on the map')).toBeOnTheScreen();
});

test('leaving a post that is being sent does not offer to discard it', async () => {
  await writeSecondPost();
  network.stub('POST /posts', () => new Promise(() => {}));
  await pressButton('Publish');

  await pressButton('Back');

  expect(await findText('Still sending')).toBeOnTheScreen();
});

test('Settings can remove the followers of a garden that stops being public', async () => {
  const [owner, follower] = [await createMember(), await createMember()];
  await follower.put(`/follows/${owner.garden.id}`);
  await openApp(owner);
  View.prototype.measureInWindow.mockImplementation((callback) => callback(0, 0, 60, 60));
  await openMenuItem('Settings');
  await pressButton(/Public/);
  await selectOption(/^Followers/);

  await setSwitch('Keep my followers', false);
  await pressButton('Save');

  await waitFor(async () =>
    expect(await getGarden(follower, owner)).toMatchObject({
      access: 'locked',
      followState: 'none',
    }),
  );
});

test("a reply's notice names its topic and opens the page of that reply", async () => {
  const [author, replier] = [await createMember(), await createMember()];
  const topic = await author.post('/forum', { title: 'Slugs', body: 'Help', category: 'general' });
  await server.query(
    `INSERT INTO forum_replies (id, "topicId", "authorId", body, "createdAt")
     SELECT gen_random_uuid(), $1, $2, 'Earlier', '2027-06-01' FROM generate_series(1, 100)`,
    [topic.id, author.userId],
  );
  const reply = await replier.post(`/forum/${topic.id}/replies`, { body: 'Copper tape' });
  await openApp(author);
  await pressButton(/^Notifications/);

  await pressButton(/Slugs/);

  await findText('Show older');
  const queries = network.listRequests(/^GET .*replies/).map(({ url }) => new URL(url).search);
  expect([...new Set(queries)]).toEqual([`?anchorId=${reply.id}`]);
});

test('the notice of a moderated comment opens that comment', async () => {
  const [owner, author] = [await createMember(), await createMember()];
  await author.post('/comments', { postId: (await addPost(owner)).id, text: 'See seeds.com' });
  await openApp(author);
  await pressButton(/^Notifications/);

  await pressButton(/waiting for a moderator/);

  expect(await findText(/^Only you can see this/)).toBeOnTheScreen();
});

test('a past open garden is not listed again before it has a date', async () => {
  const owner = await createMember();
  const input = { type: 'openGarden', title: 'Roses and cake', startsAt: '2027-06-11T08:00:00Z' };
  const { id } = await addListing(owner, input);
  await setTime('2027-06-13T08:00:00Z');
  await openApp(owner);
  await openTab('Community');
  await selectOption('Nearby');
  await pressButton('My listings');
  await pressButton(/Roses and cake/);

  await pressButton('List it again');

  await findText('Date');
  expect(await owner.get(`/listings/${id}`)).toMatchObject({ isExpired: true });
});

test('Community returns to Nearby after a visit to Home', async () => {
  await openApp(await createMember());
  await openTab('Community');
  await selectOption('Nearby');

  await openTab('Home');
  await openTab('Community');

  expect(await screen.findByRole('radio', { name: 'Nearby' })).toBeChecked();
});
