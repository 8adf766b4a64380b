import { Degree } from './harmonics';
import { FLOAT_BYTES, LANE_COUNT, VECTOR_BYTES, accumulateVector } from './simd';

export const POSITION_GRADIENT_INDEX = 3;

/**
 * Two atoms within their cutoff: their geometry, and the energy's gradient with respect to it.
 *
 * The fields are followed by a vector of four spherical harmonics, a vector of their gradients, and
 * so on. The first has degree 1, the unit vector from the first atom to the second, and its fourth
 * gradient is ∂E/∂s. A far pair ends there.
 */
@unmanaged
export class Pair {
  first: i32;
  second: i32;
  /** The byte offset of the pair's interval in the filter splines. */
  intervalOffset: i32;
  distance: f32;
  inverseCutoff: f32;
  /** t = r / cutoff */
  reducedDistance: f32;
  /** ∂E/∂r at fixed filters. */
  distanceGradient: f32;
  /** The position s within the interval, from 0 to 1, in every lane. */
  intervalPosition: v128;

  getHarmonicAddress(degree: Degree, component: i32 = 0): usize {
    const index = getHarmonicIndex(degree, component);
    const offset = getVectorOffset(index / LANE_COUNT) + (index % LANE_COUNT) * FLOAT_BYTES;
    return changetype<usize>(this) + offset;
  }

  getGradientAddress(degree: Degree, component: i32 = 0): usize {
    return this.getHarmonicAddress(degree, component) + VECTOR_BYTES;
  }

  getHarmonic(degree: Degree, component: i32): f32 {
    return load<f32>(this.getHarmonicAddress(degree, component));
  }

  setHarmonic(degree: Degree, component: i32, value: f32): void {
    store<f32>(this.getHarmonicAddress(degree, component), value);
  }

  /** Returns one harmonic in every lane. */
  loadHarmonic(degree: Degree, component: i32): v128 {
    return v128.load32_splat(this.getHarmonicAddress(degree, component));
  }

  getHarmonicGradient(degree: Degree, component: i32): f32 {
    return load<f32>(this.getGradientAddress(degree, component));
  }

  /** Returns ∂E/∂s. */
  getPositionGradient(): f32 {
    return this.getHarmonicGradient(Degree.Dipole, POSITION_GRADIENT_INDEX);
  }

  addGradients(vectorIndex: i32, gradients: v128): void {
    accumulateVector(this.getGradientVectorAddress(vectorIndex), gradients);
  }

  clearGradients(vectorIndex: i32): void {
    v128.store(this.getGradientVectorAddress(vectorIndex), f32x4.splat(0));
  }

  private getGradientVectorAddress(vectorIndex: i32): usize {
    return changetype<usize>(this) + (getVectorOffset(vectorIndex) + VECTOR_BYTES);
  }
}

/** Degree 1 has the indices 0–2, degree 2 has 4–8, and degree 3 has 9–15. */
export function getHarmonicIndex(degree: Degree, component: i32): i32 {
  return degree === Degree.Dipole ? component : degree * degree + component;
}

function getVectorOffset(vectorIndex: i32): i32 {
  return i32(offsetof<Pair>()) + 2 * vectorIndex * VECTOR_BYTES;
}

/** Returns the size of a pair whose highest degree is `degree`. */
export function getPairBytes(degree: Degree): i32 {
  return getVectorOffset(getHarmonicIndex(degree + 1, 0) / LANE_COUNT);
}
