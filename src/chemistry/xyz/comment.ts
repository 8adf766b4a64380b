import { PLAIN_LAYOUT, type ColumnLayout } from './columns';

/** Matches `key=-1`, `Key = "a \" b"`, `key='1'`, `Charge: -1` and RDKit's `charge=-1=`. */
const FIELD =
  /\b(\w+(?=\s*=)|charge(?=\s*:\s*[-+]?\d(?![.\d])))\s*[=:]\s*(?:"((?:[^"\\]|\\.)*)"|["']?([^\s"'=,;)]*))/gi;

/** Longer than any comment with a note, and short enough for FIELD's backtracking stack. */
const MAX_COMMENT_LENGTH = 10_000;

/** Extended XYZ declares its columns as `name:type:width` triples. */
const PROPERTY = /\b(\w+):[a-z]:(\d+)/g;

/** ASE's marker of a value in JSON, which is its only way to escape a line break. */
const JSON_PREFIX = '_JSON ';

/** Control characters, and the separators that some readers take as line breaks. */
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

/** The comment's values by lower-case key, without quotes and escapes. */
export type CommentFields = ReadonlyMap<string, string>;

/** The first of several fields with one key counts. Text within quotes is never a field. */
export function parseFields(comment: string): CommentFields {
  const fields = new Map<string, string>();
  for (const [, name, quoted, bare] of comment.slice(0, MAX_COMMENT_LENGTH).matchAll(FIELD)) {
    const key = name.toLowerCase();
    if (!fields.has(key)) {
      fields.set(key, quoted === undefined ? bare : decodeText(quoted));
    }
  }
  return fields;
}

/** Returns `text` as a quoted value on one line. */
export function encodeText(text: string): string {
  const needsJson = text.search(UNPRINTABLE) !== -1 || text.startsWith(JSON_PREFIX);
  const value = needsJson
    ? JSON_PREFIX + JSON.stringify(text).replace(UNPRINTABLE, escapeCodeUnit)
    : text;
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

function escapeCodeUnit(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function decodeText(quoted: string): string {
  const value = quoted.replace(/\\(.)/g, '$1');
  if (!value.startsWith(`${JSON_PREFIX}"`)) {
    return value;
  }
  try {
    return JSON.parse(value.slice(JSON_PREFIX.length));
  } catch {
    return value;
  }
}

/** Returns `null` when the comment does not declare the position's columns. */
export function parseColumnLayout(fields: CommentFields): ColumnLayout | null {
  const properties = fields.get('properties')?.toLowerCase() ?? '';
  const columnIndices = new Map<string, number>();
  let columnIndex = 0;
  for (const [, name, width] of properties.matchAll(PROPERTY)) {
    columnIndices.set(name, columnIndex);
    columnIndex += Number(width);
  }
  const xIndex = columnIndices.get('pos');
  const elementIndex = columnIndices.get('species') ?? PLAIN_LAYOUT.elementIndex;
  return xIndex === undefined ? null : { elementIndex, xIndex };
}
