import { splitWords } from '../../../../lib/search-text';
import { findTerms, hasAnyConcept } from '../../../knowledge/text/terms';
import type { Question } from '../question/parse-question';
import { findSymptoms } from '../question/symptoms.rules';
import { countFreeWords, type QuestionContext } from './reply';

/** Whether the question asks if something is edible, and `facts` are about something else. */
export function ignoresEdibility(facts: string[], { question, garden }: QuestionContext): boolean {
  // A bare "to eat" has both tags in many languages, and its subject may be a pest.
  const isAsked = question.tags.some((tags) => tags.includes('edible') && !tags.includes('eats'));
  if (!isAsked) return false;
  const terms = findTerms(splitWords(facts.join(' ')), [garden.language]);
  const hasHarvestTime = question.concepts.has('when') && terms.concepts.has('harvest');
  return !hasHarvestTime && !hasAnyConcept(terms, ['edible', 'toxic']);
}

/** A plant's toxicity does not say whether a diseased crop, or something beside the plant, is edible. */
export function isEdibilityBeyondCareSheet(question: Question): boolean {
  const { subjects, words, tags, languages, freeIndexes } = question;
  const toxicSubjects = subjects.filter(({ careSheet }) => careSheet?.toxicity.people === 'toxic');
  if (subjects.length === 0 || toxicSubjects.some(({ careSheet }) => !careSheet?.ediblePart))
    return false;
  const otherWords = words.map((word, index) =>
    tags[index]?.length && !tags[index].includes('edible') ? word : '',
  );
  if (findSymptoms({ ...question, ...findTerms(otherWords, languages) }).length > 0) return true;
  if (toxicSubjects.length === 0) return countFreeWords(question) > 0;
  return question.guideMatches.some(
    ({ guide, phrases }) =>
      ['pests', 'diseases'].includes(guide.category) &&
      phrases.some(({ wordIndexes }) => wordIndexes.some((index) => freeIndexes.includes(index))),
  );
}
