// The order of the stages. Each backward stage is the derivative of the forward stage of that name.

import { FEATURE_COUNT, LAYER_COUNT } from './architecture';
import { loadAtomBlocks } from './atomBlocks';
import { atomCount, elements } from './atoms';
import { LayerActivations, features, tensorGradients } from './buffers';
import { applyChargeStage, backpropagateChargeStage } from './chargeStage';
import { backpropagateUpdate, updateFeatures } from './featureUpdate';
import { backpropagateInvariants, computeInvariants } from './invariants';
import { computeLongRange } from './longRange';
import { ZEROS } from './matrixProduct';
import { backpropagateMoments } from './messageGradients';
import { computeMoments } from './messages';
import { findPairs } from './neighborList';
import { applyPairForces } from './pairGeometry';
import { backpropagateReadout, computeReadout } from './readout';
import { computeRepulsion } from './repulsion';
import { copyScaled } from './simd';
import { backpropagateTensorMessages } from './tensorMessageGradients';
import { Weights } from './weights';

const layerActivations = [new LayerActivations(ZEROS)];
for (let layerIndex = 1; layerIndex < LAYER_COUNT; layerIndex++) {
  layerActivations.push(new LayerActivations(layerActivations[layerIndex - 1].tensors));
}

/** Returns the energy in eV of the sorted atoms, and sets their partial charges. */
export function computeEnergy(weights: Weights, totalCharge: f32): f64 {
  loadAtomBlocks(weights);
  findPairs(weights);
  let energy = computeRepulsion(weights);

  for (let atom = 0; atom < atomCount; atom++) {
    const embedding = weights.embedding.getAddress(elements[atom]);
    copyScaled(features.getAddress(atom), embedding, 1, FEATURE_COUNT);
  }
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    const layer = weights.layers[layerIndex];
    const activations = layerActivations[layerIndex];
    computeMoments(layer, activations);
    computeInvariants(layer, activations);
    updateFeatures(layer, activations);
    if (layer.isFar) {
      energy += applyChargeStage(weights.charge, activations.tensors, totalCharge);
    }
  }

  energy += computeReadout(weights.readout);
  return energy + computeLongRange();
}

/** Completes the forces of the preceding `computeEnergy` call. */
export function computeForces(weights: Weights): void {
  backpropagateReadout(weights.readout);

  tensorGradients.clearRows(atomCount);
  for (let layerIndex = LAYER_COUNT - 1; layerIndex >= 0; layerIndex--) {
    const layer = weights.layers[layerIndex];
    const activations = layerActivations[layerIndex];
    if (layer.isFar) {
      backpropagateChargeStage(weights.charge, activations.tensors);
    }
    backpropagateUpdate(layer, activations);
    backpropagateInvariants(layer, activations);
    if (!layer.isFirst) {
      backpropagateTensorMessages(layer, activations);
    }
    backpropagateMoments(layer, activations);
  }
  applyPairForces();
}
