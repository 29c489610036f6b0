import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

/** Submits all requests at once. A label's first letter is its user. */
async function runRequests(labels, { getRequest = () => ({}), ...options } = {}) {
  const queue = new FairQueue({ name: 'test', concurrency: 1, maxWaitingCount: 10, ...options });
  const started = [];
  const refused = [];
  await Promise.all(
    labels.map((label) =>
      queue
        .runTask({ userId: label[0], ...getRequest(label) }, async () => started.push(label))
        .catch((error) => refused.push(`${label} ${error.code}`)),
    ),
  );
  return { started, refused };
}

test('serves users round-robin', async () => {
  const { started } = await runRequests(['a1', 'a2', 'a3', 'a4', 'b1', 'b2']);

  expect(started).toEqual(['a1', 'a2', 'b1', 'a3', 'b2', 'a4']);
});

test('starts low-priority requests last', async () => {
  const getRequest = (label) => ({ isLowPriority: label !== 'a3' });

  const { started } = await runRequests(['a1', 'a2', 'b1', 'a3'], { getRequest });

  expect(started).toEqual(['a1', 'a3', 'a2', 'b1']);
});

test('a full queue refuses the user with the longest backlog', async () => {
  const { refused } = await runRequests(['a1', 'a2', 'a3', 'b1'], { maxWaitingCount: 2 });

  expect(refused).toEqual(['a3 serverBusy']);
});

test('concurrencyPerUser leaves slots for other users', async () => {
  const options = { concurrency: 2, concurrencyPerUser: 1 };

  expect((await runRequests(['a1', 'a2', 'b1'], options)).started).toEqual(['a1', 'b1', 'a2']);
});

test('an aborted request leaves the queue', async () => {
  const queue = new FairQueue({ name: 'test', concurrency: 1, maxWaitingCount: 1 });
  const controller = new AbortController();
  await queue.acquireSlot({ userId: 'a' });
  const slot = queue.acquireSlot({ userId: 'b', signal: controller.signal });

  controller.abort(new Error('disconnected'));

  await expect(slot).rejects.toThrow('disconnected');
  expect(queue.waitingCount).toBe(0);
});

test('a failed task releases its slot', async () => {
  const queue = new FairQueue({ name: 'test', concurrency: 1, maxWaitingCount: 0 });
  await queue.runTask({ userId: 'a' }, () => Promise.reject(new Error('failed'))).catch(() => {});

  expect(await queue.runTask({ userId: 'a' }, async () => 'done')).toBe('done');
});
