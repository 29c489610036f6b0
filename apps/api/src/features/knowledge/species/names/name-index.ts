import { createMultimap } from '../../../../lib/multimap';
import { getSearchSpellings, splitWords } from '../../../../lib/search-text';
import { createWordMatcher, WORD_COSTS } from './vocabulary';

/** The hybrid sign and botanical ranks, which people write or leave out at will. */
const RANK_WORDS = new Set(['x', 'sp', 'spp', 'ssp', 'subsp', 'var', 'cv']);

/** One spelling of a name of `target`. */
export interface IndexedName<Target> {
  target: Target;
  language: string;
  words: string[];
  /** The name that is displayed, as opposed to an alias. */
  isPreferred: boolean;
}

export interface NameMatch<Target> {
  name: IndexedName<Target>;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The sum of the words' `WORD_COSTS`. */
  cost: number;
}

export function splitNameWords(text: string): string[] {
  return splitWords(text.replace(/[×™®]/g, ' ')).filter((word) => !RANK_WORDS.has(word));
}

export function toIndexedNames<Target>(
  target: Target,
  language: string,
  names: string[],
): IndexedName<Target>[] {
  return names
    .flatMap((name, index) =>
      getSearchSpellings(name.replaceAll('×', ' ')).map((spelling) => ({
        target,
        language,
        words: splitNameWords(spelling),
        isPreferred: index === 0,
      })),
    )
    .filter(({ words }) => words.length > 0);
}

export type NameIndex<Target> = ReturnType<typeof createNameIndex<Target>>;

export function createNameIndex<Target>(names: IndexedName<Target>[]) {
  const namesByWord = createMultimap(names, (name) => name.words);
  const knownWords = [...namesByWord.keys()];
  const matchWord = createWordMatcher(new Set(knownWords));

  return {
    names,
    listNamesWithWord: (word: string) => namesByWord.get(word) ?? [],

    /** The names with a word that contains one of the normalized `parts`. */
    listNamesWithPart(parts: string[]) {
      const words = knownWords.filter((word) => parts.some((part) => word.includes(part)));
      return [...new Set(words.flatMap((word) => namesByWord.get(word) ?? []))];
    },

    /** `languages` supply the endings that `typedWords` may have. */
    matchNames(typedWords: string[], languages: string[]) {
      const costsByPosition = typedWords.map((word) => matchWord(word, languages));
      const wholeNames: NameMatch<Target>[] = [];
      const singleWords: (NameMatch<Target> & { word: string })[] = [];

      for (const [startIndex, costs] of costsByPosition.entries()) {
        for (const [word, wordCost] of costs) {
          for (const name of namesByWord.get(word) ?? []) {
            singleWords.push({ name, word, startIndex, endIndex: startIndex + 1, cost: wordCost });
            if (name.words[0] !== word) continue;
            const cost = name.words.reduce(
              (sum, nameWord, offset) =>
                sum + (costsByPosition[startIndex + offset]?.get(nameWord) ?? Infinity),
              0,
            );
            if (cost >= 2 * WORD_COSTS.misspelled) continue;
            wholeNames.push({ name, startIndex, endIndex: startIndex + name.words.length, cost });
          }
        }
      }

      /** Whether each word of `name` is typed, in any order and without a misspelling. */
      const hasAllWords = (name: IndexedName<Target>) =>
        name.words.every((word) =>
          costsByPosition.some((costs) => (costs.get(word) ?? Infinity) < WORD_COSTS.misspelled),
        );
      return { wholeNames, singleWords, hasAllWords };
    },
  };
}

export interface WordSpan {
  startIndex: number;
  endIndex: number;
}

export function countWords({ startIndex, endIndex }: WordSpan): number {
  return endIndex - startIndex;
}

export function isOverlapping(first: WordSpan, second: WordSpan): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

export function isMisspelled(match: { cost: number }): boolean {
  return match.cost >= WORD_COSTS.misspelled;
}

export type MatchGroup<Match> = [Match, ...Match[]];

/**
 * Groups matches by span, in text order and cheapest first. A span that overlaps a longer one is
 * dropped: a peace lily is not a lily.
 */
export function groupLongestMatches<Match extends NameMatch<unknown>>(
  matches: Match[],
): MatchGroup<Match>[] {
  const groups: MatchGroup<Match>[] = [];
  const rankedMatches = [...matches].sort(
    (first, second) => countWords(second) - countWords(first) || first.cost - second.cost,
  );
  for (const match of rankedMatches) {
    const group = groups.find(([first]) => isOverlapping(first, match));
    if (!group) groups.push([match]);
    else if (group[0].startIndex === match.startIndex && group[0].endIndex === match.endIndex) {
      group.push(match);
    }
  }
  return groups.sort(([first], [second]) => first.startIndex - second.startIndex);
}
