import type { Bitmap } from '../graphics/bitmap';
import type { Size } from './geometry';

export interface Plane extends Size {
  samples: Uint8Array;
  /** The plane's size relative to the image: 1 for luma and 0.5 for chroma. */
  scale: number;
}

/** Limited-range BT.709 yuv420p: the encoder's own format, and half as many bytes as RGB. */
export interface YuvImage {
  bytes: Uint8Array;
  /** Views of `bytes`. */
  planes: [y: Plane, u: Plane, v: Plane];
}

export function createYuvImage({ width, height }: Size): YuvImage {
  const chromaSize = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const uOffset = width * height;
  const vOffset = uOffset + chromaSize.width * chromaSize.height;
  const bytes = new Uint8Array(vOffset + chromaSize.width * chromaSize.height);
  return {
    bytes,
    planes: [
      { width, height, scale: 1, samples: bytes.subarray(0, uOffset) },
      { ...chromaSize, scale: 0.5, samples: bytes.subarray(uOffset, vOffset) },
      { ...chromaSize, scale: 0.5, samples: bytes.subarray(vOffset) },
    ],
  };
}

export function convertToYuv(bitmap: Bitmap): YuvImage {
  const image = createYuvImage(bitmap);
  const [luma, blueChroma, redChroma] = image.planes;
  fillPlane(luma, bitmap, [0.1826, 0.6142, 0.062, 0], 16);
  const halfSizeBitmap = halveBitmap(bitmap);
  fillPlane(blueChroma, halfSizeBitmap, [-0.1006, -0.3386, 0.4392, 0], 128);
  fillPlane(redChroma, halfSizeBitmap, [0.4392, -0.3989, -0.0403, 0], 128);
  return image;
}

/** Returns the bitmap's alpha channel at the resolution of each plane. */
export function extractAlphaMask(bitmap: Bitmap): YuvImage {
  const mask = createYuvImage(bitmap);
  const halfSizeBitmap = halveBitmap(bitmap);
  for (const plane of mask.planes) {
    fillPlane(plane, plane.scale === 1 ? bitmap : halfSizeBitmap, [0, 0, 0, 1], 0);
  }
  return mask;
}

type ChannelWeights = [red: number, green: number, blue: number, alpha: number];

function fillPlane(
  { samples }: Plane,
  { pixels }: Bitmap,
  weights: ChannelWeights,
  bias: number,
): void {
  const [red, green, blue, alpha] = weights;
  for (let index = 0, offset = 0; index < samples.length; index++, offset += 4) {
    const color = red * pixels[offset]! + green * pixels[offset + 1]! + blue * pixels[offset + 2]!;
    samples[index] = color + alpha * pixels[offset + 3]! + bias + 0.5;
  }
}

/** Averages blocks of 2x2 pixels; an odd last row or column is repeated. */
function halveBitmap({ pixels, width, height }: Bitmap): Bitmap {
  const size = { width: Math.ceil(width / 2), height: Math.ceil(height / 2) };
  const output = Buffer.alloc(size.width * size.height * 4);
  let outputOffset = 0;
  for (let y = 0; y < height; y += 2) {
    const rowStep = y + 1 < height ? width * 4 : 0;
    for (let x = 0; x < width; x += 2) {
      const columnStep = x + 1 < width ? 4 : 0;
      const start = (y * width + x) * 4;
      for (let offset = start; offset < start + 4; offset++) {
        const upperSum = pixels[offset]! + pixels[offset + columnStep]!;
        const lowerSum = pixels[offset + rowStep]! + pixels[offset + rowStep + columnStep]!;
        output[outputOffset++] = (upperSum + lowerSum + 2) >> 2;
      }
    }
  }
  return { ...size, pixels: output };
}
