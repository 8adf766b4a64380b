import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Structure } from '@/src/chemistry/structure';
import { createPotentialResult, type PotentialResult } from '@/src/potential/potential';

import { createMasses } from './kinetics';
import { scaleArray } from './vectorArrays';

/** In Å/ps. */
const MAX_STABLE_SPEED = 500;

interface InitialState {
  structure: Structure;
  velocities?: Float64Array;
  startStep?: number;
}

/**
 * The working state that a step changes in place. The parts of a step exchange their numbers
 * through it, because V8 allocates for each floating-point argument or result of a call that it
 * does not inline.
 */
export class Particles {
  step: number;
  readonly elements: readonly ElementSymbol[];
  readonly masses: Float64Array;
  readonly positions: Float64Array;
  readonly velocities: Float64Array;
  /** Its forces include restraints, the drag spring and the walls. Its energy does not. */
  readonly result: PotentialResult;
  readonly observables = { kineticEnergyEv: 0, restraintEnergyEv: 0, maxSpeed: 0, maxForce: 0 };

  constructor({ structure, velocities, startStep = 0 }: InitialState) {
    const { elements, positions } = structure;
    this.step = startStep;
    this.elements = elements;
    this.masses = createMasses(elements);
    this.positions = copyVectors('structure.positions', positions, elements.length);
    this.velocities = velocities
      ? copyVectors('velocities', velocities, elements.length)
      : new Float64Array(positions.length);
    this.result = createPotentialResult(elements.length);
  }

  /** Computes the kinetic energy and the two maxima in one pass. NaN in any component propagates. */
  updateObservables(): void {
    const { masses, velocities, observables } = this;
    const { forces } = this.result;
    let kineticEnergyEv = 0;
    let maxSquaredSpeed = 0;
    let maxSquaredForce = 0;
    for (let atomIndex = 0; atomIndex < masses.length; atomIndex++) {
      const vx = velocities[3 * atomIndex];
      const vy = velocities[3 * atomIndex + 1];
      const vz = velocities[3 * atomIndex + 2];
      const fx = forces[3 * atomIndex];
      const fy = forces[3 * atomIndex + 1];
      const fz = forces[3 * atomIndex + 2];
      const squaredSpeed = vx * vx + vy * vy + vz * vz;
      kineticEnergyEv += 0.5 * masses[atomIndex] * squaredSpeed;
      maxSquaredSpeed = Math.max(maxSquaredSpeed, squaredSpeed);
      maxSquaredForce = Math.max(maxSquaredForce, fx * fx + fy * fy + fz * fz);
    }
    observables.kineticEnergyEv = kineticEnergyEv;
    observables.maxSpeed = Math.sqrt(maxSquaredSpeed);
    observables.maxForce = Math.sqrt(maxSquaredForce);
  }

  /** Rescales the velocities, unless their kinetic energy is less than the change. */
  addKineticEnergy(changeEv: number): void {
    this.updateObservables();
    const { kineticEnergyEv } = this.observables;
    if (Math.abs(changeEv) < kineticEnergyEv) {
      scaleArray(this.velocities, Math.sqrt(1 + changeEv / kineticEnergyEv));
    }
  }

  /** Call it after `updateObservables`. */
  isStable(): boolean {
    const { maxForce, maxSpeed } = this.observables;
    return Number.isFinite(this.result.energy + maxForce) && maxSpeed <= MAX_STABLE_SPEED;
  }
}

function copyVectors(name: string, vectors: Float64Array, atomCount: number): Float64Array {
  if (vectors.length !== 3 * atomCount) {
    throw new RangeError(
      `${name}.length must be 3 * elements.length (${3 * atomCount}), got ${vectors.length}`
    );
  }
  return vectors.slice();
}
