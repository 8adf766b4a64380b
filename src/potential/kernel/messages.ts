// source[j] = features[j] · W
// moment[i, l, m, c] = Σ_j f[l, c](r_ij) · Y[l, m](u_ij) · source[j, c]
//
// A pair serves both of its atoms: f is symmetric, and Y[l] changes sign with u for odd l.

import { atomCount } from './atoms';
import { LayerActivations, SOURCE_OFFSET, features } from './buffers';
import { computeFilter } from './filters';
import {
  Degree,
  applyParity,
  getChannelBytes,
  getComponentCount,
  getComponentOffset,
} from './harmonics';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { Pair } from './pair';
import { PairList, farPairs, nearPairs } from './pairList';
import { VECTOR_BYTES, accumulateProduct } from './simd';
import { LayerWeights } from './weights';

export function computeMoments(layer: LayerWeights, activations: LayerActivations): void {
  const moments = activations.moments.values;
  moments.clearRows(atomCount);
  multiplyRows(activations.moments.sources, features, layer.source.forward, ZEROS, 0, atomCount);
  sendAlongPairs(layer, moments, nearPairs, true);
  if (layer.isFar) {
    sendAlongPairs(layer, moments, farPairs, false);
  }
}

function sendAlongPairs(layer: LayerWeights, moments: Matrix, pairs: PairList, isNear: bool): void {
  for (let index = 0; index < pairs.count; index++) {
    const pair = pairs.getPair(index);
    const spline = layer.filterSplines.getAddress(pair.splineRow);
    const first = moments.getAddress(pair.first);
    const second = moments.getAddress(pair.second);
    let offset = 0;
    do {
      sendMessages(pair, spline + offset, first + offset, second + offset, Degree.Scalar);
      sendMessages(pair, spline + offset, first + offset, second + offset, Degree.Dipole);
      if (isNear && offset < getChannelBytes(Degree.Quadrupole)) {
        sendMessages(pair, spline + offset, first + offset, second + offset, Degree.Quadrupole);
      }
      if (isNear && offset < getChannelBytes(Degree.Octupole)) {
        sendMessages(pair, spline + offset, first + offset, second + offset, Degree.Octupole);
      }
      offset += VECTOR_BYTES;
    } while (offset < getChannelBytes(Degree.Scalar));
  }
}

/** Handles four channels of `degree`. Each address is that of the same channels of degree 0. */
function sendMessages(
  pair: Pair,
  spline: usize,
  first: usize,
  second: usize,
  degree: Degree
): void {
  const filter = computeFilter(pair, spline, degree);
  const toFirst = f32x4.mul(filter, v128.load(second, SOURCE_OFFSET));
  const toSecond = applyParity(f32x4.mul(filter, v128.load(first, SOURCE_OFFSET)), degree);
  addComponent(pair, first, toFirst, second, toSecond, degree, 0);
  addComponent(pair, first, toFirst, second, toSecond, degree, 1);
  addComponent(pair, first, toFirst, second, toSecond, degree, 2);
  addComponent(pair, first, toFirst, second, toSecond, degree, 3);
  addComponent(pair, first, toFirst, second, toSecond, degree, 4);
  addComponent(pair, first, toFirst, second, toSecond, degree, 5);
  addComponent(pair, first, toFirst, second, toSecond, degree, 6);
}

function addComponent(
  pair: Pair,
  first: usize,
  toFirst: v128,
  second: usize,
  toSecond: v128,
  degree: Degree,
  component: i32
): void {
  if (component < getComponentCount(degree)) {
    const harmonic = pair.loadHarmonic(degree, component);
    accumulateProduct(first, getComponentOffset(degree, component), toFirst, harmonic);
    accumulateProduct(second, getComponentOffset(degree, component), toSecond, harmonic);
  }
}
