import { scaleTolerance } from './energyTolerance';
import type { Particles } from './Particles';
import { RunningMean } from './RunningMean';
import { TIMESTEP_PS } from './units';
import { computeSquaredNorm } from './vectorArrays';

/**
 * For a whole step. It is above the error of any thermal vibration, which cancels over a period, but
 * only if all its steps are equally long.
 */
const TOLERANCE_EV = 0.04;
const MIN_TIMESTEP_PS = TIMESTEP_PS / 32;
/** Several vibrations. */
const AVERAGING_STEP_COUNT = 40;

/**
 * Checks each step of an insulated run, where no thermostat removes the integration error, and
 * undoes one that is too long, as for a sudden electron transfer.
 *
 * A step's error is ΔU + Δx·(F + F′)/2, the change of the model's energy that the work of its forces
 * does not explain.
 */
export class TrialStep {
  private readonly startPositions: Float64Array;
  private readonly startVelocities: Float64Array;
  private readonly startForces: Float64Array;
  private readonly modelForces: Float64Array;
  private readonly wholeStepToleranceEv: number;
  private readonly meanForceSum = new RunningMean(AVERAGING_STEP_COUNT);
  private lastSampledStep = -1;
  private modelEnergyEv = 0;
  private timestepPs = TIMESTEP_PS;

  constructor(private readonly particles: Particles) {
    const { length } = particles.positions;
    this.startPositions = new Float64Array(length);
    this.startVelocities = new Float64Array(length);
    this.startForces = new Float64Array(length);
    this.modelForces = new Float64Array(length);
    this.wholeStepToleranceEv = scaleTolerance(TOLERANCE_EV, particles.elements.length);
  }

  /** Call after each accepted evaluation, before any other force is added to the model's. */
  recordModelResult(): void {
    const { energy, forces } = this.particles.result;
    this.modelEnergyEv = energy;
    this.modelForces.set(forces);
  }

  /** Call before a trial step of `timestepPs`. */
  prepareStep(timestepPs: number): void {
    this.adoptTimestep(timestepPs);
    const { positions, velocities, result } = this.particles;
    this.startPositions.set(positions);
    this.startVelocities.set(velocities);
    this.startForces.set(result.forces);
  }

  /** Call once the model is evaluated at the end of the trial step. */
  isTooLong(): boolean {
    const { positions, result } = this.particles;
    const { startPositions, modelForces, timestepPs } = this;
    let errorEv = result.energy - this.modelEnergyEv;
    for (let index = 0; index < positions.length; index++) {
      const meanForce = (modelForces[index] + result.forces[index]) / 2;
      errorEv += meanForce * (positions[index] - startPositions[index]);
    }
    const toleranceEv = this.wholeStepToleranceEv * (timestepPs / TIMESTEP_PS) ** 2;
    return Math.abs(errorEv) > toleranceEv && timestepPs > MIN_TIMESTEP_PS;
  }

  undoStep(): void {
    const { positions, velocities, result } = this.particles;
    positions.set(this.startPositions);
    velocities.set(this.startVelocities);
    result.forces.set(this.startForces);
  }

  /** E oscillates by (Δt²/8)·F·F/m about its mean. This keeps the mean through a change of Δt. */
  private adoptTimestep(timestepPs: number): void {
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
