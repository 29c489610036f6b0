export interface SpeciesScore {
  /** `speciesName` of a care sheet. The operator's classifier also names species without one. */
  species: string;
  /** Calibrated probability that `species` is correct, from 0 to 1. */
  confidence: number;
}

export interface SpeciesPrediction {
  isPlant: boolean;
  /** At most 3, best first; empty when `isPlant` is false. */
  candidates: SpeciesScore[];
  /** `unknown` unless the species is certain and was trained both healthy and sick. */
  condition: 'healthy' | 'sick' | 'unknown';
}

export interface SpeciesDetection extends SpeciesScore {
  /** The part of the frame that scored best, as fractions of the frame's width and height. */
  region: { left: number; top: number; width: number; height: number };
}

export interface ProblemQuery {
  /** `speciesName` of a care sheet, or null for a plant without one. */
  species: string | null;
  /** Catalog codes of the problems that the species can have; no other code is returned. */
  problemCodes: string[];
}

export interface ProblemPrediction {
  outcome: 'problem' | 'healthy' | 'uncertain' | 'notPlant';
  /** At most 3, best first; also filled when `outcome` is `uncertain`. */
  problems: { code: string; confidence: number }[];
  healthyConfidence: number;
  /**
   * For each queried code, the factor by which the photo changes its prior probability: 1 for a
   * problem that was not trained on this host. Empty when `outcome` is `notPlant`.
   */
  likelihoodRatios: Record<string, number>;
  /** Estimated share of the visible foliage that is discolored, from 0 to 1. */
  affectedFraction: number;
}

export type RecognizerStatus = 'ready' | 'loading' | 'unavailable';

/** Each method takes upright JPEGs and rejects when `signal` aborts or inference fails. */
export interface Recognizer {
  getStatus(): RecognizerStatus;
  /** `images` are one to three photos of the same plant. */
  predictSpecies(images: Buffer[], signal: AbortSignal): Promise<SpeciesPrediction>;
  /** Scores the tiles of a video frame; returns each certain species once. */
  detectSpecies(image: Buffer, signal: AbortSignal): Promise<SpeciesDetection[]>;
  predictProblem(
    image: Buffer,
    query: ProblemQuery,
    signal: AbortSignal,
  ): Promise<ProblemPrediction>;
  close(): Promise<void>;
}
