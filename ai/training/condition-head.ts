import { problems } from '@plotling/data';
import {
  type Condition,
  HEALTHY_CODE,
} from '../../apps/api/src/adapters/recognizer/model-manifest';
import {
  buildProblemPrediction,
  computeCodeConfidences,
} from '../../apps/api/src/adapters/recognizer/problem-prediction';
import { computeSoftmax, sumValues } from '../../apps/api/src/adapters/recognizer/vectors';
import { findMinimizer, groupItems, listSteps } from '../collections';
import { createProblemQuery, measureProblems } from '../eval/problem-results';
import type { LabeledPhoto } from '../photo-labels';
import type { TrainingPhoto } from './photo-encoding';
import { fitRidge, type ScoredSample } from './ridge';
import { isFromTestSource } from './sources';

type ConditionFit = Awaited<ReturnType<typeof fitConditionHead>>;
type LeftOutPhoto = ReturnType<typeof listLeftOutPhotos>[number];

const RIDGE_PENALTY = 0.1;
/** Photos without a condition label are presumed healthy, at the weight that this penalty gives. */
const PRESUMED_HEALTHY_PENALTY = 5;
const PRESUMED_HEALTHY_PHOTOS_PER_SPECIES = 3;
/** Target of the classes that have a photo's code on another host, so that hosts share symptoms. */
const SHARED_CODE_TARGET = 0.3;
const SCALES = listSteps(2, 20, 0.5);

const validCodes = new Set([HEALTHY_CODE, ...problems.map(({ code }) => code)]);

function getCondition({ species, problemCode }: LabeledPhoto): Condition {
  return problemCode ? { host: species, code: problemCode } : { host: null, code: HEALTHY_CODE };
}

const getConditionKey = ({ host, code }: Condition) => `${host ?? ''}/${code}`;

function listConditions(photos: LabeledPhoto[]): Condition[] {
  const entries = photos.map(getCondition).map((value) => [getConditionKey(value), value] as const);
  return [...new Map(entries)].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, value]) => value);
}

export async function fitConditionHead(allPhotos: TrainingPhoto[]) {
  const unlabeled = allPhotos.filter(({ kind, problemCode }) => kind === 'species' && !problemCode);
  const photos = [
    ...allPhotos.filter(({ problemCode }) => validCodes.has(problemCode ?? '')),
    ...[...groupItems(unlabeled, ({ species }) => species).values()].flatMap((members) =>
      members.slice(0, PRESUMED_HEALTHY_PHOTOS_PER_SPECIES),
    ),
  ];
  const conditions = listConditions(photos);
  const ridge = await fitRidge(
    photos.map((photo) => ({
      ...photo,
      targets: createTargets(getCondition(photo), conditions),
      penalty: photo.problemCode ? RIDGE_PENALTY : PRESUMED_HEALTHY_PENALTY,
    })),
  );
  const withoutSource = await ridge.crossValidate(({ source }) => source);
  return { conditions, weights: ridge.weights, withoutSource };
}

export function calibrateConditionHead(fit: ConditionFit) {
  const photos = listLeftOutPhotos(fit.withoutSource, fit.conditions);
  const tuningPhotos = photos.filter((photo) => !isFromTestSource(photo));
  const scale = findMinimizer(SCALES, (candidate) => computeLogLoss(tuningPhotos, candidate));

  const results = photos.map((photo) => {
    const conditions = computeSoftmax(photo.scores, scale);
    const probabilities = { isPlant: true, species: [], conditions };
    const query = createProblemQuery(photo.species);
    return { ...photo, ...buildProblemPrediction(probabilities, query, photo.labels) };
  });
  const measurements = [
    ...measureProblems(
      'Problems trained on the same host',
      results.filter(({ isHostTrained }) => isHostTrained),
    ),
    ...measureProblems(
      'Problems trained only on other hosts',
      results.filter(({ isHostTrained }) => !isHostTrained),
    ),
  ];
  return { conditions: fit.conditions, weights: fit.weights, scale, measurements };
}

function createTargets(label: Condition, conditions: Condition[]): number[] {
  return conditions.map(({ host, code }) =>
    code === label.code ? SHARED_CODE_TARGET + Number(host === label.host) : 0,
  );
}

/** Returns the photos whose code another source has, with only the classes of the other sources. */
function listLeftOutPhotos(photos: ScoredSample<TrainingPhoto>[], allConditions: Condition[]) {
  const allKeys = allConditions.map(getConditionKey);
  return [...groupItems(photos, ({ source }) => source)].flatMap(([source, members]) => {
    const conditions = listConditions(photos.filter((photo) => photo.source !== source));
    const keys = conditions.map(getConditionKey);
    return members
      .filter(({ problemCode }) => conditions.some(({ code }) => code === problemCode))
      .map((photo) => ({
        ...photo,
        labels: { species: [], conditions },
        scores: keys.map((key) => photo.scores[allKeys.indexOf(key)] as number),
        isHostTrained: keys.includes(getConditionKey(getCondition(photo))),
      }));
  });
}

function computeLogLoss(photos: LeftOutPhoto[], scale: number): number {
  const losses = photos.map(({ scores, species, labels, problemCode }) => {
    const conditions = computeSoftmax(scores, scale);
    const confidences = computeCodeConfidences({ conditions }, species, labels);
    return -Math.log(confidences.get(problemCode ?? '') as number);
  });
  return sumValues(losses);
}
