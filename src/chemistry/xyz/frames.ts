/** A whole number, alone or followed by `atoms` or a `#` remark. */
const COUNT_LINE = /^(\d+)(\s+atoms?)?\s*($|#)/i;

export interface NumberedLine {
  /** 1-based. */
  line: number;
  text: string;
}

/** The lines of one frame, before validation. */
export interface FrameLines {
  countLine: NumberedLine;
  commentLine: NumberedLine;
  /** Every non-blank line up to the next count line or the end of the text. */
  atomLines: NumberedLine[];
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

/** Returns the atom count of a trimmed count line, or `null` for any other line. */
export function parseCountLine(text: string): number | null {
  const match = COUNT_LINE.exec(text);
  return match === null ? null : Number(match[1]);
}

/**
 * Groups the lines into frames without trusting the declared counts, so that a wrong count can be
 * reported with the actual one. The first non-blank line always starts a frame.
 */
export function splitFrames(text: string): FrameLines[] {
  const lines = splitLines(text);
  const getLine = (index: number) => ({ line: index + 1, text: (lines[index] ?? '').trim() });

  const frames: FrameLines[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = getLine(index);
    if (line.text === '') {
      continue;
    }
    if (frames.length === 0 || parseCountLine(line.text) !== null) {
      index += 1;
      frames.push({ countLine: line, commentLine: getLine(index), atomLines: [] });
    } else {
      frames[frames.length - 1].atomLines.push(line);
    }
  }
  return frames;
}
