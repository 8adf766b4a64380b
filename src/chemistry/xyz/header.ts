import { MAX_ATOM_COUNT } from '../limits';
import type { XyzError } from './errors';
import { parseCountLine, type FrameLines, type NumberedLine } from './frames';
import { isAtomRecord, splitRecords, type AtomRecord } from './records';
import { isSymbolLike, parseElement } from './tokens';

type RepairableError = Extract<XyzError, { code: 'missingHeader' | 'missingComment' }>;

/** Returns the first problem with the count line or its agreement with the atom `records`. */
export function validateHeader(
  { countLine, commentLine }: FrameLines,
  records: readonly AtomRecord[]
): XyzError | null {
  const { line, text } = countLine;
  const countLineRecords = splitRecords(countLine);
  if (isAtomRecord(countLineRecords[0])) {
    const secondLineCount = commentLine.text === '' ? 0 : splitRecords(commentLine).length;
    const atomCount = countLineRecords.length + secondLineCount + records.length;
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

  const commentAtomCount = countAtomsInComment(commentLine, records);
  const actualCount = commentAtomCount + records.length;
  if (actualCount === declaredCount) {
    if (commentAtomCount > 0) {
      return { code: 'missingComment', line: commentLine.line };
    }
    return actualCount === 0 ? { code: 'noAtoms', line } : null;
  }
  const surplusRecord = records[declaredCount - commentAtomCount];
  if (surplusRecord !== undefined && !isAtomRecord(surplusRecord)) {
    return { code: 'trailingText', line: surplusRecord.line, text: surplusRecord.text };
  }
  return { code: 'countMismatch', line, declaredCount, actualCount };
}

/**
 * Returns 0 unless the second line is written like the atom lines. `cell 9 9 9` is a comment, and
 * so is a row of numbers above atoms that have symbols.
 */
function countAtomsInComment(commentLine: NumberedLine, records: readonly AtomRecord[]): number {
  const commentRecords = splitRecords(commentLine);
  const [first] = commentRecords;
  if (!isAtomRecord(first)) {
    return 0;
  }
  const hasAtomicNumber = parseElement(first.tokens[0]) !== null && !records.some(hasSymbol);
  return hasAtomicNumber || hasSymbol(first) ? commentRecords.length : 0;
}

function hasSymbol({ tokens }: AtomRecord): boolean {
  return tokens.slice(0, 2).some(token => isSymbolLike(token) && parseElement(token) !== null);
}

export function canRepairHeader(error: { code: string }): error is RepairableError {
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
