import type { HeadProbabilities } from './heads';
import { HEALTHY_CODE, isHostCovered, listHostCodes, type ModelManifest } from './model-manifest';
import type { ProblemPrediction, ProblemQuery } from './recognizer';
import { MAX_CANDIDATE_COUNT, MIN_PLANT_PROBABILITY } from './species-prediction';

const MIN_HEALTHY_PROBABILITY = 0.7;
const MIN_PROBLEM_CONFIDENCE = 0.5;
/** Prior weight of a class that belongs to another host. */
const OTHER_HOST_PRIOR = 0.05;
/** Prior weight of the healthy class without a host, which has the most training photos. */
const GENERIC_HEALTHY_PRIOR = 0.3;

export function buildProblemPrediction(
  probabilities: HeadProbabilities,
  query: ProblemQuery,
  manifest: ModelManifest,
): Omit<ProblemPrediction, 'affectedFraction'> {
  if (probabilities.plant < MIN_PLANT_PROBABILITY) {
    return { outcome: 'notPlant', problems: [], healthyConfidence: 0 };
  }

  const confidenceByCode = computeCodeConfidences(probabilities, query.species, manifest);
  const problems = [...confidenceByCode]
    .map(([code, confidence]) => ({ code, confidence }))
    .filter(({ code }) => query.problemCodes.includes(code))
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
  const scores = { problems, healthyConfidence: confidenceByCode.get(HEALTHY_CODE) ?? 0 };
  return { ...scores, outcome: getOutcome(scores, query.species, manifest) };
}

/**
 * Applies the prior of `species` to the classes and sums them by code. The result is normalized
 * over all trained codes, not only the queried ones: a symptom that resembles a problem of
 * another host must not raise the confidence of the remaining problems.
 */
function computeCodeConfidences(
  probabilities: HeadProbabilities,
  species: string | null,
  manifest: ModelManifest,
): Map<string, number> {
  const hostCodes = listHostCodes(manifest, species);
  const weightByCode = new Map<string, number>();
  for (const [index, condition] of manifest.conditions.entries()) {
    const { code } = condition;
    const weight = getPrior(condition, species, hostCodes) * (probabilities.conditions[index] ?? 0);
    weightByCode.set(code, (weightByCode.get(code) ?? 0) + weight);
  }

  const totalWeight = [...weightByCode.values()].reduce((sum, weight) => sum + weight, 0);
  return new Map([...weightByCode].map(([code, weight]) => [code, weight / totalWeight]));
}

function getPrior(
  { host, code }: ModelManifest['conditions'][number],
  species: string | null,
  hostCodes: string[],
): number {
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
  manifest: ModelManifest,
): ProblemPrediction['outcome'] {
  const isCovered = isHostCovered(manifest, species);
  if (isCovered && healthyConfidence >= MIN_HEALTHY_PROBABILITY) return 'healthy';

  const [best] = problems;
  if (!best || best.confidence < MIN_PROBLEM_CONFIDENCE) return 'uncertain';
  const isTrainedForHost = manifest.conditions.some(
    ({ host, code }) => code === best.code && (host === null || (isCovered && host === species)),
  );
  return isTrainedForHost ? 'problem' : 'uncertain';
}
