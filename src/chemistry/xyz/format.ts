import { formatHillFormula } from '../formula';
import type { Structure } from '../structure';

const DECIMAL_COUNT = 6;
const SYMBOL_WIDTH = 2;

export interface XyzFormatOptions {
  /** Defaults to the Hill formula. Line breaks become spaces. */
  comment?: string;
  /** Written after the comment as `charge=N`. */
  charge?: number;
  /** Per-atom vectors (3N values each), written as three more columns each. */
  extraVectors?: readonly ArrayLike<number>[];
}

/** Returns one frame with aligned columns and a final line break, so frames can be concatenated. */
export function formatXyz(structure: Structure, options: XyzFormatOptions = {}): string {
  const { elements, positions } = structure;
  const { comment = formatHillFormula(elements), charge, extraVectors = [] } = options;
  const commentFields = charge === undefined ? [comment] : [comment, `charge=${charge}`];
  const commentLine = commentFields.join(' ').replace(/\s+/g, ' ').trim();

  const vectorCells = [positions, ...extraVectors].map(formatAlignedNumbers);
  const atomLines = elements.map((element, atomIndex) => {
    const cells = vectorCells.flatMap(values => values.slice(3 * atomIndex, 3 * atomIndex + 3));
    return `${element.padEnd(SYMBOL_WIDTH)} ${cells.join(' ')}\n`;
  });
  return `${elements.length}\n${commentLine}\n${atomLines.join('')}`;
}

function formatAlignedNumbers(values: ArrayLike<number>): string[] {
  const cells = Array.from(values, formatNumber);
  const width = cells.reduce((maxLength, cell) => Math.max(maxLength, cell.length), 0);
  return cells.map(cell => cell.padStart(width));
}

/** A value that rounds to zero is written without a sign. */
function formatNumber(value: number): string {
  const text = value.toFixed(DECIMAL_COUNT);
  return text === '-0.000000' ? text.slice(1) : text;
}
