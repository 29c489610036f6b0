import { Piscina } from 'piscina';

export interface WorkerTask<Input> {
  input: Input;
  /** One shared element that becomes 1 when the caller aborts. */
  abortFlag: Int32Array;
}

export interface WorkerPool<Input, Output> {
  runTask(input: Input, signal?: AbortSignal): Promise<Output>;
  close(): Promise<void>;
}

interface WorkerPoolOptions {
  /** A module whose default export handles a `WorkerTask`. */
  workerUrl: URL;
  workerCount: number;
  workerData?: unknown;
  /** Receives the error of a worker that crashed without a task to reject. */
  onIdleWorkerError(error: Error): void;
}

/** Called by a worker between the steps of a task. */
export function throwIfTaskAborted({ abortFlag }: WorkerTask<unknown>): void {
  if (Atomics.load(abortFlag, 0) === 1) throw new Error('The task was aborted');
}

/** Creates a thread pool that replaces a crashed worker after rejecting its task. */
export function createWorkerPool<Input, Output>({
  workerUrl,
  workerCount,
  workerData,
  onIdleWorkerError,
}: WorkerPoolOptions): WorkerPool<Input, Output> {
  const piscina = new Piscina<WorkerTask<Input>, Output>({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount,
    workerData,
    // An unbundled worker needs the TypeScript loader.
    execArgv: workerUrl.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [],
  });
  piscina.on('error', onIdleWorkerError);

  return {
    // Piscina's own `signal` option terminates the thread, which is unsafe inside native code
    // and discards the loaded model. The worker polls `abortFlag` instead.
    async runTask(input, signal = new AbortController().signal) {
      signal.throwIfAborted();
      const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
      return new Promise<Output>((resolve, reject) => {
        const abortTask = () => {
          Atomics.store(abortFlag, 0, 1);
          reject(signal.reason);
        };
        signal.addEventListener('abort', abortTask);
        piscina
          .run({ input, abortFlag })
          .then(resolve, reject)
          .finally(() => signal.removeEventListener('abort', abortTask));
      });
    },
    close: () => piscina.close({ force: true }),
  };
}
