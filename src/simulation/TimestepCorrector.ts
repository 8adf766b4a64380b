import type { Particles } from './Particles';
import { RunningMean } from './RunningMean';
import { TIMESTEP_PS } from './units';
import { computeSquaredNorm } from './vectorArrays';

/** Several vibrations. */
const AVERAGING_STEP_COUNT = 40;

/**
 * Keeps the mean total energy of an insulated run through a change of the timestep Δt. Velocity
 * Verlet makes the energy oscillate by (Δt²/8)·F·F/m about that mean.
 */
export class TimestepCorrector {
  private readonly meanForceSum = new RunningMean(AVERAGING_STEP_COUNT);
  private lastSampledStep = -1;
  private timestepPs = TIMESTEP_PS;

  constructor(private readonly particles: Particles) {}

  /** Call before each step of `timestepPs`. Rescales the velocities if the previous one differed. */
  adoptTimestep(timestepPs: number): void {
    const { particles, meanForceSum } = this;
    const { masses, result } = particles;
    let forceSum = 0;
    for (let atomIndex = 0; atomIndex < masses.length; atomIndex++) {
      forceSum += computeSquaredNorm(result.forces, atomIndex) / masses[atomIndex];
    }
    if (particles.step !== this.lastSampledStep) {
      this.lastSampledStep = particles.step;
      meanForceSum.addSample(forceSum);
    }
    if (timestepPs !== this.timestepPs) {
      const factor = (timestepPs ** 2 - this.timestepPs ** 2) / 8;
      particles.addKineticEnergy(factor * (forceSum - meanForceSum.value));
      this.timestepPs = timestepPs;
    }
  }
}
