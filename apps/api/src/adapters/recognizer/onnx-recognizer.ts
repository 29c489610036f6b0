import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { COLOR_ANALYSIS_VIEW, estimateAffectedFraction } from './affected-fraction';
import { listFrameRegions } from './frame-regions';
import type { HeadProbabilities } from './heads';
import { type ModelManifest, readModelManifest } from './model-manifest';
import {
  decodeImage,
  decodePhoto,
  normalizeRegion,
  PHOTO_VIEWS,
  renderView,
  type RgbImage,
  TILE_VIEW,
} from './preprocessing';
import { buildProblemPrediction } from './problem-prediction';
import type { Recognizer, RecognizerStatus } from './recognizer';
import type { RecognizerWorkerData, Sample } from './recognizer-worker';
import { buildSpeciesDetections, buildSpeciesPrediction } from './species-prediction';
import { readVerifiedWeights } from './weights';
import { createWorkerPool, type WorkerPool } from './worker-pool';

interface OnnxRecognizerOptions {
  /** Holds the encoder's checkpoint. */
  weightsDirectory: string;
  logger: Pick<FastifyBaseLogger, 'error'>;
  /** Replaces the condition head in `GRAPH_DIRECTORY`. */
  conditionHeadPath?: string;
}

interface LoadedModel {
  manifest: ModelManifest;
  pool: WorkerPool<Sample[], HeadProbabilities[]>;
}

/** Holds the encoder graph, the heads and the manifest. Relative to the working directory. */
export const GRAPH_DIRECTORY = 'ai/model';
const WORKER_COUNT = Math.min(2, availableParallelism());
// The worker is `.ts` beside this source file and `.js` beside the server bundle.
const WORKER_URL = new URL(`./recognizer-worker${extname(import.meta.url)}`, import.meta.url);

/** Returns at once and loads the model in the background. */
export function createOnnxRecognizer(options: OnnxRecognizerOptions): Recognizer {
  let status: RecognizerStatus = 'loading';
  let model: LoadedModel | undefined;

  const loading = loadModel(options).then(
    (loadedModel) => {
      model = loadedModel;
      status = 'ready';
    },
    (error: Error) => {
      status = 'unavailable';
      options.logger.error(
        `Plant recognition is unavailable: ${error.message}. ` +
          `Run "npm run model:download" with MODEL_DIR=${options.weightsDirectory} and restart.`,
      );
    },
  );

  function getModel(): LoadedModel {
    if (!model) throw new Error(`The recognizer's status is ${status}, expected ready`);
    return model;
  }

  return {
    getStatus: () => status,

    async predictSpecies(images, signal) {
      const { manifest, pool } = getModel();
      const photos = await Promise.all(images.map(decodePhoto));
      const probabilities = await classifyPhotos(pool, photos, signal);
      return buildSpeciesPrediction(probabilities, manifest);
    },

    async detectSpecies(image, signal) {
      const { manifest, pool } = getModel();
      const regionResults = await classifyFrame(pool, await decodeImage(image), signal);
      return buildSpeciesDetections(regionResults, manifest);
    },

    async predictProblem(image, query, signal) {
      const { manifest, pool } = getModel();
      const photo = await decodePhoto(image);
      const probabilities = await classifyPhotos(pool, [photo], signal);
      return {
        ...buildProblemPrediction(probabilities, query, manifest),
        affectedFraction: estimateAffectedFraction(await renderView(photo, COLOR_ANALYSIS_VIEW)),
      };
    },

    async close() {
      await loading;
      const pool = model?.pool;
      model = undefined;
      status = 'unavailable';
      await pool?.close();
    },
  };
}

async function loadModel({
  weightsDirectory,
  logger,
  conditionHeadPath,
}: OnnxRecognizerOptions): Promise<LoadedModel> {
  await readVerifiedWeights(weightsDirectory);
  const manifest = await readModelManifest(GRAPH_DIRECTORY);

  const workerData: RecognizerWorkerData = {
    graphDirectory: GRAPH_DIRECTORY,
    weightsDirectory,
    conditionHeadPath,
  };
  const pool: LoadedModel['pool'] = createWorkerPool({
    workerUrl: WORKER_URL,
    workerCount: WORKER_COUNT,
    workerData,
    onIdleWorkerError: (error) => logger.error({ err: error }, 'An idle recognizer worker crashed'),
  });
  // An empty task makes a worker load the model.
  const warmUpTasks = Array.from({ length: WORKER_COUNT }, () => pool.runTask([]));
  try {
    await Promise.all(warmUpTasks);
  } catch (error) {
    await pool.close();
    throw error;
  }
  return { manifest, pool };
}

async function classifyPhotos(pool: LoadedModel['pool'], photos: RgbImage[], signal: AbortSignal) {
  const sample = await Promise.all(
    photos.flatMap((photo) => Object.values(PHOTO_VIEWS).map((view) => renderView(photo, view))),
  );
  const [probabilities] = await pool.runTask([sample], signal);
  return probabilities as HeadProbabilities;
}

async function classifyFrame(pool: LoadedModel['pool'], frame: RgbImage, signal: AbortSignal) {
  const regions = listFrameRegions(frame.width, frame.height);
  const samples = await Promise.all(
    regions.map(async (region) => [
      await renderView(await normalizeRegion(frame, region), TILE_VIEW),
    ]),
  );
  const results = await pool.runTask(samples, signal);
  return regions.map((region, index) => ({
    region,
    probabilities: results[index] as HeadProbabilities,
  }));
}
