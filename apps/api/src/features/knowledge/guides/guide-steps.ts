import type { Language } from '@plotling/contract';
import { loadGuideTexts, type GuideId } from '@plotling/data';
import { splitWords } from '../../../lib/search-text';
import { getGuideIndex, getTermKey, type SearchTerm } from './guide-index';
import { compareStems } from './term-matches';

/** Leaves out a step that shares only a word as common as "water" with the query. */
const MIN_STEP_WEIGHT = 2.5;

/** The step or usual mistake that best matches those of the normalized `words` that the guide's lead lacks. */
export function findMatchingStep(
  guideId: GuideId,
  words: string[],
  language: Language,
): string | undefined {
  const index = getGuideIndex(language);
  const { lead, steps, mistake } = loadGuideTexts(language)[guideId];
  const listTerms = (textWords: string[]) =>
    [...new Set(textWords)].flatMap((word) => index.listTerms(word));
  const hasTerm = (terms: SearchTerm[], term: SearchTerm) =>
    terms.some(
      (other) =>
        getTermKey(other) === getTermKey(term) ||
        (language !== 'en' && compareStems(other.stem, term.stem) > 0),
    );

  const leadTerms = listTerms(splitWords(lead));
  const missingTerms = listTerms(words).filter((term) => !hasTerm(leadTerms, term));
  if (missingTerms.length === 0) return undefined;
  const [best] = [...steps, mistake]
    .map((text) => {
      const terms = listTerms(splitWords(text));
      const weight = missingTerms
        .filter((term) => hasTerm(terms, term))
        .reduce((sum, term) => sum + (index.findWeight(term) ?? 0), 0);
      return { text, weight };
    })
    .sort((first, second) => second.weight - first.weight);
  return best && best.weight >= MIN_STEP_WEIGHT ? best.text : undefined;
}
