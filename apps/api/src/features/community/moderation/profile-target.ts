// A display name as a moderation target. It has no row of its own, and so no `hidden` column.
import { Any } from 'typeorm';
import type { AppContext } from '../../../context';
import { UserEntity } from '../../account/users/user.entity';
import { publishOwnAccessChange } from '../garden-pages/garden.events';
import { saveDisplayName } from '../review/display-name.service';

export async function findProfiles({ database }: AppContext, userIds: string[]) {
  const users = await database.findBy(UserEntity, { id: Any(userIds) });
  return users.map(({ id, displayName, hiddenDisplayName }) => ({
    id,
    authorId: id,
    hidden: hiddenDisplayName !== null,
    content: { title: hiddenDisplayName ?? displayName, text: '', photoIds: [], videoId: null },
    contextTitle: null,
    contextText: null,
    parent: null,
  }));
}

/** Returns whether the name changed. */
export async function setProfileHidden(
  transaction: AppContext,
  userId: string,
  hidden: boolean,
): Promise<boolean> {
  const user = await transaction.database.findOne(UserEntity, {
    where: { id: userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user || (user.hiddenDisplayName !== null) === hidden) return false;
  await saveDisplayName(transaction, user, user.hiddenDisplayName ?? user.displayName, hidden);
  await publishOwnAccessChange(transaction, userId);
  return true;
}
