import type { Potential } from '@/src/potential/potential';

import { DragSpring } from './DragSpring';
import type { Particles } from './Particles';
import { Rattle } from './Rattle';
import { ReflectionCorrector } from './ReflectionCorrector';
import { addRestraintForces, type DistanceRestraint } from './restraints';
import { Thermostat } from './Thermostat';
import type { AtomDrag, SimulationConfig, SimulationSettings, SimulationStatus } from './types';
import { TIMESTEP_PS } from './units';
import { advancePositions, advanceVelocitiesHalfStep } from './velocityVerlet';
import { clampToWalls, reflectAtWalls } from './walls';

/**
 * A reaction can heat an insulated box to 7000 K. At that temperature a whole step is too long for
 * H₂, and no thermostat removes the error.
 */
const INSULATED_BOX_SUBSTEP_COUNT = 2;
const INSULATED_BOX_SUBSTEP_PS = TIMESTEP_PS / INSULATED_BOX_SUBSTEP_COUNT;

/** Moves `particles` by Newton's laws. A step allocates nothing. */
export class Dynamics {
  private readonly restraints: readonly DistanceRestraint[];
  private readonly endStep: number;
  private readonly thermostat: Thermostat;
  private readonly reflectionCorrector: ReflectionCorrector;
  private readonly rattle: Rattle | null;
  private dragSpring: DragSpring | null = null;

  constructor(
    private readonly potential: Potential,
    private readonly particles: Particles,
    { settings, restraints = [], constraints = [], endStep = Infinity, seed = 0 }: SimulationConfig
  ) {
    this.restraints = restraints;
    this.endStep = endStep;
    this.thermostat = new Thermostat(seed);
    this.reflectionCorrector = new ReflectionCorrector(particles.elements.length);
    if (particles.velocities.every(component => component === 0)) {
      this.thermostat.drawVelocities(particles, settings);
    }
    this.rattle = constraints.length > 0 ? new Rattle(particles, constraints) : null;
    this.updateForces(settings);
  }

  advanceStep(settings: SimulationSettings): void {
    const { particles, thermostat, reflectionCorrector } = this;
    if (settings.thermostatEnabled) {
      this.advanceVerlet(settings, TIMESTEP_PS);
      thermostat.rescaleVelocities(particles, settings);
    } else if (settings.boxEnabled) {
      for (let substep = 0; substep < INSULATED_BOX_SUBSTEP_COUNT; substep++) {
        this.advanceVerlet(settings, INSULATED_BOX_SUBSTEP_PS);
        reflectionCorrector.correctVelocities(particles, INSULATED_BOX_SUBSTEP_PS);
      }
    } else {
      this.advanceVerlet(settings, TIMESTEP_PS);
    }
  }

  determineStatus(): SimulationStatus {
    return this.particles.step >= this.endStep ? 'completed' : 'running';
  }

  setDrag(drag: AtomDrag | null): void {
    if (drag && drag.atomIndex === this.dragSpring?.atomIndex) {
      this.dragSpring.target = drag.target;
    } else {
      this.dragSpring = drag && new DragSpring(drag, this.particles);
    }
  }

  private advanceVerlet(settings: SimulationSettings, timestepPs: number): void {
    const { particles } = this;
    reflectAtWalls(particles, settings, timestepPs, this.reflectionCorrector.incidentVelocities);
    advanceVelocitiesHalfStep(particles, timestepPs);
    advancePositions(particles, timestepPs);
    this.rattle?.correctPositions(timestepPs);
    clampToWalls(particles, settings);
    this.updateForces(settings);
    advanceVelocitiesHalfStep(particles, timestepPs);
    this.rattle?.correctVelocities();
  }

  private updateForces({ charge }: SimulationSettings): void {
    const { particles } = this;
    this.potential.evaluate(particles.elements, particles.positions, charge, particles.result);
    addRestraintForces(particles, this.restraints);
    this.dragSpring?.addForces(particles);
    this.reflectionCorrector.recordForces(particles.result.forces);
  }
}
