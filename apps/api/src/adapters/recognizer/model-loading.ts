import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { resolveClassifierLabel } from './classifier-labels';
import {
  findActiveHeadsDirectory,
  getOperatorDirectories,
  type ModelFiles,
  readVerifiedWeights,
} from './model-files';
import { type ModelManifest, readCompatibleManifest } from './model-manifest';
import type { View } from './preprocessing';
import type { RecognizerWorkerData, Sample, SampleScores } from './recognizer-worker';
import { readClassifierDescription } from './species-classifier';
import { createWorkerPool, type WorkerPool } from './worker-pool';

export interface LoadedModel {
  manifest: ModelManifest;
  pool: WorkerPool<Sample[], SampleScores[]>;
  /** The operator's species classifier: its input, and the species of each of its labels. */
  classifier?: { view: View; labelSpecies: string[] };
}

const WORKER_COUNT = Math.min(2, availableParallelism());
// The worker is `.ts` beside this source file and `.js` beside the server bundle.
const WORKER_URL = new URL(`./recognizer-worker${extname(import.meta.url)}`, import.meta.url);

export async function loadModel(
  files: ModelFiles,
  onIdleWorkerError: (error: Error) => void,
): Promise<LoadedModel> {
  await readVerifiedWeights(files).catch((cause: Error) => {
    throw new Error(`${cause.message}; run "npm run model:download"`, { cause });
  });
  const headsDirectory = findActiveHeadsDirectory(files);
  const manifest = await readCompatibleManifest(headsDirectory, files);
  const { speciesClassifier: classifierDirectory } = getOperatorDirectories(files);
  const classifier = existsSync(classifierDirectory)
    ? await readClassifierDescription(classifierDirectory)
    : undefined;

  return {
    manifest,
    pool: await startWorkers({ files, headsDirectory, classifier }, onIdleWorkerError),
    classifier: classifier && {
      view: { cropFraction: 1, size: classifier.size, isMirrored: false },
      labelSpecies: classifier.labels.map(resolveClassifierLabel),
    },
  };
}

async function startWorkers(
  workerData: RecognizerWorkerData,
  onIdleWorkerError: (error: Error) => void,
): Promise<LoadedModel['pool']> {
  const pool: LoadedModel['pool'] = createWorkerPool({
    workerUrl: WORKER_URL,
    workerCount: WORKER_COUNT,
    workerData,
    onIdleWorkerError,
  });
  // An empty task makes a worker load the model. All must settle before the pool may close,
  // because terminating a thread inside native code aborts the process.
  const results = await Promise.allSettled(
    Array.from({ length: WORKER_COUNT }, () => pool.runTask([])),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await pool.close();
    throw failure.reason;
  }
  return pool;
}
