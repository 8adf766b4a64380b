import { getLibraryEntry, getLibraryStructure } from '@/src/chemistry/library';
import type { ChargedStructure } from '@/src/simulation/experiments/EnergySurface';

export function loadSpecies(name: string): ChargedStructure {
  const entry = getLibraryEntry(name);
  return { structure: getLibraryStructure(entry), charge: entry.charge };
}
