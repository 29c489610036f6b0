import { type LabeledPhoto, readDevPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import { readAsUpload, runRecognizer } from './recognizer-runner';
import { measureRate } from './report';
import { isCertain, isTop1Correct, measureScans } from './scan-results';

/** Measures what the server would load from `MODEL_DIR`, the operator's classifier included. */
export async function evaluateSpecies(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readDevPhotos(dataDirectory);
  const results = await runRecognizer(
    photos.filter(({ kind }) => kind !== 'problem'),
    async (recognizer, photo, signal) => ({
      ...photo,
      ...(await recognizer.predictSpecies([await readAsUpload(photo.path)], signal)),
    }),
  );
  const listResults = (kind: LabeledPhoto['kind']) =>
    results.filter((result) => result.kind === kind);
  const known = listResults('species');
  const unknown = listResults('unknown');
  const nonPlants = listResults('not-plant');

  return [
    ...measureScans(known, unknown, 1),
    measureRate(
      'Top-1 accuracy for species that the bundled heads lack',
      unknown.map(isTop1Correct),
    ),
    measureRate(
      'Non-plants classified as non-plants',
      nonPlants.map(({ isPlant }) => !isPlant),
      { comparison: 'atLeast', value: 90 },
    ),
    measureRate('Non-plants at confidence >= 0.4', nonPlants.map(isCertain)),
    measureRate(
      'Plants classified as non-plants',
      known.map(({ isPlant }) => !isPlant),
    ),
    measureRate(
      'Photos without a condition label classified as sick',
      known.filter(({ problemCode }) => !problemCode).map(({ condition }) => condition === 'sick'),
    ),
  ];
}
