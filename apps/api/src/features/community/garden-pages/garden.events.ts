import type { AppContext } from '../../../context';
import { publishEvent, type ServerChannel } from '../../../events/publish-event';
import { syncWeeklyScores } from '../../garden/score/weekly-score.service';
import { syncMapPins } from '../map/map-pin.service';
import { GardenEntity } from '../../garden/gardens/garden.entity';

type GardenKey = Pick<GardenEntity, 'id' | 'ownerId'>;

export function publishGardenChange(
  context: AppContext,
  { id }: { id: string },
  furtherChannels: ServerChannel[] = [],
): Promise<void> {
  return publishEvent(
    context,
    { type: 'gardenChanged', gardenId: id },
    { channels: [`garden:${id}`, ...furtherChannels], record: { type: 'garden', id } },
  );
}

/**
 * Tells every screen that shows a record of the user to refetch. Unlike other events, it also
 * reaches the viewers who have just lost access.
 */
export async function publishAccessChange(context: AppContext, ownerId: string): Promise<void> {
  // Followers are read now, because the same transaction may delete their follows.
  const followers = await context.database
    .createQueryBuilder(GardenEntity, 'gardens')
    .innerJoin('follows', 'follows', 'follows.gardenId = gardens.id')
    .select('follows.followerId', 'id')
    .where({ ownerId })
    .getRawMany<{ id: string }>();
  const channels: ServerChannel[] = [
    `owner:${ownerId}`,
    ...followers.map(({ id }) => `user:${id}` as const),
  ];
  await publishEvent(context, { type: 'accessChanged' }, { channels, authorId: ownerId });
}

/** For a change of what the user may see or do. */
export function publishOwnAccessChange(context: AppContext, userId: string): Promise<void> {
  return publishEvent(context, { type: 'accessChanged' }, { channels: [`user:${userId}`] });
}

/** For a change that may affect the garden's visibility or position. */
export async function propagateGardenChange(
  transaction: AppContext,
  garden: GardenKey,
): Promise<void> {
  await syncMapPins(transaction, garden.id);
  await syncWeeklyScores(transaction, garden.ownerId);
  await publishGardenChange(transaction, garden, [`followers:${garden.id}`]);
}
