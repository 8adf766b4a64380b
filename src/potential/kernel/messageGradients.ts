// The backward pass of messages.ts. With G = ∂E/∂moment and P[i, l, c] = Σ_m G[i, l, m, c] Y[l, m],
// the message from j to i contributes
//
//   ∂E/∂source[j, c] = Σ_l f[l, c] P[i, l, c]
//   ∂E/∂r            = Σ_l,c f′[l, c] P[i, l, c] source[j, c]
//   ∂E/∂Y[l, m]      = Σ_c f[l, c] G[i, l, m, c] source[j, c]

import { atomCount } from './atoms';
import { LayerActivations, SOURCE_OFFSET, featureGradients, momentGradients } from './buffers';
import { computeFilter, computeFilterSlope } from './filters';
import {
  Degree,
  applyParity,
  getChannelBytes,
  getComponentCount,
  loadComponent,
} from './harmonics';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { Pair } from './pair';
import { PairList, farPairs, nearPairs } from './pairList';
import { VECTOR_BYTES, accumulateProduct, multiplyAdd } from './simd';
import { LayerWeights } from './weights';

export function backpropagateMoments(layer: LayerWeights, activations: LayerActivations): void {
  const moments = activations.moments.values;
  backpropagateAlongPairs(layer, moments, nearPairs, true);
  if (layer.isFar) {
    backpropagateAlongPairs(layer, moments, farPairs, false);
  }
  if (!layer.isFirst) {
    const weights = layer.source.backward;
    multiplyRows(
      featureGradients,
      momentGradients.sources,
      weights,
      featureGradients,
      0,
      atomCount
    );
  }
}

function backpropagateAlongPairs(
  layer: LayerWeights,
  moments: Matrix,
  pairs: PairList,
  isNear: bool
): void {
  for (let index = 0; index < pairs.count; index++) {
    const pair = pairs.getPair(index);
    const splines = layer.filterSplines.getAddress(pair.splineRow);
    const firstMoments = moments.getAddress(pair.first);
    const secondMoments = moments.getAddress(pair.second);
    const firstGradients = momentGradients.values.getAddress(pair.first);
    const secondGradients = momentGradients.values.getAddress(pair.second);
    let offset = 0;
    do {
      const firstSource = v128.load(firstMoments + offset, SOURCE_OFFSET);
      const secondSource = v128.load(secondMoments + offset, SOURCE_OFFSET);
      const spline = splines + offset;
      const first = firstGradients + offset;
      const second = secondGradients + offset;
      addGradients(pair, spline, firstSource, secondSource, first, second, Degree.Scalar);
      addGradients(pair, spline, firstSource, secondSource, first, second, Degree.Dipole);
      if (isNear && offset < getChannelBytes(Degree.Quadrupole)) {
        addGradients(pair, spline, firstSource, secondSource, first, second, Degree.Quadrupole);
      }
      if (isNear && offset < getChannelBytes(Degree.Octupole)) {
        addGradients(pair, spline, firstSource, secondSource, first, second, Degree.Octupole);
      }
      offset += VECTOR_BYTES;
    } while (offset < getChannelBytes(Degree.Scalar));
  }
}

/** Handles four channels of `degree`. `first` and `second` address the atoms' gradients. */
function addGradients(
  pair: Pair,
  spline: usize,
  firstSource: v128,
  secondSource: v128,
  first: usize,
  second: usize,
  degree: Degree
): void {
  const filter = computeFilter(pair, spline, degree);
  const slope = computeFilterSlope(pair, spline, degree);
  const firstProjection = projectGradients(pair, first, degree);
  accumulateProduct(second, SOURCE_OFFSET, filter, firstProjection);
  const secondProjection = applyParity(projectGradients(pair, second, degree), degree);
  accumulateProduct(first, SOURCE_OFFSET, filter, secondProjection);
  const filterGradient = multiplyAdd(
    firstProjection,
    secondSource,
    f32x4.mul(secondProjection, firstSource)
  );
  pair.addFilterGradient(filterGradient, slope);

  if (degree !== Degree.Scalar) {
    const toFirst = f32x4.mul(filter, secondSource);
    const toSecond = applyParity(f32x4.mul(filter, firstSource), degree);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 0);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 1);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 2);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 3);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 4);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 5);
    addHarmonicGradient(pair, first, toFirst, second, toSecond, degree, 6);
  }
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

function addHarmonicGradient(
  pair: Pair,
  first: usize,
  toFirst: v128,
  second: usize,
  toSecond: v128,
  degree: Degree,
  component: i32
): void {
  if (component < getComponentCount(degree)) {
    const firstTerm = f32x4.mul(toFirst, loadComponent(first, degree, component));
    const sum = multiplyAdd(toSecond, loadComponent(second, degree, component), firstTerm);
    pair.addHarmonicGradient(degree, component, sum);
  }
}
