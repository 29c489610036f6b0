import type { User } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { selectCurrentGardenId } from '../../access/garden-access.queries';
import type { UserEntity } from '../../account/users/user.entity';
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
