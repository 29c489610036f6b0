import { groupItems, splitIntoChunks } from '../collections';
import { factorGramInverse } from './gram-inverse';
import {
  addVectors,
  createMatrix,
  getRow,
  listRows,
  type Matrix,
  multiplyMatrices,
  stackRows,
} from './matrix';

export interface RidgeSample {
  unitFeatures: Float32Array;
  targets: ArrayLike<number>;
  /** A higher penalty lowers the sample's weight. */
  penalty: number;
}

export type ScoredSample<Sample> = Sample & { scores: Float32Array };

export interface RidgeRegression<Sample> {
  /** One vector for each target: a weight for each feature, then the intercept. */
  weights: Float32Array[];
  /** Scores each sample with the model that is fitted without its group. Skips the null group. */
  crossValidate(getGroup: (sample: Sample) => string | null): Promise<ScoredSample<Sample>[]>;
}

const CHUNK_SIZE = 1024;
/**
 * The constant feature that gives the intercept. Without one, centering the features on all samples
 * would leak the mean of a left-out group into its scores.
 */
const INTERCEPT_FEATURE = 1;

export function appendInterceptFeature(unitFeatures: Float32Array): Float32Array {
  const row = new Float32Array(unitFeatures.length + 1).fill(INTERCEPT_FEATURE, -1);
  row.set(unitFeatures);
  return row;
}

/** Uses the dual form, which gives exact cross-validation without refitting. */
export async function fitRidge<Sample extends RidgeSample>(
  samples: Sample[],
): Promise<RidgeRegression<Sample>> {
  const factor = await factorGramInverse(
    samples.map(({ unitFeatures }) => unitFeatures),
    samples.map(({ penalty }) => penalty),
    INTERCEPT_FEATURE ** 2,
  );
  const coefficients = await solveSystem(factor, stackRows(samples.map(({ targets }) => targets)));
  const rows = samples.map((sample, index) => ({
    sample,
    factorRow: getRow(factor, index),
    coefficients: getRow(coefficients, index),
  }));

  let weights = createMatrix(1, 1);
  for (const chunk of splitIntoChunks(rows, CHUNK_SIZE)) {
    weights = await multiplyMatrices(
      stackRows(chunk.map((row) => row.coefficients)),
      stackRows(chunk.map((row) => appendInterceptFeature(row.sample.unitFeatures))),
      { transposesLeft: true, addend: weights },
    );
  }

  async function scoreLeftOutRows(members: typeof rows) {
    const groupFactor = await factorGramInverse(
      members.map((row) => row.factorRow),
      members.map(() => 0),
      0,
    );
    const errors = await solveSystem(
      groupFactor,
      stackRows(members.map((row) => row.coefficients)),
    );
    return members.map(({ sample }, index) => ({
      ...sample,
      scores: addVectors(sample.targets, getRow(errors, index), -1),
    }));
  }

  return {
    weights: listRows(weights),
    async crossValidate(getGroup) {
      const results: ScoredSample<Sample>[][] = [];
      for (const [group, members] of groupItems(rows, (row) => getGroup(row.sample))) {
        if (group !== null) results.push(await scoreLeftOutRows(members));
      }
      return results.flat();
    },
  };
}

async function solveSystem(inverseFactor: Matrix, rightSide: Matrix): Promise<Matrix> {
  const projection = await multiplyMatrices(inverseFactor, rightSide, { transposesLeft: true });
  return multiplyMatrices(inverseFactor, projection);
}
