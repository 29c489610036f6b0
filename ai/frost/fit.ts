import { writeFile } from 'node:fs/promises';
import { fitFrostCoefficients, readStationSamples } from './regression';

const MODEL_PATH = 'apps/api/src/features/knowledge/climate/frost-model.json';

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory) {
  console.error('Usage: npx tsx ai/frost/fit.ts DATA_DIR');
  process.exit(2);
}

const model = {
  europe: fitFrostCoefficients(await readStationSamples(dataDirectory, 'europe')),
  world: fitFrostCoefficients(await readStationSamples(dataDirectory, 'world')),
};
const roundNumber = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(2)) : value;
await writeFile(MODEL_PATH, JSON.stringify(model, roundNumber));
