import { isDeepStrictEqual } from 'node:util';

/** Whether a defined field of `changes` differs from that of `record`. */
export function hasChangedFields<Row extends object>(record: Row, changes: Partial<Row>): boolean {
  return Object.entries(changes).some(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, record[name as keyof Row]),
  );
}
