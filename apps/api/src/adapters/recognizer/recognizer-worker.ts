import { Piscina } from 'piscina';
import { type Encoder, loadEncoder } from './encoder';
import { type HeadProbabilities, type Heads, loadHeads } from './heads';
import type { RgbImage } from './preprocessing';
import { throwIfTaskAborted, type WorkerTask } from './worker-pool';

export interface RecognizerWorkerData {
  graphDirectory: string;
  weightsDirectory: string;
  conditionHeadPath?: string;
}

/** The views of one photo or tile. The heads classify the mean of their features. */
export type Sample = RgbImage[];

// Loaded by the first task, so that a load error rejects that task instead of crashing the thread.
let model: Promise<[Encoder, Heads]> | undefined;

function loadModel({ graphDirectory, weightsDirectory, conditionHeadPath }: RecognizerWorkerData) {
  return Promise.all([
    loadEncoder(graphDirectory, weightsDirectory),
    loadHeads(graphDirectory, conditionHeadPath),
  ]);
}

function averageVectors(vectors: Float32Array[]): Float32Array {
  return vectors
    .reduce((sum, vector) => sum.map((value, index) => value + (vector[index] ?? 0)))
    .map((value) => value / vectors.length);
}

export default async function classifySamples(
  task: WorkerTask<Sample[]>,
): Promise<HeadProbabilities[]> {
  model ??= loadModel(Piscina.workerData);
  const [encoder, heads] = await model;

  const results: HeadProbabilities[] = [];
  for (const views of task.input) {
    const viewFeatures: Float32Array[] = [];
    for (const view of views) {
      throwIfTaskAborted(task);
      viewFeatures.push(await encoder.encodeImage(view));
    }
    results.push(await heads.classifyFeatures(averageVectors(viewFeatures)));
  }
  return results;
}
