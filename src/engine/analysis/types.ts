import type { Reaction } from '@/src/chemistry/reactionEvents';
import type { Topology } from '@/src/chemistry/topology';

/** A sample is taken at every step that is a multiple of this interval (5 fs). */
export const SAMPLE_INTERVAL_STEPS = 10;

/** The state of a run after `step` steps. The analyzer copies what it keeps. */
export interface ObservedState {
  step: number;
  /** Å, 3N. */
  positions: Float64Array;
  /** Å/ps, 3N. */
  velocities: Float64Array;
  partialCharges: Float64Array;
  potentialEnergyEv: number;
  kineticEnergyEv: number;
  /** Å. */
  boxLength: number;
  /** Of this step alone. */
  pressureBar: number;
}

/** Consecutive samples, `SAMPLE_INTERVAL_STEPS` apart, concatenated in time order. */
export interface SampleBlock<TopologyForm = Topology> {
  firstStep: number;
  /** Å, 3N per sample. */
  positions: Float32Array;
  /** Å/ps, 3N per sample. */
  velocities: Float32Array;
  /** Elementary charges, N per sample. */
  partialCharges: Float32Array;
  potentialEnergiesEv: Float64Array;
  kineticEnergiesEv: Float64Array;
  /** Å. */
  boxLengths: Float64Array;
  /** Each is the mean over the steps since the previous sample. */
  pressuresBar: Float64Array;
  /** A sample's molecules follow from exactly the events confirmed up to its step. */
  topologies: TopologyForm[];
}

/** A lasting change of the bonds, charges or configuration of some molecules. */
export interface ReactionEvent extends Reaction {
  /** Unique within a trajectory. */
  id: string;
  /** For display, such as `H₃O⁺ + OH⁻ → 2 H₂O`. It omits the spectators of both sides. */
  equation: string;
  /** Whether the species are the same on both sides, as in a proton hop. */
  isExchange: boolean;
}

/** The motion of an event's atoms from 100 fs before the event to 100 fs after it. */
export interface EventClip {
  eventId: string;
  firstStep: number;
  intervalSteps: number;
  /** Å. Each frame holds the atoms of `listAtomIndices(event.reactants)`. */
  positions: Float32Array;
  /** Elementary charges of the same atoms. */
  partialCharges: Float32Array;
  /** Of the whole system, one per frame. */
  potentialEnergiesEv: Float64Array;
  kineticEnergiesEv: Float64Array;
}

/** What the analyzer found since the previous report. */
export interface AnalysisReport<TopologyForm = Topology> {
  events: ReactionEvent[];
  /** A new event comes with its clip so far. The complete clip follows and replaces it. */
  clips: EventClip[];
  samples: SampleBlock<TopologyForm> | null;
}

export interface TrajectoryAnalyzer {
  /** Call with the initial state and then after every step. */
  observeState(state: ObservedState): void;
  /** `positions` are those of the last observed state. */
  getTopology(positions: Float64Array): Topology;
  /** Returns everything found since the previous call. */
  drainReport(): AnalysisReport;
}
