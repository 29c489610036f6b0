import { z } from 'zod';
import { idSchema } from './primitives';

export const changesQuerySchema = z.object({
  /** From the previous reply. Without it, or once it has expired, the reply is the whole list. */
  syncToken: z.string().max(100).optional(),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

/** A client's copy of a list. */
export interface SyncedList<Item> {
  items: Item[];
  syncToken: string;
}

export interface ListChanges<Item> extends SyncedList<Item> {
  /**
   * `items` replaces the items of these plants and those without a plant.
   * Null if `items` is the whole list.
   */
  changedPlantIds: string[] | null;
}

export function createListChangesSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({
    items: z.array(itemSchema),
    changedPlantIds: z.array(idSchema).nullable(),
    syncToken: z.string(),
  });
}
