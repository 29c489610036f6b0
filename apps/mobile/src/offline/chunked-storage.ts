import AsyncStorage from '@react-native-async-storage/async-storage';

/** At most 750 KB in UTF-8. Android cannot read a row that exceeds its 2 MB cursor window. */
const CHUNK_LENGTH = 250_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;
const INDEX_SUFFIX = '/index';

interface ChunkIndex {
  revision: number;
  /** The first chunk, so that a short value takes one row. Release 0.2.0 wrote none. */
  head?: string;
  chunkKeys: string[];
}

/** The values whose key starts with `prefix`, by key. */
export async function readValues(prefix: string): Promise<Map<string, string>> {
  const indexKeys = (await listRowKeys(prefix)).filter((key) => key.endsWith(INDEX_SUFFIX));
  const values = new Map<string, string>();
  for (const [indexKey, json] of await readRows(indexKeys)) {
    if (json === null) continue;
    const { head = '', chunkKeys } = JSON.parse(json) as ChunkIndex;
    const chunks = (await readRows(chunkKeys)).map(([, chunk]) => chunk);
    values.set(indexKey.slice(0, -INDEX_SUFFIX.length), head + chunks.join(''));
  }
  return values;
}

/**
 * Stores a value of any length. The index is written last, so an interrupted write leaves the
 * previous value readable. Calls for one key must not overlap.
 */
export async function writeValue(key: string, value: string): Promise<void> {
  const previousJson = await AsyncStorage.getItem(key + INDEX_SUFFIX);
  const previous = previousJson === null ? undefined : (JSON.parse(previousJson) as ChunkIndex);
  const [head, ...chunks] = splitIntoChunks(value);
  const index: ChunkIndex = { revision: (previous?.revision ?? 0) + 1, head, chunkKeys: [] };

  for (const chunk of chunks) {
    const chunkKey = `${key}/${index.revision}/${index.chunkKeys.length}`;
    await AsyncStorage.setItem(chunkKey, chunk);
    index.chunkKeys.push(chunkKey);
  }
  await AsyncStorage.setItem(key + INDEX_SUFFIX, JSON.stringify(index));
  await removeRows(previous?.chunkKeys ?? []);
}

export function removeValue(key: string): Promise<void> {
  return removeValues(`${key}/`);
}

export async function removeValues(prefix: string): Promise<void> {
  await removeRows(await listRowKeys(prefix));
}

async function listRowKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((rowKey) => rowKey.startsWith(prefix));
}

async function readRows(rowKeys: string[]) {
  return rowKeys.length > 0 ? AsyncStorage.multiGet(rowKeys) : [];
}

async function removeRows(rowKeys: string[]): Promise<void> {
  if (rowKeys.length > 0) await AsyncStorage.multiRemove(rowKeys);
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair cannot be stored as UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}
