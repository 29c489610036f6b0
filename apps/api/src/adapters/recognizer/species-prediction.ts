import type { HeadProbabilities } from './heads';
import type { ModelManifest } from './model-manifest';
import type { Region } from './preprocessing';
import type { SpeciesDetection, SpeciesPrediction, SpeciesScore } from './recognizer';

export const MIN_PLANT_PROBABILITY = 0.5;
export const MAX_CANDIDATE_COUNT = 3;
const MIN_CONDITION_PROBABILITY = 0.9;
/** Higher than the threshold of a scan, because one video yields hundreds of tiles. */
const MIN_DETECTION_CONFIDENCE = 0.8;

export function buildSpeciesPrediction(
  probabilities: HeadProbabilities,
  manifest: ModelManifest,
): SpeciesPrediction {
  if (probabilities.plant < MIN_PLANT_PROBABILITY) {
    return { isPlant: false, candidates: [], condition: 'unknown' };
  }
  const candidates = rankSpecies(probabilities, manifest).slice(0, MAX_CANDIDATE_COUNT);
  const host = candidates[0] && manifest.hosts[candidates[0].species];
  return { isPlant: true, candidates, condition: getCondition(probabilities.healthy, host) };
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
  healthyProbability: number,
  host: ModelManifest['hosts'][string] | undefined,
): SpeciesPrediction['condition'] {
  if (healthyProbability >= MIN_CONDITION_PROBABILITY) return 'healthy';
  // For a host with only sick training photos, the head may respond to the host itself.
  if (host && !host.hasHealthyPhotos) return 'unknown';
  return 1 - healthyProbability >= MIN_CONDITION_PROBABILITY ? 'sick' : 'unknown';
}
