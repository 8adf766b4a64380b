import { setBox, type EditResult } from '@/src/chemistry/editing';
import type { Structure } from '@/src/chemistry/structure';
import { updateAtoms, type SystemState } from '@/src/chemistry/system';
import type { Molecule, Topology } from '@/src/chemistry/topology';
import { convertStepsToPs } from '@/src/simulation/units';

import { launchDynamics, pauseRun } from './activeRun';
import { applyEdit } from './applyEdit';
import { reportRefusal } from './edits';
import { evaluateSystem } from './evaluation';
import { recordingResetChannel, runFrameChannel } from './runEvents';
import { workspaceSceneStore, type SceneTransition } from './scene';
import { publishSystemScene } from './systemPublisher';
import { useWorkspaceStore } from './workspace';

export interface RecordedFrame extends Structure {
  topology: Topology;
  /** In Å/ps, 3N. */
  velocities: ArrayLike<number> | null;
  step: number;
  energyEv: number | null;
  temperatureK: number;
}

/** A recorded state of every atom of the current system. */
export interface RestartFrame {
  positions: ArrayLike<number>;
  velocities: ArrayLike<number>;
  step: number;
  molecules: Molecule[];
}

/** Calls the listener with every dynamics frame of the Workspace, in order. */
export const subscribeToRunFrames = runFrameChannel.subscribe;

/** Calls the listener when the frames so far no longer lead to the current atoms. */
export const subscribeToRecordingReset = recordingResetChannel.subscribe;

/**
 * Pauses, and shows `frame` in the 3D view and the readout without changing the system. The frame
 * may hold a subset of the atoms. Any edit or run start shows the system again.
 */
export function showRecordedFrame(
  frame: RecordedFrame,
  transition: SceneTransition = 'motion'
): void {
  pauseRun();
  const { elements, positions, topology, velocities, step, energyEv, temperatureK } = frame;
  const structure = { elements, positions };
  workspaceSceneStore.setState({
    structure,
    topology,
    velocities,
    partialCharges: null,
    transition,
  });
  useWorkspaceStore.setState({
    recordedReadout: { energyEv, temperatureK, timePs: convertStepsToPs(step) },
  });
}

/** Shows the current system again after `showRecordedFrame`. */
export function showLiveSystem(): void {
  const { system, molecules, recordedReadout } = useWorkspaceStore.getState();
  if (recordedReadout) {
    publishSystemScene(system, 'edit', molecules);
    useWorkspaceStore.setState({ recordedReadout: null });
    void evaluateSystem();
  }
}

/** Runs on from `frame`, as one undoable step. Returns false when the frame exceeds the box. */
export function continueFromFrame(frame: RestartFrame): boolean {
  const result = applyEdit(system => restoreFrame(system, frame), {
    label: 'Continue from here',
    scope: 'run',
    transition: 'motion',
    point: { step: frame.step, molecules: frame.molecules },
  });
  reportRefusal(result);
  if (result.ok) {
    launchDynamics();
  }
  return result.ok;
}

function restoreFrame(system: SystemState, frame: RestartFrame): EditResult {
  const atoms = updateAtoms(system.atoms, frame.positions, frame.velocities);
  // The box may have been turned on or shrunk since the frame was recorded.
  return setBox({ ...system, atoms }, system.boxEnabled, system.boxLength);
}
