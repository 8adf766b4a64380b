// Only engine tasks import this directory, so openchemlib is not in the app's own bundle.

import type * as OpenChemLib from 'openchemlib';

import { ELEMENTS } from '../elements';
import type { TableAtom, TableBond } from '../formats/types';

export type OclMolecule = OpenChemLib.Molecule;

/** Initialises the library at its first use, which keeps that time out of the engine's start. */
export function loadOpenChemLib(): typeof OpenChemLib {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A task cannot await `import()`.
  return require('openchemlib');
}

/**
 * Returns a molecule with the stereochemistry of its positions and wedges. The library reorders
 * atoms, so each one's map number is its 1-based index in `atoms`.
 */
export function createOclMolecule(
  atoms: readonly Omit<TableAtom, 'line' | 'valence'>[],
  bonds: readonly TableBond[]
): OclMolecule {
  const { Molecule } = loadOpenChemLib();
  const molecule = new Molecule(atoms.length, Math.max(1, bonds.length));
  atoms.forEach(({ element, position: [x, y, z], formalCharge, radicalCode }, index) => {
    molecule.addAtom(ELEMENTS[element].atomicNumber);
    molecule.setAtomMapNo(index, index + 1, false);
    molecule.setAtomCharge(index, formalCharge);
    molecule.setAtomRadical(index, radicalCode << Molecule.cAtomRadicalStateShift);
    // In openchemlib, y points down and z away from the viewer.
    molecule.setAtomX(index, x);
    molecule.setAtomY(index, -y);
    molecule.setAtomZ(index, -z);
  });
  const bondTypes = {
    single: Molecule.cBondTypeSingle,
    double: Molecule.cBondTypeDouble,
    triple: Molecule.cBondTypeTriple,
    // The library does not resolve these, so `kekulizeBonds` picks the double ones.
    aromatic: Molecule.cBondTypeSingle,
    wedgeUp: Molecule.cBondTypeUp,
    wedgeDown: Molecule.cBondTypeDown,
  };
  for (const { atomIndices, type } of bonds) {
    molecule.setBondType(molecule.addBond(...atomIndices), bondTypes[type]);
  }
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  return molecule;
}

export function listAtomIndices(molecule: OclMolecule): number[] {
  return Array.from({ length: molecule.getAllAtoms() }, (_, index) => index);
}

/** Returns the rings of up to seven atoms, each in ring order. */
export function listRings(molecule: OclMolecule): number[][] {
  const ringSet = molecule.getRingSet();
  return Array.from({ length: ringSet.getSize() }, (_, index) => [...ringSet.getRingAtoms(index)]);
}
