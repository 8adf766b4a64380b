// hidden = a(features · readoutHidden + bias[element])
// E = Σ_i hidden[i] · energyHead[element] − freeAtomEnergy[element]
// electronegativity[i] = hidden[i] · electronegativityHead[element]

import { applyActivation, backpropagateActivation } from './activation';
import { MAX_ATOM_COUNT, READOUT_HIDDEN_COUNT } from './architecture';
import { atomCount, elementStarts, elements } from './atoms';
import {
  electronegativities,
  electronegativityGradients,
  featureGradients,
  features,
} from './buffers';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { addScaled, computeDotProduct, copyScaled } from './simd';
import { Weights } from './weights';

const hidden = Matrix.allocate(MAX_ATOM_COUNT, READOUT_HIDDEN_COUNT);
const hiddenGradients = Matrix.allocate(MAX_ATOM_COUNT, READOUT_HIDDEN_COUNT);
const activationSlopes = Matrix.allocate(MAX_ATOM_COUNT, READOUT_HIDDEN_COUNT);

/** Sets `electronegativities` and returns the network's energy in eV. */
export function computeReadout(weights: Weights): f64 {
  for (let start = 0, end = 0; start < atomCount; start = end) {
    end = elementStarts[elements[start] + 1];
    const biases = weights.readoutBiases[elements[start]];
    multiplyRows(hidden, features, weights.readoutHidden.forward, biases, start, end);
  }
  applyActivation(hidden, activationSlopes, 0, atomCount);

  let energy: f64 = 0;
  for (let atom = 0; atom < atomCount; atom++) {
    energy +=
      applyHead(weights.energyHead, atom) - weights.freeAtomEnergies.getValue(elements[atom]);
    electronegativities.setValue(atom, applyHead(weights.electronegativityHead, atom));
  }
  return energy;
}

function applyHead(head: Matrix, atom: i32): f32 {
  const headWeights = head.getAddress(elements[atom]);
  return computeDotProduct(hidden.getAddress(atom), headWeights, READOUT_HIDDEN_COUNT);
}

/** Sets `featureGradients`. */
export function backpropagateReadout(weights: Weights): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const gradients = hiddenGradients.getAddress(atom);
    const electronegativityHead = weights.electronegativityHead.getAddress(elements[atom]);
    const electronegativityGradient = electronegativityGradients.getValue(atom);
    copyScaled(gradients, weights.energyHead.getAddress(elements[atom]), 1, READOUT_HIDDEN_COUNT);
    addScaled(gradients, electronegativityHead, electronegativityGradient, READOUT_HIDDEN_COUNT);
  }
  backpropagateActivation(hiddenGradients, activationSlopes, 0, atomCount);
  const hiddenWeights = weights.readoutHidden.backward;
  multiplyRows(featureGradients, hiddenGradients, hiddenWeights, ZEROS, 0, atomCount);
}
