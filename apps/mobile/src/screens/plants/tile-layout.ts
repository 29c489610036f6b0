import { typography } from '../../constants/theme';

/** The name font's average advance in a wide word. */
const CHARACTER_WIDTHS_EM = { latin: 0.61, other: 0.68 };
const GREEK_OR_CYRILLIC = /[\u0370-\u04ff]/;
const GRID_GUTTERS = 40;
const TILE_PADDING = 4;
const MIN_FONT_SIZE = 12;
/** Three columns need room for the sprite and a state tag, which is this many characters. */
const MIN_WORD_LENGTH = 11;
export const MAX_NAME_FONT_SCALE = 1.6;

interface WindowSize {
  width: number;
  fontScale: number;
}

/** Three columns, unless a word of some name would not fit at the smallest font size. */
export function getColumnCount(names: string[], window: WindowSize): number {
  return ['', ...names].every((name) => getFittingFontSize(name, 3, window) >= MIN_FONT_SIZE)
    ? 3
    : 2;
}

/** The font size at which no word of `name` breaks. */
export function getNameFontSize(name: string, columnCount: number, window: WindowSize): number {
  const fontSize = Math.max(
    MIN_FONT_SIZE / window.fontScale - 1,
    getFittingFontSize(name, columnCount, window),
  );
  return Math.min(typography.captionStrong.fontSize, fontSize);
}

function getFittingFontSize(name: string, columnCount: number, { width, fontScale }: WindowSize) {
  const wordLength = Math.max(MIN_WORD_LENGTH, ...name.split(/[ -]/).map((word) => word.length));
  const characterWidth = CHARACTER_WIDTHS_EM[GREEK_OR_CYRILLIC.test(name) ? 'other' : 'latin'];
  const textWidth = (width - GRID_GUTTERS) / columnCount - TILE_PADDING;
  return textWidth / (wordLength * characterWidth * Math.min(fontScale, MAX_NAME_FONT_SCALE));
}
