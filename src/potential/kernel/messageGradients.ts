// The backward pass of messages.ts. With G = ∂E/∂moment and P[i, l, c] = Σ_m G[i, l, m, c] Y[l, m],
// the message from j to i contributes
//
//   ∂E/∂source[j, c] = Σ_l f[l, c] P[i, l, c]
//   ∂E/∂r            = Σ_l,c f′[l, c] P[i, l, c] source[j, c]
//   ∂E/∂Y[l, m]      = Σ_c f[l, c] G[i, l, m, c] source[j, c]

import { CHANNEL_COUNT, COMPONENT_COUNT, MAX_ATOM_COUNT } from './architecture';
import { atomCount } from './atoms';
import { LayerActivations, featureGradients, momentGradients } from './buffers';
import { computeFilter, computeFilterSlope } from './filters';
import { CHANNEL_BYTES, Component, Degree, loadComponent } from './harmonics';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { getPair, pairCount } from './neighborList';
import { Pair } from './pair';
import { VECTOR_BYTES, accumulateProduct, multiplyAdd, sumLanes, sumLanesOfEach } from './simd';
import { LayerWeights } from './weights';

const sourceGradients = Matrix.allocate(MAX_ATOM_COUNT, CHANNEL_COUNT);

/** One vector per component, whose lanes sum to ∂E/∂Y of the current pair. */
const HARMONIC_SUMS = memory.data(COMPONENT_COUNT * VECTOR_BYTES, VECTOR_BYTES);

export function backpropagateMoments(layer: LayerWeights, activations: LayerActivations): void {
  sourceGradients.clearRows(atomCount);
  for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
    backpropagatePair(getPair(pairIndex), layer.filterSplines, activations.sources);
    flushHarmonicSums(getPair(pairIndex));
  }
  const weights = layer.source.backward;
  multiplyRows(featureGradients, sourceGradients, weights, featureGradients, 0, atomCount);
}

function backpropagatePair(pair: Pair, filterSplines: Matrix, sources: Matrix): void {
  const splines = filterSplines.getAddress(pair.splineRow);
  const firstSources = sources.getAddress(pair.first);
  const secondSources = sources.getAddress(pair.second);
  const firstGradients = momentGradients.values.getAddress(pair.first);
  const secondGradients = momentGradients.values.getAddress(pair.second);
  const firstSourceGradients = sourceGradients.getAddress(pair.first);
  const secondSourceGradients = sourceGradients.getAddress(pair.second);

  let distanceGradient = f32x4.splat(0);
  let offset = 0;
  do {
    const spline = splines + offset;
    const first = firstGradients + offset;
    const second = secondGradients + offset;
    const firstSource = v128.load(firstSources + offset);
    const secondSource = v128.load(secondSources + offset);

    let filter = computeFilter(spline, Degree.Scalar, pair);
    let firstProjection = v128.load(first);
    let secondProjection = v128.load(second);
    accumulateProduct(secondSourceGradients + offset, filter, firstProjection);
    accumulateProduct(firstSourceGradients + offset, filter, secondProjection);
    let byFilter = addProducts(firstProjection, secondSource, secondProjection, firstSource);
    let slope = computeFilterSlope(spline, Degree.Scalar, pair);
    distanceGradient = multiplyAdd(byFilter, slope, distanceGradient);

    filter = computeFilter(spline, Degree.Dipole, pair);
    firstProjection = projectDipole(first, f32x4.mul(filter, secondSource), pair);
    const reversedMessage = f32x4.neg(f32x4.mul(filter, firstSource));
    secondProjection = f32x4.neg(projectDipole(second, reversedMessage, pair));
    accumulateProduct(secondSourceGradients + offset, filter, firstProjection);
    accumulateProduct(firstSourceGradients + offset, filter, secondProjection);
    byFilter = addProducts(firstProjection, secondSource, secondProjection, firstSource);
    slope = computeFilterSlope(spline, Degree.Dipole, pair);
    distanceGradient = multiplyAdd(byFilter, slope, distanceGradient);

    filter = computeFilter(spline, Degree.Quadrupole, pair);
    firstProjection = projectQuadrupole(first, f32x4.mul(filter, secondSource), pair);
    secondProjection = projectQuadrupole(second, f32x4.mul(filter, firstSource), pair);
    accumulateProduct(secondSourceGradients + offset, filter, firstProjection);
    accumulateProduct(firstSourceGradients + offset, filter, secondProjection);
    byFilter = addProducts(firstProjection, secondSource, secondProjection, firstSource);
    slope = computeFilterSlope(spline, Degree.Quadrupole, pair);
    distanceGradient = multiplyAdd(byFilter, slope, distanceGradient);
    offset += VECTOR_BYTES;
  } while (offset < CHANNEL_BYTES);
  pair.distanceGradient += sumLanes(distanceGradient);
}

/** Returns a·b + c·d. */
function addProducts(a: v128, b: v128, c: v128, d: v128): v128 {
  return multiplyAdd(a, b, f32x4.mul(c, d));
}

// Each function below returns its part of P, and adds G · `message` to HARMONIC_SUMS.

function projectDipole(gradients: usize, message: v128, pair: Pair): v128 {
  let sum = projectComponent(gradients, message, pair, Component.X, f32x4.splat(0));
  sum = projectComponent(gradients, message, pair, Component.Y, sum);
  return projectComponent(gradients, message, pair, Component.Z, sum);
}

function projectQuadrupole(gradients: usize, message: v128, pair: Pair): v128 {
  let sum = projectComponent(gradients, message, pair, Component.Xy, f32x4.splat(0));
  sum = projectComponent(gradients, message, pair, Component.Yz, sum);
  sum = projectComponent(gradients, message, pair, Component.Xz, sum);
  sum = projectComponent(gradients, message, pair, Component.XxMinusYy, sum);
  return projectComponent(gradients, message, pair, Component.Zz, sum);
}

function projectComponent(
  gradients: usize,
  message: v128,
  pair: Pair,
  component: Component,
  sum: v128
): v128 {
  const gradient = loadComponent(gradients, component);
  accumulateProduct(HARMONIC_SUMS + component * VECTOR_BYTES, gradient, message);
  return multiplyAdd(gradient, pair.loadHarmonic(component), sum);
}

/** Adds HARMONIC_SUMS to the gradients of `pair`, and zeroes them for the next pair. */
function flushHarmonicSums(pair: Pair): void {
  pair.lowHarmonicGradients = f32x4.add(pair.lowHarmonicGradients, flushFourSums(Component.X));
  pair.highHarmonicGradients = f32x4.add(pair.highHarmonicGradients, flushFourSums(Component.Yz));
}

function flushFourSums(first: Component): v128 {
  return sumLanesOfEach(
    flushSum(first),
    flushSum(first + 1),
    flushSum(first + 2),
    flushSum(first + 3)
  );
}

function flushSum(component: Component): v128 {
  const address = HARMONIC_SUMS + component * VECTOR_BYTES;
  const sum = v128.load(address);
  v128.store(address, f32x4.splat(0));
  return sum;
}
