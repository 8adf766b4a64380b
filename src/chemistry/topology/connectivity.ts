import { computeRelativeLength, listNeighbors } from '../bonds';
import { ELEMENTS, isMetal, type ElementSymbol } from '../elements';
import type { Structure } from '../structure';
import type { Proximity } from './proximity';
import type { AdjacencyList, AtomPair } from './types';
import { canExpandOctet } from './valenceShells';

/** Which atoms belong together. Each list has one entry per atom. */
export interface Connectivity {
  covalentNeighbors: AdjacencyList;
  /** The contacts, bonded or stretched, that include Li or Na. */
  metalNeighbors: AdjacencyList;
  /** Flat pairs of a polar hydrogen and its acceptor. */
  hydrogenContacts: readonly number[];
}

/**
 * Selects the covalent bonds among the close pairs. A shared proton belongs to its nearest atom. A
 * stretched pair is a bond when both atoms have a dangling valence, or when it is one of
 * `previousNeighbors` and neither atom has replaced it, which is the hysteresis of a run.
 */
export function findConnectivity(
  structure: Structure,
  { bonds, stretchedBonds, hydrogenContacts }: Proximity,
  previousNeighbors?: AdjacencyList
): Connectivity {
  const { elements } = structure;
  const close = partitionPairs(elements, bonds);
  const stretched = partitionPairs(elements, stretchedBonds);
  const neighbors = listNeighbors(elements.length, close.covalentPairs);
  assignSharedProtons(structure, neighbors);

  const hasVacancy = (atom: number) => neighbors[atom].length < getMaxDegree(elements[atom]);
  // An anion's valence is taken by its metal.
  const isDangling = (atom: number) =>
    !close.metalPairs.includes(atom) && hasDanglingValence(elements, neighbors, atom);
  for (const [a, b] of sortByLength(structure, stretched.covalentPairs)) {
    if (
      hasVacancy(a) &&
      hasVacancy(b) &&
      (previousNeighbors?.[a].includes(b) || (isDangling(a) && isDangling(b)))
    ) {
      neighbors[a].push(b);
      neighbors[b].push(a);
    }
  }
  return {
    covalentNeighbors: neighbors,
    metalNeighbors: listNeighbors(elements.length, close.metalPairs.concat(stretched.metalPairs)),
    hydrogenContacts,
  };
}

/** Returns the flat index `pairs` as tuples, the shortest relative to its atoms' radii first. */
export function sortByLength(structure: Structure, pairs: readonly number[]): AtomPair[] {
  const entries: { pair: AtomPair; length: number }[] = [];
  for (let index = 0; index < pairs.length; index += 2) {
    const pair: AtomPair = [pairs[index], pairs[index + 1]];
    entries.push({ pair, length: computeRelativeLength(structure, pair[0], pair[1]) });
  }
  return entries.sort((a, b) => a.length - b.length).map(entry => entry.pair);
}

function partitionPairs(
  elements: readonly ElementSymbol[],
  pairs: Uint16Array
): { covalentPairs: number[]; metalPairs: number[] } {
  const covalentPairs: number[] = [];
  const metalPairs: number[] = [];
  for (let index = 0; index < pairs.length; index += 2) {
    const hasMetal = isMetal(elements[pairs[index]]) || isMetal(elements[pairs[index + 1]]);
    (hasMetal ? metalPairs : covalentPairs).push(pairs[index], pairs[index + 1]);
  }
  return { covalentPairs, metalPairs };
}

/** Leaves each hydrogen its shortest bond. One that bridges a bond, as in B₂H₆, keeps both ends. */
function assignSharedProtons(structure: Structure, neighbors: number[][]): void {
  structure.elements.forEach((element, hydrogen) => {
    if (element !== 'H' || neighbors[hydrogen].length < 2) {
      return;
    }
    const getLength = (atom: number) => computeRelativeLength(structure, hydrogen, atom);
    const [nearest, ...others] = [...neighbors[hydrogen]].sort(
      (a, b) => getLength(a) - getLength(b)
    );
    for (const other of others.filter(atom => !neighbors[nearest].includes(atom))) {
      neighbors[hydrogen] = neighbors[hydrogen].filter(atom => atom !== other);
      neighbors[other] = neighbors[other].filter(atom => atom !== hydrogen);
    }
  });
}

/** The most neighbours in a common molecule or ion, such as H₃O⁺, NH₄⁺ or SF₆. */
function getMaxDegree(element: ElementSymbol): number {
  const { valence } = ELEMENTS[element];
  if (valence === 1) {
    return 1;
  }
  return canExpandOctet(element) ? 6 : Math.min(4, valence + 1);
}

/** A free valence dangles when no neighbour has one to pair with, or the electron count is odd. */
function hasDanglingValence(
  elements: readonly ElementSymbol[],
  neighbors: AdjacencyList,
  atomIndex: number
): boolean {
  const hasFreeValence = (atom: number) =>
    neighbors[atom].length < ELEMENTS[elements[atom]].valence;
  if (!hasFreeValence(atomIndex)) {
    return false;
  }
  if (!neighbors[atomIndex].some(hasFreeValence)) {
    return true;
  }
  let electronCount = 0;
  const connectedAtoms = new Set([atomIndex]);
  for (const atom of connectedAtoms) {
    electronCount += ELEMENTS[elements[atom]].atomicNumber;
    neighbors[atom].forEach(neighbor => connectedAtoms.add(neighbor));
  }
  return electronCount % 2 === 1;
}
