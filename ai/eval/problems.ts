import { groupItems } from '../collections';
import { type LabeledPhoto, readDevPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import {
  createProblemQuery,
  hasProblemOutcome,
  isTopAnswerCorrect,
  measureProblems,
  type ProblemResult,
} from './problem-results';
import { readAsUpload, runRecognizer } from './recognizer-runner';
import { measureRate } from './report';

const UNLABELED_SAMPLE_SIZE = 150;

function predictProblems(photos: LabeledPhoto[]): Promise<ProblemResult[]> {
  return runRecognizer(photos, async (recognizer, photo, signal) => {
    const query = createProblemQuery(photo.species);
    const image = await readAsUpload(photo.path);
    return { ...photo, ...(await recognizer.predictProblem(image, query, signal)) };
  });
}

export async function evaluateProblems(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readDevPhotos(dataDirectory);
  const results = await predictProblems(photos.filter(({ kind }) => kind === 'problem'));
  const unlabeled = await predictProblems(
    photos
      .filter(({ kind, problemCode }) => kind === 'species' && problemCode === null)
      .slice(0, UNLABELED_SAMPLE_SIZE),
  );

  return [
    ...measureProblems('Species known', results),
    measureRate(
      'Photos without a condition label with the outcome problem',
      unlabeled.map(hasProblemOutcome),
    ),
    ...[...groupItems(results, ({ species }) => species ?? 'no host label')].map(
      ([host, members]) => measureRate(`Top-1 accuracy, ${host}`, members.map(isTopAnswerCorrect)),
    ),
  ];
}
