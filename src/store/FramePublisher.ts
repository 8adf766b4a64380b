import type { ElementSymbol } from '@/src/chemistry/elements';
import { getPosition } from '@/src/chemistry/structure';
import { updateAtoms, type Atom } from '@/src/chemistry/system';
import type { SimulationFrame } from '@/src/engine/protocol';
import { recordReport, type Recording } from '@/src/engine/recording/recording';
import type { SimulationTask } from '@/src/simulation/types';
import { convertStepsToPs } from '@/src/simulation/units';

import { computeAtomsKineticEnergy } from './evaluation';
import { workspaceSceneStore } from './scene';
import { getSystem, useWorkspaceStore, type RunState } from './workspace';

export const READOUT_INTERVAL_MS = 200;

/** `preRelaxation` brings new atoms to their bond lengths at the start of Run MD. */
export type RunPhase = SimulationTask | 'preRelaxation';

/** Draws and records every frame of one run, and writes one per readout interval to the store. */
export class FramePublisher {
  private readonly phase: RunPhase;
  private readonly elements: readonly ElementSymbol[];
  /** Ahead of the store's by the frames since the last flush. */
  private recording: Recording | null = useWorkspaceStore.getState().recording;

  // These describe the frames since the last flush.
  private pendingFrame: SimulationFrame | null = null;
  private stepCount = 0;
  private temperatureSumK = 0;
  private intervalStartMs = performance.now();

  constructor(phase: RunPhase, elements: readonly ElementSymbol[]) {
    this.phase = phase;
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
      ...(this.phase !== 'preRelaxation' && { velocities: frame.velocities }),
      partialCharges: frame.partialCharges,
      boxLength: getSystem().boxEnabled ? frame.boxLength : null,
      transition: 'motion',
    });
    if (this.phase === 'dynamics') {
      this.recording = recordReport(this.recording, this.elements, frame.analysis, getSystem());
    }

    this.pendingFrame = frame;
    this.stepCount += frame.stepCount;
    this.temperatureSumK += frame.meanTemperatureK * frame.stepCount;

    const elapsedMs = performance.now() - this.intervalStartMs;
    if (elapsedMs >= READOUT_INTERVAL_MS) {
      const psPerSecond = convertStepsToPs(this.stepCount) / (elapsedMs / 1000);
      this.flushFrame(this.phase === 'dynamics' ? { psPerSecond } : {});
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
      system: {
        ...system,
        atoms: this.computeAtoms(system.atoms, frame),
        boxLength: frame.boxLength,
      },
      molecules: frame.topology.molecules,
      recording: this.recording,
      run: { ...run, ...this.computeReadout(frame), ...runChanges },
    };
    this.pendingFrame = null;
    this.stepCount = 0;
    this.temperatureSumK = 0;
    this.restartInterval();
    useWorkspaceStore.setState(nextState);
  }

  /** A pre-relaxation keeps the velocities, and the new atoms stay new until it has ended. */
  private computeAtoms(atoms: readonly Atom[], frame: SimulationFrame): Atom[] {
    if (this.phase !== 'preRelaxation') {
      return updateAtoms(atoms, frame.positions, frame.velocities);
    }
    return atoms.map((atom, atomIndex) => {
      const [x, y, z] = getPosition(frame.positions, atomIndex);
      return { ...atom, x, y, z, anchorId: frame.status === 'running' ? atom.anchorId : undefined };
    });
  }

  private computeReadout(frame: SimulationFrame): Partial<RunState> {
    if (this.phase === 'preRelaxation') {
      return { energyEv: frame.potentialEnergyEv + computeAtomsKineticEnergy(getSystem().atoms) };
    }
    const progress =
      this.phase === 'dynamics'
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
