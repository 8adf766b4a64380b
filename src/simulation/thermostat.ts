import {
  computeKineticEnergy,
  computeTemperature,
  drawThermalVelocities,
  scaleVelocities,
} from './kinetics';
import type { RandomGenerator } from './random';
import { TIMESTEP_PS } from './units';

const COUPLING_TIME_PS = 0.1;

const DECAY_PER_STEP = Math.exp(-TIMESTEP_PS / COUPLING_TIME_PS);

/** Below this temperature the velocities are rounding noise, which rescaling must not amplify. */
const MIN_RESCALED_TEMPERATURE_K = 1e-3;

/**
 * Applies one timestep of stochastic velocity rescaling (Bussi, Donadio and Parrinello, 2007).
 * A system at rest gets new thermal velocities instead.
 */
export function applyThermostat(
  velocities: Float64Array,
  masses: Float64Array,
  targetTemperatureK: number,
  random: RandomGenerator
): void {
  const temperatureK = computeTemperature(computeKineticEnergy(velocities, masses), masses.length);
  if (temperatureK < MIN_RESCALED_TEMPERATURE_K) {
    if (targetTemperatureK > 0) {
      drawThermalVelocities(velocities, masses, targetTemperatureK, random);
    }
    return;
  }

  // α² = (√c + R·√s)² + s·χ²(f − 1), with c = exp(−Δt/τ), s = (1 − c)·T₀ / (f·T), R ~ N(0, 1).
  const degreesOfFreedom = velocities.length;
  const noiseVariance =
    ((1 - DECAY_PER_STEP) * targetTemperatureK) / (degreesOfFreedom * temperatureK);
  const parallelPart = Math.sqrt(DECAY_PER_STEP) + Math.sqrt(noiseVariance) * random.drawNormal();
  const squaredFactor =
    parallelPart * parallelPart + noiseVariance * random.drawChiSquared(degreesOfFreedom - 1);
  scaleVelocities(velocities, Math.sqrt(squaredFactor));
}
