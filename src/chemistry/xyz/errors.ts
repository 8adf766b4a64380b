import { ELEMENT_SYMBOLS } from '../elements';
import { formatAtomCount } from '../labels';
import { CHARGE_RANGE, MAX_ATOM_COUNT, MIN_ATOM_DISTANCE } from '../limits';

export const MAX_XYZ_MEGABYTES = 5;
export const MAX_XYZ_TEXT_LENGTH = MAX_XYZ_MEGABYTES * 1_000_000;
const MAX_XYZ_ERROR_COUNT = 20;

/** Largest absolute coordinate in Å. */
export const MAX_COORDINATE = 10_000;

const MAX_QUOTED_LENGTH = 20;

/** `line` is 1-based and counts blank lines. `declaredCount` is null for text without a header. */
export type XyzError = { line: number } & (
  | { code: 'textTooLarge' }
  | { code: 'lineTooLong' }
  | { code: 'notText' }
  | { code: 'noAtoms' }
  | { code: 'missingHeader'; atomCount: number }
  | { code: 'missingComment' }
  | { code: 'invalidCount'; text: string }
  | { code: 'tooManyAtoms'; declaredCount: number | null }
  | { code: 'countMismatch'; declaredCount: number; actualCount: number }
  | { code: 'trailingText'; text: string }
  | { code: 'invalidCharge'; token: string }
  | { code: 'negativeElectronCount'; charge: number }
  | { code: 'invalidSetting'; key: string; token: string; expected: string }
  | { code: 'bohrUnits' }
  | { code: 'ambiguousColumns' }
  | { code: 'unknownElement'; symbol: string }
  | { code: 'missingCoordinates' }
  | { code: 'invalidCoordinate'; token: string }
  | { code: 'coordinateOutOfRange' }
  | { code: 'overlap'; otherLine: number; distance: number }
);

/** Holds 1 to MAX_XYZ_ERROR_COUNT errors, in line order. */
export interface Failure<Cause> {
  ok: false;
  errors: Cause[];
}

export function createFailure<const Cause>(errors: readonly Cause[]): Failure<Cause> {
  return { ok: false, errors: errors.slice(0, MAX_XYZ_ERROR_COUNT) };
}

export interface ErrorDescription {
  /** The line and the cause, such as `Line 3: unknown element “Xe”`. */
  message: string;
  /** A sentence that says how to fix it. */
  hint: string;
}

export function describeXyzError(error: XyzError): ErrorDescription {
  const [cause, hint] = describeCause(error);
  return { message: `Line ${error.line}: ${cause}`, hint };
}

function describeCause(error: XyzError): [cause: string, hint: string] {
  switch (error.code) {
    case 'lineTooLong':
      return ['the line is too long', 'Put each atom on a line of its own.'];
    case 'textTooLarge':
      return [
        `the text is larger than ${MAX_XYZ_MEGABYTES} MB`,
        'Keep only the frame that you need.',
      ];
    case 'notText':
      return ['this is not plain UTF-8 text', 'Save the file as plain text with UTF-8 encoding.'];
    case 'noAtoms':
      return ['there are no atoms', 'Give the atom count, a comment, then one line for each atom.'];
    case 'missingHeader':
      return ['the header is missing', 'XYZ starts with the atom count and a comment line.'];
    case 'missingComment':
      return [
        'the comment line is missing',
        'A comment, which may be empty, goes between the count and the atoms.',
      ];
    case 'invalidCount':
      return [
        `${quoteText(error.text)} is not an atom count`,
        'XYZ starts with the number of atoms on a line of its own.',
      ];
    case 'tooManyAtoms':
      return [
        `more than ${MAX_ATOM_COUNT} atoms${error.declaredCount ? ` (${error.declaredCount})` : ''}`,
        `A structure can have at most ${MAX_ATOM_COUNT} atoms.`,
      ];
    case 'countMismatch':
      return [
        `count mismatch, says ${formatAtomCount(error.declaredCount)} but lists ${formatListedCount(error.actualCount)}`,
        'Make the count equal to the number of atom lines.',
      ];
    case 'trailingText':
      return [`unexpected text ${quoteText(error.text)}`, 'Remove what follows the last atom.'];
    case 'invalidCharge':
      return [
        `unsupported charge ${quoteText(error.token)}`,
        `Use a whole number within ±${CHARGE_RANGE.max}, such as charge=-1.`,
      ];
    case 'negativeElectronCount':
      return [
        `charge +${error.charge} removes more electrons than these atoms have`,
        'Use a lower charge.',
      ];
    case 'invalidSetting':
      return [`unsupported ${error.key} ${quoteText(error.token)}`, `Use ${error.expected}.`];
    case 'bohrUnits':
      return ['the coordinates are in bohr', 'Give them in ångström: 1 bohr is 0.529177 Å.'];
    case 'ambiguousColumns':
      return [
        'it is unclear which three numbers are x, y and z',
        'Remove the extra column, so that each atom reads “Symbol x y z”.',
      ];
    case 'unknownElement':
      return [
        `unknown element ${quoteText(error.symbol)}`,
        `Use ${ELEMENT_SYMBOLS.slice(0, -1).join(', ')} or ${ELEMENT_SYMBOLS.slice(-1)[0]}.`,
      ];
    case 'missingCoordinates':
      return [
        'expected an element and three coordinates',
        'Write each atom as “Symbol x y z”, separated by spaces.',
      ];
    case 'invalidCoordinate':
      return [
        `coordinate ${quoteText(error.token)} is not a number`,
        'Write x, y and z in ångström, such as -0.757.',
      ];
    case 'coordinateOutOfRange':
      return [
        `a coordinate is beyond ±${MAX_COORDINATE.toLocaleString('en-US')} Å`,
        'Check that the coordinates are in ångström.',
      ];
    case 'overlap':
      return [
        `closer than ${MIN_ATOM_DISTANCE} Å to the atom on line ${error.otherLine}`,
        `They are ${error.distance.toFixed(3)} Å apart. Check for a repeated line, and that the coordinates are in ångström.`,
      ];
  }
}

/** The parser stops counting just above MAX_ATOM_COUNT. */
function formatListedCount(atomCount: number): string {
  return atomCount > MAX_ATOM_COUNT ? `more than ${MAX_ATOM_COUNT}` : String(atomCount);
}

export function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${text}”`;
}
