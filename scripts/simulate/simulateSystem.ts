import { countSpecies } from '@/src/chemistry/species';
import type { SystemState } from '@/src/chemistry/system';
import { selectListedEvents } from '@/src/engine/analysis/events';
import type { ReactionEvent } from '@/src/engine/analysis/types';
import type { RunConfig, SimulationFrame } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { convertPsToSteps, convertStepsToPs } from '@/src/simulation/units';

import { describeMolecules, splitIntoRows } from '../cli/jsonOutput';
import { createRunConfig } from '../cli/runConfig';

export interface SimulationPlan {
  relax: boolean;
  /** Dynamics runs only when this is given. */
  durationPs?: number;
  seed: number;
  thermostatEnabled: boolean;
  frameIntervalSteps: number;
  /** Receives the first and last frame of dynamics, and one every `frameIntervalSteps`. */
  onFrame?(frame: SimulationFrame): void;
}

interface StageResult {
  firstFrame: SimulationFrame;
  lastFrame: SimulationFrame;
  temperatureK: number;
  /** Null without a box or without dynamics. */
  pressureBar: number | null;
  events: ReactionEvent[];
  elapsedMs: number;
}

/** Relaxes `system`, runs dynamics, or both, and summarises the last of these stages. */
export function simulateSystem(potential: Potential, system: SystemState, plan: SimulationPlan) {
  const elements = system.atoms.map(atom => atom.element);
  const stage = runStages(potential, system, plan);
  const { firstFrame, lastFrame } = stage;
  return {
    status: lastFrame.status,
    timePs: lastFrame.timePs,
    temperatureK: stage.temperatureK,
    pressureBar: stage.pressureBar,
    initialEnergyEv: firstFrame.potentialEnergyEv + firstFrame.kineticEnergyEv,
    energyEv: lastFrame.potentialEnergyEv + lastFrame.kineticEnergyEv,
    maxForce: lastFrame.maxForce,
    species: countSpecies(lastFrame.topology.molecules),
    molecules: describeMolecules(lastFrame.topology.molecules),
    events: selectListedEvents(stage.events)
      .map(({ step, equation }) => ({ timePs: convertStepsToPs(step), equation }))
      .sort((a, b) => a.timePs - b.timePs),
    elements,
    positions: splitIntoRows(lastFrame.positions),
    stepsPerSecond: Math.round((1000 * lastFrame.step) / stage.elapsedMs),
  };
}

function runStages(potential: Potential, system: SystemState, plan: SimulationPlan): StageResult {
  const config = createRunConfig(system, 'dynamics', plan.thermostatEnabled);
  if (!plan.relax) {
    const atRest = createRunConfig({ ...system, targetTemperature: 0 });
    return runDynamics(potential, plan.durationPs === undefined ? atRest : config, plan);
  }
  const relaxation = runRelaxation(potential, createRunConfig(system, 'relaxation'));
  const { status, positions } = relaxation.lastFrame;
  if (plan.durationPs === undefined || status === 'unstable') {
    return relaxation;
  }
  return runDynamics(potential, { ...config, structure: { ...config.structure, positions } }, plan);
}

function runRelaxation(potential: Potential, config: RunConfig): StageResult {
  const startMs = performance.now();
  const driver = new SimulationDriver(potential, config);
  return {
    firstFrame: driver.advance(0),
    lastFrame: driver.advance(Infinity),
    temperatureK: 0,
    pressureBar: null,
    events: [],
    elapsedMs: performance.now() - startMs,
  };
}

function runDynamics(potential: Potential, config: RunConfig, plan: SimulationPlan): StageResult {
  const { durationPs = 0, seed, frameIntervalSteps, onFrame } = plan;
  const endStep = convertPsToSteps(durationPs);
  const middleStep = Math.floor(endStep / 2);
  const startMs = performance.now();
  const driver = new SimulationDriver(potential, { ...config, seed, endStep });
  const firstFrame = driver.advance(0);
  onFrame?.(firstFrame);

  let frame = firstFrame;
  const events: ReactionEvent[] = [];
  let secondHalfTemperatureSumK = 0;
  let secondHalfPressureSumBar = 0;
  while (frame.status === 'running') {
    const isSecondHalf = frame.step >= middleStep;
    const stepsToNextFrame = frameIntervalSteps - (frame.step % frameIntervalSteps);
    const stepsToMiddle = isSecondHalf ? Infinity : middleStep - frame.step;
    frame = driver.advance(Math.min(stepsToNextFrame, stepsToMiddle));
    events.push(...frame.analysis.events);
    if (isSecondHalf) {
      secondHalfTemperatureSumK += frame.meanTemperatureK * frame.stepCount;
      secondHalfPressureSumBar += frame.meanPressureBar * frame.stepCount;
    }
    if (frame.step % frameIntervalSteps === 0 || frame.status !== 'running') {
      onFrame?.(frame);
    }
  }

  const temperatureK =
    frame.step > middleStep
      ? secondHalfTemperatureSumK / (frame.step - middleStep)
      : frame.meanTemperatureK;
  const pressureBar =
    config.settings.boxEnabled && frame.step > middleStep
      ? secondHalfPressureSumBar / (frame.step - middleStep)
      : null;
  const elapsedMs = performance.now() - startMs;
  return { firstFrame, lastFrame: frame, temperatureK, pressureBar, events, elapsedMs };
}
