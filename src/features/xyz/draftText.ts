/** A native text input stalls on longer text, so a trajectory gets a read-only preview. */
const MAX_EDITABLE_LENGTH = 60_000;

/** A count, or a symbol and numbers. Spaces matter elsewhere: in a note, and in PDB's fixed columns. */
const ATOM_LINE = /^[ \t]*\w{1,5}([ \t][-+\d.eEdD \t]*)?$/gm;

export function isEditableText(text: string): boolean {
  return text.length <= MAX_EDITABLE_LENGTH;
}

/** Narrows the wide atom lines that desktop programs write, which would wrap on a phone. */
export function collapseColumnPadding(text: string): string {
  return text.replace(ATOM_LINE, line =>
    line.trimStart().replace(/[ \t]{2,}(-?)/g, (_, minusSign) => (minusSign ? ' -' : '  '))
  );
}

/** Returns the character offset at which the 1-based `line` ends, before its line break. */
export function findLineEnd(text: string, line: number): number {
  // The capturing group keeps the line breaks, so lines and breaks alternate.
  const parts = text.split(/(\r\n|\r|\n)/);
  return parts.slice(0, 2 * line - 1).join('').length;
}
