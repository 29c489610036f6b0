import { clamp } from '../../../lib/clamp';
import type { Bitmap, PositionedBitmap } from '../graphics/bitmap';
import type { Point } from './geometry';
import { convertToYuv, extractAlphaMask, type Plane, type YuvImage } from './yuv-image';

export interface SceneTime {
  seconds: number;
  beats: number;
  /** From 0 at the scene's start to 1 at its end. */
  progress: number;
}

/** Draws one element of a scene onto `frame`. */
export type Layer = (frame: YuvImage, time: SceneTime) => void;

export type Animation = (time: SceneTime) => {
  offsetX?: number;
  offsetY?: number;
  opacity?: number;
};

/** `bitmap` is opaque and has the frame's size. */
export function createBackgroundLayer(bitmap: Bitmap): Layer {
  const { bytes } = convertToYuv(bitmap);
  return (frame) => frame.bytes.set(bytes);
}

export function createOverlayLayer(
  { bitmap, left, top }: PositionedBitmap,
  animation?: Animation,
): Layer {
  const image = convertToYuv(bitmap);
  const mask = extractAlphaMask(bitmap);
  return (frame, time) => {
    const { offsetX = 0, offsetY = 0, opacity = 1 } = animation?.(time) ?? {};
    if (opacity <= 0) return;
    frame.planes.forEach((plane, planeIndex) => {
      const origin = {
        x: Math.round((left + offsetX) * plane.scale),
        y: Math.round((top + offsetY) * plane.scale),
      };
      blendPlane(plane, image.planes[planeIndex]!, mask.planes[planeIndex]!, origin, opacity);
    });
  };
}

const SLIDE_IN_SECONDS = 0.26;
const SLIDE_IN_DISTANCE = 40;

export function createSlideInAnimation(delaySeconds: number): Animation {
  return ({ seconds }) => {
    const remaining = (1 - clamp((seconds - delaySeconds) / SLIDE_IN_SECONDS, 0, 1)) ** 3;
    return { offsetY: SLIDE_IN_DISTANCE * remaining, opacity: 1 - remaining };
  };
}

function blendPlane(
  target: Plane,
  source: Plane,
  mask: Plane,
  origin: Point,
  opacity: number,
): void {
  const startX = Math.max(0, -origin.x);
  const endX = Math.min(source.width, target.width - origin.x);
  const endY = Math.min(source.height, target.height - origin.y);
  if (endX <= startX) return;
  for (let y = Math.max(0, -origin.y); y < endY; y++) {
    const sourceOffset = y * source.width;
    blendRow(
      target.samples.subarray((origin.y + y) * target.width + origin.x + startX),
      source.samples.subarray(sourceOffset + startX, sourceOffset + endX),
      mask.samples.subarray(sourceOffset + startX),
      opacity,
    );
  }
}

function blendRow(target: Uint8Array, source: Uint8Array, mask: Uint8Array, opacity: number): void {
  const alphaScale = opacity / 255;
  for (let index = 0; index < source.length; index++) {
    target[index]! += (source[index]! - target[index]!) * (mask[index]! * alphaScale) + 0.5;
  }
}
