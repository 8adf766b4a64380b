import { findBonds } from '@/src/chemistry/bonds';
import type { ElementSymbol } from '@/src/chemistry/elements';
import { revertReactions } from '@/src/chemistry/reactionEvents';
import {
  countSpecies,
  findMolecules,
  type Molecule,
  type SpeciesCounts,
} from '@/src/chemistry/species';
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
  /** The species at the start of the trajectory. */
  initialSpecies: SpeciesCounts | null = null;
  private latestMolecules: Molecule[] = [];

  constructor(
    readonly elements: readonly ElementSymbol[],
    sampleCapacity?: number
  ) {
    this.samples = new SampleBuffer(elements.length, sampleCapacity);
  }

  get byteLength(): number {
    return this.samples.byteLength + this.eventLog.byteLength;
  }

  addReport({ molecules, samples, events, clips }: AnalysisReport): void {
    if (molecules !== null) {
      this.initialSpecies ??= countSpecies(molecules);
      this.latestMolecules = molecules;
    }
    if (samples !== null) {
      if (this.samples.sampleCount === 0) {
        this.start = {
          step: samples.firstStep,
          potentialEnergyEv: samples.potentialEnergiesEv[0],
          kineticEnergyEv: samples.kineticEnergiesEv[0],
        };
      }
      this.samples.addSamples(samples);
    }
    this.eventLog.addEvents(events, clips);
  }

  /** Returns the molecules at the sample at `step`, in agreement with the event log. */
  getMolecules(step: number): Molecule[] {
    const { events, droppedEventCount } = this.eventLog;
    const laterEvents = events.filter(event => event.step > step);
    const isLogComplete = droppedEventCount === 0 || laterEvents.length < events.length;
    if (isLogComplete) {
      return revertReactions(this.latestMolecules, laterEvents);
    }
    const structure = {
      elements: this.elements,
      positions: this.samples.getSample(step).positions,
    };
    return findMolecules(this.elements, findBonds(structure).bonds);
  }

  /** Discards everything after the sample at `step`. */
  truncateAfter(step: number): void {
    this.latestMolecules = this.getMolecules(step);
    this.samples.removeSamplesAfter(step);
    this.eventLog.removeEventsAfter(step);
  }
}
