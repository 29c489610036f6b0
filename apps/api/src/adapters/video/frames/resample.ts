import { clamp } from '../../../lib/clamp';
import type { Rectangle, Size } from './geometry';
import type { Plane, YuvImage } from './yuv-image';

/** Holds one image at a time, in buffers that it reuses, so the scenes of a video share one. */
export interface Resampler {
  setImage(image: YuvImage): void;
  /**
   * Scales `crop` of the image onto `viewport` of `target` with bilinear interpolation.
   * `crop` is resolved to 1/256 pixel; rounding it to whole pixels would make slow motion jitter.
   */
  drawCrop(crop: Rectangle, target: YuvImage, viewport: Rectangle): void;
}

interface PackedPlane extends Size {
  blocks: Int32Array;
}

export function createResampler(): Resampler {
  let sources: PackedPlane[] = [];
  return {
    setImage({ planes }) {
      sources = planes.map((plane, index) => packPlane(plane, sources[index]?.blocks));
    },
    drawCrop(crop, { planes }, viewport) {
      planes.forEach((plane, index) => resamplePlane(sources[index]!, crop, plane, viewport));
    },
  };
}

/**
 * Packs the 2x2 block at each sample into one integer, in reading order from the low byte.
 * One read instead of four halves the cost of a frame. Overwrites `buffer` if it is long enough.
 */
function packPlane({ samples, width, height }: Plane, buffer?: Int32Array): PackedPlane {
  const blockCount = samples.length - width - 1;
  const blocks = buffer && buffer.length >= blockCount ? buffer : new Int32Array(blockCount);
  for (let index = 0; index < blockCount; index++) {
    const upperPair = samples[index]! | (samples[index + 1]! << 8);
    const lowerPair = samples[index + width]! | (samples[index + width + 1]! << 8);
    blocks[index] = upperPair | (lowerPair << 16);
  }
  return { width, height, blocks };
}

function resamplePlane(
  { blocks, width, height }: PackedPlane,
  crop: Rectangle,
  target: Plane,
  viewport: Rectangle,
): void {
  const input = scaleRectangle(crop, target.scale);
  const output = scaleRectangle(viewport, target.scale);
  const columns = computePositions(input.left, input.width, output.width, width);
  const rows = computePositions(input.top, input.height, output.height, height);
  rows.forEach((row, rowIndex) => {
    const outputOffset = (output.top + rowIndex) * target.width + output.left;
    resampleRow(blocks, (row >> 8) * width, row & 0xff, columns, target.samples, outputOffset);
  });
}

function scaleRectangle({ left, top, width, height }: Rectangle, scale: number): Rectangle {
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}

/** Returns the source position of each target sample, in fixed point with 8 fraction bits. */
function computePositions(
  cropStart: number,
  cropLength: number,
  targetLength: number,
  sourceLength: number,
): Int32Array {
  const positions = new Int32Array(targetLength);
  const maxPosition = (sourceLength - 1) * 256 - 1;
  for (let index = 0; index < targetLength; index++) {
    const position = cropStart + ((index + 0.5) * cropLength) / targetLength - 0.5;
    positions[index] = clamp(Math.round(position * 256), 0, maxPosition);
  }
  return positions;
}

function resampleRow(
  blocks: Int32Array,
  blockOffset: number,
  lowerWeight: number,
  columns: Int32Array,
  output: Uint8Array,
  outputOffset: number,
): void {
  const upperWeight = 256 - lowerWeight;
  for (let index = 0; index < columns.length; index++) {
    const column = columns[index]!;
    const block = blocks[blockOffset + (column >> 8)]!;
    const rightWeight = column & 0xff;
    // The mask keeps one column of the block: its upper sample in the low 16 bits and its lower
    // sample in the high 16 bits, so that one multiplication weights both.
    const left = Math.imul(block & 0x00ff00ff, 256 - rightWeight);
    const right = Math.imul((block >> 8) & 0x00ff00ff, rightWeight);
    const upper = Math.imul((left + right) & 0xffff, upperWeight);
    const lower = Math.imul((left + right) >>> 16, lowerWeight);
    output[outputOffset + index] = (upper + lower + 0x8000) >> 16;
  }
}
