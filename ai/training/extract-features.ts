// Writes `<output>/<view>.f32`: one float32 feature vector for each photo of the train split.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadEncoder } from '../../apps/api/src/adapters/recognizer/encoder';
import { GRAPH_DIRECTORY } from '../../apps/api/src/adapters/recognizer/onnx-recognizer';
import {
  decodePhoto,
  renderView,
  type View,
  PHOTO_VIEWS,
} from '../../apps/api/src/adapters/recognizer/preprocessing';
import { readLabeledPhotos } from '../photo-labels';
import { getWeightsDirectory } from '../weights/download-weights';

const PROGRESS_INTERVAL = 1000;

async function* generateFeatures(dataDirectory: string, weightsDirectory: string, view: View) {
  const encoder = await loadEncoder(GRAPH_DIRECTORY, weightsDirectory);
  const labeledPhotos = await readLabeledPhotos(dataDirectory, 'train');
  for (const [index, { path }] of labeledPhotos.entries()) {
    if (index % PROGRESS_INTERVAL === 0) console.log(`${index} of ${labeledPhotos.length} photos`);
    const photo = await decodePhoto(await readFile(path));
    yield await encoder.encodeImage(await renderView(photo, view));
  }
}

const { values: options } = parseArgs({
  options: {
    data: { type: 'string' },
    weights: { type: 'string', default: getWeightsDirectory() },
    output: { type: 'string', default: '.local/features' },
    view: { type: 'string', multiple: true, default: Object.keys(PHOTO_VIEWS) },
  },
});
if (!options.data) throw new Error('--data DIR is required');

await mkdir(options.output, { recursive: true });
for (const [name, view] of Object.entries(PHOTO_VIEWS)) {
  if (!options.view.includes(name)) continue;
  console.log(`View ${name}`);
  const features = generateFeatures(options.data, options.weights, view);
  await writeFile(join(options.output, `${name}.f32`), features);
}
