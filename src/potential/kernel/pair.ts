import { Degree } from './harmonics';
import { FLOAT_BYTES, LANE_COUNT, VECTOR_BYTES, accumulateVector, loadLaneSplat } from './simd';

/**
 * Two atoms within their cutoff: their geometry, and the energy's gradient with respect to it.
 *
 * The fields are followed, for each degree from 1, by its spherical harmonics and then by their
 * gradients, each padded to whole vectors. Degree 1 is the unit vector from the first atom to the
 * second, and its fourth gradient is ∂E/∂s. A far pair ends there.
 */
@unmanaged
export class Pair {
  first: i32;
  second: i32;
  /** The byte offset of the pair's interval in the filter splines. */
  intervalOffset: i32;
  /** The position s within the interval, from 0 to 1. */
  intervalPosition: f32;
  distance: f32;
  inverseCutoff: f32;
  /** t = r / cutoff */
  reducedDistance: f32;
  /** ∂E/∂r at fixed filters. */
  distanceGradient: f32;

  /** Returns s in every lane. */
  loadPosition(): v128 {
    return v128.load32_splat(changetype<usize>(this), offsetof<Pair>('intervalPosition'));
  }

  getHarmonicAddress(degree: Degree, component: i32 = 0): usize {
    return changetype<usize>(this) + (getHarmonicOffset(degree) + component * FLOAT_BYTES);
  }

  getGradientAddress(degree: Degree, component: i32 = 0): usize {
    return this.getHarmonicAddress(degree, getPaddedCount(degree) + component);
  }

  getHarmonic(degree: Degree, component: i32): f32 {
    return load<f32>(this.getHarmonicAddress(degree, component));
  }

  setHarmonic(degree: Degree, component: i32, value: f32): void {
    store<f32>(this.getHarmonicAddress(degree, component), value);
  }

  /** Returns one harmonic in every lane. */
  loadHarmonic(degree: Degree, component: i32): v128 {
    const lane = component % LANE_COUNT;
    return loadLaneSplat(this.getHarmonicAddress(degree, component - lane), lane);
  }

  getHarmonicGradient(degree: Degree, component: i32): f32 {
    return load<f32>(this.getGradientAddress(degree, component));
  }

  /** Returns ∂E/∂s. */
  getPositionGradient(): f32 {
    return this.getHarmonicGradient(Degree.Dipole, LANE_COUNT - 1);
  }

  /** Adds to the gradients of four components, from `firstComponent` on. */
  addGradients(degree: Degree, firstComponent: i32, gradients: v128): void {
    accumulateVector(this.getGradientAddress(degree, firstComponent), gradients);
  }

  clearGradients(degree: Degree): void {
    v128.store(this.getGradientAddress(degree), f32x4.splat(0));
    if (getPaddedCount(degree) > LANE_COUNT) {
      v128.store(this.getGradientAddress(degree, LANE_COUNT), f32x4.splat(0));
    }
  }
}

function getPaddedCount(degree: Degree): i32 {
  return degree === Degree.Dipole ? LANE_COUNT : 2 * LANE_COUNT;
}

/** Degree 1 takes two vectors, and each higher degree takes four. */
function getHarmonicOffset(degree: Degree): i32 {
  const vectorCount = degree === Degree.Dipole ? 0 : 2 + 4 * (degree - Degree.Quadrupole);
  return i32(offsetof<Pair>()) + vectorCount * VECTOR_BYTES;
}

/** Returns the size of a pair whose highest degree is `degree`. */
export function getPairBytes(degree: Degree): i32 {
  return getHarmonicOffset(degree + 1);
}
