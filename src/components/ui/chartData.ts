import type { ColorName } from '@/constants/Colors';
import type { NumericRange } from '@/src/chemistry/limits';

import type { AxisTick } from './chartScale';

export interface ChartPoint {
  x: number;
  /** Null leaves a gap in the curve. */
  y: number | null;
}

export interface ChartSeries {
  /** Unique within a chart. */
  label: string;
  color: ColorName;
  /** In ascending order of x. Bars must be evenly spaced. */
  points: readonly ChartPoint[];
  /** Default `line`. */
  shape?: 'line' | 'smooth' | 'steps' | 'bars';
  isDashed?: boolean;
}

export interface ChartAxis {
  /** The quantity, such as `Time`. */
  label: string;
  unit: string;
  /** Defaults to the range of the points. */
  range?: NumericRange;
  /** The default range spans at least this much, so that a flat curve stays flat. */
  minSpan?: number;
  /** Defaults to round values. An empty list hides the axis. */
  ticks?: readonly AxisTick[];
  /** Writes a plus before positive ticks. */
  isSigned?: boolean;
  /** Omits fractional ticks. */
  isInteger?: boolean;
  /** Values descend along the axis. */
  isReversed?: boolean;
}

/** A dotted vertical line with a label. */
export interface ChartMark {
  x: number;
  label: string;
}

/** What a chart plots. Its drawing, its picture and its CSV file are all made from this. */
export interface ChartData {
  title: string;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** The first is drawn on top. */
  series: readonly ChartSeries[];
  /** In ascending order of x. */
  marks?: readonly ChartMark[];
  /** A horizontal line, which the default y range includes. */
  baselineY?: number;
}

export type SeriesStyle = Pick<ChartSeries, 'label' | 'color' | 'isDashed'>;

/** Without a colour it is a note. */
export interface LegendEntry extends Partial<SeriesStyle> {
  label: string;
  /** The series' value at the cursor. */
  valueText?: string;
}

/** Returns the point of `series` at exactly `x`, for use as a marker. */
export function findPointAt(series: ChartSeries, x: number): { x: number; y: number } | undefined {
  const y = series.points.find(point => point.x === x)?.y;
  return typeof y === 'number' ? { x, y } : undefined;
}

/** Returns a title such as `Time (ps)`. */
export function formatAxisTitle({ label, unit }: ChartAxis): string {
  return `${label} (${unit})`;
}
