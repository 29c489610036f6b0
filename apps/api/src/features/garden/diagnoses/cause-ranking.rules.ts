import { EVIDENCE_KINDS, type ProblemCandidate } from '@plotling/contract';
import type { Problem, ProblemCondition } from '@plotling/data';
import type { ProblemPrediction } from '../../../adapters/recognizer/recognizer';
import {
  rankLikelyCauses,
  type PlantSituation,
} from '../../knowledge/problems/likely-causes.rules';

/** A photo is often misread, so it never rules a problem out. */
const MIN_PHOTO_FACTOR = 0.2;
const MIN_EVIDENT_LIKELIHOOD_RATIO = 3;

const WATERING_CONDITIONS: ProblemCondition[] = ['frequentWatering', 'missedWatering'];
const WEATHER_CONDITIONS: ProblemCondition[] = [
  'wetWeather',
  'dryWeather',
  'coolWeather',
  'heat',
  'frost',
];

/** Every problem of the plant, likeliest first. One of which the photo is certain leads. */
export function rankPhotoCauses(
  prediction: ProblemPrediction,
  situation: PlantSituation,
): Problem[] {
  const certainCode = findCertainCode(prediction);
  return rankLikelyCauses([], situation)
    .map(({ problem, weight }) => ({
      problem,
      weight:
        problem.code === certainCode
          ? Infinity
          : combineWeights(weight, prediction.likelihoodRatios[problem.code]),
    }))
    .sort((first, second) => second.weight - first.weight)
    .map(({ problem }) => problem);
}

export function listEvidence(
  { code, favoredBy }: Problem,
  prediction: ProblemPrediction,
  { careSheet, conditions }: PlantSituation,
): ProblemCandidate['evidence'] {
  const metConditions = favoredBy.filter((condition) => conditions.includes(condition));
  const likelihoodRatio = prediction.likelihoodRatios[code] ?? 1;
  const isEvidentByKind = {
    photo: code === findCertainCode(prediction) || likelihoodRatio >= MIN_EVIDENT_LIKELIHOOD_RATIO,
    species: careSheet?.problems.includes(code),
    weather: metConditions.some((condition) => WEATHER_CONDITIONS.includes(condition)),
    watering: metConditions.some((condition) => WATERING_CONDITIONS.includes(condition)),
  };
  return EVIDENCE_KINDS.filter((kind) => isEvidentByKind[kind]);
}

function findCertainCode({ outcome, problems }: ProblemPrediction): string | undefined {
  return outcome === 'problem' ? problems[0]?.code : undefined;
}

/** Prior weights span three orders of magnitude, so without the root they would outvote any photo. */
function combineWeights(priorWeight: number, likelihoodRatio = 1): number {
  return Math.cbrt(priorWeight) * Math.max(MIN_PHOTO_FACTOR, likelihoodRatio);
}
