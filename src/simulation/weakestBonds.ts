import { listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { findMinimum } from '@/src/chemistry/editing/findMinimum';
import type { Structure } from '@/src/chemistry/structure';
import type { Bond, Molecule } from '@/src/chemistry/topology';
import type { Potential } from '@/src/potential/potential';

import { selectPositions, translateAtoms } from './experiments/atomGroups';
import { EnergySurface } from './experiments/EnergySurface';
import type { BondSplit } from './spark';
import { mapTasks, type Task } from './task';

/** In Å. */
const FRAGMENT_SEPARATION = 100;
const RELAXATION = { maxStepCount: 100 };

interface WeakestBondsInput {
  structure: Structure;
  /** Each has at least one bond. */
  molecules: Molecule[];
}

/**
 * Returns each molecule's split of the lowest energy, with its fragments held rigid. The energies are
 * those of the relaxed molecule, because Run MD relaxes newly added atoms before the spark acts.
 */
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
  const { atomIndices, charge } = molecule;
  const elements = atomIndices.map(atomIndex => structure.elements[atomIndex]);
  const surface = new EnergySurface(potential, elements, charge);
  const initialPositions = selectPositions(structure.positions, atomIndices);
  const minimum = yield* surface.relaxPositions(initialPositions, RELAXATION);
  const splits: BondSplit[] = [];
  for (const bond of molecule.bonds) {
    const fragments = splitMolecule(molecule, bond);
    const positions = minimum.positions.slice();
    const localIndices = fragments[1].map(atomIndex => atomIndices.indexOf(atomIndex));
    translateAtoms(positions, localIndices, [FRAGMENT_SEPARATION, 0, 0]);
    const energyEv = Math.max(0, surface.evaluatePositions(positions).energy - minimum.energyEv);
    splits.push({ fragments, energyEv });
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
