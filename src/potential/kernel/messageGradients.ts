// The backward pass of the sources' messages. With G = ∂E/∂moment and
// P[i, l, c] = Σ_m G[i, l, m, c] Y[l, m], the message from j to i contributes
//
//   ∂E/∂source[j, c] = Σ_l f[l, c] P[i, l, c]
//   ∂E/∂s            = Σ_l,c f′[l, c] P[i, l, c] source[j, c]
//   ∂E/∂Y[l, m]      = Σ_c f[l, c] G[i, l, m, c] source[j, c]

import { atomCount } from './atoms';
import {
  COMPONENT_ROW_BYTES,
  LayerActivations,
  SOURCE_OFFSET,
  featureGradients,
  momentGradients,
  sourceGradients,
} from './buffers';
import { computeFilter, computeFilterSlope, getSpline } from './filters';
import {
  Degree,
  getComponentCount,
  getVectorCount,
  loadComponent,
  multiplyAddReversed,
} from './harmonics';
import { multiplyRows } from './matrixProduct';
import { POSITION_GRADIENT_INDEX, Pair, getHarmonicIndex } from './pair';
import { PairList, farPairs, nearPairs } from './pairList';
import {
  LANE_COUNT,
  VECTOR_BYTES,
  accumulateProduct,
  loadVector,
  multiplyAdd,
  storeVector,
  sumLanesOfEach,
} from './simd';
import { LayerWeights } from './weights';

/** For each gradient of the current pair, a vector whose lanes sum to it. */
const SUMS = memory.data(4 * LANE_COUNT * VECTOR_BYTES, VECTOR_BYTES);

export function backpropagateMoments(layer: LayerWeights, activations: LayerActivations): void {
  // The first layer's sources are constants.
  if (layer.isFirst) {
    backpropagateAlongPairs(layer, activations, nearPairs, Degree.Octupole, true);
    return;
  }
  backpropagateAlongPairs(layer, activations, nearPairs, Degree.Octupole, false);
  if (layer.isFar) {
    backpropagateAlongPairs(layer, activations, farPairs, Degree.Dipole, false);
  }
  const weights = layer.source.backward;
  multiplyRows(featureGradients, sourceGradients, weights, featureGradients, 0, atomCount);
}

function backpropagateAlongPairs(
  layer: LayerWeights,
  activations: LayerActivations,
  pairs: PairList,
  highestDegree: Degree,
  isFirstLayer: bool
): void {
  const gradients = momentGradients.address;
  const splines = layer.filterSplines.address;
  const sourceShift = activations.sources.address - gradients;
  for (let pair = pairs.start; pair !== pairs.end; pair = pairs.getNext(pair)) {
    const first = gradients + pair.first * COMPONENT_ROW_BYTES;
    const second = gradients + pair.second * COMPONENT_ROW_BYTES;
    const interval = splines + pair.intervalOffset;
    storeVector(SUMS, POSITION_GRADIENT_INDEX, f32x4.splat(0));
    backpropagateDegree(pair, first, second, interval, sourceShift, isFirstLayer, Degree.Scalar);
    if (highestDegree > Degree.Dipole) {
      backpropagateDegree(
        pair,
        first,
        second,
        interval,
        sourceShift,
        isFirstLayer,
        Degree.Quadrupole
      );
      backpropagateDegree(
        pair,
        first,
        second,
        interval,
        sourceShift,
        isFirstLayer,
        Degree.Octupole
      );
      reduceSums(pair, 1);
      reduceSums(pair, 2);
      reduceSums(pair, 3);
    }
    backpropagateDegree(pair, first, second, interval, sourceShift, isFirstLayer, Degree.Dipole);
    reduceSums(pair, 0);
  }
}

/** Adds four of SUMS to one vector of the pair's gradients. */
function reduceSums(pair: Pair, vectorIndex: i32): void {
  const sums = SUMS + vectorIndex * LANE_COUNT * VECTOR_BYTES;
  const gradients = sumLanesOfEach(
    loadVector(sums, 0),
    loadVector(sums, 1),
    loadVector(sums, 2),
    loadVector(sums, 3)
  );
  pair.addGradients(vectorIndex, gradients);
}

// Below, `first` and `second` address the atoms' G, and adding `sourceShift` gives their sources.
// `index` selects four channels.

