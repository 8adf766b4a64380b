import { Molecule as SmilesMolecule } from 'openchemlib';

import type { ElementSymbol } from '@/src/chemistry/elements';
import { getLibraryEntry, getLibraryStructure } from '@/src/chemistry/library';
import { createStructure } from '@/src/chemistry/structure';
import { perceiveTopology, type Molecule, type Topology } from '@/src/chemistry/topology';

/** Returns the molecules of atoms that have the flat index pairs `bonds`, and no other contact. */
export function perceiveGraph(
  elements: readonly ElementSymbol[],
  bonds: readonly number[],
  charge = 0
): Molecule[] {
  const structure = createStructure(elements.map((element, index) => [element, 10 * index, 0, 0]));
  return perceiveTopology(structure, charge, { intendedBonds: bonds }).molecules;
}

/** Perceives the atoms, bonded pairs and total charge of `smiles`, and nothing else that it says. */
export function perceiveSmiles(smiles: string): Molecule[] {
  const molecule = SmilesMolecule.fromSmiles(smiles, { noCoordinates: true });
  molecule.addImplicitHydrogens();
  const atoms = Array.from({ length: molecule.getAllAtoms() }, (_, atom) => atom);
  const bonds = Array.from({ length: molecule.getAllBonds() }, (_, bond) => bond);
  return perceiveGraph(
    atoms.map(atom => molecule.getAtomLabel(atom) as ElementSymbol),
    bonds.flatMap(bond => [molecule.getBondAtom(0, bond), molecule.getBondAtom(1, bond)]),
    atoms.reduce((sum, atom) => sum + molecule.getAtomCharge(atom), 0)
  );
}

export function perceiveLibraryEntry(name: string): Topology {
  const entry = getLibraryEntry(name);
  return perceiveTopology(getLibraryStructure(entry), entry.charge);
}
