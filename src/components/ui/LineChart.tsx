import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/Typography';
import { isInRange, type NumericRange } from '@/src/chemistry/limits';
import { useTheme } from '@/src/context/theme';

import { computeRange, computeTicks, createScale } from './chartScale';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSeries {
  id: string;
  color: string;
  points: readonly ChartPoint[];
}

interface LineChartProps {
  /** Keep its identity while only `cursorX` or `marker` changes, and the curves are not rebuilt. */
  series: readonly ChartSeries[];
  accessibilityLabel: string;
  /** Defaults to the range of the points. */
  xRange?: NumericRange;
  /** Labels the x axis, with this unit after the first tick. */
  xUnit?: string;
  /** The y axis spans at least this much, so that a flat curve stays flat. */
  minYSpan?: number;
  /** Draws a vertical line. */
  cursorX?: number;
  /** Draws a dot. */
  marker?: ChartPoint;
  /** Draws a dotted horizontal line, and keeps it in view. */
  baselineY?: number;
  /** Writes a plus before positive y ticks. */
  signed?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MARKER_RADIUS = 5;
const LABEL_FONT_SIZE = 11;
const CHARACTER_WIDTH = 0.62 * LABEL_FONT_SIZE;
const LABEL_GAP = 6;
const Y_AXIS_WIDTH = 48;
const X_AXIS_HEIGHT = 20;
const PLOT_PADDING = 7;
const MIN_X_TICK_SPACING = 56;
const MIN_Y_TICK_SPACING = 17;
const MAX_Y_TICK_COUNT = 8;

/** Curves over shared axes with round ticks. It fills the space that its parent leaves. */
export function LineChart({
  series,
  accessibilityLabel,
  xRange,
  xUnit,
  minYSpan = 0.1,
  cursorX,
  marker,
  baselineY,
  signed = false,
  style,
}: LineChartProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const right = width - PLOT_PADDING;
  const bottom = height - (xUnit === undefined ? PLOT_PADDING : X_AXIS_HEIGHT);

  const { xDomain, yDomain, scaleX, scaleY, polylines } = useMemo(() => {
    const points = series.flatMap(curve => curve.points);
    const xValues = points.map(point => point.x);
    const yValues = points.map(point => point.y).concat(baselineY ?? []);
    const xDomain = xRange ?? computeRange(xValues, 0);
    const yDomain = computeRange(yValues, minYSpan);
    const scaleX = createScale(xDomain, Y_AXIS_WIDTH, right);
    const scaleY = createScale(yDomain, bottom, PLOT_PADDING);
    // The first curve is drawn last, on top.
    const polylines = [...series]
      .reverse()
      .map(curve => (
        <Polyline
          key={curve.id}
          points={curve.points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')}
          stroke={curve.color}
        />
      ));
    return { xDomain, yDomain, scaleX, scaleY, polylines };
  }, [series, xRange, minYSpan, baselineY, right, bottom]);

  const yTickCount = Math.min(MAX_Y_TICK_COUNT, (bottom - PLOT_PADDING) / MIN_Y_TICK_SPACING);
  const yTicks = computeTicks(yDomain, yTickCount, signed);
  const xTicks =
    xUnit === undefined ? [] : computeTicks(xDomain, (right - Y_AXIS_WIDTH) / MIN_X_TICK_SPACING);
  const getHorizontalLine = (y: number) => ({ x1: Y_AXIS_WIDTH, x2: right, y1: y, y2: y });

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.chart, style]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <G fill={colors.textMuted} fontFamily={FONT_FAMILIES.mono} fontSize={LABEL_FONT_SIZE}>
            {yTicks.map(({ value, label }) => (
              <G key={label}>
                <Line {...getHorizontalLine(scaleY(value))} stroke={colors.track} />
                <SvgText x={Y_AXIS_WIDTH - LABEL_GAP} y={scaleY(value)} dy={4} textAnchor="end">
                  {label}
                </SvgText>
              </G>
            ))}
            {xTicks.map(({ value, label }, index) => {
              const text = index === 0 ? `${label} ${xUnit}` : label;
              const centeredX = scaleX(value) - (text.length * CHARACTER_WIDTH) / 2;
              const x = Math.min(centeredX, width - text.length * CHARACTER_WIDTH);
              return (
                <SvgText key={label} x={x} y={height - 3}>
                  {text}
                </SvgText>
              );
            })}
          </G>
          {baselineY !== undefined && (
            <Line
              {...getHorizontalLine(scaleY(baselineY))}
              stroke={colors.textMuted}
              strokeDasharray="1 4"
            />
          )}
          <G fill="none" strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
            {polylines}
          </G>
          {cursorX !== undefined && isInRange(cursorX, xDomain) && (
            <Line x1={scaleX(cursorX)} x2={scaleX(cursorX)} y2={bottom + 4} stroke={colors.text} />
          )}
          {marker && (
            <Circle
              cx={scaleX(marker.x)}
              cy={scaleY(marker.y)}
              r={MARKER_RADIUS}
              fill={colors.warning}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
});
