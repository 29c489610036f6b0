import type { Garden, GardenPage, VisitedGarden } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { createNotFoundError } from '../../../lib/api-error';
import {
  canFindGarden,
  canSeeGarden,
  IS_FOLLOW_ACTIVE,
  IS_GARDEN_PUBLIC,
} from '../../access/access.conditions';
import { selectPhoto } from '../../account/media/photo-selection';
import {
  toGardenPage,
  toOwnGarden,
  toVisitedGarden,
  type GardenRow,
} from './garden-page.presenter';

/** `$1` is the viewer's user id. The caller adds the condition that selects the gardens. */
export const SELECT_GARDEN_ROWS = `
  SELECT gardens.*, ${IS_GARDEN_PUBLIC} AS "isPublic", ${canSeeGarden('$1')} AS "isVisible",
    ${selectPhoto('gardens."coverPhotoId"')} AS cover,
    (SELECT json_build_object('displayName', "displayName", 'timeZone', users."timeZone")
     FROM users WHERE users.id = gardens."ownerId") AS owner,
    (SELECT to_json(score_totals) FROM score_totals WHERE "userId" = gardens."ownerId") AS "scoreTotal",
    ARRAY(SELECT code FROM badges WHERE "userId" = gardens."ownerId" ORDER BY "earnedAt", code) AS badges,
    (SELECT stars FROM ratings WHERE "gardenId" = gardens.id AND "raterId" = $1) AS "myRating",
    coalesce((
      SELECT CASE WHEN ${IS_FOLLOW_ACTIVE} THEN 'following' ELSE 'requested' END
      FROM follows WHERE "gardenId" = gardens.id AND "followerId" = $1
    ), 'none') AS "followState"
  FROM gardens`;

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
  return toOwnGarden(
    context,
    await getGardenRow(context, actor.userId, id, '"ownerId" = $1'),
    actor.language,
  );
}

/** For a signed-out visitor. */
export async function getPublicGarden(context: AppContext, id: string): Promise<VisitedGarden> {
  return toVisitedGarden(context, await getGardenRow(context, null, id, IS_GARDEN_PUBLIC), null);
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
