import { ELEMENT_SYMBOLS, ELEMENTS, type ElementSymbol } from '../elements';
import { MAX_ATOM_COUNT } from '../limits';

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

/** One or two letters with an optional serial number, whether or not the element is supported. */
const SYMBOL_LIKE = /^[a-z]{1,2}(_?\d+)?$/i;

const INTEGER = /^[+\-\u2212]?\d+$/;

/** `\s` includes tabs, non-breaking spaces and the BOM. `|` and `&` are from Markdown and LaTeX. */
const SEPARATOR = /\s*(?:[;|&]|,(?=\s|$))\s*|\s+/;
const CSV_START = /^,*[^\s,;|&]+,\S/;
const QUOTED_DECIMAL_COMMA = /"([^",]*\d),(\d[^",]*)"/g;

/** Enough for a line that holds more than MAX_ATOM_COUNT atoms. */
const MAX_TOKEN_COUNT = 10 * MAX_ATOM_COUNT;

/** A serial number, the element and x, y, z. */
const MAX_INTEGER_CSV_FIELD_COUNT = 5;

/** Splits a row of a table. An empty cell between two others is an empty token. */
export function splitTokens(line: string): string[] {
  const text = line.replace(QUOTED_DECIMAL_COMMA, '$1.$2').replace(/"/g, '').trim();
  if (!CSV_START.test(text)) {
    return trimEmptyTokens(text.split(SEPARATOR, MAX_TOKEN_COUNT));
  }
  const fields = trimEmptyTokens(text.split(',', MAX_TOKEN_COUNT).map(field => field.trim()));
  // In `O,1,25,0,5,2`, separators cannot be distinguished from decimal commas.
  return text.includes('.') || fields.length <= MAX_INTEGER_CSV_FIELD_COUNT ? fields : [text];
}

function trimEmptyTokens(tokens: string[]): string[] {
  const isFilled = tokens.map(token => token !== '');
  return tokens.slice(isFilled.indexOf(true), isFilled.lastIndexOf(true) + 1);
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

export function isSymbolLike(token: string): boolean {
  return SYMBOL_LIKE.test(token);
}

export function isIntegerToken(token: string): boolean {
  return INTEGER.test(token);
}

/** Returns the number of consecutive numeric tokens from `startIndex`. */
export function countNumbers(tokens: readonly string[], startIndex: number): number {
  let index = startIndex;
  while (index < tokens.length && parseNumber(tokens[index]) !== null) {
    index++;
  }
  return index - startIndex;
}
