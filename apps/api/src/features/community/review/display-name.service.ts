import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { getUnsuspendedUser } from '../../access/community-write';
import { UserEntity } from '../../account/users/user.entity';
import { publishAccessChange } from '../garden-pages/garden.events';
import { findLatestAction } from './review.service';
import { updateHold } from './screening.service';

const MASKED_NAME = '***';

export function changeDisplayName(context: AppContext, actor: Actor, name: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const user = await getUnsuspendedUser(transaction, actor);
    if (name === user.displayName || name === user.hiddenDisplayName) return;

    const submission = { targetType: 'profile' as const, targetId: user.id, texts: [name] };
    const latestAction = await findLatestAction(transaction, submission);
    const isHeld = await updateHold(transaction, user, submission, latestAction);
    await saveDisplayName(transaction, user, name, isHeld);
  });
}

/** Masking the stored name hides it from every query that shows a user. */
export async function saveDisplayName(
  transaction: AppContext,
  user: UserEntity,
  name: string,
  isHidden: boolean,
): Promise<void> {
  await transaction.database.update(
    UserEntity,
    { id: user.id },
    { displayName: isHidden ? MASKED_NAME : name, hiddenDisplayName: isHidden ? name : null },
  );
  if (user.displayName !== '') await publishAccessChange(transaction, user.id);
}
