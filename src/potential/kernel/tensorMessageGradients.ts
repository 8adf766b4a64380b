// The backward pass of the tensors' messages. With G = ∂E/∂moment, that from j to i contributes
//
//   ∂E/∂tensor[j, l, m, c] = g[l, c] G[i, l, m, c]
//   ∂E/∂s                  = Σ_l,m,c g′[l, c] G[i, l, m, c] tensor[j, l, m, c]

import { SPLINE_INTERVAL_COUNT } from './architecture';
import { COMPONENT_ROW_BYTES, LayerActivations, momentGradients, tensorGradients } from './buffers';
import { computeFilter, computeFilterSlope, getSpline } from './filters';
import { Degree, getComponentCount, getComponentOffset, getVectorCount } from './harmonics';
import { Pair } from './pair';
import { nearPairs } from './pairList';
import { VECTOR_BYTES, accumulateProduct, multiplyAdd, sumLanes } from './simd';
import { LayerWeights } from './weights';

/** Its lanes sum to the current pair's ∂E/∂s. */
const POSITION_SUM = memory.data(VECTOR_BYTES, VECTOR_BYTES);

/** Adds to `tensorGradients` and to each pair's gradients. */
export function backpropagateTensorMessages(
  layer: LayerWeights,
  activations: LayerActivations
): void {
  const gradients = momentGradients.address;
  const splines = layer.tensorSplines.address;
  const tensorShift = activations.previousTensors.address - gradients;
  const outputShift = tensorGradients.address - gradients;
  for (let pair = nearPairs.start; pair !== nearPairs.end; pair = nearPairs.getNext(pair)) {
    const first = gradients + pair.first * COMPONENT_ROW_BYTES;
    const second = gradients + pair.second * COMPONENT_ROW_BYTES;
    const interval = splines + pair.intervalOffset;
    v128.store(POSITION_SUM, f32x4.splat(0));
    backpropagateDegree(pair, first, second, interval, tensorShift, outputShift, Degree.Dipole);
    backpropagateDegree(pair, first, second, interval, tensorShift, outputShift, Degree.Quadrupole);
    backpropagateDegree(pair, first, second, interval, tensorShift, outputShift, Degree.Octupole);
    const positionSlope = pair.inverseCutoff * f32(SPLINE_INTERVAL_COUNT);
    pair.distanceGradient += sumLanes(v128.load(POSITION_SUM)) * positionSlope;
  }
}

// Below, `first` and `second` address the atoms' G. Adding `tensorShift` gives their tensors, and
// adding `outputShift` gives the tensors' gradients. `index` selects four channels.

function backpropagateDegree(
  pair: Pair,
  first: usize,
  second: usize,
  interval: usize,
  tensorShift: usize,
  outputShift: usize,
  degree: Degree
): void {
  backpropagateChannels(pair, first, second, interval, tensorShift, outputShift, degree, 0);
  backpropagateChannels(pair, first, second, interval, tensorShift, outputShift, degree, 1);
  backpropagateChannels(pair, first, second, interval, tensorShift, outputShift, degree, 2);
  backpropagateChannels(pair, first, second, interval, tensorShift, outputShift, degree, 3);
}

function backpropagateChannels(
  pair: Pair,
  first: usize,
  second: usize,
  interval: usize,
  tensorShift: usize,
  outputShift: usize,
  degree: Degree,
  index: i32
): void {
  if (index >= getVectorCount(degree)) {
    return;
  }
  const g = computeFilter(pair, getSpline(interval, degree, index));
  const slope = computeFilterSlope(pair, getSpline(interval, degree, index));
  let sum = backpropagateMessage(
    first,
    second + tensorShift,
    second + outputShift,
    g,
    degree,
    index
  );
  accumulateProduct(POSITION_SUM, slope, sum);
  sum = backpropagateMessage(second, first + tensorShift, first + outputShift, g, degree, index);
  accumulateProduct(POSITION_SUM, slope, sum);
}

/** Adds g · `gradients` to `outputs`, and returns Σ_m gradients[m] · tensors[m]. */
function backpropagateMessage(
  gradients: usize,
  tensors: usize,
  outputs: usize,
  g: v128,
  degree: Degree,
  index: i32
): v128 {
  let sum = f32x4.splat(0);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 0);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 1);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 2);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 3);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 4);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 5);
  sum = backpropagateComponent(sum, gradients, tensors, outputs, g, degree, index, 6);
  return sum;
}

function backpropagateComponent(
  sum: v128,
  gradients: usize,
  tensors: usize,
  outputs: usize,
  g: v128,
  degree: Degree,
  index: i32,
  component: i32
): v128 {
  if (component >= getComponentCount(degree)) {
    return sum;
  }
  const offset = getComponentOffset(degree, component) + index * VECTOR_BYTES;
  const gradient = v128.load(gradients + offset);
  accumulateProduct(outputs + offset, g, gradient);
  const tensor = v128.load(tensors + offset);
  return component === 0 ? f32x4.mul(gradient, tensor) : multiplyAdd(gradient, tensor, sum);
}
