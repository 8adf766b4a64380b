// The backward pass of messages.ts. With G = ∂E/∂moment and P[i, l, c] = Σ_m G[i, l, m, c] Y[l, m],
// the message from j to i contributes
//
//   ∂E/∂source[j, c] = Σ_l f[l, c] P[i, l, c]
//   ∂E/∂r            = Σ_l,c f′[l, c] P[i, l, c] source[j, c]
//   ∂E/∂Y[l, m]      = Σ_c f[l, c] G[i, l, m, c] source[j, c]

import { CHANNEL_COUNT, MAX_ATOM_COUNT } from './architecture';
import { atomCount } from './atoms';
import { LayerActivations, featureGradients, momentGradients } from './buffers';
import { FILTER_SLOPES, FILTER_VALUES, computeFilters, loadFilter } from './filters';
import { CHANNEL_BYTES, Component, Degree, loadComponent } from './harmonics';
import { Matrix } from './matrix';
import { multiplyRows } from './matrixProduct';
import { getPair, pairCount } from './neighborList';
import { Pair } from './pair';
import { VECTOR_BYTES, accumulateVector, multiplyAdd, sumLanes, sumLanesOfEach } from './simd';
import { LayerWeights } from './weights';

const sourceGradients = Matrix.allocate(MAX_ATOM_COUNT, CHANNEL_COUNT);

export function backpropagateMoments(layer: LayerWeights, activations: LayerActivations): void {
  sourceGradients.clearRows(atomCount);
  for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
    const pair = getPair(pairIndex);
    computeFilters(layer.filterSplines, pair, true);
    addSourceAndDistanceGradients(pair, activations.sources);
    addHarmonicGradients(pair, activations.sources);
  }
  const weights = layer.source.backward;
  multiplyRows(featureGradients, sourceGradients, weights, featureGradients, 0, atomCount);
}

function addSourceAndDistanceGradients(pair: Pair, sources: Matrix): void {
  let distanceGradient = f32x4.splat(0);
  const firstSources = sources.getAddress(pair.first);
  const secondSources = sources.getAddress(pair.second);
  const firstGradients = momentGradients.values.getAddress(pair.first);
  const secondGradients = momentGradients.values.getAddress(pair.second);
  const firstSourceGradients = sourceGradients.getAddress(pair.first);
  const secondSourceGradients = sourceGradients.getAddress(pair.second);
  let offset = 0;
  do {
    const bySecond = backpropagateMessage(
      pair,
      firstGradients,
      secondSourceGradients,
      offset,
      false
    );
    distanceGradient = multiplyAdd(bySecond, v128.load(secondSources + offset), distanceGradient);
    const byFirst = backpropagateMessage(pair, secondGradients, firstSourceGradients, offset, true);
    distanceGradient = multiplyAdd(byFirst, v128.load(firstSources + offset), distanceGradient);
    offset += VECTOR_BYTES;
  } while (offset < CHANNEL_BYTES);
  pair.distanceGradient += sumLanes(distanceGradient);
}

/** Adds Σ_l f P to the sender's gradient and returns Σ_l f′ P, for the four channels at `offset`. */
function backpropagateMessage(
  pair: Pair,
  receiverGradients: usize,
  senderGradients: usize,
  offset: i32,
  isReversed: bool
): v128 {
  const gradients = receiverGradients + offset;
  const scalar = loadComponent(gradients, Component.Scalar);

  let dipole = f32x4.mul(loadComponent(gradients, Component.X), pair.loadHarmonic(Component.X));
  dipole = addProjection(dipole, gradients, pair, Component.Y);
  dipole = addProjection(dipole, gradients, pair, Component.Z);
  if (isReversed) {
    dipole = f32x4.neg(dipole);
  }

  let quadrupole = f32x4.mul(
    loadComponent(gradients, Component.Xy),
    pair.loadHarmonic(Component.Xy)
  );
  quadrupole = addProjection(quadrupole, gradients, pair, Component.Yz);
  quadrupole = addProjection(quadrupole, gradients, pair, Component.Xz);
  quadrupole = addProjection(quadrupole, gradients, pair, Component.XxMinusYy);
  quadrupole = addProjection(quadrupole, gradients, pair, Component.Zz);

  const bySource = applyFilters(FILTER_VALUES + offset, scalar, dipole, quadrupole);
  accumulateVector(senderGradients + offset, bySource);
  return applyFilters(FILTER_SLOPES + offset, scalar, dipole, quadrupole);
}

