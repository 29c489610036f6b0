import AsyncStorage from '@react-native-async-storage/async-storage';
import { serializeCalls } from '../utils/serialize-calls';

/** At most 750 KB in UTF-8. Android cannot read a row that exceeds its 2 MB cursor window. */
const CHUNK_LENGTH = 250_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

interface ChunkIndex {
  revision: number;
  chunkKeys: string[];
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

function getIndexKey(key: string): string {
  return `${key}/index`;
}

async function readIndex(key: string): Promise<ChunkIndex | null> {
  const json = await AsyncStorage.getItem(getIndexKey(key));
  return json === null ? null : (JSON.parse(json) as ChunkIndex);
}

async function readValue(key: string): Promise<string | null> {
  const index = await readIndex(key);
  if (!index) return null;
  const entries = await AsyncStorage.multiGet(index.chunkKeys);
  return entries.map(([, chunk]) => chunk).join('');
}

/** The index is written last, so an interrupted write leaves the previous value readable. */
async function writeValue(key: string, value: string): Promise<void> {
  const revision = ((await readIndex(key))?.revision ?? 0) + 1;
  const chunkKeys: string[] = [];
  for (const chunk of splitIntoChunks(value)) {
    const chunkKey = `${key}/${revision}/${chunkKeys.length}`;
    await AsyncStorage.setItem(chunkKey, chunk);
    chunkKeys.push(chunkKey);
  }
  await AsyncStorage.setItem(getIndexKey(key), JSON.stringify({ revision, chunkKeys }));
  await removeRows(key, [getIndexKey(key), ...chunkKeys]);
}

async function removeRows(key: string, retainedKeys: string[] = []): Promise<void> {
  const rowKeys = (await AsyncStorage.getAllKeys()).filter(
    (rowKey) => rowKey.startsWith(`${key}/`) && !retainedKeys.includes(rowKey),
  );
  await AsyncStorage.multiRemove(rowKeys);
}

/** One at a time, so that a write in flight cannot outlast the removal at sign-out. */
const runExclusively = serializeCalls((operation: () => Promise<void>) => operation());

/** Stores a value of any length as several AsyncStorage rows. */
export const chunkedStorage = {
  getItem: readValue,
  setItem: (key: string, value: string) => runExclusively(() => writeValue(key, value)),
  removeItem: (key: string) => runExclusively(() => removeRows(key)),
};
