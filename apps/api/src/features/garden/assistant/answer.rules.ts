import { addDays, type AnswerContent, type Language } from '@plotling/contract';
import { getTranslator } from '../../../lib/translate';
import { getCommonName } from '../../knowledge/species/species-catalog';
import type { PlantReference } from '../../knowledge/species/names/mention-matches';
import { findViolations } from './checker/check-answer';
import { isProseAllowed } from './checker/prose.rules';
import type { Fact, GardenSnapshot, QuestionContext, Subject } from './facts/fact';
import { selectRelevantFacts } from './facts/question-context';
import type { ModelAnswer } from './model-reply';
import { removeEmphasis } from './text/sentences';
import { findTerms } from './text/terms';

const MAX_LISTED_PLANTS_PER_SUBJECT = 3;
const MAX_CHOICES = 6;

/** Turns the model's answer into what the user may see. */
export function composeAnswer(answer: ModelAnswer, context: QuestionContext): AnswerContent {
  const citedFacts = context.facts.filter(({ id }) =>
    answer.claims.some((claim) => claim.fact === id),
  );
  const factsWithoutProse = [...new Set([...selectRelevantFacts(context), ...citedFacts])];

  if (findViolations(answer, context).length > 0) {
    return {
      ...presentFacts(factsWithoutProse, '', context),
      verdict: 'replaced',
      suggestedTask: null,
    };
  }
  // Without this, a model could answer a question on cats with the true fact on dogs alone.
  const facts = isProseAllowed(context) ? citedFacts : factsWithoutProse;
  return {
    ...presentFacts(facts, removeEmphasis(answer.advice).trim(), context),
    verdict: facts.length > 0 ? 'checked' : 'general',
    suggestedTask: toSuggestedTask(answer.task, context),
  };
}

/** The question back, with one choice for each species in `candidates`. */
export function composeClarification(
  text: string,
  candidates: PlantReference[],
  { language, region, plants }: GardenSnapshot,
): AnswerContent {
  const choices = candidates
    .filter(
      ({ speciesName }, index) =>
        candidates.findIndex((other) => other.speciesName === speciesName) === index,
    )
    .slice(0, MAX_CHOICES)
    .map(({ speciesName, plantId }) => ({
      label:
        plants.find(({ id }) => id === plantId)?.customName ?? getCommonName(speciesName, language),
      question: { text, speciesName, plantId },
    }));
  return {
    verdict: 'clarify',
    choices,
    facts: [],
    advice: '',
    notes: [
      getTranslator(language, 'assistant')('notes.whichPlant'),
      ...listUrgentNotes(text, language),
    ],
    basedOn: { region, plants: [] },
    suggestedTask: null,
  };
}

/** The advice to call for help must not wait for the gardener's choice. */
function listUrgentNotes(question: string, language: Language): string[] {
  const isAboutSafety = findTerms(question, language).topics.includes('toxicity');
  return isAboutSafety ? [getTranslator(language, 'assistant')('notes.safety')] : [];
}

function presentFacts(facts: Fact[], advice: string, context: QuestionContext) {
  const { language, region } = context.garden;
  const translate = getTranslator(language, 'assistant');
  const subjects = [...new Set(facts.map((fact) => fact.subject))];

  const paragraphs = subjects.map((subject) => {
    const text = facts
      .filter((fact) => fact.subject === subject)
      .map((fact) => fact.sentence)
      .join(' ');
    return subject
      ? translate('labeled', { name: getCommonName(subject.speciesName, language), text })
      : text;
  });
  return {
    facts: paragraphs,
    advice,
    notes: listNoteKeys(facts, advice, context).map((key) => translate(`notes.${key}`)),
    basedOn: {
      region,
      plants: subjects.flatMap((subject) => (subject ? listSourcePlants(subject, context) : [])),
    },
  };
}

function listNoteKeys(
  facts: Fact[],
  advice: string,
  { question, garden }: QuestionContext,
): string[] {
  const { topics, hasDose } = findTerms(question, garden.language);
  const keys = [];
  if (facts.length === 0 && advice === '') keys.push('noFacts');
  if (hasDose) keys.push('dose');
  if (facts.some((fact) => fact.topic === 'toxicity' && fact.value === 'toxic')) {
    keys.push('toxicParts');
  }
  if ([...topics, ...facts.map((fact) => fact.topic)].includes('toxicity')) keys.push('safety');
  return keys;
}

/** Plants that share a name are listed once. */
function listSourcePlants(
  { speciesName, plants }: Subject,
  { garden }: QuestionContext,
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

function toSuggestedTask(
  task: ModelAnswer['task'],
  { garden, subjects }: QuestionContext,
): AnswerContent['suggestedTask'] {
  if (!task) return null;
  const [plant, ...otherPlants] = subjects.find(({ key }) => key === task.plant)?.plants ?? [];
  return {
    title: task.title.trim(),
    dueOn: addDays(garden.today, task.dueInDays),
    plantId: plant && otherPlants.length === 0 ? plant.id : null,
  };
}
