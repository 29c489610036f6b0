import { SEASONS, type Language, type Season } from '@plotling/contract';
import { lexicons, type Lexicon } from '@plotling/data';
import { getSearchSpellings, splitWords } from '../../../../lib/search-text';

export type Topic = keyof Lexicon['topics'];

/** What a text mentions, independent of its language. */
export interface Terms {
  topics: Topic[];
  months: number[];
  seasons: Season[];
  numbers: number[];
  hasPresent: boolean;
  hasDays: boolean;
  hasPeriod: boolean;
  hasQualifier: boolean;
  hasDose: boolean;
  hasSafety: boolean;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const PERCENTAGE_OR_RATIO = /%|\b1\s*:\s*\d/;

const patternsByTermList = new WeakMap<string[], RegExp>();

/** A term matches whole words; `*` stands for any letters. */
export function containsTerm(words: string[], termList: string[]): boolean {
  let pattern = patternsByTermList.get(termList);
  if (!pattern) {
    pattern = new RegExp(` (${termList.flatMap(compileTerm).join('|')}) `);
    patternsByTermList.set(termList, pattern);
  }
  return pattern.test(` ${words.join(' ')} `);
}

function compileTerm(term: string): string[] {
  const prefix = term.startsWith('*') ? '[a-z]*' : '';
  const suffix = term.endsWith('*') ? '[a-z]*' : '';
  return getSearchSpellings(term).map((spelling) => prefix + spelling + suffix);
}

export function countCommonWords(words: string[], language: string): number {
  const lexicon = lexicons[language];
  return lexicon ? words.filter((word) => containsTerm([word], lexicon.commonWords)).length : 0;
}

/** `userLanguage`, and the language that `words` resemble more, if there is one. */
export function detectLanguages(words: string[], userLanguage: Language): string[] {
  const closestLanguage = Object.entries(lexicons)
    .filter(([, { commonWords }]) => containsTerm(words, commonWords))
    .reduce(
      (best: string, [language]) =>
        countCommonWords(words, language) > countCommonWords(words, best) ? language : best,
      userLanguage,
    );
  return [...new Set([userLanguage, closestLanguage])];
}

export function findTerms(text: string, userLanguage: Language): Terms {
  const words = splitWords(text);
  const textLexicons = detectLanguages(words, userLanguage).flatMap(
    (language) => lexicons[language] ?? [],
  );
  const hasTerm = (selectTerms: (lexicon: Lexicon) => string[]) =>
    textLexicons.some((lexicon) => containsTerm(words, selectTerms(lexicon)));
  const allTopics = Object.keys(textLexicons[0]?.topics ?? {}) as Topic[];

  return {
    topics: allTopics.filter((topic) => hasTerm(({ topics }) => topics[topic])),
    months: MONTHS.filter((month) => hasTerm(({ months }) => months[month - 1] ?? [])),
    seasons: SEASONS.filter((season) => hasTerm(({ seasons }) => seasons[season])),
    numbers: words.map(Number).filter(Number.isFinite),
    hasPresent: hasTerm(({ present }) => present),
    hasDays: hasTerm(({ days }) => days),
    hasPeriod: hasTerm(({ periods }) => periods),
    hasQualifier: hasTerm(({ qualifiers }) => qualifiers),
    hasDose: hasTerm(({ doses }) => doses) || PERCENTAGE_OR_RATIO.test(text),
    hasSafety: hasTerm(({ safety }) => safety) || hasTerm(({ topics }) => topics.toxicity),
  };
}
