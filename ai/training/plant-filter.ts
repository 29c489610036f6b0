import type { ModelManifest } from '../../apps/api/src/adapters/recognizer/model-manifest';
import { averageVectors, computeDotProduct } from '../../apps/api/src/adapters/recognizer/vectors';
import { groupItems } from '../collections';
import type { Measurement } from '../eval/measurement';
import { measureRate } from '../eval/report';
import type { TrainingPhoto } from './photo-encoding';

const REJECTED_PLANT_SHARE = 0.01;

/** Learns which object classes plant photos activate. Non-plant photos are only evaluated. */
export function trainPlantFilter(photos: TrainingPhoto[]): {
  plantFilter: ModelManifest['plantFilter'];
  /** The paths of the photos that the filter rejects when their source is left out. */
  rejectedPaths: Set<string>;
  measurements: Measurement[];
} {
  const plants = photos.filter(({ kind }) => kind !== 'not-plant');
  const results = [...groupItems(photos, ({ source }) => source)].flatMap(([source, members]) => {
    const weights = computeObjectWeights(plants.filter((photo) => photo.source !== source));
    return members.map((photo) => ({ ...photo, score: computeDotProduct(photo.objects, weights) }));
  });
  const listScores = (isPlant: boolean) =>
    results.filter(({ kind }) => isPlant === (kind !== 'not-plant')).map(({ score }) => score);
  const plantScores = listScores(true).sort((a, b) => a - b);
  const minScore = plantScores[Math.floor(REJECTED_PLANT_SHARE * plantScores.length)] as number;
  const isRejected = (score: number) => score < minScore;

  return {
    plantFilter: { minScore, objectWeights: computeObjectWeights(plants) },
    rejectedPaths: new Set(
      results.filter(({ score }) => isRejected(score)).map(({ path }) => path),
    ),
    measurements: [
      measureRate('Non-plants classified as non-plants', listScores(false).map(isRejected), {
        comparison: 'atLeast',
        value: 90,
      }),
      measureRate('Plants classified as non-plants', plantScores.map(isRejected)),
    ],
  };
}

/** The probability of a plant given each class, if non-plants spread evenly over the classes. */
function computeObjectWeights(plants: TrainingPhoto[]): number[] {
  const shares = averageVectors(plants.map(({ objects }) => objects));
  return Array.from(shares, (share) => Number((share / (share + 1 / shares.length)).toFixed(3)));
}
