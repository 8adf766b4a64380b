import type { Particles } from './Particles';
import { convertStepsToPs } from './units';

/**
 * A spring on the distance between two atoms. Its rest length moves linearly from `startDistance`
 * to `endDistance` and then stays there. Times are on the simulation's clock, so a restraint acts
 * at the same steps at every speed.
 */
export interface DistanceRestraint {
  atomIndices: readonly [number, number];
  /** Rest length in Å at `startTimePs`. */
  startDistance: number;
  /** Rest length in Å from `endTimePs` on. */
  endDistance: number;
  /** The restraint is inactive before this time. */
  startTimePs: number;
  endTimePs: number;
  /** The restraint is inactive from this time on. By default it is never released. */
  releaseTimePs?: number;
  /** Spring constant in eV/Å². */
  stiffness: number;
  /** Force cap in eV/Å. */
  maxForce: number;
}

/** Returns the restraint's rest length in Å at `timePs`. */
export function computeRestLength(restraint: DistanceRestraint, timePs: number): number {
  const { startDistance, endDistance, startTimePs, endTimePs } = restraint;
  if (timePs >= endTimePs) {
    return endDistance;
  }
  const progress = Math.max(0, (timePs - startTimePs) / (endTimePs - startTimePs));
  return startDistance + progress * (endDistance - startDistance);
}

/** Adds the forces of the restraints that are active at this step, and sets their energy. */
export function addRestraintForces(
  particles: Particles,
  restraints: readonly DistanceRestraint[]
): void {
  const timePs = convertStepsToPs(particles.step);
  particles.observables.restraintEnergyEv = 0;
  for (const restraint of restraints) {
    if (timePs >= restraint.startTimePs && timePs < (restraint.releaseTimePs ?? Infinity)) {
      addRestraintForce(particles, restraint);
    }
  }
}

function addRestraintForce(particles: Particles, restraint: DistanceRestraint): void {
  const { step, positions, observables } = particles;
  const { forces } = particles.result;
  const { atomIndices, stiffness, maxForce } = restraint;
  const firstOffset = 3 * atomIndices[0];
  const secondOffset = 3 * atomIndices[1];
  const dx = positions[secondOffset] - positions[firstOffset];
  const dy = positions[secondOffset + 1] - positions[firstOffset + 1];
  const dz = positions[secondOffset + 2] - positions[firstOffset + 2];
  const distance = Math.sqrt(dx * dx + dy * dy + dz * dz);

  const extension = distance - computeRestLength(restraint, convertStepsToPs(step));
  const tension = Math.min(maxForce, Math.max(-maxForce, stiffness * extension));

  for (let axis = 0; axis < 3; axis++) {
    const separation = positions[secondOffset + axis] - positions[firstOffset + axis];
    const force = (tension * separation) / distance;
    forces[firstOffset + axis] += force;
    forces[secondOffset + axis] -= force;
  }
  // E = ½·k·x² below the cap, continued linearly above it.
  observables.restraintEnergyEv += tension * (extension - tension / (2 * stiffness));
}
