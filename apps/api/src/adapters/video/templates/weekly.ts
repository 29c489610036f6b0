import { BEATS_PER_BAR } from '../../music/moods';
import {
  createBackgroundLayer,
  createOverlayLayer,
  createSlideInAnimation,
  type Layer,
} from '../frames/layers';
import type { Resampler } from '../frames/resample';
import type { Scene } from '../frames/timeline';
import { renderMeadow, renderScrapbookPage } from '../graphics/backgrounds';
import { centerBitmap, compositeBitmaps, type Bitmap } from '../graphics/bitmap';
import { renderHeading } from '../graphics/heading';
import { FIGURE_CARD_SIZE, renderFigureCard } from '../graphics/panels';
import { fitViewport } from '../graphics/photo-card';
import type { Photo } from '../photos/photo';
import type { FigureCard } from '../video-renderer';
import { loadCaptionLayers, loadTapedPhotoLayers } from './photo-layers';

const MAX_VIEWPORT_SIZE = { width: 568, height: 660 };
const VIEWPORT_CENTER_Y = 690;
const FIGURE_OFFSET_ABOVE_VIEWPORT = 140;
const CAPTION_OFFSET_BELOW_VIEWPORT = 36;
const SUMMARY_HEADING_BOX = { fontSizes: [60, 48, 36], maxWidth: 620, maxHeight: 140 };
const SUMMARY_CENTER_Y = 600;
const SUMMARY_ROW_HEIGHT = FIGURE_CARD_SIZE.height + 22;
const SUMMARY_STAGGER_SECONDS = 0.3;

/** Scrapbook pages with the figures spread over them, then a summary of all figures. */
export async function createWeeklyScenes(
  photos: Photo[],
  title: string,
  figures: FigureCard[],
): Promise<Scene[]> {
  const page = await renderScrapbookPage();
  const cards = await Promise.all(figures.map(renderFigureCard));
  const selectCard = (photoIndex: number) =>
    cards[Math.floor((photoIndex * cards.length) / photos.length)];

  const scenes = photos.map((photo, index): Scene => ({
    beatCount: BEATS_PER_BAR,
    transition: index === 0 ? 'tileWipe' : 'cut',
    loadLayers: (resampler) => loadPageLayers(page, photo, resampler, selectCard(index)),
  }));
  if (cards.length > 0) {
    scenes.push({
      beatCount: 2 * BEATS_PER_BAR,
      transition: 'tileWipe',
      loadLayers: () => loadSummaryLayers(title, cards),
    });
  }
  return scenes;
}

async function loadPageLayers(
  page: Bitmap,
  photo: Photo,
  resampler: Resampler,
  card?: Bitmap,
): Promise<Layer[]> {
  const centerY = card ? VIEWPORT_CENTER_Y : VIEWPORT_CENTER_Y - FIGURE_CARD_SIZE.height;
  const viewport = fitViewport(photo.aspectRatio, MAX_VIEWPORT_SIZE, centerY);
  const captionCenterY = viewport.top + viewport.height + CAPTION_OFFSET_BELOW_VIEWPORT;
  const layers = [
    ...(await loadTapedPhotoLayers(photo, viewport, page, resampler)),
    ...(await loadCaptionLayers(photo.caption, captionCenterY)),
  ];
  if (card) {
    const overlay = centerBitmap(card, viewport.top - FIGURE_OFFSET_ABOVE_VIEWPORT);
    layers.push(createOverlayLayer(overlay, createSlideInAnimation(0)));
  }
  return layers;
}

/** The heading is the first row of a vertically centered column. */
async function loadSummaryLayers(title: string, cards: Bitmap[]): Promise<Layer[]> {
  const firstRowCenterY = SUMMARY_CENTER_Y - (cards.length * SUMMARY_ROW_HEIGHT) / 2;
  const heading = centerBitmap(await renderHeading(title, SUMMARY_HEADING_BOX), firstRowCenterY);
  const cardLayers = cards.map((card, index) =>
    createOverlayLayer(
      centerBitmap(card, firstRowCenterY + (index + 1) * SUMMARY_ROW_HEIGHT),
      createSlideInAnimation((index + 1) * SUMMARY_STAGGER_SECONDS),
    ),
  );
  return [
    createBackgroundLayer(await compositeBitmaps(await renderMeadow(), [heading])),
    ...cardLayers,
  ];
}
