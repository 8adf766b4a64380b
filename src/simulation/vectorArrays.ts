// Each array holds one 3-vector per atom.

export function computeSquaredNorm(vectors: Float64Array, atomIndex: number): number {
  const x = vectors[3 * atomIndex];
  const y = vectors[3 * atomIndex + 1];
  const z = vectors[3 * atomIndex + 2];
  return x * x + y * y + z * z;
}

/** Returns the length of the longest 3-vector in `vectors`, or NaN when any component is NaN. */
export function computeMaxNorm(vectors: Float64Array): number {
  let maxSquaredNorm = 0;
  for (let atomIndex = 0; atomIndex < vectors.length / 3; atomIndex++) {
    maxSquaredNorm = Math.max(maxSquaredNorm, computeSquaredNorm(vectors, atomIndex));
  }
  return Math.sqrt(maxSquaredNorm);
}

/** Returns the inner product of two 3N-dimensional vectors. */
export function computeInnerProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** target *= factor */
export function scaleArray(target: Float64Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] *= factor;
  }
}

/** target += factor·source */
export function addScaledArray(target: Float64Array, source: Float64Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] += factor * source[index];
  }
}

export function zeroComponents(target: Float64Array, indices: readonly number[]): void {
  for (const index of indices) {
    target[index] = 0;
  }
}
