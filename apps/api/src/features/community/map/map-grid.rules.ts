import { MS_PER_DAY, type BoundingBox, type MapWindow } from '@plotling/contract';

export const GRID_UNITS_PER_DEGREE = 100;
export const WORLD_BOX: BoundingBox = [-180, -90, 180, 90];

/** A cell of this level is 41° wide, or 58 points at zoom 0. The trigger fills levels 0 to 12. */
const MAX_LEVEL = 12;
export const MAX_CELL_COUNT = 200;

const WINDOW_DAYS: Record<MapWindow, number> = { '24h': 1, '7d': 7 };

export function getWindowStart(window: MapWindow, now: Date): Date {
  return new Date(now.getTime() - WINDOW_DAYS[window] * MS_PER_DAY);
}

/** The level for `zoom`, or the first coarser one at which `box` has at most `MAX_CELL_COUNT` cells. */
export function selectGridLevel(zoom: number, box: BoundingBox): number {
  let level = Math.max(0, MAX_LEVEL - Math.floor(zoom));
  while (level < MAX_LEVEL && countCells(box, level) > MAX_CELL_COUNT) level++;
  return level;
}

export function toCellIndex(degrees: number, level: number): number {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE) >> level;
}

/** One range, or two for a box that crosses the date line. */
export function getLongitudeRanges([west, , east]: BoundingBox): [number, number][] {
  if (west <= east) return [[west, east]];
  return [
    [west, 180],
    [-180, east],
  ];
}

function countCells(box: BoundingBox, level: number): number {
  const [, south, , north] = box;
  const countRange = (from: number, to: number) =>
    toCellIndex(to, level) - toCellIndex(from, level) + 1;
  const columnCount = getLongitudeRanges(box).reduce((sum, range) => sum + countRange(...range), 0);
  return columnCount * countRange(south, north);
}
