// features += a([features, invariants] · hidden[element] + bias[element]) · output[element]

import {
  ELEMENT_COUNT,
  FEATURE_COUNT,
  MAX_ATOM_COUNT,
  UPDATE_HIDDEN_COUNT,
  UPDATE_INPUT_COUNT,
} from './architecture';
import { applyActivation, backpropagateActivation } from './activation';
import { atomCount, elementStarts } from './atoms';
import { LayerActivations, featureGradients, features } from './buffers';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { copyScaled } from './simd';
import { LayerWeights } from './weights';

const hidden = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);
const hiddenGradients = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);

export function updateFeatures(layer: LayerWeights, activations: LayerActivations): void {
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    const weights = layer.hidden[element].forward;
    multiplyElementRows(hidden, features, weights, layer.hiddenBiases[element], element);
  }
  applyActivation(hidden, activations.activationSlopes);
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    multiplyElementRows(features, hidden, layer.output[element].forward, features, element);
  }
}

export function backpropagateUpdate(layer: LayerWeights, activations: LayerActivations): void {
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    const weights = layer.output[element].backward;
    multiplyElementRows(hiddenGradients, featureGradients, weights, ZEROS, element);
  }
  backpropagateActivation(hiddenGradients, activations.activationSlopes);

  // The features keep their gradient through the residual connection. The invariants have none.
  for (let atom = 0; atom < atomCount; atom++) {
    const invariantGradients = featureGradients.getAddress(atom, FEATURE_COUNT);
    copyScaled(invariantGradients, ZEROS.address, 1, UPDATE_INPUT_COUNT - FEATURE_COUNT);
  }
  for (let element = 0; element < ELEMENT_COUNT; element++) {
    const weights = layer.hidden[element].backward;
    multiplyElementRows(featureGradients, hiddenGradients, weights, featureGradients, element);
  }
}

/** Sets output = input · weights + addend in the rows of the atoms of `element`. */
export function multiplyElementRows(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  element: i32
): void {
  multiplyRows(output, input, weights, addend, elementStarts[element], elementStarts[element + 1]);
}
