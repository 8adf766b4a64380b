import { formatHillFormula } from '../formula';
import { computeExtent } from '../geometry';
import type { Structure } from '../structure';
import type { Setup } from '../system';
import { formatSettings } from './settings';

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
  const commentLine = commentFields
    .join(' ')
    .replace(/[\r\n]+/g, ' ')
    .trim();

  const atomLines = elements.map(element => element.padEnd(SYMBOL_WIDTH));
  [positions, ...extraVectors].forEach(vectors => appendColumns(atomLines, vectors));
  return [elements.length, commentLine, ...atomLines, ''].join('\n');
}

/** Returns one frame whose comment holds every setting, as extended XYZ keys. */
export function formatSetupXyz(setup: Setup): string {
  const { structure, charge } = setup;
  const comment = `${formatHillFormula(structure.elements)} charge=${charge} ${formatSettings(setup)}`;
  return formatXyz(structure, { comment });
}

/** Appends the three components of each atom's vector to its line, right-aligned. */
function appendColumns(lines: string[], vectors: ArrayLike<number>): void {
  const { min, max } = computeExtent(vectors);
  const width = 1 + Math.max(...[...min, ...max].map(value => formatNumber(value).length));
  const formatCell = (index: number) => formatNumber(vectors[index]).padStart(width);
  for (let atomIndex = 0; atomIndex < lines.length; atomIndex++) {
    const offset = 3 * atomIndex;
    lines[atomIndex] += formatCell(offset) + formatCell(offset + 1) + formatCell(offset + 2);
  }
}

/** A value that rounds to zero is written without a sign. */
function formatNumber(value: number): string {
  const text = value.toFixed(DECIMAL_COUNT);
  return text === '-0.000000' ? text.slice(1) : text;
}
