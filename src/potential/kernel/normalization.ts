// moment ← s · moment for one atom, with s = (1 + |moment|² / MOMENT_NORM_SCALE)^(−1/2).

import { MOMENT_COUNT, MOMENT_NORM_SCALE } from './architecture';
import { combineScaled, computeDotProduct, copyScaled } from './simd';

/** Returns s. */
export function normalizeMoments(moments: usize): f32 {
  const meanSquare = computeDotProduct(moments, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
  const scale: f32 = 1 / sqrt<f32>(1 + meanSquare);
  copyScaled(moments, moments, scale, MOMENT_COUNT);
  return scale;
}

/** G ← s · (G − moment · (G · moment) / MOMENT_NORM_SCALE), with the normalised moment. */
export function backpropagateNormalization(gradients: usize, moments: usize, scale: f32): void {
  const projection = computeDotProduct(gradients, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
  combineScaled(gradients, scale, moments, -scale * projection, MOMENT_COUNT);
}
