import type { HeadProbabilities } from './heads';
import type { ModelManifest } from './model-manifest';
import type { ProblemPrediction, ProblemQuery } from './recognizer';
import { MAX_CANDIDATE_COUNT, MIN_PLANT_PROBABILITY } from './species-prediction';

const MIN_HEALTHY_PROBABILITY = 0.7;
const MIN_PROBLEM_CONFIDENCE = 0.5;
/** Prior weight of a problem that the training photos show only on other hosts. */
const OTHER_HOST_PRIOR = 0.05;

type Host = ModelManifest['hosts'][string];

export function buildProblemPrediction(
  probabilities: HeadProbabilities,
  query: ProblemQuery,
  manifest: ModelManifest,
): Omit<ProblemPrediction, 'affectedFraction'> {
  if (probabilities.plant < MIN_PLANT_PROBABILITY) {
    return { outcome: 'notPlant', problems: [], healthyConfidence: 0 };
  }

  const host = getHost(manifest, query.species);
  const problems = rankProblems(probabilities, host, manifest)
    .filter(({ code }) => query.problemCodes.includes(code))
    .slice(0, MAX_CANDIDATE_COUNT);
  const scores = { problems, healthyConfidence: probabilities.healthy };
  return { ...scores, outcome: getOutcome(scores, host, manifest) };
}

function getHost(manifest: ModelManifest, species: string | null): Host {
  const host = species === null ? undefined : manifest.hosts[species];
  return host ?? { hasHealthyPhotos: false, problemCodes: [] };
}

/**
 * Normalizes over all trained problems, not only the queried ones: a symptom that resembles a
 * problem of another host must not raise the confidence of the remaining problems.
 */
function rankProblems(probabilities: HeadProbabilities, host: Host, manifest: ModelManifest) {
  const expectedCodes = [...host.problemCodes, ...manifest.hostIndependentCodes];
  const weightedProblems = manifest.problemCodes.map((code, index) => {
    const isExpected = host.problemCodes.length === 0 || expectedCodes.includes(code);
    const prior = isExpected ? 1 : OTHER_HOST_PRIOR;
    return { code, weight: prior * (probabilities.problems[index] ?? 0) };
  });
  const totalWeight = weightedProblems.reduce((sum, { weight }) => sum + weight, 0);
  const sickProbability = 1 - probabilities.healthy;
  return weightedProblems
    .map(({ code, weight }) => ({ code, confidence: (sickProbability * weight) / totalWeight }))
    .sort((a, b) => b.confidence - a.confidence);
}

function getOutcome(
  { problems, healthyConfidence }: Pick<ProblemPrediction, 'problems' | 'healthyConfidence'>,
  host: Host,
  manifest: ModelManifest,
): ProblemPrediction['outcome'] {
  // Symptom and host are separable only where the training photos show the host both ways.
  const isHostCovered = host.hasHealthyPhotos && host.problemCodes.length > 0;
  if (isHostCovered && healthyConfidence >= MIN_HEALTHY_PROBABILITY) return 'healthy';

  const [best] = problems;
  if (!best || best.confidence < MIN_PROBLEM_CONFIDENCE) return 'uncertain';
  if (manifest.hostIndependentCodes.includes(best.code)) return 'problem';
  return isHostCovered && host.problemCodes.includes(best.code) ? 'problem' : 'uncertain';
}
