import { UPDATE_HIDDEN_COUNT, UPDATE_INPUT_COUNT } from './architecture';
import { Matrix } from './matrix';
import { BLOCK_BYTES, FLOAT_BYTES, VECTOR_BYTES, multiplyAdd } from './simd';

/** The addend of a plain product, as wide as the widest one: the mixing of the experts. */
export const ZEROS = Matrix.allocate(1, UPDATE_INPUT_COUNT * UPDATE_HIDDEN_COUNT).repeatRow(0);

/**
 * Sets output = input · weights + addend in rows [startRow, endRow). `addend` may be `output`.
 * `weights.columnCount` must be a multiple of 16.
 */
export function multiplyRows(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  startRow: i32,
  endRow: i32
): void {
  const inputBytes = weights.rowCount * FLOAT_BYTES;
  const outputBytes = weights.columnCount * FLOAT_BYTES;
  const weightRowBytes = weights.rowBytes;

  // A tile of 2 rows × 4 vectors and its operands fit the 16 registers of x86-64.
  for (let upperRow = startRow; upperRow < endRow; upperRow += 2) {
    // The last of an odd number of rows fills both halves of its tile.
    const lowerRow = min(upperRow + 1, endRow - 1);

    for (let tileOffset = 0; tileOffset < outputBytes; tileOffset += BLOCK_BYTES) {
      const upperAddend = addend.getAddress(upperRow) + tileOffset;
      const lowerAddend = addend.getAddress(lowerRow) + tileOffset;
      let upper0 = v128.load(upperAddend);
      let upper1 = v128.load(upperAddend, VECTOR_BYTES);
      let upper2 = v128.load(upperAddend, 2 * VECTOR_BYTES);
      let upper3 = v128.load(upperAddend, 3 * VECTOR_BYTES);
      let lower0 = v128.load(lowerAddend);
      let lower1 = v128.load(lowerAddend, VECTOR_BYTES);
      let lower2 = v128.load(lowerAddend, 2 * VECTOR_BYTES);
      let lower3 = v128.load(lowerAddend, 3 * VECTOR_BYTES);

      let weightRow = weights.address + tileOffset;
      let upperInput = input.getAddress(upperRow);
      let lowerInput = input.getAddress(lowerRow);
      const upperInputEnd = upperInput + inputBytes;
      do {
        const upperValue = v128.load32_splat(upperInput);
        const lowerValue = v128.load32_splat(lowerInput);
        const weight0 = v128.load(weightRow);
        upper0 = multiplyAdd(upperValue, weight0, upper0);
        lower0 = multiplyAdd(lowerValue, weight0, lower0);
        const weight1 = v128.load(weightRow, VECTOR_BYTES);
        upper1 = multiplyAdd(upperValue, weight1, upper1);
        lower1 = multiplyAdd(lowerValue, weight1, lower1);
        const weight2 = v128.load(weightRow, 2 * VECTOR_BYTES);
        upper2 = multiplyAdd(upperValue, weight2, upper2);
        lower2 = multiplyAdd(lowerValue, weight2, lower2);
        const weight3 = v128.load(weightRow, 3 * VECTOR_BYTES);
        upper3 = multiplyAdd(upperValue, weight3, upper3);
        lower3 = multiplyAdd(lowerValue, weight3, lower3);
        weightRow += weightRowBytes;
        upperInput += FLOAT_BYTES;
        lowerInput += FLOAT_BYTES;
      } while (upperInput < upperInputEnd);

      storeTileRow(output.getAddress(upperRow) + tileOffset, upper0, upper1, upper2, upper3);
      storeTileRow(output.getAddress(lowerRow) + tileOffset, lower0, lower1, lower2, lower3);
    }
  }
}

function storeTileRow(address: usize, a: v128, b: v128, c: v128, d: v128): void {
  v128.store(address, a);
  v128.store(address, b, VECTOR_BYTES);
  v128.store(address, c, 2 * VECTOR_BYTES);
  v128.store(address, d, 3 * VECTOR_BYTES);
}
