import { extractStructure, extractVelocities } from '@/src/chemistry/system';
import type { EngineRun } from '@/src/engine/EngineRun';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';
import { createPreRelaxationOptions } from '@/src/simulation/preRelaxation';
import type { ThermostatSettings } from '@/src/simulation/types';

import { getEngineSession, getEngineState } from './engineSession';
import { computeAtomsTemperature, evaluateSystem } from './evaluation';
import { FramePublisher, type RunPhase } from './FramePublisher';
import { publishSystemScene } from './systemPublisher';
import {
  getRunState,
  getSystem,
  isSimulating,
  updateRunState,
  useWorkspaceStore,
} from './workspace';

const UNSTABLE_MESSAGE = 'Simulation became unstable — undo or lower temperature.';

interface ActiveRun {
  phase: RunPhase;
  engineRun: EngineRun;
  publisher: FramePublisher;
}

/** The run that continues the current system. It outlives a pause, but not an edit of the atoms. */
let activeRun: ActiveRun | null = null;

export function getEngineRun(): EngineRun | undefined {
  return activeRun?.engineRun;
}

/** False during the pre-relaxation, although the status is already `running`. */
export function isDynamicsRunning(): boolean {
  return getRunState().status === 'running' && activeRun?.phase === 'dynamics';
}

/** Pauses dynamics or cancels a relaxation. The system is then exactly the frame on display. */
export function pauseRun(): void {
  const { status } = getRunState();
  if (!isSimulating(status)) {
    return;
  }
  activeRun?.engineRun.pause();
  activeRun?.engineRun.setDrag(null);
  syncSystem();
  if (status === 'relaxing') {
    activeRun = null;
    updateRunState({ status: 'idle', relaxOutcome: 'cancelled' });
  } else {
    updateRunState({ status: 'paused', temperatureK: computeAtomsTemperature(getSystem().atoms) });
  }
}

/** Pauses and discards the run, so that none of its frames can follow an edit. */
export function stopRun(): void {
  pauseRun();
  activeRun = null;
}

/** Brings the system up to the frame on display, without pausing. */
export function syncSystem(): void {
  activeRun?.publisher.flushFrame();
}

/** Starts or resumes dynamics without an undo entry. */
export function launchDynamics(): void {
  if (!canStartSimulation()) {
    return;
  }
  const { system, molecules, run, recordedFrame } = useWorkspaceStore.getState();
  if (recordedFrame) {
    publishSystemScene(system, 'edit', molecules);
  }
  const preRelaxationOptions = createPreRelaxationOptions(system.atoms);
  if (activeRun) {
    activeRun.publisher.restartInterval();
    activeRun.engineRun.resume();
  } else if (preRelaxationOptions) {
    createActiveRun('preRelaxation', preRelaxationOptions);
  } else {
    createDynamicsRun();
  }
  useWorkspaceStore.setState({
    run: { ...run, status: 'running', errorMessage: null, relaxOutcome: null, psPerSecond: null },
    recordedFrame: null,
  });
}

/** Starts a relaxation without an undo entry. The caller must have stopped the run. */
export function launchRelaxation(): void {
  createActiveRun('relaxation', {});
  updateRunState({ status: 'relaxing' });
}

/** Sends the thermostat settings and the speed to the run, whether it is running or paused. */
export function applyRunSettings(): void {
  activeRun?.engineRun.setThermostat(getThermostatSettings());
  activeRun?.engineRun.setSpeed(getSystem().speed);
}

export function canStartSimulation(): boolean {
  return (
    getSystem().atoms.length > 0 &&
    !isSimulating(getRunState().status) &&
    getEngineState() !== 'unavailable'
  );
}

function getThermostatSettings(): ThermostatSettings {
  return {
    targetTemperature: getSystem().targetTemperature,
    thermostatEnabled: !getSystem().isInsulated,
  };
}

function createDynamicsRun(): void {
  const { system, molecules, run } = useWorkspaceStore.getState();
  const { atoms } = system;
  createActiveRun('dynamics', {
    // The velocities that led to an instability would repeat it, so the engine draws new ones.
    velocities: run.status === 'error' ? undefined : extractVelocities(atoms),
    pushedAtomIndices: [...atoms.keys()].filter(atomIndex => atoms[atomIndex].isPushedFromRest),
    molecules,
    startStep: run.step,
  });
}

function createActiveRun(phase: RunPhase, options: Partial<RunConfig>): void {
  const task = phase === 'dynamics' ? 'dynamics' : 'relaxation';
  const session = getEngineSession();
  if (!session) {
    throw new Error(`a "${task}" run needs an engine session; call connectEngine first`);
  }
  const { atoms, charge, boxEnabled, boxLength, speed } = getSystem();
  const structure = extractStructure(atoms);
  const settings = { charge, boxEnabled, boxLength, ...getThermostatSettings() };
  const engineRun = session.client.startRun(
    { task, structure, settings, seed: session.nextSeed++, ...options },
    { speed: phase === 'preRelaxation' ? 'slow' : speed, onFrame: handleFrame }
  );
  activeRun = { phase, engineRun, publisher: new FramePublisher(phase, structure.elements) };
}

function handleFrame(frame: SimulationFrame): void {
  activeRun?.publisher.publishFrame(frame);
  if (frame.status === 'running') {
    return;
  }
  syncSystem();
  const phase = activeRun?.phase;
  activeRun = null;
  // A Workspace run has no end step, so the only other final status is `unstable`.
  if (frame.status !== 'converged' && frame.status !== 'stepLimit') {
    updateRunState({ status: 'error', errorMessage: UNSTABLE_MESSAGE });
    void evaluateSystem();
  } else if (phase === 'preRelaxation') {
    createDynamicsRun();
  } else {
    updateRunState({ status: 'idle', relaxOutcome: frame.status });
  }
}
