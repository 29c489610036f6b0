import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  CONDITION_HEAD_FILE_NAME,
  SPECIES_HEAD_FILE_NAME,
} from '../../apps/api/src/adapters/recognizer/heads';
import type { ModelFiles } from '../../apps/api/src/adapters/recognizer/model-files';
import {
  MANIFEST_FILE_NAME,
  type ModelManifest,
  readCompatibleManifest,
} from '../../apps/api/src/adapters/recognizer/model-manifest';
import { scaleVector } from './matrix';
import { DataType, decodeOnnxConstants, encodeOnnxModel } from './onnx-model';

/** A head has one vector for each output: a weight for each feature, then the intercept. */
export interface TrainedHeads {
  manifest: ModelManifest;
  featureMean: Float32Array;
  speciesWeights: Float32Array[];
  conditionWeights: Float32Array[];
  /** Each species' mean unit features, which replace its photos when the heads are extended. */
  speciesMeans: Float32Array[];
}

const SPECIES_MEANS_FILE_NAME = 'species-means.onnx';
const INT8_MAX = 127;

export async function writeHeads(heads: TrainedHeads, directory: string): Promise<void> {
  const contentByFileName = {
    [SPECIES_HEAD_FILE_NAME]: encodeHead(heads.speciesWeights, heads.featureMean),
    [CONDITION_HEAD_FILE_NAME]: encodeHead(heads.conditionWeights, heads.featureMean),
    [SPECIES_MEANS_FILE_NAME]: encodeHead(heads.speciesMeans, heads.featureMean),
    [MANIFEST_FILE_NAME]: `${JSON.stringify(heads.manifest, null, 2)}\n`,
  };
  await mkdir(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(join(directory, fileName), content);
  }
}

/** Replaces all of `directory`. An interrupted run leaves no partial heads for a server to load. */
export async function replaceHeads(heads: TrainedHeads, directory: string): Promise<void> {
  const stagingDirectory = `${directory}.partial`;
  await writeHeads(heads, stagingDirectory);
  await rm(directory, { recursive: true, force: true });
  await rename(stagingDirectory, directory);
}

export async function readHeads(directory: string, files: ModelFiles): Promise<TrainedHeads> {
  const readHead = async (fileName: string) =>
    decodeHead(await readFile(join(directory, fileName)));
  const manifest = await readCompatibleManifest(directory, files);
  const { featureMean, vectors: speciesWeights } = await readHead(SPECIES_HEAD_FILE_NAME);
  const { vectors: conditionWeights } = await readHead(CONDITION_HEAD_FILE_NAME);
  const { vectors: meanWeights } = await readHead(SPECIES_MEANS_FILE_NAME);
  const speciesMeans = meanWeights.map((vector) => vector.subarray(0, -1));
  return { manifest, featureMean, speciesWeights, conditionWeights, speciesMeans };
}

/** Quantizes the vectors to int8, with one scale for each. */
function encodeHead(vectors: Float32Array[], featureMean: Float32Array): Uint8Array {
  const { length } = featureMean;
  const quantized = new Int8Array(vectors.length * length);
  const scales = Float32Array.from(vectors, (vector, index) => {
    const weights = vector.subarray(0, length);
    const scale = weights.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / INT8_MAX;
    const steps = weights.map((value) => Math.round(value / scale));
    quantized.set(steps, index * length);
    return scale;
  });
  const intercepts = Float32Array.from(vectors, (vector) => vector[length] ?? 0);
  return encodeOnnxModel({
    inputs: { features: DataType.FLOAT },
    outputs: ['scores', 'unitFeatures'],
    constants: {
      mean: { shape: [length], values: featureMean },
      quantized: { shape: [vectors.length, length], values: quantized },
      scales: { shape: [vectors.length], values: scales },
      intercepts: { shape: [vectors.length], values: intercepts },
    },
    nodes: [
      { operator: 'Sub', inputs: ['features', 'mean'], output: 'centered' },
      { operator: 'LpNormalization', inputs: ['centered'], output: 'unitFeatures' },
      { operator: 'Cast', inputs: ['quantized'], output: 'rows', integers: { to: DataType.FLOAT } },
      {
        operator: 'Gemm',
        inputs: ['unitFeatures', 'rows'],
        output: 'products',
        integers: { transB: 1 },
      },
      { operator: 'Mul', inputs: ['products', 'scales'], output: 'scaled' },
      { operator: 'Add', inputs: ['scaled', 'intercepts'], output: 'scores' },
    ],
  });
}

function decodeHead(model: Uint8Array) {
  const constants = decodeOnnxConstants(model);
  const featureMean = new Float32Array(constants.mean as ArrayBuffer);
  const { length } = featureMean;
  const intercepts = new Float32Array(constants.intercepts as ArrayBuffer);
  const vectors = Array.from(new Float32Array(constants.scales as ArrayBuffer), (scale, index) => {
    const steps = new Int8Array(constants.quantized as ArrayBuffer, index * length, length);
    const vector = new Float32Array(length + 1).fill(intercepts[index] as number, -1);
    vector.set(scaleVector(steps, scale));
    return vector;
  });
  return { featureMean, vectors };
}
