import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { ATHENS, LEIPZIG, MELBOURNE } from '../../../../../../test/support/test-server';
import { backfillElevationsJob } from './garden.jobs';

const server = await startSuiteServer();
const gardenInput = { name: 'Plot 7', soilType: 'clay', ...LEIPZIG };

test.each([
  [LEIPZIG, { climateZone: 'oceanic', regionName: 'Saxony', timeZone: 'Europe/Berlin' }],
  [ATHENS, { climateZone: 'mediterranean', regionName: 'Attica', timeZone: 'Europe/Athens' }],
  [MELBOURNE, { climateZone: 'oceanic', regionName: 'Victoria', timeZone: 'Australia/Melbourne' }],
  [
    { lat: -1.29, lng: 36.82 },
    { climateZone: 'tropical', timeZone: 'Africa/Nairobi' },
  ],
  [
    { lat: -16.5, lng: -68.15 },
    { townName: 'La Paz', climateZone: 'highland' },
  ],
  [
    { lat: -13.52, lng: -71.97 },
    { townName: 'Cusco', climateZone: 'highland' },
  ],
  [
    { lat: 4.61, lng: -74.08 },
    { townName: 'Bogotá', climateZone: 'highland' },
  ],
])('zone, region and time zone follow from %o', async (location, expected) => {
  const { garden } = await server.createGardener(location);

  expect(garden).toMatchObject(expected);
});

test('a new garden is private and off the map', async () => {
  const { garden } = await server.createGardener();

  expect(garden).toMatchObject({ visibility: 'private', showOnMap: false });
});

test('the user has no gardenId before onboarding', async () => {
  const user = await server.signIn();

  expect(await user.get('/me')).toMatchObject({ gardenId: null });
});

test('the user takes the time zone of the new garden', async () => {
  const gardener = await server.createGardener(ATHENS);

  expect(await gardener.get('/me')).toMatchObject({ timeZone: 'Europe/Athens' });
});

test('a second garden is refused', async () => {
  const gardener = await server.createGardener();

  await expect(gardener.post('/gardens', gardenInput)).rejects.toMatchObject({
    code: 'gardenExists',
  });
});

test('a retry with the same Idempotency-Key returns the same garden', async () => {
  const user = await server.signIn();
  const headers = { 'idempotency-key': 'onboarding-1' };

  const first = await user.post('/gardens', gardenInput, headers);

  expect(await user.post('/gardens', gardenInput, headers)).toEqual(first);
});

test('a corrected climate zone survives other edits', async () => {
  const gardener = await server.createGardener();
  const path = `/gardens/${gardener.garden.id}`;
  await gardener.patch(path, { climateZone: 'continental' });

  expect(await gardener.patch(path, gardenInput)).toMatchObject({ climateZone: 'continental' });
});

test('moving a garden derives its zone again', async () => {
  const gardener = await server.createGardener();

  const garden = await gardener.patch(`/gardens/${gardener.garden.id}`, ATHENS);

  expect(garden).toMatchObject({ climateZone: 'mediterranean', timeZone: 'Europe/Athens' });
});

test('another user cannot edit a garden', async () => {
  const [owner, stranger] = [await server.createGardener(), await server.createGardener()];

  const request = stranger.patch(`/gardens/${owner.garden.id}`, { name: 'Mine' });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test.each([
  ['tropical', 'highland'],
  ['alpine', 'alpine'],
])(
  'a La Paz garden that 0.2.0 stored as %s gets its elevation and the zone %s',
  async (climateZone, expectedZone) => {
    const gardens = server.context.database.getRepository('gardens');
    const { id } = (await server.createGardener({ lat: -16.5, lng: -68.15 })).garden;
    await gardens.update({ id }, { climateZone, elevationM: null });

    await backfillElevationsJob.run(server.context, {});

    const garden = await gardens.findOneByOrFail({ id });
    expect(garden.climateZone).toBe(expectedZone);
    expect(garden.elevationM).toBeGreaterThan(3000);
  },
);
