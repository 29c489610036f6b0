import { z } from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function createPageQuerySchema(defaultLimit: number, maxLimit: number) {
  return z.object({
    cursor: z.string().max(300).optional(),
    limit: z.coerce.number().int().min(1).max(maxLimit).default(defaultLimit),
  });
}

/** For lists that the app scrolls through. */
export const pageQuerySchema = createPageQuerySchema(20, 100);

/** For lists that the app loads whole to read offline. */
export const bulkPageQuerySchema = createPageQuerySchema(2000, 2000);

/** With `anchorId`, the first page skips as many items as it must to contain that one. */
export const anchoredPageQuerySchema = pageQuerySchema.extend({ anchorId: z.uuid().optional() });
export type AnchoredPageQuery = z.infer<typeof anchoredPageQuerySchema>;

export interface AnchoredPage<Item> extends Page<Item> {
  hasSkippedItems: boolean;
}

export function createAnchoredPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return createPageSchema(itemSchema).extend({ hasSkippedItems: z.boolean() });
}
