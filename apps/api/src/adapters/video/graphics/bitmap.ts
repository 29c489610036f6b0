import sharp, { type Sharp } from 'sharp';
import { FRAME, roundToEven, type Rectangle, type Size } from '../frames/geometry';

/** 8-bit RGBA, not premultiplied. */
export interface Bitmap extends Size {
  pixels: Buffer;
}

export interface PositionedBitmap {
  bitmap: Bitmap;
  left: number;
  top: number;
}

export async function readBitmap(pipeline: Sharp): Promise<Bitmap> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export function createTransparentBitmap({ width, height }: Size): Bitmap {
  return { pixels: Buffer.alloc(width * height * 4), width, height };
}

export function compositeBitmaps(base: Bitmap, overlays: PositionedBitmap[]): Promise<Bitmap> {
  const inputs = overlays.map(({ bitmap: { pixels, width, height }, left, top }) => ({
    input: pixels,
    raw: { width, height, channels: 4 as const },
    left,
    top,
  }));
  return readBitmap(openBitmap(base).composite(inputs));
}

export function centerBitmap(
  bitmap: Bitmap,
  centerY: number,
  centerX = FRAME.width / 2,
): PositionedBitmap {
  return {
    bitmap,
    left: roundToEven(centerX - bitmap.width / 2),
    top: roundToEven(centerY - bitmap.height / 2),
  };
}

/** `elements` is trusted SVG markup. Storyboard text goes through `renderText` instead. */
export function rasterizeSvg({ width, height }: Size, elements: string[]): Promise<Bitmap> {
  const attributes = `width="${width}" height="${height}" shape-rendering="crispEdges"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${elements.join('')}</svg>`;
  return readBitmap(sharp(Buffer.from(svg)));
}

export function formatSvgRect({ left, top, width, height }: Rectangle, color: string): string {
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${color}"/>`;
}
