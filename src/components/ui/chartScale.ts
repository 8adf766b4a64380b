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

/** Returns the linear map from `range` to the coordinates `start`…`end`. */
export function createScale(range: NumericRange, start: number, end: number) {
  const span = range.max - range.min;
  return (value: number) =>
    span > 0 ? start + ((value - range.min) / span) * (end - start) : start;
}

/** Returns ticks at multiples of 1, 2 or 5 times a power of ten, at most `maxTickCount` of them. */
export function computeTicks(
  range: NumericRange,
  maxTickCount: number,
  signed = false
): AxisTick[] {
  const minInterval = (range.max - range.min) / maxTickCount;
  if (!(minInterval > 0)) {
    return [];
  }
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval = magnitude * ([1, 2, 5].find(factor => factor * magnitude > minInterval) ?? 10);
  const decimalCount = Math.max(0, -Math.floor(Math.log10(interval)));

  const ticks: AxisTick[] = [];
  for (let index = Math.ceil(range.min / interval); index * interval <= range.max; index++) {
    const value = index * interval;
    ticks.push({ value, label: index === 0 ? '0' : formatChartValue(value, decimalCount, signed) });
  }
  return ticks;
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
