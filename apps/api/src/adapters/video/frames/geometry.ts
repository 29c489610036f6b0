export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

export const FRAME: Rectangle = { left: 0, top: 0, width: 720, height: 1280 };
export const FRAME_RATE = 30;

export function interpolate(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** Chroma planes have half the resolution, so viewports lie on even coordinates. */
export function roundToEven(value: number): number {
  return 2 * Math.round(value / 2);
}
