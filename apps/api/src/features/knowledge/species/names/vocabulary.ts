import { lexicons } from '@plotling/data';
import { createMultimap } from '../../../../lib/multimap';
import { normalizeSearchText } from '../../../../lib/search-text';
import { isOneEditApart } from './text-similarity';

const MIN_STEM_LENGTH = 3;
/** Shorter stems are one letter away from too many others. */
const MIN_MISSPELLED_STEM_LENGTH = 4;

/** How a typed word differs from a known one. The sum over a name's words ranks its matches. */
export const WORD_COSTS = { exact: 0, inflected: 1, misspelled: 10 };

const suffixesByLanguage = new Map(
  Object.entries(lexicons).map(([language, { nameSuffixes }]) => [
    language,
    nameSuffixes.map(normalizeSearchText),
  ]),
);

/** Returns the known words that `typedWord` may stand for, each with its cost. */
export type WordMatcher = (typedWord: string, languages: string[]) => Map<string, number>;

export function createWordMatcher(words: Set<string>): WordMatcher {
  const wordsByStem = createMultimap(words, listStems);
  const stemsByDeletion = createMultimap(wordsByStem.keys(), listDeletions);
  const findNearStems = (text: string) =>
    listDeletions(text)
      .flatMap((deletion) => stemsByDeletion.get(deletion) ?? [])
      .filter((stem) => isOneEditApart(stem, text));
  const findWords = (stems: string[]) => stems.flatMap((stem) => wordsByStem.get(stem) ?? []);

  return function matchWord(typedWord, languages) {
    const costs = new Map<string, number>();
    const typedStems = removeSuffixes(typedWord, languages);
    const longStems = typedStems.filter((stem) => stem.length >= MIN_MISSPELLED_STEM_LENGTH);
    const nearWords = /\d/.test(typedWord)
      ? []
      : [...findNearStems(typedWord), ...findWords(longStems.flatMap(findNearStems))];

    const setCosts = (candidates: string[], cost: number) => {
      for (const word of candidates) if (words.has(word)) costs.set(word, cost);
    };
    setCosts(nearWords, WORD_COSTS.misspelled);
    setCosts([...findWords(typedStems), `${typedWord}s`], WORD_COSTS.inflected);
    setCosts([typedWord], WORD_COSTS.exact);
    return costs;
  };
}

/** What remains of `typedWord` without each ending that it may have in `languages`. */
export function removeSuffixes(typedWord: string, languages: string[]): string[] {
  return languages
    .flatMap(
      (language) =>
        suffixesByLanguage.get(language)?.filter((suffix) => typedWord.endsWith(suffix)) ?? [],
    )
    .map((suffix) => typedWord.slice(0, -suffix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH);
}

/** Finnish "tomaatti" gives `tomaatt` and `tomaat`; Lithuanian "pomidoras" gives `pomidor`. */
function listStems(word: string): string[] {
  const withoutEnding = word.replace(/[aeiouy]?s?$/, '');
  const stems = [withoutEnding, withoutEnding.replace(/([kpt])\1$/, '$1')];
  return [word, ...stems.filter((stem) => stem.length >= MIN_STEM_LENGTH)];
}

/** Two texts that are one edit apart share one of these. */
function listDeletions(text: string): string[] {
  return [text, ...Array.from(text, (_, index) => text.slice(0, index) + text.slice(index + 1))];
}
