import type { ElementSymbol } from '@/src/chemistry/elements';
import { updateAtoms } from '@/src/chemistry/system';
import type { SimulationFrame } from '@/src/engine/protocol';
import type { SimulationTask } from '@/src/simulation/types';
import { convertStepsToPs } from '@/src/simulation/units';

import { runFrameChannel } from './runEvents';
import { workspaceSceneStore } from './scene';
import { useWorkspaceStore, type RunState } from './workspace';

export const READOUT_INTERVAL_MS = 200;

/** Sends every frame of one run to the 3D view, and one frame per readout interval to the store. */
export class FramePublisher {
  private readonly task: SimulationTask;
  private readonly elements: readonly ElementSymbol[];

  // These describe the frames since the last flush.
  private pendingFrame: SimulationFrame | null = null;
  private stepCount = 0;
  private temperatureSumK = 0;
  private intervalStartMs = performance.now();

  constructor(task: SimulationTask, elements: readonly ElementSymbol[]) {
    this.task = task;
    this.elements = elements;
  }

  /** Call when the run resumes, so that the pause does not count toward its rate. */
  restartInterval(): void {
    this.intervalStartMs = performance.now();
  }

  publishFrame(frame: SimulationFrame): void {
    workspaceSceneStore.setState({
      structure: { elements: this.elements, positions: frame.positions },
      topology: frame.topology,
      velocities: frame.velocities,
      partialCharges: frame.partialCharges,
      transition: 'motion',
    });
    if (this.task === 'dynamics') {
      runFrameChannel.emit(frame);
    }

    this.pendingFrame = frame;
    this.stepCount += frame.stepCount;
    this.temperatureSumK += frame.meanTemperatureK * frame.stepCount;

    const elapsedMs = performance.now() - this.intervalStartMs;
    if (elapsedMs >= READOUT_INTERVAL_MS) {
      this.flushFrame({ psPerSecond: convertStepsToPs(this.stepCount) / (elapsedMs / 1000) });
    }
  }

  /** Writes the newest frame to the store, together with `runChanges`, in one update. */
  flushFrame(runChanges: Partial<RunState> = {}): void {
    const frame = this.pendingFrame;
    if (!frame) {
      return;
    }
    const { system, run } = useWorkspaceStore.getState();
    const nextState = {
      system: { ...system, atoms: updateAtoms(system.atoms, frame.positions, frame.velocities) },
      molecules: frame.topology.molecules,
      run: { ...run, ...this.computeReadout(frame), ...runChanges },
    };
    this.pendingFrame = null;
    this.stepCount = 0;
    this.temperatureSumK = 0;
    this.restartInterval();
    useWorkspaceStore.setState(nextState);
  }

  private computeReadout(frame: SimulationFrame): Partial<RunState> {
    const progress =
      this.task === 'dynamics'
        ? { step: frame.step, timePs: frame.timePs }
        : { relaxStepCount: frame.step };
    return {
      ...progress,
      energyEv: frame.potentialEnergyEv + frame.kineticEnergyEv,
      temperatureK:
        this.stepCount > 0 ? this.temperatureSumK / this.stepCount : frame.meanTemperatureK,
      maxForce: frame.maxForce,
    };
  }
}
