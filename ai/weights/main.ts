import { downloadWeights, getWeightsDirectory } from './download-weights';

const weightsDirectory = getWeightsDirectory();
try {
  await downloadWeights(weightsDirectory);
  console.log(`The recognition weights in ${weightsDirectory} match their SHA-256.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
