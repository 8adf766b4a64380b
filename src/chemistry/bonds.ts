import { findContacts } from './contacts';
import { ELEMENTS, type ElementSymbol } from './elements';
import { computeDistance, computeSquaredAtomDistance } from './geometry';
import type { Structure } from './structure';

/** Two atoms are bonded below this multiple of the sum of their covalent radii. */
export const BOND_FACTOR = 1.2;

/** From BOND_FACTOR up to this multiple, a bond is forming or breaking. */
export const STRETCHED_BOND_FACTOR = 1.5;

/** Each list holds atom index pairs `[a0, b0, a1, b1, …]` with `a < b`, in no particular order. */
export interface BondLists {
  bonds: Uint16Array;
  stretchedBonds: Uint16Array;
}

/** Returns the sum of the covalent radii in Å. */
export function sumCovalentRadii(first: ElementSymbol, second: ElementSymbol): number {
  return ELEMENTS[first].covalentRadius + ELEMENTS[second].covalentRadius;
}

/** Returns the flat index pairs closer than `factor` times the sum of their covalent radii. */
export function findCovalentPairs(structure: Structure, factor: number): number[] {
  const radii = structure.elements.map(element => factor * ELEMENTS[element].covalentRadius);
  return findContacts(structure.positions, radii);
}

/** Returns the adjacency list of the graph whose edges are the flat index `pairs`. */
export function listNeighbors(atomCount: number, pairs: ArrayLike<number>): number[][] {
  const neighbors: number[][] = [];
  for (let atomIndex = 0; atomIndex < atomCount; atomIndex++) {
    neighbors.push([]);
  }
  for (let index = 0; index < pairs.length; index += 2) {
    neighbors[pairs[index]].push(pairs[index + 1]);
    neighbors[pairs[index + 1]].push(pairs[index]);
  }
  return neighbors;
}

/** Returns the distance of two atoms as a multiple of the sum of their covalent radii. */
export function computeRelativeLength(structure: Structure, a: number, b: number): number {
  const { elements, positions } = structure;
  return computeDistance(positions, a, b) / sumCovalentRadii(elements[a], elements[b]);
}

/**
 * Applies the distance rule to `pairs`, which must include every pair within STRETCHED_BOND_FACTOR.
 * Two atoms that share a bonded neighbour span a bond angle, so they have no stretched bond.
 */
export function findBonds(
  structure: Structure,
  pairs: ArrayLike<number> = findCovalentPairs(structure, STRETCHED_BOND_FACTOR)
): BondLists {
  const { elements, positions } = structure;
  const radii = elements.map(element => ELEMENTS[element].covalentRadius);

  const bonds: number[] = [];
  const longPairs: number[] = [];
  for (let index = 0; index < pairs.length; index += 2) {
    const a = pairs[index];
    const b = pairs[index + 1];
    const radiusSum = radii[a] + radii[b];
    const squaredFactor = computeSquaredAtomDistance(positions, a, b) / (radiusSum * radiusSum);
    if (squaredFactor < BOND_FACTOR * BOND_FACTOR) {
      bonds.push(a, b);
    } else if (squaredFactor < STRETCHED_BOND_FACTOR * STRETCHED_BOND_FACTOR) {
      longPairs.push(a, b);
    }
  }

  const neighbors = listNeighbors(elements.length, bonds);
  const stretchedBonds: number[] = [];
  for (let index = 0; index < longPairs.length; index += 2) {
    const a = longPairs[index];
    const b = longPairs[index + 1];
    if (!hasCommonIndex(neighbors[a], neighbors[b])) {
      stretchedBonds.push(a, b);
    }
  }
  return { bonds: new Uint16Array(bonds), stretchedBonds: new Uint16Array(stretchedBonds) };
}

function hasCommonIndex(first: readonly number[], second: readonly number[]): boolean {
  return first.some(atomIndex => second.includes(atomIndex));
}
