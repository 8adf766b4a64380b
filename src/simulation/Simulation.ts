import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Vector3 } from '@/src/chemistry/vector';
import {
  createPotentialResult,
  type Potential,
  type PotentialResult,
} from '@/src/potential/potential';

import { DragSpring } from './DragSpring';
import { FireMinimizer, RELAXATION_FORCE_TOLERANCE, RELAXATION_STEP_LIMIT } from './FireMinimizer';
import { computeKineticEnergy, createMasses, drawThermalVelocities } from './kinetics';
import { RandomGenerator } from './random';
import { ReflectionCorrector } from './ReflectionCorrector';
import { addRestraintForces, type DistanceRestraint } from './restraints';
import { isStateStable } from './stability';
import { applyThermostat } from './thermostat';
import type { AtomDrag, SimulationConfig, SimulationSettings, SimulationStatus } from './types';
import { convertStepsToPs, TIMESTEP_PS } from './units';
import { computeMaxNorm } from './vectorArrays';
import { advancePositions, advanceVelocitiesHalfStep } from './velocityVerlet';
import { cancelForcesAtWalls, clampToWalls, reflectAtWalls } from './walls';

/**
 * A reaction can heat an insulated box to 7000 K. At that temperature a whole step is too long for
 * H₂, and no thermostat removes the error.
 */
const INSULATED_BOX_SUBSTEP_COUNT = 2;

/** The last stable state of a simulation. Every step overwrites it, so observers copy from it. */
export interface SimulationState {
  step: number;
  readonly positions: Float64Array;
  readonly velocities: Float64Array;
  readonly partialCharges: Float64Array;
  /** The model's energy, without restraints and the drag spring. */
  potentialEnergyEv: number;
  kineticEnergyEv: number;
  restraintEnergyEv: number;
  /** The largest net force on one atom, in eV/Å. */
  maxForce: number;
}

/** One run of molecular dynamics or one relaxation, advanced a step at a time. */
export class Simulation {
  readonly elements: readonly ElementSymbol[];
  readonly state: SimulationState;
  status: SimulationStatus = 'running';
  /** A change takes effect at the next step. */
  settings: SimulationSettings;

  private readonly potential: Potential;
  private readonly restraints: readonly DistanceRestraint[];
  private readonly endStep: number;
  private readonly masses: Float64Array;
  private readonly random: RandomGenerator;
  private readonly reflectionCorrector: ReflectionCorrector;
  /** Null in dynamics. */
  private readonly minimizer: FireMinimizer | null;
  private dragSpring: DragSpring | null = null;

  // A step works on these fields, and `commitStep` copies them to `state` if they are stable.
  private step: number;
  private readonly positions: Float64Array;
  private readonly velocities: Float64Array;
  private readonly result: PotentialResult;
  private restraintEnergyEv = 0;

  constructor(potential: Potential, config: SimulationConfig) {
    const { elements, positions } = config.structure;
    assertVectorCount('structure.positions', positions, elements.length);
    this.potential = potential;
    this.elements = elements;
    this.settings = config.settings;
    this.restraints = config.restraints ?? [];
    this.endStep = config.endStep ?? Infinity;
    this.masses = createMasses(elements);
    this.random = new RandomGenerator(config.seed ?? 0);
    this.reflectionCorrector = new ReflectionCorrector(elements.length);
    this.minimizer = config.task === 'relaxation' ? new FireMinimizer(elements.length) : null;
    this.step = config.startStep ?? 0;
    this.positions = positions.slice();
    this.velocities = new Float64Array(positions.length);
    this.result = createPotentialResult(elements.length);
    this.state = {
      step: this.step,
      positions: positions.slice(),
      velocities: new Float64Array(positions.length),
      partialCharges: new Float64Array(elements.length),
      potentialEnergyEv: 0,
      kineticEnergyEv: 0,
      restraintEnergyEv: 0,
      maxForce: 0,
    };

    if (config.task === 'dynamics') {
      this.initializeVelocities(config.velocities);
    }
    this.updateForces();
    this.commitStep();
  }

  /** Takes one step. Call it only while `status` is `running`. */
  advanceStep(): void {
    this.step++;
    if (this.minimizer) {
      this.minimizeEnergy(this.minimizer);
    } else {
      this.integrateMotion();
    }
    this.commitStep();
  }

  /** Replaces one atom's velocity (Å/ps). A relaxation ignores it. */
  pushAtom(atomIndex: number, velocity: Vector3): void {
    if (!this.minimizer) {
      this.velocities.set(velocity, 3 * atomIndex);
    }
  }

