import { hash } from 'node:crypto';
import type { Snapshot, SnapshotQuery, SnapshotReply } from '@plotling/contract';

export function createSnapshot<Item>(items: Item[]): Snapshot<Item> {
  return { version: hash('sha256', JSON.stringify(items), 'base64url'), items };
}

export function toSnapshotReply<Item>(
  { version, items }: Snapshot<Item>,
  { knownVersion }: SnapshotQuery,
): SnapshotReply<Item> {
  return { version, items: version === knownVersion ? null : items };
}
