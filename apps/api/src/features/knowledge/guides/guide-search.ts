import type { GuideSummary, Language } from '@plotling/contract';
import { loadGuideTexts } from '@plotling/data';
import { splitWords } from '../../../lib/search-text';
import { rankGuides } from './guide-ranking';

const MAX_RESULTS = 20;
/** Results below this share of the best score match only incidental words. */
const MIN_RELATIVE_SCORE = 0.25;

/** Best match first. The last word may be incomplete. */
export function searchGuides(query: string, language: Language): GuideSummary[] {
  const texts = loadGuideTexts(language);
  const words = splitWords(query).map((text, index, { length }) => ({
    text,
    isPartial: index === length - 1,
  }));
  const matches = rankGuides(words, language);
  const minScore = (matches[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return matches
    .slice(0, MAX_RESULTS)
    .filter(({ score }) => score >= minScore)
    .map(({ guide: { id } }) => ({ id, title: texts[id].title, lead: texts[id].lead }));
}
