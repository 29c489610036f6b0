import { rm } from 'node:fs/promises';
import {
  findBaseHeadsDirectory,
  getOperatorDirectories,
} from '../../apps/api/src/adapters/recognizer/model-files';
import type { ModelManifest } from '../../apps/api/src/adapters/recognizer/model-manifest';
import { groupItems } from '../collections';
import { groupScanPhotos, isCertain, isTop1Correct } from '../eval/scan-results';
import { type LabeledPhoto, readLabeledPhotos } from '../photo-labels';
import { readHeads, replaceHeads, type TrainedHeads } from './head-files';
import { addVectors, getRow, multiplyMatrices, stackRows } from './matrix';
import {
  encodePhotos,
  normalizePhoto,
  type TrainingOptions,
  type TrainingPhoto,
} from './photo-encoding';
import { appendInterceptFeature, fitRidge, type RidgeSample, type ScoredSample } from './ridge';
import { predictScans } from './species-calibration';
import { combineScoredPhotos, createSpeciesTargets, listTrainableSpecies } from './species-samples';

/** Counts of confirmed photos. */
export interface Evaluation {
  correct: number;
  correctOfBaseSpecies: number;
  certainAndWrong: number;
}

export interface LearningReport {
  /** Whether the new heads were saved. If not, `MODEL_DIR` is unchanged, unless there is no photo. */
  isKept: boolean;
  photoCount: number;
  addedSpecies: string[];
  /** Species without a care sheet, or with too few photos or sources. */
  skippedSpecies: string[];
  /** The new heads are evaluated with each source left out in turn. Null without photos. */
  evaluations: { base: Evaluation; learned: Evaluation } | null;
}

type ScoredPhoto = ScoredSample<TrainingPhoto>;

const MIN_SOURCE_COUNT = 3;
/** For each species, so that one account cannot define it. */
const MAX_PHOTOS_PER_SOURCE = 10;
/** Time grows with the cube of the photo count, and memory with its square. */
const MAX_PHOTO_COUNT = 10_000;
const PHOTO_PENALTY = 0.5;
const SPECIES_MEAN_PENALTY = 0.01;

/**
 * Extends the base species head with the photos in `photoDirectory`, and saves the result in
 * `MODEL_DIR` if it evaluates no worse. Earlier runs have no influence on the result.
 */
export async function learnConfirmedPhotos(
  photoDirectory: string,
  options: TrainingOptions,
): Promise<LearningReport> {
  const { learnedHeads: outputDirectory } = getOperatorDirectories(options.files);
  const labeledPhotos = selectPhotos(await readLabeledPhotos(photoDirectory, 'train'));
  const photoCount = labeledPhotos.length;
  if (photoCount === 0) {
    await rm(outputDirectory, { recursive: true, force: true });
    return { isKept: false, photoCount, addedSpecies: [], skippedSpecies: [], evaluations: null };
  }

  const base = await readHeads(findBaseHeadsDirectory(options.files), options.files);
  const baseSpecies = base.manifest.species;
  const addedSpecies = listTrainableSpecies(labeledPhotos, MIN_SOURCE_COUNT).filter(
    (species) => !baseSpecies.includes(species),
  );
  const manifest = { ...base.manifest, species: [...baseSpecies, ...addedSpecies] };
  const skippedSpecies = [...new Set(labeledPhotos.map(({ species }) => species ?? ''))].filter(
    (species) => !manifest.species.includes(species),
  );

  const photos = await scorePhotos(labeledPhotos, base, options);
  const { speciesWeights, leftOutPhotos } = await extendSpeciesHead(base, photos, manifest.species);
  const evaluations = {
    base: evaluatePhotos(photos, base.manifest, baseSpecies),
    learned: evaluatePhotos(leftOutPhotos, manifest, baseSpecies),
  };
  const isKept = isNoWorse(evaluations.learned, evaluations.base);
  if (isKept) await replaceHeads({ ...base, manifest, speciesWeights }, outputDirectory);
  return { isKept, photoCount, addedSpecies, skippedSpecies, evaluations };
}

/** Applies the limits. The species with the most photos lose some first. */
function selectPhotos(photos: LabeledPhoto[]): LabeledPhoto[] {
  const namedPhotos = photos.filter(({ species }) => species !== null);
  const cappedPhotos = groupScanPhotos(namedPhotos, 1, MAX_PHOTOS_PER_SOURCE).flat();
  return [...groupItems(cappedPhotos, ({ species }) => species).values()]
    .flatMap((members) => members.map((photo, rank) => ({ photo, rank })))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_PHOTO_COUNT)
    .map(({ photo }) => photo);
}

async function scorePhotos(
  labeledPhotos: LabeledPhoto[],
  { featureMean, speciesWeights }: TrainedHeads,
  options: TrainingOptions,
): Promise<ScoredPhoto[]> {
  const encodedPhotos = await encodePhotos(labeledPhotos, options);
  const photos = encodedPhotos.map((photo) => normalizePhoto(photo, featureMean));
  const scores = await multiplyMatrices(
    stackRows(photos.map(({ unitFeatures }) => appendInterceptFeature(unitFeatures))),
    stackRows(speciesWeights),
    { transposesRight: true },
  );
  return photos.map((photo, index) => ({ ...photo, scores: getRow(scores, index) }));
}

/** Fits a correction to the base head's errors on `photos` that is zero at each species' mean. */
async function extendSpeciesHead(
  base: TrainedHeads,
  photos: ScoredPhoto[],
  speciesNames: string[],
) {
  const ridge = await fitRidge<RidgeSample & { photo?: ScoredPhoto }>([
    ...photos.map((photo) => ({
      photo,
      unitFeatures: photo.unitFeatures,
      targets: addVectors(createSpeciesTargets(photo, speciesNames), photo.scores, -1),
      penalty: PHOTO_PENALTY,
    })),
    ...base.speciesMeans.map((unitFeatures) => ({
      unitFeatures,
      targets: new Float32Array(speciesNames.length),
      penalty: SPECIES_MEAN_PENALTY,
    })),
  ]);
  const corrections = await ridge.crossValidate(({ photo }) => photo?.source ?? null);
  return {
    speciesWeights: ridge.weights.map((correction, index) =>
      addVectors(correction, base.speciesWeights[index] ?? []),
    ),
    leftOutPhotos: corrections.flatMap(({ photo, scores }) =>
      photo ? [{ ...photo, scores: addVectors(scores, photo.scores) }] : [],
    ),
  };
}

function evaluatePhotos(
  photos: ScoredPhoto[],
  manifest: ModelManifest,
  baseSpecies: string[],
): Evaluation {
  const scans = photos.map((photo) => ({ ...photo, scores: combineScoredPhotos([photo]) }));
  const results = predictScans(scans, manifest.species, manifest.speciesCalibration);
  const correct = results.filter(isTop1Correct);
  return {
    correct: correct.length,
    correctOfBaseSpecies: correct.filter(({ species }) => baseSpecies.includes(species ?? ''))
      .length,
    certainAndWrong: results.filter((result) => isCertain(result) && !isTop1Correct(result)).length,
  };
}

function isNoWorse(learned: Evaluation, base: Evaluation): boolean {
  return (
    learned.correctOfBaseSpecies >= base.correctOfBaseSpecies &&
    learned.certainAndWrong <= base.certainAndWrong
  );
}
