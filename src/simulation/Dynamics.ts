import type { Potential } from '@/src/potential/potential';

import { DragSpring } from './DragSpring';
import type { Particles } from './Particles';
import { Piston } from './Piston';
import { Rattle } from './Rattle';
import { ReflectionCorrector } from './ReflectionCorrector';
import { addRestraintForces, type DistanceRestraint } from './restraints';
import { Thermostat } from './Thermostat';
import type { SimulationConfig, SimulationSettings, SimulationStatus } from './types';
import { TIMESTEP_PS } from './units';
import { advancePositions, advanceVelocitiesHalfStep } from './velocityVerlet';
import { clampToWalls } from './walls';

/**
 * A reaction can heat an insulated box to 7000 K. At that temperature a whole step is too long for
 * H₂, and no thermostat removes the error.
 */
const INSULATED_BOX_SUBSTEP_COUNT = 2;
const INSULATED_BOX_SUBSTEP_PS = TIMESTEP_PS / INSULATED_BOX_SUBSTEP_COUNT;

/** Moves `particles` by Newton's laws. A step allocates nothing. */
export class Dynamics {
  readonly piston: Piston;
  readonly dragSpring: DragSpring;
  private readonly restraints: readonly DistanceRestraint[];
  private readonly endStep: number;
  private readonly thermostat: Thermostat;
  private readonly reflectionCorrector: ReflectionCorrector;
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
    this.thermostat = new Thermostat(config.seed ?? 0, settings);
    this.thermostat.thermalizeRestingAtoms(particles, settings, config.pushedAtomIndices ?? []);
    this.rattle = constraints.length > 0 ? new Rattle(particles, constraints) : null;
    this.updateForces(settings);
  }

  advanceStep(settings: SimulationSettings): void {
    const { particles, thermostat, reflectionCorrector } = this;
    this.piston.advanceWalls();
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

  private advanceVerlet(settings: SimulationSettings, timestepPs: number): void {
    const { particles } = this;
    this.piston.reflectAtoms(particles, timestepPs, this.reflectionCorrector.incidentVelocities);
    advanceVelocitiesHalfStep(particles, timestepPs);
    advancePositions(particles, timestepPs);
    this.rattle?.correctPositions(timestepPs);
    clampToWalls(particles, this.piston);
    this.updateForces(settings);
    advanceVelocitiesHalfStep(particles, timestepPs);
    this.rattle?.correctVelocities();
  }

  private updateForces({ charge }: SimulationSettings): void {
    const { particles } = this;
    this.potential.evaluate(particles.elements, particles.positions, charge, particles.result);
    addRestraintForces(particles, this.restraints);
    this.dragSpring.addForces();
    this.reflectionCorrector.recordForces(particles.result.forces);
  }
}
