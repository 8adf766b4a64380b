// hidden = a(invariants · invariantInput[element] + features · featureInput[element] + bias[element])
// features += hidden · output[element]

import { applyActivation, backpropagateActivation } from './activation';
import { MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT } from './architecture';
import { atomCount, elementStarts, elements } from './atoms';
import {
  LayerActivations,
  featureGradients,
  features,
  invariantGradients,
  invariants,
} from './buffers';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { LayerWeights } from './weights';

const hidden = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);
const hiddenGradients = Matrix.allocate(MAX_ATOM_COUNT, UPDATE_HIDDEN_COUNT);

export function updateFeatures(layer: LayerWeights, activations: LayerActivations): void {
  for (let start = 0, end = 0; start < atomCount; start = end) {
    const element = elements[start];
    end = elementStarts[element + 1];
    const biases = layer.hiddenBiases[element];
    multiplyRows(hidden, invariants, layer.invariantInput[element].forward, biases, start, end);
    if (!layer.isFirst) {
      multiplyRows(hidden, features, layer.featureInput[element].forward, hidden, start, end);
    }
    applyActivation(hidden, activations.activationSlopes, start, end);
    multiplyRows(features, hidden, layer.output[element].forward, features, start, end);
  }
}

/** Sets `invariantGradients` and adds to `featureGradients`. */
export function backpropagateUpdate(layer: LayerWeights, activations: LayerActivations): void {
  for (let start = 0, end = 0; start < atomCount; start = end) {
    const element = elements[start];
    end = elementStarts[element + 1];
    const output = layer.output[element].backward;
    multiplyRows(hiddenGradients, featureGradients, output, ZEROS, start, end);
    backpropagateActivation(hiddenGradients, activations.activationSlopes, start, end);
    const invariantInput = layer.invariantInput[element].backward;
    multiplyRows(invariantGradients, hiddenGradients, invariantInput, ZEROS, start, end);
    if (!layer.isFirst) {
      const featureInput = layer.featureInput[element].backward;
      multiplyRows(featureGradients, hiddenGradients, featureInput, featureGradients, start, end);
    }
  }
}
