import { MAX_ATOM_COUNT } from '../limits';
import { isAtomRow, parseRecord, PLAIN_LAYOUT, type ParsedRow } from '../xyz/columns';
import { createFailure } from '../xyz/errors';
import { countLineBreaks, type NumberedLine } from '../xyz/frames';
import { createContent } from './content';
import type { ReadResult } from './types';

const ATOM_RECORD = /^[ \t\uFEFF]*(ATOM|HETATM)[^\S\r\n]*\d.*/gm;
const MODEL_END = /^[ \t]*ENDMDL/gm;

/** Three numbers of 3 decimals, which may touch. Their columns shift when text is retyped. */
const COORDINATE = /([-\u2212]?\d{1,4}\.\d{3})\s*/.source;
const COORDINATES = new RegExp(COORDINATE.repeat(3));

/** The last fields of a record, such as `N1+` or `CL`. */
const ELEMENT_AND_CHARGE = /\s([a-z]{1,2})\s?(?:(\d)([+-])|([+-])(\d)|0)?$/i;

/** Column 17, in a record whose columns are intact up to the x coordinate's decimal point. */
const ALTERNATE_LOCATION = /^.{16}([A-Z1-9]).{17}\./;

/** A record has 80 columns. */
const MAX_RECORD_LENGTH = 200;

export function isPdb(text: string): boolean {
  return text.search(ATOM_RECORD) !== -1;
}

/** Reads the first model, and the first of an atom's alternate locations. */
export function parsePdb(text: string): ReadResult {
  const records = readAtomRecords(text.split(MODEL_END, 1)[0]);
  if (records.length === 0) {
    return createFailure([{ code: 'noAtoms', line: 1 }]);
  }
  if (records.length > MAX_ATOM_COUNT) {
    const { line } = records[MAX_ATOM_COUNT];
    return createFailure([{ code: 'tooManyAtoms', line, declaredCount: null }]);
  }
  const rows = records.map(parseAtomRecord);
  if (!rows.every(isAtomRow)) {
    return createFailure(rows.filter(row => 'code' in row));
  }
  return createContent(rows, records, {
    format: 'pdb',
    charge: records.reduce((sum, record) => sum + parseFormalCharge(record.text), 0),
    frameCount: text.match(MODEL_END)?.length ?? 1,
  });
}

/** Stops after MAX_ATOM_COUNT + 1 records. */
function readAtomRecords(text: string): NumberedLine[] {
  const records: NumberedLine[] = [];
  const locationsByResidue = new Map<string, string>();
  let line = 1;
  let previousIndex = 0;
  for (const match of text.matchAll(ATOM_RECORD)) {
    line += countLineBreaks(text.slice(previousIndex, match.index));
    previousIndex = match.index;
    const record = match[0].trim().slice(0, MAX_RECORD_LENGTH);
    const location = ALTERNATE_LOCATION.exec(record)?.[1];
    // Columns 22 to 27: the chain, the sequence number and the insertion code.
    const residueId = record.slice(21, 27);
    if (location !== undefined && !locationsByResidue.has(residueId)) {
      locationsByResidue.set(residueId, location);
    }
    if (location === undefined || location === locationsByResidue.get(residueId)) {
      records.push({ line, text: record });
    }
    if (records.length > MAX_ATOM_COUNT) {
      break;
    }
  }
  return records;
}

function parseAtomRecord(record: NumberedLine): ParsedRow {
  const coordinates = COORDINATES.exec(record.text)?.slice(1) ?? [];
  const symbol = ELEMENT_AND_CHARGE.exec(record.text)?.[1] ?? inferSymbol(record.text);
  return parseRecord({ ...record, tokens: [symbol, ...coordinates] }, PLAIN_LAYOUT);
}

/**
 * Without an element field, the atom's name starts with the symbol. A symbol of two letters starts
 * in column 13, so ` CA ` is a carbon and `CA  ` is calcium. So does a hydrogen's long name.
 */
function inferSymbol(record: string): string {
  const [, prefix = '', letters = ''] = /^([A-Z]+\s*\d+\s+\d?)([a-z]+)/i.exec(record) ?? [];
  const startsInColumn13 = prefix.length === 12 && !letters.startsWith('H');
  return letters.slice(0, startsInColumn13 || /^(CL|BR|SI|LI)/i.test(letters) ? 2 : 1);
}

function parseFormalCharge(record: string): number {
  const [, , size, sign, leadingSign, trailingSize] = ELEMENT_AND_CHARGE.exec(record) ?? [];
  return Number(`${sign ?? leadingSign ?? ''}${size ?? trailingSize ?? 0}`);
}
