import type { NumberedLine } from './frames';
import { countNumbers, isIntegerToken, isSymbolLike, parseElement, splitTokens } from './tokens';

/** The element and x, y, z. */
const MIN_RECORD_LENGTH = 4;

/** The tokens of one atom. Several records can share a line. */
export interface AtomRecord extends NumberedLine {
  tokens: string[];
}

export function createRecord(numberedLine: NumberedLine): AtomRecord {
  return { ...numberedLine, tokens: splitTokens(numberedLine.text) };
}

/** Splits a line of a multi-column table, or one whose line breaks were lost, into its atoms. */
export function splitRecords(numberedLine: NumberedLine): AtomRecord[] {
  const { tokens } = createRecord(numberedLine);
  const elementOffset = hasSerialNumber(tokens) ? 1 : 0;
  const startIndices = [0];
  for (let index = elementOffset + MIN_RECORD_LENGTH; index < tokens.length; index++) {
    // A lone symbol after the first atom is a label. After further atoms it is a truncated atom.
    const isTruncated = startIndices.length > 1 && isSymbolLike(tokens[index]);
    if (isTruncated || isRecordStart(tokens, index)) {
      startIndices.push(index - elementOffset);
    }
  }
  return startIndices.map((startIndex, recordIndex) => ({
    ...numberedLine,
    tokens: tokens.slice(startIndex, startIndices[recordIndex + 1]),
  }));
}

/** Whether three numbers follow the element, which need not be a supported one. */
export function isAtomRecord({ tokens }: AtomRecord): boolean {
  return countNumbers(tokens, hasSerialNumber(tokens) ? 2 : 1) >= 3;
}

/** Whether the row starts as in `1 O`. */
export function hasSerialNumber(tokens: readonly string[]): boolean {
  return tokens.length > 1 && /^\d+[.)]?$/.test(tokens[0]) && isSymbolLike(tokens[1]);
}

function isRecordStart(tokens: readonly string[], index: number): boolean {
  const [element, ...coordinates] = tokens.slice(index, index + MIN_RECORD_LENGTH);
  const numberCount = countNumbers(coordinates, 0);
  if (isSymbolLike(element)) {
    return numberCount >= 2;
  }
  return parseElement(element) !== null && numberCount === 3 && !coordinates.some(isIntegerToken);
}
