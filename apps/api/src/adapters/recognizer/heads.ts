import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { type Encoding, SESSION_OPTIONS } from './encoder';
import { readModelManifest } from './model-manifest';
import { computeDotProduct } from './vectors';

/** The uncalibrated result for one photo. A class score is near 1 for a training photo, else 0. */
export interface PhotoScores {
  isPlant: boolean;
  /** Centered on the training photos' mean, and of unit length. */
  unitFeatures: Float32Array;
  /** In manifest order. */
  species: number[];
  /** In manifest order. */
  conditions: number[];
}

export interface Heads {
  scoreEncoding(encoding: Encoding): Promise<PhotoScores>;
}

export const SPECIES_HEAD_FILE_NAME = 'species-head.onnx';
export const CONDITION_HEAD_FILE_NAME = 'condition-head.onnx';

export async function loadHeads(headsDirectory: string): Promise<Heads> {
  const loadHead = (fileName: string) =>
    InferenceSession.create(join(headsDirectory, fileName), SESSION_OPTIONS);
  const { plantFilter } = await readModelManifest(headsDirectory);
  const speciesHead = await loadHead(SPECIES_HEAD_FILE_NAME);
  const conditionHead = await loadHead(CONDITION_HEAD_FILE_NAME);

  return {
    async scoreEncoding({ features, objects }) {
      const inputs = { features: new Tensor('float32', features, [1, features.length]) };
      const { scores, unitFeatures } = await speciesHead.run(inputs);
      const { scores: conditionScores } = await conditionHead.run(inputs, ['scores']);
      return {
        isPlant: computeDotProduct(objects, plantFilter.objectWeights) >= plantFilter.minScore,
        unitFeatures: unitFeatures?.data as Float32Array,
        species: Array.from(scores?.data as Float32Array),
        conditions: Array.from(conditionScores?.data as Float32Array),
      };
    },
  };
}
