import { SEASONS, type Language, type Season } from '@plotling/contract';
import { lexicons, type Lexicon } from '@plotling/data';
import { getSearchSpellings } from '../../../lib/search-text';

export type Concept = keyof Lexicon['concepts'];

/** What a text mentions, independent of its language. */
export interface Terms {
  concepts: Set<Concept>;
  months: number[];
  seasons: Season[];
  /** For each word, the lexicon entries that match it. */
  tags: (Concept | 'date')[][];
}

export const CONCEPTS = Object.keys(lexicons.en.concepts) as Concept[];
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const patternsByTermList = new WeakMap<string[], RegExp>();

/** `words` are normalized. An empty string stands for a word that must not match. */
export function findTerms(words: string[], languages: Language[]): Terms {
  const text = ` ${words.join(' ')} `;
  const tags: Terms['tags'] = words.map(() => []);

  function tagMatches(tag: Concept | 'date', selectTerms: (lexicon: Lexicon) => string[]) {
    // `matchAll` copies its pattern, which costs far more than a failed `search`.
    const matches = languages
      .map((language) => getPattern(selectTerms(lexicons[language])))
      .filter((pattern) => text.search(pattern) >= 0)
      .flatMap((pattern) => [...text.matchAll(pattern)]);
    for (const match of matches) {
      const startIndex = countSpaces(text.slice(0, match.index));
      const endIndex = startIndex + countSpaces(match[1] ?? '') + 1;
      for (const wordTags of tags.slice(startIndex, endIndex)) wordTags.push(tag);
    }
    return matches.length > 0;
  }

  return {
    concepts: new Set(
      CONCEPTS.filter((name) => tagMatches(name, ({ concepts }) => concepts[name])),
    ),
    months: MONTHS.filter((month) => tagMatches('date', ({ months }) => months[month - 1] ?? [])),
    seasons: SEASONS.filter((season) => tagMatches('date', ({ seasons }) => seasons[season])),
    tags,
  };
}

export function hasAnyConcept(
  { concepts }: Pick<Terms, 'concepts'>,
  names: readonly Concept[],
): boolean {
  return names.some((name) => concepts.has(name));
}

/** A term matches whole words; `*` stands for any letters. */
export function containsTerm(words: string[], termList: string[]): boolean {
  return ` ${words.join(' ')} `.search(getPattern(termList)) >= 0;
}

export function countCommonWords(words: string[], language: Language): number {
  return words.filter((word) => containsTerm([word], lexicons[language].commonWords)).length;
}

/** `userLanguage`, and the language that `words` resemble more, if there is one. */
export function detectLanguages(words: string[], userLanguage: Language): Language[] {
  const closestLanguage = (Object.keys(lexicons) as Language[])
    .filter((language) => containsTerm(words, lexicons[language].commonWords))
    .reduce(
      (best, language) =>
        // One common word of another language is usually a coincidence.
        countCommonWords(words, language) >
        countCommonWords(words, best) + Number(best === userLanguage)
          ? language
          : best,
      userLanguage,
    );
  return [...new Set([userLanguage, closestLanguage])];
}

function getPattern(termList: string[]): RegExp {
  let pattern = patternsByTermList.get(termList);
  if (!pattern) {
    const longestFirst = termList.toSorted(
      (first, second) => countSpaces(second) - countSpaces(first),
    );
    // The lookahead lets matches overlap, as "how far" and "far apart" do.
    pattern = new RegExp(` (?=(${longestFirst.flatMap(compileTerm).join('|')}) )`, 'g');
    patternsByTermList.set(termList, pattern);
  }
  return pattern;
}

function compileTerm(term: string): string[] {
  const prefix = term.startsWith('*') ? '[a-z]*' : '';
  const suffix = term.endsWith('*') ? '[a-z]*' : '';
  return getSearchSpellings(term).map((spelling) => prefix + spelling + suffix);
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}
