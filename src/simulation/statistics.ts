export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Of an even count of values, returns the upper of the two in the middle. */
export function computeMedian(values: ArrayLike<number>): number {
  return new Float64Array(values).sort()[Math.floor(values.length / 2)];
}
