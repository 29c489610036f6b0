import { getLocaleTag, type Language } from '@plotling/contract';
import type { Locale } from './locale-files';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const COUNT_PLACEHOLDER = /{{count\b/;

/** Plural categories of integers repeat every 100, apart from `many` for millions. */
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** A text is English if at least this fraction of its words is in the English original. */
const ENGLISH_WORD_FRACTION = 0.8;
/** A text with fewer words, such as "Forum", can equal the English one by coincidence. */
const MIN_SENTENCE_WORD_COUNT = 4;
const MAX_ENGLISH_TEXT_FRACTION = 0.2;

export function compareKeys(actualKeys: string[], expectedKeys: string[]): string[] {
  const [actual, expected] = [new Set(actualKeys), new Set(expectedKeys)];
  return [
    ...[...expected].filter((key) => !actual.has(key)).map((key) => `${key}: missing key`),
    ...[...actual].filter((key) => !expected.has(key)).map((key) => `${key}: extra key`),
  ];
}

/** A plural key of `english` needs one form for each plural category of `language`. */
export function checkKeys(texts: Locale, english: Locale, language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(getLocaleTag(language)).resolvedOptions();
  const expectedKeys = Object.keys(english).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return compareKeys(Object.keys(texts), expectedKeys);
}

export function checkValues(values: Locale<unknown>): string[] {
  return Object.entries(values)
    .filter(([, value]) => typeof value !== 'string' || value.trim() === '')
    .map(([key]) => `${key}: expected a non-empty string`);
}

export function checkPlaceholders(texts: Locale, english: Locale, language: Language): string[] {
  const pluralRules = new Intl.PluralRules(getLocaleTag(language));
  return Object.entries(texts).flatMap(([key, text]) => {
    const original = getOriginal(english, key);
    if (original === undefined) return [];

    const omitsCount = !COUNT_PLACEHOLDER.test(text) && canOmitCount(key, english, pluralRules);
    const expected = listPlaceholders(original)
      .filter((placeholder) => !(omitsCount && COUNT_PLACEHOLDER.test(placeholder)))
      .join(' ');
    const actual = listPlaceholders(text).join(' ');
    return actual === expected
      ? []
      : `${key}: has placeholders [${actual}], expected [${expected}]`;
  });
}

export function checkTranslated(texts: Locale, english: Locale): string[] {
  const entries = Object.entries(texts);
  const englishEntries = entries.filter(([key, text]) =>
    isCopy(text, getOriginal(english, key) ?? ''),
  );
  if (englishEntries.length > entries.length * MAX_ENGLISH_TEXT_FRACTION) {
    return [`${englishEntries.length} of ${entries.length} texts are English`];
  }
  return englishEntries
    .filter(([, text]) => listWords(text).length >= MIN_SENTENCE_WORD_COUNT)
    .map(([key]) => `${key}: text is English`);
}

/** A treatment step never names a dose. */
export function checkTreatmentSteps(problemTexts: Locale): string[] {
  return Object.entries(problemTexts)
    .filter(([key, text]) => key.startsWith('steps.') && /\d/.test(text))
    .map(([key]) => `${key}: a treatment step must contain no digit`);
}

function getOriginal(english: Locale, key: string): string | undefined {
  return english[key.replace(PLURAL_SUFFIX, '_other')];
}

/** True for a plural form that stands for a single number. Croatian `one` also stands for 21. */
function canOmitCount(key: string, english: Locale, pluralRules: Intl.PluralRules): boolean {
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  if (!category) return false;
  // French `one` also stands for 0, which an interval such as "every day" never is.
  const minCount = COUNT_PLACEHOLDER.test(english[key.replace(PLURAL_SUFFIX, '_one')] ?? '')
    ? 0
    : 1;
  const counts = SAMPLE_COUNTS.slice(minCount).filter(
    (count) => pluralRules.select(count) === category,
  );
  return counts.length === 1;
}

function listPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER))].toSorted();
}

function listWords(text: string): string[] {
  return (
    text
      .replace(PLACEHOLDER, '')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

function isCopy(text: string, original: string): boolean {
  const [words, originalWords] = [listWords(text), listWords(original)];
  const copiedWords = words.filter((word) => originalWords.includes(word));
  return words.length > 0 && copiedWords.length >= words.length * ENGLISH_WORD_FRACTION;
}
