import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Structure } from '@/src/chemistry/structure';
import type { RunSpeed } from '@/src/chemistry/system';
import { perceiveTopology } from '@/src/chemistry/topology';
import type { EngineClient } from '@/src/engine/EngineClient';
import type { EngineRun } from '@/src/engine/EngineRun';
import type { SimulationFrame } from '@/src/engine/protocol';
import { computeMean } from '@/src/simulation/statistics';
import { READOUT_INTERVAL_MS } from '@/src/store/FramePublisher';
import { createSceneStore } from '@/src/store/scene';

import type { GuidedReaction } from './guidedReaction';
import { drawInitialVelocities } from './initialVelocities';
import {
  advanceState,
  createInitialState,
  createStepConfig,
  GUIDED_TEMPERATURE_K,
  type ReactionState,
} from './stepConfig';
import { findStepFailure, type StepFailure } from './stepOutcome';

export type PlayerStatus =
  'running' | 'paused' | 'stepFailed' | 'stepComplete' | 'reactionComplete';

/** What the screen shows around the 3D view. A run refreshes it once per readout interval. */
export interface PlayerState {
  stepIndex: number;
  status: PlayerStatus;
  /** Null unless `status` is `stepFailed`. */
  failure: StepFailure | null;
  speed: RunSpeed;
  reactionState: ReactionState;
  /** Potential plus kinetic, or null before the first frame. */
  totalEnergyEv: number | null;
  temperatureK: number;
}

/** Runs the steps of one guided reaction on the engine. Each step is one run. */
export class ReactionPlayer {
  readonly reaction: GuidedReaction;
  readonly store: StoreApi<PlayerState>;
  readonly sceneStore = createSceneStore();

  private readonly client: EngineClient;
  /** The input of each step so far. The same input repeats the same trajectory. */
  private readonly stepInputs: { start: ReactionState; seed: number }[];
  private seed = 0;
  private run: EngineRun | null = null;
  private reactionState: ReactionState;
  /** The frames since `store` was last refreshed. */
  private pendingFrames: SimulationFrame[] = [];
  private lastRefreshMs = 0;

  constructor(client: EngineClient, reaction: GuidedReaction) {
    this.client = client;
    this.reaction = reaction;
    this.reactionState = createInitialState(reaction, this.seed);
    this.stepInputs = [{ start: this.reactionState, seed: this.seed }];
    this.store = createStore<PlayerState>()(() => ({
      stepIndex: 0,
      status: 'running',
      failure: null,
      speed: 'normal',
      reactionState: this.reactionState,
      totalEnergyEv: null,
      temperatureK: GUIDED_TEMPERATURE_K,
    }));
    this.showStructure(this.reactionState.structure);
    this.frameStep(0);
  }

  playCurrentStep(): void {
    this.playStep(this.store.getState().stepIndex);
  }

  playPreviousStep(): void {
    this.playStep(Math.max(0, this.store.getState().stepIndex - 1));
  }

  /** Does nothing until the current step is complete. */
  playNextStep(): void {
    const { stepIndex, status } = this.store.getState();
    if (status === 'stepComplete') {
      this.stepInputs[stepIndex + 1] = { start: this.reactionState, seed: this.seed };
      this.playStep(stepIndex + 1);
    }
  }

  /** Plays the current step from the same positions, with new random velocities. */
  retryStep(): void {
    const { stepIndex } = this.store.getState();
    const { start } = this.stepInputs[stepIndex];
    const seed = ++this.seed;
    const velocities = drawInitialVelocities(start.structure, GUIDED_TEMPERATURE_K, seed);
    this.stepInputs[stepIndex] = { start: { ...start, velocities }, seed };
    this.playStep(stepIndex);
  }

  /** Plays the first step with new random velocities. */
  restartReaction(): void {
    const seed = ++this.seed;
    this.stepInputs[0] = { start: createInitialState(this.reaction, seed), seed };
    this.playStep(0);
  }

  pauseStep(): void {
    if (this.store.getState().status === 'running') {
      this.run?.pause();
      this.refreshStore({ status: 'paused' });
    }
  }

  resumeStep(): void {
    if (this.store.getState().status === 'paused') {
      this.run?.resume();
      this.refreshStore({ status: 'running' });
    }
  }

  setSpeed(speed: RunSpeed): void {
    this.run?.setSpeed(speed);
    this.store.setState({ speed });
  }

  /** Fits the camera to all atoms, which resets the user's zoom. */
  private frameStep(stepIndex: number): void {
    this.sceneStore.setState({
      followedAtoms: [...this.reactionState.structure.elements.keys()],
      alignmentAtoms: this.reaction.steps[stepIndex].alignmentAtoms ?? null,
    });
  }

  private showStructure(structure: Structure): void {
    const topology = perceiveTopology(structure, this.reaction.example.charge);
    this.sceneStore.setState({ structure, topology, transition: 'edit' });
  }

  private playStep(stepIndex: number): void {
    const { start, seed } = this.stepInputs[stepIndex];
    this.reactionState = start;
    this.showStructure(start.structure);
    if (stepIndex !== this.store.getState().stepIndex) {
      this.frameStep(stepIndex);
    }
    this.refreshStore({ stepIndex, status: 'running', failure: null });
    this.run = this.client.startRun(createStepConfig(this.reaction, stepIndex, start, seed), {
      speed: this.store.getState().speed,
      onFrame: frame => this.handleFrame(frame),
    });
  }

  private handleFrame(frame: SimulationFrame): void {
    this.reactionState = advanceState(this.reactionState, frame);
    this.pendingFrames.push(frame);
    const { structure } = this.reactionState;
    this.sceneStore.setState({ structure, topology: frame.topology, transition: 'motion' });

    if (frame.status !== 'running') {
      this.finishStep(frame);
    } else if (performance.now() - this.lastRefreshMs >= READOUT_INTERVAL_MS) {
      this.refreshStore();
    }
  }

  private finishStep(lastFrame: SimulationFrame): void {
    const { stepIndex } = this.store.getState();
    const failure = findStepFailure(this.reaction, stepIndex, lastFrame);
    if (failure !== null) {
      this.refreshStore({ status: 'stepFailed', failure });
      return;
    }
    const isLastStep = stepIndex === this.reaction.steps.length - 1;
    this.refreshStore({ status: isLastStep ? 'reactionComplete' : 'stepComplete' });
  }

  private refreshStore(changes: Partial<PlayerState> = {}): void {
    const readout = this.pendingFrames.length > 0 ? computeReadout(this.pendingFrames) : {};
    this.pendingFrames = [];
    this.lastRefreshMs = performance.now();
    this.store.setState({ reactionState: this.reactionState, ...readout, ...changes });
  }
}

function computeReadout(frames: readonly SimulationFrame[]): Partial<PlayerState> {
  const { potentialEnergyEv, kineticEnergyEv } = frames[frames.length - 1];
  return {
    totalEnergyEv: potentialEnergyEv + kineticEnergyEv,
    temperatureK: computeMean(frames.map(frame => frame.meanTemperatureK)),
  };
}
