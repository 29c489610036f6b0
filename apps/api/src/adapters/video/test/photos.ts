import sharp from 'sharp';

export const PORTRAIT = { width: 768, height: 1024 };
export const LANDSCAPE = { width: 1024, height: 576 };

/** Returns a JPEG of one color with the SVG `shapes` on it. */
export function createJpeg(
  { width, height }: typeof PORTRAIT,
  color: string,
  shapes = '',
): Promise<Buffer> {
  const background = `<rect width="100%" height="100%" fill="${color}"/>`;
  const svg = `<svg width="${width}" height="${height}">${background}${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
