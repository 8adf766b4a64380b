import type { Potential } from '@/src/potential/potential';

import { DragSpring } from './DragSpring';
import type { Particles } from './Particles';
import { Piston } from './Piston';
import { Rattle } from './Rattle';
import { ReflectionCorrector } from './ReflectionCorrector';
import { addRestraintForces, type DistanceRestraint } from './restraints';
import { Thermostat } from './Thermostat';
import { TimestepCorrector } from './TimestepCorrector';
import { TimestepSelector } from './TimestepSelector';
import { TrialStep } from './TrialStep';
import type { SimulationConfig, SimulationSettings, SimulationStatus } from './types';
import { TIMESTEP_PS } from './units';
import { advancePositions, advanceVelocitiesHalfStep } from './velocityVerlet';
import { clampToWalls } from './walls';

/** Moves `particles` by Newton's laws. A step allocates nothing. */
export class Dynamics {
  readonly piston: Piston;
  readonly dragSpring: DragSpring;
  private readonly restraints: readonly DistanceRestraint[];
  private readonly endStep: number;
  private readonly thermostat: Thermostat;
  private readonly reflectionCorrector: ReflectionCorrector;
  private readonly trialStep: TrialStep;
  private readonly timestepCorrector: TimestepCorrector;
  private readonly timestepSelector: TimestepSelector;
  private readonly rattle: Rattle | null;

  constructor(
    private readonly potential: Potential,
    private readonly particles: Particles,
    config: SimulationConfig
  ) {
    const { settings, constraints = [] } = config;
    this.restraints = config.restraints ?? [];
    this.endStep = config.endStep ?? Infinity;
    this.piston = new Piston(settings, config.targetBoxLength);
    this.dragSpring = new DragSpring(particles);
    this.reflectionCorrector = new ReflectionCorrector(particles.elements.length);
    this.timestepCorrector = new TimestepCorrector(particles);
    this.timestepSelector = new TimestepSelector(particles);
    this.trialStep = new TrialStep(particles);
    this.thermostat = new Thermostat(config.seed ?? 0, settings);
    this.thermostat.thermalizeRestingAtoms(particles, settings, config.pushedAtomIndices ?? []);
    this.rattle = constraints.length > 0 ? new Rattle(particles, constraints) : null;
    this.evaluateModel(settings);
    this.completeForces();
  }

  advanceStep(settings: SimulationSettings): void {
    this.piston.advanceWalls();
    if (settings.thermostatEnabled) {
      this.advanceThermostatted(settings, TIMESTEP_PS);
      this.thermostat.rescaleVelocities(this.particles, settings);
      this.timestepSelector.resetMeans();
    } else {
      if (this.piston.isMoving() || this.dragSpring.isAttached()) {
        this.timestepSelector.resetEnergyMeans();
      }
      for (const timestepPs of this.timestepSelector.selectTimesteps()) {
        this.advanceInsulated(settings, timestepPs);
      }
    }
  }

  determineStatus(): SimulationStatus {
    return this.particles.step >= this.endStep ? 'completed' : 'running';
  }

  /** Advances by `timestepPs`, in two halves if it proves too long. */
  private advanceThermostatted(settings: SimulationSettings, timestepPs: number): void {
    if (!this.tryVerletStep(settings, timestepPs)) {
      this.advanceThermostatted(settings, timestepPs / 2);
      this.advanceThermostatted(settings, timestepPs / 2);
    }
  }

  /** Like `advanceThermostatted`, and corrects the energy for timestep changes and reflections. */
  private advanceInsulated(settings: SimulationSettings, timestepPs: number): void {
    this.timestepCorrector.adoptTimestep(timestepPs);
    if (this.tryVerletStep(settings, timestepPs)) {
      this.reflectionCorrector.correctVelocities(this.particles, timestepPs);
    } else {
      this.timestepSelector.halveNextSteps();
      this.advanceInsulated(settings, timestepPs / 2);
      this.advanceInsulated(settings, timestepPs / 2);
    }
  }

  /** Advances by `timestepPs`, or undoes the step and returns false if it proves too long. */
  private tryVerletStep(settings: SimulationSettings, timestepPs: number): boolean {
    const { piston, trialStep } = this;
    const { pressureBar } = piston;
    trialStep.prepareStep();
    this.startVerletStep(settings, timestepPs);
    if (trialStep.isTooLong(settings, timestepPs)) {
      trialStep.undoStep();
      piston.pressureBar = pressureBar;
      return false;
    }
    this.finishVerletStep(timestepPs);
    return true;
  }

  private startVerletStep(settings: SimulationSettings, timestepPs: number): void {
    const { particles } = this;
    this.piston.reflectAtoms(particles, timestepPs, this.reflectionCorrector.incidentVelocities);
    advanceVelocitiesHalfStep(particles, timestepPs);
    advancePositions(particles, timestepPs);
    this.rattle?.correctPositions(timestepPs);
    clampToWalls(particles, this.piston);
    this.evaluateModel(settings);
  }

  private finishVerletStep(timestepPs: number): void {
    this.completeForces();
    advanceVelocitiesHalfStep(this.particles, timestepPs);
    this.rattle?.correctVelocities();
  }

  private evaluateModel({ charge }: SimulationSettings): void {
    const { elements, positions, result } = this.particles;
    this.potential.evaluate(elements, positions, charge, result);
  }

  /** Adds the forces of the restraints and the drag spring to the model's. */
  private completeForces(): void {
    const { particles } = this;
    this.trialStep.recordModelResult();
    addRestraintForces(particles, this.restraints);
    this.dragSpring.addForces();
    this.reflectionCorrector.recordForces(particles.result.forces);
  }
}
