import { downloadWeights, getWeightsDirectory } from '../../ai/weights/download-weights';
import { createOnnxRecognizer } from '../../apps/api/src/adapters/recognizer/onnx-recognizer';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import type { DevStackOptions } from './dev-stack';
import { createScriptedRecognizer } from './stand-ins/scripted-recognizer';

/** Downloads the weights in the background. The stand-in answers only if they cannot be had. */
export function startDevRecognizer(): Pick<DevStackOptions, 'recognizer' | 'isRecognizerStandIn'> {
  const weightsDirectory = getWeightsDirectory();
  const realRecognizer = createOnnxRecognizer({
    weightsDirectory,
    weightsDownload: downloadWeights(weightsDirectory),
    logger: {
      error(...details: unknown[]) {
        console.error(...details);
        if (isRecognizerStandIn()) {
          console.warn('The recogniser is a stand-in: it gives the same answer for every photo.');
        }
      },
    },
  });
  const standIn = createScriptedRecognizer();
  const isRecognizerStandIn = () => realRecognizer.getStatus() === 'unavailable';
  const getActiveRecognizer = () => (isRecognizerStandIn() ? standIn : realRecognizer);

  const recognizer: Recognizer = {
    getStatus: () => getActiveRecognizer().getStatus(),
    predictSpecies: (image, signal) => getActiveRecognizer().predictSpecies(image, signal),
    detectSpecies: (image, signal) => getActiveRecognizer().detectSpecies(image, signal),
    predictProblem: (image, query, signal) =>
      getActiveRecognizer().predictProblem(image, query, signal),
    close: () => realRecognizer.close(),
  };
  return { recognizer, isRecognizerStandIn };
}
