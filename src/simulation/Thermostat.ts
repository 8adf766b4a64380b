import { drawThermalVelocities } from './kinetics';
import type { Particles } from './Particles';
import { RandomGenerator } from './random';
import type { ThermostatSettings } from './types';
import { BOLTZMANN_EV_PER_K, TIMESTEP_PS } from './units';

const COUPLING_TIME_PS = 0.1;
const DECAY_PER_STEP = Math.exp(-TIMESTEP_PS / COUPLING_TIME_PS);

/** Per degree of freedom, about 1 mK. Less is rounding noise, which rescaling must not amplify. */
const MIN_RESCALED_ENERGY_EV = 4e-8;

/** Stochastic velocity rescaling (Bussi, Donadio and Parrinello, 2007). */
export class Thermostat {
  private readonly random: RandomGenerator;
  private readonly normal = new Float64Array(1);
  private readonly chiSquared = new Float64Array(1);

  constructor(seed: number) {
    this.random = new RandomGenerator(seed);
  }

  /** Replaces the velocities with a sample at the target temperature. */
  drawVelocities({ step, velocities, masses }: Particles, settings: ThermostatSettings): void {
    this.random.selectStream(step);
    drawThermalVelocities(velocities, masses, settings.targetTemperature, this.random);
  }

  /** Applies one timestep of coupling. A system at rest gets new velocities instead. */
  rescaleVelocities(particles: Particles, settings: ThermostatSettings): void {
    const { random, normal, chiSquared } = this;
    const { step, velocities } = particles;
    const degreesOfFreedom = velocities.length;
    particles.updateObservables();
    const { kineticEnergyEv } = particles.observables;
    if (kineticEnergyEv <= degreesOfFreedom * MIN_RESCALED_ENERGY_EV) {
      if (settings.targetTemperature > 0) {
        this.drawVelocities(particles, settings);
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
}
