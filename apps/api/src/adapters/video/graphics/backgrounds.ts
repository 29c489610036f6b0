import sharp from 'sharp';
import { FRAME } from '../frames/geometry';
import { formatSvgRect, openBitmap, rasterizeSvg, readBitmap, type Bitmap } from './bitmap';
import { createFlowerSprite, formatSprite, GRASS_TUFT } from './sprites';
import { ART_PIXEL_SIZE, COLORS } from './theme';

const COLUMN_COUNT = FRAME.width / ART_PIXEL_SIZE;
const SKY_BAND_ROWS = 26;
const HORIZON_ROW = 120;
const GRASS_BAND_ROWS = 14;
const PAGE_GRID_SIZE = 48;

export function renderMeadow(): Promise<Bitmap> {
  const sky = COLORS.skyBands.map((color, index) =>
    formatDitheredBand(index * SKY_BAND_ROWS, color),
  );
  const grass = COLORS.grassBands.map((color, index) =>
    formatHill(HORIZON_ROW + index * GRASS_BAND_ROWS, 2, color),
  );
  return rasterizeSvg(FRAME, [
    ...sky.flat(),
    formatHill(HORIZON_ROW - 8, 5, COLORS.distantHill),
    ...grass,
    ...[125, 137, 149].flatMap(formatFlowerRow),
  ]);
}

/** Renders squared notebook paper with grass along its bottom edge. */
export function renderScrapbookPage(): Promise<Bitmap> {
  const gridLines = [];
  for (let offset = PAGE_GRID_SIZE / 2; offset < FRAME.height; offset += PAGE_GRID_SIZE) {
    gridLines.push(formatSvgRect({ ...FRAME, top: offset, height: 2 }, COLORS.cardBorder));
    gridLines.push(formatSvgRect({ ...FRAME, left: offset, width: 2 }, COLORS.cardBorder));
  }
  return rasterizeSvg(FRAME, [
    formatSvgRect(FRAME, COLORS.page),
    ...gridLines,
    formatHill(146, 2, COLORS.grassBands[0]),
    formatHill(155, 2, COLORS.grassBands[1]),
    ...formatFlowerRow(148),
  ]);
}

export async function renderBlurredPhoto(jpeg: Buffer): Promise<Bitmap> {
  // Blurring a thumbnail and enlarging it costs far less than a wide blur at full size.
  const thumbnail = sharp(jpeg)
    .resize(FRAME.width / 8, FRAME.height / 8)
    .blur(5)
    .modulate({ brightness: 0.9, saturation: 1.15 });
  return readBitmap(
    openBitmap(await readBitmap(thumbnail)).resize(FRAME.width, FRAME.height, { kernel: 'linear' }),
  );
}

/** Fills the frame from `topRow` down, with a checkered upper edge. */
function formatDitheredBand(topRow: number, color: string): string[] {
  const rows = ['x...', '..x.', '.x.x', 'x.x.'].map((pattern) => ''.padEnd(COLUMN_COUNT, pattern));
  const origin = { x: 0, y: (topRow - rows.length) * ART_PIXEL_SIZE };
  return [
    ...formatSprite({ rows, palette: { x: color } }, origin),
    formatSvgRect({ ...FRAME, top: topRow * ART_PIXEL_SIZE }, color),
  ];
}

/** Fills the frame below a stepped sine wave around `centerRow`, which also sets its phase. */
function formatHill(centerRow: number, amplitudeRows: number, color: string): string {
  const steps = Array.from({ length: COLUMN_COUNT }, (_, column) => {
    const row = centerRow + Math.round(amplitudeRows * Math.sin(column / 11 + centerRow));
    return `V${row * ART_PIXEL_SIZE}h${ART_PIXEL_SIZE}`;
  });
  return `<path d="M0 ${FRAME.height}${steps.join('')}V${FRAME.height}z" fill="${color}"/>`;
}

/** Alternates flowers and grass; the modular offsets scatter them deterministically. */
function formatFlowerRow(topRow: number): string[] {
  return Array.from({ length: 7 }, (_, index) => {
    const seed = topRow + index * index;
    const petalColor = COLORS.petals[(topRow + index) % COLORS.petals.length]!;
    const sprite = (index + (topRow % 5)) % 2 === 0 ? createFlowerSprite(petalColor) : GRASS_TUFT;
    const column = index * 13 + (seed % 7);
    const row = topRow + (seed % 5);
    return formatSprite(sprite, { x: column * ART_PIXEL_SIZE, y: row * ART_PIXEL_SIZE });
  }).flat();
}
