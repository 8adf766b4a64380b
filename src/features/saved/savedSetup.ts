import { createId } from '@/src/chemistry/identifier';
import type { Structure } from '@/src/chemistry/structure';
import { createSetup, type Setup, type SetupSettings } from '@/src/chemistry/system';
import { formatXyz, parseXyz } from '@/src/chemistry/xyz';
import type { SavedStructure } from '@/src/storage/savedStructures';

export function createSavedStructure(name: string, setup: Setup): SavedStructure {
  const timestamp = new Date().toISOString();
  return {
    id: createId(),
    name,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...encodeSetup(setup),
  };
}

/** Returns the fields of a saved structure that hold `setup`. */
export function encodeSetup({ structure, ...settings }: Setup): SetupSettings & { xyz: string } {
  // Column padding would take a tenth of the list's size limit.
  const xyz = formatXyz(structure, { charge: settings.charge }).replace(/ {2,}/g, ' ');
  return { ...settings, xyz };
}

/** Returns `null` when the stored text is malformed. Whatever distances a run produced are kept. */
export function parseSavedXyz(xyz: string): Structure | null {
  const result = parseXyz(xyz, { checkGeometry: false });
  return result.ok ? result.structure : null;
}

/** Returns `null` when the XYZ text of `saved` is malformed. */
export function parseSavedSetup(saved: SavedStructure): Setup | null {
  const structure = parseSavedXyz(saved.xyz);
  return structure && createSetup(structure, saved);
}
