import { lexicons } from '@plotling/data';
import { findCareSheet, localizeCareSheet } from '../../species/species-catalog';
import { WINDOW_TOPICS, type QuestionContext } from '../facts/fact';
import { findPlantNames, hasPossessive } from '../text/plant-names';
import { countCommonWords, findTerms, splitWords, type Terms } from '../text/terms';
import { agreesWithCareSheet } from './timing.rules';

export type ProseViolation = 'language' | 'markup' | 'safety' | 'dose' | 'inventedPlant' | 'timing';

const SENTENCE_BOUNDARY = /(?<=\D[.!?])\s+|\n+/;
const LINK_OR_MARKUP = /:\/\/|[a-z]{2}\.[a-z]{2}|[<>@]|[^\P{C}\n]/u;

/**
 * False where a bare "yes" could mislead: the question is about safety or a dose, or itself states
 * a time that the care sheet does not confirm. Also false in a language that has no lexicon.
 */
export function isProseAllowed(context: QuestionContext): boolean {
  const { question, garden } = context;
  if (!lexicons[garden.language]) return false;

  const terms = findTerms(question, garden.language);
  if (terms.topics.includes('toxicity') || terms.hasDose) return false;
  const isAboutTiming = [...WINDOW_TOPICS, 'water' as const].some((topic) =>
    terms.topics.includes(topic),
  );
  return !isAboutTiming || hasCorrectTiming(question, terms, context, garden.today);
}

/** Screens the model's prose against the garden's data. It never relies on the model's claims. */
export function screenAdvice(advice: string, context: QuestionContext): ProseViolation[] {
  const { language, today } = context.garden;
  if (advice === '') return [];
  if (countCommonWords(splitWords(advice), language) === 0) return ['language'];
  return advice
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence) => screenSentence(sentence, findTerms(sentence, language), context, today));
}

/** A task states that `dueOn` is the time to do it. */
export function screenTask(
  title: string,
  dueOn: string,
  context: QuestionContext,
): ProseViolation[] {
  const terms = { ...findTerms(title, context.garden.language), hasPresent: true };
  return screenSentence(title, terms, { ...context, question: title }, dueOn);
}

function screenSentence(
  sentence: string,
  terms: Terms,
  context: QuestionContext,
  date: string,
): ProseViolation[] {
  if (LINK_OR_MARKUP.test(sentence)) return ['markup'];
  if (terms.hasSafety) return ['safety'];
  if (terms.hasDose) return ['dose'];
  if (hasInventedPlant(sentence, context)) return ['inventedPlant'];
  return hasCorrectTiming(sentence, terms, context, date) ? [] : ['timing'];
}

function hasInventedPlant(sentence: string, { garden }: QuestionContext): boolean {
  const matches = findPlantNames(sentence, garden.language, garden.plants);
  // One name can stand for several species; it is enough that the garden has one of them.
  const ownedIndexes = matches
    .filter((match) => garden.plants.some((plant) => plant.speciesName === match.speciesName))
    .map((match) => match.startIndex);
  return matches.some(
    (match) =>
      !ownedIndexes.includes(match.startIndex) && hasPossessive(sentence, match, garden.language),
  );
}

/** A sentence is about the plants that it names or, without any, those of the question. */
function hasCorrectTiming(
  sentence: string,
  terms: Terms,
  { question, garden, subjects }: QuestionContext,
  date: string,
): boolean {
  const namedPlants = findPlantNames(sentence, garden.language, garden.plants);
  const statement = { terms, date, questionTopics: findTerms(question, garden.language).topics };
  return (namedPlants.length > 0 ? namedPlants : subjects)
    .flatMap(({ speciesName }) => findCareSheet(speciesName) ?? [])
    .every((sheet) => agreesWithCareSheet(statement, localizeCareSheet(sheet, garden), garden));
}
