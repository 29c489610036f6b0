import { Piscina } from 'piscina';
import { loadEncoder } from './encoder';
import { loadHeads, type PhotoScores } from './heads';
import type { ModelFiles } from './model-files';
import type { RgbImage } from './preprocessing';
import { type ClassifierDescription, loadSpeciesClassifier } from './species-classifier';
import { throwIfTaskAborted, type WorkerTask } from './worker-pool';

export interface RecognizerWorkerData {
  files: ModelFiles;
  headsDirectory: string;
  classifier?: ClassifierDescription;
}

/** The model inputs for one photo or tile. */
export interface Sample {
  views: RgbImage[];
  classifierInput?: RgbImage;
}

export interface SampleScores extends PhotoScores {
  /** The probability of each label of the operator's species classifier. */
  labelProbabilities?: number[];
}

// Loaded by the first task, so that a load error rejects that task instead of crashing the thread.
let model: ReturnType<typeof loadModel> | undefined;

async function loadModel({ files, headsDirectory, classifier }: RecognizerWorkerData) {
  return {
    encoder: await loadEncoder(files),
    heads: await loadHeads(headsDirectory),
    classifier: classifier && (await loadSpeciesClassifier(classifier)),
  };
}

export default async function scoreSamples(task: WorkerTask<Sample[]>): Promise<SampleScores[]> {
  model ??= loadModel(Piscina.workerData);
  const { encoder, heads, classifier } = await model;

  const results: SampleScores[] = [];
  for (const { views, classifierInput } of task.input) {
    throwIfTaskAborted(task);
    const scores: SampleScores = await heads.scoreEncoding(await encoder.encodeViews(views));
    if (scores.isPlant && classifierInput) {
      scores.labelProbabilities = await classifier?.classifyImage(classifierInput);
    }
    results.push(scores);
  }
  return results;
}
