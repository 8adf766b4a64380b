import { convertToAsciiFormula } from './formulaText';

const GREEK_LETTER_NAMES: Readonly<Record<string, string>> = { α: 'alpha', β: 'beta', γ: 'gamma' };

/**
 * Returns a key that ignores letter case, spaces, punctuation and the spelling of sulfur. It keeps
 * the sign in `(−)-limonene`, which names one enantiomer.
 */
export function normalizeName(name: string): string {
  return convertToAsciiFormula(name)
    .toLowerCase()
    .replace(/[αβγ]/g, letter => GREEK_LETTER_NAMES[letter])
    .replace(/sulph/g, 'sulf')
    .replace('(-)', '−')
    .replace(/[-\s,.'’()[\]]/g, '');
}

/** Returns a key that ignores letter case and notation: `SO₄²⁻` and `so4 2-` give `so42-`. */
export function normalizeFormula(formula: string): string {
  return convertToAsciiFormula(formula)
    .toLowerCase()
    .replace(/[\s^=•]/g, '');
}
