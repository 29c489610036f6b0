export function sumValues(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

export function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] as number) * (second[index] as number);
  }
  return sum;
}

export function averageVectors(vectors: ArrayLike<number>[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++) {
      (mean[index] as number) += (vector[index] as number) / vectors.length;
    }
  }
  return mean;
}

export function computeSoftmax(scores: number[], scale: number): number[] {
  const maxScore = scores.reduce((max, score) => Math.max(max, score), -Infinity);
  const weights = scores.map((score) => Math.exp(scale * (score - maxScore)));
  const totalWeight = sumValues(weights);
  return weights.map((weight) => weight / totalWeight);
}

/** Sums the elements of `values` that have the same element in `keys`. */
export function sumByKey(keys: string[], values: ArrayLike<number>): Map<string, number> {
  const sums = new Map<string, number>();
  keys.forEach((key, index) => sums.set(key, (sums.get(key) ?? 0) + (values[index] ?? 0)));
  return sums;
}
