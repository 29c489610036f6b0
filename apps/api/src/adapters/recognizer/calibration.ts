import type { PhotoScores } from './heads';
import type { ModelManifest, SpeciesCalibration } from './model-manifest';
import { averageVectors, computeDotProduct, computeSoftmax } from './vectors';

/** The species evidence of one or more photos of a plant. */
export interface ScanScores extends Pick<PhotoScores, 'species'> {
  /** From 1 for identical photos, which add no evidence, to the photo count for unrelated views. */
  distinctPhotoCount: number;
}

export interface HeadProbabilities {
  isPlant: boolean;
  /** In manifest order. The remainder to 1 belongs to unknown species. */
  species: number[];
  /** In manifest order. */
  conditions: number[];
}

export function combinePhotoScores(
  photos: Pick<PhotoScores, 'unitFeatures' | 'species'>[],
): ScanScores {
  const meanFeatures = averageVectors(photos.map(({ unitFeatures }) => unitFeatures));
  return {
    species: Array.from(averageVectors(photos.map(({ species }) => species))),
    distinctPhotoCount: Math.min(photos.length, 1 / computeDotProduct(meanFeatures, meanFeatures)),
  };
}

export function computeSpeciesProbabilities(
  { species, distinctPhotoCount }: ScanScores,
  { scale, unknownScore, photoCountExponent }: SpeciesCalibration,
): number[] {
  const gain = distinctPhotoCount ** photoCountExponent;
  const scores = species.map((score) => gain * score);
  return computeSoftmax([unknownScore, ...scores], scale).slice(1);
}

/** Photos that show no plant are ignored. */
export function computeProbabilities(
  photos: PhotoScores[],
  manifest: ModelManifest,
): HeadProbabilities {
  const plantPhotos = photos.filter(({ isPlant }) => isPlant);
  if (plantPhotos.length === 0) return { isPlant: false, species: [], conditions: [] };

  const scanScores = combinePhotoScores(plantPhotos);
  const conditions = plantPhotos.map((photo) =>
    computeSoftmax(photo.conditions, manifest.conditionScale),
  );
  return {
    isPlant: true,
    species: computeSpeciesProbabilities(scanScores, manifest.speciesCalibration),
    conditions: Array.from(averageVectors(conditions)),
  };
}
