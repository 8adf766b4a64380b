import { computeCentroid } from '@/src/chemistry/geometry';

import { createOrthonormalBasis, listCoordinateIndices, removeProjections } from './vectorArrays';

const AXES = [0, 1, 2];

/** Returns an orthonormal basis of the translations and rotations: 6 vectors, or 5 or 3. */
export function createRigidMotionBasis(positions: Float64Array): Float64Array[] {
  const centroid = computeCentroid(positions);
  const translations = AXES.map(axis => positions.map((_, index) => Number(index % 3 === axis)));
  const rotations = AXES.map(firstAxis => {
    const secondAxis = (firstAxis + 1) % 3;
    const rotation = new Float64Array(positions.length);
    for (let offset = 0; offset < positions.length; offset += 3) {
      rotation[offset + firstAxis] = centroid[secondAxis] - positions[offset + secondAxis];
      rotation[offset + secondAxis] = positions[offset + firstAxis] - centroid[firstAxis];
    }
    return rotation;
  });
  return createOrthonormalBasis([...translations, ...rotations]);
}

/** Returns a function that removes each fragment's translation and rotation from a 3N-vector. */
export function createRigidMotionFilter(
  positions: Float64Array,
  fragments: readonly (readonly number[])[]
): (vectors: Float64Array) => void {
  const subspaces = fragments.map(listCoordinateIndices).map(indices => ({
    indices,
    basis: createRigidMotionBasis(selectComponents(positions, indices)),
  }));
  return vectors => {
    for (const { indices, basis } of subspaces) {
      const components = selectComponents(vectors, indices);
      removeProjections(components, basis);
      indices.forEach((index, fragmentIndex) => {
        vectors[index] = components[fragmentIndex];
      });
    }
  };
}

function selectComponents(vectors: Float64Array, indices: readonly number[]): Float64Array {
  return new Float64Array(indices.map(index => vectors[index]));
}
