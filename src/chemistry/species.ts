import { findBonds, listNeighbors } from './bonds';
import { findConnectedComponents } from './connectedComponents';
import type { ElementSymbol } from './elements';
import { formatFormula, formatHillFormula } from './formula';
import { removeSolvationContacts } from './solvation';
import type { Structure } from './structure';

/** Atoms that bonds hold together. A lone atom or ion is a molecule too. */
export interface Molecule {
  /** The Hill formula. */
  formula: string;
  /** Ascending. */
  atomIndices: number[];
}

/** Maps a Hill formula to its number of molecules. */
export type SpeciesCounts = Record<string, number>;

/**
 * Returns the molecules that the flat index pairs in `bonds` form, ordered by their first atom.
 * Solvent around Li or Na does not join its molecule.
 */
export function findMolecules(
  elements: readonly ElementSymbol[],
  bonds: ArrayLike<number>
): Molecule[] {
  const neighbors = removeSolvationContacts(elements, listNeighbors(elements.length, bonds));
  return findConnectedComponents(neighbors).map(atomIndices => ({
    formula: formatHillFormula(atomIndices.map(atomIndex => elements[atomIndex])),
    atomIndices,
  }));
}

export function countSpecies(molecules: readonly Molecule[]): SpeciesCounts {
  const counts: SpeciesCounts = {};
  for (const { formula } of molecules) {
    counts[formula] = (counts[formula] ?? 0) + 1;
  }
  return counts;
}

/** Returns the species of one structure, with no knowledge of the motion that led to it. */
export function findSpecies(structure: Structure): SpeciesCounts {
  return countSpecies(findMolecules(structure.elements, findBonds(structure).bonds));
}

export function listAtomIndices(molecules: readonly Molecule[]): number[] {
  return molecules.flatMap(molecule => molecule.atomIndices);
}

/** Returns one list of molecules per formula, in order of first occurrence. */
export function groupBySpecies(molecules: readonly Molecule[]): Molecule[][] {
  const groups: Record<string, Molecule[]> = {};
  for (const molecule of molecules) {
    (groups[molecule.formula] ??= []).push(molecule);
  }
  return Object.values(groups);
}

/** Returns the formula as chemists write it. `elements` are those of the whole structure. */
export function formatMolecule(molecule: Molecule, elements: readonly ElementSymbol[]): string {
  return formatFormula(molecule.atomIndices.map(atomIndex => elements[atomIndex]));
}
