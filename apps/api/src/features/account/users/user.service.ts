import { randomUUID } from 'node:crypto';
import type { Language, UpdateUserInput } from '@plotling/contract';
import { IANAZone } from 'luxon';
import type { AppContext } from '../../../context';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { UserEntity } from './user.entity';

export async function getUser({ database }: AppContext, userId: string): Promise<UserEntity> {
  const user = await database.findOneBy(UserEntity, { id: userId });
  if (!user) throw createNotFoundError('user', userId);
  return user;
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
): Promise<UserEntity> {
  if (changes.timeZone !== undefined && !IANAZone.isValidZone(changes.timeZone)) {
    throw new ApiError('invalidRequest', `timeZone "${changes.timeZone}" is not an IANA zone`);
  }
  if (Object.keys(changes).length > 0) {
    await context.database.update(UserEntity, { id: userId }, changes);
  }
  return getUser(context, userId);
}

export async function acceptCommunityRules(
  context: AppContext,
  userId: string,
): Promise<UserEntity> {
  await context.database.update(UserEntity, { id: userId }, { hasAcceptedRules: true });
  return getUser(context, userId);
}
