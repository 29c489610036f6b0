import { expect, jest, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { useIdempotentRequest } from './useIdempotentRequest';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function listSentKeys(texts) {
  const { result, rerender } = renderHook(() => useIdempotentRequest((_input, key) => key));
  return texts.map((text) => {
    rerender();
    return result.current({ text });
  });
}

test('unchanged input is retried with the same key', () => {
  const keys = listSentKeys(['First', 'First']);

  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('edited input gets a new key', () => {
  const [firstKey, secondKey] = listSentKeys(['First', 'Edited']);

  expect(secondKey).not.toBe(firstKey);
});

test('input that was edited and restored has its first key', () => {
  const [firstKey, , thirdKey] = listSentKeys(['First', 'Edited', 'First']);

  expect(thirdKey).toBe(firstKey);
});
