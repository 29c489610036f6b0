// Models and photos that need no weights: a "species" is a color, and blue is not a plant.
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { DataType, encodeOnnxModel } from '../../ai/training/onnx-model';
import {
  type ModelFiles,
  WEIGHTS_FILE_NAME,
} from '../../apps/api/src/adapters/recognizer/model-files';

type Color = [red: number, green: number, blue: number];

export interface PhotoSet {
  species: string;
  color: Color;
  sourceCount?: number;
  photosPerSource?: number;
}

const FEATURE_COUNT = 64;
const MOMENT_COUNT = 9;

/** Deterministic, from -1 to 1. */
const getNoise = (seed: number) => (Math.sin(seed + 1) * 10_000) % 1;

/** The features are random sinusoids of the second moments of a photo's color channels. */
export async function writeEncoder(directory: string): Promise<ModelFiles> {
  const frequencies = Float32Array.from(
    { length: MOMENT_COUNT * FEATURE_COUNT },
    (_, index) => 8 * getNoise(index),
  );
  const greenAndBlue = new Float32Array(MOMENT_COUNT * 2).with(4 * 2, 1e4).with(8 * 2 + 1, 1e4);
  const graph = encodeOnnxModel({
    inputs: { pixels: DataType.UINT8 },
    outputs: ['features', 'objects'],
    constants: {
      frequencies: { shape: [MOMENT_COUNT, FEATURE_COUNT], values: frequencies },
      greenAndBlue: { shape: [MOMENT_COUNT, 2], values: greenAndBlue },
    },
    nodes: [
      { operator: 'Cast', inputs: ['pixels'], output: 'image', integers: { to: DataType.FLOAT } },
      { operator: 'Flatten', inputs: ['image'], output: 'rgb', integers: { axis: 3 } },
      { operator: 'Gemm', inputs: ['rgb', 'rgb'], output: 'matrix', integers: { transA: 1 } },
      { operator: 'Flatten', inputs: ['matrix'], output: 'row', integers: { axis: 0 } },
      { operator: 'LpNormalization', inputs: ['row'], output: 'moments' },
      { operator: 'MatMul', inputs: ['moments', 'frequencies'], output: 'phases' },
      { operator: 'Sin', inputs: ['phases'], output: 'features' },
      { operator: 'MatMul', inputs: ['moments', 'greenAndBlue'], output: 'logits' },
      { operator: 'Softmax', inputs: ['logits'], output: 'objects' },
    ],
  });
  await writeFile(join(directory, 'encoder.onnx'), graph);
  await writeFile(join(directory, WEIGHTS_FILE_NAME), 'unused');
  const weightsSha256 = createHash('sha256').update('unused').digest('hex');
  return { bundledDirectory: directory, modelDirectory: directory, weightsSha256 };
}

/** A classifier for a 2 x 2 input whose three logits are the sums of its color channels. */
export async function writeClassifier(directory: string, labels: string[], overrides = {}) {
  const description = {
    size: 2,
    layout: 'NCHW',
    mean: [0.5, 0.5, 0.5],
    std: [0.25, 0.25, 0.25],
    output: 'logits',
    ...overrides,
  };
  const rows = Array.from({ length: 12 }, (_, index) =>
    [0, 0, 0].with(description.layout === 'NCHW' ? Math.floor(index / 4) : index % 3, 1),
  );
  const graph = encodeOnnxModel({
    inputs: { image: DataType.FLOAT },
    outputs: ['logits'],
    constants: { channels: { shape: [12, 3], values: Float32Array.from(rows.flat()) } },
    nodes: [
      { operator: 'Flatten', inputs: ['image'], output: 'row' },
      { operator: 'MatMul', inputs: ['row', 'channels'], output: 'logits' },
    ],
  });
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'model.onnx'), graph);
  await writeFile(join(directory, 'model.json'), JSON.stringify(description));
  await writeFile(join(directory, 'labels.txt'), `${labels.join('\r\n')}\r\n`);
}

export function createPhoto([r, g, b]: number[]): Promise<Buffer> {
  return sharp({ create: { width: 16, height: 9, channels: 3, background: { r, g, b } } })
    .jpeg()
    .toBuffer();
}

/** Writes photos that vary around each set's color, and their `labels.csv`. */
export async function writePhotos(directory: string, sets: PhotoSet[]): Promise<string> {
  await mkdir(directory, { recursive: true });
  const lines = ['file,scientific_name,source'];
  for (const { species, color, sourceCount = 3, photosPerSource = 5 } of sets) {
    for (let index = 0; index < sourceCount * photosPerSource; index++) {
      const fileName = `${lines.length}.jpg`;
      const shade = color.map((value, channel) => value + 8 * getNoise(3 * lines.length + channel));
      await writeFile(join(directory, fileName), await createPhoto(shade));
      lines.push(`${fileName},${species},source-${index % sourceCount}`);
    }
  }
  await writeFile(join(directory, 'labels.csv'), lines.join('\n'));
  return directory;
}
