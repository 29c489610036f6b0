import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import {
  computeEncoderId,
  type Encoding,
  loadEncoder,
} from '../../apps/api/src/adapters/recognizer/encoder';
import type { ModelFiles } from '../../apps/api/src/adapters/recognizer/model-files';
import {
  decodeImage,
  PHOTO_VIEWS,
  renderViews,
} from '../../apps/api/src/adapters/recognizer/preprocessing';
import { computeDotProduct } from '../../apps/api/src/adapters/recognizer/vectors';
import type { LabeledPhoto } from '../photo-labels';
import { addVectors, scaleVector } from './matrix';

export interface TrainingOptions {
  files: ModelFiles;
  /** Keeps each photo's encoding for later runs. */
  cacheDirectory?: string;
  onProgress?(message: string): void;
}

export type EncodedPhoto = LabeledPhoto & Encoding;

export interface TrainingPhoto extends LabeledPhoto, Pick<Encoding, 'objects'> {
  unitFeatures: Float32Array;
}

const PROGRESS_INTERVAL = 1000;

export async function encodePhotos(
  photos: LabeledPhoto[],
  { files, cacheDirectory, onProgress }: TrainingOptions,
): Promise<EncodedPhoto[]> {
  const encoder = await loadEncoder(files);
  const encoderId = await computeEncoderId(files);

  async function encodeFile(path: string): Promise<Encoding> {
    const content = await readFile(path);
    const contentHash = createHash('sha256').update(content).digest('hex');
    const cachePath = cacheDirectory && join(cacheDirectory, encoderId, contentHash);
    if (cachePath && existsSync(cachePath)) return deserialize(await readFile(cachePath));

    const image = await decodeImage(content).catch((cause: Error) => {
      throw new Error(`${path} cannot be decoded: ${cause.message}`, { cause });
    });
    const encoding = await encoder.encodeViews(await renderViews(image, PHOTO_VIEWS));
    if (cachePath) {
      await mkdir(dirname(cachePath), { recursive: true });
      await writeFile(cachePath, serialize(encoding));
    }
    return encoding;
  }

  const encodedPhotos: EncodedPhoto[] = [];
  for (const [index, photo] of photos.entries()) {
    if (index % PROGRESS_INTERVAL === 0)
      onProgress?.(`Encoded ${index} of ${photos.length} photos`);
    encodedPhotos.push({ ...photo, ...(await encodeFile(photo.path)) });
  }
  return encodedPhotos;
}

/** Applies the normalization of the heads' graphs. It overwrites `features` to save memory. */
export function normalizePhoto(
  { features, ...photo }: EncodedPhoto,
  featureMean: Float32Array,
): TrainingPhoto {
  const centered = addVectors(features, featureMean, -1);
  features.set(scaleVector(centered, 1 / Math.sqrt(computeDotProduct(centered, centered))));
  return { ...photo, unitFeatures: features };
}
