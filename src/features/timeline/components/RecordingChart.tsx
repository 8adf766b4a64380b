import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { LineChart } from '@/src/components/ui/LineChart';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { convertStepsToPs } from '@/src/simulation/units';

import { selectReadoutStep, usePlaybackStore } from '../playbackStore';
import { computeCurves, createCurvePoint, type CurvePoint } from '../recording/curves';
import { createRunTrack } from '../recording/tracks';
import type { RecordingSnapshot } from '../recordingStore';

export interface CurveDefinition {
  label: string;
  lineColor: ColorName;
  labelColor: ColorName;
  getValue: (point: CurvePoint) => number;
}

interface RecordingChartProps {
  snapshot: RecordingSnapshot;
  curves: readonly CurveDefinition[];
  formatValue: (value: number) => string;
  accessibilityLabel: string;
  minYSpan: number;
  baselineY?: number;
  signed?: boolean;
  /** A control at the end of the legend. */
  children: ReactNode;
}

/** Curves over the scrubber's range, with a legend that gives their values at the cursor. */
export function RecordingChart({
  snapshot,
  curves,
  formatValue,
  children,
  accessibilityLabel,
  minYSpan,
  baselineY,
  signed,
}: RecordingChartProps) {
  const { recording } = snapshot;
  const { colors } = useTheme();
  const cursorStep = usePlaybackStore(selectReadoutStep);
  const track = usePlaybackStore(state => state.track) ?? createRunTrack(recording);
  const frame = track.getFrame(cursorStep ?? track.lastStep);
  const cursorPoint = createCurvePoint(recording, frame.step, frame);

  const { series, xRange } = useMemo(() => {
    const { firstStep, lastStep } = snapshot.recording.samples;
    const points = computeCurves(snapshot.recording);
    return {
      xRange: { min: convertStepsToPs(firstStep), max: convertStepsToPs(lastStep) },
      series: curves.map(({ label, lineColor, getValue }) => ({
        label,
        color: lineColor,
        points: points.map(point => ({ x: point.timePs, y: getValue(point) })),
      })),
    };
  }, [snapshot, curves]);

  return (
    <>
      <LineChart
        accessibilityLabel={accessibilityLabel}
        chart={{
          title: accessibilityLabel,
          xAxis: { label: 'Time', unit: 'ps', range: xRange },
          yAxis: { label: '', unit: '', minSpan: minYSpan, isSigned: signed },
          series,
          baselineY,
        }}
        cursorX={cursorStep === null ? undefined : convertStepsToPs(cursorStep)}
      />
      <View style={styles.legend}>
        {curves.map(({ label, lineColor, labelColor, getValue }) => (
          <View accessible key={label} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: colors[lineColor] }]} />
            <View style={styles.entryTexts}>
              <ControlText adjustsFontSizeToFit variant="caption" color={labelColor}>
                {label}
              </ControlText>
              <ControlText variant="monoSmall">{formatValue(getValue(cursorPoint))}</ControlText>
            </View>
          </View>
        ))}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  entryTexts: { flexShrink: 1 },
  dot: { width: 6, height: 6, marginTop: 5, borderRadius: 3 },
});
