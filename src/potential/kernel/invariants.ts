// The rotation-invariant inputs of the feature update, from the normalised moments:
//
//   invariant[0, c] = moment[0, 0, c]
//   invariant[l, c] = Σ_m tensor[l, m, c]², with tensor[l, m] = previous[l, m] + moment[l, m] · W[l]

import { SOURCE_COUNT } from './architecture';
import { atomCount } from './atoms';
import {
  COMPONENT_ROW_BYTES,
  LayerActivations,
  PADDING_OFFSET,
  invariantGradients,
  invariants,
  momentGradients,
  tensorGradients,
} from './buffers';
import {
  Degree,
  addComponents,
  contractComponents,
  getChannelBytes,
  getChannelCount,
  getComponentCount,
  getComponentOffset,
  getDegreeOffset,
  getVectorCount,
} from './harmonics';
import { Matrix } from './matrix';
import { ZEROS } from './matrixProduct';
import { multiplyTile } from './matrixTile';
import { backpropagateNormalization, normalizeMoments } from './normalization';
import { FLOAT_BYTES, VECTOR_BYTES, clearValues, copyScaled } from './simd';
import { LayerWeights } from './weights';

export function computeInvariants(layer: LayerWeights, activations: LayerActivations): void {
  normalizeMoments(activations);
  for (let atom = 0; atom < atomCount; atom++) {
    copyScaled(invariants.getAddress(atom), activations.moments.getAddress(atom), 1, SOURCE_COUNT);
    computeDegree(layer, activations, atom, Degree.Dipole);
    computeDegree(layer, activations, atom, Degree.Quadrupole);
    computeDegree(layer, activations, atom, Degree.Octupole);
  }
}

/** Adds to `tensorGradients`, which holds those of the later layers, and sets `momentGradients`. */
export function backpropagateInvariants(layer: LayerWeights, activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const gradients = momentGradients.getAddress(atom);
    clearValues(gradients + PADDING_OFFSET, (COMPONENT_ROW_BYTES - PADDING_OFFSET) / FLOAT_BYTES);
    copyScaled(gradients, invariantGradients.getAddress(atom), 1, SOURCE_COUNT);
    backpropagateDegree(layer, activations, atom, Degree.Dipole);
    backpropagateDegree(layer, activations, atom, Degree.Quadrupole);
    backpropagateDegree(layer, activations, atom, Degree.Octupole);
  }
  backpropagateNormalization(activations);
}

function computeDegree(
  layer: LayerWeights,
  activations: LayerActivations,
  atom: i32,
  degree: Degree
): void {
  const tensors = activations.tensors.getAddress(atom);
  const moments = activations.moments.getAddress(atom);
  const previous = activations.previousTensors.getAddress(atom);
  mixChannels(tensors, moments, layer.getMixing(degree).forward, previous, degree);

  const sums = invariants.getAddress(atom) + getDegreeOffset(degree);
  let offset = 0;
  do {
    v128.store(sums + offset, contractComponents(tensors + offset, tensors + offset, degree));
    offset += VECTOR_BYTES;
  } while (offset < getChannelBytes(degree));
}

function backpropagateDegree(
  layer: LayerWeights,
  activations: LayerActivations,
  atom: i32,
  degree: Degree
): void {
  const tensors = activations.tensors.getAddress(atom);
  const gradients = tensorGradients.getAddress(atom);
  const sumGradients = invariantGradients.getAddress(atom) + getDegreeOffset(degree);
  let offset = 0;
  do {
    const sumGradient = v128.load(sumGradients + offset);
    const factors = f32x4.add(sumGradient, sumGradient);
    addComponents(gradients + offset, tensors + offset, factors, degree);
    offset += VECTOR_BYTES;
  } while (offset < getChannelBytes(degree));

  const weights = layer.getMixing(degree).backward;
  mixChannels(momentGradients.getAddress(atom), gradients, weights, ZEROS.address, degree);
}

/** output[l, m] = input[l, m] · weights + addend[l, m], in one atom's rows. */
function mixChannels(
  output: usize,
  input: usize,
  weights: Matrix,
  addend: usize,
  degree: Degree
): void {
  const offset = getComponentOffset(degree, 0);
  const stride = getChannelBytes(degree);
  multiplyTile(
    output + offset,
    stride,
    input + offset,
    stride,
    weights.address,
    stride,
    addend + offset,
    stride,
    getChannelCount(degree),
    getComponentCount(degree),
    getVectorCount(degree)
  );
}
