import { DEFAULT_BOX_LENGTH } from '@/src/chemistry/limits';
import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';
import { convertPsToSteps, convertStepsToPs } from '@/src/simulation/units';

import { appendEnergies } from './energyCurve';
import { computeDurationPs, type GuidedReaction } from './guidedReaction';
import { drawInitialVelocities } from './initialVelocities';
import { createStepRestraints } from './restraints';

/** The thermostat's target. It is low, so that thermal noise does not hide the energy curve. */
export const GUIDED_TEMPERATURE_K = 50;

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
  const velocities = drawInitialVelocities(structure, 2 * GUIDED_TEMPERATURE_K, seed);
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

export function getReactionSettings({ example }: GuidedReaction): SystemSettings {
  return {
    charge: example.charge,
    boxEnabled: false,
    boxLength: DEFAULT_BOX_LENGTH,
    targetTemperature: GUIDED_TEMPERATURE_K,
  };
}

/** Returns the run that performs step `stepIndex` from `start`. */
export function createStepConfig(
  reaction: GuidedReaction,
  stepIndex: number,
  { structure, velocities, timestepCount }: ReactionState,
  seed: number
): RunConfig {
  const step = reaction.steps[stepIndex];
  return {
    task: 'dynamics',
    structure,
    velocities,
    settings: { ...getReactionSettings(reaction), thermostatEnabled: true },
    seed,
    startStep: timestepCount,
    endStep: timestepCount + convertPsToSteps(computeDurationPs([step])),
    restraints: createStepRestraints(step, structure.positions, convertStepsToPs(timestepCount)),
  };
}
