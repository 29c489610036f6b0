import { createRequire } from 'node:module';
import sharp from 'sharp';
import { createTransparentBitmap, readBitmap, type Bitmap } from './bitmap';

// Resolving through the package gives the same path from the source and from the build.
const { resolve: resolveModulePath } = createRequire(import.meta.url);

const FONTS = {
  pixel: {
    family: 'Galmuri11 Regular',
    path: resolveModulePath('@plotling/api/assets/Galmuri11.ttf'),
  },
  body: {
    family: 'Inter SemiBold',
    path: resolveModulePath('@plotling/api/assets/Inter-SemiBold.ttf'),
  },
};

export interface TextBox {
  /** Font sizes in pixels, in descending order. The pixel font is crisp at multiples of 12. */
  fontSizes: number[];
  maxWidth: number;
  maxHeight: number;
}

export interface TextStyle extends TextBox {
  font: keyof typeof FONTS;
  color: string;
  letterSpacingPx?: number;
}

/** More than any text box holds; bounds the layout work. */
const MAX_GRAPHEME_COUNT = 200;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\p{Emoji}\uFE0F/u;
const PANGO_UNITS_PER_PIXEL = 1024;
const LINE_GAP_PX = 6;

/**
 * Renders centered, wrapped text, cropped to its ink, at the largest font size that fits the box.
 * Only the smallest size breaks inside a word and then truncates with an ellipsis.
 */
export async function renderText(text: string, style: TextStyle): Promise<Bitmap> {
  if (!hasVisibleText(text)) return createTransparentBitmap({ width: 2, height: 2 });

  let graphemes = splitGraphemes(text);
  for (const fontSize of style.fontSizes.slice(0, -1)) {
    const bitmap = await rasterizeText(graphemes.join(''), style, fontSize, 'word');
    if (bitmap.width <= style.maxWidth && bitmap.height <= style.maxHeight) return bitmap;
  }

  const minFontSize = Math.min(...style.fontSizes);
  let bitmap = await rasterizeText(graphemes.join(''), style, minFontSize, 'word-char');
  while (bitmap.height > style.maxHeight && graphemes.length > 0) {
    graphemes = graphemes.slice(0, Math.floor(graphemes.length * 0.9));
    bitmap = await rasterizeText(
      `${graphemes.join('').trimEnd()}…`,
      style,
      minFontSize,
      'word-char',
    );
  }
  return bitmap;
}

export function hasVisibleText(text: string): boolean {
  return /[\p{L}\p{N}\p{P}\p{S}]/u.test(splitGraphemes(text).join(''));
}

/** Omits what the fonts lack: emoji and invisible characters. */
function splitGraphemes(text: string): string[] {
  const segmenter = new Intl.Segmenter();
  const segmentText = (input: string) =>
    Array.from(segmenter.segment(input), ({ segment }) => segment);
  const cleanText = segmentText(text.slice(0, MAX_GRAPHEME_COUNT * 10).normalize('NFC'))
    .filter((grapheme) => !EMOJI_PATTERN.test(grapheme))
    .join('')
    // Galmuri11 has no narrow no-break space.
    .replaceAll('\u202F', '\u00A0')
    .replace(/[^\S\u00A0]+/g, ' ')
    .replace(/[\p{C}\p{Default_Ignorable_Code_Point}\u2800]/gu, '')
    .trim();
  return segmentText(cleanText).slice(0, MAX_GRAPHEME_COUNT);
}

function rasterizeText(
  text: string,
  style: TextStyle,
  fontSize: number,
  wrap: 'word' | 'word-char',
): Promise<Bitmap> {
  const { family, path } = FONTS[style.font];
  const attributes = [
    `foreground="${style.color}"`,
    `letter_spacing="${(style.letterSpacingPx ?? 0) * PANGO_UNITS_PER_PIXEL}"`,
  ];
  return readBitmap(
    sharp({
      text: {
        text: `<span ${attributes.join(' ')}>${escapeMarkup(text)}</span>`,
        font: `${family}, ${fontSize}px`,
        fontfile: path,
        width: style.maxWidth,
        align: 'center',
        spacing: LINE_GAP_PX,
        wrap,
        rgba: true,
      },
    }),
  );
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
