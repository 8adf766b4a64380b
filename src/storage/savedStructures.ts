import { z } from 'zod';

import { DEFAULT_SETUP_OPTIONS } from '@/src/chemistry/system';

import { createStoredList } from './storedList';
import type { StoredValue } from './storedValue';
import { isBlankName, structureNameSchema } from './structureName';
import { setupSettingsSchema } from './systemSchema';
import type { RecordFields } from './versioning';

export const SAVED_STRUCTURES_KEY = 'savedStructures';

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

/** Version 1 has no set-up options, and allows a name of invisible characters. */
function migrateFromVersion1(saved: RecordFields): RecordFields {
  const isUntitled = typeof saved.name === 'string' && isBlankName(saved.name);
  return { ...saved, ...DEFAULT_SETUP_OPTIONS, name: isUntitled ? 'Untitled' : saved.name };
}
