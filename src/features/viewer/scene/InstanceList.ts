export const FLOATS_PER_INSTANCE = 4;

const INITIAL_CAPACITY = 16;

/** A growable list of `vec4` values, one per drawn instance. */
export class InstanceList {
  /** Replaced by a larger array when it is full. */
  data = new Float32Array(FLOATS_PER_INSTANCE * INITIAL_CAPACITY);
  count = 0;

  private capacity = INITIAL_CAPACITY;

  clear(): void {
    this.count = 0;
  }

  push(x: number, y: number, z: number, w: number): void {
    if (this.count === this.capacity) {
      this.doubleCapacity();
    }
    const { data } = this;
    const offset = FLOATS_PER_INSTANCE * this.count++;
    data[offset] = x;
    data[offset + 1] = y;
    data[offset + 2] = z;
    data[offset + 3] = w;
  }

  getInstance(index: number): number[] {
    const offset = FLOATS_PER_INSTANCE * index;
    return Array.from(this.data.subarray(offset, offset + FLOATS_PER_INSTANCE));
  }

  private doubleCapacity(): void {
    this.capacity *= 2;
    const data = new Float32Array(FLOATS_PER_INSTANCE * this.capacity);
    data.set(this.data);
    this.data = data;
  }
}
