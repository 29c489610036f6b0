import { addDays } from '@plotling/contract';
import { lexicons } from '@plotling/data';
import { splitWords } from '../../../../lib/search-text';
import { containsTerm, countCommonWords, hasAnyConcept } from '../../../knowledge/text/terms';
import { isFillerWord } from '../../../knowledge/text/word-forms';
import { listAskedTopics } from '../answerer/care-answers';
import type { QuestionContext } from '../answerer/reply';
import { isSafetyQuestion } from '../answerer/safety-answers';
import type { ModelAnswer } from '../model-reply';
import { parseSentences, type Sentence } from './clauses';
import { hasWrongHardiness, hasWrongLight, hasWrongWateringInterval } from './conditions.rules';
import { hasDose, hasSafetyClaim, hasWarning } from './safety.rules';
import { hasWrongTime, type TimingContext } from './timing.rules';

const LINK_OR_MARKUP = /:\/\/|[a-z]{2}\.[a-z]{2}|[<>@]|[^\P{C}\n]/u;
/** Leaves room for two adjectives, as in "your lovely old fig". */
const MAX_POSSESSIVE_DISTANCE = 3;

export type Violation =
  | 'empty'
  | 'language'
  | 'markup'
  | 'safety'
  | 'dose'
  | 'inventedPlant'
  | 'contradiction'
  | 'confirmation';

/** The rules that `answer` breaks. It may be shown only if there are none. */
export function findViolations(
  { advice: rawAdvice, task }: Pick<ModelAnswer, 'advice' | 'task'>,
  context: QuestionContext,
): Violation[] {
  const { garden, question } = context;
  const advice = removeEmphasis(rawAdvice);
  if (advice === '' || task?.title.trim() === '') return ['empty'];
  if (
    !splitWords(advice).some(
      (word) =>
        (word.length > 1 && isFillerWord(word, garden.language)) ||
        containsTerm([word], lexicons[garden.language].concepts.not),
    )
  )
    return ['language'];

  const timing = { garden, askedTopics: listAskedTopics(question), date: garden.today };
  const sentences = parseSentences(advice, context);
  const violations = sentences.flatMap(
    (sentence) => findViolation(sentence, context, timing) ?? [],
  );
  if (violations.length === 0 && confirmsWrongPremise(sentences, context, timing))
    return ['confirmation'];
  return [...new Set([...violations, ...(task ? checkTask(task, context) : [])])];
}

/** Chat models emphasize with Markdown, which the app would show as asterisks. */
export function removeEmphasis(text: string): string {
  return text.replace(/(\*{1,2})(?=\S)([^*\n]+)\1/g, '$2').trim();
}

function findViolation(
  sentence: Sentence,
  context: QuestionContext,
  timing: TimingContext,
): Violation | undefined {
  if (LINK_OR_MARKUP.test(sentence.text)) return 'markup';
  if (hasSafetyClaim(sentence, context.question)) return 'safety';
  if (hasDose(sentence, context.question)) return 'dose';
  if (hasInventedPlant(sentence, context)) return 'inventedPlant';
  return hasContradiction(sentence, timing) ? 'contradiction' : undefined;
}

function hasContradiction(sentence: Sentence, timing: TimingContext): boolean {
  return [hasWrongTime, hasWrongWateringInterval, hasWrongHardiness, hasWrongLight].some(
    (isWrong) => isWrong(sentence, timing),
  );
}

/** A task states that its due date is the time to do it. */
function checkTask(
  { title, dueInDays }: NonNullable<ModelAnswer['task']>,
  context: QuestionContext,
): Violation[] {
  const { garden } = context;
  return parseSentences(title, context).flatMap((sentence) => {
    for (const { concepts } of sentence.clauses) concepts.add('present');
    return (
      findViolation(sentence, context, {
        garden,
        askedTopics: [],
        date: addDays(garden.today, dueInDays),
      }) ?? []
    );
  });
}

/** A bare "yes" is wrong where the question itself holds the error, so the advice must correct it. */
function confirmsWrongPremise(
  sentences: Sentence[],
  context: QuestionContext,
  timing: TimingContext,
): boolean {
  const { question } = context;
  if (isSafetyQuestion(question)) return !sentences.some(hasWarning);
  if (hasDose(question, question)) return !sentences.some(({ concepts }) => concepts.has('label'));
  const isCorrection = (sentence: Sentence) =>
    hasAnyConcept(sentence, ['not', 'overwinter', 'indoor', 'dying', 'every', 'shade', 'light']) ||
    sentence.tags.flat().includes('date');
  return (
    parseSentences(question.text, context).some((sentence) => hasContradiction(sentence, timing)) &&
    !sentences.some(isCorrection)
  );
}

/** Says "your" of a plant that neither the garden nor the question has. */
function hasInventedPlant(
  { names, words }: Sentence,
  { garden, question }: QuestionContext,
): boolean {
  const knownNames = [
    ...garden.plants,
    ...question.mentions.flatMap(({ candidates }) => candidates),
    ...question.subjects,
  ].map(({ speciesName }) => speciesName);
  return names.some(({ certainty, candidates, startIndex }) => {
    if (
      certainty !== 'exact' ||
      candidates.some(({ speciesName }) => knownNames.includes(speciesName))
    )
      return false;
    const precedingWords = words.slice(
      Math.max(0, startIndex - MAX_POSSESSIVE_DISTANCE),
      startIndex,
    );
    const index = precedingWords.findLastIndex((word) =>
      containsTerm([word], lexicons[garden.language].possessives),
    );
    // A common word in between, as in "your roses with lavender", ends the possessive's reach.
    return index >= 0 && countCommonWords(precedingWords.slice(index + 1), garden.language) === 0;
  });
}
