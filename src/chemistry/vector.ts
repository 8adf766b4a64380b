export type Vector3 = readonly [x: number, y: number, z: number];

export const ZERO_VECTOR: Vector3 = [0, 0, 0];

/** A vector shorter than this has no usable direction. */
const MIN_DIRECTION_LENGTH = 1e-9;

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `a + factor * b`. */
export function addScaledVector(a: Vector3, b: Vector3, factor: number): Vector3 {
  return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Returns a · (b × c), the determinant of the matrix with these columns. */
export function computeTripleProduct(a: Vector3, b: Vector3, c: Vector3): number {
  return computeDotProduct(a, computeCrossProduct(b, c));
}

export function computeLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Returns the unit vector along `vector`, or `fallback` when `vector` is zero. */
export function normalizeVector(vector: Vector3, fallback: Vector3 = [1, 0, 0]): Vector3 {
  const length = computeLength(vector);
  return length < MIN_DIRECTION_LENGTH ? fallback : scaleVector(vector, 1 / length);
}

export function computeSquaredDistance(a: Vector3, b: Vector3): number {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  const dz = a[2] - b[2];
  return dx * dx + dy * dy + dz * dz;
}
