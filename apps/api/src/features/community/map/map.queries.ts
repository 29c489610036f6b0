import type {
  BoundingBox,
  MapCluster,
  MapPage,
  MapPin,
  MapQuery,
  Page,
  PinFilter,
  PinPreview,
  PinPreviewQuery,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { createExcerpt } from '../../../lib/excerpt';
import { IS_POST_ON_MAP, selectBlockedUserIds } from '../../access/access.conditions';
import {
  selectPhoto,
  signSelectedPhoto,
  type SelectedPhoto,
} from '../../account/media/photo-selection';
import {
  getLongitudeRanges,
  getWindowStart,
  GRID_UNITS_PER_DEGREE,
  selectGridLevel,
  toCellIndex,
  WORLD_BOX,
} from './map-grid.rules';
import { getTownName } from '../../knowledge/towns/town-index';

type PinRow = MapPin & { createdAt: Date };

interface PreviewRow extends PinRow, Pick<PinPreview, 'gardenName' | 'townName'> {
  regionCode: string;
  text: string;
  photo: SelectedPhoto | null;
}

interface CellRow extends MapCluster {
  /** Set when the cell has exactly one pin. */
  pin: Pick<MapPin, 'id' | 'type' | 'gardenId'> | null;
}

// Every query in this module takes the parameters of `getParameters`.
const IS_PIN_SHOWN = `("createdAt" > $2 AND "ownerId" <> ALL(${selectBlockedUserIds('$1')}))`;

export async function getMapPage(
  context: AppContext,
  actor: Actor,
  query: MapQuery,
): Promise<MapPage> {
  if (query.zoom !== undefined) return getClusteredPage(context, actor, query, query.zoom);
  const page = await queryTimePage<PinRow>(context.database, query, {
    sql: buildPinsSql(query),
    parameters: getParameters(context, actor, query),
    timeColumn: 'createdAt',
  });
  return { ...page, clusters: [] };
}

/** Newest first. */
export async function listPinPreviews(
  context: AppContext,
  actor: Actor,
  query: PinPreviewQuery,
): Promise<Page<PinPreview>> {
  const firstPhotoId =
    '(SELECT "photoId" FROM post_photos WHERE "postId" = posts.id AND position = 0)';
  const page = await queryTimePage<PreviewRow>(context.database, query, {
    sql: (limitToPage) => `
      SELECT pins.*, posts.text, gardens.name AS "gardenName", gardens."townName",
        gardens."regionCode",
        ${selectPhoto(firstPhotoId)} AS photo
      FROM (${limitToPage(buildPinsSql(query))}) pins
      JOIN posts ON posts.id = pins.id JOIN gardens ON gardens.id = pins."gardenId"
      WHERE ${IS_POST_ON_MAP}`,
    parameters: getParameters(context, actor, query),
    timeColumn: 'createdAt',
  });
  const items = page.items.map((row) => ({
    ...row,
    townName: getTownName(row, actor.language),
    excerpt: createExcerpt(row.text),
    photo: row.photo && signSelectedPhoto(context, row.photo),
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}

/**
 * Reads the precomputed cells and subtracts the pins that this viewer must not get: those of
 * blocked users, and those that have left the window since `compactMapJob` last ran.
 */
async function getClusteredPage(
  context: AppContext,
  actor: Actor,
  filter: PinFilter,
  zoom: number,
): Promise<MapPage> {
  const { bbox = WORLD_BOX } = filter;
  const level = selectGridLevel(zoom, bbox);
  const matchesFilter = buildFilterCondition(filter);
  const cells = await queryRows<CellRow>(
    context.database,
    `WITH deltas AS (
       SELECT "cellX", "cellY", "pinCount", "sumX", "sumY", "sumOfSquares"
       FROM map_cells WHERE level = ${level} AND ${matchesFilter}
       UNION ALL
       SELECT "gridX" >> ${level}, "gridY" >> ${level}, -1, -"gridX", -"gridY",
         -("gridX" * "gridX" + "gridY" * "gridY")
       FROM map_pins WHERE NOT ${IS_PIN_SHOWN} AND ${matchesFilter}
     ), cells AS (
       SELECT sum("pinCount")::int AS "pinCount",
         round(sum("sumX") / sum("pinCount"))::int AS "meanX",
         round(sum("sumY") / sum("pinCount"))::int AS "meanY",
         sum("pinCount") * sum("sumOfSquares")
           = sum("sumX") * sum("sumX") + sum("sumY") * sum("sumY") AS "hasZeroVariance"
       FROM deltas WHERE ${buildBoxCondition(bbox, level, { x: '"cellX"', y: '"cellY"' })}
       GROUP BY "cellX", "cellY" HAVING sum("pinCount") > 0
     )
     SELECT "pinCount", "hasZeroVariance" AS "isSinglePosition",
       ${toDegreesSql('"meanY"')} AS lat, ${toDegreesSql('"meanX"')} AS lng,
       (SELECT json_build_object('id', id, 'type', type, 'gardenId', "gardenId") FROM map_pins
        WHERE "pinCount" = 1 AND "gridX" = "meanX" AND "gridY" = "meanY"
          AND ${IS_PIN_SHOWN} AND ${matchesFilter}) AS pin
     FROM cells`,
    getParameters(context, actor, filter),
  );
  return {
    items: cells.flatMap(({ pin, lat, lng }) => (pin ? [{ ...pin, lat, lng }] : [])),
    clusters: cells.filter((cell) => !cell.pin),
    nextCursor: null,
  };
}

function getParameters({ clock }: AppContext, actor: Actor, { window, type }: PinFilter) {
  return [actor.userId, getWindowStart(window, clock.now()), type];
}

function buildPinsSql(filter: PinFilter): string {
  const { bbox = WORLD_BOX } = filter;
  return `SELECT id, type, "gardenId", "createdAt",
      ${toDegreesSql('"gridY"')} AS lat, ${toDegreesSql('"gridX"')} AS lng
    FROM map_pins
    WHERE ${IS_PIN_SHOWN} AND ${buildFilterCondition(filter)}
      AND ${buildBoxCondition(bbox, 0, { x: '"gridX"', y: '"gridY"' })}`;
}

/** Applies to both `map_pins` and `map_cells`. */
function buildFilterCondition({ window }: PinFilter): string {
  const matchesType = '($3::text IS NULL OR type = $3)';
  return window === '24h' ? `${matchesType} AND "isRecent"` : matchesType;
}

function buildBoxCondition(box: BoundingBox, level: number, columns: { x: string; y: string }) {
  const [, south, , north] = box;
  const buildRange = (column: string, from: number, to: number) =>
    `${column} BETWEEN ${toCellIndex(from, level)} AND ${toCellIndex(to, level)}`;
  const xRanges = getLongitudeRanges(box).map((range) => buildRange(columns.x, ...range));
  return `${buildRange(columns.y, south, north)} AND (${xRanges.join(' OR ')})`;
}

function toDegreesSql(gridUnits: string): string {
  return `${gridUnits}::float8 / ${GRID_UNITS_PER_DEGREE}`;
}
