import { listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { findMinimum } from '@/src/chemistry/editing/findMinimum';
import { createStructure, getPosition, type Structure } from '@/src/chemistry/structure';
import type { Bond, Molecule } from '@/src/chemistry/topology';
import type { Potential } from '@/src/potential/potential';

import type { BondSplit } from './spark';
import { mapTasks, type Task } from './task';

/** In Å. */
const FRAGMENT_SEPARATION = 100;

interface WeakestBondsInput {
  structure: Structure;
  /** Each has at least one bond. */
  molecules: Molecule[];
}

/** Returns each molecule's split of the lowest energy, with its fragments held rigid. */
export function findWeakestBonds(
  potential: Potential,
  { structure, molecules }: WeakestBondsInput
): Task<BondSplit[]> {
  return mapTasks(molecules, molecule => findWeakestBond(potential, structure, molecule));
}

function* findWeakestBond(
  potential: Potential,
  structure: Structure,
  molecule: Molecule
): Task<BondSplit> {
  function computeEnergy(displacedIndices: readonly number[]): number {
    const { elements, positions } = createStructure(
      molecule.atomIndices.map(atomIndex => {
        const [x, y, z] = getPosition(structure.positions, atomIndex);
        const offset = displacedIndices.includes(atomIndex) ? FRAGMENT_SEPARATION : 0;
        return [structure.elements[atomIndex], x + offset, y, z];
      })
    );
    return potential.evaluate(elements, positions, molecule.charge).energy;
  }

  const intactEnergyEv = computeEnergy([]);
  const splits: BondSplit[] = [];
  for (const bond of molecule.bonds) {
    const fragments = splitMolecule(molecule, bond);
    splits.push({ fragments, energyEv: Math.max(0, computeEnergy(fragments[1]) - intactEnergyEv) });
    yield;
  }
  return findMinimum(splits, split => split.energyEv);
}

/** One bond does not split a ring, so the second fragment is then a single atom. */
function splitMolecule({ atomIndices, bonds }: Molecule, bond: Bond): BondSplit['fragments'] {
  const [a, b] = bond.atoms;
  const otherPairs = bonds.filter(other => other !== bond).flatMap(other => other.atoms);
  const components = findConnectedComponents(
    listNeighbors(Math.max(...atomIndices) + 1, otherPairs)
  );
  const detached = components.find(
    component => component.includes(b) && !component.includes(a)
  ) ?? [b];
  return [
    [a, ...atomIndices.filter(index => index !== a && !detached.includes(index))],
    [b, ...detached.filter(index => index !== b)],
  ];
}
