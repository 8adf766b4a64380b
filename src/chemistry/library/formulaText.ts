import { isElementSymbol, type ElementSymbol } from '../elements';
import { MAX_ATOM_COUNT } from '../limits';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';
const ASCII_SUPERSCRIPTS = '0123456789+-';

/** A charge of several units needs a separator, since `NO2-` is nitrite: `SO4^2-` or `SO4 2-`. */
const CHARGE_PATTERN = /(?:[\^ ](\d?))?([+-])$/;
/** Bonds and radical dots, which add no atom. */
const DECORATION_PATTERN = /[-=≡•·]/g;
const TOKEN_PATTERN = /([A-Z][a-z]?|\))([1-9]\d{0,2})?|[^]/g;

export interface ParsedFormula {
  elements: ElementSymbol[];
  /** `null` when the text gives no charge. */
  charge: number | null;
}

/** Converts `SO4^2-` to `SO₄²⁻`. */
export function convertToUnicodeFormula(asciiFormula: string): string {
  const [atoms, charge = ''] = asciiFormula.split('^');
  return (
    atoms.replace(/\d/g, digit => SUBSCRIPT_DIGITS[Number(digit)]) +
    charge.replace(/./g, character => SUPERSCRIPTS[ASCII_SUPERSCRIPTS.indexOf(character)])
  );
}

/** Converts `SO₄²⁻` to `SO4^2-`. */
export function convertToAsciiFormula(text: string): string {
  return text
    .replace(/[₀-₉]/g, digit => String(SUBSCRIPT_DIGITS.indexOf(digit)))
    .replace(/[⁰¹²³⁴-⁻]/, '^$&')
    .replace(/[⁰¹²³⁴-⁻]/g, character => ASCII_SUPERSCRIPTS[SUPERSCRIPTS.indexOf(character)])
    .replace(/[−–]/g, '-');
}

/** Parses a molecular or condensed formula such as `(CH3)3C+`. Returns `null` for other text. */
export function parseFormula(text: string): ParsedFormula | null {
  const asciiFormula = convertToAsciiFormula(text.trim());
  const elements = expandGroups(
    asciiFormula.replace(CHARGE_PATTERN, '').replace(DECORATION_PATTERN, '')
  );
  if (elements === null) {
    return null;
  }
  const [, magnitude, sign] = CHARGE_PATTERN.exec(asciiFormula) ?? [];
  return { elements, charge: sign ? Number(sign + (magnitude || '1')) : null };
}

function expandGroups(formula: string): ElementSymbol[] | null {
  const outerGroups: ElementSymbol[][] = [];
  let group: ElementSymbol[] = [];
  for (const [token, unit = token, count = '1'] of formula.matchAll(TOKEN_PATTERN)) {
    if (unit === '(') {
      outerGroups.push(group);
      group = [];
    } else if (isElementSymbol(unit)) {
      group = group.concat(repeatElements([unit], Number(count)));
    } else {
      const outerGroup = outerGroups.pop();
      if (unit !== ')' || !outerGroup) {
        return null;
      }
      group = outerGroup.concat(repeatElements(group, Number(count)));
    }
    if (group.length > MAX_ATOM_COUNT) {
      return null;
    }
  }
  return outerGroups.length === 0 && group.length > 0 ? group : null;
}

function repeatElements(elements: ElementSymbol[], count: number): ElementSymbol[] {
  return Array.from({ length: count }, () => elements).flat();
}
