import { listNeighbors } from '../bonds';
import { findConnectedComponents } from '../connectedComponents';
import type { FormatError } from '../formats/errors';
import type { ConnectionTable, TableAtom, TableBond } from '../formats/types';
import { Matching } from '../topology/Matching';
import { createOclMolecule, listAtomIndices } from './openChemLib';

/**
 * Returns the bonds with alternate aromatic ones made double. Every carbon that has a free
 * valence must get a double bond. A nitrogen that gets none takes a hydrogen, as in pyrrole.
 */
export function kekulizeBonds({ atoms, bonds }: ConnectionTable): TableBond[] | FormatError {
  const aromaticBonds = bonds.filter(bond => bond.type === 'aromatic');
  if (aromaticBonds.length === 0) {
    return bonds;
  }
  const skeleton = createOclMolecule(atoms, bonds);
  const unsaturatedIndices = listAtomIndices(skeleton)
    .filter(index => skeleton.getImplicitHydrogens(index) > 0)
    .map(index => skeleton.getAtomMapNo(index) - 1)
    .filter(index => aromaticBonds.some(bond => bond.atomIndices.includes(index)));
  const pairs = aromaticBonds
    .map(bond => bond.atomIndices)
    .filter(pair => pair.every(index => unsaturatedIndices.includes(index)));
  const matching = new Matching(listNeighbors(atoms.length, pairs.flat()));

  const isCarbon = (index: number) => atoms[index].element === 'C';
  const carbonIndices = unsaturatedIndices.filter(isCarbon);
  for (const index of [...carbonIndices, ...unsaturatedIndices]) {
    if (!matching.isMatched(index) && !matching.augmentFrom(index, isCarbon)) {
      matching.augmentFrom(index, () => true);
    }
  }
  const unmatchedIndex = carbonIndices.find(index => !matching.isMatched(index));
  if (unmatchedIndex !== undefined) {
    return { code: 'invalidAromaticRing', line: atoms[unmatchedIndex].line };
  }
  const ambiguousIndex = findAmbiguousNitrogen(atoms, aromaticBonds, matching);
  if (ambiguousIndex !== undefined) {
    return { code: 'ambiguousAromaticRing', line: atoms[ambiguousIndex].line };
  }
  const mates = matching.copyMates();
  return bonds.map(({ atomIndices, type }) => ({
    atomIndices,
    type: mates[atomIndices[0]] === atomIndices[1] ? 'double' : type,
  }));
}

/**
 * A ring system that `matching` leaves with 4n π electrons is not aromatic. Two of its matched
 * nitrogens then have hydrogens instead, as in guanine, but the file does not say which.
 */
function findAmbiguousNitrogen(
  atoms: readonly TableAtom[],
  aromaticBonds: readonly TableBond[],
  matching: Matching
): number | undefined {
  function countPiElectrons(index: number): number {
    if (matching.isMatched(index)) {
      return 1;
    }
    const { element, formalCharge } = atoms[index];
    return ['B', 'C'].includes(element) && formalCharge >= 0 ? 0 : 2;
  }

  const pairs = aromaticBonds.flatMap(bond => bond.atomIndices);
  for (const ringSystem of findConnectedComponents(listNeighbors(atoms.length, pairs))) {
    const electronCount = ringSystem.reduce((sum, index) => sum + countPiElectrons(index), 0);
    const nitrogenIndices = ringSystem.filter(
      index => atoms[index].element === 'N' && matching.isMatched(index)
    );
    if (electronCount % 4 === 0 && nitrogenIndices.length >= 2) {
      return nitrogenIndices[0];
    }
  }
  return undefined;
}
