import { FLOAT_BYTES } from './simd';

const CACHE_LINE_BYTES = 64;

/** A view of float32 rows, `rowBytes` apart. A view with `rowBytes` 0 repeats one row. */
export class Matrix {
  constructor(
    readonly address: usize,
    readonly rowCount: i32,
    readonly columnCount: i32,
    readonly rowBytes: i32
  ) {}

  /** Returns zeroed memory that starts on a cache line and is never freed. */
  static allocate(rowCount: i32, columnCount: i32): Matrix {
    const rowBytes = columnCount * FLOAT_BYTES;
    const address = heap.alloc(rowCount * rowBytes + CACHE_LINE_BYTES);
    const alignedAddress = address + CACHE_LINE_BYTES - (address % CACHE_LINE_BYTES);
    return new Matrix(alignedAddress, rowCount, columnCount, rowBytes);
  }

  getAddress(row: i32, column: i32 = 0): usize {
    return this.address + row * this.rowBytes + column * FLOAT_BYTES;
  }

  getValue(row: i32, column: i32 = 0): f32 {
    return load<f32>(this.getAddress(row, column));
  }

  setValue(row: i32, column: i32, value: f32): void {
    store<f32>(this.getAddress(row, column), value);
  }

  /** Returns the first four columns of `row`. */
  loadRow(row: i32): v128 {
    return v128.load(this.getAddress(row));
  }

  storeRow(row: i32, values: v128): void {
    v128.store(this.getAddress(row), values);
  }

  /** Returns the first column of `row` in every lane. */
  loadSplat(row: i32): v128 {
    return v128.load32_splat(this.getAddress(row));
  }

  /** Zeroes the first `rowCount` rows of a matrix that is not a column slice. */
  clearRows(rowCount: i32): void {
    memory.fill(this.address, 0, rowCount * this.rowBytes);
  }

  // The methods below allocate, so only initialisation calls them.

  sliceColumns(firstColumn: i32, columnCount: i32): Matrix {
    return new Matrix(this.getAddress(0, firstColumn), this.rowCount, columnCount, this.rowBytes);
  }

  repeatRow(row: i32): Matrix {
    return new Matrix(this.getAddress(row), i32.MAX_VALUE, this.columnCount, 0);
  }

  reshapeRow(row: i32, rowCount: i32, columnCount: i32): Matrix {
    return new Matrix(this.getAddress(row), rowCount, columnCount, columnCount * FLOAT_BYTES);
  }

  createTranspose(): Matrix {
    const transpose = Matrix.allocate(this.columnCount, this.rowCount);
    for (let row = 0; row < this.rowCount; row++) {
      for (let column = 0; column < this.columnCount; column++) {
        transpose.setValue(column, row, this.getValue(row, column));
      }
    }
    return transpose;
  }
}
