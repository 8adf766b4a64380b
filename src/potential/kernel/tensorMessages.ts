// moment[i, l, m, c] += Σ_j g[l, c](r_ij) · tensor[j, l, m, c], for l from 1
//
// The tensors are those of the previous layer. They tell an atom how its neighbours' bonds are
// oriented.

import { LayerActivations, momentGradients, tensorGradients } from './buffers';
import { computeFilter, computeFilterSlope } from './filters';
import { Degree, addComponents, contractComponents, getChannelBytes } from './harmonics';
import { Matrix } from './matrix';
import { Pair } from './pair';
import { nearPairs } from './pairList';
import { VECTOR_BYTES } from './simd';
import { LayerWeights } from './weights';

export function addTensorMessages(layer: LayerWeights, activations: LayerActivations): void {
  const moments = activations.moments.values;
  const tensors = activations.previousTensors.values;
  for (let index = 0; index < nearPairs.count; index++) {
    const pair = nearPairs.getPair(index);
    const spline = layer.tensorSplines.getAddress(pair.splineRow);
    const firstMoments = moments.getAddress(pair.first);
    const secondMoments = moments.getAddress(pair.second);
    const firstTensors = tensors.getAddress(pair.first);
    const secondTensors = tensors.getAddress(pair.second);
    let offset = 0;
    do {
      let filter = computeFilter(pair, spline + offset, Degree.Dipole);
      addComponents(firstMoments + offset, secondTensors + offset, filter, Degree.Dipole);
      addComponents(secondMoments + offset, firstTensors + offset, filter, Degree.Dipole);
      if (offset < getChannelBytes(Degree.Quadrupole)) {
        filter = computeFilter(pair, spline + offset, Degree.Quadrupole);
        addComponents(firstMoments + offset, secondTensors + offset, filter, Degree.Quadrupole);
        addComponents(secondMoments + offset, firstTensors + offset, filter, Degree.Quadrupole);
      }
      if (offset < getChannelBytes(Degree.Octupole)) {
        filter = computeFilter(pair, spline + offset, Degree.Octupole);
        addComponents(firstMoments + offset, secondTensors + offset, filter, Degree.Octupole);
        addComponents(secondMoments + offset, firstTensors + offset, filter, Degree.Octupole);
      }
      offset += VECTOR_BYTES;
    } while (offset < getChannelBytes(Degree.Dipole));
  }
}

/** Adds to `tensorGradients` and to each pair's gradients. */
export function backpropagateTensorMessages(
  layer: LayerWeights,
  activations: LayerActivations
): void {
  const tensors = activations.previousTensors.values;
  for (let index = 0; index < nearPairs.count; index++) {
    const pair = nearPairs.getPair(index);
    const spline = layer.tensorSplines.getAddress(pair.splineRow);
    backpropagateDegree(pair, spline, tensors, Degree.Dipole);
    backpropagateDegree(pair, spline, tensors, Degree.Quadrupole);
    backpropagateDegree(pair, spline, tensors, Degree.Octupole);
  }
}

function backpropagateDegree(pair: Pair, spline: usize, tensors: Matrix, degree: Degree): void {
  const firstTensors = tensors.getAddress(pair.first);
  const secondTensors = tensors.getAddress(pair.second);
  const firstMomentGradients = momentGradients.values.getAddress(pair.first);
  const secondMomentGradients = momentGradients.values.getAddress(pair.second);
  const firstTensorGradients = tensorGradients.values.getAddress(pair.first);
  const secondTensorGradients = tensorGradients.values.getAddress(pair.second);
  let offset = 0;
  do {
    const filter = computeFilter(pair, spline + offset, degree);
    const slope = computeFilterSlope(pair, spline + offset, degree);
    const filterGradient = f32x4.add(
      contractComponents(firstMomentGradients + offset, secondTensors + offset, degree),
      contractComponents(secondMomentGradients + offset, firstTensors + offset, degree)
    );
    pair.addFilterGradient(filterGradient, slope);
    addComponents(secondTensorGradients + offset, firstMomentGradients + offset, filter, degree);
    addComponents(firstTensorGradients + offset, secondMomentGradients + offset, filter, degree);
    offset += VECTOR_BYTES;
  } while (offset < getChannelBytes(degree));
}
