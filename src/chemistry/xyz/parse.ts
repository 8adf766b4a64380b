import { createStructure, type Structure } from '../structure';
import { isAtomRow, parseRecord, parseUndeclaredColumns } from './columns';
import { parseColumnLayout, parseFields } from './comment';
import { createFailure, describeXyzError, type Failure, type XyzError } from './errors';
import { countFrames, readFirstFrame } from './frames';
import { validateHeader } from './header';
import { createRecord, splitRecords } from './records';
import { parseSettings, type XyzSettings } from './settings';
import { parseCharge, validateGeometry, validateText, validateUnits } from './validation';

export interface ParsedXyz {
  ok: true;
  /** The first frame. */
  structure: Structure;
  /** From `charge=N` in the comment; `null` when the comment has none. */
  charge: number | null;
  /** Those that the comment has. */
  settings: Partial<XyzSettings>;
  frameCount: number;
}

export type XyzResult = ParsedXyz | Failure<XyzError>;

/** Parses XYZ text from a user. Never throws. docs/formats.md lists the accepted dialects. */
export function parseXyz(text: string, { checkGeometry = true } = {}): XyzResult {
  const textError = validateText(text);
  if (textError !== null) {
    return createFailure([textError]);
  }
  const frame = readFirstFrame(text);
  if (frame === null) {
    return createFailure([{ code: 'noAtoms', line: 1 }]);
  }
  const { commentLine, atomLines } = frame;
  const fields = parseFields(commentLine.text);
  const layout = parseColumnLayout(fields);
  const records = layout ? atomLines.map(createRecord) : atomLines.flatMap(splitRecords);
  const headerError = validateHeader(frame, records);
  if (headerError !== null) {
    return createFailure([headerError]);
  }

  const rows = layout
    ? records.map(record => parseRecord(record, layout))
    : parseUndeclaredColumns(records);
  if (!rows.every(isAtomRow)) {
    return createFailure(rows.filter(row => 'code' in row));
  }
  const structure = createStructure(rows);
  const { line } = commentLine;
  const { charge, errors } = parseCharge(fields.get('charge'), line, structure.elements);
  const { settings, errors: settingErrors } = parseSettings(fields, line);
  errors.push(...settingErrors);
  // A note is free text, which may mention any unit.
  if (!fields.has('note')) {
    errors.push(...validateUnits([commentLine]));
  }
  if (checkGeometry) {
    const lines = records.map(record => record.line);
    errors.push(...validateGeometry(structure, lines));
  }
  if (errors.length > 0) {
    return createFailure(errors);
  }
  return { ok: true, structure, charge, settings, frameCount: countFrames(text) };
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
