import { getLibraryStructure, type LibraryEntry } from '@/src/chemistry/library';
import type { ChargedStructure } from '@/src/chemistry/structure';

/** A library entry, or a molecule that the engine built from a SMILES. */
export interface PickedMolecule extends ChargedStructure {
  /** An entry's name, or the SMILES. */
  name: string;
  formula: string;
}

export function createPickedMolecule(entry: LibraryEntry): PickedMolecule {
  const { name, formula, charge } = entry;
  return { name, formula, charge, structure: getLibraryStructure(entry) };
}
