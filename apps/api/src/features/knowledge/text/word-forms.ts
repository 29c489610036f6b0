import type { Language } from '@plotling/contract';
import { lexicons } from '@plotling/data';
import { stemmer as stemEnglishWord } from 'stemmer';
import * as stopword from 'stopword';
import { memoizeByKey } from '../../../lib/memoize';
import { getSearchSpellings } from '../../../lib/search-text';
import { removeSuffixes } from '../species/names/vocabulary';
import { containsTerm } from './terms';

/** These write "tomato leaf" as one word. */
const COMPOUNDING_LANGUAGES: Language[] = ['da', 'de', 'et', 'fi', 'hu', 'nl', 'sv'];
const MIN_COMPOUND_PART_LENGTH = 4;
const MIN_STEM_LENGTH = 4;

const STOP_WORDS: Record<Language, string[]> = {
  bg: stopword.bul,
  cs: stopword.ces,
  da: stopword.dan,
  de: stopword.deu,
  el: stopword.ell,
  en: stopword.eng,
  es: stopword.spa,
  et: stopword.est,
  fi: stopword.fin,
  fr: stopword.fra,
  ga: stopword.gle,
  hr: stopword.hrv,
  hu: stopword.hun,
  it: stopword.ita,
  lt: stopword.lit,
  lv: stopword.lav,
  mt: [],
  nl: stopword.nld,
  pl: stopword.pol,
  pt: stopword.por,
  ro: stopword.ron,
  sk: stopword.slk,
  sl: stopword.slv,
  sv: stopword.swe,
};

const getStopWords = memoizeByKey(
  (language: Language) => new Set(STOP_WORDS[language].flatMap(getSearchSpellings)),
);

/** Whether the normalized `word` says nothing about a text's subject. */
export function isFillerWord(word: string, language: Language): boolean {
  const { commonWords, fillerWords, numberWords } = lexicons[language];
  return (
    word.length < 2 ||
    /^\d/.test(word) ||
    getStopWords(language).has(word) ||
    [commonWords, fillerWords, ...numberWords].some((terms) => containsTerm([word], terms))
  );
}

/** Outside English, this removes noun endings only, so compare stems by their common prefix. */
export function stemWord(word: string, language: Language): string {
  if (language === 'en') return stemEnglishWord(toAmericanSpelling(word));
  const spelling = language === 'de' ? word.replace(/([aou])e/g, '$1') : word;
  return removeSuffixes(spelling, [language])
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .reduce((shortest, stem) => (stem.length < shortest.length ? stem : shortest), spelling);
}

/** Each way to read `word` as two words, longest first part first. */
export function listCompoundSplits(word: string, language: Language): [string, string][] {
  if (!COMPOUNDING_LANGUAGES.includes(language)) return [];
  const splitCount = Math.max(0, word.length - 2 * MIN_COMPOUND_PART_LENGTH + 1);
  return Array.from({ length: splitCount }, (_, offset) => {
    const index = word.length - MIN_COMPOUND_PART_LENGTH - offset;
    return [word.slice(0, index), word.slice(index)];
  });
}

/** The Porter stemmer knows "-ize" but not "-ise". */
function toAmericanSpelling(word: string): string {
  return word
    .replace(/(?<=.{4})is(?=er?s?$|ed$|ing$)/, 'iz')
    .replace(/^mould/, 'mold')
    .replace(/(?<=col|od|flav)our/, 'or');
}
