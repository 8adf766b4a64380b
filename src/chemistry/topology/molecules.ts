import type { Molecule } from './types';

/** Returns the entry of `groups` that holds each atom. Atoms in no group leave holes. */
export function indexByAtom<Group extends { atomIndices: readonly number[] }>(
  groups: readonly Group[]
): Group[] {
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
