import sharp from 'sharp';
import type { Bitmap } from './raster/bitmap';

const DEFAULT_SCALE = 6;

export class PngFile {
  /** `path` is relative to the repository root. */
  constructor(
    readonly path: string,
    readonly bitmap: Bitmap,
    readonly outputWidth = bitmap.width * DEFAULT_SCALE,
  ) {}

  /** Upscales by nearest neighbor, because phones scale bilinearly and would blur the pixels. */
  toBuffer(): Promise<Buffer> {
    const { width, height } = this.bitmap;
    return sharp(this.bitmap.toRgba(), { raw: { width, height, channels: 4 } })
      .resize({ width: this.outputWidth, kernel: 'nearest' })
      .png({ palette: true, dither: 0, compressionLevel: 9 })
      .toBuffer();
  }
}
