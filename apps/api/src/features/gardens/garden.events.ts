import type { AppContext } from '../../context';
import { publishEvent } from '../../events/publish-event';
import { syncWeeklyScores } from '../leaderboards/weekly-score.service';
import { syncMapPins } from '../map/map-pin.service';

/** Also reaches viewers of the locked page, who may just have gained or lost access. */
export function publishGardenChange(context: AppContext, { id }: { id: string }): Promise<void> {
  return publishEvent(
    context,
    { type: 'gardenChanged', gardenId: id },
    { channels: [`garden:${id}`], record: { type: 'gardenName', id } },
  );
}

/** For a change that may affect the garden's visibility or position. */
export async function propagateGardenChange(
  transaction: AppContext,
  garden: { id: string; ownerId: string },
): Promise<void> {
  await syncMapPins(transaction, garden.id);
  await syncWeeklyScores(transaction, garden.ownerId);
  await publishGardenChange(transaction, garden);
}
