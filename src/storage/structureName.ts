import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** Characters that draw nothing, other than white space. U+2800 is the blank Braille pattern. */
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Control}\u2800]/gu;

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
