import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { RgbImage } from './preprocessing';
import { readVerifiedWeights, WEIGHTS_FILE_NAME } from './weights';

export interface Encoder {
  encodeImage(image: RgbImage): Promise<Float32Array>;
}

/** Parallelism comes from the worker pool, so each session uses one thread. */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = { intraOpNumThreads: 1 };

export async function loadEncoder(
  graphDirectory: string,
  weightsDirectory: string,
): Promise<Encoder> {
  const graph = await readFile(join(graphDirectory, 'encoder.onnx'));
  const session = await InferenceSession.create(graph, {
    ...SESSION_OPTIONS,
    externalData: [{ path: WEIGHTS_FILE_NAME, data: await readVerifiedWeights(weightsDirectory) }],
  });

  return {
    async encodeImage({ pixels, width, height }) {
      const { features } = await session.run({
        pixels: new Tensor('uint8', pixels, [1, height, width, 3]),
      });
      return features?.data as Float32Array;
    },
  };
}
