import type { Color } from './bitmap';

/** Interpolates two opaque colors; a `ratio` of 0 returns `from`. */
export function mixColors(from: Color, to: Color, ratio: number): Color {
  const channels = [1, 3, 5].map((index) => {
    const parseChannel = (color: Color) => parseInt(color.slice(index, index + 2), 16);
    return Math.round(parseChannel(from) * (1 - ratio) + parseChannel(to) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
