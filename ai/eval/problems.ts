import { careSheets, listHostProblems } from '@plotling/data';
import type { ProblemPrediction } from '../../apps/api/src/adapters/recognizer/recognizer';
import { type LabeledPhoto, readLabeledPhotos } from '../photo-labels';
import type { Measurement } from './measurement';
import { readAsUpload, runRecognizer } from './recognizer-runner';
import { measureRate } from './report';

const UNLABELED_SAMPLE_SIZE = 150;

export type ProblemResult = LabeledPhoto & ProblemPrediction;

export const isLabeledHealthy = ({ problemCode }: ProblemResult) => problemCode === 'healthy';
export const isRankedHealthy = ({ healthyConfidence }: ProblemResult) => healthyConfidence >= 0.5;
const isConclusive = ({ outcome }: ProblemResult) => outcome !== 'uncertain';
const hasProblemOutcome = ({ outcome }: ProblemResult) => outcome === 'problem';

/** Compares the top-ranked answer with the label, whether or not the outcome is `uncertain`. */
function isTop1Correct(result: ProblemResult): boolean {
  const answer = isRankedHealthy(result) ? 'healthy' : result.problems[0]?.code;
  return answer === result.problemCode;
}

/** Queries as the server does: with every catalog problem that the photo's species can have. */
function predictProblems(photos: LabeledPhoto[]): Promise<ProblemResult[]> {
  return runRecognizer(photos, async (recognizer, photo, signal) => {
    const sheet = careSheets.find(({ speciesName }) => speciesName === photo.species);
    const problemCodes = listHostProblems(sheet).map(({ code }) => code);
    const query = { species: photo.species, problemCodes };
    const image = await readAsUpload(photo.path);
    return { ...photo, ...(await recognizer.predictProblem(image, query, signal)) };
  });
}

export async function evaluateProblems(dataDirectory: string): Promise<Measurement[]> {
  const photos = await readLabeledPhotos(dataDirectory, 'dev');
  const results = await predictProblems(photos.filter(({ kind }) => kind === 'problem'));
  const unlabeled = await predictProblems(
    photos
      .filter(({ kind, problemCode }) => kind === 'species' && problemCode === null)
      .slice(0, UNLABELED_SAMPLE_SIZE),
  );
  const healthy = results.filter(isLabeledHealthy);
  const sick = results.filter((result) => !isLabeledHealthy(result));
  const hosts = [...new Set(results.map(({ species }) => species))].sort();

  return [
    measureRate('Top-1 accuracy, species known', results.map(isTop1Correct), {
      comparison: 'atLeast',
      value: 83,
    }),
    measureRate('Sick plants ranked healthy', sick.map(isRankedHealthy), {
      comparison: 'atMost',
      value: 5,
    }),
    measureRate('Healthy plants ranked healthy', healthy.map(isRankedHealthy)),
    measureRate('Healthy plants with the outcome problem', healthy.map(hasProblemOutcome)),
    measureRate(
      'Photos without a condition label with the outcome problem',
      unlabeled.map(hasProblemOutcome),
    ),
    measureRate(
      'Sick plants with the outcome healthy',
      sick.map(({ outcome }) => outcome === 'healthy'),
    ),
    measureRate('Conclusive outcomes', results.map(isConclusive)),
    measureRate('Accuracy of conclusive outcomes', results.filter(isConclusive).map(isTop1Correct)),
    ...hosts.map((host) =>
      measureRate(
        `Top-1 accuracy, ${host ?? 'no host label'}`,
        results.filter(({ species }) => species === host).map(isTop1Correct),
      ),
    ),
  ];
}
