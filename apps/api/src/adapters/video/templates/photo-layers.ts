import type { Rectangle } from '../frames/geometry';
import {
  createBackgroundLayer,
  createOverlayLayer,
  createSlideInAnimation,
  type Layer,
} from '../frames/layers';
import type { Resampler } from '../frames/resample';
import { centerBitmap, compositeBitmaps, type Bitmap } from '../graphics/bitmap';
import { renderCaption } from '../graphics/panels';
import { renderPhotoCard, renderTape } from '../graphics/photo-card';
import { hasVisibleText } from '../graphics/text';
import { loadPanAndZoomLayer } from '../photos/pan-and-zoom';
import type { Photo } from '../photos/photo';

const CAPTION_DELAY_SECONDS = 0.15;

/** The photo pans and zooms inside a taped card on `background`. */
export async function loadTapedPhotoLayers(
  photo: Photo,
  viewport: Rectangle,
  background: Bitmap,
  resampler: Resampler,
): Promise<Layer[]> {
  return [
    createBackgroundLayer(await compositeBitmaps(background, [await renderPhotoCard(viewport)])),
    await loadPanAndZoomLayer(photo, viewport, resampler),
    createOverlayLayer(await renderTape(viewport)),
  ];
}

export async function loadCaptionLayers(caption: string, centerY: number): Promise<Layer[]> {
  if (!hasVisibleText(caption)) return [];
  const label = centerBitmap(await renderCaption(caption), centerY);
  return [createOverlayLayer(label, createSlideInAnimation(CAPTION_DELAY_SECONDS))];
}
