import { computeSpeciesProbabilities } from '../../apps/api/src/adapters/recognizer/calibration';
import type { SpeciesCalibration } from '../../apps/api/src/adapters/recognizer/model-manifest';
import { MAX_CANDIDATE_COUNT } from '../../apps/api/src/adapters/recognizer/species-prediction';
import { sumValues } from '../../apps/api/src/adapters/recognizer/vectors';
import { findMinimizer, listSteps } from '../collections';
import { isCertain, isTop1Correct, type ScanResult } from '../eval/scan-results';
import type { LabeledScan } from './species-samples';

/** Scans that were scored without their source. */
export interface CalibrationScans {
  known: LabeledScan[];
  unknown: LabeledScan[];
}

// Stricter than the targets, since results vary between sources.
const MIN_CERTAIN_ACCURACY = 0.95;
const MAX_CERTAIN_UNKNOWN_SHARE = 0.06;

const SCALES = listSteps(6, 40, 2);
const UNKNOWN_SCORES = listSteps(0.2, 1, 0.005);
const DESCENDING_EXPONENTS = listSteps(0, 0.5, 0.02).reverse();

export function predictScans(
  scans: LabeledScan[],
  speciesNames: string[],
  calibration: SpeciesCalibration,
): ScanResult[] {
  return scans.map(({ species, scores }) => {
    const probabilities = scores ? computeSpeciesProbabilities(scores, calibration) : [];
    const highest = Float64Array.from(probabilities).sort().slice(-MAX_CANDIDATE_COUNT).reverse();
    const candidates = Array.from(highest, (confidence) => ({
      species: speciesNames[probabilities.indexOf(confidence)] as string,
      confidence,
    }));
    return { species, candidates };
  });
}

/** Fits the scale by log loss, then takes the most permissive thresholds that stay reliable. */
export function fitSpeciesCalibration(
  singlePhotoScans: CalibrationScans,
  multiPhotoScans: CalibrationScans,
  speciesNames: string[],
): SpeciesCalibration {
  const calibration = { scale: 0, unknownScore: 0, photoCountExponent: 0 };
  const listCertainResults = (scans: LabeledScan[]) =>
    predictScans(scans, speciesNames, calibration).filter(isCertain);
  const isRarelyCertain = (scans: LabeledScan[]) =>
    listCertainResults(scans).length <= MAX_CERTAIN_UNKNOWN_SHARE * scans.length;

  function isReliable({ known, unknown }: CalibrationScans): boolean {
    const results = listCertainResults(known);
    const correctCount = results.filter(isTop1Correct).length;
    return correctCount >= MIN_CERTAIN_ACCURACY * results.length && isRarelyCertain(unknown);
  }

  /** Sets the first of `values` that is accepted, or else the last, by binary search. */
  function fitParameter(
    name: keyof SpeciesCalibration,
    values: number[],
    isAccepted: () => boolean,
  ) {
    let [low, high] = [0, values.length - 1];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      calibration[name] = values[middle] as number;
      if (isAccepted()) high = middle;
      else low = middle + 1;
    }
    calibration[name] = values[low] as number;
  }

  calibration.scale = findMinimizer(SCALES, (scale) =>
    computeLogLoss(singlePhotoScans.known, speciesNames, { ...calibration, scale }),
  );
  fitParameter('unknownScore', UNKNOWN_SCORES, () => isReliable(singlePhotoScans));
  fitParameter('photoCountExponent', DESCENDING_EXPONENTS, () => isReliable(multiPhotoScans));
  return calibration;
}

function computeLogLoss(
  scans: LabeledScan[],
  speciesNames: string[],
  calibration: SpeciesCalibration,
): number {
  const losses = scans.map(({ species, scores }) => {
    if (!scores || !species) return 0;
    const probabilities = computeSpeciesProbabilities(scores, calibration);
    return -Math.log(probabilities[speciesNames.indexOf(species)] as number);
  });
  return sumValues(losses);
}
