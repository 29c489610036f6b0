import { careSheets } from '@plotling/data';
import {
  combinePhotoScores,
  type ScanScores,
} from '../../apps/api/src/adapters/recognizer/calibration';
import { groupItems } from '../collections';
import type { LabeledPhoto } from '../photo-labels';
import type { TrainingPhoto } from './photo-encoding';
import type { ScoredSample } from './ridge';

export interface LabeledScan {
  species: string | null;
  /** Null when every photo was classified as a non-plant. */
  scores: ScanScores | null;
}

export const MIN_SPECIES_PHOTO_COUNT = 15;

const sheetNames = new Set(careSheets.map(({ speciesName }) => speciesName));

/** Returns the species that have a care sheet and enough photos, in alphabetical order. */
export function listTrainableSpecies(photos: LabeledPhoto[], minSourceCount: number): string[] {
  return [...groupItems(photos, ({ species }) => species ?? '')]
    .filter(
      ([species, members]) =>
        sheetNames.has(species) &&
        members.length >= MIN_SPECIES_PHOTO_COUNT &&
        new Set(members.map(({ source }) => source)).size >= minSourceCount,
    )
    .map(([species]) => species)
    .sort();
}

/** A photo of any other species has only zeros, so it teaches the head what it does not know. */
export function createSpeciesTargets(photo: LabeledPhoto, speciesNames: string[]): number[] {
  return speciesNames.map((name) => Number(name === photo.species));
}

/** `photos` have the species head's scores. */
export function combineScoredPhotos(photos: ScoredSample<TrainingPhoto>[]): ScanScores | null {
  if (photos.length === 0) return null;
  return combinePhotoScores(
    photos.map(({ unitFeatures, scores }) => ({ unitFeatures, species: Array.from(scores) })),
  );
}
