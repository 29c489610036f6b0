import { loadRealRecognizer } from '../../ai/real-recognizer';
import type { Recognizer } from '../../apps/api/src/adapters/recognizer/recognizer';
import type { DevStackOptions } from './dev-stack';
import { createScriptedRecognizer } from './stand-ins/scripted-recognizer';

/** Loads the real recognizer in the background. The stand-in answers only if that fails. */
export function startDevRecognizer(): Pick<DevStackOptions, 'recognizer' | 'isRecognizerStandIn'> {
  const standIn = createScriptedRecognizer();
  // The server requests no prediction while the status is `loading`.
  let activeRecognizer: Recognizer = { ...standIn, getStatus: () => 'loading' };

  async function loadRecognizer(): Promise<void> {
    try {
      activeRecognizer = await loadRealRecognizer();
    } catch (error) {
      activeRecognizer = standIn;
      console.warn((error as Error).message);
      console.warn('The recogniser is a stand-in: it gives the same answer for every photo.');
    }
  }
  const loading = loadRecognizer();

  const recognizer: Recognizer = {
    getStatus: () => activeRecognizer.getStatus(),
    predictSpecies: (images, signal) => activeRecognizer.predictSpecies(images, signal),
    detectSpecies: (image, signal) => activeRecognizer.detectSpecies(image, signal),
    predictProblem: (image, query, signal) => activeRecognizer.predictProblem(image, query, signal),
    async close() {
      await loading;
      await activeRecognizer.close();
    },
  };
  return { recognizer, isRecognizerStandIn: () => activeRecognizer === standIn };
}
