import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isRefusal } from '../services/api-error';

/**
 * How the record of an earlier attempt gets edited input: it is updated, or removed and created
 * again. With `upsert`, the creating route applies the input itself.
 */
type Revision<Input, Result> =
  | { update(record: Result, input: Input, idempotencyKey: string): Promise<Result> }
  | { remove(record: Result): Promise<unknown> }
  | 'upsert';

interface Submission<Result> {
  idempotencyKey: string;
  /** The serialized inputs that the server may have stored under `idempotencyKey`. */
  sentInputs: Set<string>;
  outcome?: { serializedInput: string; record: Result };
}

/** Makes all attempts to submit one form create one record, with the latest input. */
export function useIdempotentRequest<Input, Result>(
  createRecord: (input: Input, idempotencyKey: string) => Promise<Result>,
  revision: Revision<NoInfer<Input>, NoInfer<Result>>,
) {
  const submissionRef = useRef<Submission<Result>>(undefined);

  return async function sendIdempotentRequest(input: Input): Promise<Result> {
    const serializedInput = JSON.stringify(input);
    const outcome = submissionRef.current?.outcome;
    if (outcome?.serializedInput === serializedInput) return outcome.record;
    if (outcome || !submissionRef.current) {
      submissionRef.current = { idempotencyKey: randomUUID(), sentInputs: new Set() };
    }
    const submission = submissionRef.current;
    const { idempotencyKey, sentInputs } = submission;

    const isNewInput = !sentInputs.has(serializedInput);
    sentInputs.add(serializedInput);
    let record: Result = await createRecord(input, idempotencyKey).catch((error: unknown) => {
      if (isNewInput && isRefusal(error)) sentInputs.delete(serializedInput);
      throw error;
    });

    // The server answers a known key with the record of the first input that it received.
    if (sentInputs.size > 1 && revision !== 'upsert') {
      if ('remove' in revision) {
        await revision.remove(record);
        // With a new key, a delayed earlier attempt would create a second record.
        record = await createRecord(input, idempotencyKey);
      } else {
        record = await revision.update(record, input, idempotencyKey);
      }
    }
    submission.outcome = { serializedInput, record };
    return record;
  };
}
