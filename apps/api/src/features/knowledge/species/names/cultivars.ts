import type { CareSheet } from '@plotling/contract';
import { careSheets } from '@plotling/data';
import { createMultimap } from '../../../../lib/multimap';
import { splitNameWords, type WordSpan } from './name-index';

const MAX_CULTIVAR_WORDS = 5;

export interface CultivarMatch extends WordSpan {
  cultivar: string;
  sheet: CareSheet;
}

const cultivarsByLetters = createMultimap(
  careSheets.flatMap((sheet) => sheet.cultivars.map((cultivar) => ({ cultivar, sheet }))),
  ({ cultivar }) => [splitNameWords(cultivar).join('')],
);

/** The care sheets' cultivars and trade names that occur in `words`, longest first. */
export function findCultivars(words: string[]): CultivarMatch[] {
  const matches: CultivarMatch[] = [];
  for (let length = Math.min(words.length, MAX_CULTIVAR_WORDS); length > 0; length -= 1) {
    for (let endIndex = length; endIndex <= words.length; endIndex += 1) {
      const startIndex = endIndex - length;
      const entries = cultivarsByLetters.get(words.slice(startIndex, endIndex).join('')) ?? [];
      matches.push(...entries.map((entry) => ({ startIndex, endIndex, ...entry })));
    }
  }
  return matches;
}
