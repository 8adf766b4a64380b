import type { ElementSymbol } from '@/src/chemistry/elements';
import { createStructure } from '@/src/chemistry/structure';
import { perceiveTopology, type Molecule } from '@/src/chemistry/topology';

/** Returns the molecules of atoms that have the flat index pairs `bonds`, and no other contact. */
export function perceiveGraph(
  elements: readonly ElementSymbol[],
  bonds: readonly number[],
  charge = 0
): Molecule[] {
  const structure = createStructure(elements.map((element, index) => [element, 10 * index, 0, 0]));
  return perceiveTopology(structure, charge, { intendedBonds: bonds }).molecules;
}
