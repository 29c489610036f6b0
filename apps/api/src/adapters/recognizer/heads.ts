import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { SESSION_OPTIONS } from './encoder';

export interface HeadProbabilities {
  plant: number;
  /** Given a plant, in manifest order. The remainder to 1 belongs to unknown species. */
  species: number[];
  /** Given a plant, in manifest order. */
  conditions: number[];
}

export interface Heads {
  classifyFeatures(features: Float32Array): Promise<HeadProbabilities>;
}

export async function loadHeads(
  graphDirectory: string,
  conditionHeadPath = join(graphDirectory, 'condition-head.onnx'),
): Promise<Heads> {
  const plantHead = await loadHead(join(graphDirectory, 'plant-head.onnx'));
  const speciesHead = await loadHead(join(graphDirectory, 'species-head.onnx'));
  const conditionHead = await loadHead(conditionHeadPath);

  return {
    async classifyFeatures(features) {
      const [plant = 0] = await runHead(plantHead, features);
      const species = await runHead(speciesHead, features);
      const conditions = await runHead(conditionHead, features);
      // The last output of the species head is the unknown class.
      return { plant, species: species.slice(0, -1), conditions };
    },
  };
}

function loadHead(path: string): Promise<InferenceSession> {
  return InferenceSession.create(path, SESSION_OPTIONS);
}

async function runHead(head: InferenceSession, features: Float32Array): Promise<number[]> {
  const { probabilities } = await head.run({
    features: new Tensor('float32', features, [1, features.length]),
  });
  return Array.from(probabilities?.data as Float32Array);
}
