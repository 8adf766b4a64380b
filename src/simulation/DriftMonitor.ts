import { scaleTolerance } from './energyTolerance';
import { computeTemperature } from './kinetics';
import type { Particles } from './Particles';

/** The time constants of the running means. The short one spans several vibrations. */
const SHORT_STEP_COUNT = 40;
const LONG_STEP_COUNT = 2000;
/** The two means of the energy may differ by this much. */
const DRIFT_TOLERANCE_EV = 0.025;
const MAX_TEMPERATURE_K = 3200;
/** Every change of timestep shifts the energy a little, so changes must be rare. */
const HOLD_STEP_COUNT = 4000;

/**
 * Decides when an insulated run takes every step in two halves: for a while after its total energy
 * has drifted, and while it is hot. A whole step is too long for the H₂ of a flame.
 */
export class DriftMonitor {
  private sampleCount = 0;
  private recentEnergyEv = 0;
  private meanEnergyEv = 0;
  private meanTemperatureK = 0;
  private lastHalvedStep = -Infinity;

  /** Call once before each step. */
  shouldHalveStep({ step, elements, result, observables }: Particles): boolean {
    const { kineticEnergyEv, restraintEnergyEv } = observables;
    const energyEv = result.energy + kineticEnergyEv + restraintEnergyEv;
    const temperatureK = computeTemperature(kineticEnergyEv, elements.length);
    this.sampleCount++;
    const shortWeight = 1 / Math.min(this.sampleCount, SHORT_STEP_COUNT);
    const longWeight = 1 / Math.min(this.sampleCount, LONG_STEP_COUNT);
    this.recentEnergyEv += shortWeight * (energyEv - this.recentEnergyEv);
    this.meanEnergyEv += longWeight * (energyEv - this.meanEnergyEv);
    this.meanTemperatureK += longWeight * (temperatureK - this.meanTemperatureK);

    const driftEv = Math.abs(this.recentEnergyEv - this.meanEnergyEv);
    const toleranceEv = scaleTolerance(DRIFT_TOLERANCE_EV, elements.length);
    if (driftEv > toleranceEv || this.meanTemperatureK > MAX_TEMPERATURE_K) {
      this.lastHalvedStep = step + HOLD_STEP_COUNT;
    }
    return step <= this.lastHalvedStep;
  }

  /** Call after a step with the thermostat, whose heat is no drift. */
  resetMeans(): void {
    this.sampleCount = 0;
  }
}
