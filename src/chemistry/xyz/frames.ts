import { MAX_ATOM_COUNT } from '../limits';

/** White space other than a line break. */
const SPACE = '[^\\S\\r\\n]';

/** A whole number, alone or followed by `atoms`, a spreadsheet's empty cells or a `#` remark. */
const COUNT_LINE = new RegExp(`^${SPACE}*"?(\\d+)(${SPACE}+atoms?)?[",;]*${SPACE}*(#.*)?$`, 'i');

/** A count line and a comment line that more text follows. */
const FRAME_HEADER = new RegExp(`${COUNT_LINE.source}(\\r\\n?|\\n).*[\\r\\n]`, 'gim');

/** A spreadsheet's empty row counts as blank. */
const NON_BLANK_LINE = /[^\s,;][^\r\n]*/g;

/** The two header lines, and enough atom lines to show that there are too many. */
const MAX_FRAME_LINE_COUNT = 2 + MAX_ATOM_COUNT + 1;

export interface NumberedLine {
  /** 1-based. */
  line: number;
  text: string;
}

/** The trimmed lines of one frame, before validation. */
export interface FrameLines {
  countLine: NumberedLine;
  commentLine: NumberedLine;
  /** The non-blank lines up to the next count line. A list above MAX_ATOM_COUNT is incomplete. */
  atomLines: NumberedLine[];
}

/** Returns the atom count of a count line, or `null` for any other line. */
export function parseCountLine(text: string): number | null {
  const match = COUNT_LINE.exec(text);
  return match === null ? null : Number(match[1]);
}

/**
 * Returns the frame that starts at the first non-blank line, or `null` when there is none. The
 * declared count is not trusted, so that a wrong count can be reported with the actual one.
 */
export function readFirstFrame(text: string): FrameLines | null {
  const [countLine, ...laterLines] = readNonBlankLines(text, MAX_FRAME_LINE_COUNT);
  if (countLine === undefined) {
    return null;
  }
  const emptyComment = { line: countLine.line + 1, text: '' };
  const commentLine = laterLines.find(({ line }) => line === emptyComment.line) ?? emptyComment;
  const bodyLines = laterLines.filter(({ line }) => line > commentLine.line);
  const endIndex = bodyLines.findIndex(bodyLine => parseCountLine(bodyLine.text) !== null);
  const atomLines = endIndex === -1 ? bodyLines : bodyLines.slice(0, endIndex);
  return { countLine, commentLine, atomLines };
}

export function countFrames(text: string): number {
  return text.trim().match(FRAME_HEADER)?.length ?? 0;
}

/** Stops after `maxCount` lines, because splitting megabytes of text takes seconds on Hermes. */
export function readNonBlankLines(text: string, maxCount: number): NumberedLine[] {
  const lines: NumberedLine[] = [];
  let line = 1;
  let previousEnd = 0;
  for (const match of text.trimEnd().matchAll(NON_BLANK_LINE)) {
    line += countLineBreaks(text.slice(previousEnd, match.index));
    previousEnd = match.index + match[0].length;
    lines.push({ line, text: match[0].trimEnd() });
    if (lines.length === maxCount) {
      break;
    }
  }
  return lines;
}

/** CRLF is one line break. */
export function countLineBreaks(text: string): number {
  let breakCount = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\n' || (text[index] === '\r' && text[index + 1] !== '\n')) {
      breakCount++;
    }
  }
  return breakCount;
}
