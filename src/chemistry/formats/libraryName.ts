import {
  findLibraryEntriesByFormula,
  findLibraryEntry,
  findLibraryIsomers,
  getLibraryStructure,
  listLibraryEntries,
  type LibraryEntry,
} from '../library';
import { convertToAsciiFormula } from '../library/formulaText';
import { normalizeFormula } from '../library/names';
import { createFailure } from '../xyz/errors';
import type { Interpretation } from './errors';
import { isSmiles } from './smilesSyntax';
import type { FormatFailure, ReadResult } from './types';

/** These have no implicit hydrogens, so they are the same molecule as a formula and as a SMILES. */
const INTERHALOGEN = /^(F|Cl|Br|I){2}$/;

const STATE_SYMBOL = / ?\((s|l|g|aq)\)$/;

/** Reads a name or a formula. Returns `null` when `text` is neither, or is only a SMILES. */
export function parseLibraryName(text: string, line: number): ReadResult | null {
  const isAlsoSmiles = isSmiles(text);
  const entries = findEntries(text).filter(entry => !isAlsoSmiles || isWrittenAs(entry, text));
  if (entries.length === 0) {
    return isAlsoSmiles ? null : suggestIsomers(text, line);
  }
  const interpretations = entries.map(interpretAsEntry);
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
  const substance = text.replace(STATE_SYMBOL, '');
  const namedEntry = findLibraryEntry(substance);
  return namedEntry
    ? [namedEntry]
    : [...new Set(restoreFormulas(substance).flatMap(findLibraryEntriesByFormula))];
}

/** Restores the letter case of `nacl` and the superscript of `SO42-`. `O2-` is O²⁻ or O₂⁻. */
function restoreFormulas(text: string): string[] {
  const formulaKey = normalizeFormula(text);
  const formulas = listLibraryEntries()
    .filter(entry => entry.formulaKeys.includes(formulaKey))
    .map(entry => convertToAsciiFormula(entry.formula))
    .filter(formula => {
      const plainFormula = formula.replace(/[•^]/g, '');
      return text === plainFormula || text === plainFormula.toLowerCase();
    });
  return formulas.length > 0 ? formulas : [text];
}

function suggestIsomers(text: string, line: number): FormatFailure | null {
  const interpretations = findLibraryIsomers(text).map(interpretAsEntry);
  return interpretations.length === 0
    ? null
    : createFailure([{ code: 'unknownIsomer', line, text, interpretations }]);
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

function interpretAsEntry({ name }: LibraryEntry): Interpretation {
  return { label: name, text: name };
}

function interpretAsSmiles(smiles: string): Interpretation {
  const entry = listLibraryEntries().find(candidate => candidate.smiles === smiles);
  return { label: `${entry?.name ?? smiles} (SMILES)`, text: `SMILES: ${smiles}` };
}
