import { sumCovalentRadii } from '@/src/chemistry/bonds';
import { isMetal } from '@/src/chemistry/elements';
import type { StereoGraph } from '@/src/chemistry/notation/stereoGraph';
import type { Potential } from '@/src/potential/potential';

import { addScaledArray } from '../vectorArrays';
import { evaluateForceField, type DistanceTerm, type ForceField } from './forceField';
import { listNonbondedPairs } from './nonbondedTerms';

/** A multiple of the sum of the covalent radii, above any ordinary bond. */
const MAX_BOND_FACTOR = 1.15;

/** In Å beyond the sum of the covalent radii, where a strong hydrogen bond ends. */
const MIN_NONBONDED_MARGIN = 0.6;

/** In eV/Å². */
const RESTRAINT_WEIGHT = 10;

/**
 * Returns `potential` with walls that keep the bonds of `graph` and prevent others. Without them a
 * zwitterion or an ion pair would react as it relaxes, although the user wrote that form.
 */
export function restrainBonds(potential: Potential, graph: StereoGraph): Potential {
  const { elements } = graph;
  const sumRadii = (a: number, b: number) => sumCovalentRadii(elements[a], elements[b]);
  const weight = RESTRAINT_WEIGHT;
  const distances: DistanceTerm[] = [];
  for (const {
    atoms: [first, second],
  } of graph.bonds) {
    distances.push({
      first,
      second,
      min: 0,
      max: MAX_BOND_FACTOR * sumRadii(first, second),
      weight,
    });
  }
  for (const { first, second } of listNonbondedPairs(graph)) {
    if (!isMetal(elements[first]) && !isMetal(elements[second])) {
      const min = sumRadii(first, second) + MIN_NONBONDED_MARGIN;
      distances.push({ first, second, min, max: Infinity, weight });
    }
  }
  const walls: ForceField = { distances, volumes: [], torsions: [], fourthDimensionWeight: 0 };
  const gradient = new Float64Array(3 * elements.length);

  return {
    evaluate(symbols, positions, charge, output) {
      const result = potential.evaluate(symbols, positions, charge, output);
      result.energy += evaluateForceField(walls, elements.length, positions, gradient);
      addScaledArray(result.forces, gradient, -1);
      return result;
    },
  };
}
