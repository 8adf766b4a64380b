import { addMolecule } from '@/src/chemistry/editing';
import { getLibraryMolecule } from '@/src/chemistry/library';
import type { PerceivedStructure } from '@/src/chemistry/subsystem';
import { EMPTY_SYSTEM, extractStructure, type SystemState } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import { ZERO_VECTOR } from '@/src/chemistry/vector';

import { unwrapEdit } from './chemistry';

/** Returns the library's molecules `names`, in that order and clear of each other. */
export function createLibrarySystem(...names: string[]): SystemState {
  return names.reduce(
    (system, name) => unwrapEdit(addMolecule(system, getLibraryMolecule(name), ZERO_VECTOR)),
    EMPTY_SYSTEM
  );
}

export function perceiveSystem({ atoms, charge }: SystemState): PerceivedStructure {
  const structure = extractStructure(atoms);
  return { structure, topology: perceiveTopology(structure, charge) };
}
