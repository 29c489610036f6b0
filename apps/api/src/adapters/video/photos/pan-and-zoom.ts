import sharp from 'sharp';
import { clamp } from '../../../lib/clamp';
import { interpolate, type Point, type Rectangle, type Size } from '../frames/geometry';
import type { Layer } from '../frames/layers';
import type { Resampler } from '../frames/resample';
import { convertToYuv } from '../frames/yuv-image';
import { readBitmap } from '../graphics/bitmap';
import type { Photo } from './photo';

const END_ZOOM = 1.15;
/** Bounds the memory for a panorama: what lies beyond this many viewports is cropped. */
const MAX_VIEWPORTS_PER_AXIS = 2;

/** Scales the photo once, so that the last frame maps its pixels 1:1 onto `viewport`. */
export async function loadPanAndZoomLayer(
  photo: Photo,
  viewport: Rectangle,
  resampler: Resampler,
): Promise<Layer> {
  const coverWidth = END_ZOOM * Math.max(viewport.width, viewport.height * photo.aspectRatio);
  const size = {
    width: Math.round(Math.min(coverWidth, MAX_VIEWPORTS_PER_AXIS * viewport.width)),
    height: Math.round(
      Math.min(coverWidth / photo.aspectRatio, MAX_VIEWPORTS_PER_AXIS * viewport.height),
    ),
  };
  resampler.setImage(convertToYuv(await readBitmap(sharp(photo.jpeg).resize(size))));
  return (frame, { progress }) =>
    resampler.drawCrop(computeCrop(size, viewport, photo.subject, progress), frame, viewport);
}

/** Moves from a wide crop halfway between the center and `subject` to a close crop on `subject`. */
export function computeCrop(
  image: Size,
  viewport: Size,
  subject: Point,
  progress: number,
): Rectangle {
  const startCenter = { x: (0.5 + subject.x) / 2, y: (0.5 + subject.y) / 2 };
  const start = centerCrop(image, viewport, END_ZOOM, startCenter);
  const end = centerCrop(image, viewport, 1, subject);
  // Fastest just after the cut, which accents the beat, and still moving at the end.
  const easedProgress = progress * (1.4 - 0.4 * progress);
  return {
    left: interpolate(start.left, end.left, easedProgress),
    top: interpolate(start.top, end.top, easedProgress),
    width: interpolate(start.width, end.width, easedProgress),
    height: interpolate(start.height, end.height, easedProgress),
  };
}

function centerCrop(image: Size, viewport: Size, scale: number, center: Point): Rectangle {
  const width = Math.min(viewport.width * scale, image.width);
  const height = Math.min(viewport.height * scale, image.height);
  return {
    left: clamp(center.x * image.width - width / 2, 0, image.width - width),
    top: clamp(center.y * image.height - height / 2, 0, image.height - height),
    width,
    height,
  };
}
