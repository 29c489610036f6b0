import { careSheets, listHostProblems } from '@plotling/data';
import { HEALTHY_CODE } from '../../apps/api/src/adapters/recognizer/model-manifest';
import type {
  ProblemPrediction,
  ProblemQuery,
} from '../../apps/api/src/adapters/recognizer/recognizer';
import type { LabeledPhoto } from '../photo-labels';
import type { Measurement } from './measurement';
import { measureRate } from './report';

export type ProblemResult = LabeledPhoto & Omit<ProblemPrediction, 'affectedFraction'>;

const isLabeledHealthy = ({ problemCode }: ProblemResult) => problemCode === HEALTHY_CODE;
const isConclusive = ({ outcome }: ProblemResult) => outcome === 'problem' || outcome === 'healthy';
const isFirstProblemCorrect = ({ problems, problemCode }: ProblemResult) =>
  problems[0]?.code === problemCode;
export const hasProblemOutcome = ({ outcome }: ProblemResult) => outcome === 'problem';

/** Compares the top-ranked answer with the label, whether or not the outcome is `uncertain`. */
export function isTopAnswerCorrect(result: ProblemResult): boolean {
  return result.healthyConfidence >= 0.5 ? isLabeledHealthy(result) : isFirstProblemCorrect(result);
}

/** Queries as the server does: with every catalog problem that the species can have. */
export function createProblemQuery(species: string | null): ProblemQuery {
  const sheet = careSheets.find(({ speciesName }) => speciesName === species);
  return { species, problemCodes: listHostProblems(sheet).map(({ code }) => code) };
}

export function measureProblems(title: string, results: ProblemResult[]): Measurement[] {
  const healthy = results.filter(isLabeledHealthy);
  const sick = results.filter((result) => !isLabeledHealthy(result));
  const target = { comparison: 'atLeast', value: 83 } as const;
  return [
    measureRate('top-1 accuracy, healthy included', results.map(isTopAnswerCorrect), target),
    measureRate('sick plants with their problem first', sick.map(isFirstProblemCorrect), target),
    measureRate(
      'sick plants with their problem in the first 3',
      sick.map(({ problems, problemCode }) => problems.some(({ code }) => code === problemCode)),
    ),
    measureRate(
      'sick plants with the outcome healthy',
      sick.map(({ outcome }) => outcome === 'healthy'),
    ),
    measureRate('healthy plants with the outcome problem', healthy.map(hasProblemOutcome)),
    measureRate('conclusive outcomes', results.map(isConclusive)),
    measureRate('accuracy of those', results.filter(isConclusive).map(isTopAnswerCorrect)),
  ].map((measurement) => ({ ...measurement, name: `${title}: ${measurement.name}` }));
}
