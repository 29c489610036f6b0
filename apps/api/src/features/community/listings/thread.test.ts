import { MS_PER_DAY } from '@plotling/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addReports,
  createMembers,
  createModerator,
  listItems,
  MIXED_TEXT,
} from '../../../../../../test/support/community-fixtures';
import {
  addListing,
  addMessage,
  openThread,
} from '../../../../../../test/support/listing-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';

const server = await startSuiteServer();
const [owner, guest, otherGuest] = await createMembers(server, 3);
let listing;
let thread;

beforeEach(async () => {
  server.clock.setTime(new Date());
  await server.context.database.query(
    'DELETE FROM listings; DELETE FROM blocks; DELETE FROM activities',
  );
  listing = await addListing(owner);
  thread = await openThread(guest, listing.id);
});

test('both participants read the messages, newest first', async () => {
  await addMessage(guest, thread.id, MIXED_TEXT);
  await addMessage(owner, thread.id, 'Yes');

  for (const participant of [owner, guest]) {
    expect(await listItems(participant, `/threads/${thread.id}/messages`)).toMatchObject([
      { authorId: owner.userId, text: 'Yes' },
      { authorId: guest.userId, text: MIXED_TEXT },
    ]);
  }
});

test('a message that is retried with edited text is stored once, with that text', async () => {
  const path = `/threads/${thread.id}/messages`;
  await guest.post(path, { text: 'Monday?' }, { 'idempotency-key': 'draft' });

  await guest.post(path, { text: 'Tuesday?' }, { 'idempotency-key': 'draft' });

  expect(await listItems(owner, path)).toMatchObject([{ text: 'Tuesday?' }]);
});

test('opening a thread again returns the same one', async () => {
  expect(await openThread(guest, listing.id)).toEqual(thread);
});

test('each guest has a separate thread', async () => {
  await addMessage(guest, thread.id, 'First');
  await addMessage(otherGuest, (await openThread(otherGuest, listing.id)).id, 'Second');

  expect(await listItems(guest, '/threads')).toMatchObject([{ excerpt: 'First' }]);
  expect(await listItems(owner, `/threads?listingId=${listing.id}`)).toMatchObject([
    { excerpt: 'Second', partner: { id: otherGuest.userId } },
    { excerpt: 'First', partner: { id: guest.userId } },
  ]);
});

test('a thread without messages is not listed', async () => {
  expect(await listItems(owner, '/threads')).toEqual([]);
});

test('several messages give the recipient one activity', async () => {
  await addMessage(guest, thread.id, 'Hello');
  await addMessage(guest, thread.id, 'Tomorrow?');

  expect(await listItems(owner, '/activity')).toMatchObject([
    { kind: 'message', subjectId: thread.id, excerpt: 'Tomorrow?' },
  ]);
});

test('reading a thread clears its unread count and its activity', async () => {
  await addMessage(guest, thread.id);
  expect(await owner.get(`/threads/${thread.id}`)).toMatchObject({ unreadCount: 1 });

  await owner.post(`/threads/${thread.id}/read`);

  expect(await owner.get(`/threads/${thread.id}`)).toMatchObject({ unreadCount: 0 });
  expect(await listItems(owner, '/activity')).toEqual([]);
});

test('only participants receive the socket event of a message', async () => {
  const channels = [`thread:${thread.id}`];
  const guestSocket = await connectSocket(server, guest, channels);
  const otherSocket = await connectSocket(server, otherGuest, channels);

  await addMessage(guest, thread.id);

  expect(await guestSocket.readEvents()).toEqual([{ type: 'threadChanged', threadId: thread.id }]);
  expect(await otherSocket.readEvents()).toEqual([]);
});

test('a conversation continues after the listing is taken', async () => {
  await addMessage(guest, thread.id);
  await owner.patch(`/listings/${listing.id}`, { state: 'taken' });

  await addMessage(guest, thread.id, 'Thank you');

  expect(await listItems(owner, '/threads')).toMatchObject([
    { excerpt: 'Thank you', listing: { state: 'taken' } },
  ]);
});

