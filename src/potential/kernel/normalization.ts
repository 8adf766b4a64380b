// moment ← s · moment for each atom, with s = (1 + |moment|² / MOMENT_NORM_SCALE)^(−1/2).

import { MOMENT_COUNT, MOMENT_NORM_SCALE } from './architecture';
import { atomCount } from './atoms';
import { LayerActivations, momentGradients } from './buffers';
import { FLOAT_BYTES, VECTOR_BYTES, computeDotProduct, copyScaled, multiplySubtract } from './simd';

export function normalizeMoments(activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const moments = activations.moments.values.getAddress(atom);
    const meanSquare = computeDotProduct(moments, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
    const scale: f32 = 1 / sqrt<f32>(1 + meanSquare);
    copyScaled(moments, moments, scale, MOMENT_COUNT);
    activations.momentScales.setValue(atom, scale);
  }
}

/** G ← s · (G − moment · (G · moment) / MOMENT_NORM_SCALE), with the normalised moment. */
export function backpropagateNormalization(activations: LayerActivations): void {
  for (let atom = 0; atom < atomCount; atom++) {
    const moments = activations.moments.values.getAddress(atom);
    const gradients = momentGradients.values.getAddress(atom);
    const projection = computeDotProduct(gradients, moments, MOMENT_COUNT) / MOMENT_NORM_SCALE;
    const projections = f32x4.splat(projection);
    const scales = activations.momentScales.loadSplat(atom);
    let offset = 0;
    do {
      const difference = multiplySubtract(
        projections,
        v128.load(moments + offset),
        v128.load(gradients + offset)
      );
      v128.store(gradients + offset, f32x4.mul(scales, difference));
      offset += VECTOR_BYTES;
    } while (offset < MOMENT_COUNT * FLOAT_BYTES);
  }
}
