import { drawThermalVelocities } from './kinetics';
import type { Particles } from './Particles';
import { RandomGenerator } from './random';
import type { ThermostatSettings } from './types';
import { BOLTZMANN_EV_PER_K, TIMESTEP_PS } from './units';
import { computeSquaredNorm, listCoordinateIndices } from './vectorArrays';

const COUPLING_TIME_PS = 0.1;
const DECAY_PER_STEP = Math.exp(-TIMESTEP_PS / COUPLING_TIME_PS);

/** Per degree of freedom, about 1 mK. Less is rounding noise, which rescaling must not amplify. */
const MIN_RESCALED_ENERGY_EV = 4e-8;

/** Stochastic velocity rescaling (Bussi, Donadio and Parrinello, 2007). */
export class Thermostat {
  private readonly random: RandomGenerator;
  private readonly normal = new Float64Array(1);
  private readonly chiSquared = new Float64Array(1);
  private previousTargetTemperature: number;

  constructor(seed: number, settings: ThermostatSettings) {
    this.random = new RandomGenerator(seed);
    this.previousTargetTemperature = settings.targetTemperature;
  }

  /** Call at the start of a run. Rescaling alone would give all heat to the atoms that move. */
  thermalizeRestingAtoms(
    particles: Particles,
    settings: ThermostatSettings,
    pushedAtomIndices: readonly number[]
  ): void {
    const atomIndices = [...particles.elements.keys()].filter(
      index =>
        computeSquaredNorm(particles.velocities, index) === 0 || pushedAtomIndices.includes(index)
    );
    this.addThermalVelocities(particles, settings, atomIndices);
  }

  /** Applies one timestep of coupling. A system at rest or at 0 K gets thermal velocities instead. */
  rescaleVelocities(particles: Particles, settings: ThermostatSettings): void {
    const { random, normal, chiSquared } = this;
    const { step, velocities } = particles;
    const degreesOfFreedom = velocities.length;
    particles.updateObservables();
    const { kineticEnergyEv } = particles.observables;
    const isLeavingZero = this.previousTargetTemperature === 0 && settings.targetTemperature > 0;
    this.previousTargetTemperature = settings.targetTemperature;
    if (isLeavingZero || kineticEnergyEv <= degreesOfFreedom * MIN_RESCALED_ENERGY_EV) {
      if (settings.targetTemperature > 0) {
        this.addThermalVelocities(particles, settings, [...particles.elements.keys()]);
      }
      return;
    }

    // α² = (√c + R·√s)² + s·χ²(f − 1), with c = exp(−Δt/τ), s = (1 − c)·k_B·T₀ / 2·KE, R ~ N(0, 1).
    random.selectStream(step);
    random.fillNormal(normal);
    random.fillChiSquared(chiSquared, degreesOfFreedom - 1);
    const thermalEnergyEv = BOLTZMANN_EV_PER_K * settings.targetTemperature;
    const noiseVariance = ((1 - DECAY_PER_STEP) * thermalEnergyEv) / (2 * kineticEnergyEv);
    const parallelPart = Math.sqrt(DECAY_PER_STEP) + Math.sqrt(noiseVariance) * normal[0];
    const factor = Math.sqrt(parallelPart * parallelPart + noiseVariance * chiSquared[0]);
    for (let index = 0; index < velocities.length; index++) {
      velocities[index] *= factor;
    }
  }

  private addThermalVelocities(
    { step, velocities, masses }: Particles,
    { targetTemperature }: ThermostatSettings,
    atomIndices: readonly number[]
  ): void {
    const sample = new Float64Array(3 * atomIndices.length);
    const sampleMasses = Float64Array.from(atomIndices, atomIndex => masses[atomIndex]);
    this.random.selectStream(step);
    drawThermalVelocities(sample, sampleMasses, targetTemperature, this.random);
    listCoordinateIndices(atomIndices).forEach((index, sampleIndex) => {
      velocities[index] += sample[sampleIndex];
    });
  }
}
