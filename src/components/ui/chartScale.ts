import { scaleLinear } from 'd3-scale';

import type { NumericRange } from '@/src/chemistry/limits';

export interface AxisTick {
  value: number;
  label: string;
}

/** Returns the range of `values`, widened about its middle to at least `minSpan`. */
export function computeRange(values: readonly number[], minSpan: number): NumericRange {
  if (values.length === 0) {
    return { min: 0, max: minSpan };
  }
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** Returns ticks at round values, at most `maxTickCount` of them if two or more are allowed. */
export function computeTicks(
  { min, max }: NumericRange,
  maxTickCount: number,
  { isSigned = false, isInteger = false } = {}
): AxisTick[] {
  if (min === max) {
    return [];
  }
  const scale = scaleLinear().domain([min, max]);
  // d3 takes the count as a hint, which it may exceed.
  let countHint = Math.max(1, Math.min(maxTickCount, isInteger ? max - min : Infinity));
  while (countHint > 1 && scale.ticks(countHint).length > maxTickCount) {
    countHint -= 0.5;
  }
  const formatTick = scale.tickFormat(countHint, isSigned ? '+f' : 'f');
  return scale
    .ticks(countHint)
    .map(value => ({ value, label: value === 0 ? '0' : formatTick(value) }));
}

/** Uses a typographic minus, and a plus when `signed`. A value that rounds to zero has no sign. */
export function formatChartValue(value: number, decimalCount: number, signed = false): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) {
    return digits;
  }
  const positiveSign = signed ? '+' : '';
  return (value < 0 ? '−' : positiveSign) + digits;
}
