import sharp, { type Sharp } from 'sharp';
import type { SpeciesDetection } from './recognizer';

export type Region = SpeciesDetection['region'];

export interface RgbImage {
  /** Interleaved 8-bit RGB in row-major order. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** One encoder input derived from a photo. */
export interface View {
  /** Side length of the center crop, as a fraction of the photo's. */
  cropFraction: number;
  shortEdge: number;
  isMirrored: boolean;
}

/** The heads are trained on the mean features of these views; a change requires retraining. */
export const PHOTO_VIEWS = {
  full: { cropFraction: 1, shortEdge: 288, isMirrored: false },
  center: { cropFraction: 0.7, shortEdge: 288, isMirrored: true },
  coarse: { cropFraction: 1, shortEdge: 192, isMirrored: true },
  detail: { cropFraction: 0.5, shortEdge: 224, isMirrored: false },
} satisfies Record<string, View>;

export const TILE_VIEW: View = { cropFraction: 1, shortEdge: 288, isMirrored: false };

export const FULL_REGION: Region = { left: 0, top: 0, width: 1, height: 1 };

const TRAINING_SHORT_EDGE = 256;
const MAX_ASPECT_RATIO = 1.5;
const ENCODER_STRIDE = 32;

export async function decodeImage(encodedImage: Buffer): Promise<RgbImage> {
  return renderImage(sharp(encodedImage).flatten({ background: 'white' }).toColorspace('srgb'));
}

export async function decodePhoto(encodedImage: Buffer): Promise<RgbImage> {
  return normalizeRegion(await decodeImage(encodedImage), FULL_REGION);
}

/**
 * Reduces `region` to the format of the training photos (a 256 px short edge, center-cropped to
 * at most 384 px), so that the encoder sees the same level of detail at any upload size.
 */
export function normalizeRegion(image: RgbImage, region: Region): Promise<RgbImage> {
  const bounds = getPixelBounds(image, region);
  const size = getScaledSize(bounds, TRAINING_SHORT_EDGE, 1);
  return renderImage(
    createPipeline(image)
      .extract(bounds)
      .resize({ ...size, fit: 'cover' }),
  );
}

/** `photo` is a result of `normalizeRegion`. */
export function renderView(photo: RgbImage, view: View): Promise<RgbImage> {
  const margin = (1 - view.cropFraction) / 2;
  const region = { left: margin, top: margin, width: view.cropFraction, height: view.cropFraction };
  const size = getScaledSize(photo, view.shortEdge, ENCODER_STRIDE);
  return renderImage(
    createPipeline(photo)
      .extract(getPixelBounds(photo, region))
      .resize({ ...size, fit: 'fill' })
      .flop(view.isMirrored),
  );
}

function getPixelBounds(image: RgbImage, region: Region): Region {
  return {
    left: Math.floor(region.left * image.width),
    top: Math.floor(region.top * image.height),
    width: Math.max(1, Math.floor(region.width * image.width)),
    height: Math.max(1, Math.floor(region.height * image.height)),
  };
}

function getScaledSize(size: { width: number; height: number }, shortEdge: number, step: number) {
  const scale = shortEdge / Math.min(size.width, size.height);
  const scaleEdge = (length: number) =>
    Math.round(Math.min(length * scale, shortEdge * MAX_ASPECT_RATIO) / step) * step;
  return { width: scaleEdge(size.width), height: scaleEdge(size.height) };
}

function createPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

async function renderImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
