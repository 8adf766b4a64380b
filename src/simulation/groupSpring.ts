import { computeLength, type Vector3 } from '@/src/chemistry/vector';

import type { Particles } from './Particles';

/** In eV·ps/Å². It keeps a light atom below 10 Å/ps for each eV/Å of the force cap. */
const MIN_FRICTION = 0.1;

export interface SpringParameters {
  /** In eV/Å². */
  stiffness: number;
  /** In eV/Å. */
  maxForce: number;
}

/** Pulls the centre of mass of `atomIndices` along `extension` (Å) with a critically damped spring. */
export function addGroupSpringForces(
  { masses, velocities, result: { forces } }: Particles,
  atomIndices: readonly number[],
  extension: Vector3,
  { stiffness, maxForce }: SpringParameters
): void {
  const groupMass = atomIndices.reduce((sum, atomIndex) => sum + masses[atomIndex], 0);
  const friction = Math.max(MIN_FRICTION, 2 * Math.sqrt(stiffness * groupMass));
  const cappedStiffness = Math.min(stiffness, maxForce / computeLength(extension));
  for (let axis = 0; axis < 3; axis++) {
    const momentum = atomIndices.reduce(
      (sum, atomIndex) => sum + masses[atomIndex] * velocities[3 * atomIndex + axis],
      0
    );
    const force = cappedStiffness * extension[axis] - (friction * momentum) / groupMass;
    for (const atomIndex of atomIndices) {
      forces[3 * atomIndex + axis] += (force * masses[atomIndex]) / groupMass;
    }
  }
}
