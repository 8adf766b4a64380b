import type { Topology } from '@/src/chemistry/topology';

import { SAMPLE_INTERVAL_STEPS, type ObservedState, type SampleBlock } from './types';

/** Concatenates the samples taken between two reports. It reuses its buffers for the next report. */
export class SampleCollector {
  private buffers: Omit<SampleBlock, 'firstStep' | 'topologies'>;
  private readonly topologies: Topology[] = [];
  private firstStep = 0;
  private sampleCount = 0;
  private pressureSumBar = 0;

  constructor(private readonly atomCount: number) {
    this.buffers = this.createBuffers(1);
  }

  /** Call after every step, before `addSample`. */
  addPressure(pressureBar: number): void {
    this.pressureSumBar += pressureBar;
  }

  addSample(state: ObservedState, topology: Topology): void {
    if (this.sampleCount === 0) {
      this.firstStep = state.step;
    } else if (this.sampleCount === this.buffers.kineticEnergiesEv.length) {
      this.growBuffers();
    }
    const { buffers, atomCount } = this;
    const sampleIndex = this.sampleCount++;
    buffers.positions.set(state.positions, 3 * atomCount * sampleIndex);
    buffers.velocities.set(state.velocities, 3 * atomCount * sampleIndex);
    buffers.partialCharges.set(state.partialCharges, atomCount * sampleIndex);
    buffers.potentialEnergiesEv[sampleIndex] = state.potentialEnergyEv;
    buffers.kineticEnergiesEv[sampleIndex] = state.kineticEnergyEv;
    buffers.boxLengths[sampleIndex] = state.boxLength;
    buffers.pressuresBar[sampleIndex] = this.pressureSumBar / SAMPLE_INTERVAL_STEPS;
    this.pressureSumBar = 0;
    this.topologies.push(topology);
  }

  /** Returns null when no sample was added since the previous call. */
  drainSamples(): SampleBlock | null {
    const { buffers, atomCount, firstStep, sampleCount } = this;
    if (sampleCount === 0) {
      return null;
    }
    this.sampleCount = 0;
    return {
      firstStep,
      positions: buffers.positions.slice(0, 3 * atomCount * sampleCount),
      velocities: buffers.velocities.slice(0, 3 * atomCount * sampleCount),
      partialCharges: buffers.partialCharges.slice(0, atomCount * sampleCount),
      potentialEnergiesEv: buffers.potentialEnergiesEv.slice(0, sampleCount),
      kineticEnergiesEv: buffers.kineticEnergiesEv.slice(0, sampleCount),
      boxLengths: buffers.boxLengths.slice(0, sampleCount),
      pressuresBar: buffers.pressuresBar.slice(0, sampleCount),
      topologies: this.topologies.splice(0),
    };
  }

  private createBuffers(sampleCapacity: number) {
    return {
      positions: new Float32Array(3 * this.atomCount * sampleCapacity),
      velocities: new Float32Array(3 * this.atomCount * sampleCapacity),
      partialCharges: new Float32Array(this.atomCount * sampleCapacity),
      potentialEnergiesEv: new Float64Array(sampleCapacity),
      kineticEnergiesEv: new Float64Array(sampleCapacity),
      boxLengths: new Float64Array(sampleCapacity),
      pressuresBar: new Float64Array(sampleCapacity),
    };
  }

  private growBuffers(): void {
    const previous = this.buffers;
    this.buffers = this.createBuffers(2 * this.sampleCount);
    this.buffers.positions.set(previous.positions);
    this.buffers.velocities.set(previous.velocities);
    this.buffers.partialCharges.set(previous.partialCharges);
    this.buffers.potentialEnergiesEv.set(previous.potentialEnergiesEv);
    this.buffers.kineticEnergiesEv.set(previous.kineticEnergiesEv);
    this.buffers.boxLengths.set(previous.boxLengths);
    this.buffers.pressuresBar.set(previous.pressuresBar);
  }
}
