import type { ObservedState, SampleBlock } from './types';

/** Concatenates the samples taken between two reports. */
export class SampleCollector {
  private firstStep: number | null = null;
  private positions: number[] = [];
  private velocities: number[] = [];
  private potentialEnergiesEv: number[] = [];
  private kineticEnergiesEv: number[] = [];

  addSample(state: ObservedState): void {
    this.firstStep ??= state.step;
    for (let index = 0; index < state.positions.length; index++) {
      this.positions.push(state.positions[index]);
      this.velocities.push(state.velocities[index]);
    }
    this.potentialEnergiesEv.push(state.potentialEnergyEv);
    this.kineticEnergiesEv.push(state.kineticEnergyEv);
  }

  /** Returns null when no sample was added since the previous call. */
  drainSamples(): SampleBlock | null {
    if (this.firstStep === null) {
      return null;
    }
    const block = {
      firstStep: this.firstStep,
      positions: new Float32Array(this.positions),
      velocities: new Float32Array(this.velocities),
      potentialEnergiesEv: new Float64Array(this.potentialEnergiesEv),
      kineticEnergiesEv: new Float64Array(this.kineticEnergiesEv),
    };
    this.firstStep = null;
    this.positions = [];
    this.velocities = [];
    this.potentialEnergiesEv = [];
    this.kineticEnergiesEv = [];
    return block;
  }
}
