import { computeDistance } from '@/src/chemistry/geometry';
import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';
import type { DistanceRestraint } from '@/src/simulation/restraints';
import { convertPsToSteps, convertStepsToPs } from '@/src/simulation/units';

import { appendEnergies } from './energyCurve';
import type { BondRestraint, GuidedReaction, SteeredBond } from './guidedReaction';
import { drawInitialVelocities } from './initialVelocities';

/** In eV/Å². It exceeds the negative curvature of a barrier, so a spring can hold a bond on top. */
const RESTRAINT_STIFFNESS = 30;

/** A point of a guided trajectory, from which a step can start. */
export interface ReactionState {
  structure: Structure;
  /** In Å/ps, 3N. */
  velocities: Float64Array;
  /** The number of integration steps since the start of the reaction. */
  timestepCount: number;
  /** The model's potential energy at each sample since the start of the reaction. */
  energiesEv: readonly number[];
}

export function createInitialState(reaction: GuidedReaction, seed: number): ReactionState {
  const structure = parseTrustedXyz(reaction.xyz);
  // From an energy minimum, half of the kinetic energy becomes potential energy.
  const velocities = drawInitialVelocities(structure, 2 * reaction.temperatureK, seed);
  return { structure, velocities, timestepCount: 0, energiesEv: [] };
}

/** Returns the state at `frame`, which must be the frame after `state`. */
export function advanceState(state: ReactionState, frame: SimulationFrame): ReactionState {
  return {
    structure: { elements: state.structure.elements, positions: frame.positions },
    velocities: frame.velocities,
    timestepCount: frame.step,
    energiesEv: appendEnergies(state.energiesEv, frame.analysis.samples),
  };
}

export function getReactionSettings({ example, temperatureK }: GuidedReaction): SystemSettings {
  const { charge, boxLength } = example;
  return { charge, boxEnabled: false, boxLength, targetTemperature: temperatureK };
}

/** Returns the run that performs step `stepIndex` from `start`. */
export function createStepConfig(
  reaction: GuidedReaction,
  stepIndex: number,
  start: ReactionState,
  seed: number
): RunConfig {
  const { changes, heldBonds = [], rampPs, durationPs } = reaction.steps[stepIndex];
  const startTimePs = convertStepsToPs(start.timestepCount);
  const createRestraint = (
    bond: BondRestraint,
    kind: DistanceRestraint['kind']
  ): DistanceRestraint => ({
    atomIndices: bond.atomIndices,
    kind,
    startDistance: computeDistance(start.structure.positions, ...bond.atomIndices),
    endDistance: bond.targetLength,
    startTimePs,
    endTimePs: startTimePs + rampPs,
    stiffness: RESTRAINT_STIFFNESS,
    maxForce: bond.maxForce,
  });

  return {
    task: 'dynamics',
    structure: start.structure,
    velocities: start.velocities,
    settings: { ...getReactionSettings(reaction), thermostatEnabled: true },
    seed,
    startStep: start.timestepCount,
    endStep: start.timestepCount + convertPsToSteps(durationPs),
    restraints: [
      ...changes.map(change => createRestraint(change, selectRestraintKind(change))),
      ...heldBonds.map(bond => createRestraint(bond, 'harmonic')),
    ],
  };
}

function selectRestraintKind({ kind, isOneSided }: SteeredBond): DistanceRestraint['kind'] {
  if (!isOneSided) {
    return 'harmonic';
  }
  return kind === 'forming' ? 'upperBound' : 'lowerBound';
}