function addProjection(sum: v128, gradients: usize, pair: Pair, component: Component): v128 {
  return multiplyAdd(loadComponent(gradients, component), pair.loadHarmonic(component), sum);
}

function applyFilters(filters: usize, scalar: v128, dipole: v128, quadrupole: v128): v128 {
  let sum = f32x4.mul(scalar, loadFilter(filters, Degree.Scalar));
  sum = multiplyAdd(dipole, loadFilter(filters, Degree.Dipole), sum);
  return multiplyAdd(quadrupole, loadFilter(filters, Degree.Quadrupole), sum);
}

function addHarmonicGradients(pair: Pair, sources: Matrix): void {
  const firstSources = sources.getAddress(pair.first);
  const secondSources = sources.getAddress(pair.second);
  const firstGradients = momentGradients.values.getAddress(pair.first);
  const secondGradients = momentGradients.values.getAddress(pair.second);
  let x = f32x4.splat(0);
  let y = f32x4.splat(0);
  let z = f32x4.splat(0);
  let xy = f32x4.splat(0);
  let yz = f32x4.splat(0);
  let xz = f32x4.splat(0);
  let xxMinusYy = f32x4.splat(0);
  let zz = f32x4.splat(0);

  let offset = 0;
  do {
    const first = firstGradients + offset;
    const second = secondGradients + offset;
    const firstSource = v128.load(firstSources + offset);
    const secondSource = v128.load(secondSources + offset);

    const dipoleFilter = loadFilter(FILTER_VALUES + offset, Degree.Dipole);
    let toFirst = f32x4.mul(dipoleFilter, secondSource);
    let toSecond = f32x4.neg(f32x4.mul(dipoleFilter, firstSource));
    x = addBothMessages(x, first, toFirst, second, toSecond, Component.X);
    y = addBothMessages(y, first, toFirst, second, toSecond, Component.Y);
    z = addBothMessages(z, first, toFirst, second, toSecond, Component.Z);

    const quadrupoleFilter = loadFilter(FILTER_VALUES + offset, Degree.Quadrupole);
    toFirst = f32x4.mul(quadrupoleFilter, secondSource);
    toSecond = f32x4.mul(quadrupoleFilter, firstSource);
    xy = addBothMessages(xy, first, toFirst, second, toSecond, Component.Xy);
    yz = addBothMessages(yz, first, toFirst, second, toSecond, Component.Yz);
    xz = addBothMessages(xz, first, toFirst, second, toSecond, Component.Xz);
    xxMinusYy = addBothMessages(xxMinusYy, first, toFirst, second, toSecond, Component.XxMinusYy);
    zz = addBothMessages(zz, first, toFirst, second, toSecond, Component.Zz);
    offset += VECTOR_BYTES;
  } while (offset < CHANNEL_BYTES);

  const low = sumLanesOfEach(x, y, z, xy);
  const high = sumLanesOfEach(yz, xz, xxMinusYy, zz);
  pair.lowHarmonicGradients = f32x4.add(pair.lowHarmonicGradients, low);
  pair.highHarmonicGradients = f32x4.add(pair.highHarmonicGradients, high);
}

function addBothMessages(
  sum: v128,
  firstGradients: usize,
  toFirst: v128,
  secondGradients: usize,
  toSecond: v128,
  component: Component
): v128 {
  const partialSum = multiplyAdd(toFirst, loadComponent(firstGradients, component), sum);
  return multiplyAdd(toSecond, loadComponent(secondGradients, component), partialSum);
}
