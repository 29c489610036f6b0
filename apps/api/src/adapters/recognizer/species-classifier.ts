import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { z } from 'zod';
import { SESSION_OPTIONS } from './encoder';
import type { RgbImage } from './preprocessing';
import { computeSoftmax, sumValues } from './vectors';

const CHANNEL_COUNT = 3;
const MAX_PROBABILITY_SUM = 1.01;

const descriptionSchema = z.strictObject({
  /** Side length of the square input in pixels. */
  size: z.int().min(1).max(1024),
  layout: z.enum(['NCHW', 'NHWC']),
  /** For each RGB channel, the input is `(value / 255 - mean) / std`. */
  mean: z.array(z.number()).length(CHANNEL_COUNT),
  std: z.array(z.number().positive()).length(CHANNEL_COUNT),
  output: z.enum(['logits', 'probabilities']),
  /** A value above 1 lowers the confidences of an overconfident model. */
  temperature: z.number().positive().default(1),
});

/** Describes the operator's own species classifier. */
export interface ClassifierDescription extends z.infer<typeof descriptionSchema> {
  modelPath: string;
  /** Scientific names, in output order. */
  labels: string[];
}

export interface SpeciesClassifier {
  /** Returns the probability of each label. */
  classifyImage(image: Pick<RgbImage, 'pixels'>): Promise<number[]>;
}

export async function readClassifierDescription(directory: string): Promise<ClassifierDescription> {
  const path = join(directory, 'model.json');
  const result = descriptionSchema.safeParse(JSON.parse(await readFile(path, 'utf8')));
  if (!result.success) throw new Error(`${path} is invalid: ${z.prettifyError(result.error)}`);

  const labelText = await readFile(join(directory, 'labels.txt'), 'utf8');
  const labels = labelText.trim().split(/\s*\n\s*/);
  return { ...result.data, modelPath: join(directory, 'model.onnx'), labels };
}

/** Rejects when a trial run shows that the model does not match `description`. */
export async function loadSpeciesClassifier(
  description: ClassifierDescription,
): Promise<SpeciesClassifier> {
  const { modelPath, labels, size, output, temperature } = description;
  const session = await InferenceSession.create(modelPath, SESSION_OPTIONS);
  const [inputName = ''] = session.inputNames;
  const [outputName = ''] = session.outputNames;

  async function runModel(pixels: Uint8Array): Promise<number[]> {
    const outputs = await session.run({ [inputName]: createInput(pixels, description) });
    return Array.from(outputs[outputName]?.data as Float32Array);
  }

  const trialValues = await runModel(new Uint8Array(size * size * CHANNEL_COUNT));
  if (trialValues.length !== labels.length) {
    throw new Error(
      `${modelPath} has ${trialValues.length} outputs, but labels.txt has ${labels.length} labels`,
    );
  }
  const isDistribution =
    trialValues.every((value) => value >= 0) && sumValues(trialValues) <= MAX_PROBABILITY_SUM;
  if (output === 'probabilities' && !isDistribution) {
    throw new Error(`${modelPath} returns no probabilities: set "output" to "logits"`);
  }

  return {
    async classifyImage({ pixels }) {
      const values = await runModel(pixels);
      return computeSoftmax(output === 'logits' ? values : values.map(Math.log), 1 / temperature);
    },
  };
}

function createInput(pixels: Uint8Array, { size, layout, mean, std }: ClassifierDescription) {
  const isPlanar = layout === 'NCHW';
  const values = new Float32Array(pixels.length);
  pixels.forEach((value, index) => {
    const channel = index % CHANNEL_COUNT;
    const planarIndex = channel * size * size + Math.floor(index / CHANNEL_COUNT);
    values[isPlanar ? planarIndex : index] =
      (value / 255 - (mean[channel] as number)) / (std[channel] as number);
  });
  const shape = isPlanar ? [1, CHANNEL_COUNT, size, size] : [1, size, size, CHANNEL_COUNT];
  return new Tensor('float32', values, shape);
}
