import { LIMITS, MS_PER_DAY } from '@plotling/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addReports,
  createMember,
  createMembers,
  listItems,
  MIXED_TEXT,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addListing, openThread } from '../../../../../../test/support/listing-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { ATHENS } from '../../../../../../test/support/test-server';

const server = await startSuiteServer();
const [owner, viewer] = await createMembers(server, 2);

const listNearby = (query = '', client = viewer) => listItems(client, `/listings?${query}`);
const getTimeInDays = (dayCount) =>
  new Date(server.clock.now().getTime() + dayCount * MS_PER_DAY).toISOString();

beforeEach(async () => {
  await server.context.database.query('DELETE FROM listings; DELETE FROM blocks');
});

describe('a listing', () => {
  test('is found with its text and photo', async () => {
    const photo = await uploadTestPhoto(owner);
    await addListing(owner, { title: MIXED_TEXT, photoId: photo.id });

    expect(await listNearby()).toMatchObject([
      { title: MIXED_TEXT, direction: 'offer', state: 'open', photo: { id: photo.id } },
    ]);
  });

  test('is created once when the request is retried', async () => {
    const input = { type: 'help', title: 'Hedge', body: '' };
    const sendRequest = () => owner.post('/listings', input, { 'Idempotency-Key': 'key' });

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listNearby()).toHaveLength(1);
  });

  test('keeps its other fields when one is edited', async () => {
    const { id } = await addListing(owner, { direction: 'request' });

    const edited = await owner.patch(`/listings/${id}`, { title: 'Sage' });

    expect(edited).toMatchObject({ title: 'Sage', direction: 'request', body: 'Rooted in water' });
  });

  test.each(['taken', 'closed'])('is visible only to its owner when %s', async (state) => {
    const { id } = await addListing(owner);

    await owner.patch(`/listings/${id}`, { state });

    expect(await listNearby()).toEqual([]);
    await expect(viewer.get(`/listings/${id}`)).rejects.toMatchObject({ code: 'notFound' });
    expect(await listItems(owner, '/me/listings')).toMatchObject([{ id, state }]);
  });

  test('expires after 30 days', async () => {
    await addListing(owner);

    server.clock.advanceBy(30 * MS_PER_DAY - 60_000);
    expect(await listNearby()).toHaveLength(1);

    server.clock.advanceBy(60_000);
    expect(await listNearby()).toEqual([]);
    expect(await listItems(owner, '/me/listings')).toMatchObject([{ isExpired: true }]);
  });

  test('does not reveal its position after its expiry, even to a guest', async () => {
    const { id } = await addListing(owner);
    await openThread(viewer, id);

    server.clock.advanceBy(30 * MS_PER_DAY);

    await expect(viewer.get(`/listings/${id}`)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('is open for another 30 days after renewal', async () => {
    const { id } = await addListing(owner);
    await owner.patch(`/listings/${id}`, { state: 'closed' });
    server.clock.advanceBy(31 * MS_PER_DAY);

    await owner.post(`/listings/${id}/renew`);

    server.clock.advanceBy(29 * MS_PER_DAY);
    expect(await listNearby()).toMatchObject([{ id, isExpired: false }]);
  });

  test('is refused when its body exceeds the limit', async () => {
    const body = 'a'.repeat(LIMITS.bodyLength + 1);

    await expect(addListing(owner, { body })).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('an open garden', () => {
  test.each([
    [31, 'dateAfterExpiry'],
    [-2, 'dateInPast'],
    [-0.05, 'dateInPast'],
  ])('%f days from now is refused with %s', async (dayCount, code) => {
    const input = { type: 'openGarden', startsAt: getTimeInDays(dayCount) };

    await expect(addListing(owner, input)).rejects.toMatchObject({ code });
  });

  test('cannot be moved past its expiry', async () => {
    const { id } = await addListing(owner, { type: 'openGarden', startsAt: getTimeInDays(25) });
    server.clock.advanceBy(20 * MS_PER_DAY);

    const request = owner.patch(`/listings/${id}`, { startsAt: getTimeInDays(11) });

    await expect(request).rejects.toMatchObject({ code: 'dateAfterExpiry' });
  });

  test('that is over cannot be renewed without a new date', async () => {
    const { id } = await addListing(owner, { type: 'openGarden', startsAt: getTimeInDays(1) });
    server.clock.advanceBy(3 * MS_PER_DAY);

    await expect(owner.post(`/listings/${id}/renew`)).rejects.toMatchObject({ code: 'dateInPast' });
    expect(await listNearby()).toEqual([]);
  });

  test('is renewed by a new date after its 30 days', async () => {
    const { id } = await addListing(owner, { type: 'openGarden', startsAt: getTimeInDays(1) });
    server.clock.advanceBy(31 * MS_PER_DAY);

    await owner.patch(`/listings/${id}`, { startsAt: getTimeInDays(20) });

    expect(await listNearby()).toMatchObject([{ id, isExpired: false }]);
  });

  test('leaves Nearby a day after it starts', async () => {
    await addListing(owner, { type: 'openGarden', startsAt: getTimeInDays(2) });

    server.clock.advanceBy(2.5 * MS_PER_DAY);
    expect(await listNearby()).toHaveLength(1);

    server.clock.advanceBy(0.5 * MS_PER_DAY);
    expect(await listNearby()).toEqual([]);
  });
});

describe('Nearby', () => {
  test('filters by type and direction', async () => {
    await addListing(owner, { type: 'cutting', direction: 'request' });
    await addListing(owner, { type: 'help', direction: 'offer' });
    const { id } = await addListing(owner, { type: 'help', direction: 'request' });

    expect(await listNearby('type=help&direction=request')).toMatchObject([{ id }]);
  });

  test('refuses a radius that is not offered', async () => {
    await expect(listNearby('radiusKm=7')).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('does not change when either garden moves within its rounded position', async () => {
    const lister = await createMember(server, { lat: 51.33962, lng: 12.37129 });
    const searcher = await createMember(server, { lat: 51.376, lng: 12.37 });
    await addListing(lister);
    const listingsBefore = await listNearby('radiusKm=5', searcher);

    await lister.patch(`/gardens/${lister.garden.id}`, { lat: 51.3351, lng: 12.3749 });
    await searcher.patch(`/gardens/${searcher.garden.id}`, { lat: 51.3849, lng: 12.3651 });

    expect(listingsBefore).toMatchObject([{ lat: 51.34, lng: 12.37 }]);
    expect(await listNearby('radiusKm=5', searcher)).toEqual(listingsBefore);
  });

  test('loses the listings of a garden that moves away', async () => {
    const lister = await createMember(server);
    await addListing(lister);

    await lister.patch(`/gardens/${lister.garden.id}`, ATHENS);

    expect(await listNearby()).toEqual([]);
    expect(await listNearby('', lister)).toMatchObject([{ lat: 37.98, lng: 23.73 }]);
  });

  test('does not link to a private garden', async () => {
    await addListing(await createMember(server, { visibility: 'private' }));

    expect(await listNearby()).toMatchObject([{ owner: { gardenId: null } }]);
  });

  test.each([
    ['its owner blocks the viewer', () => owner.put(`/blocks/${viewer.userId}`)],
    ['the viewer blocks its owner', () => viewer.put(`/blocks/${owner.userId}`)],
    [
      'three users report it',
      async (targetId) =>
        addReports(await createMembers(server, 3), { targetType: 'listing', targetId }),
    ],
    ['it is deleted', (id) => owner.delete(`/listings/${id}`)],
  ])('loses a listing when %s', async (_name, applyChange) => {
    const { id } = await addListing(owner);

    await applyChange(id);

    expect(await listNearby()).toEqual([]);
  });
});
