import type { Audience } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { hasChangedFields } from '../../../lib/changed-fields';
import { UserEntity } from '../../account/users/user.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { settleFollowers } from '../follows/follow.service';
import { propagateGardenChange, publishAccessChange } from '../garden-pages/garden.events';
import { screenContent } from '../review/screening.service';
import { screenEarlierPosts } from './post-screening.service';

interface GardenSave extends Pick<Audience, 'keepFollowers'> {
  garden: GardenEntity;
  /** Null for a new garden. */
  previous: GardenEntity | null;
}

/** Changes who sees the actor's garden, as part of the running transaction. */
export async function changeAudience(
  transaction: AppContext,
  actor: Actor,
  { keepFollowers, ...changes }: Audience,
): Promise<void> {
  const { database } = transaction;
  const previous = await database.findOneOrFail(GardenEntity, {
    where: { ownerId: actor.userId },
    lock: { mode: 'for_no_key_update' },
  });
  await database.update(GardenEntity, { id: previous.id }, changes);
  await shareSavedGarden(transaction, {
    garden: { ...previous, ...changes },
    previous,
    keepFollowers,
  });
}

/** Brings all that others see of a garden up to date, in the transaction that saved it. */
export async function shareSavedGarden(transaction: AppContext, save: GardenSave): Promise<void> {
  const { garden, previous, keepFollowers } = save;
  const { visibility } = garden;
  const hidden = await screenGarden(transaction, save);
  if (!previous) return;

  if (hasChangedFields(previous, { visibility, hidden })) {
    await publishAccessChange(transaction, garden.ownerId);
  }
  if (
    previous.visibility === 'public' &&
    visibility === 'followers' &&
    keepFollowers !== undefined
  ) {
    await settleFollowers(transaction, garden.id, keepFollowers);
  }
  await propagateGardenChange(transaction, garden);
}

/** Screens the texts that this save shows to others for the first time, and returns `hidden`. */
async function screenGarden(transaction: AppContext, { garden, previous }: GardenSave) {
  const { database } = transaction;
  const texts = listSharedTexts(garden);
  const previousTexts = listSharedTexts(previous);
  if (previous && texts.join('\n') === previousTexts.join('\n')) return garden.hidden;

  const owner = await database.findOneByOrFail(UserEntity, { id: garden.ownerId });
  const hidden = await screenContent(transaction, owner, {
    targetType: 'garden',
    targetId: garden.id,
    texts,
  });
  if (hidden !== garden.hidden) await database.update(GardenEntity, { id: garden.id }, { hidden });
  if (previous?.visibility === 'private') await screenEarlierPosts(transaction, owner, garden.id);
  return hidden;
}

function listSharedTexts(garden: GardenEntity | null): string[] {
  return !garden || garden.visibility === 'private' ? [] : [garden.name, garden.description];
}
