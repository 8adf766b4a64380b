import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { BondfireMark } from './BondfireMark';
import { ControlText } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to the Bondfire mark. */
  left?: ReactNode;
  /** Shown in place of `title`. */
  center?: ReactNode;
  right?: ReactNode;
}

/** The fixed header of a screen. It extends under the status bar. */
export function ScreenHeader({ title, left = <BondfireMark />, center, right }: ScreenHeaderProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.chrome, borderColor: colors.border },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.row, !center && styles.titledRow]}>
        <View style={styles.side}>{left}</View>
        {center ? (
          <View style={styles.center}>{center}</View>
        ) : (
          <ControlText role="heading" variant="title" style={styles.title}>
            {title}
          </ControlText>
        )}
        <View style={styles.side}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  titledRow: { gap: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
  side: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
  title: { flex: 1 },
});
