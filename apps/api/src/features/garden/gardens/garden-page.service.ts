import type { Garden, GardenPage, VisitedGarden } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { createNotFoundError } from '../../../lib/api-error';
import { canFindGarden, IS_GARDEN_PUBLIC } from '../../access/access.conditions';
import {
  SELECT_GARDEN_ROWS,
  toGardenPage,
  toOwnGarden,
  toVisitedGarden,
  type GardenRow,
} from './garden.presenter';

export async function getGardenPage(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<GardenPage> {
  const row = await getGardenRow(context, actor.userId, id, canFindGarden('$1'));
  return toGardenPage(context, actor, row);
}

export async function getOwnGardenPage(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Garden> {
  return toOwnGarden(context, await getGardenRow(context, actor.userId, id, '"ownerId" = $1'));
}

/** For a signed-out visitor. */
export async function getPublicGarden(context: AppContext, id: string): Promise<VisitedGarden> {
  return toVisitedGarden(context, await getGardenRow(context, null, id, IS_GARDEN_PUBLIC));
}

async function getGardenRow(
  { database }: AppContext,
  viewerId: string | null,
  id: string,
  accessCondition: string,
): Promise<GardenRow> {
  const sql = `${SELECT_GARDEN_ROWS} WHERE gardens.id = $2 AND ${accessCondition}`;
  const [row] = await queryPreparedRows<GardenRow>(database, sql, [viewerId, id]);
  if (!row) throw createNotFoundError('garden', id);
  return row;
}
