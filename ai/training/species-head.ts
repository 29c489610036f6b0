import {
  HEALTHY_CODE,
  type SpeciesCalibration,
} from '../../apps/api/src/adapters/recognizer/model-manifest';
import { averageVectors } from '../../apps/api/src/adapters/recognizer/vectors';
import { groupItems } from '../collections';
import { measureRate } from '../eval/report';
import { groupScanPhotos, isCertain, measureScans } from '../eval/scan-results';
import type { LabeledPhoto } from '../photo-labels';
import { scaleVector } from './matrix';
import type { TrainingPhoto } from './photo-encoding';
import { fitRidge, type ScoredSample } from './ridge';
import { isFromTestSource } from './sources';
import { type CalibrationScans, fitSpeciesCalibration, predictScans } from './species-calibration';
import {
  combineScoredPhotos,
  createSpeciesTargets,
  type LabeledScan,
  listTrainableSpecies,
} from './species-samples';

type ScoredPhoto = ScoredSample<TrainingPhoto>;
/** `sickUnknown` are diseased plants that were scored without their species, not their source. */
type LeftOutGroups<Item> = Record<keyof CalibrationScans | 'sickUnknown', Item[]>;
type SpeciesFit = Awaited<ReturnType<typeof fitSpeciesHead>>;

const RIDGE_PENALTY = 0.1;
const REFERENCE_PHOTO_COUNT = 60;
const CLASS_SIZE_EXPONENT = 0.25;
/** A left-out photo shows a known species if the other sources have this many photos of it. */
const MIN_KNOWN_PHOTO_COUNT = 25;
/** For each species and source, so that a few large classes do not dominate the figures. */
const MAX_EVALUATED_PHOTO_COUNT = 40;

const hasHostSymptom = ({ problemCode }: LabeledPhoto) =>
  problemCode !== null && problemCode !== HEALTHY_CODE;

export async function fitSpeciesHead(allPhotos: TrainingPhoto[]) {
  const photos = allPhotos.filter(({ kind }) => kind === 'species');
  const speciesNames = listTrainableSpecies(photos, 1);
  const ridge = await fitRidge(
    photos.map((photo) => ({
      ...photo,
      targets: createSpeciesTargets(photo, speciesNames),
      penalty: RIDGE_PENALTY,
    })),
  );
  const sickHosts = new Set(photos.filter(hasHostSymptom).map(({ species }) => species));
  return {
    speciesNames,
    weights: ridge.weights,
    withoutSource: await ridge.crossValidate(({ source }) => source),
    withoutHost: await ridge.crossValidate(({ species }) =>
      sickHosts.has(species) ? species : null,
    ),
  };
}

/** `rejectedPaths` are the photos that the plant filter rejects. They count as wrong answers. */
export function calibrateSpeciesHead(fit: SpeciesFit, rejectedPaths: Set<string>) {
  const { speciesNames, withoutSource: photos } = fit;
  const leftOutPhotos = listLeftOutPhotos(fit);

  function listScans(photoCount: number, isIncluded: (photo: LabeledPhoto) => boolean) {
    const createScans = (scoredPhotos: ScoredPhoto[]) =>
      groupScanPhotos(scoredPhotos.filter(isIncluded), photoCount, MAX_EVALUATED_PHOTO_COUNT).map(
        (members) => ({
          species: members[0]?.species ?? null,
          scores: combineScoredPhotos(members.filter(({ path }) => !rejectedPaths.has(path))),
        }),
      );
    return {
      known: createScans(leftOutPhotos.known),
      unknown: createScans(leftOutPhotos.unknown),
      sickUnknown: createScans(leftOutPhotos.sickUnknown),
    };
  }

  const isFromTuningSource = (photo: LabeledPhoto) => !isFromTestSource(photo);
  const calibration = fitSpeciesCalibration(
    listScans(1, isFromTuningSource),
    listScans(3, isFromTuningSource),
    speciesNames,
  );
  const sourceFilters = { 'All sources': () => true, 'Test sources': isFromTestSource };
  const measurements = Object.entries(sourceFilters).flatMap(([title, isIncluded]) =>
    [1, 2, 3].flatMap((photoCount) =>
      measureLeftOutScans(
        listScans(photoCount, isIncluded),
        photoCount,
        speciesNames,
        calibration,
      ).map((measurement) => ({ ...measurement, name: `${title}, ${measurement.name}` })),
    ),
  );

  const outputScales = computeOutputScales(photos, speciesNames);
  return {
    speciesNames,
    calibration,
    measurements,
    weights: fit.weights.map((vector, index) => scaleVector(vector, outputScales[index] as number)),
    means: speciesNames.map((name) =>
      averageVectors(
        photos.filter(({ species }) => species === name).map((photo) => photo.unitFeatures),
      ),
    ),
  };
}

/** Ridge regression favors classes with many photos; these factors partly offset that. */
function computeOutputScales(photos: LabeledPhoto[], speciesNames: string[]): number[] {
  const photosBySpecies = groupItems(photos, ({ species }) => species);
  return speciesNames.map((name) => {
    const photoCount = photosBySpecies.get(name)?.length ?? 0;
    return (
      (REFERENCE_PHOTO_COUNT / Math.max(photoCount, MIN_KNOWN_PHOTO_COUNT)) ** CLASS_SIZE_EXPONENT
    );
  });
}

function listLeftOutPhotos({
  speciesNames,
  withoutSource,
  withoutHost,
}: SpeciesFit): LeftOutGroups<ScoredPhoto> {
  function applyScales(scoredPhotos: ScoredPhoto[], trainingPhotos: LabeledPhoto[]) {
    const scales = computeOutputScales(trainingPhotos, speciesNames);
    return scoredPhotos.map((photo) => ({
      ...photo,
      scores: photo.scores.map((score, index) => score * (scales[index] as number)),
    }));
  }

  const known: ScoredPhoto[] = [];
  const unknown: ScoredPhoto[] = [];
  for (const [source, members] of groupItems(withoutSource, (photo) => photo.source)) {
    const trainingPhotos = withoutSource.filter(
      (photo) => photo.source !== source && speciesNames.includes(photo.species ?? ''),
    );
    const photosBySpecies = groupItems(trainingPhotos, ({ species }) => species);
    for (const photo of applyScales(members, trainingPhotos)) {
      const trainingCount = photosBySpecies.get(photo.species)?.length ?? 0;
      if (trainingCount === 0) unknown.push(photo);
      if (trainingCount >= MIN_KNOWN_PHOTO_COUNT) known.push(photo);
    }
  }
  const sickUnknown = applyScales(withoutHost.filter(hasHostSymptom), withoutSource);
  return { known, unknown, sickUnknown };
}

function measureLeftOutScans(
  { known, unknown, sickUnknown }: LeftOutGroups<LabeledScan>,
  photoCount: number,
  speciesNames: string[],
  calibration: SpeciesCalibration,
) {
  const predictAll = (scans: typeof known) => predictScans(scans, speciesNames, calibration);
  return [
    ...measureScans(predictAll(known), predictAll(unknown), photoCount),
    measureRate(
      `${photoCount}-photo scans: diseased unknown species at confidence >= 0.4`,
      predictAll(sickUnknown).map(isCertain),
    ),
  ];
}
