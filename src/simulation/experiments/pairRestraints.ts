import { sumCovalentRadii } from '@/src/chemistry/bonds';
import { isMetal } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import type { Structure } from '@/src/chemistry/structure';
import type { AtomPair } from '@/src/chemistry/topology/types';
import type { Potential, PotentialResult } from '@/src/potential/potential';

import { includesPair } from './bondGraph';
import { EnergySurface } from './EnergySurface';

/** In eV/Å². */
const DEFAULT_STIFFNESS = 8;
/** In Å. It lets a double bond become a single one. */
const MAX_BOND_ELONGATION = 0.3;
/** Atoms without a bond stay beyond this multiple of their covalent radii. */
const MIN_CONTACT_FACTOR = 1.35;

/** A spring that acts while the distance of `atoms` is outside its bounds, in Å. */
export interface PairRestraint {
  atoms: AtomPair;
  minDistance: number;
  maxDistance: number;
  /** In eV/Å². */
  stiffness?: number;
  /** In eV/Å. There is no cap by default. */
  maxForce?: number;
}

/** Returns `surface` with the energy and forces of `restraints` added. */
export function restrainSurface(
  surface: EnergySurface,
  restraints: readonly PairRestraint[]
): EnergySurface {
  const potential: Potential = {
    evaluate(elements, positions, charge, output) {
      const result = surface.potential.evaluate(elements, positions, charge, output);
      restraints.forEach(restraint => addRestraint(result, positions, restraint));
      return result;
    },
  };
  return new EnergySurface(potential, surface.elements, surface.charge);
}

/**
 * Returns restraints that act only when a bond other than `freePairs` starts to form or break.
 * Li and Na stay free, because their contacts change without a reaction.
 */
export function createBondGuards(
  { elements, positions }: Structure,
  bondedPairs: readonly AtomPair[],
  freePairs: readonly AtomPair[]
): PairRestraint[] {
  const indices = [...elements.keys()].filter(index => !isMetal(elements[index]));
  return indices
    .flatMap(b => indices.filter(a => a < b).map((a): AtomPair => [a, b]))
    .filter(atoms => !includesPair(freePairs, atoms))
    .map(atoms => {
      const distance = computeDistance(positions, ...atoms);
      const contact = MIN_CONTACT_FACTOR * sumCovalentRadii(elements[atoms[0]], elements[atoms[1]]);
      return includesPair(bondedPairs, atoms)
        ? { atoms, minDistance: 0, maxDistance: distance + MAX_BOND_ELONGATION }
        : { atoms, minDistance: Math.min(distance, contact), maxDistance: Infinity };
    });
}

function addRestraint(
  result: PotentialResult,
  positions: Float64Array,
  {
    atoms,
    minDistance,
    maxDistance,
    stiffness = DEFAULT_STIFFNESS,
    maxForce = Infinity,
  }: PairRestraint
): void {
  const distance = computeDistance(positions, atoms[0], atoms[1]);
  const extension = Math.max(0, distance - maxDistance) + Math.min(0, distance - minDistance);
  if (extension === 0) {
    return;
  }
  const tension = Math.min(maxForce, Math.max(-maxForce, stiffness * extension));
  const [a, b] = atoms;
  for (let axis = 0; axis < 3; axis++) {
    const force = (tension * (positions[3 * b + axis] - positions[3 * a + axis])) / distance;
    result.forces[3 * a + axis] += force;
    result.forces[3 * b + axis] -= force;
  }
  result.energy += tension * (extension - tension / (2 * stiffness));
}
