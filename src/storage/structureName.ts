import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/**
 * Unicode's control and default-ignorable characters, and the blank Braille pattern U+2800. They are
 * listed because not every Hermes version has property escapes.
 */
const INVISIBLE_CHARACTERS =
  /[\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;

/** Counts code points, so that an emoji is one character and not two. */
export function countNameCharacters(name: string): number {
  return Array.from(name.trim()).length;
}

export function isBlankName(name: string): boolean {
  return extractVisibleText(name) === '';
}

/** Ignores letter case, repeated spaces, invisible characters and Unicode composition. */
export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Validates the name form too, so its messages are for the user. */
export const structureNameSchema = z
  .string()
  .trim()
  .refine(name => !isBlankName(name), 'Enter a name.')
  .refine(
    name => countNameCharacters(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`
  );

function normalizeName(name: string): string {
  return extractVisibleText(name).normalize().toLowerCase();
}

function extractVisibleText(name: string): string {
  return name.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}
