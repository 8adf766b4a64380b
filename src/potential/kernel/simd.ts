export const LANE_COUNT = 4;
export const FLOAT_BYTES = 4;
export const VECTOR_BYTES = LANE_COUNT * FLOAT_BYTES;
/** Loops over a row handle two vectors at a time. */
export const BLOCK_BYTES = 2 * VECTOR_BYTES;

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

export function accumulateVector(address: usize, offset: usize, vector: v128): void {
  v128.store(address + offset, f32x4.add(v128.load(address + offset), vector));
}

/** Adds a·b to the vector at `address + offset`. A constant `offset` costs no instruction. */
export function accumulateProduct(address: usize, offset: usize, a: v128, b: v128): void {
  v128.store(address + offset, multiplyAdd(a, b, v128.load(address + offset)));
}

export function computeSquaredLengths(x: v128, y: v128, z: v128): v128 {
  return multiplyAdd(x, x, multiplyAdd(y, y, f32x4.mul(z, z)));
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

// The functions below take addresses of `count` floats, where `count` is a multiple of 8.

export function computeDotProduct(left: usize, right: usize, count: i32): f32 {
  let sum = f32x4.splat(0);
  for (let offset = 0; offset < count * FLOAT_BYTES; offset += BLOCK_BYTES) {
    const a = left + offset;
    const b = right + offset;
    let block = f32x4.mul(v128.load(a), v128.load(b));
    block = multiplyAdd(v128.load(a, VECTOR_BYTES), v128.load(b, VECTOR_BYTES), block);
    sum = f32x4.add(sum, block);
  }
  return sumLanes(sum);
}

/** target = scale · source */
export function copyScaled(target: usize, source: usize, scale: f32, count: i32): void {
  const scales = f32x4.splat(scale);
  for (let offset = 0; offset < count * FLOAT_BYTES; offset += BLOCK_BYTES) {
    const to = target + offset;
    const from = source + offset;
    v128.store(to, f32x4.mul(scales, v128.load(from)));
    v128.store(to + VECTOR_BYTES, f32x4.mul(scales, v128.load(from + VECTOR_BYTES)));
  }
}

/** target += scale · source */
export function addScaled(target: usize, source: usize, scale: f32, count: i32): void {
  const scales = f32x4.splat(scale);
  for (let offset = 0; offset < count * FLOAT_BYTES; offset += BLOCK_BYTES) {
    const to = target + offset;
    const from = source + offset;
    accumulateProduct(to, 0, scales, v128.load(from));
    accumulateProduct(to, VECTOR_BYTES, scales, v128.load(from + VECTOR_BYTES));
  }
}
