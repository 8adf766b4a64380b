import { ELEMENTS, isElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';
import { createPotentialResult, type Potential } from '@/src/potential/potential';

const WELL_DEPTH_EV = 1;
/** In 1/Å. */
const MORSE_DECAY = 2.5;
const REPULSION_EV = 100;
/** In 1/Å. */
const REPULSION_DECAY = 15;

export interface FakePotential extends Potential {
  /** While true, the energy and the forces are NaN. */
  returnsNaN: boolean;
}

/** A stand-in for tests: a Morse well at the sum of the covalent radii, plus core repulsion. */
export function createFakePotential({ returnsNaN = false } = {}): FakePotential {
  return {
    returnsNaN,

    evaluate(elements, positions, charge, output = createPotentialResult(elements.length)) {
      const radii = elements.map(getCovalentRadius);
      const initialValue = this.returnsNaN ? NaN : 0;
      output.energy = initialValue;
      output.forces.fill(initialValue);
      output.partialCharges.fill(charge / elements.length);
      for (let first = 0; first < elements.length; first++) {
        for (let second = 0; second < first; second++) {
          const bondLength = radii[first] + radii[second];
          output.energy += addPairForce(positions, first, second, bondLength, output.forces);
        }
      }
      return output;
    },
  };
}

function getCovalentRadius(element: string): number {
  if (!isElementSymbol(element)) {
    throw new RangeError(`element must be a supported symbol, got "${element}"`);
  }
  return ELEMENTS[element].covalentRadius;
}

/** Returns the pair's energy, E = D·(m² − 2m) + A·exp(−b·r) with m = exp(−a·(r − r₀)). */
function addPairForce(
  positions: Float64Array,
  first: number,
  second: number,
  bondLength: number,
  forces: Float64Array
): number {
  const distance = computeDistance(positions, first, second);
  const morse = Math.exp(-MORSE_DECAY * (distance - bondLength));
  const repulsionEv = REPULSION_EV * Math.exp(-REPULSION_DECAY * distance);
  const tension =
    2 * WELL_DEPTH_EV * MORSE_DECAY * morse * (1 - morse) - REPULSION_DECAY * repulsionEv;
  for (let axis = 0; axis < 3; axis++) {
    const direction = (positions[3 * second + axis] - positions[3 * first + axis]) / distance;
    forces[3 * first + axis] += tension * direction;
    forces[3 * second + axis] -= tension * direction;
  }
  return WELL_DEPTH_EV * morse * (morse - 2) + repulsionEv;
}
