import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { selectCurrentGardenId } from '../../access/garden-access.queries';

type LiveSession = Actor & { expiresAt: Date };

/** Every authenticated request runs this statement, so it is prepared. */
export async function findLiveSession(
  { database, clock }: AppContext,
  tokenHash: string,
): Promise<LiveSession | undefined> {
  const [session] = await queryPreparedRows<LiveSession>(
    database,
    `SELECT sessions.id AS "sessionId", sessions."expiresAt", sessions."userId",
       users.language, users."timeZone", users.role, ${selectCurrentGardenId('users.id')} AS "gardenId"
     FROM sessions
     JOIN users ON users.id = sessions."userId"
     WHERE sessions."tokenHash" = $1 AND sessions."expiresAt" > $2`,
    [tokenHash, clock.now()],
  );
  return session;
}
