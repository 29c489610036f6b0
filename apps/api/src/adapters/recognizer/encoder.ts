import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { type ModelFiles, readVerifiedWeights, WEIGHTS_FILE_NAME } from './model-files';
import { PHOTO_VIEWS, type RgbImage } from './preprocessing';
import { averageVectors } from './vectors';

export interface Encoding {
  features: Float32Array;
  /** Probabilities of the classes of the encoder's pretraining, most of which are not plants. */
  objects: Float32Array;
}

export interface Encoder {
  /** Returns the mean over `views`. */
  encodeViews(views: RgbImage[]): Promise<Encoding>;
}

/** Parallelism comes from the worker pool, so each session uses one thread. */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = { intraOpNumThreads: 1 };

function readGraph(files: ModelFiles): Promise<Buffer> {
  return readFile(join(files.bundledDirectory, 'encoder.onnx'));
}

/** Changes whenever the encoding of a photo does, which invalidates heads and cached encodings. */
export async function computeEncoderId(files: ModelFiles): Promise<string> {
  return createHash('sha256')
    .update(await readGraph(files))
    .update(JSON.stringify(PHOTO_VIEWS))
    .digest('hex')
    .slice(0, 12);
}

export async function loadEncoder(files: ModelFiles): Promise<Encoder> {
  const session = await InferenceSession.create(await readGraph(files), {
    ...SESSION_OPTIONS,
    externalData: [{ path: WEIGHTS_FILE_NAME, data: await readVerifiedWeights(files) }],
  });

  return {
    async encodeViews(views) {
      const outputs = await Promise.all(
        views.map(({ pixels, width, height }) =>
          session.run({ pixels: new Tensor('uint8', pixels, [1, height, width, 3]) }),
        ),
      );
      const averageOutput = (name: keyof Encoding) =>
        averageVectors(outputs.map((output) => output[name]?.data as Float32Array));
      return { features: averageOutput('features'), objects: averageOutput('objects') };
    },
  };
}
