import { Molecule as SmilesMolecule } from 'openchemlib';

import type { Structure } from '@/src/chemistry/structure';
import { sumValues } from '@/src/chemistry/sum';
import { perceiveTopology, type Bond } from '@/src/chemistry/topology';

/** A geometry whose right Lewis structure is that of `smiles`, in any atom order. */
export interface ReferenceMolecule {
  smiles: string;
  charge: number;
  structure: Structure;
}

/**
 * Returns whether coordinates and total charge alone give the structure of the SMILES up to
 * resonance: the same bonded neighbours, and as many atoms of each element, valence and charge.
 */
export function hasReferenceLewisStructure(reference: ReferenceMolecule): boolean {
  const { formalCharges, molecules } = perceiveTopology(reference.structure, reference.charge);
  const bonds = molecules.flatMap(molecule => molecule.bonds);
  const perceived = describeAtoms(reference.structure.elements, formalCharges, bonds);
  return perceived === describeSmiles(reference.smiles);
}

function describeSmiles(smiles: string): string {
  const molecule = SmilesMolecule.fromSmiles(smiles, { noCoordinates: true, noStereo: true });
  molecule.addImplicitHydrogens();
  const atoms = Array.from({ length: molecule.getAllAtoms() }, (_, atom) => atom);
  return describeAtoms(
    atoms.map(atom => molecule.getAtomLabel(atom)),
    atoms.map(atom => molecule.getAtomCharge(atom)),
    Array.from({ length: molecule.getAllBonds() }, (_, bond) => ({
      atoms: [molecule.getBondAtom(0, bond), molecule.getBondAtom(1, bond)],
      order: molecule.getBondOrder(bond),
    }))
  );
}

function describeAtoms(
  elements: readonly string[],
  formalCharges: ArrayLike<number>,
  bonds: readonly Pick<Bond, 'atoms' | 'order'>[]
): string {
  const descriptions = elements.flatMap((element, atom) => {
    const ownBonds = bonds.filter(bond => bond.atoms.includes(atom));
    const neighbors = ownBonds.map(({ atoms: [a, b] }) => elements[a === atom ? b : a]);
    const valence = sumValues(ownBonds.map(bond => bond.order));
    return [
      `${element}(${neighbors.sort().join()})`,
      `${element} ${valence} ${formalCharges[atom]}`,
    ];
  });
  return descriptions.sort().join(';');
}
