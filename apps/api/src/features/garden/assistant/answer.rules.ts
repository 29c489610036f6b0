import { addDays, type AnswerContent } from '@plotling/contract';
import { getCommonName } from '../../knowledge/species/species-catalog';
import { listCareChoices } from './answerer/clarifications';
import type { QuestionContext, Reply } from './answerer/reply';
import { findViolations, removeEmphasis } from './checker/check-answer';
import { hasDose } from './checker/safety.rules';
import { createFormatters } from './formatters';
import type { GardenSnapshot } from './garden-snapshot';
import type { ModelAnswer } from './model-reply';
import type { Question } from './question/parse-question';
import { listSpanIndexes } from './question/parse-text';
import type { Subject } from './question/subjects';

const MAX_LISTED_PLANTS_PER_SUBJECT = 3;
const MAX_GUIDES = 3;
const MAX_FORUM_QUERY_LENGTH = 8;

/** The built-in answer as the user sees it. */
export function presentReply(reply: Reply, context: QuestionContext): AnswerContent {
  const { question, garden } = context;
  const { translate } = createFormatters(garden);
  const { choices, subjects = [], isUrgent } = reply;
  const answerVerdict = reply.facts.length > 0 || isUrgent ? 'checked' : 'unanswered';
  const verdict = choices ? 'clarify' : answerVerdict;
  const noteKeys = [
    ...(verdict === 'unanswered' ? ['unanswered'] : []),
    ...(reply.noteKeys ?? []),
    ...(isAskingForDose(question) ? ['dose'] : []),
  ];
  return {
    verdict,
    choices: verdict === 'unanswered' ? listCareChoices(context) : choices,
    isUrgent,
    facts: isUrgent ? [translate('notes.urgent'), ...reply.facts] : reply.facts,
    advice: '',
    notes: noteKeys.map((key) => translate(`notes.${key}`)),
    guideIds: [...new Set(reply.guideIds)].slice(0, MAX_GUIDES),
    diagnosis: reply.offersDiagnosis ? { plantId: findOnlyPlantId(subjects) } : undefined,
    forumPrompt:
      verdict === 'unanswered'
        ? { question: question.text, query: getForumQuery(question) }
        : undefined,
    basedOn: {
      region: garden.region,
      plants: subjects.flatMap((subject) => listSourcePlants(subject, garden)),
    },
    suggestedTask: null,
  };
}

/** Adds the model's draft to the built-in answer, unless the checker rejects it. */
export function mergeModelAnswer(
  builtIn: AnswerContent,
  draft: ModelAnswer,
  context: QuestionContext,
): AnswerContent {
  const isUnanswered = builtIn.verdict === 'unanswered';
  if (findViolations(draft, context).length > 0)
    return isUnanswered ? builtIn : { ...builtIn, verdict: 'replaced' };

  const { task } = draft;
  return {
    ...builtIn,
    ...(isUnanswered && {
      verdict: 'general',
      notes: builtIn.notes.slice(1),
      choices: undefined,
      forumPrompt: undefined,
    }),
    advice: removeEmphasis(draft.advice),
    suggestedTask: task && {
      title: task.title.trim(),
      dueOn: addDays(context.garden.today, task.dueInDays),
      plantId: findOnlyPlantId(context.question.subjects),
    },
  };
}

/** A question back needs no wording, and advice on poisoning must not wait for a model. */
export function needsModel({ choices, isAboutSafety }: Reply): boolean {
  return !choices && !isAboutSafety;
}

/** The plants that "it" means in the next question. An answer on something else ends the topic. */
export function listFollowUpPlants(
  { references, isInherited }: Question,
  { subjects = [] }: Reply,
) {
  return isInherited && subjects.length === 0 ? [] : references;
}

export function formatAnswerText({ advice, facts, notes }: AnswerContent): string {
  return [advice, ...facts, ...notes].filter(Boolean).join('\n\n');
}

function isAskingForDose(question: Question): boolean {
  const { concepts } = question;
  return (
    (concepts.has('product') || concepts.has('feed')) &&
    (hasDose(question, question) || (concepts.has('product') && concepts.has('howOften')))
  );
}

/** The forum's search needs every word to match as a prefix, so it gets the start of the longest one. */
function getForumQuery({ words, freeIndexes, names }: Question): string {
  const indexes = freeIndexes.length > 0 ? freeIndexes : names.flatMap(listSpanIndexes);
  const [word = ''] = indexes
    .flatMap((index) => words[index] ?? [])
    .sort((first, second) => second.length - first.length);
  return word.slice(0, MAX_FORUM_QUERY_LENGTH);
}

function findOnlyPlantId(subjects: Subject[]): string | null {
  const [plant, ...otherPlants] = subjects.flatMap(({ plants }) => plants);
  return plant && otherPlants.length === 0 ? plant.id : null;
}

/** Plants that share a name are listed once. */
function listSourcePlants(
  { speciesName, plants }: Subject,
  garden: GardenSnapshot,
): AnswerContent['basedOn']['plants'] {
  const commonName = getCommonName(speciesName, garden.language);
  if (plants.length === 0) return [{ id: null, commonName }];
  return plants
    .filter(
      (plant, index) =>
        plants.findIndex(({ customName }) => customName === plant.customName) === index,
    )
    .slice(0, MAX_LISTED_PLANTS_PER_SUBJECT)
    .map(({ id, customName }) => ({ id, commonName: customName ?? commonName }));
}
