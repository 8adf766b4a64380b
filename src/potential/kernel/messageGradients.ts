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
    const spline = layer.filterSplines.getAddress(pair.splineRow);
    const first = moments.getAddress(pair.first);
    const second = moments.getAddress(pair.second);
    const firstGradients = momentGradients.values.getAddress(pair.first);
    const secondGradients = momentGradients.values.getAddress(pair.second);
    let offset = 0;
    do {
      const firstSource = v128.load(first + offset, SOURCE_OFFSET);
      const secondSource = v128.load(second + offset, SOURCE_OFFSET);
      const byFirst = firstGradients + offset;
      const bySecond = secondGradients + offset;
      addGradients(
        pair,
        spline + offset,
        firstSource,
        secondSource,
        byFirst,
        bySecond,
        Degree.Scalar
      );
      addGradients(
        pair,
        spline + offset,
        firstSource,
        secondSource,
        byFirst,
        bySecond,
        Degree.Dipole
      );
      if (isNear && offset < getChannelBytes(Degree.Quadrupole)) {
        addGradients(
          pair,
          spline + offset,
          firstSource,
          secondSource,
          byFirst,
          bySecond,
          Degree.Quadrupole
        );
      }
      offset += VECTOR_BYTES;
    } while (offset < getChannelBytes(Degree.Scalar));
  }
}

/** Handles four channels of `degree`. `byFirst` and `bySecond` address the atoms' gradients. */
function addGradients(
  pair: Pair,
  spline: usize,
  firstSource: v128,
  secondSource: v128,
  byFirst: usize,
  bySecond: usize,
  degree: Degree
): void {
  const filter = computeFilter(pair, spline, degree);
  const slope = computeFilterSlope(pair, spline, degree);
  const firstProjection = projectGradients(pair, byFirst, degree);
  accumulateProduct(bySecond, SOURCE_OFFSET, filter, firstProjection);
  const secondProjection = applyParity(projectGradients(pair, bySecond, degree), degree);
  accumulateProduct(byFirst, SOURCE_OFFSET, filter, secondProjection);
  const byFilter = multiplyAdd(
    firstProjection,
    secondSource,
    f32x4.mul(secondProjection, firstSource)
  );
  pair.addFilterGradient(byFilter, slope);

  if (degree !== Degree.Scalar) {
    const toFirst = f32x4.mul(filter, secondSource);
    const toSecond = applyParity(f32x4.mul(filter, firstSource), degree);
    addHarmonicGradient(pair, byFirst, toFirst, bySecond, toSecond, degree, 0);
    addHarmonicGradient(pair, byFirst, toFirst, bySecond, toSecond, degree, 1);
    addHarmonicGradient(pair, byFirst, toFirst, bySecond, toSecond, degree, 2);
    addHarmonicGradient(pair, byFirst, toFirst, bySecond, toSecond, degree, 3);
    addHarmonicGradient(pair, byFirst, toFirst, bySecond, toSecond, degree, 4);
  }
}

function projectGradients(pair: Pair, gradients: usize, degree: Degree): v128 {
  if (degree === Degree.Scalar) {
    return v128.load(gradients);
  }
  let sum = f32x4.mul(loadComponent(gradients, degree, 0), pair.loadHarmonic(degree, 0));
  sum = multiplyAdd(loadComponent(gradients, degree, 1), pair.loadHarmonic(degree, 1), sum);
  sum = multiplyAdd(loadComponent(gradients, degree, 2), pair.loadHarmonic(degree, 2), sum);
  if (degree === Degree.Quadrupole) {
    sum = multiplyAdd(loadComponent(gradients, degree, 3), pair.loadHarmonic(degree, 3), sum);
    sum = multiplyAdd(loadComponent(gradients, degree, 4), pair.loadHarmonic(degree, 4), sum);
  }
  return sum;
}

function addHarmonicGradient(
  pair: Pair,
  byFirst: usize,
  toFirst: v128,
  bySecond: usize,
  toSecond: v128,
  degree: Degree,
  component: i32
): void {
  if (component < getComponentCount(degree)) {
    const firstTerm = f32x4.mul(toFirst, loadComponent(byFirst, degree, component));
    const sum = multiplyAdd(toSecond, loadComponent(bySecond, degree, component), firstTerm);
    pair.addHarmonicGradient(degree, component, sum);
  }
}
