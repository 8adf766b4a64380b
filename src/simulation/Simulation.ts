import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Vector3 } from '@/src/chemistry/vector';
import type { Potential } from '@/src/potential/potential';

import { moveOntoConstraints } from './constraints';
import { Dynamics } from './Dynamics';
import { Particles } from './Particles';
import { Relaxation } from './Relaxation';
import type {
  AtomDrag,
  SimulationConfig,
  SimulationSettings,
  SimulationState,
  SimulationStatus,
} from './types';

/** One run of molecular dynamics or one relaxation, advanced a step at a time. */
export class Simulation {
  readonly elements: readonly ElementSymbol[];
  /** The last stable state. Every step overwrites it, so observers copy from it. */
  readonly state: SimulationState;
  status: SimulationStatus = 'running';
  /** A change takes effect at the next step. */
  settings: SimulationSettings;

  private readonly particles: Particles;
  private readonly task: Dynamics | Relaxation;

  constructor(potential: Potential, config: SimulationConfig) {
    const velocities = config.task === 'dynamics' ? config.velocities : undefined;
    const particles = new Particles({ ...config, velocities });
    moveOntoConstraints(particles, config.constraints ?? []);
    this.elements = particles.elements;
    this.settings = config.settings;
    this.particles = particles;
    this.state = {
      step: particles.step,
      positions: particles.positions.slice(),
      velocities: new Float64Array(particles.velocities.length),
      partialCharges: new Float64Array(particles.elements.length),
      potentialEnergyEv: 0,
      kineticEnergyEv: 0,
      restraintEnergyEv: 0,
      maxForce: 0,
      boxLength: config.settings.boxLength,
      pressureBar: 0,
    };
    this.task =
      config.task === 'dynamics'
        ? new Dynamics(potential, particles, config)
        : new Relaxation(potential, particles, config);
    this.commitStep();
  }

  /** Takes one step. Call it only while `status` is `running`. */
  advanceStep(): void {
    this.particles.step++;
    this.task.advanceStep(this.settings);
    this.commitStep();
  }

  /** Replaces one atom's velocity (Å/ps). A relaxation ignores it. */
  pushAtom(atomIndex: number, velocity: Vector3): void {
    if (this.task instanceof Dynamics) {
      this.particles.velocities.set(velocity, 3 * atomIndex);
    }
  }

  /** Attaches, moves or (with null) releases the drag spring. A relaxation ignores it. */
  setDrag(drag: AtomDrag | null): void {
    if (this.task instanceof Dynamics) {
      this.task.dragSpring.setDrag(drag);
    }
  }

  /** Starts to move the walls toward a box of `boxLength` Å. A relaxation ignores it. */
  setTargetBoxLength(boxLength: number): void {
    if (this.task instanceof Dynamics) {
      this.task.piston.targetLength = boxLength;
    }
  }

  private commitStep(): void {
    const { state, particles } = this;
    particles.updateObservables();
    if (!particles.isStable()) {
      this.status = 'unstable';
      return;
    }
    const { result, observables } = particles;
    state.step = particles.step;
    state.positions.set(particles.positions);
    state.velocities.set(particles.velocities);
    state.partialCharges.set(result.partialCharges);
    state.potentialEnergyEv = result.energy;
    state.kineticEnergyEv = observables.kineticEnergyEv;
    state.restraintEnergyEv = observables.restraintEnergyEv;
    state.maxForce = observables.maxForce;
    if (this.task instanceof Dynamics) {
      state.boxLength = this.task.piston.boxLength;
      state.pressureBar = this.task.piston.pressureBar;
    }
    this.status = this.task.determineStatus();
  }
}
