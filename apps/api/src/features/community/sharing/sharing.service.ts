import type { CreateGardenInput, Garden, UpdateGardenInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { hasChangedFields } from '../../../lib/changed-fields';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { createGarden, updateGarden } from '../../garden/gardens/garden.service';
import { getOwnGardenPage } from '../garden-pages/garden-page.queries';
import { notifyGuestsOfRelocation } from '../listings/listing-event.service';
import { shareSavedGarden } from '../posts/audience.service';

export async function createGardenWithPage(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateGardenInput,
): Promise<Garden> {
  await createGarden(context, actor, id, input, async (transaction, previous) => {
    const garden = await transaction.database.findOneByOrFail(GardenEntity, { id });
    await shareSavedGarden(transaction, { garden, previous });
  });
  return getOwnGardenPage(context, actor, id);
}

export async function updateGardenWithPage(
  context: AppContext,
  actor: Actor,
  id: string,
  { keepFollowers, ...changes }: UpdateGardenInput,
): Promise<Garden> {
  await updateGarden(context, actor, id, changes, async (transaction, previous) => {
    const garden = await transaction.database.findOneByOrFail(GardenEntity, { id });
    await shareSavedGarden(transaction, { garden, previous, keepFollowers });
    const { roundedLat, roundedLng } = garden;
    if (previous && hasChangedFields(previous, { roundedLat, roundedLng })) {
      await notifyGuestsOfRelocation(transaction, garden.ownerId);
    }
  });
  return getOwnGardenPage(context, actor, id);
}
