import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One key for all attempts to submit a form. Call `renewKey` on success if the form stays open. */
export function useIdempotencyKey() {
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());
  return { idempotencyKey, renewKey: () => setIdempotencyKey(randomUUID()) };
}
