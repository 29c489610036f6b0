import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createWorkerPool } from './worker-pool';

const WORKER_SOURCE = `
export default function handleTask({ input, abortFlag }) {
  if (input === 'crash') process.exit(1);
  if (input === 'throw') throw new Error('inference failed');
  if (input === 'block') {
    while (Atomics.load(abortFlag, 0) === 0) Atomics.wait(abortFlag, 0, 0, 5);
  }
  return input;
}`;

let workerDirectory;
let pool;

beforeEach(async () => {
  workerDirectory = await mkdtemp(join(tmpdir(), 'worker-pool-'));
  const workerPath = join(workerDirectory, 'worker.mjs');
  await writeFile(workerPath, WORKER_SOURCE);
  pool = createWorkerPool({
    workerUrl: pathToFileURL(workerPath),
    workerCount: 1,
    onIdleWorkerError: vi.fn(),
  });
});

afterEach(async () => {
  await pool.close();
  await rm(workerDirectory, { recursive: true });
});

test('resolves with the result of the worker', async () => {
  await expect(pool.runTask('echo')).resolves.toBe('echo');
});

test('rejects with the error that the worker throws', async () => {
  await expect(pool.runTask('throw')).rejects.toThrow('inference failed');
});

test('rejects the task of a crashed worker and runs the next task', async () => {
  await expect(pool.runTask('crash')).rejects.toThrow('exited with code: 1');

  await expect(pool.runTask('echo')).resolves.toBe('echo');
});

test('runs a task that was queued behind a crash', async () => {
  const results = await Promise.allSettled([pool.runTask('crash'), pool.runTask('echo')]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('rejects an aborted task and frees its worker', async () => {
  const controller = new AbortController();
  const task = pool.runTask('block', controller.signal);

  controller.abort(new Error('timeout'));

  await expect(task).rejects.toThrow('timeout');
  await expect(pool.runTask('echo')).resolves.toBe('echo');
});

test('rejects a task whose signal is already aborted', async () => {
  const signal = AbortSignal.abort(new Error('timeout'));

  await expect(pool.runTask('echo', signal)).rejects.toThrow('timeout');
});