function backpropagateDegree(
  pair: Pair,
  first: usize,
  second: usize,
  interval: usize,
  sourceShift: usize,
  isFirstLayer: bool,
  degree: Degree
): void {
  backpropagateChannels(pair, first, second, interval, sourceShift, isFirstLayer, degree, 0);
  backpropagateChannels(pair, first, second, interval, sourceShift, isFirstLayer, degree, 1);
  backpropagateChannels(pair, first, second, interval, sourceShift, isFirstLayer, degree, 2);
  backpropagateChannels(pair, first, second, interval, sourceShift, isFirstLayer, degree, 3);
}

function backpropagateChannels(
  pair: Pair,
  firstRow: usize,
  secondRow: usize,
  interval: usize,
  sourceShift: usize,
  isFirstLayer: bool,
  degree: Degree,
  index: i32
): void {
  if (index >= getVectorCount(degree)) {
    return;
  }
  const first = firstRow + index * VECTOR_BYTES;
  const second = secondRow + index * VECTOR_BYTES;
  const filter = computeFilter(pair, getSpline(interval, degree, index));
  const slope = computeFilterSlope(pair, getSpline(interval, degree, index));
  const firstProjection = projectGradients(pair, first, degree);
  if (!isFirstLayer) {
    accumulateProduct(second + SOURCE_OFFSET, filter, firstProjection);
  }
  const secondProjection = projectGradients(pair, second, degree);
  if (!isFirstLayer) {
    const sum = v128.load(first + SOURCE_OFFSET);
    v128.store(first + SOURCE_OFFSET, multiplyAddReversed(filter, secondProjection, sum, degree));
  }

  const firstSource = loadVector(firstRow + sourceShift, index);
  const secondSource = loadVector(secondRow + sourceShift, index);
  const firstTerm = f32x4.mul(firstProjection, secondSource);
  const filterGradient = multiplyAddReversed(secondProjection, firstSource, firstTerm, degree);
  accumulateProduct(SUMS + POSITION_GRADIENT_INDEX * VECTOR_BYTES, filterGradient, slope);

  const toFirst = f32x4.mul(filter, secondSource);
  const toSecond = f32x4.mul(filter, firstSource);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 0);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 1);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 2);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 3);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 4);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 5);
  addHarmonicTerm(first, toFirst, second, toSecond, degree, index, 6);
}

function projectGradients(pair: Pair, gradients: usize, degree: Degree): v128 {
  if (degree === Degree.Scalar) {
    return v128.load(gradients);
  }
  let sum = f32x4.mul(loadComponent(gradients, degree, 0), pair.loadHarmonic(degree, 0));
  sum = multiplyAdd(loadComponent(gradients, degree, 1), pair.loadHarmonic(degree, 1), sum);
  sum = multiplyAdd(loadComponent(gradients, degree, 2), pair.loadHarmonic(degree, 2), sum);
  if (degree >= Degree.Quadrupole) {
    sum = multiplyAdd(loadComponent(gradients, degree, 3), pair.loadHarmonic(degree, 3), sum);
    sum = multiplyAdd(loadComponent(gradients, degree, 4), pair.loadHarmonic(degree, 4), sum);
  }
  if (degree === Degree.Octupole) {
    sum = multiplyAdd(loadComponent(gradients, degree, 5), pair.loadHarmonic(degree, 5), sum);
    sum = multiplyAdd(loadComponent(gradients, degree, 6), pair.loadHarmonic(degree, 6), sum);
  }
  return sum;
}

function addHarmonicTerm(
  first: usize,
  toFirst: v128,
  second: usize,
  toSecond: v128,
  degree: Degree,
  index: i32,
  component: i32
): void {
  if (degree === Degree.Scalar || component >= getComponentCount(degree)) {
    return;
  }
  const firstGradient = loadComponent(first, degree, component);
  const secondGradient = loadComponent(second, degree, component);
  const sumIndex = getHarmonicIndex(degree, component);
  const sum =
    index === 0
      ? f32x4.mul(toFirst, firstGradient)
      : multiplyAdd(toFirst, firstGradient, loadVector(SUMS, sumIndex));
  storeVector(SUMS, sumIndex, multiplyAddReversed(toSecond, secondGradient, sum, degree));
}
