import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Sends equal input with the same idempotency key, so that a retry creates no duplicate. Edited
 * input gets a new key, because the server answers a known key with the first attempt's record.
 */
export function useIdempotentRequest<Input, Result>(
  sendRequest: (input: Input, idempotencyKey: string) => Promise<Result>,
) {
  const keysByInputRef = useRef(new Map<string, string>());

  return function sendIdempotentRequest(input: Input): Promise<Result> {
    const serializedInput = JSON.stringify(input);
    const idempotencyKey = keysByInputRef.current.get(serializedInput) ?? randomUUID();
    keysByInputRef.current.set(serializedInput, idempotencyKey);
    return sendRequest(input, idempotencyKey);
  };
}
