import type { Language } from '@plotling/contract';
import type { GuideIndex, IndexEntry, SearchTerm } from './guide-index';

const SYNONYM_SIMILARITY = 0.85;
const MISSPELLING_SIMILARITY = 0.8;
const MIN_MISSPELLED_LENGTH = 5;
const MIN_COMMON_PREFIX_LENGTH = 4;
/** Two stems are forms of one word if their common prefix is this share of the longer one. */
const MIN_COMMON_PREFIX_SHARE = 0.62;
const MIN_PARTIAL_WORD_LENGTH = 3;

export interface TermMatch {
  entry: IndexEntry;
  entryTerm: SearchTerm;
  /** From 0 to 1. */
  similarity: number;
}

/** The entries that have `term` in some form. With `isPartial`, it may be the start of a word. */
export function findTermMatches(
  index: GuideIndex,
  term: SearchTerm,
  { language, isPartial }: { language: Language; isPartial: boolean },
): TermMatch[] {
  const { stem, concept } = term;
  const isUnknown = index.findWeight(term) === undefined;
  const mayBeInflected = language !== 'en' && stem.length >= MIN_COMMON_PREFIX_LENGTH;
  const matches: TermMatch[] = [];

  function searchStems(query: string, options: object, getSimilarity: (other: string) => number) {
    for (const result of index.engine.search(query, { fields: ['stems'], ...options })) {
      addMatches(result.id, (other) =>
        result.terms.includes(other.stem) ? getSimilarity(other.stem) : 0,
      );
    }
  }

  function addMatches(id: number, getSimilarity: (other: SearchTerm) => number) {
    const entry = index.entries[id];
    for (const entryTerm of entry?.terms ?? []) {
      const similarity = getSimilarity(entryTerm);
      if (entry && similarity > 0) matches.push({ entry, entryTerm, similarity });
    }
  }

  if (mayBeInflected) {
    const length = Math.max(
      MIN_COMMON_PREFIX_LENGTH,
      Math.ceil(stem.length * MIN_COMMON_PREFIX_SHARE),
    );
    searchStems(stem.slice(0, length), { prefix: true }, (other) => compareStems(stem, other));
  } else searchStems(stem, {}, () => 1);

  if (concept) {
    for (const { id } of index.engine.search(concept, { fields: ['concepts'] }))
      addMatches(id, (other) => (other.concept === concept ? SYNONYM_SIMILARITY : 0));
  }
  if (isPartial && stem.length >= MIN_PARTIAL_WORD_LENGTH)
    searchStems(stem, { prefix: true }, () => MISSPELLING_SIMILARITY);
  if (isUnknown && matches.length === 0 && stem.length >= MIN_MISSPELLED_LENGTH)
    searchStems(stem, { fuzzy: 1 }, (other) => (other[0] === stem[0] ? MISSPELLING_SIMILARITY : 0));
  return matches;
}

/** From 0 to 1, and 0 for stems that are not forms of one word. */
export function compareStems(first: string, second: string): number {
  let prefixLength = 0;
  while (prefixLength < first.length && first[prefixLength] === second[prefixLength])
    prefixLength += 1;
  const share = prefixLength / Math.max(first.length, second.length);
  return share < MIN_COMMON_PREFIX_SHARE ? 0 : (1 + share) / 2;
}
