import { Any, Not } from 'typeorm';
import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import { IS_POST_ON_MAP } from '../../access/access.conditions';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { getWindowStart, toCellIndex } from './map-grid.rules';
import { MapPinEntity } from './map.entities';

/** Call it in every transaction that changes a garden's position or what it shows on the map. */
export async function syncMapPins(transaction: AppContext, gardenId: string): Promise<void> {
  const { database, clock } = transaction;
  // The lock orders the owner's changes and a moderator's.
  const garden = await database.findOne(GardenEntity, {
    where: { id: gardenId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!garden) return;

  const { ownerId } = garden;
  const gridX = toCellIndex(garden.roundedLng, 0);
  const gridY = toCellIndex(garden.roundedLat, 0);
  const posts = await listPostsOnMap(transaction, gardenId, getWindowStart('7d', clock.now()));
  const postIds = new Set(posts.map((post) => post.id));
  const pins = await database.findBy(MapPinEntity, { ownerId });
  const currentIds = new Set(
    pins
      .filter((pin) => postIds.has(pin.id) && pin.gridX === gridX && pin.gridY === gridY)
      .map((pin) => pin.id),
  );
  if (currentIds.size === pins.length && currentIds.size === posts.length) return;

  await database.delete(MapPinEntity, { ownerId, id: Not(Any([...currentIds])) });
  await database.insert(
    MapPinEntity,
    posts
      .filter((post) => !currentIds.has(post.id))
      .map((post) => ({ ...post, gardenId, ownerId, gridX, gridY })),
  );
  await publishMapChange(transaction, ownerId);
}

/** The table is named, since the posts feature imports this one. */
function listPostsOnMap({ database }: AppContext, gardenId: string, since: Date) {
  return database
    .createQueryBuilder(GardenEntity, 'gardens')
    .innerJoin('posts', 'posts', 'posts.gardenId = gardens.id')
    .select('posts.id', 'id')
    .addSelect('posts.kind', 'type')
    .addSelect('posts.createdAt', 'createdAt')
    .where({ id: gardenId })
    .andWhere(`${IS_POST_ON_MAP} AND posts.createdAt > :since`, { since })
    .getRawMany<Pick<MapPinEntity, 'id' | 'type' | 'createdAt'>>();
}

/** Call it before deleting a post. A foreign key then deletes its pin. */
export async function publishPinRemoval(
  transaction: AppContext,
  pin: { id: string; ownerId: string },
): Promise<void> {
  const isOnMap = await transaction.database.existsBy(MapPinEntity, pin);
  if (isOnMap) await publishMapChange(transaction, pin.ownerId);
}

function publishMapChange(context: AppContext, authorId: string): Promise<void> {
  return publishEvent(context, { type: 'mapChanged' }, { channels: ['map'], authorId });
}
