// Looks up the arrays of assets/model/weights.safetensors by name.

import { ARRAY_COLUMN_COUNTS, ARRAY_NAMES, ARRAY_OFFSETS, ARRAY_ROW_COUNTS } from './architecture';
import { Matrix } from './matrix';
import { FLOAT_BYTES } from './simd';

/** The arrays whose names start with `prefix`, in the data at `address`. */
export class ArrayGroup {
  constructor(
    private readonly address: usize,
    private readonly prefix: string
  ) {}

  getGroup(name: string): ArrayGroup {
    return new ArrayGroup(this.address, `${this.prefix}${name}.`);
  }

  /** The array's last axis gives the columns, and the other axes give the rows. */
  getMatrix(name: string): Matrix {
    const index = ARRAY_NAMES.indexOf(this.prefix + name);
    assert(index >= 0);
    const columnCount = ARRAY_COLUMN_COUNTS[index];
    const address = this.address + ARRAY_OFFSETS[index];
    return new Matrix(address, ARRAY_ROW_COUNTS[index], columnCount, columnCount * FLOAT_BYTES);
  }
}
