import type { Language } from '@plotling/contract';
import { memoizeByKey } from '../../../../lib/memoize';
import { splitWords } from '../../../../lib/search-text';
import { getTranslator } from '../../../../lib/translate';
import type { Concept } from '../../../knowledge/text/terms';
import type { ParsedText } from './parse-text';

const CONCEPTS_BY_SUGGESTION = {
  tasks: ['which', 'tasks', 'present'],
  month: ['which', 'tasks', 'month'],
  weather: ['weather'],
  soil: ['own', 'soil'],
  water: ['howOften', 'water'],
  prune: ['when', 'prune'],
  harvest: ['when', 'harvest'],
  diagnosis: ['sick'],
  toxicity: ['toxic', 'pets'],
  care: ['care'],
} satisfies Record<string, Concept[]>;

const listSuggestions = memoizeByKey((language: Language) => {
  const translate = getTranslator(language, 'assistant');
  return Object.entries<Concept[]>(CONCEPTS_BY_SUGGESTION).map(([topic, concepts]) => ({
    words: splitWords(translate(`suggestions.${topic}`)),
    concepts,
  }));
});

/** Gives a question that the app suggested its intended meaning, however it is translated. */
export function applySuggestion(text: ParsedText, language: Language): ParsedText {
  const suggestion = listSuggestions(language).find(
    ({ words }) => text.words.slice(-words.length).join(' ') === words.join(' '),
  );
  if (!suggestion) return text;
  const startIndex = text.words.length - suggestion.words.length;
  const names = text.names.filter(({ endIndex }) => endIndex <= startIndex);
  const hasOnlyNameBefore =
    startIndex === 0 || (names[0]?.startIndex === 0 && names.at(-1)?.endIndex === startIndex);
  if (!hasOnlyNameBefore) return text;
  return {
    ...text,
    names,
    mentions: names,
    concepts: new Set(suggestion.concepts),
    tags: text.words.map((_, index) => (index < startIndex ? [] : suggestion.concepts)),
    months: [],
    seasons: [],
    freeIndexes: [],
  };
}
