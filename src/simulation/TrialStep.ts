import { scaleTolerance } from './energyTolerance';
import type { Particles } from './Particles';
import type { ThermostatSettings } from './types';
import { TIMESTEP_PS } from './units';

/**
 * For a whole step. It is above the error of any thermal vibration, which cancels over a period, but
 * only if all its steps are equally long.
 */
const INSULATED_TOLERANCE_EV = 0.04;
/** The thermostat removes smaller errors. It is above that of H₂ with 3.5 eV of vibrational energy. */
const THERMOSTATTED_TOLERANCE_EV = 0.2;
const MIN_TIMESTEP_PS = TIMESTEP_PS / 32;

/**
 * Checks each step, and undoes one that is too long, as for a sudden electron transfer.
 *
 * A step's error is ΔU + Δx·(F + F′)/2, the change of the model's energy that the work of its forces
 * does not explain.
 */
export class TrialStep {
  private readonly startPositions: Float64Array;
  private readonly startVelocities: Float64Array;
  private readonly startForces: Float64Array;
  private readonly modelForces: Float64Array;
  private readonly insulatedToleranceEv: number;
  private readonly thermostattedToleranceEv: number;
  private modelEnergyEv = 0;

  constructor(private readonly particles: Particles) {
    const { length } = particles.positions;
    this.startPositions = new Float64Array(length);
    this.startVelocities = new Float64Array(length);
    this.startForces = new Float64Array(length);
    this.modelForces = new Float64Array(length);
    const atomCount = particles.elements.length;
    this.insulatedToleranceEv = scaleTolerance(INSULATED_TOLERANCE_EV, atomCount);
    this.thermostattedToleranceEv = scaleTolerance(THERMOSTATTED_TOLERANCE_EV, atomCount);
  }

  /** Call after each accepted evaluation, before any other force is added to the model's. */
  recordModelResult(): void {
    const { energy, forces } = this.particles.result;
    this.modelEnergyEv = energy;
    this.modelForces.set(forces);
  }

  /** Call before a trial step. */
  prepareStep(): void {
    const { positions, velocities, result } = this.particles;
    this.startPositions.set(positions);
    this.startVelocities.set(velocities);
    this.startForces.set(result.forces);
  }

  /** Call once the model is evaluated at the end of the trial step. */
  isTooLong(settings: ThermostatSettings, timestepPs: number): boolean {
    const { positions, result } = this.particles;
    const { startPositions, modelForces } = this;
    let errorEv = result.energy - this.modelEnergyEv;
    for (let index = 0; index < positions.length; index++) {
      const meanForce = (modelForces[index] + result.forces[index]) / 2;
      errorEv += meanForce * (positions[index] - startPositions[index]);
    }
    const toleranceEv = settings.thermostatEnabled
      ? this.thermostattedToleranceEv
      : this.insulatedToleranceEv * (timestepPs / TIMESTEP_PS) ** 2;
    return Math.abs(errorEv) > toleranceEv && timestepPs > MIN_TIMESTEP_PS;
  }

  undoStep(): void {
    const { positions, velocities, result } = this.particles;
    positions.set(this.startPositions);
    velocities.set(this.startVelocities);
    result.forces.set(this.startForces);
  }
}
