import type { Structure } from '@/src/chemistry/structure';
import type { SystemSettings } from '@/src/chemistry/system';
import type { Vector3 } from '@/src/chemistry/vector';

import type { Constraint } from './constraints';
import type { DistanceRestraint } from './restraints';

export interface SimulationSettings extends SystemSettings {
  /** When false, the total energy is conserved. */
  thermostatEnabled: boolean;
}

/** The settings that can change during a run. */
export type ThermostatSettings = Pick<
  SimulationSettings,
  'targetTemperature' | 'thermostatEnabled'
>;

/** `dynamics` is velocity Verlet; `relaxation` is FIRE minimisation. */
export type SimulationTask = 'dynamics' | 'relaxation';

/**
 * Every status but `running` is final. A relaxation ends as `converged` or `stepLimit`, dynamics
 * as `completed` at its `endStep`, and either can end as `unstable`.
 */
export type SimulationStatus = 'running' | 'converged' | 'stepLimit' | 'completed' | 'unstable';

/** Everything that determines a trajectory. The simulation copies the arrays. */
export interface SimulationConfig {
  task: SimulationTask;
  structure: Structure;
  /** In Å/ps, 3N. Dynamics gives each atom at rest a velocity at the target temperature. */
  velocities?: Float64Array;
  /** Atoms that were pushed from rest. Their thermal velocity is added to the push. */
  pushedAtomIndices?: readonly number[];
  settings: SimulationSettings;
  /** In Å. Dynamics moves the walls from `settings.boxLength` to this length. */
  targetBoxLength?: number;
  /** A 32-bit integer. Default 0. */
  seed?: number;
  /** The step number of the given state. Default 0. */
  startStep?: number;
  /** The step number at which dynamics completes (default never) or a relaxation stops (1000). */
  endStep?: number;
  /** They act in dynamics only. */
  restraints?: readonly DistanceRestraint[];
  /** They hold at every step of either task. The structure is first moved to satisfy them. */
  constraints?: readonly Constraint[];
  /** Atoms that a relaxation does not move. */
  fixedAtomIndices?: readonly number[];
  /** A relaxation converges below this largest force in eV/Å. Default 0.05. */
  forceTolerance?: number;
  /** When false, a relaxation also converges on a saddle point. Default true. */
  minimumCheckEnabled?: boolean;
}

export interface SimulationState {
  /** Counts iterations in a relaxation. */
  step: number;
  /** In Å, 3N. */
  positions: Float64Array;
  /** In Å/ps, 3N. Zero in a relaxation. */
  velocities: Float64Array;
  /** In units of e, N. */
  partialCharges: Float64Array;
  /** The model's energy, without restraints and the drag spring. */
  potentialEnergyEv: number;
  kineticEnergyEv: number;
  restraintEnergyEv: number;
  /** The largest net force on one atom, in eV/Å. */
  maxForce: number;
  /** In Å. It changes while the walls move. */
  boxLength: number;
  /** From the momentum that the walls received in this one step, so only its mean is meaningful. */
  pressureBar: number;
}

/** A spring from one atom to a point in Å. */
export interface AtomDrag {
  atomIndex: number;
  target: Vector3;
  /** The unit direction of a quick drag, which pulls the atom off its molecule. */
  cleavageDirection?: Vector3;
}
