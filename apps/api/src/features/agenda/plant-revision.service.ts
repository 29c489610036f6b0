import type { ListChanges } from '@plotling/contract';
import type { Actor, AppContext } from '../../context';
import { queryPreparedRows } from '../../database/prepared-query';
import { requireGardenId } from '../gardens/garden.service';

const SEPARATOR = '~';

/**
 * The actor's plants that changed since `syncToken`, or null if the client needs the whole list.
 * A token is valid for one garden and language, and while `period` keeps its value.
 * Call it before reading the list, so that a concurrent change is sent twice and not lost.
 */
export async function findChangedPlants(
  { database }: AppContext,
  actor: Actor,
  syncToken: string | undefined,
  period: string,
): Promise<Omit<ListChanges<unknown>, 'items'>> {
  const gardenId = requireGardenId(actor);
  const tokenPrefix = [gardenId, actor.language, period, ''].join(SEPARATOR);
  const clientRevision = parseRevision(syncToken, tokenPrefix);

  const [row] = await queryPreparedRows<{ revision: string | null; plantIds: string[] }>(
    database,
    `SELECT (SELECT max(revision) FROM plant_revisions WHERE "gardenId" = $1) AS revision,
       ARRAY(SELECT "plantId" FROM plant_revisions WHERE "gardenId" = $1 AND revision > $2) AS "plantIds"`,
    [gardenId, clientRevision],
  );
  const revision = Number(row?.revision ?? 0);
  // A client is ahead of the server after the database was restored from a backup.
  const isTokenValid = clientRevision !== null && clientRevision <= revision;
  return {
    changedPlantIds: isTokenValid && row ? row.plantIds : null,
    syncToken: `${tokenPrefix}${revision}`,
  };
}

function parseRevision(syncToken: string | undefined, tokenPrefix: string): number | null {
  if (!syncToken?.startsWith(tokenPrefix)) return null;
  const revision = Number(syncToken.slice(tokenPrefix.length));
  return Number.isSafeInteger(revision) ? revision : null;
}
