import type { Molecule, Topology } from '@/src/chemistry/topology';
import type { Vector3 } from '@/src/chemistry/vector';
import type {
  AtomDrag,
  SimulationConfig,
  SimulationState,
  SimulationStatus,
  ThermostatSettings,
} from '@/src/simulation/types';

import type { AnalysisReport } from './analysis/types';
import type { TaskReply, TaskRequest } from './taskProtocol';

export interface RunConfig extends SimulationConfig {
  /** The molecules at the start, whose charges sum to the total. By default they are perceived. */
  molecules?: Molecule[];
}

/** The arrays of a topology that differ from the run's previous one, and only its new molecules. */
export type TopologyDelta = Partial<Topology>;

/** The state of a run after a batch of steps. No later step changes its arrays. */
export interface SimulationFrame<TopologyForm = Topology> extends SimulationState {
  /** An `unstable` frame holds the last stable state, so every number in a frame is finite. */
  status: SimulationStatus;
  /** Stays 0 in a relaxation. */
  timePs: number;
  /** Number of steps since the previous frame. */
  stepCount: number;
  topology: TopologyForm;
  /** Mean over the `stepCount` steps of this frame. */
  meanTemperatureK: number;
  /** Mean over the same steps. It is 0 without steps or without a box. */
  meanPressureBar: number;
  /** Events, clips and samples since the previous frame. Empty in a relaxation. */
  analysis: AnalysisReport<TopologyForm>;
}

/** A single-point evaluation of the potential. */
export interface Evaluation {
  energyEv: number;
  /** In eV/Å, 3N. */
  forces: Float64Array;
  maxForce: number;
  partialCharges: Float64Array;
}

/** A change to the run that the engine holds. */
export type RunCommand =
  | { type: 'setThermostat'; settings: ThermostatSettings }
  | { type: 'setTargetBoxLength'; boxLength: number }
  | { type: 'pushAtom'; atomIndex: number; velocity: Vector3 }
  | { type: 'setDrag'; drag: AtomDrag | null };

/** Client to engine. The engine handles requests in order. */
export type EngineRequest =
  | { type: 'start'; revision: number; config: RunConfig }
  | { type: 'advance'; maxStepCount: number; timeBudgetMs: number }
  | RunCommand
  | TaskRequest;

/**
 * - `noWebAssembly`: the WebView has no WebAssembly, as in iOS Lockdown Mode.
 * - `outdatedWebView`: its WebAssembly cannot compile the SIMD kernel.
 * - `referenceMismatch`: the compiled kernel's results differ from those at build time.
 * - `timeout`: the engine did not report within the start-up timeout.
 * - `terminated`: its process terminated repeatedly.
 * - `loadFailed`: any other start-up error.
 */
export type UnavailableCause =
  | 'noWebAssembly'
  | 'outdatedWebView'
  | 'referenceMismatch'
  | 'timeout'
  | 'terminated'
  | 'loadFailed';

/** Engine to client. `revision` is that of the run's `start` request. */
export type EngineReply =
  | { type: 'ready' }
  | { type: 'unavailable'; cause: UnavailableCause }
  | { type: 'frame'; revision: number; frame: SimulationFrame<TopologyDelta> }
  | { type: 'crashed'; message: string }
  | TaskReply;
