// moment ← s · moment for each atom, with s = (1 + |moment|² / MOMENT_NORM_SCALE)^(−1/2).
// Separate short loops let the CPU overlap the sqrt and division latencies of consecutive atoms.

import { MOMENT_COUNT, MOMENT_NORM_SCALE } from './architecture';
import { atomCount } from './atoms';
import { LayerActivations, momentGradients } from './buffers';
import { combineScaled, computeDotProduct, copyScaled } from './simd';

export function normalizeMoments(activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const moments = activations.moments.getAddress(atom);
    const meanSquare = computeDotProduct(moments, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
    const scale: f32 = 1 / sqrt<f32>(1 + meanSquare);
    copyScaled(moments, moments, scale, MOMENT_COUNT);
    activations.momentScales.setValue(atom, 0, scale);
  }
}

/** G ← s · (G − moment · (G · moment) / MOMENT_NORM_SCALE), with the normalised moment. */
export function backpropagateNormalization(activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const gradients = momentGradients.getAddress(atom);
    const moments = activations.moments.getAddress(atom);
    const scale = activations.momentScales.getValue(atom);
    const projection = computeDotProduct(gradients, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
    combineScaled(gradients, scale, moments, -scale * projection, MOMENT_COUNT);
  }
}
