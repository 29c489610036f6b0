import type { Coordinates } from '@plotling/contract';

// A cell is about 11 km wide. The weather server only ever sees cell centers.
const CELLS_PER_DEGREE = 10;

export function getWeatherCell({ lat, lng }: Coordinates): string {
  return `${Math.round(lat * CELLS_PER_DEGREE)},${Math.round(lng * CELLS_PER_DEGREE)}`;
}

export function getCellCenter(cell: string): Coordinates {
  const [row, column] = cell.split(',');
  return { lat: Number(row) / CELLS_PER_DEGREE, lng: Number(column) / CELLS_PER_DEGREE };
}
