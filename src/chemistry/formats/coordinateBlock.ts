import { MAX_ATOM_COUNT } from '../limits';
import { isAtomRow, parseUndeclaredColumns } from '../xyz/columns';
import { createFailure } from '../xyz/errors';
import type { NumberedLine } from '../xyz/frames';
import { createRecord, hasSerialNumber, isAtomRecord, splitRecords } from '../xyz/records';
import { isIntegerToken, isSymbolLike, parseElement, parseNumber } from '../xyz/tokens';
import { parseCharge, validateUnits } from '../xyz/validation';
import { createContent } from './content';
import type { FormatName, ReadResult } from './types';

const GAUSSIAN_ROUTE = /^#/;
const CHARGE_AND_MULTIPLICITY = /^([+\-\u2212]?\d+)[\s,]+\d+$/;
const ORCA_BLOCK_START = /^\*\s*xyz\s+(\S+)/i;

/** Matches `Charge = -1`, `charge: 2`, NWChem's `charge 1` and GAMESS's `ICHARG=1`. */
const CHARGE_FIELD = /\b(?:charge|icharg)[\s=:]+([+\-\u2212]?\d[^\s,;)]*)/i;

/**
 * Whether a line is an atom, or a damaged one. A damaged atom must be reported: as a title or a
 * footer it would be dropped silently.
 */
export function resemblesAtom(numberedLine: NumberedLine): boolean {
  const record = createRecord(numberedLine);
  if (isAtomRecord(record)) {
    return true;
  }
  const [first = '', ...others] = record.tokens.slice(hasSerialNumber(record.tokens) ? 1 : 0);
  const numberCount = others.slice(0, 3).filter(token => parseNumber(token) !== null).length;
  if (isSymbolLike(first) && parseElement(first) !== null) {
    return numberCount >= 2 || parseNumber(others[0] ?? '') !== null;
  }
  return (isSymbolLike(first) || isIntegerToken(first)) && numberCount >= 2;
}

/** Reads the atoms that start at `lines[startIndex]`, within a paper's or a program's own text. */
export function parseCoordinateBlock(
  lines: readonly NumberedLine[],
  startIndex: number
): ReadResult {
  const preamble = lines.slice(0, startIndex);
  const format = identifyProgram(preamble);
  const section =
    format === 'gaussian' ? readGaussianSection(lines, startIndex) : lines.slice(startIndex);
  const atomLines = section.filter(resemblesAtom);
  const detachedLine = atomLines.find((atomLine, index) => atomLine !== section[index]);
  if (detachedLine !== undefined) {
    return createFailure([{ code: 'severalBlocks', line: detachedLine.line }]);
  }
  const records = atomLines.flatMap(splitRecords);
  if (records.length > MAX_ATOM_COUNT) {
    return createFailure([{ code: 'tooManyAtoms', line: 1, declaredCount: null }]);
  }

  const rows = parseUndeclaredColumns(records);
  if (!rows.every(isAtomRow)) {
    return createFailure(rows.filter(row => 'code' in row));
  }
  const { token, line } = findChargeToken(preamble, section.slice(atomLines.length));
  const elements = rows.map(([element]) => element);
  const { charge, errors } = parseCharge(token, line, elements);
  errors.push(...validateUnits(lines));
  if (errors.length > 0) {
    return createFailure(errors);
  }
  return createContent(rows, records, { format, charge: charge ?? 0, frameCount: 1 });
}

function identifyProgram(preamble: readonly NumberedLine[]): FormatName {
  const lastText = preamble[preamble.length - 1]?.text ?? '';
  if (ORCA_BLOCK_START.test(lastText)) {
    return 'orca';
  }
  const hasRoute = preamble.some(({ text }) => GAUSSIAN_ROUTE.test(text));
  return hasRoute && CHARGE_AND_MULTIPLICITY.test(lastText) ? 'gaussian' : 'table';
}

/**
 * A blank line ends Gaussian's atoms, and later sections also hold rows of numbers. In
 * double-spaced text, only a wider gap than the one after the charge line ends them.
 */
function readGaussianSection(lines: readonly NumberedLine[], startIndex: number): NumberedLine[] {
  const computeGap = (index: number) => lines[index].line - lines[index - 1].line;
  let endIndex = startIndex + 1;
  while (endIndex < lines.length && computeGap(endIndex) <= computeGap(startIndex)) {
    endIndex++;
  }
  return lines.slice(startIndex, endIndex);
}

/** The line nearest to the atoms counts, and one of `preamble` before one of `footer`. */
function findChargeToken(
  preamble: readonly NumberedLine[],
  footer: readonly NumberedLine[]
): { token?: string; line: number } {
  const footerFields = footer.filter(({ text }) => CHARGE_FIELD.test(text));
  for (const { line, text } of [...preamble].reverse().concat(footerFields)) {
    const match =
      ORCA_BLOCK_START.exec(text) ?? CHARGE_AND_MULTIPLICITY.exec(text) ?? CHARGE_FIELD.exec(text);
    if (match !== null) {
      return { token: match[1], line };
    }
  }
  return { line: 1 };
}
