import { BEATS_PER_BAR } from '../../music/moods';
import { FRAME } from '../frames/geometry';
import type { Layer } from '../frames/layers';
import type { Resampler } from '../frames/resample';
import type { Scene } from '../frames/timeline';
import { renderBlurredPhoto } from '../graphics/backgrounds';
import { fitViewport } from '../graphics/photo-card';
import { loadPanAndZoomLayer } from '../photos/pan-and-zoom';
import type { Photo } from '../photos/photo';
import { loadCaptionLayers, loadTapedPhotoLayers } from './photo-layers';

/** A wider photo would lose over a third of its width by filling the frame. */
const MAX_FULL_FRAME_ASPECT_RATIO = 0.85;
const MAX_VIEWPORT_SIZE = { width: 624, height: 640 };
const VIEWPORT_CENTER_Y = 580;
/** Above the area that social apps cover with their own controls. */
const CAPTION_CENTER_Y = 1010;

/** One bar per photo: portraits fill the frame, and other photos get a card. */
export function createReelScenes(photos: Photo[]): Scene[] {
  return photos.map((photo, index) => ({
    beatCount: BEATS_PER_BAR,
    transition: index === 0 ? 'tileWipe' : 'cut',
    loadLayers: async (resampler) => [
      ...(await loadPhotoLayers(photo, resampler)),
      ...(await loadCaptionLayers(photo.caption, CAPTION_CENTER_Y)),
    ],
  }));
}

async function loadPhotoLayers(photo: Photo, resampler: Resampler): Promise<Layer[]> {
  if (photo.aspectRatio <= MAX_FULL_FRAME_ASPECT_RATIO) {
    return [await loadPanAndZoomLayer(photo, FRAME, resampler)];
  }
  const viewport = fitViewport(photo.aspectRatio, MAX_VIEWPORT_SIZE, VIEWPORT_CENTER_Y);
  return loadTapedPhotoLayers(photo, viewport, await renderBlurredPhoto(photo.jpeg), resampler);
}
