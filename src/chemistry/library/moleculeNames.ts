import type { LibraryEntry } from './entry';
import { listLibraryEntries } from './lookup';

export type MoleculeNames = Pick<LibraryEntry, 'name' | 'synonyms'>;

/** Matches `(R)-`, `(2S,3R)-`, `D-` and `L-`. */
const HANDEDNESS_PATTERN = /\((\w*[RS],?)+\)-|\b[DL]-/;

let entriesByKey: Map<string | null, LibraryEntry[]> | undefined;

/**
 * Returns the names of the molecule whose `key` from `perceiveTopology` is `moleculeKey`. Mirror
 * images share a key, so the names say nothing about handedness: (S)-carvone is `Carvone`.
 */
export function findMoleculeNames(moleculeKey: string): MoleculeNames | undefined {
  entriesByKey ??= groupEntriesByKey();
  const entries = entriesByKey.get(moleculeKey);
  if (!entries) {
    return undefined;
  }
  const [{ name, synonyms }] = entries;
  return {
    name: name.replace(HANDEDNESS_PATTERN, ''),
    // A common name such as "spearmint" belongs to one of two mirror images.
    synonyms: entries.length > 1 ? [] : synonyms.filter(text => !HANDEDNESS_PATTERN.test(text)),
  };
}

function groupEntriesByKey() {
  const groups = new Map<string | null, LibraryEntry[]>();
  for (const entry of listLibraryEntries()) {
    groups.set(entry.moleculeKey, [...(groups.get(entry.moleculeKey) ?? []), entry]);
  }
  return groups;
}
