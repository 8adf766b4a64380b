// The rotation-invariant inputs of the feature update:
//
//   invariant[0, c] = moment[0, 0, c]
//   invariant[l, c] = Σ_m tensor[l, m, c]², with tensor[l, m] = previous[l, m] + moment[l, m] · W[l]

import { CHANNEL_COUNT, COMPONENT_COUNT, DEGREE_COUNT, FEATURE_COUNT } from './architecture';
import { atomCount } from './atoms';
import {
  LayerActivations,
  featureGradients,
  features,
  momentGradients,
  tensorGradients,
} from './buffers';
import { CHANNEL_BYTES, Component } from './harmonics';
import { ZEROS, multiplyRows } from './matrixProduct';
import { VECTOR_BYTES, accumulateProduct, copyScaled, multiplyAdd } from './simd';
import { LayerWeights, Linear } from './weights';

function getMixing(layer: LayerWeights, component: i32): Linear {
  return component < Component.Xy ? layer.dipoleMixing : layer.quadrupoleMixing;
}

export function computeInvariants(layer: LayerWeights, activations: LayerActivations): void {
  for (let component = Component.X; component < COMPONENT_COUNT; component++) {
    multiplyRows(
      activations.tensors.components[component],
      activations.moments.components[component],
      getMixing(layer, component).forward,
      activations.previousTensors.components[component],
      0,
      atomCount
    );
  }

  for (let atom = 0; atom < atomCount; atom++) {
    const invariants = features.getAddress(atom, FEATURE_COUNT);
    copyScaled(invariants, activations.moments.values.getAddress(atom), 1, CHANNEL_COUNT);
    for (let degree = 1; degree < DEGREE_COUNT; degree++) {
      const tensor = activations.tensors.values.getAddress(atom, degree * degree * CHANNEL_COUNT);
      sumSquares(invariants + degree * CHANNEL_BYTES, tensor, 2 * degree + 1);
    }
  }
}

/** Adds to `tensorGradients`, which holds those of the later layers, and sets `momentGradients`. */
export function backpropagateInvariants(layer: LayerWeights, activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const invariantGradients = featureGradients.getAddress(atom, FEATURE_COUNT);
    copyScaled(momentGradients.values.getAddress(atom), invariantGradients, 1, CHANNEL_COUNT);
    for (let degree = 1; degree < DEGREE_COUNT; degree++) {
      const firstColumn = degree * degree * CHANNEL_COUNT;
      backpropagateSquares(
        tensorGradients.values.getAddress(atom, firstColumn),
        invariantGradients + degree * CHANNEL_BYTES,
        activations.tensors.values.getAddress(atom, firstColumn),
        2 * degree + 1
      );
    }
  }

  for (let component = Component.X; component < COMPONENT_COUNT; component++) {
    multiplyRows(
      momentGradients.components[component],
      tensorGradients.components[component],
      getMixing(layer, component).backward,
      ZEROS,
      0,
      atomCount
    );
  }
}

function sumSquares(sums: usize, tensor: usize, componentCount: i32): void {
  const tensorBytes = componentCount * CHANNEL_BYTES;
  for (let channelOffset = 0; channelOffset < CHANNEL_BYTES; channelOffset += VECTOR_BYTES) {
    let sum = f32x4.splat(0);
    for (let offset = channelOffset; offset < tensorBytes; offset += CHANNEL_BYTES) {
      const value = v128.load(tensor + offset);
      sum = multiplyAdd(value, value, sum);
    }
    v128.store(sums + channelOffset, sum);
  }
}

function backpropagateSquares(
  gradients: usize,
  sumGradients: usize,
  tensor: usize,
  componentCount: i32
): void {
  const tensorBytes = componentCount * CHANNEL_BYTES;
  for (let channelOffset = 0; channelOffset < CHANNEL_BYTES; channelOffset += VECTOR_BYTES) {
    const sumGradient = v128.load(sumGradients + channelOffset);
    const factor = f32x4.add(sumGradient, sumGradient);
    for (let offset = channelOffset; offset < tensorBytes; offset += CHANNEL_BYTES) {
      accumulateProduct(gradients + offset, factor, v128.load(tensor + offset));
    }
  }
}
