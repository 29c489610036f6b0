import { dateTimeSchema, idSchema, type Page, type PageQuery } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { createPage, decodeCursor } from './keyset';
import { queryPreparedRows } from './prepared-query';
import { queryRows } from './query';

export const timeSortKeySchema = z.tuple([
  dateTimeSchema.transform((time) => new Date(time)),
  idSchema,
]);

/**
 * A SELECT whose output has `id` and the time column. A function receives `limitToPage`, to apply
 * the page's cursor, order and limit to subqueries too.
 */
export type TimePageSql = string | ((limitToPage: (subquery: string) => string) => string);

interface TimePageSource<TimeColumn> {
  sql: TimePageSql;
  parameters: unknown[];
  timeColumn: TimeColumn;
  order?: 'ASC' | 'DESC';
  /** Runs `sql` through `queryPreparedRows`. */
  isPrepared?: boolean;
}

/** One keyset page, sorted by a timestamp and the id. The default order is newest first. */
export async function queryTimePage<Row extends { id: string }>(
  database: EntityManager,
  query: PageQuery,
  { sql, parameters, timeColumn, order = 'DESC', isPrepared }: TimePageSource<keyof Row & string>,
): Promise<Page<Row>> {
  const sortKey = decodeCursor(query.cursor, timeSortKeySchema);
  const limitIndex = parameters.length + 1;
  const operator = order === 'DESC' ? '<' : '>';
  const cursorCondition = sortKey
    ? `("${timeColumn}", id) ${operator} ($${limitIndex + 1}, $${limitIndex + 2})`
    : 'true';
  const limitToPage = (subquery: string) =>
    `SELECT * FROM (${subquery}) listed WHERE ${cursorCondition}
     ORDER BY "${timeColumn}" ${order}, id ${order} LIMIT $${limitIndex}`;

  const runQuery = isPrepared ? queryPreparedRows : queryRows;
  const rows = await runQuery<Row>(
    database,
    limitToPage(typeof sql === 'string' ? sql : sql(limitToPage)),
    [...parameters, query.limit + 1, ...(sortKey ?? [])],
  );
  return createPage(rows, query.limit, (row) => [(row[timeColumn] as Date).toISOString(), row.id]);
}
