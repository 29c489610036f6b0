import { clamp } from '../../../lib/clamp';
import { FRAME, roundToEven, type Rectangle, type Size } from '../frames/geometry';
import { rasterizeSvg, type PositionedBitmap } from './bitmap';
import { renderPanel } from './panels';
import { COLORS } from './theme';

const CARD_PADDING = 20;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 2.4;

/** Returns the largest centered viewport within `maxSize`; extreme ratios are cropped. */
export function fitViewport(aspectRatio: number, maxSize: Size, centerY: number): Rectangle {
  const ratio = clamp(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const width = roundToEven(Math.min(maxSize.width, maxSize.height * ratio));
  const height = roundToEven(width / ratio);
  return {
    left: roundToEven((FRAME.width - width) / 2),
    top: roundToEven(centerY - height / 2),
    width,
    height,
  };
}

/** Renders the white card that lies behind `viewport`. */
export async function renderPhotoCard({
  left,
  top,
  width,
  height,
}: Rectangle): Promise<PositionedBitmap> {
  const size = { width: width + 2 * CARD_PADDING, height: height + 2 * CARD_PADDING };
  const bitmap = await renderPanel(size, COLORS.white, []);
  return { bitmap, left: left - CARD_PADDING, top: top - CARD_PADDING };
}

/** Renders the strip of tape across the top left corner of `viewport`. */
export async function renderTape({ left, top }: Rectangle): Promise<PositionedBitmap> {
  const outline = 'M-76 -22h152l-6 11l6 11l-6 11l6 11h-152l6 -11l-6 -11l6 -11z';
  const transform = 'translate(80 72) rotate(-36)';
  const bitmap = await rasterizeSvg({ width: 160, height: 144 }, [
    `<path d="${outline}" transform="${transform}" fill="${COLORS.tape}" opacity="0.95"
      stroke="${COLORS.shadow}" stroke-width="2" shape-rendering="auto"/>`,
  ]);
  return { bitmap, left: left - 56, top: top - 66 };
}
