import { getLibraryMolecule } from '@/src/chemistry/library';
import { concatenateStructures, translateStructure } from '@/src/chemistry/structure';
import { createSystem, type SystemState } from '@/src/chemistry/system';

/** Returns `repeatCount` copies of the library molecules `names`, on a cubic grid that fills the box. */
export function createMixture(
  names: readonly string[],
  repeatCount: number,
  settings: { boxLength: number; targetTemperature: number }
): SystemState {
  const moleculeCount = names.length * repeatCount;
  const edgeCount = Math.ceil(Math.cbrt(moleculeCount));
  const molecules = Array.from({ length: moleculeCount }, (_, index) => {
    const [x, y, z] = [0, 1, 2].map(axis => {
      const cellIndex = Math.floor(index / edgeCount ** axis) % edgeCount;
      return settings.boxLength * ((cellIndex + 0.5) / edgeCount - 0.5);
    });
    const { structure } = getLibraryMolecule(names[index % names.length]);
    return translateStructure(structure, [x, y, z]);
  });
  return createSystem(molecules.reduce(concatenateStructures), { ...settings, boxEnabled: true });
}
