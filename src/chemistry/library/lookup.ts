import { formatHillFormula } from '../formula';
import type { LibraryEntry } from './entry';
import { convertToAsciiFormula, parseFormula } from './formulaText';
import { ENTRIES_JSON } from './generated/entries';
import { normalizeName } from './names';

let entries: readonly LibraryEntry[] | undefined;

/** Returns every entry, the most familiar first. The first call parses them, so launch does not. */
export function listLibraryEntries(): readonly LibraryEntry[] {
  entries ??= JSON.parse(ENTRIES_JSON) as LibraryEntry[];
  return entries;
}

/** Returns the entry that has `name` as one of its names, in any letter case and punctuation. */
export function findLibraryEntry(name: string): LibraryEntry | undefined {
  const nameKey = normalizeName(name);
  return listLibraryEntries().find(entry => entry.nameKeys.includes(nameKey));
}

/** Like `findLibraryEntry`, for a name that is written in the source code. */
export function getLibraryEntry(name: string): LibraryEntry {
  const entry = findLibraryEntry(name);
  if (!entry) {
    throw new RangeError(`name must be the name of a library entry, got "${name}"`);
  }
  return entry;
}

/**
 * Returns the entries that `text` is a formula of: ethanol for `C2H5OH`, and every isomer for
 * `C2H6O`. A formula without a charge matches ions only when it matches nothing neutral.
 */
export function findLibraryEntriesByFormula(text: string): LibraryEntry[] {
  const formula = parseFormula(text);
  if (!formula) {
    return [];
  }
  const hillFormula = formatHillFormula(formula.elements);
  const candidates = listLibraryEntries().filter(entry => entry.hillFormula === hillFormula);
  const isomers = candidates.filter(entry => entry.charge === (formula.charge ?? 0));
  if (isomers.length === 0) {
    return formula.charge === null ? candidates : [];
  }
  const asciiFormula = convertToAsciiFormula(text.trim());
  const exactMatches = isomers.filter(
    entry => convertToAsciiFormula(entry.formula) === asciiFormula
  );
  return asciiFormula !== hillFormula && exactMatches.length > 0 ? exactMatches : isomers;
}
