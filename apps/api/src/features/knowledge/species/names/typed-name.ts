import { splitNameWords } from './name-index';

const QUOTES = `'"‘’‚“”„«»‹›´\``;
/** An apostrophe inside a word, as in "Gran's bean", opens no quotation. */
const QUOTED_CULTIVAR = new RegExp(
  `(?<![\\p{L}\\d])[${QUOTES}](?:(.+)[${QUOTES}](?!\\p{L})|(.+))|\\bcv\\.? (.+)`,
  'iu',
);
const NOTE_SEPARATOR = /[()[\],;:/]|\s[-–—]\s/;

export interface TypedWord {
  /** Normalized. */
  word: string;
  /** As typed. Empty for the second part of a hyphenated word. */
  text: string;
}

export interface TypedName {
  /** The name, then each remark that brackets, a comma or a dash set off. None is empty. */
  segments: TypedWord[][];
  quotedCultivar: string | null;
}

export function parseTypedName(text: string): TypedName {
  const quotation = QUOTED_CULTIVAR.exec(text);
  return {
    segments: text
      .replace(QUOTED_CULTIVAR, ' ')
      .split(NOTE_SEPARATOR)
      .map(splitTypedWords)
      .filter((segment) => segment.length > 0),
    quotedCultivar: quotation?.slice(1).join('').trim() || null,
  };
}

export function listWords(typedWords: TypedWord[]): string[] {
  return typedWords.map(({ word }) => word);
}

export function joinTypedWords(typedWords: TypedWord[]): string {
  return typedWords
    .map(({ text }) => text)
    .filter(Boolean)
    .join(' ');
}

function splitTypedWords(segment: string): TypedWord[] {
  return segment
    .split(/\s+/)
    .flatMap((text) =>
      splitNameWords(text).map((word, index) => ({ word, text: index === 0 ? text : '' })),
    );
}
