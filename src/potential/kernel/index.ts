// The exports of the WebAssembly module. This directory is AssemblyScript: scripts/build-kernel.ts
// compiles it. The hottest loops are do-while loops, since V8 hoists invariant values only from those.

import { MAX_ATOM_COUNT } from './architecture';
import { forces, inputIndices, sortAtoms } from './atoms';
import { partialCharges } from './buffers';
import { computeEnergy, computeForces } from './model';
import { Weights } from './weights';
import { ArrayGroup } from './weightsFile';

export { MAX_ATOM_COUNT };

// The host sees each of these arrays as the address of its first element.
export const inputElements = new StaticArray<i32>(MAX_ATOM_COUNT);
export const inputPositions = new StaticArray<f64>(3 * MAX_ATOM_COUNT);
export const outputForces = new StaticArray<f64>(3 * MAX_ATOM_COUNT);
export const outputCharges = new StaticArray<f64>(MAX_ATOM_COUNT);

let weights: Weights | null = null;

export function allocateBytes(byteCount: i32): usize {
  return heap.alloc(byteCount);
}

/** `address` holds the data of the weights file, without its header. */
export function loadWeights(address: usize): void {
  weights = new Weights(new ArrayGroup(address, ''));
}

/** Reads the input arrays, fills the output arrays and returns the energy in eV. */
export function evaluate(atomCount: i32, totalCharge: f32): f64 {
  sortAtoms(inputElements, inputPositions, atomCount);
  const energy = computeEnergy(weights!, totalCharge);
  computeForces(weights!);

  for (let atom = 0; atom < atomCount; atom++) {
    const inputIndex = inputIndices[atom];
    outputCharges[inputIndex] = partialCharges.getValue(atom);
    for (let axis = 0; axis < 3; axis++) {
      outputForces[3 * inputIndex + axis] = forces.getValue(atom, axis);
    }
  }
  return energy;
}
