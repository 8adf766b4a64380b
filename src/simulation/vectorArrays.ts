/** Returns the length of the longest 3-vector in `vectors`, or NaN when any component is NaN. */
export function computeMaxNorm(vectors: Float64Array): number {
  let maxSquaredNorm = 0;
  for (let index = 0; index < vectors.length; index += 3) {
    const x = vectors[index];
    const y = vectors[index + 1];
    const z = vectors[index + 2];
    maxSquaredNorm = Math.max(maxSquaredNorm, x * x + y * y + z * z);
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
