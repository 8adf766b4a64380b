export const LANE_COUNT = 4;
export const FLOAT_BYTES = 4;
export const VECTOR_BYTES = LANE_COUNT * FLOAT_BYTES;
/** Loops over a row handle four vectors at a time. */
export const BLOCK_BYTES = 4 * VECTOR_BYTES;

/** Returns a·b + c, fused in the relaxed SIMD build. */
export function multiplyAdd(a: v128, b: v128, c: v128): v128 {
  if (ASC_FEATURE_RELAXED_SIMD) {
    return f32x4.relaxed_madd(a, b, c);
  }
  return f32x4.add(f32x4.mul(a, b), c);
}

/** Returns c − a·b, fused in the relaxed SIMD build. */
export function multiplySubtract(a: v128, b: v128, c: v128): v128 {
  if (ASC_FEATURE_RELAXED_SIMD) {
    return f32x4.relaxed_nmadd(a, b, c);
  }
  return f32x4.sub(c, f32x4.mul(a, b));
}

/** Returns vector number `index` from `address`. */
export function loadVector(address: usize, index: i32): v128 {
  return v128.load(address + index * VECTOR_BYTES);
}

export function storeVector(address: usize, index: i32, vector: v128): void {
  v128.store(address + index * VECTOR_BYTES, vector);
}

export function accumulateVector(address: usize, vector: v128): void {
  v128.store(address, f32x4.add(v128.load(address), vector));
}

/** Adds a·b to the vector at `address`. */
export function accumulateProduct(address: usize, a: v128, b: v128): void {
  v128.store(address, multiplyAdd(a, b, v128.load(address)));
}

export function computeInnerProducts(
  ax: v128,
  ay: v128,
  az: v128,
  bx: v128,
  by: v128,
  bz: v128
): v128 {
  return multiplyAdd(ax, bx, multiplyAdd(ay, by, f32x4.mul(az, bz)));
}

export function computeSquaredLengths(x: v128, y: v128, z: v128): v128 {
  return computeInnerProducts(x, y, z, x, y, z);
}

export function sumLanes(vector: v128): f32 {
  const halves = f32x4.add(vector, v128.shuffle<f32>(vector, vector, 2, 3, 0, 1));
  return f32x4.extract_lane(halves, 0) + f32x4.extract_lane(halves, 1);
}

/** Returns a vector that holds the lane sum of each argument. */
export function sumLanesOfEach(a: v128, b: v128, c: v128, d: v128): v128 {
  const ab = f32x4.add(v128.shuffle<f32>(a, b, 0, 4, 1, 5), v128.shuffle<f32>(a, b, 2, 6, 3, 7));
  const cd = f32x4.add(v128.shuffle<f32>(c, d, 0, 4, 1, 5), v128.shuffle<f32>(c, d, 2, 6, 3, 7));
  return f32x4.add(v128.shuffle<f32>(ab, cd, 0, 1, 4, 5), v128.shuffle<f32>(ab, cd, 2, 3, 6, 7));
}

// The functions below take addresses of `count` floats, where `count` is a multiple of 16.

export function computeDotProduct(left: usize, right: usize, count: i32): f32 {
  let sum = f32x4.splat(0);
  let offset = 0;
  do {
    const a = left + offset;
    const b = right + offset;
    let block = f32x4.mul(loadVector(a, 0), loadVector(b, 0));
    block = multiplyAdd(loadVector(a, 1), loadVector(b, 1), block);
    block = multiplyAdd(loadVector(a, 2), loadVector(b, 2), block);
    block = multiplyAdd(loadVector(a, 3), loadVector(b, 3), block);
    sum = f32x4.add(sum, block);
    offset += BLOCK_BYTES;
  } while (offset < count * FLOAT_BYTES);
  return sumLanes(sum);
}

/** For a few values, this is faster than `memory.fill`, which calls the host. */
export function clearValues(target: usize, count: i32): void {
  for (let offset = 0; offset < count * FLOAT_BYTES; offset += VECTOR_BYTES) {
    v128.store(target + offset, f32x4.splat(0));
  }
}

/** target = scale · source */
export function copyScaled(target: usize, source: usize, scale: f32, count: i32): void {
  const scales = f32x4.splat(scale);
  let offset = 0;
  do {
    const to = target + offset;
    const from = source + offset;
    storeVector(to, 0, f32x4.mul(scales, loadVector(from, 0)));
    storeVector(to, 1, f32x4.mul(scales, loadVector(from, 1)));
    storeVector(to, 2, f32x4.mul(scales, loadVector(from, 2)));
    storeVector(to, 3, f32x4.mul(scales, loadVector(from, 3)));
    offset += BLOCK_BYTES;
  } while (offset < count * FLOAT_BYTES);
}

/** target = targetScale · target + sourceScale · source */
export function combineScaled(
  target: usize,
  targetScale: f32,
  source: usize,
  sourceScale: f32,
  count: i32
): void {
  const a = f32x4.splat(targetScale);
  const b = f32x4.splat(sourceScale);
  let offset = 0;
  do {
    const to = target + offset;
    const from = source + offset;
    storeVector(to, 0, multiplyAdd(a, loadVector(to, 0), f32x4.mul(b, loadVector(from, 0))));
    storeVector(to, 1, multiplyAdd(a, loadVector(to, 1), f32x4.mul(b, loadVector(from, 1))));
    storeVector(to, 2, multiplyAdd(a, loadVector(to, 2), f32x4.mul(b, loadVector(from, 2))));
    storeVector(to, 3, multiplyAdd(a, loadVector(to, 3), f32x4.mul(b, loadVector(from, 3))));
    offset += BLOCK_BYTES;
  } while (offset < count * FLOAT_BYTES);
}

/** target += scale · source */
export function addScaled(target: usize, source: usize, scale: f32, count: i32): void {
  combineScaled(target, 1, source, scale, count);
}
