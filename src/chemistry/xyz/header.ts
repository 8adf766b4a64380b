import { MAX_ATOM_COUNT } from '../limits';
import type { XyzError } from './errors';
import { parseCountLine, type FrameLines } from './frames';
import { isAtomLine } from './tokens';

type RepairableError = Extract<XyzError, { code: 'missingHeader' | 'missingComment' }>;

/** Returns the first problem with the count line or its agreement with the atom lines. */
export function validateHeader({ countLine, commentLine, atomLines }: FrameLines): XyzError | null {
  const { line, text } = countLine;
  if (isAtomLine(text)) {
    const atomCount = atomLines.length + (commentLine.text === '' ? 1 : 2);
    return atomCount > MAX_ATOM_COUNT
      ? { code: 'tooManyAtoms', line: 1, declaredCount: null }
      : { code: 'missingHeader', line: 1, atomCount };
  }
  const declaredCount = parseCountLine(text);
  if (declaredCount === null) {
    return { code: 'invalidCount', line, text };
  }
  if (declaredCount > MAX_ATOM_COUNT) {
    return { code: 'tooManyAtoms', line, declaredCount };
  }

  const actualCount = atomLines.length;
  if (actualCount === declaredCount) {
    return actualCount === 0 ? { code: 'noAtoms', line } : null;
  }
  if (actualCount === declaredCount - 1 && isAtomLine(commentLine.text)) {
    return { code: 'missingComment', line: commentLine.line };
  }
  if (actualCount > declaredCount && !isAtomLine(atomLines[declaredCount].text)) {
    return { code: 'trailingText', ...atomLines[declaredCount] };
  }
  return { code: 'countMismatch', line, declaredCount, actualCount };
}

export function canRepairHeader(error: XyzError): error is RepairableError {
  return error.code === 'missingHeader' || error.code === 'missingComment';
}

/** Inserts the header lines that `error` reports as missing from `text`. */
export function repairHeader(text: string, error: RepairableError): string {
  if (error.code === 'missingHeader') {
    return `${error.atomCount}\n\n${text.trim()}\n`;
  }
  const lines = text.split(/\r\n|\r|\n/);
  lines.splice(error.line - 1, 0, '');
  return lines.join('\n');
}
