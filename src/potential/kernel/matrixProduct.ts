import { FILTER_COUNT, UPDATE_HIDDEN_COUNT } from './architecture';
import { Matrix } from './matrix';
import { FLOAT_BYTES, VECTOR_BYTES, multiplyAdd } from './simd';

/** The addend of a plain product, as wide as the widest one: the mixing of the experts. */
export const ZEROS = Matrix.allocate(1, FILTER_COUNT * UPDATE_HIDDEN_COUNT).repeatRow(0);

/** A tile of 2 rows × 4 vectors and its operands fit the 16 registers of x86-64. */
const TILE_BYTES = 4 * VECTOR_BYTES;

/**
 * Sets output = input · weights + addend in rows [startRow, endRow). `addend` may be `output`.
 * `weights.columnCount` must be a multiple of 4.
 */
export function multiplyRows(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  startRow: i32,
  endRow: i32
): void {
  const outputBytes = weights.columnCount * FLOAT_BYTES;
  for (let upperRow = startRow; upperRow < endRow; upperRow += 2) {
    // The last of an odd number of rows fills both halves of its tile.
    const lowerRow = min(upperRow + 1, endRow - 1);
    let offset = 0;
    for (; offset + TILE_BYTES <= outputBytes; offset += TILE_BYTES) {
      multiplyTile(output, input, weights, addend, upperRow, lowerRow, offset, 4);
    }
    // Each call has a constant count, so that the compiler removes the unused vectors.
    const remainingCount = (outputBytes - offset) / VECTOR_BYTES;
    if (remainingCount === 3) {
      multiplyTile(output, input, weights, addend, upperRow, lowerRow, offset, 3);
    } else if (remainingCount === 2) {
      multiplyTile(output, input, weights, addend, upperRow, lowerRow, offset, 2);
    } else if (remainingCount === 1) {
      multiplyTile(output, input, weights, addend, upperRow, lowerRow, offset, 1);
    }
  }
}

/** Computes `vectorCount` vectors, at most four, from byte `offset` of both rows. */
function multiplyTile(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  upperRow: i32,
  lowerRow: i32,
  offset: i32,
  vectorCount: i32
): void {
  const zero = f32x4.splat(0);
  const upperAddend = addend.getAddress(upperRow) + offset;
  const lowerAddend = addend.getAddress(lowerRow) + offset;
  let upper0 = v128.load(upperAddend);
  let lower0 = v128.load(lowerAddend);
  let upper1 = vectorCount > 1 ? v128.load(upperAddend, VECTOR_BYTES) : zero;
  let lower1 = vectorCount > 1 ? v128.load(lowerAddend, VECTOR_BYTES) : zero;
  let upper2 = vectorCount > 2 ? v128.load(upperAddend, 2 * VECTOR_BYTES) : zero;
  let lower2 = vectorCount > 2 ? v128.load(lowerAddend, 2 * VECTOR_BYTES) : zero;
  let upper3 = vectorCount > 3 ? v128.load(upperAddend, 3 * VECTOR_BYTES) : zero;
  let lower3 = vectorCount > 3 ? v128.load(lowerAddend, 3 * VECTOR_BYTES) : zero;

  const weightRowBytes = weights.rowBytes;
  let weightRow = weights.address + offset;
  let upperInput = input.getAddress(upperRow);
  let lowerInput = input.getAddress(lowerRow);
  const upperInputEnd = upperInput + weights.rowCount * FLOAT_BYTES;
  do {
    const upperValue = v128.load32_splat(upperInput);
    const lowerValue = v128.load32_splat(lowerInput);
    const weight0 = v128.load(weightRow);
    upper0 = multiplyAdd(upperValue, weight0, upper0);
    lower0 = multiplyAdd(lowerValue, weight0, lower0);
    if (vectorCount > 1) {
      const weight1 = v128.load(weightRow, VECTOR_BYTES);
      upper1 = multiplyAdd(upperValue, weight1, upper1);
      lower1 = multiplyAdd(lowerValue, weight1, lower1);
    }
    if (vectorCount > 2) {
      const weight2 = v128.load(weightRow, 2 * VECTOR_BYTES);
      upper2 = multiplyAdd(upperValue, weight2, upper2);
      lower2 = multiplyAdd(lowerValue, weight2, lower2);
    }
    if (vectorCount > 3) {
      const weight3 = v128.load(weightRow, 3 * VECTOR_BYTES);
      upper3 = multiplyAdd(upperValue, weight3, upper3);
      lower3 = multiplyAdd(lowerValue, weight3, lower3);
    }
    weightRow += weightRowBytes;
    upperInput += FLOAT_BYTES;
    lowerInput += FLOAT_BYTES;
  } while (upperInput < upperInputEnd);

  const upperOutput = output.getAddress(upperRow) + offset;
  const lowerOutput = output.getAddress(lowerRow) + offset;
  v128.store(upperOutput, upper0);
  v128.store(lowerOutput, lower0);
  if (vectorCount > 1) {
    v128.store(upperOutput, upper1, VECTOR_BYTES);
    v128.store(lowerOutput, lower1, VECTOR_BYTES);
  }
  if (vectorCount > 2) {
    v128.store(upperOutput, upper2, 2 * VECTOR_BYTES);
    v128.store(lowerOutput, lower2, 2 * VECTOR_BYTES);
  }
  if (vectorCount > 3) {
    v128.store(upperOutput, upper3, 3 * VECTOR_BYTES);
    v128.store(lowerOutput, lower3, 3 * VECTOR_BYTES);
  }
}
