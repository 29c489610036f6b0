import type { Point } from './bitmap';

/** The integer coordinates of the pixels that a figure covers. */
export type Shape = readonly Point[];

/** Samples `isInside` at the center of every pixel in the bounding box. */
export function rasterizeShape(
  [left, top]: Point,
  [right, bottom]: Point,
  isInside: (x: number, y: number) => boolean,
): Shape {
  const points: Point[] = [];
  for (let y = Math.floor(top); y < bottom; y++) {
    for (let x = Math.floor(left); x < right; x++) {
      if (isInside(x + 0.5, y + 0.5)) points.push([x, y]);
    }
  }
  return points;
}

export function createRect(
  left: number,
  top: number,
  width: number,
  height: number,
  radius = 0,
): Shape {
  return rasterizeShape([left, top], [left + width, top + height], (x, y) => {
    const dx = Math.max(left + radius - x, x - (left + width - radius), 0);
    const dy = Math.max(top + radius - y, y - (top + height - radius), 0);
    return Math.hypot(dx, dy) <= radius;
  });
}

export function createEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  return rasterizeShape(
    [centerX - radiusX, centerY - radiusY],
    [centerX + radiusX, centerY + radiusY],
    (x, y) => Math.hypot((x - centerX) / radiusX, (y - centerY) / radiusY) <= 1,
  );
}

/** Parses a point list in SVG syntax: `x,y x,y`. */
export function parsePoints(pointList: string): Point[] {
  return pointList.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

export function getBounds(points: readonly Point[], padding = 0): [Point, Point] {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [
    [Math.min(...xs) - padding, Math.min(...ys) - padding],
    [Math.max(...xs) + padding, Math.max(...ys) + padding],
  ];
}

/** Fills an SVG point list by the even-odd rule. */
export function createPolygon(pointList: string): Shape {
  const vertices = parsePoints(pointList);
  return rasterizeShape(...getBounds(vertices), (x, y) => {
    const crossings = vertices.filter(([x1, y1], index) => {
      const [x2, y2] = vertices.at(index - 1) ?? [x1, y1];
      return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
    });
    return crossings.length % 2 === 1;
  });
}

export function createHitTest(shape: Shape): (x: number, y: number) => boolean {
  const keys = new Set(shape.map(([x, y]) => `${x},${y}`));
  return (x, y) => keys.has(`${x},${y}`);
}

export function subtractShape(shape: Shape, cutout: Shape): Shape {
  const isInCutout = createHitTest(cutout);
  return shape.filter(([x, y]) => !isInCutout(x, y));
}

export function clipShape(shape: Shape, mask: Shape): Shape {
  const isInMask = createHitTest(mask);
  return shape.filter(([x, y]) => isInMask(x, y));
}

export function translateShape(shape: Shape, dx: number, dy: number): Shape {
  return shape.map(([x, y]) => [x + dx, y + dy]);
}

export function createRing(x: number, y: number, radius: number, thickness: number): Shape {
  return subtractShape(createEllipse(x, y, radius), createEllipse(x, y, radius - thickness));
}

export function getNeighbors([x, y]: Point): Point[] {
  return [
    [x - 1, y],
    [x + 1, y],
    [x, y - 1],
    [x, y + 1],
  ];
}

/** `degrees` runs clockwise from straight up. */
export function projectPoint([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.sin(radians) * distance, y - Math.cos(radians) * distance];
}
