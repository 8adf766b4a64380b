import { useMemo } from 'react';

import { acceptEdit } from '@/src/chemistry/editing/result';
import {
  createSetup,
  extractSetup,
  updateAtoms,
  type Setup,
  type SystemState,
} from '@/src/chemistry/system';
import { computeMeanPressure } from '@/src/engine/recording/averages';
import { findSummary, truncateRecording, type Recording } from '@/src/engine/recording/recording';
import { getSample } from '@/src/engine/recording/sampleChunks';

import { launchDynamics, pauseRun } from './activeRun';
import { applyEdit } from './applyEdit';
import { evaluateSystem } from './evaluation';
import { workspaceSceneStore, type SceneTransition } from './scene';
import { getSceneBoxLength, publishSystemScene } from './systemPublisher';
import { useWorkspaceStore, type RecordedFrame, type WorkspaceState } from './workspace';

/** In Å. The piston changes the box by less than this between two samples. */
const BOX_LENGTH_TOLERANCE = 0.05;

/** Pauses, so that the recording is complete, and returns it. */
export function pauseRecording(): Recording {
  pauseRun();
  const { recording } = useWorkspaceStore.getState();
  if (recording === null) {
    throw new Error('recording is null; call pauseRecording only after a run');
  }
  return recording;
}

/**
 * Pauses, and shows `frame` in the 3D view and the readout without changing the system. Any edit or
 * run start shows the system again.
 */
export function showRecordedFrame(
  frame: RecordedFrame,
  transition: SceneTransition = 'motion'
): void {
  pauseRun();
  const { structure, topology, velocities, partialCharges, settings } = frame;
  workspaceSceneStore.setState({
    structure,
    topology,
    velocities,
    partialCharges,
    boxLength: getSceneBoxLength(settings),
    transition,
  });
  useWorkspaceStore.setState({ recordedFrame: frame });
}

/** Shows the current system again after `showRecordedFrame`. */
export function showLiveSystem(): void {
  const { system, molecules, recordedFrame } = useWorkspaceStore.getState();
  if (recordedFrame) {
    publishSystemScene(system, 'edit', molecules);
    useWorkspaceStore.setState({ recordedFrame: null });
    void evaluateSystem();
  }
}

/** Runs on from the sample at `step` with its settings, and cuts the recording there. Undoable. */
export function continueFromSample(step: number): void {
  const recording = pauseRecording();
  const { positions, velocities, topology, summary } = getSample(recording.chunks, step);
  const restoreSample = (system: SystemState) =>
    acceptEdit({
      ...system,
      ...summary.settings,
      atoms: updateAtoms(system.atoms, positions, velocities),
    });
  applyEdit(restoreSample, {
    label: 'Continue from here',
    scope: 'run',
    transition: 'motion',
    restoresOptions: true,
    point: { step, molecules: topology.molecules, recording: truncateRecording(recording, step) },
  });
  launchDynamics();
}

/** Returns the set-up in the 3D view: the recorded frame if there is one, or else the system. */
export function getDisplayedSetup(): Setup {
  const { system, recordedFrame } = useWorkspaceStore.getState();
  return extractDisplayedSetup(system, recordedFrame);
}

/** Like `getDisplayedSetup`, for a component. */
export function useDisplayedSetup(): Setup {
  const system = useWorkspaceStore(state => state.system);
  const recordedFrame = useWorkspaceStore(state => state.recordedFrame);
  return useMemo(() => extractDisplayedSetup(system, recordedFrame), [system, recordedFrame]);
}

function extractDisplayedSetup(system: SystemState, recordedFrame: RecordedFrame | null): Setup {
  return recordedFrame
    ? createSetup(recordedFrame.structure, { ...system, ...recordedFrame.settings })
    : extractSetup(system);
}

/** Returns the recording once it spans some time, and otherwise null. */
export function selectChartableRecording({ recording }: WorkspaceState): Recording | null {
  return recording && recording.lastStep > recording.firstStep ? recording : null;
}

/** Returns the charge of the whole system at the frame on display. */
export function selectDisplayedCharge({
  system,
  recording,
  recordedFrame,
}: WorkspaceState): number {
  return recording && recordedFrame
    ? findSummary(recording, recordedFrame.step).settings.charge
    : system.charge;
}

/** Returns the mean pressure at the frame on display, or null while no atom has hit a wall. */
export function selectPressureBar({
  system,
  recording,
  recordedFrame,
}: WorkspaceState): number | null {
  const box = recordedFrame?.settings ?? system;
  if (recording === null || !box.boxEnabled) {
    return null;
  }
  const summary = findSummary(recording, recordedFrame?.step ?? recording.lastStep);
  if (Math.abs(summary.settings.boxLength - box.boxLength) > BOX_LENGTH_TOLERANCE) {
    return null;
  }
  const measuredBar = computeMeanPressure(recording, summary)?.measuredBar ?? 0;
  return measuredBar > 0 ? measuredBar : null;
}
