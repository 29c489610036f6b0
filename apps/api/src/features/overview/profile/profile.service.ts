import type { UpdateUserInput, User } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { selectCurrentGardenId } from '../../access/garden-access.queries';
import type { UserEntity } from '../../account/users/user.entity';
import { updateUser } from '../../account/users/user.service';
import { changeDisplayName } from '../../community/review/display-name.service';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { getScoreSummary } from '../../garden/score/score.service';

/** The account with its garden and score. */
export async function presentUser(context: AppContext, user: Readonly<UserEntity>): Promise<User> {
  const garden = await context.database
    .createQueryBuilder(GardenEntity, 'garden')
    .select(['garden.id', 'garden.lat', 'garden.lng'])
    .where(`garden.id = ${selectCurrentGardenId(':userId')}`, { userId: user.id })
    .getOne();
  return {
    ...user,
    ...(await getScoreSummary(context, { userId: user.id, timeZone: user.timeZone })),
    authId: user.email,
    gardenId: garden?.id ?? null,
    homeLat: garden?.lat ?? null,
    homeLng: garden?.lng ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Others read the display name, so it is screened. */
export function updateProfile(
  context: AppContext,
  actor: Actor,
  { displayName, ...preferences }: UpdateUserInput,
): Promise<UserEntity> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    if (displayName !== undefined) await changeDisplayName(transaction, actor, displayName);
    return updateUser(transaction, actor.userId, preferences);
  });
}
