import type { RunSpeed } from '@/src/chemistry/system';
import type { Vector3 } from '@/src/chemistry/vector';
import type { AtomDrag, ThermostatSettings } from '@/src/simulation/types';

import {
  FRAME_TIME_BUDGET_MS,
  MAX_STEPS_PER_FRAME,
  type EngineRun,
  type RunOptions,
} from './EngineRun';
import { createFrameExpander } from './frameDelta';
import type { EngineRequest, RunConfig, SimulationFrame, TopologyDelta } from './protocol';

/**
 * Android holds each message until the next vsync, so up to two display frames pass between a reply
 * and the request that replaces it. The other three keep the engine busy for that long.
 */
const MAX_REQUESTS_IN_FLIGHT = 4;

/** Just under a 60 Hz frame, so that Slow and Normal keep their pace on a faster display. */
const MIN_REQUEST_INTERVAL_MS = 16;

type RequestSender = (request: EngineRequest) => void;

/** Paces one run and keeps what is needed to load it into the engine again. */
export class RunController implements EngineRun {
  /** Starts the run from its last delivered frame. */
  private config: RunConfig;
  private speed: RunSpeed;
  private drag: AtomDrag | null = null;
  private readonly onFrame: RunOptions['onFrame'];
  private readonly requestLoad: (run: RunController) => void;

  /** Null while the engine does not hold this run. */
  private sendRequest: RequestSender | null = null;
  private inFlightCount = 0;
  private expandFrame = createFrameExpander();
  /** Frames that arrived during a pause. Their analysis reports are deltas, so none is dropped. */
  private bufferedFrames: SimulationFrame[] = [];
  /** Null while paused. */
  private animationFrameId: number | null = null;
  private isRequestDue = false;
  private nextRequestTimeMs = 0;
  private hasEnded = false;

  /** `requestLoad` asks the client to call `load` as soon as the engine is ready. */
  constructor(config: RunConfig, options: RunOptions, requestLoad: (run: RunController) => void) {
    this.config = config;
    this.speed = options.speed;
    this.onFrame = options.onFrame;
    this.requestLoad = requestLoad;
  }

  pause(): void {
    if (this.animationFrameId !== null) {
      cancelAnimationFrame(this.animationFrameId);
      this.animationFrameId = null;
    }
  }

  resume(): void {
    if (this.hasEnded || !this.isPaused()) {
      return;
    }
    this.scheduleTick();
    if (!this.sendRequest) {
      this.requestLoad(this);
    }
  }

  setSpeed(speed: RunSpeed): void {
    this.speed = speed;
  }

  setThermostat(settings: ThermostatSettings): void {
    this.config = { ...this.config, settings: { ...this.config.settings, ...settings } };
    this.sendRequest?.({ type: 'setThermostat', settings });
  }

  setTargetBoxLength(boxLength: number): void {
    this.config = { ...this.config, targetBoxLength: boxLength };
    this.sendRequest?.({ type: 'setTargetBoxLength', boxLength });
  }

  pushAtom(atomIndex: number, velocity: Vector3): void {
    this.sendRequest?.({ type: 'pushAtom', atomIndex, velocity });
  }

  setDrag(drag: AtomDrag | null): void {
    this.drag = drag;
    this.sendRequest?.({ type: 'setDrag', drag });
  }

  /** Starts the run in the engine, from its last delivered frame. */
  load(revision: number, sendRequest: RequestSender): void {
    this.unload();
    this.sendRequest = sendRequest;
    sendRequest({ type: 'start', revision, config: this.config });
    if (this.drag) {
      sendRequest({ type: 'setDrag', drag: this.drag });
    }
  }

  /** Records that the engine no longer holds this run. */
  unload(): void {
    this.sendRequest = null;
    this.inFlightCount = 0;
    this.expandFrame = createFrameExpander();
    this.bufferedFrames = [];
  }

  receiveFrame(frame: SimulationFrame<TopologyDelta>): void {
    this.inFlightCount--;
    this.bufferedFrames.push(this.expandFrame(frame));
    // Request first, so that the engine works while the app draws.
    this.requestFrames();
    this.deliverFrames();
  }

  isPaused(): boolean {
    return this.animationFrameId === null;
  }

  private scheduleTick(): void {
    this.animationFrameId = requestAnimationFrame(timeMs => {
      this.scheduleTick();
      if (timeMs >= this.nextRequestTimeMs) {
        this.isRequestDue = true;
        this.nextRequestTimeMs = Math.max(this.nextRequestTimeMs + MIN_REQUEST_INTERVAL_MS, timeMs);
      }
      this.requestFrames();
      this.deliverFrames();
    });
  }

  /** Fast keeps the engine busy. The other speeds wait until a request is due. */
  private requestFrames(): void {
    while (
      this.sendRequest &&
      !this.isPaused() &&
      this.inFlightCount < MAX_REQUESTS_IN_FLIGHT &&
      (this.isRequestDue || this.speed === 'fast')
    ) {
      this.isRequestDue = false;
      this.inFlightCount++;
      this.sendRequest({
        type: 'advance',
        maxStepCount: MAX_STEPS_PER_FRAME[this.speed],
        timeBudgetMs: FRAME_TIME_BUDGET_MS,
      });
    }
  }

  private deliverFrames(): void {
    while (!this.isPaused()) {
      const frame = this.bufferedFrames.shift();
      if (!frame) {
        return;
      }
      this.config = continueFromFrame(this.config, frame);
      if (frame.status !== 'running') {
        this.hasEnded = true;
        this.pause();
      }
      this.onFrame(frame);
    }
  }
}

function continueFromFrame(config: RunConfig, frame: SimulationFrame): RunConfig {
  return {
    ...config,
    structure: { elements: config.structure.elements, positions: frame.positions },
    velocities: frame.velocities,
    pushedAtomIndices: [],
    settings: { ...config.settings, boxLength: frame.boxLength },
    startStep: frame.step,
    molecules: frame.topology.molecules,
  };
}
