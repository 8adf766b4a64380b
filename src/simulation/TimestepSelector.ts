import { scaleTolerance } from './energyTolerance';
import { computeTemperature } from './kinetics';
import type { Particles } from './Particles';
import { RunningMean } from './RunningMean';
import { TIMESTEP_PS } from './units';

/** The time constants of the running means. The short one spans several vibrations. */
const SHORT_STEP_COUNT = 40;
const LONG_STEP_COUNT = 2000;
/** The two means of the energy may differ by this much. */
const DRIFT_TOLERANCE_EV = 0.025;
const HALF_STEP_TEMPERATURE_K = 3200;
const QUARTER_STEP_TEMPERATURE_K = 4200;
/** Every change of timestep shifts the energy a little, so a shorter one lasts this many steps. */
const HOLD_STEP_COUNT = 4000;

const WHOLE_STEP = [TIMESTEP_PS];
const HALF_STEPS = Array<number>(2).fill(TIMESTEP_PS / 2);
const QUARTER_STEPS = Array<number>(4).fill(TIMESTEP_PS / 4);

/** Divides the steps of an insulated run while it is as hot as a flame, or its total energy drifts. */
export class TimestepSelector {
  private readonly recentEnergyEv = new RunningMean(SHORT_STEP_COUNT);
  private readonly meanEnergyEv = new RunningMean(LONG_STEP_COUNT);
  private readonly recentTemperatureK = new RunningMean(SHORT_STEP_COUNT);
  private lastHalvedStep = -Infinity;
  private lastQuarteredStep = -Infinity;

  constructor(private readonly particles: Particles) {}

  /** Call once before each step. Returns the lengths of its parts in ps. */
  selectTimesteps(): readonly number[] {
    const { step, elements } = this.particles;
    this.updateMeans();
    const driftEv = Math.abs(this.recentEnergyEv.value - this.meanEnergyEv.value);
    const hasDrifted = driftEv > scaleTolerance(DRIFT_TOLERANCE_EV, elements.length);
    if (hasDrifted || this.recentTemperatureK.value > HALF_STEP_TEMPERATURE_K) {
      this.halveNextSteps();
    }
    if (this.recentTemperatureK.value > QUARTER_STEP_TEMPERATURE_K) {
      this.lastQuarteredStep = step + HOLD_STEP_COUNT;
    }
    if (step <= this.lastQuarteredStep) {
      return QUARTER_STEPS;
    }
    return step <= this.lastHalvedStep ? HALF_STEPS : WHOLE_STEP;
  }

  halveNextSteps(): void {
    this.lastHalvedStep = this.particles.step + HOLD_STEP_COUNT;
  }

  /** Call after a step with the thermostat, whose heat is no drift. */
  resetMeans(): void {
    this.resetEnergyMeans();
    this.recentTemperatureK.reset();
  }

  /** Call before a step in which a wall or a drag does work, which is no drift either. */
  resetEnergyMeans(): void {
    this.recentEnergyEv.reset();
    this.meanEnergyEv.reset();
  }

  private updateMeans(): void {
    const { elements, result, observables } = this.particles;
    const { kineticEnergyEv, restraintEnergyEv } = observables;
    const energyEv = result.energy + kineticEnergyEv + restraintEnergyEv;
    this.recentEnergyEv.addSample(energyEv);
    this.meanEnergyEv.addSample(energyEv);
    this.recentTemperatureK.addSample(computeTemperature(kineticEnergyEv, elements.length));
  }
}
