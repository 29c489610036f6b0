import type { Page } from '@plotling/contract';
import type { z } from 'zod';
import { ApiError } from '../lib/api-error';

const SEPARATOR = '~';

/** Returns the sort key of the previous page's last row, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (cursor === undefined) return null;
  const result = sortKeySchema.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw new ApiError('invalidRequest', 'cursor is not from this list');
  return result.data;
}

/** Expects `rows` from a query with `LIMIT limit + 1`; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  const hasNextPage = rows.length > limit && lastRow !== undefined;
  return { items, nextCursor: hasNextPage ? getSortKey(lastRow).join(SEPARATOR) : null };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
