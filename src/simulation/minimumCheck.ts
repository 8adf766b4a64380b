import { findCovalentPairs, listNeighbors } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { clampToRange } from '@/src/chemistry/limits';
import type { Potential } from '@/src/potential/potential';

import type { Constraint } from './constraints';
import type { FrozenSpace } from './frozenSpace';
import { findLowestModes, type Mode } from './lowestModes';
import { CONTACT_FACTOR } from './ModelHessian';
import type { Particles } from './Particles';
import { computeInnerProduct, computeMaxNorm } from './vectorArrays';

/** The mode search's iteration count times the atom count, within ITERATION_COUNT_RANGE. */
const SEARCH_BUDGET = 2000;
const ITERATION_COUNT_RANGE = { min: 7, max: 40 };

/** A step along one mode, and the energy that it releases in the harmonic approximation. */
export interface Descent {
  /** In Å, 3N. */
  displacements: Float64Array;
  energyDropEv: number;
}

interface DescentOptions extends FrozenSpace {
  charge: number;
  constraints: readonly Constraint[];
  /** The largest displacement of an atom, in Å. */
  trustRadius: number;
}

/**
 * Returns the best step along one of the lowest modes, or null when nothing can move. Small forces
 * do not prove a minimum: they vanish on a saddle point, and are small all along a soft torsion.
 */
export function findBestDescent(
  potential: Potential,
  particles: Particles,
  options: DescentOptions
): Descent | null {
  const atomCount = particles.elements.length;
  const modes = findLowestModes(potential, particles, {
    ...options,
    fragments: findFragments(particles, options.constraints),
    maxIterationCount: clampToRange(Math.ceil(SEARCH_BUDGET / atomCount), ITERATION_COUNT_RANGE),
  });
  const descents = modes.map(mode =>
    computeDescent(mode, particles.result.forces, options.trustRadius)
  );
  return descents.sort((a, b) => b.energyDropEv - a.energyDropEv)[0] ?? null;
}

/** Minimises E(s) = −f·s + ½·λ·s² for steps s that move no atom beyond `trustRadius`. */
function computeDescent(
  { curvature, direction }: Mode,
  forces: Float64Array,
  trustRadius: number
): Descent {
  const force = computeInnerProduct(forces, direction);
  const maxLength = trustRadius / computeMaxNorm(direction);
  const length = curvature > 0 ? Math.min(maxLength, Math.abs(force) / curvature) : maxLength;
  const step = force < 0 ? -length : length;
  return {
    displacements: direction.map(component => step * component),
    energyDropEv: force * step - 0.5 * curvature * step * step,
  };
}

/** Returns the groups of atoms that contacts or constraints connect. */
function findFragments(particles: Particles, constraints: readonly Constraint[]): number[][] {
  const constrainedPairs = constraints.flatMap(({ atomIndices: [first, ...others] }) =>
    others.flatMap(other => [first, other])
  );
  const pairs = findCovalentPairs(particles, CONTACT_FACTOR).concat(constrainedPairs);
  return findConnectedComponents(listNeighbors(particles.elements.length, pairs));
}
