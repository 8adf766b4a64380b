import { ELEMENT_SYMBOLS, ELEMENTS, type ElementSymbol } from '../elements';

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** The minus sign, and the hyphens and en dash that word processors put in its position. */
const UNICODE_MINUS = /[\u2212\u2010\u2011\u2013]/g;

/** A symbol with a serial number, such as `C1` or `Cl_2`. */
const NUMBERED_LABEL = /^([a-z]+)_?\d+$/i;

/** Keyed by lower-case symbol and by atomic number. */
const ELEMENTS_BY_TOKEN = new Map<string, ElementSymbol>(
  ELEMENT_SYMBOLS.flatMap(symbol => [
    [symbol.toLowerCase(), symbol],
    [String(ELEMENTS[symbol].atomicNumber), symbol],
  ])
);

/** The element and x, y, z. */
const ATOM_TOKEN_COUNT = 4;

/** Returns the first `maxCount` tokens. `\s` includes tabs, non-breaking spaces and the BOM. */
export function splitTokens(line: string, maxCount: number): string[] {
  return line.trim().split(/\s+/, maxCount);
}

/** Accepts a Unicode minus, a decimal comma and a Fortran `D` exponent. Returns `null` otherwise. */
export function parseNumber(token: string): number | null {
  if (DECIMAL_NUMBER.test(token)) {
    return Number(token);
  }
  const normalized = token.replace(UNICODE_MINUS, '-').replace(',', '.').replace(/d/i, 'e');
  return DECIMAL_NUMBER.test(normalized) ? Number(normalized) : null;
}

/** Accepts a symbol in any letter case, a numbered label or an atomic number. */
export function parseElement(token: string): ElementSymbol | null {
  const symbol = NUMBERED_LABEL.exec(token)?.[1] ?? token;
  return ELEMENTS_BY_TOKEN.get(symbol.toLowerCase()) ?? null;
}

/** Whether three numbers follow the first token, which need not be a supported element. */
export function isAtomLine(line: string): boolean {
  const tokens = splitTokens(line, ATOM_TOKEN_COUNT);
  return (
    tokens.length === ATOM_TOKEN_COUNT &&
    tokens.slice(1).every(token => parseNumber(token) !== null)
  );
}
