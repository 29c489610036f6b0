import { MIN_CERTAIN_CONFIDENCE } from '@plotling/contract';
import type { HeadProbabilities } from './calibration';
import { HEALTHY_CODE, isHostCovered, type ModelLabels } from './model-manifest';
import type { Region } from './preprocessing';
import type { SpeciesDetection, SpeciesPrediction, SpeciesScore } from './recognizer';
import { sumByKey, sumValues } from './vectors';

export interface SpeciesEvidence extends HeadProbabilities {
  /** The probability of each species that the operator's classifier knows. */
  classifierSpecies?: Map<string, number>;
}

export const MAX_CANDIDATE_COUNT = 3;
const MIN_CONDITION_PROBABILITY = 0.8;

export function buildSpeciesPrediction(
  evidence: SpeciesEvidence,
  labels: ModelLabels,
): SpeciesPrediction {
  const candidates = rankSpecies(evidence, labels).slice(0, MAX_CANDIDATE_COUNT);
  const condition = getCondition(evidence, labels, candidates[0]);
  return { isPlant: evidence.isPlant, candidates, condition };
}

/** Returns each certain species once, with its best region, best first. */
export function buildSpeciesDetections(
  regionResults: { region: Region; evidence: SpeciesEvidence }[],
  labels: ModelLabels,
): SpeciesDetection[] {
  const detections = regionResults
    .flatMap(({ region, evidence }) => {
      const [best] = rankSpecies(evidence, labels);
      return best && best.confidence >= MIN_CERTAIN_CONFIDENCE ? [{ ...best, region }] : [];
    })
    .sort((a, b) => b.confidence - a.confidence);
  return detections.filter(
    (detection) => detection === detections.find(({ species }) => species === detection.species),
  );
}

/** A species' confidence is the mean over the models that know it, scaled to a sum of at most 1. */
function rankSpecies(evidence: SpeciesEvidence, labels: ModelLabels): SpeciesScore[] {
  if (!evidence.isPlant) return [];
  const probabilities = sumByKey(labels.species, evidence.species);
  for (const [species, probability] of evidence.classifierSpecies ?? []) {
    probabilities.set(species, (probability + (probabilities.get(species) ?? probability)) / 2);
  }
  const total = Math.max(1, sumValues(probabilities.values()));
  return [...probabilities]
    .map(([species, probability]) => ({ species, confidence: probability / total }))
    .sort((a, b) => b.confidence - a.confidence);
}

/** Counts only the host's own classes: a photo unlike those, such as one of a flower, is unknown. */
function getCondition(
  { conditions }: HeadProbabilities,
  labels: ModelLabels,
  best: SpeciesScore | undefined,
): SpeciesPrediction['condition'] {
  if (!best || best.confidence < MIN_CERTAIN_CONFIDENCE) return 'unknown';
  if (!isHostCovered(labels, best.species)) return 'unknown';

  const classStates = labels.conditions.map(({ host, code }) => {
    if (host !== best.species) return 'unknown';
    return code === HEALTHY_CODE ? 'healthy' : 'sick';
  });
  const probabilityByState = sumByKey(classStates, conditions);
  const isLikely = (state: string) =>
    (probabilityByState.get(state) ?? 0) >= MIN_CONDITION_PROBABILITY;
  return classStates.find(isLikely) ?? 'unknown';
}
