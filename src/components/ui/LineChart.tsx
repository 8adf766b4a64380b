import { memo, useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '@/src/context/theme';

import type { ChartData, ChartSeries } from './chartData';
import {
  computeChartLayout,
  LABEL_FONT_SIZE,
  type ChartLabel,
  type ChartLayout,
} from './chartLayout';
import { ChartTouchArea } from './ChartTouchArea';
import { ControlText } from './Text';

const MARKER_RADIUS = 5;
const BAR_OPACITY = 0.45;

interface LineChartProps {
  /** Keep its identity while only `cursorX` or `marker` changes, and the curves are not redrawn. */
  chart: ChartData;
  /** Draws a vertical line. */
  cursorX?: number;
  /** Draws a dot. */
  marker?: { x: number; y: number };
  /** Receives the x value of a tap or a sideways drag. */
  onSelectX?: (x: number) => void;
  /** Defaults to the chart's title and unit. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Curves or bars over shared axes, for a `raised` surface. It fills the space that its parent leaves. */
export function LineChart({
  chart,
  cursorX,
  marker,
  onSelectX,
  accessibilityLabel = `${chart.title}, in ${chart.yAxis.unit}`,
  style,
}: LineChartProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const layout = useMemo(
    () => (width > 0 ? computeChartLayout(chart, width, height) : null),
    [chart, width, height]
  );

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.chart, style]}
    >
      {layout && <Plot chart={chart} layout={layout} width={width} height={height} />}
      {layout && cursorX !== undefined && (
        <View
          style={[
            styles.cursor,
            {
              left: Math.min(layout.scaleX(cursorX), layout.plot.right),
              height: layout.plot.bottom,
            },
            { backgroundColor: colors.text },
          ]}
        />
      )}
      {layout && marker && (
        <View
          style={[
            styles.marker,
            { left: layout.scaleX(marker.x), top: layout.scaleY(marker.y) },
            { backgroundColor: colors.warning },
          ]}
        />
      )}
      {layout && onSelectX && <ChartTouchArea layout={layout} onSelectX={onSelectX} />}
    </View>
  );
}

interface PlotProps {
  chart: ChartData;
  layout: ChartLayout;
  width: number;
  height: number;
}

const Plot = memo(function Plot({ chart, layout, width, height }: PlotProps) {
  const { colors } = useTheme();
  const { plot, scaleX, scaleY } = layout;
  const getHorizontalLine = (y: number) => ({ x1: plot.left, x2: plot.right, y1: y, y2: y });
  const dottedStroke = { stroke: colors.textMuted, strokeDasharray: '2 4' };

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {layout.gridLines.map((y, index) => (
          <Line key={index} {...getHorizontalLine(y)} stroke={colors.border} />
        ))}
        {chart.baselineY !== undefined && (
          <Line {...getHorizontalLine(scaleY(chart.baselineY))} stroke={colors.switchTrack} />
        )}
        {chart.marks?.map(({ x }, index) => (
          <Line key={index} x1={scaleX(x)} x2={scaleX(x)} y2={plot.bottom} {...dottedStroke} />
        ))}
        {chart.series
          .map((series, index) => <Curve key={index} series={series} path={layout.paths[index]} />)
          .reverse()}
      </Svg>
      {layout.tickLabels.map((label, index) => (
        <Label key={index} {...label} />
      ))}
      {layout.markLabels.map((label, index) => (
        <Label key={index} {...label} backgroundColor={colors.raised} />
      ))}
    </>
  );
});

function Curve({ series, path }: { series: ChartSeries; path: string }) {
  const color = useTheme().colors[series.color];

  if (series.shape === 'bars') {
    return <Path d={path} fill={color} fillOpacity={BAR_OPACITY} />;
  }
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeLinecap="round"
      strokeDasharray={series.isDashed ? '3 5' : undefined}
    />
  );
}

function Label({ text, ...style }: ChartLabel & { backgroundColor?: string }) {
  return (
    <ControlText
      allowFontScaling={false}
      variant="monoSmall"
      color="textMuted"
      style={[styles.label, style]}
    >
      {text}
    </ControlText>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  label: { position: 'absolute', fontSize: LABEL_FONT_SIZE, textAlign: 'center' },
  cursor: { position: 'absolute', width: 1 },
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    margin: -MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
  },
});
