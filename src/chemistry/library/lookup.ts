import { formatHillFormula } from '../formula';
import type { ChargedStructure } from '../structure';
import { matchesCondensedFormula } from './condensedFormula';
import { getLibraryStructure, type LibraryEntry } from './entry';
import { convertToAsciiFormula, parseFormula } from './formulaText';
import { ENTRIES_JSON } from './generated/entries';
import { normalizeFormula, normalizeName } from './names';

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

/** Returns the atoms and the charge of `getLibraryEntry(name)`. */
export function getLibraryMolecule(name: string): ChargedStructure {
  const entry = getLibraryEntry(name);
  return { structure: getLibraryStructure(entry), charge: entry.charge };
}

/**
 * Returns the entries that have the atoms of the formula `text`, however they are bonded. A formula
 * without a charge matches ions only when it matches nothing neutral.
 */
export function findLibraryIsomers(text: string): LibraryEntry[] {
  const formula = parseFormula(text);
  if (!formula) {
    return [];
  }
  const hillFormula = formatHillFormula(formula.elements);
  const candidates = listLibraryEntries().filter(entry => entry.hillFormula === hillFormula);
  const isomers = candidates.filter(entry => entry.charge === (formula.charge ?? 0));
  return isomers.length === 0 && formula.charge === null ? candidates : isomers;
}

/**
 * Returns the entries that `text` is a formula of: every isomer for `C2H6O`, ethanol for `C2H5OH`
 * and `CH3CH2OH`, and not ethanenitrile for `CH3NC`.
 */
export function findLibraryEntriesByFormula(text: string): LibraryEntry[] {
  const isomers = findLibraryIsomers(text);
  const asciiFormula = convertToAsciiFormula(text.trim());
  if (isomers.every(entry => entry.hillFormula === asciiFormula)) {
    return isomers;
  }
  const writtenElements = parseFormula(text)?.elements ?? [];
  const matches = isomers.filter(
    entry =>
      normalizeFormula(entry.formula) === normalizeFormula(text) ||
      matchesCondensedFormula(getLibraryStructure(entry), writtenElements)
  );
  return matches.length > 0 || impliesBonds(asciiFormula) ? matches : isomers;
}

/** True when `asciiFormula` repeats an element, or is a chain such as `HNC`. False for `NaClO`. */
function impliesBonds(asciiFormula: string): boolean {
  const symbols: string[] = asciiFormula.match(/[A-Z][a-z]?/g) ?? [];
  const isCarbonChain = symbols.includes('C') && !/\d/.test(asciiFormula);
  return isCarbonChain || new Set(symbols).size < symbols.length;
}