  /** Attaches, moves or (with null) releases the drag spring. A relaxation ignores it. */
  setDrag(drag: AtomDrag | null): void {
    const { elements, positions, masses } = this;
    if (drag && drag.atomIndex === this.dragSpring?.atomIndex) {
      this.dragSpring.target = drag.target;
    } else {
      this.dragSpring = drag && new DragSpring(drag, { elements, positions }, masses);
    }
  }

  private initializeVelocities(initialVelocities: Float64Array | undefined): void {
    const { velocities, masses, settings, random } = this;
    if (initialVelocities?.some(component => component !== 0)) {
      assertVectorCount('velocities', initialVelocities, masses.length);
      velocities.set(initialVelocities);
    } else {
      random.selectStream(this.step);
      drawThermalVelocities(velocities, masses, settings.targetTemperature, random);
    }
  }

  private integrateMotion(): void {
    const { velocities, masses, settings, random } = this;
    if (settings.thermostatEnabled) {
      this.advanceVerlet(TIMESTEP_PS);
      random.selectStream(this.step);
      applyThermostat(velocities, masses, settings.targetTemperature, random);
    } else if (settings.boxEnabled) {
      const substepPs = TIMESTEP_PS / INSULATED_BOX_SUBSTEP_COUNT;
      for (let substep = 0; substep < INSULATED_BOX_SUBSTEP_COUNT; substep++) {
        this.advanceVerlet(substepPs);
        this.reflectionCorrector.correctVelocities(velocities, masses, substepPs);
      }
    } else {
      this.advanceVerlet(TIMESTEP_PS);
    }
  }

  private advanceVerlet(timestepPs: number): void {
    const { positions, velocities, masses, result, settings } = this;
    if (settings.boxEnabled) {
      const { incidentVelocities } = this.reflectionCorrector;
      reflectAtWalls(positions, velocities, settings.boxLength, timestepPs, incidentVelocities);
    }
    advanceVelocitiesHalfStep(velocities, result.forces, masses, timestepPs);
    advancePositions(positions, velocities, timestepPs);
    this.clampToBox();
    this.updateForces();
    advanceVelocitiesHalfStep(velocities, result.forces, masses, timestepPs);
  }

  private minimizeEnergy(minimizer: FireMinimizer): void {
    minimizer.advancePositions(this.positions, this.result.forces);
    this.clampToBox();
    this.updateForces();
  }

  private clampToBox(): void {
    if (this.settings.boxEnabled) {
      clampToWalls(this.positions, this.settings.boxLength);
    }
  }

  private updateForces(): void {
    const { positions, result, settings } = this;
    this.potential.evaluate(this.elements, positions, settings.charge, result);
    if (!this.minimizer) {
      const timePs = convertStepsToPs(this.step);
      this.restraintEnergyEv = addRestraintForces(
        this.restraints,
        timePs,
        positions,
        result.forces
      );
      this.dragSpring?.addForces(positions, this.velocities, result.forces);
      this.reflectionCorrector.recordForces(result.forces);
    } else if (settings.boxEnabled) {
      cancelForcesAtWalls(positions, result.forces, settings.boxLength);
    }
  }

  private commitStep(): void {
    const { state, result, velocities } = this;
    if (!isStateStable(result, velocities)) {
      this.status = 'unstable';
      return;
    }
    state.step = this.step;
    state.positions.set(this.positions);
    state.velocities.set(velocities);
    state.partialCharges.set(result.partialCharges);
    state.potentialEnergyEv = result.energy;
    state.kineticEnergyEv = computeKineticEnergy(velocities, this.masses);
    state.restraintEnergyEv = this.restraintEnergyEv;
    state.maxForce = computeMaxNorm(result.forces);
    this.status = this.determineStatus();
  }

  private determineStatus(): SimulationStatus {
    if (!this.minimizer) {
      return this.step >= this.endStep ? 'completed' : 'running';
    }
    if (this.state.maxForce < RELAXATION_FORCE_TOLERANCE) {
      return 'converged';
    }
    return this.step >= RELAXATION_STEP_LIMIT ? 'stepLimit' : 'running';
  }
}

function assertVectorCount(name: string, vectors: Float64Array, atomCount: number): void {
  if (vectors.length !== 3 * atomCount) {
    throw new RangeError(
      `${name}.length must be 3 * elements.length (${3 * atomCount}), got ${vectors.length}`
    );
  }
}
