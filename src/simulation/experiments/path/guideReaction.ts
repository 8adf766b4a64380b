import type { ChargedStructure } from '@/src/chemistry/structure';
import { extractSubsystem } from '@/src/chemistry/subsystem';
import type { Topology } from '@/src/chemistry/topology';
import type { Potential } from '@/src/potential/potential';

import { scaleProgress, type Task } from '../../task';
import { selectPositions } from '../atomGroups';
import { includesPair, listBondedPairs } from '../bondGraph';
import { EnergySurface } from '../EnergySurface';
import {
  checkAtomCount,
  checkAtomIndices,
  createFailure,
  MAX_BOND_CHANGE_COUNT,
  MAX_PATH_ATOM_COUNT,
  type ExperimentFailure,
  type ExperimentResult,
} from '../limits';
import { createPathProfile, type PathProfile } from './pathProfile';
import { PathSearch } from './pathSearch';
import { ReactionPlan, type GuidedBond } from './ReactionPlan';
import { separateMolecules } from './separation';

export interface ReactionPathInput extends ChargedStructure {
  guidedBonds: readonly GuidedBond[];
  /** Positions of all atoms that select a conformer and a side of attack. By default many are tried. */
  pose?: Float64Array;
}

export interface ReactionPath extends PathProfile {
  /** The input's atoms that the points hold, ascending: the molecules that have a guided bond. */
  atomIndices: number[];
}

/** Finds the minimum-energy path along which the guided bonds form and break. */
export function* guideReaction(
  potential: Potential,
  { structure, charge, guidedBonds, pose }: ReactionPathInput
): Task<ExperimentResult<ReactionPath>> {
  const { elements, positions } = structure;
  const selectionFailure = checkSelection(guidedBonds, elements.length);
  if (selectionFailure) {
    return selectionFailure;
  }
  const guidedIndices = guidedBonds.flatMap(bond => bond.atoms);
  const topology = new EnergySurface(potential, elements, charge).perceiveTopology(positions);
  const subsystem = extractSubsystem({ structure, topology }, guidedIndices);
  const atomIndices = subsystem.sourceIndices;
  const sizeFailure = checkAtomCount(atomIndices.length, MAX_PATH_ATOM_COUNT);
  if (sizeFailure) {
    return sizeFailure;
  }

  const findLocalIndex = (atomIndex: number) => atomIndices.indexOf(atomIndex);
  const surface = new EnergySurface(potential, subsystem.structure.elements, subsystem.charge);
  const reactants = yield* separateMolecules(
    surface,
    subsystem.structure.positions,
    subsystem.topology.molecules
  );
  const localBonds = guidedBonds.map(({ kind, atoms: [a, b] }): GuidedBond => ({
    kind,
    atoms: [findLocalIndex(a), findLocalIndex(b)],
  }));
  const bondFailure = checkBondStates(localBonds, reactants.topology, surface.elements);
  if (bondFailure) {
    return bondFailure;
  }

  const plan = new ReactionPlan(surface, reactants, localBonds);
  const localPose = pose && selectPositions(pose, atomIndices);
  const path = yield* scaleProgress(new PathSearch(plan).findPath(localPose), 0.02, 0.9);
  if (!path) {
    return createFailure(
      'No path was found. These products may be unstable, or need more than one step.'
    );
  }
  return {
    ok: true,
    atomIndices,
    ...(yield* scaleProgress(createPathProfile(plan, path), 0.9, 1)),
  };
}

function checkSelection(bonds: readonly GuidedBond[], atomCount: number): ExperimentFailure | null {
  if (bonds.length === 0 || bonds.length > MAX_BOND_CHANGE_COUNT) {
    return createFailure(`Choose 1 to ${MAX_BOND_CHANGE_COUNT} bonds to make or break.`);
  }
  const pairs = bonds.map(bond => bond.atoms);
  const hasRepeat = pairs.some((pair, index) => includesPair(pairs.slice(0, index), pair));
  return (
    pairs.map(pair => checkAtomIndices(pair, atomCount)).find(Boolean) ??
    (hasRepeat ? createFailure('The same pair of atoms is chosen twice.') : null)
  );
}

function checkBondStates(
  bonds: readonly GuidedBond[],
  topology: Topology,
  elements: readonly string[]
): ExperimentFailure | null {
  const pairs = listBondedPairs(topology);
  const bond = bonds.find(({ kind, atoms }) => includesPair(pairs, atoms) === (kind === 'form'));
  if (!bond) {
    return null;
  }
  const label = bond.atoms.map(index => elements[index]).join('–');
  return createFailure(
    bond.kind === 'form'
      ? `The ${label} bond to make is already there.`
      : `The chosen ${label} pair has no bond to break.`
  );
}
