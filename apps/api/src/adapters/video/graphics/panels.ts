import { roundToEven, type Rectangle, type Size } from '../frames/geometry';
import type { FigureCard } from '../video-renderer';
import {
  centerBitmap,
  compositeBitmaps,
  formatSvgRect,
  rasterizeSvg,
  type Bitmap,
  type PositionedBitmap,
} from './bitmap';
import { renderText, type TextStyle } from './text';
import { COLORS } from './theme';

const BORDER_WIDTH = 4;
const SHADOW_HEIGHT = 8;

/** Renders an outlined box with stepped corners; its shadow extends below `size`. */
export async function renderPanel(
  size: Size,
  color: string,
  content: PositionedBitmap[],
): Promise<Bitmap> {
  const bounds = { ...size, left: 0, top: 0 };
  const panel = await rasterizeSvg({ ...size, height: size.height + SHADOW_HEIGHT }, [
    formatSteppedRect({ ...bounds, top: SHADOW_HEIGHT }, COLORS.shadow),
    formatSteppedRect(bounds, COLORS.outline),
    formatSteppedRect(insetRectangle(bounds, BORDER_WIDTH, BORDER_WIDTH), color),
  ]);
  return compositeBitmaps(panel, content);
}

export function renderCaption(caption: string): Promise<Bitmap> {
  return renderLabel(caption, {
    font: 'pixel',
    color: COLORS.primary,
    fontSizes: [48, 36],
    maxWidth: 540,
    maxHeight: 140,
  });
}

export function renderSubtitle(subtitle: string): Promise<Bitmap> {
  return renderLabel(subtitle, {
    font: 'body',
    color: COLORS.outline,
    fontSizes: [32, 28],
    maxWidth: 560,
    maxHeight: 80,
  });
}

export const FIGURE_CARD_SIZE: Size = { width: 608, height: 136 };

export async function renderFigureCard(figure: FigureCard, figureIndex: number): Promise<Bitmap> {
  const value = await renderText(figure.value, {
    font: 'pixel',
    color: COLORS.primary,
    fontSizes: [72, 60, 48, 36],
    maxWidth: 232,
    maxHeight: 84,
  });
  const label = await renderText(figure.label, {
    font: 'body',
    color: COLORS.outline,
    fontSizes: [36, 30, 26],
    maxWidth: 304,
    maxHeight: 100,
  });
  const tint = COLORS.figureTints[figureIndex % COLORS.figureTints.length]!;
  const centerY = FIGURE_CARD_SIZE.height / 2;
  return renderPanel(FIGURE_CARD_SIZE, tint, [
    centerBitmap(value, centerY, 140),
    centerBitmap(label, centerY, 428),
  ]);
}

/** Renders one segment per step, with the first `completedCount` filled. */
export function renderProgressBar(
  width: number,
  completedCount: number,
  stepCount: number,
): Promise<Bitmap> {
  const gap = 6;
  const height = 14;
  const pitch = (width + gap) / stepCount;
  const segments = Array.from({ length: stepCount }, (_, index) =>
    formatSvgRect(
      { left: Math.round(index * pitch), top: 0, width: Math.round(pitch - gap), height },
      index < completedCount ? COLORS.primary : COLORS.cardBorder,
    ),
  );
  return rasterizeSvg({ width, height }, segments);
}

async function renderLabel(text: string, style: TextStyle): Promise<Bitmap> {
  const bitmap = await renderText(text, style);
  const size = { width: roundToEven(bitmap.width + 60), height: roundToEven(bitmap.height + 44) };
  return renderPanel(size, COLORS.sheet, [centerBitmap(bitmap, size.height / 2, size.width / 2)]);
}

function insetRectangle(
  { left, top, width, height }: Rectangle,
  insetX: number,
  insetY: number,
): Rectangle {
  return {
    left: left + insetX,
    top: top + insetY,
    width: width - 2 * insetX,
    height: height - 2 * insetY,
  };
}

/** One path of three overlapping rectangles, so that a translucent `color` stays uniform. */
function formatSteppedRect(bounds: Rectangle, color: string): string {
  const subpaths = [0, 1, 2]
    .map((step) => insetRectangle(bounds, step * BORDER_WIDTH, (2 - step) * BORDER_WIDTH))
    .map(({ left, top, width, height }) => `M${left} ${top}h${width}v${height}h${-width}z`);
  return `<path d="${subpaths.join('')}" fill="${color}"/>`;
}
