import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { publishEvent } from '../../../events/publish-event';
import { IS_POST_ON_MAP, SHARED_POSITION } from '../../access/access.conditions';
import { getWindowStart, GRID_UNITS_PER_DEGREE } from './map-grid.rules';
import { MapPinEntity } from './map.entities';

/** `$1` is the owner's user id and `$2` the start of the longest window. */
const SELECT_EXPECTED_PINS = `
  SELECT posts.id, posts."gardenId", gardens."ownerId", posts.kind, posts."createdAt",
    round(${SHARED_POSITION.lng} * ${GRID_UNITS_PER_DEGREE})::int AS "gridX",
    round(${SHARED_POSITION.lat} * ${GRID_UNITS_PER_DEGREE})::int AS "gridY"
  FROM posts JOIN gardens ON gardens.id = posts."gardenId"
  WHERE gardens."ownerId" = $1 AND posts."createdAt" > $2 AND ${IS_POST_ON_MAP}`;

/** Call it in every transaction that changes a garden's position or what it shows on the map. */
export async function syncMapPins(transaction: AppContext, gardenId: string): Promise<void> {
  const { database, clock } = transaction;
  // The lock orders the owner's changes and a moderator's.
  const [garden] = await queryRows<{ ownerId: string }>(
    database,
    'SELECT "ownerId" FROM gardens WHERE id = $1 FOR NO KEY UPDATE',
    [gardenId],
  );
  if (!garden) return;

  const parameters = [garden.ownerId, getWindowStart('7d', clock.now())];
  const deletedPins = await queryRows(
    database,
    `DELETE FROM map_pins WHERE "ownerId" = $1 AND (id, "gridX", "gridY") NOT IN (
       SELECT id, "gridX", "gridY" FROM (${SELECT_EXPECTED_PINS}) expected
     ) RETURNING id`,
    parameters,
  );
  const insertedPins = await queryRows(
    database,
    `INSERT INTO map_pins (id, "gardenId", "ownerId", type, "createdAt", "gridX", "gridY")
     ${SELECT_EXPECTED_PINS} ON CONFLICT DO NOTHING RETURNING id`,
    parameters,
  );
  if (deletedPins.length + insertedPins.length > 0) {
    await publishMapChange(transaction, garden.ownerId);
  }
}

/** Call it before deleting a post or, without `id`, a user. Foreign keys then delete the pins. */
export async function publishPinRemoval(
  transaction: AppContext,
  pin: { id?: string; ownerId: string },
): Promise<void> {
  const isOnMap = await transaction.database.existsBy(MapPinEntity, pin);
  if (isOnMap) await publishMapChange(transaction, pin.ownerId);
}

function publishMapChange(context: AppContext, authorId: string): Promise<void> {
  return publishEvent(context, { type: 'mapChanged' }, { channels: ['map'], authorId });
}
