import type { Recognizer } from '../../../apps/api/src/adapters/recognizer/recognizer';

/** Gives the same answer for every image. A test replaces a method to script another. */
export function createScriptedRecognizer(): Recognizer {
  return {
    getStatus: () => 'ready',
    predictSpecies: () =>
      Promise.resolve({
        isPlant: true,
        candidates: [
          { species: 'Solanum lycopersicum', confidence: 0.86 },
          { species: 'Solanum tuberosum', confidence: 0.09 },
          { species: 'Capsicum annuum', confidence: 0.03 },
        ],
        condition: 'healthy',
      }),
    detectSpecies: () =>
      Promise.resolve([
        {
          species: 'Solanum lycopersicum',
          confidence: 0.86,
          region: { left: 0, top: 0, width: 1, height: 1 },
        },
      ]),
    predictProblem: (_image, { problemCodes }) =>
      Promise.resolve({
        outcome: 'problem',
        problems: problemCodes.slice(0, 1).map((code) => ({ code, confidence: 0.8 })),
        healthyConfidence: 0.05,
        likelihoodRatios: Object.fromEntries(
          problemCodes.map((code, index) => [code, index === 0 ? 25 : 1]),
        ),
        affectedFraction: 0.2,
      }),
    close: () => Promise.resolve(),
  };
}
