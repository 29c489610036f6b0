import { z } from 'zod';

/** A whole list that rarely changes. The app stores it to read offline. */
export interface Snapshot<Item> {
  /** A hash of `items`. */
  version: string;
  items: Item[];
}

/** `items` is null if `version` equals the request's `knownVersion`. */
export interface SnapshotReply<Item> {
  version: string;
  items: Item[] | null;
}

export const snapshotQuerySchema = z.object({ knownVersion: z.string().max(100).optional() });
export type SnapshotQuery = z.infer<typeof snapshotQuerySchema>;

export function createSnapshotReplySchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ version: z.string(), items: z.array(itemSchema).nullable() });
}
