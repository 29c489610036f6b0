import type { CreateGardenInput, Garden, UpdateGardenInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createGarden, updateGarden } from '../../garden/gardens/garden.service';
import { getOwnGardenPage } from '../garden-pages/garden-page.queries';
import { propagateGardenChange, publishVisibilityChange } from '../garden-pages/garden.events';

export async function createGardenWithPage(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateGardenInput,
): Promise<Garden> {
  await createGarden(context, actor, id, input, (transaction) =>
    propagateGardenChange(transaction, { id, ownerId: actor.userId }),
  );
  return getOwnGardenPage(context, actor, id);
}

export async function updateGardenWithPage(
  context: AppContext,
  actor: Actor,
  id: string,
  changes: UpdateGardenInput,
): Promise<Garden> {
  await updateGarden(context, actor, id, changes, async (transaction, previous) => {
    const garden = { id, ownerId: actor.userId };
    await propagateGardenChange(transaction, garden);
    if (changes.visibility && changes.visibility !== previous?.visibility) {
      await publishVisibilityChange(transaction, garden);
    }
  });
  return getOwnGardenPage(context, actor, id);
}
