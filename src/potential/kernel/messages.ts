// source[j] = features[j] · W
// moment[i, l, m, c] = Σ_j f[l, c](r_ij) · Y[l, m](u_ij) · source[j, c]
//
// A pair serves both of its atoms: f is symmetric, and Y[l] changes sign with u for l = 1 only.

import { atomCount } from './atoms';
import { LayerActivations, features } from './buffers';
import { FILTER_VALUES, computeFilters, loadFilter } from './filters';
import { CHANNEL_BYTES, Component, Degree } from './harmonics';
import { ZEROS, multiplyRows } from './matrixProduct';
import { getPair, pairCount } from './neighborList';
import { Pair } from './pair';
import { VECTOR_BYTES, accumulateProduct } from './simd';
import { LayerWeights } from './weights';

export function computeMoments(layer: LayerWeights, activations: LayerActivations): void {
  const sources = activations.sources;
  const moments = activations.moments.values;
  multiplyRows(sources, features, layer.source.forward, ZEROS, 0, atomCount);
  moments.clearRows(atomCount);

  for (let pairIndex = 0; pairIndex < pairCount; pairIndex++) {
    const pair = getPair(pairIndex);
    computeFilters(layer.filterSplines, pair, false);
    const firstSources = sources.getAddress(pair.first);
    const secondSources = sources.getAddress(pair.second);
    const firstMoments = moments.getAddress(pair.first);
    const secondMoments = moments.getAddress(pair.second);

    let offset = 0;
    do {
      const firstSource = v128.load(firstSources + offset);
      const secondSource = v128.load(secondSources + offset);
      const first = firstMoments + offset;
      const second = secondMoments + offset;

      const scalarFilter = loadFilter(FILTER_VALUES + offset, Degree.Scalar);
      accumulateProduct(first, scalarFilter, secondSource);
      accumulateProduct(second, scalarFilter, firstSource);

      const dipoleFilter = loadFilter(FILTER_VALUES + offset, Degree.Dipole);
      let toFirst = f32x4.mul(dipoleFilter, secondSource);
      let toSecond = f32x4.neg(f32x4.mul(dipoleFilter, firstSource));
      addMessages(first, toFirst, second, toSecond, pair, Component.X);
      addMessages(first, toFirst, second, toSecond, pair, Component.Y);
      addMessages(first, toFirst, second, toSecond, pair, Component.Z);

      const quadrupoleFilter = loadFilter(FILTER_VALUES + offset, Degree.Quadrupole);
      toFirst = f32x4.mul(quadrupoleFilter, secondSource);
      toSecond = f32x4.mul(quadrupoleFilter, firstSource);
      addMessages(first, toFirst, second, toSecond, pair, Component.Xy);
      addMessages(first, toFirst, second, toSecond, pair, Component.Yz);
      addMessages(first, toFirst, second, toSecond, pair, Component.Xz);
      addMessages(first, toFirst, second, toSecond, pair, Component.XxMinusYy);
      addMessages(first, toFirst, second, toSecond, pair, Component.Zz);
      offset += VECTOR_BYTES;
    } while (offset < CHANNEL_BYTES);
  }
}

function addMessages(
  firstMoments: usize,
  toFirst: v128,
  secondMoments: usize,
  toSecond: v128,
  pair: Pair,
  component: Component
): void {
  const harmonic = pair.loadHarmonic(component);
  accumulateProduct(firstMoments + component * CHANNEL_BYTES, toFirst, harmonic);
  accumulateProduct(secondMoments + component * CHANNEL_BYTES, toSecond, harmonic);
}
