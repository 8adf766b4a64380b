import { Degree } from './harmonics';
import { FLOAT_BYTES, VECTOR_BYTES, accumulateVector, multiplyAdd, sumLanes } from './simd';

const HARMONIC_COUNT = (Degree.Octupole + 1) * (Degree.Octupole + 1);

/**
 * Two atoms within their cutoff: their geometry, and the energy's gradient with respect to it.
 * The spherical harmonics follow the fields in memory, and then one gradient vector for each.
 */
@unmanaged
export class Pair {
  first: i32;
  second: i32;
  distance: f32;
  inverseCutoff: f32;
  /** t = r / cutoff */
  reducedDistance: f32;
  /** ∂E/∂r at fixed filters. */
  distanceGradient: f32;
  /** Only a near pair has harmonics of degree 2 and 3. */
  isNear: bool;
  /** The first row of the pair's interval in the filter splines. */
  splineRow: i32;
  /** The position s within the interval, from 0 to 1, in every lane. */
  intervalPosition: v128;
  /** The lanes of a gradient vector sum to the derivative, here by s. */
  positionGradient: v128;

  /** Degree l starts at `index` l². Degree 1 is the unit vector from the first atom to the second. */
  getHarmonic(index: i32): f32 {
    return load<f32>(this.getHarmonicAddress(index));
  }

  /** Also clears the harmonic's gradient. */
  setHarmonic(index: i32, value: f32): void {
    store<f32>(this.getHarmonicAddress(index), value);
    v128.store(this.getGradientAddress(index), f32x4.splat(0));
  }

  getHarmonicGradient(index: i32): f32 {
    return sumLanes(v128.load(this.getGradientAddress(index)));
  }

  /** Returns one harmonic in every lane. */
  loadHarmonic(degree: Degree, component: i32): v128 {
    return v128.load32_splat(this.getHarmonicAddress(degree * degree + component));
  }

  addHarmonicGradient(degree: Degree, component: i32, lanes: v128): void {
    accumulateVector(this.getGradientAddress(degree * degree + component), 0, lanes);
  }

  addFilterGradient(filterGradient: v128, filterSlope: v128): void {
    this.positionGradient = multiplyAdd(filterGradient, filterSlope, this.positionGradient);
  }

  private getHarmonicAddress(index: i32): usize {
    return changetype<usize>(this) + (offsetof<Pair>() + index * FLOAT_BYTES);
  }

  private getGradientAddress(index: i32): usize {
    return this.getHarmonicAddress(HARMONIC_COUNT + (index * VECTOR_BYTES) / FLOAT_BYTES);
  }
}

export const PAIR_BYTES = i32(offsetof<Pair>()) + HARMONIC_COUNT * (FLOAT_BYTES + VECTOR_BYTES);
