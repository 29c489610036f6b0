import sharp, { type Sharp } from 'sharp';
import type { SpeciesDetection } from './recognizer';

export type Region = SpeciesDetection['region'];

export interface RgbImage {
  /** Interleaved 8-bit RGB in row-major order. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A square model input, cut from the center of a photo or of a region of it. */
export interface View {
  /** Side length of the crop, as a fraction of the region's short edge. */
  cropFraction: number;
  /** Side length of the result in pixels. */
  size: number;
  isMirrored: boolean;
}

/** The heads are trained on the mean features of these views; a change requires retraining. */
export const PHOTO_VIEWS: View[] = [
  { cropFraction: 1, size: 256, isMirrored: false },
  { cropFraction: 0.6, size: 224, isMirrored: true },
];

export const FULL_REGION: Region = { left: 0, top: 0, width: 1, height: 1 };

export async function decodeImage(encodedImage: Buffer): Promise<RgbImage> {
  return renderImage(
    sharp(encodedImage).autoOrient().flatten({ background: 'white' }).toColorspace('srgb'),
  );
}

export function renderView(image: RgbImage, view: View, region = FULL_REGION): Promise<RgbImage> {
  const { pixels, width, height } = image;
  const shortEdge = Math.min(region.width * width, region.height * height);
  const edge = Math.max(1, Math.floor(view.cropFraction * shortEdge));
  const getOffset = (center: number) => Math.max(0, Math.floor(center - edge / 2));
  return renderImage(
    sharp(pixels, { raw: { width, height, channels: 3 } })
      .extract({
        left: getOffset((region.left + region.width / 2) * width),
        top: getOffset((region.top + region.height / 2) * height),
        width: edge,
        height: edge,
      })
      .resize(view.size, view.size)
      .flop(view.isMirrored),
  );
}

export function renderViews(image: RgbImage, views: View[], region?: Region): Promise<RgbImage[]> {
  return Promise.all(views.map((view) => renderView(image, view, region)));
}

async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
