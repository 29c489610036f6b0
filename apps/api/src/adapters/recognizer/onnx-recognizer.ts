import type { FastifyBaseLogger } from 'fastify';
import { COLOR_ANALYSIS_VIEW, estimateAffectedFraction } from './affected-fraction';
import { computeProbabilities } from './calibration';
import { listFrameTiles, type Tile } from './frame-regions';
import type { ModelFiles } from './model-files';
import { type LoadedModel, loadModel } from './model-loading';
import {
  decodeImage,
  FULL_REGION,
  PHOTO_VIEWS,
  renderView,
  renderViews,
  type RgbImage,
} from './preprocessing';
import { buildProblemPrediction } from './problem-prediction';
import type { Recognizer, RecognizerStatus } from './recognizer';
import type { SampleScores } from './recognizer-worker';
import {
  buildSpeciesDetections,
  buildSpeciesPrediction,
  type SpeciesEvidence,
} from './species-prediction';
import { averageVectors, sumByKey } from './vectors';

interface OnnxRecognizerOptions {
  files: ModelFiles;
  logger: Pick<FastifyBaseLogger, 'error'>;
}

const WHOLE_PHOTO: Tile = { region: FULL_REGION, views: PHOTO_VIEWS };

/** Returns at once and loads the model in the background. */
export function createOnnxRecognizer({ files, logger }: OnnxRecognizerOptions): Recognizer {
  let status: RecognizerStatus = 'loading';
  let loadedModel: LoadedModel | undefined;

  const loading = loadModel(files, (error) =>
    logger.error({ err: error }, 'An idle recognizer worker crashed'),
  ).then(
    (model) => {
      loadedModel = model;
      status = 'ready';
    },
    (error: Error) => {
      status = 'unavailable';
      logger.error(
        `Plant recognition is unavailable with MODEL_DIR=${files.modelDirectory}: ${error.message}`,
      );
    },
  );

  function getModel(): LoadedModel {
    if (!loadedModel) throw new Error(`The recognizer's status is ${status}, expected ready`);
    return loadedModel;
  }

  return {
    getStatus: () => status,

    async predictSpecies(images, signal) {
      const model = getModel();
      const scores = await Promise.all(
        images.map(async (image) =>
          scoreTiles(model, await decodeImage(image), [WHOLE_PHOTO], signal),
        ),
      );
      return buildSpeciesPrediction(collectEvidence(model, scores.flat()), model.manifest);
    },

    async detectSpecies(image, signal) {
      const model = getModel();
      const frame = await decodeImage(image);
      const tiles = listFrameTiles(frame.width, frame.height);
      const scores = await scoreTiles(model, frame, tiles, signal);
      const regionResults = tiles.map(({ region }, index) => ({
        region,
        evidence: collectEvidence(model, scores.slice(index, index + 1)),
      }));
      return buildSpeciesDetections(regionResults, model.manifest);
    },

    async predictProblem(image, query, signal) {
      const model = getModel();
      const photo = await decodeImage(image);
      const scores = await scoreTiles(model, photo, [WHOLE_PHOTO], signal);
      const probabilities = computeProbabilities(scores, model.manifest);
      return {
        ...buildProblemPrediction(probabilities, query, model.manifest),
        affectedFraction: estimateAffectedFraction(await renderView(photo, COLOR_ANALYSIS_VIEW)),
      };
    },

    async close() {
      await loading;
      const pool = loadedModel?.pool;
      loadedModel = undefined;
      status = 'unavailable';
      await pool?.close();
    },
  };
}

async function scoreTiles(
  { pool, classifier }: LoadedModel,
  image: RgbImage,
  tiles: Tile[],
  signal: AbortSignal,
): Promise<SampleScores[]> {
  const samples = await Promise.all(
    tiles.map(async ({ region, views }) => ({
      views: await renderViews(image, views, region),
      classifierInput: classifier && (await renderView(image, classifier.view, region)),
    })),
  );
  return pool.runTask(samples, signal);
}

function collectEvidence(
  { manifest, classifier }: LoadedModel,
  photos: SampleScores[],
): SpeciesEvidence {
  const probabilities = computeProbabilities(photos, manifest);
  if (!classifier) return probabilities;
  const labelProbabilities = averageVectors(
    photos.map((photo) => photo.labelProbabilities).filter((values) => values !== undefined),
  );
  return {
    ...probabilities,
    classifierSpecies: sumByKey(classifier.labelSpecies, labelProbabilities),
  };
}
