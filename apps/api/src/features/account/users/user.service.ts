import { randomUUID } from 'node:crypto';
import type { Language, UpdateUserInput, User } from '@plotling/contract';
import { IANAZone } from 'luxon';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { getScoreSummary } from '../../garden/score/score.service';
import { UserEntity } from './user.entity';

type UserRow = UserEntity & Pick<User, 'gardenId' | 'homeLat' | 'homeLng'>;

export async function getUser(context: AppContext, userId: string): Promise<User> {
  const [row] = await queryRows<UserRow>(
    context.database,
    `SELECT users.*, gardens.id AS "gardenId", gardens.lat AS "homeLat", gardens.lng AS "homeLng"
     FROM users LEFT JOIN gardens ON gardens."ownerId" = users.id
     WHERE users.id = $1`,
    [userId],
  );
  if (!row) throw createNotFoundError('user', userId);
  const scoreSummary = await getScoreSummary(context, { userId, timeZone: row.timeZone });
  return { ...row, ...scoreSummary, authId: row.email, createdAt: row.createdAt.toISOString() };
}

/** Returns the id of the user with `email`. `language` applies to a new user only. */
export async function findOrCreateUser(
  { database, clock }: AppContext,
  email: string,
  language: Language,
): Promise<string> {
  await database
    .createQueryBuilder()
    .insert()
    .into(UserEntity)
    .values({ id: randomUUID(), email, language, createdAt: clock.now() })
    .orIgnore()
    .execute();
  const user = await database.findOneByOrFail(UserEntity, { email });
  return user.id;
}

export async function updateUser(
  context: AppContext,
  userId: string,
  changes: UpdateUserInput,
): Promise<User> {
  if (changes.timeZone !== undefined && !IANAZone.isValidZone(changes.timeZone)) {
    throw new ApiError('invalidRequest', `timeZone "${changes.timeZone}" is not an IANA zone`);
  }
  if (Object.keys(changes).length > 0) {
    await context.database.update(UserEntity, { id: userId }, changes);
  }
  return getUser(context, userId);
}

export async function acceptCommunityRules(context: AppContext, userId: string): Promise<User> {
  await context.database.update(UserEntity, { id: userId }, { hasAcceptedRules: true });
  return getUser(context, userId);
}
