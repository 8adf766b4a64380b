import type { Atom } from '../system';
import type { Molecule, Topology } from '../topology';

/**
 * Returns `topology` with single bonds, and no charges or nonbonding electrons, in each bare
 * skeleton of `atoms`. The Lewis structure of the skeleton C–C–O would be ⁺C≡C–O⁻.
 */
export function simplifyBareSkeletons(topology: Topology, atoms: readonly Atom[]): Topology {
  const skeletonAtoms = new Set(
    topology.molecules
      .filter(molecule => isBareSkeleton(molecule, atoms))
      .flatMap(molecule => molecule.atomIndices)
  );
  if (skeletonAtoms.size === 0) {
    return topology;
  }
  const isSkeletonBond = (bondIndex: number) => skeletonAtoms.has(topology.bonds[2 * bondIndex]);
  const maskAtomValue = (value: number, atomIndex: number) =>
    skeletonAtoms.has(atomIndex) ? 0 : value;
  return {
    ...topology,
    bondOrders: topology.bondOrders.map((order, index) => (isSkeletonBond(index) ? 1 : order)),
    delocalizedFlags: topology.delocalizedFlags.map((flag, index) =>
      isSkeletonBond(index) ? 0 : flag
    ),
    formalCharges: topology.formalCharges.map(maskAtomValue),
    lonePairCounts: topology.lonePairCounts.map(maskAtomValue),
    unpairedElectronCounts: topology.unpairedElectronCounts.map(maskAtomValue),
  };
}

/** A bare skeleton awaits Add H: it is neutral, with a new atom, several carbons and no hydrogen. */
function isBareSkeleton({ atomIndices, charge }: Molecule, atoms: readonly Atom[]): boolean {
  const members = atomIndices.map(atomIndex => atoms[atomIndex]);
  return (
    charge === 0 &&
    members.some(atom => atom.anchorId !== undefined) &&
    members.every(atom => atom.element !== 'H') &&
    members.filter(atom => atom.element === 'C').length > 1
  );
}
