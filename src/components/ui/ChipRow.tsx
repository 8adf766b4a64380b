import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/constants/Layout';

import { Chip } from './Chip';

interface ChipRowProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A row of chips of which one is selected. It scrolls under its parent's gutters. */
export function ChipRow<Value>({ options, value, onChange, contentStyle }: ChipRowProps<Value>) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = options.findIndex(option => option.value === value);
  // Scrolling in proportion to the index keeps the selected chip in view and reveals the next one.
  const scrollX = (Math.max(0, contentWidth - width) * selectedIndex) / (options.length - 1);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={newWidth => setContentWidth(newWidth)}
      style={styles.row}
      contentContainerStyle={[styles.chips, contentStyle]}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
});
