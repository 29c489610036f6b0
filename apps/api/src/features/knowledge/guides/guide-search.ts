import type { GuideSummary, Language } from '@plotling/contract';
import { guides, loadGuideTexts, type GuideId } from '@plotling/data';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { memoizeByKey } from '../../../lib/memoize';
import { getSearchSpellings, splitWords } from '../../../lib/search-text';

const FIELD_BOOSTS = { title: 4, keywords: 3, lead: 1.5, steps: 0.5, mistake: 0.5 };
const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;
/** Edit distance as a share of the term's length. */
const MAX_FUZZY_RATIO = 0.2;
const MAX_RESULTS = 20;
/** Results below this share of the best score match only filler words. */
const MIN_RELATIVE_SCORE = 0.15;

/** Prefix and fuzzy matching replace a stemmer, which most of the 24 languages lack. */
const SEARCH_OPTIONS: SearchOptions = {
  tokenize: splitWords,
  processTerm: (term) => term,
  boost: FIELD_BOOSTS,
  prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
  fuzzy: (term) => term.length >= MIN_FUZZY_LENGTH && MAX_FUZZY_RATIO,
};

/** Built on the first search in `language`. A result's `id` is a `GuideId`. */
export const getGuideIndex = memoizeByKey((language: Language) => {
  const texts = loadGuideTexts(language);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: (text) => text.split(/[\s,]+/),
    processTerm: (word) => getSearchSpellings(word).flatMap(splitWords),
    searchOptions: SEARCH_OPTIONS,
  });
  index.addAll(guides.map(({ id }) => ({ id, ...texts[id] })));
  return index;
});

/** Best match first. */
export function searchGuides(query: string, language: Language): GuideSummary[] {
  const texts = loadGuideTexts(language);
  const results = getGuideIndex(language).search(query);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results
    .slice(0, MAX_RESULTS)
    .filter(({ score }) => score >= minScore)
    .map(({ id }: { id: GuideId }) => ({ id, title: texts[id].title, lead: texts[id].lead }));
}
