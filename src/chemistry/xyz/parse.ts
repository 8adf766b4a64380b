import { findOverlaps } from '../contacts';
import { computeDistance } from '../geometry';
import { createStructure, getPosition, type AtomRow, type Structure } from '../structure';
import { parseCharge, parseColumnLayout, type ColumnLayout } from './comment';
import {
  describeXyzError,
  MAX_COORDINATE,
  MAX_XYZ_ERROR_COUNT,
  MAX_XYZ_TEXT_LENGTH,
  type XyzError,
} from './errors';
import { countFrames, readFirstFrame, type NumberedLine } from './frames';
import { validateHeader } from './header';
import { parseElement, parseNumber, splitTokens } from './tokens';

export interface ParsedXyz {
  ok: true;
  /** The first frame. */
  structure: Structure;
  /** From `charge=N` in the comment; `null` when the comment has none. */
  charge: number | null;
  frameCount: number;
}

/** A failure holds 1 to MAX_XYZ_ERROR_COUNT errors, in line order. */
export type XyzResult = ParsedXyz | { ok: false; errors: XyzError[] };

/** Parses XYZ text from a user. Never throws. docs/formats.md lists the accepted dialects. */
export function parseXyz(text: string, { checkGeometry = true } = {}): XyzResult {
  if (text.length > MAX_XYZ_TEXT_LENGTH) {
    return createFailure([{ code: 'textTooLarge', line: 1 }]);
  }
  if (text.includes('\0')) {
    return createFailure([{ code: 'notText', line: 1 }]);
  }
  const frame = readFirstFrame(text);
  if (frame === null) {
    return createFailure([{ code: 'noAtoms', line: 1 }]);
  }
  const headerError = validateHeader(frame);
  if (headerError !== null) {
    return createFailure([headerError]);
  }

  const { commentLine, atomLines } = frame;
  const layout = parseColumnLayout(commentLine.text);
  const rows = atomLines.map(atomLine => parseAtomLine(atomLine, layout));
  if (!rows.every(isAtomRow)) {
    return createFailure(rows.filter(row => 'code' in row));
  }
  const structure = createStructure(rows);
  const { charge, errors } = parseCharge(commentLine, structure.elements);
  if (checkGeometry) {
    errors.push(...validateGeometry(structure, atomLines));
  }
  if (errors.length > 0) {
    return createFailure(errors);
  }
  return { ok: true, structure, charge, frameCount: countFrames(text) };
}

/**
 * Parses XYZ that the app bundled or wrote, and throws when it is malformed. Distances are not
 * checked, because a run can leave atoms closer or farther than a paste may put them.
 */
export function parseTrustedXyz(text: string): Structure {
  const result = parseXyz(text, { checkGeometry: false });
  if (!result.ok) {
    throw new SyntaxError(`text must be valid XYZ. ${describeXyzError(result.errors[0]).message}`);
  }
  return result.structure;
}

function createFailure(errors: XyzError[]): XyzResult {
  return { ok: false, errors: errors.slice(0, MAX_XYZ_ERROR_COUNT) };
}

function isAtomRow(row: AtomRow | XyzError): row is AtomRow {
  return Array.isArray(row);
}

function parseAtomLine({ line, text }: NumberedLine, layout: ColumnLayout): AtomRow | XyzError {
  const { elementIndex, xIndex } = layout;
  const tokenCount = Math.max(elementIndex + 1, xIndex + 3);
  const tokens = splitTokens(text, tokenCount);
  if (tokens.length < tokenCount) {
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

/** Returns at most one error for each atom. */
function validateGeometry({ positions }: Structure, atomLines: NumberedLine[]): XyzError[] {
  const pairs = findOverlaps(positions);
  const earlierOverlappingAtoms = new Map<number, number>();
  for (let index = 0; index < pairs.length; index += 2) {
    earlierOverlappingAtoms.set(pairs[index + 1], pairs[index]);
  }

  return atomLines.flatMap(({ line }, atomIndex): XyzError[] => {
    if (getPosition(positions, atomIndex).some(value => Math.abs(value) > MAX_COORDINATE)) {
      return [{ code: 'coordinateOutOfRange', line }];
    }
    const otherIndex = earlierOverlappingAtoms.get(atomIndex);
    if (otherIndex === undefined) {
      return [];
    }
    const distance = computeDistance(positions, atomIndex, otherIndex);
    return [{ code: 'overlap', line, otherLine: atomLines[otherIndex].line, distance }];
  });
}
