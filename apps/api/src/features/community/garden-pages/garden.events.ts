import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import { syncWeeklyScores } from '../../garden/score/weekly-score.service';
import { syncMapPins } from '../map/map-pin.service';
import type { GardenEntity } from '../../garden/gardens/garden.entity';

type GardenKey = Pick<GardenEntity, 'id' | 'ownerId'>;

export function publishGardenChange(context: AppContext, { id }: { id: string }): Promise<void> {
  return publishEvent(
    context,
    { type: 'gardenChanged', gardenId: id },
    { channels: [`garden:${id}`], record: { type: 'garden', id } },
  );
}

/** Also reaches the viewers who have just lost access, so that their open page closes. */
export function publishVisibilityChange(context: AppContext, garden: GardenKey): Promise<void> {
  return publishEvent(
    context,
    { type: 'accessChanged' },
    { channels: [`garden:${garden.id}`], authorId: garden.ownerId },
  );
}

/** For a change that may affect the garden's visibility or position. */
export async function propagateGardenChange(
  transaction: AppContext,
  garden: GardenKey,
): Promise<void> {
  await syncMapPins(transaction, garden.id);
  await syncWeeklyScores(transaction, garden.ownerId);
  await publishGardenChange(transaction, garden);
}
