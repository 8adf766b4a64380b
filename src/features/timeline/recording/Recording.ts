import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Molecule } from '@/src/chemistry/topology';
import type { AnalysisReport } from '@/src/engine/analysis/types';

import { EventLog } from './EventLog';
import { SampleBuffer, type SampleEnergies } from './SampleBuffer';

export interface RecordingStart extends SampleEnergies {
  step: number;
}

/** The recent samples and events of one trajectory, in under 32 MB. */
export class Recording {
  readonly samples: SampleBuffer;
  readonly eventLog = new EventLog();
  /** The first sample of the trajectory, which `samples` may have overwritten since. */
  start: RecordingStart = { step: 0, potentialEnergyEv: 0, kineticEnergyEv: 0 };
  /** The molecules of that sample. */
  initialMolecules: Molecule[] = [];

  constructor(
    readonly elements: readonly ElementSymbol[],
    sampleCapacity?: number
  ) {
    this.samples = new SampleBuffer(elements.length, sampleCapacity);
  }

  get byteLength(): number {
    return this.samples.byteLength + this.eventLog.byteLength;
  }

  addReport({ samples, events, clips }: AnalysisReport): void {
    if (samples !== null) {
      if (this.samples.sampleCount === 0) {
        this.start = {
          step: samples.firstStep,
          potentialEnergyEv: samples.potentialEnergiesEv[0],
          kineticEnergyEv: samples.kineticEnergiesEv[0],
        };
        this.initialMolecules = samples.topologies[0].molecules;
      }
      this.samples.addSamples(samples);
    }
    this.eventLog.addEvents(events, clips);
  }

  /** Discards everything after the sample at `step`. */
  truncateAfter(step: number): void {
    this.samples.removeSamplesAfter(step);
    this.eventLog.removeEventsAfter(step);
  }
}
