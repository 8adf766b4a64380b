import { findOverlaps } from '../contacts';
import { sumAtomicNumbers } from '../electrons';
import type { ElementSymbol } from '../elements';
import { computeDistance } from '../geometry';
import { isValidCharge } from '../limits';
import { getPosition, type Structure } from '../structure';
import { MAX_COORDINATE, MAX_XYZ_TEXT_LENGTH, type XyzError } from './errors';
import type { NumberedLine } from './frames';
import { parseNumber } from './tokens';

/** Lines of megabytes can overflow the backtracking stack of a regular expression. */
const LONG_LINE_LENGTH = 100_000;

/** Matches `bohr`, `(Bohr)`, `in bohr`, `! Bohrs` and `units=au`, but not an energy in a.u. */
const BOHR_UNITS =
  /^(bohr|a\.u\.)$|(\(|\bin )bohr\b|\bbohrs\b|\b(units?|coordinates)\W{1,3}(bohr|a\.?u)\b|^\$coord$/i;

/** Returns the problem that prevents `text` from being read in any format. */
export function validateText(text: string): XyzError | null {
  if (text.length > MAX_XYZ_TEXT_LENGTH) {
    return { code: 'textTooLarge', line: 1 };
  }
  return text.includes('\0') ? { code: 'notText', line: 1 } : findLongLine(text);
}

/** Looks for a block without a line break, which is faster than splitting 5 MB into lines. */
function findLongLine(text: string): XyzError | null {
  for (let end = LONG_LINE_LENGTH; end <= text.length; end += LONG_LINE_LENGTH) {
    if (!/[\r\n]/.test(text.slice(end - LONG_LINE_LENGTH, end))) {
      return { code: 'lineTooLong', line: text.slice(0, end).split(/\r\n?|\n/).length };
    }
  }
  return null;
}

/** Returns an error for each title or comment that declares bohr as the unit of length. */
export function validateUnits(lines: readonly NumberedLine[]): XyzError[] {
  return lines
    .filter(({ text }) => BOHR_UNITS.test(text))
    .map(({ line }) => ({ code: 'bohrUnits', line }));
}

/** `charge` is `null` when there is no `token`, or when there is an error. */
export function parseCharge(
  token: string | undefined,
  line: number,
  elements: readonly ElementSymbol[]
): { charge: number | null; errors: XyzError[] } {
  if (token === undefined) {
    return { charge: null, errors: [] };
  }
  const charge = parseNumber(token);
  if (charge === null || !isValidCharge(charge)) {
    return { charge: null, errors: [{ code: 'invalidCharge', line, token }] };
  }
  if (charge > sumAtomicNumbers(elements)) {
    return { charge: null, errors: [{ code: 'negativeElectronCount', line, charge }] };
  }
  return { charge, errors: [] };
}

/** Returns at most one error for each atom. `lines` holds the line number of each atom. */
export function validateGeometry({ positions }: Structure, lines: readonly number[]): XyzError[] {
  const pairs = findOverlaps(positions);
  const earlierOverlappingAtoms = new Map<number, number>();
  for (let index = 0; index < pairs.length; index += 2) {
    earlierOverlappingAtoms.set(pairs[index + 1], pairs[index]);
  }

  return lines.flatMap((line, atomIndex): XyzError[] => {
    if (getPosition(positions, atomIndex).some(value => Math.abs(value) > MAX_COORDINATE)) {
      return [{ code: 'coordinateOutOfRange', line }];
    }
    const otherIndex = earlierOverlappingAtoms.get(atomIndex);
    if (otherIndex === undefined) {
      return [];
    }
    const distance = computeDistance(positions, atomIndex, otherIndex);
    return [{ code: 'overlap', line, otherLine: lines[otherIndex], distance }];
  });
}
