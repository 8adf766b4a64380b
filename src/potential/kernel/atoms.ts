// The atoms under evaluation, sorted by element so that each element's weights apply to one block
// of rows.

import { ELEMENT_COUNT, MAX_ATOM_COUNT } from './architecture';
import { Matrix } from './matrix';
import { LANE_COUNT, accumulateVector } from './simd';

export let atomCount = 0;
export const elements = new StaticArray<i32>(MAX_ATOM_COUNT);
/** The caller's index of each sorted atom. */
export const inputIndices = new StaticArray<i32>(MAX_ATOM_COUNT);
/** The atoms of `element` are [elementStarts[element], elementStarts[element + 1]). */
export const elementStarts = new StaticArray<i32>(ELEMENT_COUNT + 1);
/** Float64, so that a bond keeps its precision far from the origin. */
export const positions = new StaticArray<f64>(3 * MAX_ATOM_COUNT);
/** One vector (x, y, z, unused) per atom, in eV/Å. */
export const forces = Matrix.allocate(MAX_ATOM_COUNT, LANE_COUNT);

export function sortAtoms(
  inputElements: StaticArray<i32>,
  inputPositions: StaticArray<f64>,
  inputCount: i32
): void {
  atomCount = 0;
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    for (let inputIndex = 0; inputIndex < inputCount; inputIndex++) {
      if (inputElements[inputIndex] === element) {
        elements[atomCount] = element;
        inputIndices[atomCount] = inputIndex;
        atomCount++;
      }
    }
    elementStarts[element + 1] = atomCount;
  }

  for (let atom = 0; atom < atomCount; atom++) {
    for (let axis = 0; axis < 3; axis++) {
      positions[3 * atom + axis] = inputPositions[3 * inputIndices[atom] + axis];
    }
  }
  forces.clearRows(atomCount);
}

export function addForce(atom: i32, force: v128): void {
  accumulateVector(forces.getAddress(atom), force);
}
