import { addDays } from '@plotling/contract';
import type { QuestionContext } from '../facts/fact';
import type { ModelAnswer } from '../model-reply';
import { removeEmphasis } from '../text/sentences';
import { isProseAllowed, screenAdvice, screenTask, type ProseViolation } from './prose.rules';

type Violation = ProseViolation | 'empty' | 'unknownFact' | 'wrongValue' | 'proseNotAllowed';

/** The rules that `answer` breaks. An answer may be shown only if there are none. */
export function findViolations(answer: ModelAnswer, context: QuestionContext): Violation[] {
  const advice = removeEmphasis(answer.advice).trim();
  if (answer.claims.length === 0 && advice === '') return ['empty'];

  const claimViolations = answer.claims.flatMap((claim) => checkClaim(claim, context));
  const hasProse = advice !== '' || answer.task !== null;
  if (hasProse && !isProseAllowed(context)) return [...claimViolations, 'proseNotAllowed'];
  return [...claimViolations, ...screenAdvice(advice, context), ...checkTask(answer.task, context)];
}

function checkClaim(claim: ModelAnswer['claims'][number], { facts }: QuestionContext): Violation[] {
  const fact = facts.find(({ id }) => id === claim.fact);
  if (!fact) return ['unknownFact'];
  return normalizeValue(claim.value) === normalizeValue(fact.value) ? [] : ['wrongValue'];
}

function checkTask(task: ModelAnswer['task'], context: QuestionContext): Violation[] {
  if (!task) return [];
  if (task.title.trim() === '') return ['empty'];
  const isKnownPlant = context.subjects.some(
    ({ key, plants }) => key === task.plant && plants.length > 0,
  );
  if (task.plant !== null && !isKnownPlant) return ['inventedPlant'];
  return screenTask(task.title, addDays(context.garden.today, task.dueInDays), context);
}

function normalizeValue(value: string): string {
  return value.toLowerCase().replace(/\s/g, '');
}
