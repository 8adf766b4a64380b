// Each array holds one 3-vector per atom.

/** A vector with less than this norm outside a subspace lies in that subspace. */
const MIN_INDEPENDENT_NORM = 1e-6;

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

/** Returns the length of a 3N-dimensional vector. */
export function computeArrayNorm(vector: Float64Array): number {
  return Math.sqrt(computeInnerProduct(vector, vector));
}

/** Subtracts from `target` its component along each vector of the orthonormal `basis`. */
export function removeProjections(target: Float64Array, basis: readonly Float64Array[]): void {
  for (const vector of basis) {
    addScaledArray(target, vector, -computeInnerProduct(target, vector));
  }
}

/** Makes `target` a unit vector orthogonal to `basis`. Returns false when it lies in their span. */
export function orthonormalizeVector(
  target: Float64Array,
  basis: readonly Float64Array[]
): boolean {
  removeProjections(target, basis);
  const norm = computeArrayNorm(target);
  scaleArray(target, 1 / norm);
  return norm > MIN_INDEPENDENT_NORM;
}

/** Returns an orthonormal basis of the span of `vectors` (Gram–Schmidt). */
export function createOrthonormalBasis(vectors: readonly Float64Array[]): Float64Array[] {
  const basis: Float64Array[] = [];
  for (const vector of vectors) {
    const candidate = vector.slice();
    if (orthonormalizeVector(candidate, basis)) {
      basis.push(candidate);
    }
  }
  return basis;
}

/** Returns the array indices of the x, y and z components of each atom. */
export function listCoordinateIndices(atomIndices: readonly number[]): number[] {
  return atomIndices.flatMap(atomIndex => [3 * atomIndex, 3 * atomIndex + 1, 3 * atomIndex + 2]);
}

/** Returns Σ weights[i]·vectors[i]. `vectors` must not be empty. */
export function combineArrays(
  vectors: readonly Float64Array[],
  weights: readonly number[]
): Float64Array {
  const sum = new Float64Array(vectors[0].length);
  vectors.forEach((vector, index) => addScaledArray(sum, vector, weights[index]));
  return sum;
}
