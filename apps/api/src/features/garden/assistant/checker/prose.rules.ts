import { lexicons } from '@plotling/data';
import { findCareSheet, localizeCareSheet } from '../../../knowledge/species/species-catalog';
import type { QuestionContext } from '../facts/fact';
import { createSubjects } from '../facts/subjects';
import { findPlantNames, hasPossessive } from '../text/plant-names';
import { splitSentences } from '../text/sentences';
import { countCommonWords, findTerms, type Terms } from '../text/terms';
import { agreesWithCareSheet, findTimingTerms, listMeasuredTopics } from './timing.rules';
import { splitWords } from '../../../../lib/search-text';

export type ProseViolation = 'language' | 'markup' | 'safety' | 'dose' | 'inventedPlant' | 'timing';

const LINK_OR_MARKUP = /:\/\/|[a-z]{2}\.[a-z]{2}|[<>@]|[^\P{C}\n]/u;

/**
 * False where a bare "yes" could mislead: the question is about safety, a dose or a tender plant's
 * hardiness, or states a time that the care sheet does not confirm. Also false without a lexicon.
 */
export function isProseAllowed(context: QuestionContext): boolean {
  const { question, garden } = context;
  if (!lexicons[garden.language]) return false;

  const terms = findTerms(question, garden.language);
  if (terms.topics.includes('toxicity') || terms.hasDose) return false;
  const isAboutTiming = listMeasuredTopics(terms.topics).length > 0;
  return !isAboutTiming || hasCorrectTiming(question, terms, context, garden.today);
}

/** Screens the model's prose against the garden's data. It never relies on the model's claims. */
export function screenAdvice(advice: string, context: QuestionContext): ProseViolation[] {
  const { language, plants, today } = context.garden;
  if (advice === '') return [];
  if (countCommonWords(splitWords(advice), language) === 0) return ['language'];
  // "It" can mean the question's plants or those that an earlier sentence named last.
  let { subjects } = context;
  return splitSentences(advice).flatMap((sentence) => {
    const namedPlants = findPlantNames(sentence, language, plants);
    if (namedPlants.length > 0) {
      subjects = [...context.subjects, ...createSubjects(namedPlants, context.garden)];
    }
    return screenSentence(
      sentence,
      findTimingTerms(sentence, language),
      { ...context, subjects },
      today,
    );
  });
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
  timingTerms: Terms,
  context: QuestionContext,
  date: string,
): ProseViolation[] {
  if (LINK_OR_MARKUP.test(sentence)) return ['markup'];
  const { hasSafety, hasDose } = findTerms(sentence, context.garden.language);
  if (hasSafety) return ['safety'];
  if (hasDose) return ['dose'];
  if (hasInventedPlant(sentence, context)) return ['inventedPlant'];
  return hasCorrectTiming(sentence, timingTerms, context, date) ? [] : ['timing'];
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
