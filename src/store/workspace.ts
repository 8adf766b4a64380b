import { create } from 'zustand';

import type { Structure } from '@/src/chemistry/structure';
import { EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';
import type { Molecule, Topology } from '@/src/chemistry/topology';
import type { Recording } from '@/src/engine/recording/recording';
import type { RecordedSettings } from '@/src/engine/recording/sample';

import type { SceneTransition } from './scene';

export const MAX_HISTORY_LENGTH = 100;

export type RunStatus = 'idle' | 'relaxing' | 'running' | 'paused' | 'error';

export type RelaxOutcome = 'converged' | 'stepLimit' | 'cancelled';

export interface Readout {
  /** Potential plus kinetic energy, or null until the engine has evaluated the system. */
  energyEv: number | null;
  timePs: number;
  temperatureK: number;
}

export interface RunState extends Readout {
  status: RunStatus;
  /** The dynamics step. It continues over a pause and returns to 0 when the atoms are edited. */
  step: number;
  /** In eV/Å. */
  maxForce: number;
  errorMessage: string | null;
  /** Simulated time per second of wall time, or null until a run has been measured. */
  psPerSecond: number | null;
  relaxStepCount: number;
  /** How the last relaxation ended, or null when the system has changed since. */
  relaxOutcome: RelaxOutcome | null;
}

/** It may hold a subset of the atoms. Its readout is always that of the whole system. */
export interface RecordedFrame extends Readout {
  step: number;
  structure: Structure;
  topology: Topology;
  /** In Å/ps, 3N. */
  velocities: ArrayLike<number> | null;
  /** In elementary charges, N. */
  partialCharges: ArrayLike<number>;
  settings: RecordedSettings;
}

/** What a run knows about a system besides its atoms. */
export interface TrajectoryPoint {
  /** The dynamics step. */
  step: number;
  /** Absent when they follow from the positions. A run also knows which long bonds are intact. */
  molecules?: Molecule[];
  /** The trajectory up to `step`. */
  recording: Recording | null;
}

export const TRAJECTORY_START: TrajectoryPoint = { step: 0, recording: null };

/** Everything that Undo and Redo restore. */
export interface Snapshot {
  system: SystemState;
  point: TrajectoryPoint;
}

export interface HistoryEntry extends Snapshot {
  /** Names the change for the user, such as "Add C". */
  label: string;
  /** How the 3D view animates when the change is undone or redone. */
  transition: SceneTransition;
  /** Consecutive edits with the same key share one entry. */
  mergeKey?: symbol;
  /** Whether the `SetupOptions` of `system` are restored too. By default the current ones stay. */
  restoresOptions?: boolean;
}

export interface WorkspaceState {
  /** During a run it follows the engine at the readout's rate. It is exact at any other time. */
  system: SystemState;
  molecules: Molecule[];
  run: RunState;
  /** The trajectory that led to `system`, which it follows at the same rate. */
  recording: Recording | null;
  /** The newest entry is last in both stacks. */
  undoStack: readonly HistoryEntry[];
  redoStack: readonly HistoryEntry[];
  /** The recorded frame on display, or null while `system` is on display. */
  recordedFrame: RecordedFrame | null;
  /** False until the first read of the stored system has finished. */
  isRestored: boolean;
  /** False until a read of the stored system has succeeded. */
  hasReadStoredSystem: boolean;
}

export const IDLE_RUN: RunState = {
  status: 'idle',
  step: 0,
  timePs: 0,
  energyEv: 0,
  temperatureK: 0,
  maxForce: 0,
  errorMessage: null,
  psPerSecond: null,
  relaxStepCount: 0,
  relaxOutcome: null,
};

/** Features read this store, and change it only through the actions in this directory. */
export const useWorkspaceStore = create<WorkspaceState>()(() => ({
  system: EMPTY_SYSTEM,
  molecules: [],
  run: IDLE_RUN,
  recording: null,
  undoStack: [],
  redoStack: [],
  recordedFrame: null,
  isRestored: false,
  hasReadStoredSystem: false,
}));

export function getSystem(): SystemState {
  return useWorkspaceStore.getState().system;
}

export function getRunState(): RunState {
  return useWorkspaceStore.getState().run;
}

/** Returns the readout of the frame on display. */
export function selectReadout({ recordedFrame, run }: WorkspaceState): Readout {
  return recordedFrame ?? run;
}

export function updateRunState(changes: Partial<RunState>): void {
  useWorkspaceStore.setState({ run: { ...getRunState(), ...changes } });
}

/** Returns whether the engine is moving the atoms in `status`. */
export function isSimulating(status: RunStatus): boolean {
  return status === 'running' || status === 'relaxing';
}

export function captureSnapshot(): Snapshot {
  const { system, molecules, run, recording } = useWorkspaceStore.getState();
  return { system, point: { step: run.step, molecules, recording } };
}

export function getNewestEntry(stack: readonly HistoryEntry[]): HistoryEntry | undefined {
  return stack[stack.length - 1];
}
