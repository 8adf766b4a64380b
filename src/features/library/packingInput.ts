import type { AdditionPlan } from '@/src/chemistry/editing';
import { getLibraryMolecule } from '@/src/chemistry/library';
import type { Structure } from '@/src/chemistry/structure';
import { extractSetup, type SystemState } from '@/src/chemistry/system';
import type { PackingInput } from '@/src/simulation/packing/packMolecules';

/** `system` is the plan's prepared one, which has the new box and charge. */
export function createPackingInput(
  system: SystemState,
  molecule: Structure,
  { count, waterCount }: AdditionPlan
): PackingInput {
  const { structure: existing, ...settings } = extractSetup(system);
  const solvent = getLibraryMolecule('Water').structure;
  return { existing, molecule, count, solvent, solventCount: waterCount, settings };
}
