import { clamp } from '../../../lib/clamp';
import { BEATS_PER_BAR } from '../../music/moods';
import { createBackgroundLayer, createOverlayLayer, type Animation } from '../frames/layers';
import type { Scene } from '../frames/timeline';
import { renderMeadow } from '../graphics/backgrounds';
import { centerBitmap, compositeBitmaps, type Bitmap } from '../graphics/bitmap';
import { renderHeading } from '../graphics/heading';
import { renderPanel, renderProgressBar } from '../graphics/panels';
import { fitViewport, renderPhotoCard } from '../graphics/photo-card';
import { hasVisibleText, renderText } from '../graphics/text';
import { COLORS } from '../graphics/theme';
import type { Photo } from '../photos/photo';
import { computeMedian, renderStabilizedPhoto, stabilizePhotos } from '../photos/stabilization';

const MAX_VIEWPORT_SIZE = { width: 624, height: 744 };
const VIEWPORT_CENTER_Y = 600;
const HEADING_BOX = { fontSizes: [60, 48, 36], maxWidth: 640, maxHeight: 140 };
const HEADING_OFFSET_ABOVE_VIEWPORT = 108;
const COUNTER_SIZE = { width: 560, height: 148 };
const COUNTER_CONTENT_WIDTH = 496;
const COUNTER_OFFSET_BELOW_VIEWPORT = 124;
/** A longer series changes photo on every beat instead of every second beat. */
const MAX_SLOW_PHOTO_COUNT = 12;

const FADE_OUT: Animation = ({ beats }) => ({ opacity: 1 - 2 * beats });

/** The photos crossfade in one fixed viewport, above a counter that shows their captions. */
export async function createTimelapseScenes(photos: Photo[], title: string): Promise<Scene[]> {
  const aspectRatio = clamp(computeMedian(photos.map((photo) => photo.aspectRatio)), 0.8, 4 / 3);
  const viewport = fitViewport(aspectRatio, MAX_VIEWPORT_SIZE, VIEWPORT_CENTER_Y);
  const counterCenterY = viewport.top + viewport.height + COUNTER_OFFSET_BELOW_VIEWPORT;
  const heading = await renderHeading(title, HEADING_BOX);
  const background = await compositeBitmaps(await renderMeadow(), [
    centerBitmap(heading, viewport.top - HEADING_OFFSET_ABOVE_VIEWPORT),
    await renderPhotoCard(viewport),
  ]);
  const series = await stabilizePhotos(photos, viewport);
  const renderPhoto = async (index: number) => ({
    ...viewport,
    bitmap: await renderStabilizedPhoto(series[index]!, viewport),
  });

  return photos.map(({ caption }, index) => ({
    beatCount: countBeats(index, photos.length),
    transition: index === 0 ? 'tileWipe' : 'cut',
    async loadLayers() {
      const counter = await renderCounter(caption, index + 1, photos.length);
      const content = [await renderPhoto(index), centerBitmap(counter, counterCenterY)];
      const layers = [createBackgroundLayer(await compositeBitmaps(background, content))];
      if (index > 0) layers.push(createOverlayLayer(await renderPhoto(index - 1), FADE_OUT));
      return layers;
    },
  }));
}

/** The last photo stays for at least 3 beats, and until the end of a bar. */
function countBeats(photoIndex: number, photoCount: number): number {
  const beatsPerPhoto = photoCount <= MAX_SLOW_PHOTO_COUNT ? 2 : 1;
  if (photoIndex < photoCount - 1) return beatsPerPhoto;
  const startBeat = photoIndex * beatsPerPhoto;
  return Math.ceil((startBeat + 3) / BEATS_PER_BAR) * BEATS_PER_BAR - startBeat;
}

async function renderCounter(
  caption: string,
  photoNumber: number,
  photoCount: number,
): Promise<Bitmap> {
  const text = hasVisibleText(caption) ? caption : `${photoNumber} / ${photoCount}`;
  const date = await renderText(text, {
    font: 'pixel',
    color: COLORS.primary,
    fontSizes: [48, 36, 24],
    maxWidth: COUNTER_CONTENT_WIDTH,
    maxHeight: 66,
  });
  const progressBar = await renderProgressBar(COUNTER_CONTENT_WIDTH, photoNumber, photoCount);
  const centerX = COUNTER_SIZE.width / 2;
  return renderPanel(COUNTER_SIZE, COLORS.sheet, [
    // Top alignment keeps the baseline still between dates with and without descenders.
    { ...centerBitmap(date, 0, centerX), top: 32 },
    centerBitmap(progressBar, 114, centerX),
  ]);
}
