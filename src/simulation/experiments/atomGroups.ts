// Each function treats the atoms at `atomIndices` of a 3N array as one group.

import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import {
  addScaledVector,
  addVectors,
  computeCrossProduct,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

export function selectPositions(
  positions: Float64Array,
  atomIndices: readonly number[]
): Float64Array {
  return Float64Array.from(atomIndices.flatMap(atomIndex => getPosition(positions, atomIndex)));
}

export function translateAtoms(
  positions: Float64Array,
  atomIndices: readonly number[],
  offset: Vector3
): void {
  for (const atomIndex of atomIndices) {
    positions.set(addVectors(getPosition(positions, atomIndex), offset), 3 * atomIndex);
  }
}

/** Rotates about the line through `origin` along the unit vector `axis` (Rodrigues' formula). */
export function rotateAtoms(
  positions: Float64Array,
  atomIndices: readonly number[],
  { origin, axis, angleRadians }: { origin: Vector3; axis: Vector3; angleRadians: number }
): void {
  const sine = Math.sin(angleRadians);
  const versine = 1 - Math.cos(angleRadians);
  for (const atomIndex of atomIndices) {
    const position = getPosition(positions, atomIndex);
    const tangential = computeCrossProduct(axis, subtractVectors(position, origin));
    const inward = computeCrossProduct(axis, tangential);
    const rotated = addScaledVector(addScaledVector(position, tangential, sine), inward, versine);
    positions.set(rotated, 3 * atomIndex);
  }
}

/** Returns the shortest distance in Å between an atom of each group. */
export function measureGap(
  positions: Float64Array,
  firstIndices: readonly number[],
  secondIndices: readonly number[]
): number {
  return Math.min(
    ...firstIndices.flatMap(a => secondIndices.map(b => computeDistance(positions, a, b)))
  );
}
