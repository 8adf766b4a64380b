import { BOND_FACTOR, findCovalentPairs, listNeighbors } from '../bonds';
import { findContacts } from '../contacts';
import { ELEMENTS } from '../elements';
import { computeDistance } from '../geometry';
import { extractStructure, getAtomPosition, type Atom } from '../system';
import { computeSquaredDistance } from '../vector';

/** In Å. Add places every element at 1.5 Å, so a new atom's bonds do not follow from its radius. */
export const MAX_NEW_BOND_LENGTH = 2.1;
/** In Å. Two atoms with a common neighbour form a three-membered ring only below it. */
export const MAX_TRIANGLE_BOND_LENGTH = 1.8;

/** Returns the index of each atom's anchor, or null when it has none or the anchor was moved away. */
export function findAnchorIndices(atoms: readonly Atom[]): (number | null)[] {
  const indicesById = new Map(atoms.map((atom, atomIndex) => [atom.id, atomIndex]));
  return atoms.map(atom => {
    const anchorIndex = atom.anchorId === undefined ? undefined : indicesById.get(atom.anchorId);
    if (anchorIndex === undefined) {
      return null;
    }
    const squaredDistance = computeSquaredDistance(
      getAtomPosition(atom),
      getAtomPosition(atoms[anchorIndex])
    );
    return squaredDistance < MAX_NEW_BOND_LENGTH ** 2 ? anchorIndex : null;
  });
}

/**
 * Returns the bonds as flat index pairs with `a < b`. A new atom is bonded to its anchor, and to the
 * atoms with which it closes a ring. Other pairs follow the distance rule.
 */
export function findIntendedBonds(atoms: readonly Atom[]): number[] {
  const structure = extractStructure(atoms);
  const anchorIndices = findAnchorIndices(atoms);
  const hasNewAtom = (pair: number[]) => pair.some(atomIndex => anchorIndices[atomIndex] !== null);
  const covalentPairs = findCovalentPairs(structure, BOND_FACTOR);
  const anchorPairs = anchorIndices.flatMap((anchorIndex, atomIndex) =>
    anchorIndex === null ? [] : [anchorIndex, atomIndex]
  );
  if (anchorPairs.length === 0) {
    return covalentPairs;
  }

  const bonds = [
    ...splitIntoPairs(covalentPairs)
      .filter(pair => !hasNewAtom(pair))
      .flat(),
    ...anchorPairs,
  ];
  const neighbors = listNeighbors(atoms.length, bonds);
  const hasFreeValence = (index: number) =>
    neighbors[index].length < ELEMENTS[atoms[index].element].valence;
  const contacts = findContacts(
    structure.positions,
    atoms.map(() => MAX_NEW_BOND_LENGTH / 2)
  );
  const computePairDistance = ([a, b]: number[]) => computeDistance(structure.positions, a, b);
  const candidates = splitIntoPairs(contacts)
    .filter(hasNewAtom)
    .sort((first, second) => computePairDistance(first) - computePairDistance(second));
  for (const [a, b] of candidates) {
    const isBondAngle =
      neighbors[a].some(index => neighbors[b].includes(index)) &&
      computePairDistance([a, b]) > MAX_TRIANGLE_BOND_LENGTH;
    if (hasFreeValence(a) && hasFreeValence(b) && !neighbors[a].includes(b) && !isBondAngle) {
      bonds.push(a, b);
      neighbors[a].push(b);
      neighbors[b].push(a);
    }
  }
  return bonds;
}

/** Returns the part of `findIntendedBonds` that involves a new atom. */
export function findNewBonds(atoms: readonly Atom[]): number[] {
  const isNew = (atom: Atom) => atom.anchorId !== undefined;
  const pairs = atoms.some(isNew) ? splitIntoPairs(findIntendedBonds(atoms)) : [];
  return pairs.filter(pair => pair.some(atomIndex => isNew(atoms[atomIndex]))).flat();
}

function splitIntoPairs(indices: readonly number[]): number[][] {
  return Array.from({ length: indices.length / 2 }, (_, index) =>
    indices.slice(2 * index, 2 * index + 2)
  );
}
