import { LIVING_STATUSES } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import type { OwnPlant } from '../../knowledge/species/names/name-resolution';

/** Runs for every keystroke of a search. */
export function listOwnPlantNames({ database }: AppContext, gardenId: string): Promise<OwnPlant[]> {
  return queryPreparedRows<OwnPlant>(
    database,
    `SELECT DISTINCT "speciesName", "customName", variety FROM plants
     WHERE "gardenId" = $1 AND status = ANY($2)`,
    [gardenId, LIVING_STATUSES],
  );
}
