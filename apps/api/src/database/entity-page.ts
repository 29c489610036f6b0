import type { Page, PageQuery } from '@plotling/contract';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { createPage, decodeCursor } from './keyset';
import { timeSortKeySchema } from './time-page';

/** An SQL expression whose result has the type `Value`. */
export type SqlExpression<Value> = string & { readonly resultType?: Value };

type ComputedColumns<Computed> = { [Name in keyof Computed]: SqlExpression<Computed[Name]> };

interface EntityPageOptions<Entity, Computed> {
  timeColumn: keyof Entity & string;
  /** For a table without the column `id`. */
  idColumn?: keyof Entity & string;
  order?: 'ASC' | 'DESC';
  computed?: ComputedColumns<Computed>;
}

/** The builder's entities, each with the `computed` columns. A join must not multiply the rows. */
export async function findWithComputed<Entity extends ObjectLiteral, Computed>(
  builder: SelectQueryBuilder<Entity>,
  computed?: ComputedColumns<Computed>,
): Promise<(Entity & Computed)[]> {
  const columns = Object.entries<string>(computed ?? {});
  for (const [name, expression] of columns) builder.addSelect(expression, name);
  const { entities, raw } = await builder.getRawAndEntities<Record<string, unknown>>();
  return entities.map((entity, index) => ({
    ...entity,
    ...(Object.fromEntries(columns.map(([name]) => [name, raw[index]?.[name]])) as Computed),
  }));
}

/** One keyset page, sorted by a timestamp and the id. The default order is newest first. */
export async function findEntityPage<Entity extends ObjectLiteral, Computed>(
  builder: SelectQueryBuilder<Entity>,
  query: PageQuery,
  { timeColumn, idColumn = 'id', order = 'DESC', computed }: EntityPageOptions<Entity, Computed>,
): Promise<Page<Entity & Computed>> {
  sortAfterKey(
    builder,
    [timeColumn, idColumn],
    order,
    decodeCursor(query.cursor, timeSortKeySchema),
  );
  const rows = await findWithComputed(builder.limit(query.limit + 1), computed);
  return createPage(rows, query.limit, (row) => [
    (row[timeColumn] as Date).toISOString(),
    String(row[idColumn]),
  ]);
}

/** As `findEntityPage`, but the first page ends with the row `anchorId` if that is further down. */
export async function findAnchoredPage<Entity extends { id: string }, Computed>(
  builder: SelectQueryBuilder<Entity>,
  { anchorId, ...query }: PageQuery & { anchorId?: string },
  options: EntityPageOptions<Entity, Computed>,
): Promise<Page<Entity & Computed> & { hasSkippedItems: boolean }> {
  const { timeColumn, order = 'DESC' } = options;
  const anchor =
    anchorId && !query.cursor
      ? await builder.clone().andWhere(`${builder.alias}.id = :anchorId`, { anchorId }).getOne()
      : null;
  const reversedOrder = order === 'DESC' ? 'ASC' : 'DESC';
  const lastSkipped =
    anchor &&
    (await sortAfterKey(builder.clone(), [timeColumn, 'id'], reversedOrder, [
      anchor[timeColumn],
      anchor.id,
    ])
      .offset(query.limit - 1)
      .limit(1)
      .getOne());
  if (lastSkipped) {
    sortAfterKey(builder, [timeColumn, 'id'], order, [lastSkipped[timeColumn], lastSkipped.id]);
  }
  const page = await findEntityPage(builder, query, options);
  return { ...page, hasSkippedItems: lastSkipped !== null };
}

function sortAfterKey<Entity extends ObjectLiteral>(
  builder: SelectQueryBuilder<Entity>,
  [timeColumn, idColumn]: [string, string],
  order: 'ASC' | 'DESC',
  sortKey: [time: unknown, id: string] | null,
): SelectQueryBuilder<Entity> {
  const time = `${builder.alias}.${timeColumn}`;
  const id = `${builder.alias}.${idColumn}`;
  builder.orderBy(time, order).addOrderBy(id, order);
  if (!sortKey) return builder;
  const [keyTime, keyId] = sortKey;
  const operator = order === 'DESC' ? '<' : '>';
  return builder.andWhere(`(${time}, ${id}) ${operator} (:keyTime, :keyId)`, { keyTime, keyId });
}
