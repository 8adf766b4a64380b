import { ELEMENT_SYMBOLS } from '@/src/chemistry/elements';

import { type Kernel, loadKernel } from './loadKernel';
import { type Potential, createPotentialResult } from './potential';

const ELEMENT_INDICES = new Map<string, number>(
  ELEMENT_SYMBOLS.map((symbol, index) => [symbol, index])
);

/** Returns the trained potential. Throws when the engine cannot compile WebAssembly SIMD. */
export function createNeuralPotential(kernel: Kernel = loadKernel()): Potential {
  const loadedElements: string[] = [];
  return {
    evaluate(elements, positions, charge, output = createPotentialResult(elements.length)) {
      assertInputLengths(kernel, elements, positions);
      writeElements(kernel, elements, loadedElements);
      kernel.positions.set(positions);
      output.energy = kernel.evaluate(elements.length, charge);
      copyPrefix(output.forces, kernel.forces);
      copyPrefix(output.partialCharges, kernel.partialCharges);
      return output;
    },
  };
}

function assertInputLengths(
  kernel: Kernel,
  elements: readonly string[],
  positions: Float64Array
): void {
  const atomCapacity = kernel.elementIndices.length;
  if (elements.length > atomCapacity) {
    throw new RangeError(`elements.length must be at most ${atomCapacity}, got ${elements.length}`);
  }
  if (positions.length !== 3 * elements.length) {
    throw new RangeError(
      `positions.length must be 3 * elements.length (${3 * elements.length}), got ${positions.length}`
    );
  }
}

/** Looks up only the symbols that differ from `loadedElements`, and updates that list. */
function writeElements(
  kernel: Kernel,
  elements: readonly string[],
  loadedElements: string[]
): void {
  for (let atomIndex = 0; atomIndex < elements.length; atomIndex++) {
    if (elements[atomIndex] === loadedElements[atomIndex]) {
      continue;
    }
    const elementIndex = ELEMENT_INDICES.get(elements[atomIndex]);
    if (elementIndex === undefined) {
      throw new RangeError(
        `elements[${atomIndex}] must be a supported symbol, got "${elements[atomIndex]}"`
      );
    }
    kernel.elementIndices[atomIndex] = elementIndex;
    loadedElements[atomIndex] = elements[atomIndex];
  }
}

/** Fills `target` from the start of `source`. `subarray` would allocate on every step. */
function copyPrefix(target: Float64Array, source: Float64Array): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = source[index];
  }
}
