import { FILTER_COUNT, UPDATE_HIDDEN_COUNT } from './architecture';
import { Matrix } from './matrix';
import { multiplyTile } from './matrixTile';
import { LANE_COUNT } from './simd';

/** The addend of a plain product, as wide as the widest one: the mixing of the experts. */
export const ZEROS = Matrix.allocate(1, FILTER_COUNT * UPDATE_HIDDEN_COUNT).repeatRow(0);

/** JavaScriptCore keeps a tile of 2 × 5 in registers. V8, which runs the relaxed build, does not. */
const HAS_WIDE_TILE = !ASC_FEATURE_RELAXED_SIMD;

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
  // A tile of 2 rows × 4 vectors and its operands fit the 16 registers of x86-64.
  for (let column = 0; column < weights.columnCount;) {
    const vectorCount = (weights.columnCount - column) / LANE_COUNT;
    if (HAS_WIDE_TILE && vectorCount % 5 === 0) {
      column = multiplyColumns(output, input, weights, addend, startRow, endRow, column, 5);
    } else if (vectorCount >= 4 && vectorCount !== 6) {
      column = multiplyColumns(output, input, weights, addend, startRow, endRow, column, 4);
    } else if (vectorCount >= 3) {
      column = multiplyColumns(output, input, weights, addend, startRow, endRow, column, 3);
    } else {
      column = multiplyColumns(output, input, weights, addend, startRow, endRow, column, 1);
    }
  }
}

/** Computes `vectorCount` vectors of each row from `column` on, and returns the next column. */
function multiplyColumns(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  startRow: i32,
  endRow: i32,
  column: i32,
  vectorCount: i32
): i32 {
  let row = startRow;
  for (; row + 2 <= endRow; row += 2) {
    multiplyTileAt(output, input, weights, addend, row, column, 2, vectorCount);
  }
  if (row < endRow) {
    multiplyTileAt(output, input, weights, addend, row, column, 1, vectorCount);
  }
  return column + vectorCount * LANE_COUNT;
}

function multiplyTileAt(
  output: Matrix,
  input: Matrix,
  weights: Matrix,
  addend: Matrix,
  row: i32,
  column: i32,
  rowCount: i32,
  vectorCount: i32
): void {
  multiplyTile(
    output.getAddress(row, column),
    output.rowBytes,
    input.getAddress(row),
    input.rowBytes,
    weights.getAddress(0, column),
    weights.rowBytes,
    addend.getAddress(row, column),
    addend.rowBytes,
    weights.rowCount,
    rowCount,
    vectorCount
  );
}
