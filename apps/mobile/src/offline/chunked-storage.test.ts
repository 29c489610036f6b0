import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readValues, writeValue } from './chunked-storage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
/** 4 MB in UTF-8. The odd prefix puts a surrogate pair across the first chunk boundary. */
const LARGE_VALUE = `x${'🌱'.repeat(1_000_000)}`;

async function listRowBuffers() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.from(value));
}

beforeEach(() => AsyncStorage.clear());

test('reads back a value that spans several rows', async () => {
  await writeValue('cache', LARGE_VALUE);

  expect((await readValues('cache')).get('cache')).toBe(LARGE_VALUE);
});

test('writes no row that Android cannot read', async () => {
  await writeValue('cache', LARGE_VALUE);

  const byteCounts = (await listRowBuffers()).map((buffer) => buffer.length);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('splits no surrogate pair', async () => {
  await writeValue('cache', LARGE_VALUE);

  expect((await listRowBuffers()).some((buffer) => buffer.includes('\uFFFD'))).toBe(false);
});

test('removes the rows of the previous value', async () => {
  await writeValue('cache', LARGE_VALUE);

  await writeValue('cache', 'short');

  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});

test('keeps the previous value when a write fails after its first chunk', async () => {
  await writeValue('cache', 'previous');
  AsyncStorage.setItem
    .mockImplementationOnce(AsyncStorage.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(writeValue('cache', LARGE_VALUE)).rejects.toThrow('disk full');

  expect((await readValues('cache')).get('cache')).toBe('previous');
});
