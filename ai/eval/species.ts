import { MIN_CERTAIN_CONFIDENCE } from '@plotling/contract';
import type { SpeciesPrediction } from '../../apps/api/src/adapters/recognizer/recognizer';
import { type LabeledPhoto, readLabeledPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import { readAsUpload, runRecognizer } from './recognizer-runner';
import { measureRate } from './report';

type Result = LabeledPhoto & SpeciesPrediction;

const isTop1Correct = ({ candidates, species }: Result) => candidates[0]?.species === species;
const isTop3Correct = ({ candidates, species }: Result) =>
  candidates.some((candidate) => candidate.species === species);
const isCertain = ({ candidates }: Result) =>
  candidates.some(({ confidence }) => confidence >= MIN_CERTAIN_CONFIDENCE);

export async function evaluateSpecies(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readLabeledPhotos(dataDirectory, 'dev');
  const results: Result[] = await runRecognizer(
    photos.filter(({ kind }) => kind !== 'problem'),
    async (recognizer, photo, signal) => ({
      ...photo,
      ...(await recognizer.predictSpecies([await readAsUpload(photo.path)], signal)),
    }),
  );

  const known = results.filter(({ kind }) => kind === 'species');
  const unknown = results.filter(({ kind }) => kind === 'unknown');
  const nonPlants = results.filter(({ kind }) => kind === 'not-plant');
  const conditions = known
    .filter(({ problemCode }) => problemCode === null)
    .map(({ condition }) => condition);

  return [
    measureRate('Top-1 accuracy', known.map(isTop1Correct), { comparison: 'atLeast', value: 90 }),
    measureRate('Top-3 accuracy', known.map(isTop3Correct), { comparison: 'atLeast', value: 97 }),
    measureRate('Accuracy at confidence >= 0.4', known.filter(isCertain).map(isTop1Correct), {
      comparison: 'atLeast',
      value: 95,
    }),
    measureRate('Non-plants at confidence >= 0.4', nonPlants.map(isCertain), {
      comparison: 'atMost',
      value: 2,
    }),
    measureRate('Unknown species at confidence >= 0.4', unknown.map(isCertain), {
      comparison: 'atMost',
      value: 25,
    }),
    measureRate('Known species at confidence >= 0.4', known.map(isCertain)),
    measureRate(
      'Accuracy at confidence >= 0.4, with unknown species and non-plants',
      results.filter(isCertain).map(isTop1Correct),
    ),
    measureRate(
      'Top-1 accuracy without the oxford102 source',
      known.filter(({ source }) => source !== 'oxford102').map(isTop1Correct),
    ),
    measureRate(
      'Non-plants classified as non-plants',
      nonPlants.map(({ isPlant }) => !isPlant),
    ),
    measureRate(
      'Plants classified as non-plants',
      known.map(({ isPlant }) => !isPlant),
    ),
    ...(['sick', 'unknown'] as const).map((expected) =>
      measureRate(
        `Photos without a condition label classified as ${expected}`,
        conditions.map((condition) => condition === expected),
      ),
    ),
  ];
}
