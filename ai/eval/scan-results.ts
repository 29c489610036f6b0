import { MIN_CERTAIN_CONFIDENCE } from '@plotling/contract';
import type { SpeciesScore } from '../../apps/api/src/adapters/recognizer/recognizer';
import { groupItems, splitIntoChunks } from '../collections';
import type { LabeledPhoto } from '../photo-labels';
import type { Measurement } from './measurement';
import { measureRate } from './report';

export interface ScanResult {
  /** The label. */
  species: string | null;
  candidates: SpeciesScore[];
}

const TOP_1_TARGET_BY_PHOTO_COUNT: Record<number, Measurement['target']> = {
  1: { comparison: 'atLeast', value: 52 },
  3: { comparison: 'atLeast', value: 68 },
};

export const isTop1Correct = ({ candidates, species }: ScanResult) =>
  candidates[0]?.species === species;
export const isCertain = ({ candidates }: ScanResult) =>
  candidates.some(({ confidence }) => confidence >= MIN_CERTAIN_CONFIDENCE);
const isTop3Correct = ({ candidates, species }: ScanResult) =>
  candidates.some((candidate) => candidate.species === species);

/** Splits the first `maxPhotoCount` photos of each species and source into complete scans. */
export function groupScanPhotos<Photo extends LabeledPhoto>(
  photos: Photo[],
  photosPerScan: number,
  maxPhotoCount = Infinity,
): Photo[][] {
  return [...groupItems(photos, ({ species, source }) => `${species}/${source}`).values()]
    .flatMap((members) => splitIntoChunks(members.slice(0, maxPhotoCount), photosPerScan))
    .filter((scan) => scan.length === photosPerScan);
}

/** `unknown` are scans of species that the model was not trained on. */
export function measureScans(
  known: ScanResult[],
  unknown: ScanResult[],
  photoCount: number,
): Measurement[] {
  return [
    measureRate(
      'top-1 accuracy',
      known.map(isTop1Correct),
      TOP_1_TARGET_BY_PHOTO_COUNT[photoCount],
    ),
    measureRate('top-3 accuracy', known.map(isTop3Correct)),
    measureRate('known species at confidence >= 0.4', known.map(isCertain)),
    measureRate('accuracy at confidence >= 0.4', known.filter(isCertain).map(isTop1Correct), {
      comparison: 'atLeast',
      value: 93,
    }),
    measureRate(
      'unknown species misnamed at confidence >= 0.4',
      unknown.map((result) => isCertain(result) && !isTop1Correct(result)),
      { comparison: 'atMost', value: 10 },
    ),
  ].map((measurement) => ({
    ...measurement,
    name: `${photoCount}-photo scans: ${measurement.name}`,
  }));
}
