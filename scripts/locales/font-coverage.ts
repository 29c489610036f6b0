import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as harfbuzz from 'harfbuzzjs';
import { ROOT_DIRECTORY, type Locale } from './locale-files';

/** The server's fonts are the same subsets in another format. */
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/assets/fonts');

const fonts = readdirSync(FONT_DIRECTORY)
  .filter((name) => name.endsWith('.ttf'))
  .map((name) => {
    const face = new harfbuzz.Face(
      new harfbuzz.Blob(readFileSync(path.join(FONT_DIRECTORY, name))),
    );
    return { name, characters: new Set(String.fromCodePoint(...face.collectUnicodes())) };
  });

export function checkFontCoverage(texts: Locale): string[] {
  return Object.entries(texts).flatMap(([key, text]) =>
    [...new Set(text.replaceAll('\n', ''))].flatMap((character) => {
      const font = fonts.find(({ characters }) => !characters.has(character));
      return font
        ? `${key}: ${font.name} lacks "${character}" (${formatCodePoint(character)})`
        : [];
    }),
  );
}

function formatCodePoint(character: string): string {
  return `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;
}
