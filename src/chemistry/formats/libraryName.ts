import {
  findLibraryEntriesByFormula,
  findLibraryEntry,
  getLibraryStructure,
  listLibraryEntries,
  type LibraryEntry,
} from '../library';
import { convertToAsciiFormula } from '../library/formulaText';
import { createFailure } from '../xyz/errors';
import type { Interpretation } from './errors';
import { isSmiles } from './smilesSyntax';
import type { ReadResult } from './types';

/** These have no implicit hydrogens, so they are the same molecule as a formula and as a SMILES. */
const INTERHALOGEN = /^(F|Cl|Br|I){2}$/;

/** Reads a name or a formula. Returns `null` when `text` is neither, or is only a SMILES. */
export function parseLibraryName(text: string, line: number): ReadResult | null {
  const isAlsoSmiles = isSmiles(text);
  const entries = findEntries(text).filter(entry => !isAlsoSmiles || isWrittenAs(entry, text));
  if (entries.length === 0) {
    return null;
  }
  const interpretations = entries.map(({ name }) => ({ label: name, text: name }));
  if (isAlsoSmiles && !INTERHALOGEN.test(text)) {
    interpretations.push(interpretAsSmiles(text));
  }
  if (interpretations.length > 1) {
    return createFailure([{ code: 'ambiguousName', line, text, interpretations }]);
  }
  const [entry] = entries;
  const { name, charge } = entry;
  return {
    ok: true,
    format: 'library',
    name,
    structure: getLibraryStructure(entry),
    charge,
    frameCount: 1,
  };
}

function findEntries(text: string): LibraryEntry[] {
  const namedEntry = findLibraryEntry(text);
  return namedEntry ? [namedEntry] : findLibraryEntriesByFormula(restoreFormulaCase(text));
}

/** The keyboard starts in lower case, so `nacl` means `NaCl`. */
function restoreFormulaCase(text: string): string {
  if (text !== text.toLowerCase()) {
    return text;
  }
  const formulas = listLibraryEntries().map(entry =>
    convertToAsciiFormula(entry.formula).replace(/[•^]/g, '')
  );
  return formulas.find(formula => formula.toLowerCase() === text) ?? text;
}

/**
 * Whether people write `entry` as the valid SMILES `text`. Carbon monoxide is `CO`, and `OCS` is
 * also `COS`, but oxygen is never `OO`. A lone symbol, such as `C` or `O`, is always a SMILES.
 */
function isWrittenAs(
  { name, synonyms, formula, hillFormula, atomCount }: LibraryEntry,
  text: string
): boolean {
  const bareFormula = formula.replace(/[^A-Za-z₀-₉]/g, '');
  const isReordered = atomCount > 2 && /^[A-Za-z]+$/.test(text + hillFormula);
  return isReordered || (atomCount > 1 && [bareFormula, name, ...synonyms].includes(text));
}

function interpretAsSmiles(smiles: string): Interpretation {
  const entry = listLibraryEntries().find(candidate => candidate.smiles === smiles);
  return { label: `${entry?.name ?? smiles} (SMILES)`, text: `SMILES: ${smiles}` };
}
