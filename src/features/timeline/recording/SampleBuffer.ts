import type { Topology } from '@/src/chemistry/topology';
import { SAMPLE_INTERVAL_STEPS, type SampleBlock } from '@/src/engine/analysis/types';

/** 11 ps of 300 atoms. The other half of a recording's 32 MB is for topologies, events and clips. */
const MAX_BYTE_LENGTH = 16e6;

/** 40 ps. One point of the scrubber would cover too much of a longer recording. */
const MAX_SAMPLE_COUNT = 8001;

export interface SampleEnergies {
  potentialEnergyEv: number;
  kineticEnergyEv: number;
}

export interface Sample extends SampleEnergies {
  step: number;
  /** Å, 3N. */
  positions: Float64Array;
  /** Å/ps, 3N. */
  velocities: Float64Array;
  topology: Topology;
}

function computeSampleCapacity(atomCount: number): number {
  const sampleByteLength =
    6 * atomCount * Float32Array.BYTES_PER_ELEMENT + 2 * Float64Array.BYTES_PER_ELEMENT;
  return Math.min(MAX_SAMPLE_COUNT, Math.floor(MAX_BYTE_LENGTH / sampleByteLength));
}

/** A ring buffer of consecutive samples, addressed by step. It overwrites the oldest. */
export class SampleBuffer {
  private readonly coordinateCount: number;
  private readonly positions: Float32Array;
  private readonly velocities: Float32Array;
  private readonly potentialEnergiesEv: Float64Array;
  private readonly kineticEnergiesEv: Float64Array;
  private readonly topologies: Topology[] = [];
  /** The buffer holds the samples from `startIndex` to before `endIndex`, counted from step 0. */
  private startIndex = 0;
  private endIndex = 0;

  constructor(
    atomCount: number,
    private readonly capacity = computeSampleCapacity(atomCount)
  ) {
    this.coordinateCount = 3 * atomCount;
    this.positions = new Float32Array(capacity * this.coordinateCount);
    this.velocities = new Float32Array(capacity * this.coordinateCount);
    this.potentialEnergiesEv = new Float64Array(capacity);
    this.kineticEnergiesEv = new Float64Array(capacity);
  }

  get sampleCount(): number {
    return this.endIndex - this.startIndex;
  }

  get firstStep(): number {
    return this.startIndex * SAMPLE_INTERVAL_STEPS;
  }

  get lastStep(): number {
    return (this.endIndex - 1) * SAMPLE_INTERVAL_STEPS;
  }

  get byteLength(): number {
    return 2 * (this.positions.byteLength + this.potentialEnergiesEv.byteLength);
  }

  /** The block replaces every sample from its first step on. After a gap, it replaces them all. */
  addSamples(block: SampleBlock): void {
    const { capacity, coordinateCount } = this;
    const firstIndex = block.firstStep / SAMPLE_INTERVAL_STEPS;
    const blockSampleCount = block.potentialEnergiesEv.length;
    for (let offset = 0; offset < blockSampleCount; offset++) {
      const slot = (firstIndex + offset) % capacity;
      const start = offset * coordinateCount;
      const end = start + coordinateCount;
      this.positions.set(block.positions.subarray(start, end), slot * coordinateCount);
      this.velocities.set(block.velocities.subarray(start, end), slot * coordinateCount);
      this.potentialEnergiesEv[slot] = block.potentialEnergiesEv[offset];
      this.kineticEnergiesEv[slot] = block.kineticEnergiesEv[offset];
      this.topologies[slot] = block.topologies[offset];
    }
    const isContiguous = firstIndex >= this.startIndex && firstIndex <= this.endIndex;
    this.endIndex = firstIndex + blockSampleCount;
    this.startIndex = Math.max(
      isContiguous ? this.startIndex : firstIndex,
      this.endIndex - capacity
    );
  }

  removeSamplesAfter(step: number): void {
    this.endIndex = this.getSampleIndex(step) + 1;
  }

  /** Returns a copy of the sample. */
  getSample(step: number): Sample {
    const slot = this.getSampleIndex(step) % this.capacity;
    const start = slot * this.coordinateCount;
    const end = start + this.coordinateCount;
    return {
      step,
      positions: new Float64Array(this.positions.subarray(start, end)),
      velocities: new Float64Array(this.velocities.subarray(start, end)),
      potentialEnergyEv: this.potentialEnergiesEv[slot],
      kineticEnergyEv: this.kineticEnergiesEv[slot],
      topology: this.topologies[slot],
    };
  }

  /** Returns the means over the samples from `firstStep` to `lastStep`, both included. */
  computeMeanEnergies(firstStep: number, lastStep: number): SampleEnergies {
    const { capacity, potentialEnergiesEv, kineticEnergiesEv } = this;
    const firstIndex = this.getSampleIndex(firstStep);
    const lastIndex = this.getSampleIndex(lastStep);
    let potentialSumEv = 0;
    let kineticSumEv = 0;
    for (let index = firstIndex; index <= lastIndex; index++) {
      potentialSumEv += potentialEnergiesEv[index % capacity];
      kineticSumEv += kineticEnergiesEv[index % capacity];
    }
    const sampleCount = lastIndex - firstIndex + 1;
    return {
      potentialEnergyEv: potentialSumEv / sampleCount,
      kineticEnergyEv: kineticSumEv / sampleCount,
    };
  }

  private getSampleIndex(step: number): number {
    const index = step / SAMPLE_INTERVAL_STEPS;
    if (!Number.isInteger(index) || index < this.startIndex || index >= this.endIndex) {
      throw new RangeError(
        `step must be a multiple of ${SAMPLE_INTERVAL_STEPS} from ${this.firstStep} to ` +
          `${this.lastStep}, got ${step}`
      );
    }
    return index;
  }
}
