import { z } from 'zod';

import { DEFAULT_SETUP_OPTIONS } from '@/src/chemistry/system';

import { createStoredList } from './storedList';
import type { StoredValue } from './storedValue';
import { setupSettingsSchema } from './systemSchema';
import type { RecordFields } from './versioning';

export const SAVED_STRUCTURES_KEY = 'savedStructures';
export const MAX_NAME_LENGTH = 40;

/** Counts code points, so that an emoji is one character and not two. */
export function countNameCharacters(name: string): number {
  return Array.from(name.trim()).length;
}

/** Validates the name form too, so its messages are for the user. */
export const structureNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    name => countNameCharacters(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`
  );

const savedStructureSchema = setupSettingsSchema.extend({
  id: z.string().min(1),
  name: structureNameSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  // Only the count line is checked here. Parsing every atom of a full list would take seconds.
  xyz: z.string().refine(xyz => readAtomCount(xyz) > 0),
});

export type SavedStructure = z.infer<typeof savedStructureSchema>;

/** Reads the count line of XYZ that the app wrote, without parsing the atoms. */
export function readAtomCount(xyz: string): number {
  return Number(xyz.slice(0, xyz.indexOf('\n')));
}

export function createSavedStructureList(): StoredValue<readonly SavedStructure[]> {
  return createStoredList({
    key: SAVED_STRUCTURES_KEY,
    migrations: [migrateFromVersion1],
    schema: savedStructureSchema,
  });
}

function migrateFromVersion1(saved: RecordFields): RecordFields {
  return { ...saved, ...DEFAULT_SETUP_OPTIONS };
}
