import { NEARBY_RADII_KM } from '@plotling/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMembers, listItems } from '../../../../../../test/support/community-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();
const { database } = server.context;
const [viewer, owner] = await createMembers(server, 2);

function toUnitVector({ lat, lng }) {
  const [phi, lambda] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

/** By the chord between two unit vectors, so it shares no formula with the server. */
function getGreatCircleKm(from, to) {
  const target = toUnitVector(to);
  const chord = Math.hypot(...toUnitVector(from).map((value, axis) => value - target[axis]));
  return 2 * 6371.0088 * Math.asin(chord / 2);
}

/** Rounded positions; `latSpread` and `lngSpread` are in hundredths of a degree. */
function createPositionArbitrary({ lat, lng, latSpread = 50, lngSpread }) {
  const createOffset = (spread) => fc.integer({ min: -spread, max: spread });
  return fc
    .tuple(createOffset(latSpread), createOffset(lngSpread))
    .map(([latOffset, lngOffset]) => ({
      lat: (lat * 100 + latOffset) / 100,
      lng: (((lng * 100 + lngOffset + 54_000) % 36_000) - 18_000) / 100,
    }));
}

async function replaceListings(positions) {
  await database.query('DELETE FROM listings');
  return database.query(
    `INSERT INTO listings (id, "ownerId", type, title, body, lat, lng, "createdAt", "expiresAt")
     SELECT gen_random_uuid(), $1, 'cutting', 'Mint', '', lat, lng, now(), '2100-01-01'
     FROM json_to_recordset($2) AS (lat float8, lng float8) RETURNING id, lat, lng`,
    [owner.userId, JSON.stringify(positions)],
  );
}

const listSortedIds = (listings) => listings.map((listing) => listing.id).toSorted();

test.each([
  ['in Leipzig', { lat: 51, lng: 12, lngSpread: 80 }],
  ['within one town', { lat: 51, lng: 12, latSpread: 4, lngSpread: 6 }],
  ['across the date line', { lat: -17, lng: 180, lngSpread: 50 }],
  ['at 70° north', { lat: 70, lng: 25, lngSpread: 150 }],
  ['at 70° north across the date line', { lat: 70, lng: 180, lngSpread: 150 }],
  ['at the north pole', { lat: 89.5, lng: 0, lngSpread: 18_000 }],
])('radius results agree with a brute-force search %s', async (_name, area) => {
  const position = createPositionArbitrary(area);
  const property = fc.asyncProperty(
    position,
    fc.array(position, { minLength: 150, maxLength: 150 }),
    fc.constantFrom(...NEARBY_RADII_KM),
    async (center, positions, radiusKm) => {
      await database.query(
        'UPDATE gardens SET "roundedLat" = $2, "roundedLng" = $3 WHERE id = $1',
        [viewer.garden.id, center.lat, center.lng],
      );
      const listings = await replaceListings(positions);
      const getDistanceKm = (listing) => getGreatCircleKm(center, listing);
      const expected = listings.filter((listing) => getDistanceKm(listing) <= radiusKm);
      const expectedDistances = expected.map(getDistanceKm).toSorted((a, b) => a - b);

      const actual = await listItems(viewer, `/listings?radiusKm=${radiusKm}`);

      expect(listSortedIds(actual)).toEqual(listSortedIds(expected));
      expect(actual.map((listing) => listing.distanceKm)).toEqual(
        expectedDistances.map((distanceKm) => expect.closeTo(distanceKm, 5)),
      );
    },
  );
  await fc.assert(property, { numRuns: 15, seed: 1 });
});
