import { findConnectedComponents } from './connectedComponents';
import { sumAtomicNumbers } from './electrons';
import { ELEMENTS, isMetal, type ElementSymbol } from './elements';

type AdjacencyList = readonly (readonly number[])[];

/**
 * Returns `neighbors` without the contacts between Li or Na and its solvent, which are as short as
 * its bonds. A metal keeps its bond to an atom with a free valence in a reactive fragment (NaCl,
 * NaOH, CH₃Li), and to another metal unless a solvent atom bridges the two.
 */
export function removeSolvationContacts(
  elements: readonly ElementSymbol[],
  neighbors: AdjacencyList
): AdjacencyList {
  if (!elements.some(isMetal)) {
    return neighbors;
  }
  const isMetalAtom = elements.map(isMetal);
  const bindingSites = findBindingSites(elements, neighbors);
  const isSolventAtom = (index: number) => !isMetalAtom[index] && !bindingSites.has(index);

  function isSolvationContact(a: number, b: number): boolean {
    if (isMetalAtom[a] && isMetalAtom[b]) {
      return neighbors[a].some(bridge => isSolventAtom(bridge) && neighbors[b].includes(bridge));
    }
    return (isMetalAtom[a] && isSolventAtom(b)) || (isMetalAtom[b] && isSolventAtom(a));
  }

  return neighbors.map((adjacent, a) => adjacent.filter(b => !isSolvationContact(a, b)));
}

/** Returns the atoms that have a free valence and belong to a reactive fragment. */
function findBindingSites(
  elements: readonly ElementSymbol[],
  neighbors: AdjacencyList
): Set<number> {
  const covalentNeighbors = neighbors.map((adjacent, a) =>
    adjacent.filter(b => !isMetal(elements[a]) && !isMetal(elements[b]))
  );
  const bindingSites = findConnectedComponents(covalentNeighbors)
    .filter(fragment => isReactiveFragment(fragment.map(index => elements[index])))
    .flat()
    .filter(index => covalentNeighbors[index].length < ELEMENTS[elements[index]].valence);
  return new Set(bindingSites);
}

/** A neutral fragment has unpaired electrons when their count is odd, or it is an atom or O₂. */
function isReactiveFragment(fragment: readonly ElementSymbol[]): boolean {
  const electronCount = sumAtomicNumbers(fragment);
  const isOxygen = fragment.every(symbol => symbol === 'O');
  return electronCount % 2 === 1 || fragment.length === 1 || isOxygen;
}
