import type { Structure } from './structure';
import { perceiveTopology, type Molecule } from './topology';

/** Maps a Hill formula to its number of molecules, whatever their charge or isomer. */
export type SpeciesCounts = Record<string, number>;

export function countSpecies(molecules: readonly Molecule[]): SpeciesCounts {
  const counts: SpeciesCounts = {};
  for (const { formula } of molecules) {
    counts[formula] = (counts[formula] ?? 0) + 1;
  }
  return counts;
}

/** Returns the species of one structure, with no knowledge of the motion that led to it. */
export function findSpecies(structure: Structure, charge = 0): SpeciesCounts {
  return countSpecies(perceiveTopology(structure, charge).molecules);
}

/** Returns one list of molecules per key, in order of first occurrence. */
export function groupBySpecies<Item extends Pick<Molecule, 'key'>>(
  molecules: readonly Item[]
): Item[][] {
  const groups: Record<string, Item[]> = {};
  for (const molecule of molecules) {
    (groups[molecule.key] ??= []).push(molecule);
  }
  return Object.values(groups);
}

/**
 * Returns a distinct label for each key of `molecules`. Isomers that share a label get their name
 * from `findName`, as in `C₆H₁₂ (cyclohexane)`, or else a number, as in `C₆H₁₂ (isomer 2)`. The
 * numbers follow the keys, so they do not depend on the order of `molecules`.
 */
export function labelSpecies(
  molecules: readonly Pick<Molecule, 'key' | 'label'>[],
  findName?: (key: string) => string | undefined
): Record<string, string> {
  const species = groupBySpecies(molecules).map(([molecule]) => molecule);
  const entries = species.map(({ key, label }) => {
    const isomerKeys = species
      .filter(other => other.label === label)
      .map(other => other.key)
      .sort();
    if (isomerKeys.length === 1) {
      return [key, label];
    }
    return [key, `${label} (${findName?.(key) ?? `isomer ${isomerKeys.indexOf(key) + 1}`})`];
  });
  return Object.fromEntries(entries);
}
