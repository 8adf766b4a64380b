import { getPosition } from '@/src/chemistry/structure';
import type { Vector3 } from '@/src/chemistry/vector';
import { computeMedian } from '@/src/simulation/statistics';

/** A sphere around atom centres, in Å. */
export interface Bounds {
  center: Vector3;
  radius: number;
}

/** An atom is an outlier beyond `OUTLIER_FACTOR * median distance + OUTLIER_MARGIN` Å. */
const OUTLIER_FACTOR = 2.5;
const OUTLIER_MARGIN = 8;

function computeDistances(positions: Float64Array, point: Vector3): Float64Array {
  const [x, y, z] = point;
  const distances = new Float64Array(positions.length / 3);
  for (let atomIndex = 0, count = distances.length; atomIndex < count; atomIndex++) {
    const dx = positions[3 * atomIndex] - x;
    const dy = positions[3 * atomIndex + 1] - y;
    const dz = positions[3 * atomIndex + 2] - z;
    distances[atomIndex] = Math.sqrt(dx * dx + dy * dy + dz * dz);
  }
  return distances;
}

/** Returns the sphere around the centroid of `atomIndices`, which must not be empty. */
export function computeBounds(positions: Float64Array, atomIndices: readonly number[]): Bounds {
  const count = atomIndices.length;
  let [x, y, z] = [0, 0, 0];
  for (let index = 0; index < count; index++) {
    const offset = 3 * atomIndices[index];
    x += positions[offset] / count;
    y += positions[offset + 1] / count;
    z += positions[offset + 2] / count;
  }
  let maxSquaredDistance = 0;
  for (let index = 0; index < count; index++) {
    const offset = 3 * atomIndices[index];
    const dx = positions[offset] - x;
    const dy = positions[offset + 1] - y;
    const dz = positions[offset + 2] - z;
    maxSquaredDistance = Math.max(maxSquaredDistance, dx * dx + dy * dy + dz * dz);
  }
  return { center: [x, y, z], radius: Math.sqrt(maxSquaredDistance) };
}

/**
 * Returns the atoms inside `sphere`. If it holds none, the sphere first moves to the nearest atom.
 * `positions` must not be empty.
 */
export function findAtomsNear(positions: Float64Array, sphere: Bounds): number[] {
  const distances = computeDistances(positions, sphere.center);
  const atomIndices = findIndicesUpTo(distances, sphere.radius);
  if (atomIndices.length > 0) {
    return atomIndices;
  }
  const nearestPosition = getPosition(positions, distances.indexOf(Math.min(...distances)));
  return findIndicesUpTo(computeDistances(positions, nearestPosition), sphere.radius);
}

function findIndicesUpTo(values: Float64Array, limit: number): number[] {
  const indices: number[] = [];
  for (let index = 0, count = values.length; index < count; index++) {
    if (values[index] <= limit) {
      indices.push(index);
    }
  }
  return indices;
}

/** Returns every atom but those far from the majority. `positions` must not be empty. */
export function findInlierAtoms(positions: Float64Array): number[] {
  const [x, y, z] = [0, 1, 2].map(axis =>
    computeMedian(positions.filter((_, index) => index % 3 === axis))
  );
  const distances = computeDistances(positions, [x, y, z]);
  return findIndicesUpTo(distances, OUTLIER_FACTOR * computeMedian(distances) + OUTLIER_MARGIN);
}
