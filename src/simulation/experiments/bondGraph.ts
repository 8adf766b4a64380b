import { listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import type { Topology } from '@/src/chemistry/topology';
import type { AtomPair } from '@/src/chemistry/topology/types';

/** Returns the covalent bonds and the ionic contacts. */
export function listBondedPairs({ molecules, ionicContacts }: Topology): AtomPair[] {
  const pairs = molecules.flatMap(({ bonds }) => bonds.map(bond => bond.atoms));
  for (let index = 0; index < ionicContacts.length; index += 2) {
    pairs.push([ionicContacts[index], ionicContacts[index + 1]]);
  }
  return pairs;
}

export function includesPair(pairs: readonly AtomPair[], [a, b]: readonly number[]): boolean {
  return pairs.some(pair => pair.includes(a) && pair.includes(b));
}

export function removePairs(pairs: readonly AtomPair[], removed: readonly AtomPair[]): AtomPair[] {
  return pairs.filter(pair => !includesPair(removed, pair));
}

/** Returns, for each atom, the atoms that `pairs` connect it to. Connected atoms share one array. */
export function findComponentsByAtom(atomCount: number, pairs: readonly AtomPair[]): number[][] {
  const componentsByAtom: number[][] = [];
  for (const component of findConnectedComponents(listNeighbors(atomCount, pairs.flat()))) {
    component.forEach(atomIndex => (componentsByAtom[atomIndex] = component));
  }
  return componentsByAtom;
}
