import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';

import { clampToRange } from '@/src/chemistry/limits';

import type { ChartAxis, ChartData, ChartMark, ChartPoint, ChartSeries } from './chartData';
import { computeRange, computeTicks, type AxisTick } from './chartScale';

// All lengths are in pt.
export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 0.62 * LABEL_FONT_SIZE;
const LABEL_GAP = 4;
const MIN_Y_AXIS_WIDTH = 20;
const PLOT_PADDING = 8;
const MIN_X_TICK_SPACING = 56;
const MIN_Y_TICK_SPACING = 22;
const MAX_Y_TICK_COUNT = 7;
const MARK_LABEL_ROWS = [0, 1];
const BAR_WIDTH_FRACTION = 0.85;

const CURVES = { line: curveLinear, smooth: curveMonotoneX, steps: curveStepAfter };

type Scale = ScaleLinear<number, number>;

export interface ChartLabel {
  text: string;
  left: number;
  top: number;
  width: number;
}

export interface ChartLayout {
  plot: { left: number; right: number; top: number; bottom: number };
  scaleX: Scale;
  scaleY: Scale;
  /** The y coordinate of each tick. */
  gridLines: number[];
  /** One SVG path per series. */
  paths: string[];
  tickLabels: ChartLabel[];
  markLabels: ChartLabel[];
}

export function computeChartLayout(chart: ChartData, width: number, height: number): ChartLayout {
  const points = chart.series.flatMap(series => series.points);
  const yValues = [...points.map(point => point.y), chart.baselineY].filter(
    value => typeof value === 'number'
  );

  // The first row of mark labels lies above the curves.
  const top = chart.marks?.length ? LABEL_HEIGHT + LABEL_GAP : PLOT_PADDING;
  const bottom =
    height - (chart.xAxis.ticks?.length === 0 ? PLOT_PADDING : LABEL_HEIGHT + LABEL_GAP);
  const yTickCount = Math.min(MAX_Y_TICK_COUNT, 1 + (bottom - top) / MIN_Y_TICK_SPACING);
  const yAxis = resolveAxis(chart.yAxis, yValues, yTickCount);
  const scaleY = scaleLinear(yAxis.domain, [bottom, top]);

  const yLabelWidths = yAxis.ticks.map(tick => estimateWidth(tick.label));
  const left = Math.max(MIN_Y_AXIS_WIDTH, ...yLabelWidths) + LABEL_GAP;
  const right = width - PLOT_PADDING;
  const xValues = points.map(point => point.x);
  const xAxis = resolveAxis(chart.xAxis, xValues, (right - left) / MIN_X_TICK_SPACING);
  const scaleX = scaleLinear(xAxis.domain, [left, right]);

  const yLabels = yAxis.ticks.map(({ value, label }, index) =>
    createLabel(label, left - LABEL_GAP - yLabelWidths[index], scaleY(value) - LABEL_HEIGHT / 2)
  );
  const xLabels = xAxis.ticks.map(({ value, label }, index) => {
    const text = index === 0 && !chart.xAxis.ticks ? appendUnit(label, chart.xAxis.unit) : label;
    const centeredLeft = scaleX(value) - estimateWidth(text) / 2;
    const leftRange = { min: 0, max: width - estimateWidth(text) };
    return createLabel(text, clampToRange(centeredLeft, leftRange), bottom + LABEL_GAP);
  });

  return {
    plot: { left, right, top, bottom },
    scaleX,
    scaleY,
    gridLines: yAxis.ticks.map(tick => scaleY(tick.value)),
    paths: chart.series.map(series => createPath(series, scaleX, scaleY)),
    tickLabels: [...yLabels, ...xLabels],
    markLabels: positionMarkLabels(chart.marks ?? [], scaleX, left),
  };
}

function appendUnit(label: string, unit: string): string {
  return unit === '°' ? `${label}°` : `${label} ${unit}`;
}

function resolveAxis(
  axis: ChartAxis,
  values: readonly number[],
  maxTickCount: number
): { domain: number[]; ticks: readonly AxisTick[] } {
  const range = axis.range ?? computeRange(values, axis.minSpan ?? 0);
  const ticks = axis.ticks ?? computeTicks(range, maxTickCount, axis);
  return { domain: axis.isReversed ? [range.max, range.min] : [range.min, range.max], ticks };
}

function createPath({ points, shape = 'line' }: ChartSeries, scaleX: Scale, scaleY: Scale): string {
  if (shape === 'bars') {
    return createBarPath(points, scaleX, scaleY);
  }
  const generatePath = line<ChartPoint>()
    .defined(point => point.y !== null)
    .x(point => scaleX(point.x))
    .y(point => scaleY(point.y ?? 0))
    .curve(CURVES[shape]);
  return generatePath(points) ?? '';
}

function createBarPath(points: readonly ChartPoint[], scaleX: Scale, scaleY: Scale): string {
  const spacing = points.length > 1 ? scaleX(points[1].x) - scaleX(points[0].x) : PLOT_PADDING;
  const width = BAR_WIDTH_FRACTION * spacing;
  const bars = points.map(
    ({ x, y }) => `M${scaleX(x) - width / 2},${scaleY(0)}V${scaleY(y ?? 0)}h${width}V${scaleY(0)}Z`
  );
  return bars.join('');
}

/** Later marks take their position first. A label that fits in no row is omitted. */
function positionMarkLabels(
  marks: readonly ChartMark[],
  scaleX: Scale,
  plotLeft: number
): ChartLabel[] {
  const labels: ChartLabel[] = [];
  for (const { x, label: text } of [...marks].reverse()) {
    const leftOfLine = scaleX(x) - LABEL_GAP - estimateWidth(text);
    const left = leftOfLine >= plotLeft ? leftOfLine : scaleX(x) + LABEL_GAP;
    const label = MARK_LABEL_ROWS.map(row => createLabel(text, left, row * LABEL_HEIGHT)).find(
      candidate => !labels.some(other => areOverlapping(candidate, other))
    );
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}

function areOverlapping(first: ChartLabel, second: ChartLabel): boolean {
  return (
    first.top === second.top &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width
  );
}

function createLabel(text: string, left: number, top: number): ChartLabel {
  return { text, left, top, width: estimateWidth(text) };
}

/** Labels use the monospace font. The margin keeps rounding from truncating one. */
function estimateWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + LABEL_GAP;
}
