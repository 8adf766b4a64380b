import { isDeepStrictEqual } from 'node:util';

import { findBonds, listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { findContacts, findOverlaps } from '@/src/chemistry/contacts';
import { formatHillFormula } from '@/src/chemistry/formula';
import { computeDistance } from '@/src/chemistry/geometry';
import type { Structure } from '@/src/chemistry/structure';
import { extractStructure, type SystemState } from '@/src/chemistry/system';
import type { Potential } from '@/src/potential/potential';
import { Simulation } from '@/src/simulation/Simulation';
import { convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';

const BOND_CHECK_INTERVAL_STEPS = 20;
/** In Å. A molecule has left a cluster when it is this far from all its other atoms. */
const CLUSTER_GAP = 5;

export interface ObservationPlan {
  relax: boolean;
  durationPs: number;
}

interface Overlap {
  /** Such as `H–O`. */
  pair: string;
  distance: number;
}

export interface RunOutcome {
  /** The system's formula and charge. */
  name: string;
  /** Whether the potential returned only finite energies and forces. */
  isFinite: boolean;
  /** False when the app would stop the run, for a non-finite value or an excessive speed. */
  isStable: boolean;
  /** The closest approach below MIN_ATOM_DISTANCE, over all steps. */
  overlap: Overlap | null;
  /** Whether the bonds were the initial ones every 10 fs. */
  hasKeptBonds: boolean;
  /** The number of separate clusters after the last step. */
  clusterCount: number;
}

/** Runs `system` with the thermostat, and inspects every step. */
export function observeRun(
  potential: Potential,
  system: SystemState,
  plan: ObservationPlan
): RunOutcome {
  // A simulation discards a non-finite result, so only the potential's caller can see it.
  let isFinite = true;
  const observedPotential: Potential = {
    evaluate(...parameters) {
      const result = potential.evaluate(...parameters);
      isFinite &&= Number.isFinite(result.energy) && result.forces.every(Number.isFinite);
      return result;
    },
  };

  let structure = extractStructure(system.atoms);
  const initialNeighbors = listBondedNeighbors(structure);
  let isStable = true;
  let hasKeptBonds = true;
  let overlap: Overlap | null = null;
  for (const { elements, state, status } of generateSteps(observedPotential, system, plan)) {
    structure = { elements, positions: state.positions };
    isStable &&= status !== 'unstable';
    overlap = findClosestOverlap(structure, overlap);
    if (state.step % BOND_CHECK_INTERVAL_STEPS === 0) {
      hasKeptBonds &&= isDeepStrictEqual(listBondedNeighbors(structure), initialNeighbors);
    }
  }
  const name = `${formatHillFormula(structure.elements)} at charge ${system.charge}`;
  return {
    name,
    isFinite,
    isStable,
    overlap,
    hasKeptBonds,
    clusterCount: countClusters(structure),
  };
}

/** Yields the current simulation before its first step and after each step. */
function* generateSteps(potential: Potential, system: SystemState, plan: ObservationPlan) {
  const config = { ...createRunConfig(system), endStep: convertPsToSteps(plan.durationPs) };
  if (plan.relax) {
    const relaxation = new Simulation(potential, createRunConfig(system, 'relaxation'));
    yield* advanceToEnd(relaxation);
    config.structure.positions = relaxation.state.positions;
  }
  yield* advanceToEnd(new Simulation(potential, config));
}

function* advanceToEnd(simulation: Simulation): Generator<Simulation> {
  yield simulation;
  while (simulation.status === 'running') {
    simulation.advanceStep();
    yield simulation;
  }
}

/** Returns the closest overlap of `structure`, or `previous` if that is closer. */
function findClosestOverlap({ elements, positions }: Structure, previous: Overlap | null) {
  const atomIndices = findOverlaps(positions);
  let closest = previous;
  for (let offset = 0; offset < atomIndices.length; offset += 2) {
    const [first, second] = atomIndices.slice(offset, offset + 2);
    const distance = computeDistance(positions, first, second);
    if (closest === null || distance < closest.distance) {
      closest = { pair: `${elements[first]}–${elements[second]}`, distance };
    }
  }
  return closest;
}

function listBondedNeighbors(structure: Structure): Set<number>[] {
  const { bonds } = findBonds(structure);
  return listNeighbors(structure.elements.length, bonds).map(neighbors => new Set(neighbors));
}

export function countClusters({ elements, positions }: Structure): number {
  const radii = elements.map(() => CLUSTER_GAP / 2);
  const contacts = findContacts(positions, radii);
  return findConnectedComponents(listNeighbors(elements.length, contacts)).length;
}
