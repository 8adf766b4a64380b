import fc from 'fast-check';

import type { SystemState } from '@/src/chemistry/system';
import {
  continueFromCursor,
  seekToStep,
  usePlaybackStore,
} from '@/src/features/timeline/playbackStore';
import { redo, undo } from '@/src/store/history';
import { pauseRun, startRelax, startRun } from '@/src/store/run';
import { setTargetTemperature } from '@/src/store/settings';
import { getRunState, getSystem, isSimulating, useWorkspaceStore } from '@/src/store/workspace';

import { defineCommand, hasAtoms, recordChange, type Command, type Model } from './model';

function zeroVelocities(system: SystemState): SystemState {
  return { ...system, atoms: system.atoms.map(atom => ({ ...atom, vx: 0, vy: 0, vz: 0 })) };
}

function defineStart(
  start: () => void,
  computeExpected = (system: SystemState) => system
): Command {
  return defineCommand(start.name, (model, app) => {
    const isAvailable = app.engine.client.statusStore.getState().state !== 'unavailable';
    if (hasAtoms(model) && isAvailable && !isSimulating(getRunState().status)) {
      recordChange(model);
      model.system = computeExpected(model.system);
    }
    start();
  });
}

type StackName = 'undoStack' | 'redoStack';

function defineHistoryStep(step: () => void, source: StackName, target: StackName): Command {
  function executeStep(model: Model): void {
    step();
    const [entry] = model[source].splice(-1);
    model[target].push({ ...entry, system: model.system });
    model.system = entry.system;
  }
  return defineCommand(step.name, executeStep, model => model[source].length > 0);
}

/** Consecutive changes share one undo entry, and a change during a simulation has none. */
function changeTemperature(model: Model, targetTemperature: number): void {
  const continuesEntry =
    model.undoStack.at(-1)?.isTemperatureChange && model.redoStack.length === 0;
  if (!continuesEntry && !isSimulating(getRunState().status)) {
    recordChange(model, { isTemperatureChange: true });
  }
  model.system = { ...model.system, targetTemperature };
  setTargetTemperature(targetTemperature);
}

/** Shows the recorded frame at `percentage` of the run, which must leave the system unchanged. */
function seekInRecording(percentage: number): void {
  const { recording } = useWorkspaceStore.getState();
  if (recording) {
    seekToStep((recording.lastStep * percentage) / 100);
  }
}

/** The model has no recording, so it adopts the frame. */
function continueFromRecordedFrame(model: Model, percentage: number): void {
  seekInRecording(percentage);
  if (usePlaybackStore.getState().track) {
    continueFromCursor();
    recordChange(model);
    model.system = getSystem();
  }
}

const percentages = fc.integer({ min: 0, max: 100 });

export const RUN_COMMANDS: fc.Arbitrary<Command>[] = [
  // Listed four times, so that the other commands often meet a run in progress.
  ...Array.from({ length: 4 }, () => fc.constant(defineStart(startRun))),
  fc.constantFrom(defineStart(startRelax, zeroVelocities), defineCommand('pauseRun', pauseRun)),
  fc.constant(defineHistoryStep(undo, 'undoStack', 'redoStack')),
  fc.constant(defineHistoryStep(redo, 'redoStack', 'undoStack')),
  fc.constantFrom(0, 300, 3000).map(temperatureK =>
    defineCommand(
      `setTargetTemperature(${temperatureK})`,
      model => changeTemperature(model, temperatureK),
      model => model.system.targetTemperature !== temperatureK
    )
  ),
  percentages.map(percentage =>
    defineCommand(`seekInRecording(${percentage})`, () => seekInRecording(percentage))
  ),
  percentages.map(percentage =>
    defineCommand(`continueFromRecordedFrame(${percentage})`, model =>
      continueFromRecordedFrame(model, percentage)
    )
  ),
];
