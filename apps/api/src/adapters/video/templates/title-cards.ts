import sharp from 'sharp';
import { BEATS_PER_BAR } from '../../music/moods';
import {
  createBackgroundLayer,
  createOverlayLayer,
  type Animation,
  type Layer,
} from '../frames/layers';
import type { Scene } from '../frames/timeline';
import { renderMeadow } from '../graphics/backgrounds';
import {
  centerBitmap,
  compositeBitmaps,
  readBitmap,
  type Bitmap,
  type PositionedBitmap,
} from '../graphics/bitmap';
import { renderHeading } from '../graphics/heading';
import { renderSubtitle } from '../graphics/panels';
import { renderPhotoCard, renderTape } from '../graphics/photo-card';
import { CLOUD, MASCOT, renderSprite } from '../graphics/sprites';
import { hasVisibleText } from '../graphics/text';
import { ART_PIXEL_SIZE } from '../graphics/theme';
import type { Photo } from '../photos/photo';
import type { Storyboard } from '../video-renderer';

const PRODUCT_NAME = 'Plotling';
const TITLE_BOX = { fontSizes: [96, 72, 60, 48, 36], maxWidth: 620, maxHeight: 230 };
const TITLE_CENTER_Y = 270;
const SUBTITLE_GAP = 22;
const COVER_VIEWPORT = { left: 120, top: 560, width: 480, height: 480 };

/** Lands on every beat, and moves in whole art pixels. */
const BOUNCE: Animation = ({ beats }) => ({
  offsetY: -ART_PIXEL_SIZE * Math.round(3 * Math.abs(Math.sin(Math.PI * beats))),
});

/** The card is complete from its first frame, which messengers show as the thumbnail. */
export async function createTitleCard(
  { title, subtitle = '' }: Storyboard,
  coverPhoto: Photo,
): Promise<{ scene: Scene; poster: Bitmap }> {
  const { width, height } = COVER_VIEWPORT;
  const cover = await readBitmap(
    sharp(coverPhoto.jpeg).resize(width, height, { position: 'attention' }),
  );
  const background = await renderCardBackground([
    await renderPhotoCard(COVER_VIEWPORT),
    { ...COVER_VIEWPORT, bitmap: cover },
    await renderTape(COVER_VIEWPORT),
    ...(await renderTitleBlock(title, subtitle)),
  ]);
  const mascot = { bitmap: await renderSprite(MASCOT), left: 496, top: 928 };
  return {
    poster: await compositeBitmaps(background, [mascot]),
    scene: {
      beatCount: BEATS_PER_BAR,
      transition: 'cut',
      loadLayers: async () => createCardLayers(background, mascot),
    },
  };
}

export function createEndScene(): Scene {
  return {
    beatCount: BEATS_PER_BAR,
    transition: 'tileWipe',
    async loadLayers() {
      const wordmark = centerBitmap(await renderHeading(PRODUCT_NAME, TITLE_BOX), 560);
      const mascot = centerBitmap(await renderSprite(MASCOT, 14), 880);
      return createCardLayers(await renderCardBackground([wordmark]), mascot);
    },
  };
}

async function renderTitleBlock(title: string, subtitle: string): Promise<PositionedBitmap[]> {
  const heading = await renderHeading(title, TITLE_BOX);
  if (!hasVisibleText(subtitle)) return [centerBitmap(heading, TITLE_CENTER_Y + 50)];
  const label = await renderSubtitle(subtitle);
  const labelCenterY = TITLE_CENTER_Y + (heading.height + label.height) / 2 + SUBTITLE_GAP;
  return [centerBitmap(heading, TITLE_CENTER_Y), centerBitmap(label, labelCenterY)];
}

async function renderCardBackground(content: PositionedBitmap[]): Promise<Bitmap> {
  const cloud = await renderSprite(CLOUD);
  return compositeBitmaps(await renderMeadow(), [
    { bitmap: cloud, left: 40, top: 72 },
    { bitmap: cloud, left: 472, top: 32 },
    { bitmap: cloud, left: 584, top: 640 },
    { bitmap: cloud, left: -64, top: 736 },
    ...content,
  ]);
}

function createCardLayers(background: Bitmap, mascot: PositionedBitmap): Layer[] {
  return [createBackgroundLayer(background), createOverlayLayer(mascot, BOUNCE)];
}
