import type { Point } from '../frames/geometry';
import { formatSvgRect, rasterizeSvg, type Bitmap } from './bitmap';
import { ART_PIXEL_SIZE, COLORS } from './theme';

interface Sprite {
  /** One character per pixel; characters that are not in `palette` are transparent. */
  rows: string[];
  palette: Record<string, string>;
}

export const MASCOT: Sprite = {
  palette: {
    o: '#14301C',
    d: '#2F7D32',
    g: '#4AA33C',
    l: '#79C74B',
    h: '#B5E56D',
    K: '#43201A',
    D: '#BD5A31',
    C: '#DE7A42',
    L: '#F09C5E',
    P: '#FFB3A0',
    W: '#FFFFFF',
  },
  rows: [
    '................oooooo..',
    '..............oohhhhllo.',
    '.ooooo.......ohhllllggo.',
    'ohhhhloo....ohlllldlggo.',
    'ohllllllo...ohllddlggdo.',
    'ogldllllgo..olldllggdo..',
    'oggldddlggo.oldlgggddo..',
    '.ogggllddgoogdgggddoo...',
    '..odggggddogdodddoo.....',
    '...oodddddggo.ooo.......',
    '.....oooooogdo..........',
    '..........ogdo..........',
    '..........ogdo..........',
    '...KKKKKKKKKKKKKKKKKK...',
    '..KLLLLLLLLLLLLLLLLCCK..',
    '..KLCCCCCCCCCCCCCCCCDK..',
    '..KCCCCCCCCCCCCCCCDDDK..',
    '...KKKKKKKKKKKKKKKKKK...',
    '....KDDDDDDDDDDDDDDK....',
    '....KLCCCCCCCCCCCCDK....',
    '....KLCWKCCCCCCWKCDK....',
    '....KLCKKCCCCCCKKCDK....',
    '....KLPPCCKCCKCCPPDK....',
    '.....KCCCCCKKCCCCDK.....',
    '.....KLCCCCCCCCCDDK.....',
    '.....KCCCCCCCCDDDDK.....',
    '......KKKKKKKKKKKK......',
  ],
};

export const CLOUD: Sprite = {
  palette: { w: COLORS.white, s: '#DDECF6' },
  rows: [
    '.........wwww...........',
    '.......wwwwwwww.........',
    '......wwwwwwwwww.www....',
    '...wwwwwwwwwwwwwwwwwww..',
    '.wwwwwwwwwwwwwwwwwwwwww.',
    'wwwwwswwwwwwwwwsswwwwwww',
    'swwssssswwwwwsssssswwwss',
    '.ssssssssssssssssssssss.',
  ],
};

export const GRASS_TUFT: Sprite = { palette: { d: '#4E9F4C' }, rows: ['..d..', 'd.d.d', '.ddd.'] };

export function createFlowerSprite(petalColor: string): Sprite {
  return {
    palette: { p: petalColor, c: '#E8A21E', d: '#2F7D32' },
    rows: ['.ppp.', 'ppcpp', '.ppp.', '..d..', 'd.d.d', '.ddd.'],
  };
}

/** Returns SVG elements that draw the sprite with its top left corner at `origin`. */
export function formatSprite(
  { rows, palette }: Sprite,
  origin: Point,
  pixelSize = ART_PIXEL_SIZE,
): string[] {
  return rows.flatMap((row, rowIndex) =>
    [...row].flatMap((character, columnIndex) => {
      const color = palette[character];
      const left = origin.x + columnIndex * pixelSize;
      const top = origin.y + rowIndex * pixelSize;
      return color ? formatSvgRect({ left, top, width: pixelSize, height: pixelSize }, color) : [];
    }),
  );
}

export function renderSprite(sprite: Sprite, pixelSize = ART_PIXEL_SIZE): Promise<Bitmap> {
  const size = {
    width: sprite.rows[0]!.length * pixelSize,
    height: sprite.rows.length * pixelSize,
  };
  return rasterizeSvg(size, formatSprite(sprite, { x: 0, y: 0 }, pixelSize));
}
