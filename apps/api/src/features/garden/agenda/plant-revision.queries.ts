import type { ListChanges } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { createNotFoundError } from '../../../lib/api-error';
import { requireGardenId } from '../../access/garden-access';

const SEPARATOR = '~';

interface RevisionRow {
  databaseEpoch: number;
  revision: string;
  plantIds: string[];
}

// A restored database reuses revisions, so `databaseEpoch` changes with it: a dump recreates the
// table with a new OID, and a physical backup or a promoted standby has another start time.
const SELECT_REVISIONS = `
  SELECT
    hashtext(concat('plant_revisions'::regclass::oid, extract(epoch FROM pg_postmaster_start_time())))
      AS "databaseEpoch",
    coalesce((SELECT max(revision) FROM plant_revisions WHERE "gardenId" = $1), 0) AS revision,
    ARRAY(SELECT "plantId" FROM plant_revisions WHERE "gardenId" = $1 AND revision > $2) AS "plantIds"
  FROM gardens WHERE id = $1`;

/**
 * The actor's plants that changed since `syncToken`, or null if the client needs the whole list.
 * A token is valid for one garden, language and database epoch, and while `period` keeps its value.
 * Call it before reading the list, so that a concurrent change is sent twice and not lost.
 */
export async function findChangedPlants(
  { database }: AppContext,
  actor: Actor,
  syncToken: string | undefined,
  period: string,
): Promise<Omit<ListChanges<unknown>, 'items'>> {
  const gardenId = requireGardenId(actor);
  const clientRevision = parseRevision(syncToken);
  const [row] = await queryPreparedRows<RevisionRow>(database, SELECT_REVISIONS, [
    gardenId,
    clientRevision,
  ]);
  if (!row) throw createNotFoundError('garden', gardenId);

  const formatToken = (revision: number) =>
    [gardenId, actor.language, period, row.databaseEpoch, revision].join(SEPARATOR);
  const serverRevision = Number(row.revision);
  const isTokenValid =
    clientRevision !== null &&
    clientRevision <= serverRevision &&
    syncToken === formatToken(clientRevision);
  return {
    changedPlantIds: isTokenValid ? row.plantIds : null,
    syncToken: formatToken(serverRevision),
  };
}

function parseRevision(syncToken: string | undefined): number | null {
  const revision = Number(syncToken?.split(SEPARATOR).at(-1));
  return Number.isSafeInteger(revision) ? revision : null;
}
