import { MIN_CERTAIN_CONFIDENCE } from '@plotling/contract';
import type { HeadProbabilities } from './heads';
import { HEALTHY_CODE, isHostCovered, type ModelManifest } from './model-manifest';
import type { Region } from './preprocessing';
import type { SpeciesDetection, SpeciesPrediction, SpeciesScore } from './recognizer';

export const MIN_PLANT_PROBABILITY = 0.5;
export const MAX_CANDIDATE_COUNT = 3;
const MIN_CONDITION_PROBABILITY = 0.9;
/** Higher than the threshold of a scan, because one video yields hundreds of tiles. */
const MIN_DETECTION_CONFIDENCE = 0.7;

export function buildSpeciesPrediction(
  probabilities: HeadProbabilities,
  manifest: ModelManifest,
): SpeciesPrediction {
  if (probabilities.plant < MIN_PLANT_PROBABILITY) {
    return { isPlant: false, candidates: [], condition: 'unknown' };
  }
  const candidates = rankSpecies(probabilities, manifest).slice(0, MAX_CANDIDATE_COUNT);
  const condition = getCondition(probabilities, manifest, candidates[0]);
  return { isPlant: true, candidates, condition };
}

/** Returns each confidently detected species once, with its best region, best first. */
export function buildSpeciesDetections(
  regionResults: { region: Region; probabilities: HeadProbabilities }[],
  manifest: ModelManifest,
): SpeciesDetection[] {
  const detections = regionResults
    .flatMap(({ region, probabilities }) =>
      rankSpecies(probabilities, manifest)
        .filter(({ confidence }) => confidence >= MIN_DETECTION_CONFIDENCE)
        .map((score) => ({ ...score, region })),
    )
    .sort((a, b) => b.confidence - a.confidence);
  return detections.filter(
    (detection) => detection === detections.find(({ species }) => species === detection.species),
  );
}

function rankSpecies(probabilities: HeadProbabilities, manifest: ModelManifest): SpeciesScore[] {
  return manifest.species
    .map((species, index) => ({
      species,
      confidence: probabilities.plant * (probabilities.species[index] ?? 0),
    }))
    .sort((a, b) => b.confidence - a.confidence);
}

function getCondition(
  probabilities: HeadProbabilities,
  manifest: ModelManifest,
  best: SpeciesScore | undefined,
): SpeciesPrediction['condition'] {
  if (!best || best.confidence < MIN_CERTAIN_CONFIDENCE) return 'unknown';
  if (!isHostCovered(manifest, best.species)) return 'unknown';

  const healthyProbability = probabilities.conditions
    .filter((_, index) => manifest.conditions[index]?.code === HEALTHY_CODE)
    .reduce((sum, probability) => sum + probability, 0);
  if (healthyProbability >= MIN_CONDITION_PROBABILITY) return 'healthy';
  return 1 - healthyProbability >= MIN_CONDITION_PROBABILITY ? 'sick' : 'unknown';
}
