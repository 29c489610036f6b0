import type { HeadProbabilities } from './calibration';
import {
  type Condition,
  HEALTHY_CODE,
  isHostCovered,
  listHostCodes,
  type ModelLabels,
} from './model-manifest';
import type { ProblemPrediction, ProblemQuery } from './recognizer';
import { MAX_CANDIDATE_COUNT } from './species-prediction';
import { sumByKey, sumValues } from './vectors';

const MIN_HEALTHY_PROBABILITY = 0.7;
const MIN_PROBLEM_CONFIDENCE = 0.5;
/** Prior weight of a class that belongs to another host. */
const OTHER_HOST_PRIOR = 0.05;
/** Prior weight of the healthy class without a host, which has the most training photos. */
const GENERIC_HEALTHY_PRIOR = 0.3;

export function buildProblemPrediction(
  probabilities: HeadProbabilities,
  query: ProblemQuery,
  labels: ModelLabels,
): Omit<ProblemPrediction, 'affectedFraction'> {
  if (!probabilities.isPlant) {
    return { outcome: 'notPlant', problems: [], healthyConfidence: 0, likelihoodRatios: {} };
  }

  const confidenceByCode = computeCodeConfidences(probabilities, query.species, labels);
  const problems = [...confidenceByCode]
    .map(([code, confidence]) => ({ code, confidence }))
    .filter(({ code }) => query.problemCodes.includes(code))
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
  const scores = { problems, healthyConfidence: confidenceByCode.get(HEALTHY_CODE) ?? 0 };
  return {
    ...scores,
    outcome: getOutcome(scores, query.species, labels),
    likelihoodRatios: computeLikelihoodRatios(confidenceByCode, query, labels),
  };
}

/**
 * Divides each confidence by that of a uniform guess. A disease that was trained only on other
 * hosts is rarely recognized, so like an untrained one it has no evidence.
 */
function computeLikelihoodRatios(
  confidenceByCode: Map<string, number>,
  { species, problemCodes }: ProblemQuery,
  { conditions }: ModelLabels,
): Record<string, number> {
  const trainedCodes = conditions
    .filter(({ host }) => host === null || host === species)
    .map(({ code }) => code);
  return Object.fromEntries(
    problemCodes.map((code) => [
      code,
      trainedCodes.includes(code) ? (confidenceByCode.get(code) ?? 0) * confidenceByCode.size : 1,
    ]),
  );
}

/**
 * Applies the prior of `species` to the classes and sums them by code. The result is normalized
 * over all trained codes, not only the queried ones: a symptom that resembles a problem of
 * another host must not raise the confidence of the remaining problems.
 */
export function computeCodeConfidences(
  probabilities: Pick<HeadProbabilities, 'conditions'>,
  species: string | null,
  labels: ModelLabels,
): Map<string, number> {
  const hostCodes = listHostCodes(labels, species);
  const weights = labels.conditions.map(
    (condition, index) =>
      getPrior(condition, species, hostCodes) * (probabilities.conditions[index] ?? 0),
  );
  const codes = labels.conditions.map(({ code }) => code);
  const weightByCode = sumByKey(codes, weights);
  const totalWeight = sumValues(weights);
  return new Map([...weightByCode].map(([code, weight]) => [code, weight / totalWeight]));
}

function getPrior({ host, code }: Condition, species: string | null, hostCodes: string[]): number {
  const isHealthy = code === HEALTHY_CODE;
  if (host === null) return isHealthy ? GENERIC_HEALTHY_PRIOR : 1;
  if (host === species) return 1;

  // Other hosts keep their full weight where `species` has no healthy or no sick class.
  const hasOwnClass = isHealthy
    ? hostCodes.includes(HEALTHY_CODE)
    : hostCodes.some((hostCode) => hostCode !== HEALTHY_CODE);
  return hasOwnClass ? OTHER_HOST_PRIOR : 1;
}

function getOutcome(
  { problems, healthyConfidence }: Pick<ProblemPrediction, 'problems' | 'healthyConfidence'>,
  species: string | null,
  labels: ModelLabels,
): ProblemPrediction['outcome'] {
  const isCovered = isHostCovered(labels, species);
  if (isCovered && healthyConfidence >= MIN_HEALTHY_PROBABILITY) return 'healthy';

  const [best] = problems;
  if (!best || best.confidence < MIN_PROBLEM_CONFIDENCE) return 'uncertain';
  const isTrainedForHost = labels.conditions.some(
    ({ host, code }) => code === best.code && (host === null || (isCovered && host === species)),
  );
  return isTrainedForHost ? 'problem' : 'uncertain';
}
