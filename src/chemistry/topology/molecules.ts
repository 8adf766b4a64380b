import { listNeighbors } from '../bonds';
import { findConnectedComponents } from '../connectedComponents';
import { sumValues } from '../sum';
import type { Molecule } from './types';

interface AtomGroup {
  atomIndices: readonly number[];
}

/** Returns the atoms of all `groups`, ascending. */
export function listAtomIndices(groups: readonly AtomGroup[]): number[] {
  return groups.flatMap(group => group.atomIndices).sort((a, b) => a - b);
}

/** Returns the bonds of all `molecules` as flat index pairs. */
export function listBondPairs(molecules: readonly Molecule[]): number[] {
  return molecules.flatMap(({ bonds }) => bonds.flatMap(bond => bond.atoms));
}

export function sumCharges(molecules: readonly Molecule[]): number {
  return sumValues(molecules.map(molecule => molecule.charge));
}

/** Returns the entry of `groups` that holds each atom. Atoms in no group leave holes. */
export function indexByAtom<Group extends AtomGroup>(groups: readonly Group[]): Group[] {
  const groupsByAtom: Group[] = [];
  for (const group of groups) {
    for (const atomIndex of group.atomIndices) {
      groupsByAtom[atomIndex] = group;
    }
  }
  return groupsByAtom;
}

export function sortByFirstAtom(molecules: readonly Molecule[]): Molecule[] {
  return [...molecules].sort((a, b) => a.atomIndices[0] - b.atomIndices[0]);
}

/** Identifies one molecule of a structure: its species, its atoms and their bonds. */
export function getMoleculeSignature({ key, atomIndices, bonds }: Molecule): string {
  return `${key} ${atomIndices.join()} ${bonds.map(bond => bond.atoms).join()}`;
}

/** Returns those of `molecules` whose signature none of `excluded` has. */
export function subtractMolecules(
  molecules: readonly Molecule[],
  excluded: readonly Molecule[]
): Molecule[] {
  const excludedByAtom = indexByAtom(excluded);
  return molecules.filter(molecule => {
    const other = excludedByAtom[molecule.atomIndices[0]];
    return other !== molecule && !(other && haveSameSignature(molecule, other));
  });
}

function haveSameSignature(first: Molecule, second: Molecule): boolean {
  const areEqual = (a: readonly number[], b: readonly number[]) =>
    a.every((value, index) => value === b[index]);
  // Equal keys imply equal numbers of atoms and bonds.
  return (
    first.key === second.key &&
    areEqual(first.atomIndices, second.atomIndices) &&
    first.bonds.every((bond, index) => areEqual(bond.atoms, second.bonds[index].atoms))
  );
}

/** Returns `molecules` with `replacements` for those of the same atoms, or itself without any. */
export function replaceMolecules(molecules: Molecule[], replacements: Molecule[]): Molecule[] {
  if (replacements.length === 0) {
    return molecules;
  }
  const replacedAtoms = new Set(listAtomIndices(replacements));
  const unchanged = molecules.filter(molecule => !replacedAtoms.has(molecule.atomIndices[0]));
  return sortByFirstAtom(unchanged.concat(replacements));
}

/** Returns `molecules` for a structure that holds only the ascending `atomIndices`. */
export function renumberAtoms(molecules: readonly Molecule[], atomIndices: number[]): Molecule[] {
  return molecules.map(molecule => ({
    ...molecule,
    atomIndices: molecule.atomIndices.map(atom => atomIndices.indexOf(atom)),
    bonds: molecule.bonds.map(bond => ({
      ...bond,
      atoms: [atomIndices.indexOf(bond.atoms[0]), atomIndices.indexOf(bond.atoms[1])],
    })),
  }));
}

/** Splits two groupings of the same atoms into the smallest parts that exchange no atom. */
export function groupBySharedAtoms<First extends AtomGroup, Second extends AtomGroup>(
  first: readonly First[],
  second: readonly Second[]
): [First[], Second[]][] {
  // The graph's nodes are the groups of `first` and then those of `second`. Each atom is an edge.
  const nodesByAtom = indexByAtom(first.map(({ atomIndices }, node) => ({ atomIndices, node })));
  const edges = second.flatMap(({ atomIndices }, index) =>
    atomIndices.flatMap(atom => [nodesByAtom[atom].node, first.length + index])
  );
  return findConnectedComponents(listNeighbors(first.length + second.length, edges)).map(nodes => [
    nodes.filter(node => node < first.length).map(node => first[node]),
    nodes.filter(node => node >= first.length).map(node => second[node - first.length]),
  ]);
}
