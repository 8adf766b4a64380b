import type { NumberedLine } from '../xyz/frames';
import { parseNumber, splitTokens } from '../xyz/tokens';

/** In order of preference, because an `atom` column beside an `element` column holds labels. */
const ELEMENT_HEADINGS = ['element', 'symbol', 'species', 'atom'];
const AXIS_HEADINGS = ['x', 'y', 'z'];

/** Matches the unit in `x (å)`, `x/å` and `x [angstrom]`. */
const ANGSTROM_SUFFIX = / ?[([/] ?[aå](ngstr[oö]ms?)?[)\]]?/g;

/** A heading row follows at most this many lines of titles. */
const MAX_HEADING_INDEX = 10;

/**
 * Rewrites each row under a heading such as `x, y, z, Element` as `Symbol x y z`. Other lines, and
 * rows whose element cell is a number and so may be a serial number, are unchanged.
 */
export function applyTableHeading(lines: readonly NumberedLine[]): readonly NumberedLine[] {
  for (const heading of lines.slice(0, MAX_HEADING_INDEX + 1)) {
    const names = splitTokens(heading.text.toLowerCase().replace(ANGSTROM_SUFFIX, ''));
    const elementName = ELEMENT_HEADINGS.find(name => names.includes(name));
    const hasEachAxisOnce = AXIS_HEADINGS.every(
      axis => names.filter(name => name === axis).length === 1
    );
    if (elementName !== undefined && hasEachAxisOnce) {
      const columnIndices = [elementName, ...AXIS_HEADINGS].map(name => names.indexOf(name));
      return lines.map(row =>
        row.line > heading.line ? selectCells(row, columnIndices, names.length) : row
      );
    }
  }
  return lines;
}

function selectCells(
  row: NumberedLine,
  columnIndices: readonly number[],
  columnCount: number
): NumberedLine {
  const tokens = splitTokens(row.text);
  if (tokens.length !== columnCount || parseNumber(tokens[columnIndices[0]]) !== null) {
    return row;
  }
  return { line: row.line, text: columnIndices.map(index => tokens[index]).join(';') };
}
