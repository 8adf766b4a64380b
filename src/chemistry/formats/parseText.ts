import { createFailure } from '../xyz/errors';
import {
  countLineBreaks,
  parseCountLine,
  readNonBlankLines,
  type NumberedLine,
} from '../xyz/frames';
import { parseXyz } from '../xyz/parse';
import { parseNumber, splitTokens } from '../xyz/tokens';
import { validateText } from '../xyz/validation';
import { parseCoordinateBlock, resemblesAtom } from './coordinateBlock';
import { parseIdentifier } from './identifier';
import { findCountsLine, parseMolfile } from './molfile/parseMolfile';
import { isPdb, parsePdb } from './pdb';
import { applyTableHeading } from './tableHeading';
import type { BuildResult, PendingContent, ReadResult } from './types';
import { identifyUnsupportedFormat } from './unsupportedFormats';

/** A MOL file's counts line is its fourth line, and a few lines of prose may precede the file. */
const HEADER_LINE_COUNT = 10;

/** More than any structure within the atom limit needs, with its bonds. */
const MAX_LINE_COUNT = 1_500;

/** The element and x, y, z. */
const XYZ_COLUMN_COUNT = 4;

/** As in `1,1,1,2-tetrafluoroethane`, whose numbers are not a row of coordinates. */
const LOCANT = /\d-[a-z]/i;

const CODE_FENCE = /^[ \t\uFEFF]*```[\w-]*[ \t]*$/m;

/**
 * Identifies the format of a user's text and parses it. Never throws. A result with a `notation`
 * becomes a structure through the engine task `buildMolecule` and `completeContent`.
 */
export function parseText(input: string): ReadResult | PendingContent {
  const textError = validateText(input);
  if (textError !== null) {
    return createFailure([textError]);
  }
  const text = extractCodeBlock(input);
  const headerLines = readNonBlankLines(text, HEADER_LINE_COUNT);
  const countsIndex = findCountsLine(text, headerLines);
  if (countsIndex !== -1) {
    return parseMolfile(text, readNonBlankLines(text, MAX_LINE_COUNT), countsIndex);
  }
  if (headerLines.length === 0 || isNumberLine(headerLines[0])) {
    return parseXyzContent(text);
  }
  const formatName = identifyUnsupportedFormat(text);
  if (formatName !== undefined) {
    return createFailure([{ code: 'unsupportedFormat', line: 1, formatName }]);
  }
  return isPdb(text) ? parsePdb(text) : parseFreeText(text);
}

export function completeContent(pending: PendingContent, result: BuildResult): ReadResult {
  return result.ok ? { ...result, format: pending.format, frameCount: pending.frameCount } : result;
}

function parseFreeText(text: string): ReadResult | PendingContent {
  const lines = applyTableHeading(readNonBlankLines(text, MAX_LINE_COUNT));
  const isName = lines.length === 1 && LOCANT.test(lines[0].text);
  const startIndex = isName ? -1 : lines.findIndex(resemblesAtom);
  // Bare `Symbol x y z` lines are XYZ without its header, for which there is a repair.
  if (startIndex === 0 && splitTokens(lines[0].text).length === XYZ_COLUMN_COUNT) {
    return parseXyzContent(text);
  }
  const countLine = lines
    .slice(0, Math.max(0, startIndex))
    .slice(-2)
    .find(line => parseCountLine(line.text) !== null);
  if (countLine !== undefined) {
    return parseXyzContent(blankLinesBefore(text, countLine.line));
  }
  if (lines.length === MAX_LINE_COUNT) {
    return createFailure([{ code: 'programOutput', line: 1 }]);
  }
  return startIndex === -1 ? parseIdentifier(lines) : parseCoordinateBlock(lines, startIndex);
}

function parseXyzContent(text: string): ReadResult {
  const result = parseXyz(text);
  return result.ok ? { ...result, format: 'xyz', charge: result.charge ?? 0 } : result;
}

function isNumberLine({ text }: NumberedLine): boolean {
  return parseCountLine(text) !== null || parseNumber(text) !== null;
}

/** Returns the first Markdown code block at its own line numbers, or `text` when it has none. */
function extractCodeBlock(text: string): string {
  if (!text.includes('```')) {
    return text;
  }
  const [before, block = ''] = text.split(CODE_FENCE, 2);
  // A copy that starts inside the block has only the closing fence.
  return block.trim() === '' ? before : '\n'.repeat(countLineBreaks(before)) + block;
}

/** Keeps the line breaks, so that errors have the line numbers of `text`. */
function blankLinesBefore(text: string, line: number): string {
  const prefix = text.split(/(\r\n|\r|\n)/, 2 * (line - 1)).join('');
  return '\n'.repeat(line - 1) + text.slice(prefix.length);
}
