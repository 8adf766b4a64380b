import { listNeighbors } from '@/src/chemistry/bonds';
import { getPosition } from '@/src/chemistry/structure';
import type { Topology } from '@/src/chemistry/topology';
import type { AtomPair } from '@/src/chemistry/topology/types';
import { normalizeVector, subtractVectors } from '@/src/chemistry/vector';

import { computeCoordinate } from '../internalCoordinates';
import { rotateAtoms } from './atomGroups';
import { findComponentsByAtom, listBondedPairs, removePairs } from './bondGraph';

const MAX_BENT_ANGLE_DEGREES = 170;

/** A single bond outside any ring, with further atoms at both ends. */
export interface Rotor {
  atoms: AtomPair;
  /** The atoms on the side of each of `atoms`. */
  sides: [number[], number[]];
  /** Four atoms whose dihedral angle measures the rotation. */
  dihedralIndices: number[];
}

export function findRotors(topology: Topology): Rotor[] {
  const atomCount = topology.formalCharges.length;
  const pairs = listBondedPairs(topology);
  const neighbors = listNeighbors(atomCount, pairs.flat());
  return topology.molecules
    .flatMap(({ bonds }) => bonds)
    .filter(({ atoms, order }) => order === 1 && atoms.every(index => neighbors[index].length > 1))
    .map(({ atoms }): Rotor => {
      const [a, b] = atoms;
      const components = findComponentsByAtom(atomCount, removePairs(pairs, [atoms]));
      const [first, last] = atoms.map(
        index => neighbors[index].filter(neighbor => !atoms.includes(neighbor))[0]
      );
      return { atoms, sides: [components[a], components[b]], dihedralIndices: [first, a, b, last] };
    })
    .filter(({ sides }) => sides[0] !== sides[1]);
}

/** Rotates the second side of `rotor` about its bond. */
export function turnRotor(positions: Float64Array, rotor: Rotor, angleRadians: number): void {
  const [origin, end] = rotor.atoms.map(index => getPosition(positions, index));
  const axis = normalizeVector(subtractVectors(end, origin));
  rotateAtoms(positions, rotor.sides[1], { origin, axis, angleRadians });
}

/** A dihedral angle is undefined when three consecutive atoms of it are in a line. */
export function isDihedralDefined(
  positions: Float64Array,
  atomIndices: readonly number[]
): boolean {
  return [atomIndices.slice(0, 3), atomIndices.slice(1)].every(angleIndices => {
    const angle = computeCoordinate(positions, angleIndices);
    return Math.max(angle, 180 - angle) <= MAX_BENT_ANGLE_DEGREES;
  });
}
