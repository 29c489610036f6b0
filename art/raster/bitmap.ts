/** `#rrggbb` or `#rrggbbaa`. */
export type Color = `#${string}`;
export type Point = readonly [x: number, y: number];

/** A pixel grid with its origin at the top left. An unset pixel is transparent. */
export class Bitmap {
  private readonly pixels: (Color | undefined)[];

  constructor(
    readonly width: number,
    readonly height: number = width,
  ) {
    this.pixels = new Array<Color | undefined>(width * height).fill(undefined);
  }

  getPixel(x: number, y: number): Color | undefined {
    return this.containsPoint(x, y) ? this.pixels[this.getIndex(x, y)] : undefined;
  }

  /** Ignores coordinates outside the grid. */
  setPixel(x: number, y: number, color: Color | undefined): void {
    if (this.containsPoint(x, y)) this.pixels[this.getIndex(x, y)] = color;
  }

  getFilledPoints(): Point[] {
    return this.pixels.flatMap((color, index): Point[] =>
      color ? [[index % this.width, Math.floor(index / this.width)]] : [],
    );
  }

  /** Copies the set pixels of `source` without alpha blending. */
  drawBitmap(source: Bitmap, left = 0, top = 0): this {
    for (const [x, y] of source.getFilledPoints()) {
      this.setPixel(left + x, top + y, source.getPixel(x, y));
    }
    return this;
  }

  toRgba(): Buffer {
    const hexValues = this.pixels.map((color) => color?.slice(1).padEnd(8, 'f') ?? '00000000');
    return Buffer.from(hexValues.join(''), 'hex');
  }

  private containsPoint(x: number, y: number): boolean {
    return x >= 0 && y >= 0 && x < this.width && y < this.height;
  }

  private getIndex(x: number, y: number): number {
    return Math.floor(y) * this.width + Math.floor(x);
  }
}
