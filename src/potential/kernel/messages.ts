// source[j] = features[j] · W
// moment[i, l, m, c] = Σ_j f[l, c](r_ij) · Y[l, m](u_ij) · source[j, c]
//                        + g[l, c](r_ij) · tensor[j, l, m, c]
//
// The tensors are those of the previous layer, from l = 1. They tell an atom how its near
// neighbours' bonds are oriented. A pair serves both of its atoms: f and g are symmetric, and Y[l]
// changes sign with u for odd l.

import { SOURCE_COUNT } from './architecture';
import { atomCount, elementStarts, elements } from './atoms';
import { COMPONENT_ROW_BYTES, LayerActivations, SOURCE_OFFSET, features } from './buffers';
import { computeFilter, getSpline } from './filters';
import {
  Degree,
  getComponentCount,
  getComponentOffset,
  getVectorCount,
  multiplyAddReversed,
} from './harmonics';
import { Matrix } from './matrix';
import { ZEROS, multiplyRows } from './matrixProduct';
import { Pair } from './pair';
import { PairList, farPairs, nearPairs } from './pairList';
import { VECTOR_BYTES, accumulateProduct, copyScaled, loadVector, multiplyAdd } from './simd';
import { LayerWeights } from './weights';

export function computeMoments(layer: LayerWeights, activations: LayerActivations): void {
  activations.moments.clearRows(atomCount);
  if (layer.isFirst) {
    computeElementSources(layer, activations.sources);
  } else {
    multiplyRows(activations.sources, features, layer.source.forward, ZEROS, 0, atomCount);
  }
  // Each call has constant flags, for which the compiler specialises the loop.
  if (layer.isFirst) {
    sendAlongPairs(layer, activations, nearPairs, Degree.Octupole, false);
  } else {
    sendAlongPairs(layer, activations, nearPairs, Degree.Octupole, true);
  }
  if (layer.isFar) {
    sendAlongPairs(layer, activations, farPairs, Degree.Dipole, false);
  }
}

/** In the first layer, all atoms of an element have the same features, and so the same sources. */
function computeElementSources(layer: LayerWeights, sources: Matrix): void {
  for (let start = 0, end = 0; start < atomCount; start = end) {
    end = elementStarts[elements[start] + 1];
    multiplyRows(sources, features, layer.source.forward, ZEROS, start, start + 1);
    for (let atom = start + 1; atom < end; atom++) {
      copyScaled(sources.getAddress(atom), sources.getAddress(start), 1, SOURCE_COUNT);
    }
  }
}

function sendAlongPairs(
  layer: LayerWeights,
  activations: LayerActivations,
  pairs: PairList,
  highestDegree: Degree,
  hasTensors: bool
): void {
  const moments = activations.moments.address;
  const splines = layer.filterSplines.address;
  const tensorShift = activations.previousTensors.address - moments;
  const splineShift = layer.tensorSplines.address - splines;
  for (let pair = pairs.start; pair !== pairs.end; pair = pairs.getNext(pair)) {
    const first = moments + pair.first * COMPONENT_ROW_BYTES;
    const second = moments + pair.second * COMPONENT_ROW_BYTES;
    const interval = splines + pair.intervalOffset;
    sendScalars(pair, first, second, interval, 0);
    sendScalars(pair, first, second, interval, 1);
    sendScalars(pair, first, second, interval, 2);
    sendScalars(pair, first, second, interval, 3);
    sendDegree(pair, first, second, interval, tensorShift, splineShift, hasTensors, Degree.Dipole);
    if (highestDegree > Degree.Dipole) {
      sendDegree(
        pair,
        first,
        second,
        interval,
        tensorShift,
        splineShift,
        hasTensors,
        Degree.Quadrupole
      );
      sendDegree(
        pair,
        first,
        second,
        interval,
        tensorShift,
        splineShift,
        hasTensors,
        Degree.Octupole
      );
    }
  }
}

// Below, `first` and `second` address the atoms' moments and `interval` the filters f. Adding
// `tensorShift` gives the atoms' tensors, and adding `splineShift` gives the filters g. `index`
// selects four channels.

function sendScalars(pair: Pair, first: usize, second: usize, interval: usize, index: i32): void {
  const filter = computeFilter(pair, getSpline(interval, Degree.Scalar, index));
  accumulateProduct(
    first + index * VECTOR_BYTES,
    filter,
    loadVector(second + SOURCE_OFFSET, index)
  );
  accumulateProduct(
    second + index * VECTOR_BYTES,
    filter,
    loadVector(first + SOURCE_OFFSET, index)
  );
}

function sendDegree(
  pair: Pair,
  first: usize,
  second: usize,
  interval: usize,
  tensorShift: usize,
  splineShift: usize,
  hasTensors: bool,
  degree: Degree
): void {
  sendChannels(pair, first, second, interval, tensorShift, splineShift, hasTensors, degree, 0);
  sendChannels(pair, first, second, interval, tensorShift, splineShift, hasTensors, degree, 1);
  sendChannels(pair, first, second, interval, tensorShift, splineShift, hasTensors, degree, 2);
  sendChannels(pair, first, second, interval, tensorShift, splineShift, hasTensors, degree, 3);
}

function sendChannels(
  pair: Pair,
  first: usize,
  second: usize,
  interval: usize,
  tensorShift: usize,
  splineShift: usize,
  hasTensors: bool,
  degree: Degree,
  index: i32
): void {
  if (index >= getVectorCount(degree)) {
    return;
  }
  const f = computeFilter(pair, getSpline(interval, degree, index));
  const g = hasTensors ? computeFilter(pair, getSpline(interval + splineShift, degree, index)) : f;
  const toFirst = f32x4.mul(f, loadVector(second + SOURCE_OFFSET, index));
  const toSecond = f32x4.mul(f, loadVector(first + SOURCE_OFFSET, index));
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 0);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 1);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 2);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 3);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 4);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 5);
  addTerm(pair, first, toFirst, second, toSecond, g, tensorShift, hasTensors, degree, index, 6);
}

function addTerm(
  pair: Pair,
  first: usize,
  toFirst: v128,
  second: usize,
  toSecond: v128,
  g: v128,
  tensorShift: usize,
  hasTensors: bool,
  degree: Degree,
  index: i32,
  component: i32
): void {
  if (component >= getComponentCount(degree)) {
    return;
  }
  const offset = getComponentOffset(degree, component) + index * VECTOR_BYTES;
  const harmonic = pair.loadHarmonic(degree, component);
  let firstSum = multiplyAdd(toFirst, harmonic, v128.load(first + offset));
  let secondSum = multiplyAddReversed(toSecond, harmonic, v128.load(second + offset), degree);
  if (hasTensors) {
    firstSum = multiplyAdd(g, v128.load(second + tensorShift + offset), firstSum);
    secondSum = multiplyAdd(g, v128.load(first + tensorShift + offset), secondSum);
  }
  v128.store(first + offset, firstSum);
  v128.store(second + offset, secondSum);
}
