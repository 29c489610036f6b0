import { randomUUID } from 'node:crypto';
import { MS_PER_DAY, type CreateSessionInput, type Session } from '@plotling/contract';
import { Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { generateToken, hashToken } from '../../../lib/secrets';
import { getUser } from '../users/user.service';
import type { UserEntity } from '../users/user.entity';
import { AuthorizationCodeEntity } from './authorization-code.entity';
import { redeemAuthorizationCode } from './authorization.service';
import { SessionEntity } from './session.entity';
import { findLiveSession } from './session.queries';

const SESSION_LIFETIME_MS = 90 * MS_PER_DAY;
const RENEWAL_THRESHOLD_MS = 83 * MS_PER_DAY;

export async function createSession(
  context: AppContext,
  input: CreateSessionInput,
): Promise<Omit<Session, 'user'> & { user: UserEntity }> {
  const userId = await redeemAuthorizationCode(context, input);
  const token = generateToken();
  const createdAt = context.clock.now();
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_MS);
  await context.database.insert(SessionEntity, {
    id: randomUUID(),
    userId,
    tokenHash: hashToken(token),
    createdAt,
    expiresAt,
  });
  return { token, expiresAt: expiresAt.toISOString(), user: await getUser(context, userId) };
}

/** Throws `unauthorized` unless `token` is a live session. A session in use is renewed weekly. */
export async function authenticateToken(context: AppContext, token: string): Promise<Actor> {
  const now = context.clock.now();
  const row = await findLiveSession(context, hashToken(token));
  if (!row) throw new ApiError('unauthorized', 'the session token is unknown, revoked or expired');

  const { expiresAt, ...actor } = row;
  if (expiresAt.getTime() - now.getTime() < RENEWAL_THRESHOLD_MS) {
    await context.database.update(
      SessionEntity,
      { id: actor.sessionId },
      { expiresAt: new Date(now.getTime() + SESSION_LIFETIME_MS) },
    );
  }
  return actor;
}

export async function revokeSession(context: AppContext, sessionId: string): Promise<void> {
  await context.database.delete(SessionEntity, { id: sessionId });
}

export async function revokeSessionByHash(context: AppContext, hexHash: string): Promise<void> {
  const tokenHash = Buffer.from(hexHash, 'hex').toString('base64url');
  await context.database.delete(SessionEntity, { tokenHash });
}

/** Also cancels the sign-ins that have not yet become a session. */
export async function revokeOtherSessions(
  { database }: AppContext,
  { userId, sessionId }: Actor,
): Promise<void> {
  await database.delete(AuthorizationCodeEntity, { userId });
  await database.delete(SessionEntity, { userId, id: Not(sessionId) });
}
