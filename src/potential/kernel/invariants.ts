// The rotation-invariant inputs of the feature update:
//
//   invariant[0, c] = moment[0, 0, c]
//   invariant[l, c] = Σ_m tensor[l, m, c]², with tensor[l, m] = previous[l, m] + moment[l, m] · W[l]

import { SOURCE_COUNT } from './architecture';
import { atomCount } from './atoms';
import {
  LayerActivations,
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
  getComponentCount,
  getDegreeOffset,
} from './harmonics';
import { ZEROS, multiplyRows } from './matrixProduct';
import { VECTOR_BYTES, copyScaled } from './simd';
import { LayerWeights } from './weights';

export function computeInvariants(layer: LayerWeights, activations: LayerActivations): void {
  for (let degree = Degree.Dipole; degree <= Degree.Octupole; degree++) {
    for (let component = 0; component < getComponentCount(degree); component++) {
      multiplyRows(
        activations.tensors.components[degree][component],
        activations.moments.components[degree][component],
        layer.getMixing(degree).forward,
        activations.previousTensors.components[degree][component],
        0,
        atomCount
      );
    }
  }

  for (let atom = 0; atom < atomCount; atom++) {
    const atomInvariants = invariants.getAddress(atom);
    const tensors = activations.tensors.values.getAddress(atom);
    copyScaled(atomInvariants, activations.moments.values.getAddress(atom), 1, SOURCE_COUNT);
    sumSquares(atomInvariants, tensors, Degree.Dipole);
    sumSquares(atomInvariants, tensors, Degree.Quadrupole);
    sumSquares(atomInvariants, tensors, Degree.Octupole);
  }
}

/** Adds to `tensorGradients`, which holds those of the later layers, and sets `momentGradients`. */
export function backpropagateInvariants(layer: LayerWeights, activations: LayerActivations): void {
  momentGradients.values.clearRows(atomCount);
  for (let atom = 0; atom < atomCount; atom++) {
    const sumGradients = invariantGradients.getAddress(atom);
    const gradients = tensorGradients.values.getAddress(atom);
    const tensors = activations.tensors.values.getAddress(atom);
    copyScaled(momentGradients.values.getAddress(atom), sumGradients, 1, SOURCE_COUNT);
    backpropagateSquares(gradients, sumGradients, tensors, Degree.Dipole);
    backpropagateSquares(gradients, sumGradients, tensors, Degree.Quadrupole);
    backpropagateSquares(gradients, sumGradients, tensors, Degree.Octupole);
  }

  for (let degree = Degree.Dipole; degree <= Degree.Octupole; degree++) {
    for (let component = 0; component < getComponentCount(degree); component++) {
      multiplyRows(
        momentGradients.components[degree][component],
        tensorGradients.components[degree][component],
        layer.getMixing(degree).backward,
        ZEROS,
        0,
        atomCount
      );
    }
  }
}

function sumSquares(sums: usize, tensors: usize, degree: Degree): void {
  for (let offset = 0; offset < getChannelBytes(degree); offset += VECTOR_BYTES) {
    const sum = contractComponents(tensors + offset, tensors + offset, degree);
    v128.store(sums + offset + getDegreeOffset(degree), sum);
  }
}

function backpropagateSquares(
  gradients: usize,
  sumGradients: usize,
  tensors: usize,
  degree: Degree
): void {
  for (let offset = 0; offset < getChannelBytes(degree); offset += VECTOR_BYTES) {
    const sumGradient = v128.load(sumGradients + offset + getDegreeOffset(degree));
    addComponents(
      gradients + offset,
      tensors + offset,
      f32x4.add(sumGradient, sumGradient),
      degree
    );
  }
}
