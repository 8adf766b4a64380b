import { removeProjections, zeroComponents } from './vectorArrays';

/** The directions in which a search must not move. */
export interface FrozenSpace {
  /** Indices of single coordinates. */
  fixedIndices?: readonly number[];
  /** Orthonormal 3N-vectors that are zero at `fixedIndices`. */
  excludedDirections?: readonly Float64Array[];
}

export function removeFrozenComponents(
  vectors: Float64Array,
  { fixedIndices = [], excludedDirections = [] }: FrozenSpace
): void {
  zeroComponents(vectors, fixedIndices);
  removeProjections(vectors, excludedDirections);
}