test('no conversation starts after the listing is taken', async () => {
  await owner.patch(`/listings/${listing.id}`, { state: 'taken' });

  await expect(addMessage(guest, thread.id)).rejects.toMatchObject({ code: 'listingClosed' });
});

test('a block ends the thread for both participants', async () => {
  await addMessage(guest, thread.id);

  await owner.put(`/blocks/${guest.userId}`);

  for (const participant of [owner, guest]) {
    expect(await listItems(participant, '/threads')).toEqual([]);
    await expect(addMessage(participant, thread.id)).rejects.toMatchObject({ code: 'notFound' });
  }
});

test('a moderator receives a reported message and no other', async () => {
  const moderator = await createModerator(server);
  await addMessage(guest, thread.id, 'Unreported');
  const message = await addMessage(guest, thread.id, 'Buy my seeds');

  await addReports([owner], { targetType: 'message', targetId: message.id });

  const queue = await listItems(moderator, '/reports');
  expect(queue).toMatchObject([{ text: 'Buy my seeds', contextTitle: listing.title }]);
  expect(JSON.stringify(queue)).not.toContain('Unreported');
});

describe('the guest of an open garden', () => {
  const getTimeInDays = (dayCount) => new Date(Date.now() + dayCount * MS_PER_DAY).toISOString();
  const startsAt = getTimeInDays(9);
  const editListing = (changes) => owner.patch(`/listings/${listing.id}`, changes);

  beforeEach(async () => {
    await editListing({ type: 'openGarden', startsAt: getTimeInDays(2) });
    await addMessage(guest, thread.id);
  });

  test.each([
    [{ type: 'rescheduled', startsAt }, () => editListing({ startsAt })],
    [{ type: 'closed' }, () => editListing({ state: 'closed' })],
    [
      { type: 'relocated' },
      () => owner.patch(`/gardens/${owner.garden.id}`, { lat: 51.4, lng: 12.4 }),
    ],
  ])('gets a line and a notice for %j', async (event, applyChange) => {
    await applyChange();

    expect(await listItems(guest, `/threads/${thread.id}/messages`)).toMatchObject([
      { event },
      { event: null },
    ]);
    expect(await listItems(guest, '/activity')).toMatchObject([
      { kind: 'listingEvent', subjectId: thread.id, details: { listingEvent: event } },
    ]);
  });

  test('is not told of a corrected title', async () => {
    await editListing({ title: 'Open day' });

    expect(await listItems(guest, '/activity')).toEqual([]);
  });

  test('is told when it is deleted', async () => {
    await owner.delete(`/listings/${listing.id}`);

    expect(await listItems(guest, '/activity')).toMatchObject([
      { excerpt: listing.title, details: { listingEvent: { type: 'deleted' } } },
    ]);
  });
});

describe.each([
  ['owner', owner],
  ['guest', guest],
])('the %s', (_role, participant) => {
  const hideListing = () =>
    server.context.database.update('listings', { id: listing.id }, { hidden: true });

  beforeEach(async () => {
    await addMessage(guest, thread.id);
  });

  test('sees that the listing is hidden', async () => {
    await hideListing();

    expect(await participant.get(`/threads/${thread.id}`)).toMatchObject({
      listing: { hidden: true, title: participant === owner ? listing.title : '' },
    });
  });

  test('cannot write while the listing is hidden', async () => {
    await hideListing();

    await expect(addMessage(participant, thread.id)).rejects.toMatchObject({
      code: 'listingClosed',
    });
  });

  test('sees that the listing has expired', async () => {
    server.clock.advanceBy(31 * MS_PER_DAY);

    expect(await participant.get(`/threads/${thread.id}`)).toMatchObject({
      listing: { isExpired: true },
    });
  });

  test('cannot write once the listing is deleted', async () => {
    await owner.delete(`/listings/${listing.id}`);

    await expect(addMessage(participant, thread.id)).rejects.toMatchObject({ code: 'notFound' });
  });
});
