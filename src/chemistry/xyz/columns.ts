import { BOND_FACTOR, findCovalentPairs } from '../bonds';
import { findOverlaps } from '../contacts';
import { ELEMENTS } from '../elements';
import { createStructure, type AtomRow } from '../structure';
import type { XyzError } from './errors';
import { hasSerialNumber, type AtomRecord } from './records';
import { countNumbers, isIntegerToken, parseElement, parseNumber } from './tokens';

/** In u. Covers an isotope's mass in place of the standard atomic weight. */
const MASS_TOLERANCE = 0.02;

/** Token indices within an atom record. y and z follow x. */
export interface ColumnLayout {
  elementIndex: number;
  xIndex: number;
}

export const PLAIN_LAYOUT: ColumnLayout = { elementIndex: 0, xIndex: 1 };

export type ParsedRow = AtomRow | XyzError;

export function isAtomRow(row: ParsedRow): row is AtomRow {
  return Array.isArray(row);
}

export function parseRecord({ line, tokens }: AtomRecord, layout: ColumnLayout): ParsedRow {
  const { elementIndex, xIndex } = layout;
  if (tokens.length < Math.max(elementIndex + 1, xIndex + 3)) {
    return { code: 'missingCoordinates', line };
  }
  const element = parseElement(tokens[elementIndex]);
  if (element === null) {
    return { code: 'unknownElement', line, symbol: tokens[elementIndex] };
  }
  const coordinateTokens = tokens.slice(xIndex, xIndex + 3);
  const coordinates = coordinateTokens.map(parseNumber);
  const [x, y, z] = coordinates;
  if (x === null || y === null || z === null) {
    return { code: 'invalidCoordinate', line, token: coordinateTokens[coordinates.indexOf(null)] };
  }
  // An exponent such as 1e999 overflows to Infinity.
  return Number.isFinite(x + y + z) ? [element, x, y, z] : { code: 'coordinateOutOfRange', line };
}

/**
 * Parses records whose columns are not declared. With a surplus number, x is either the first or
 * the second number, and the result is one error unless the table rules out one of the two.
 */
export function parseUndeclaredColumns(records: readonly AtomRecord[]): ParsedRow[] {
  const elementIndex = findElementIndex(records);
  const firstIndex = elementIndex + 1;
  const parseFrom = (record: AtomRecord, xIndex: number) =>
    parseRecord(record, { elementIndex, xIndex });

  const multiAtomRecord = records.find(({ tokens }) => mayHoldMoreAtoms(tokens, firstIndex));
  if (multiAtomRecord !== undefined) {
    return [{ code: 'ambiguousColumns', line: multiAtomRecord.line }];
  }
  const rows = records.map(record => parseFrom(record, firstIndex));
  const wideRecords = records.filter(({ tokens }) => hasSurplusNumber(tokens, firstIndex));
  if (wideRecords.length === 0 || !rows.every(isAtomRow)) {
    return rows;
  }
  const shiftedRows = records.map(record =>
    parseFrom(record, wideRecords.includes(record) ? firstIndex + 1 : firstIndex)
  );
  const cells = wideRecords.map(({ tokens }) => tokens.slice(elementIndex));
  const isLabel = isLabelColumn(cells.map(([, first]) => first));
  const hasDecimalCoordinates = cells.every(row => !row.slice(2, 5).some(isIntegerToken));
  if (cells.every(repeatsElement) || (isLabel && hasDecimalCoordinates)) {
    return shiftedRows;
  }
  const isAmbiguous = isLabel
    ? isMolecular(shiftedRows) || (rows.length > 1 && !isMolecular(rows))
    : isMolecular(shiftedRows) && !isMolecular(rows);
  return isAmbiguous ? [{ code: 'ambiguousColumns', line: wideRecords[0].line }] : rows;
}

/** Returns 1 when a serial number precedes the symbol or the atomic number. */
function findElementIndex(records: readonly AtomRecord[]): number {
  const isNumbered =
    hasSerialNumber(records[0].tokens) ||
    records.every(
      ({ tokens }, index) =>
        tokens[0] === String(index + 1) &&
        countNumbers(tokens, 1) >= 4 &&
        /^[1-9]\d*$/.test(tokens[1])
    );
  return isNumbered ? 1 : 0;
}

/** Whether the numbers after z may be atomic numbers with coordinates: `1 0 0 0 1 0 0 0.74`. */
function mayHoldMoreAtoms(tokens: readonly string[], firstIndex: number): boolean {
  const surplus = tokens.slice(firstIndex + 3);
  return (
    surplus.length > 0 &&
    surplus.length % 4 === 0 &&
    countNumbers(surplus, 0) === surplus.length &&
    surplus.every((token, index) => index % 4 !== 0 || parseElement(token) !== null)
  );
}

/** A multiple of three numbers is a position followed by other vectors. */
function hasSurplusNumber(tokens: readonly string[], firstIndex: number): boolean {
  if (tokens.length <= firstIndex + 3) {
    return false;
  }
  const numberCount = countNumbers(tokens, firstIndex);
  return numberCount > 3 && numberCount % 3 !== 0;
}

/** Whether the first number is the element's nuclear charge, as in GAMESS, or its mass. */
function repeatsElement([symbol, first]: readonly string[]): boolean {
  const element = parseElement(symbol);
  const value = parseNumber(first);
  if (element === null || value === null) {
    return false;
  }
  const { atomicNumber, mass } = ELEMENTS[element];
  return value === atomicNumber || Math.abs(value - mass) < MASS_TOLERANCE;
}

/** Whether `column` holds Gaussian's freeze flags, 0 and −1, or serial numbers. */
function isLabelColumn(column: readonly string[]): boolean {
  const values = column.map(parseNumber);
  return (
    column.every(isIntegerToken) &&
    (values.every(value => value === 0 || value === -1) ||
      values.every((value, index) => value === index + 1))
  );
}

/** Whether every atom has a bond and none overlap. */
function isMolecular(rows: readonly ParsedRow[]): boolean {
  if (!rows.every(isAtomRow)) {
    return false;
  }
  const structure = createStructure(rows);
  const bondedIndices = new Set(findCovalentPairs(structure, BOND_FACTOR));
  return bondedIndices.size === rows.length && findOverlaps(structure.positions).length === 0;
}
