import { createId } from '@/src/chemistry/identifier';
import type { Structure } from '@/src/chemistry/structure';
import { createSystem, extractStructure, type SystemState } from '@/src/chemistry/system';
import { formatXyz, parseXyz } from '@/src/chemistry/xyz';
import type { SavedStructure } from '@/src/storage/savedStructures';

export function createSavedStructure(name: string, system: SystemState): SavedStructure {
  const { atoms, ...settings } = system;
  const timestamp = new Date().toISOString();
  // Column padding would take a tenth of the list's size limit.
  const xyz = formatXyz(extractStructure(atoms), { charge: system.charge }).replace(/ {2,}/g, ' ');
  return { id: createId(), name, createdAt: timestamp, updatedAt: timestamp, xyz, ...settings };
}

/** Returns `null` when the stored text is malformed. Whatever distances a run produced are kept. */
export function parseSavedXyz(xyz: string): Structure | null {
  const result = parseXyz(xyz, { checkGeometry: false });
  return result.ok ? result.structure : null;
}

/** Returns the system of `saved` at rest, or `null` when its XYZ text is malformed. */
export function parseSavedSystem(saved: SavedStructure): SystemState | null {
  const structure = parseSavedXyz(saved.xyz);
  return structure && createSystem(structure, saved);
}
