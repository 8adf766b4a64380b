import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { clampToRange } from '@/src/chemistry/limits';

import type { ChartLayout } from './chartLayout';
import { useSliderGesture } from './useSliderGesture';

interface ChartTouchAreaProps {
  layout: ChartLayout;
  onSelectX: (x: number) => void;
}

/** Covers a chart, and reports taps and sideways drags in the unit of its x axis. */
export function ChartTouchArea({ layout: { plot, scaleX }, onSelectX }: ChartTouchAreaProps) {
  const gesture = useSliderGesture(true, {
    onMove: x => onSelectX(scaleX.invert(clampToRange(x, { min: plot.left, max: plot.right }))),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
