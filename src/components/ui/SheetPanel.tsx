import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { IconButton } from './IconButton';
import { ControlText } from './Text';
import type { SheetMotion } from './useSheetMotion';

/** The props that every kind of sheet takes. */
export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Adds a Back button before the title. */
  onBack?: () => void;
  /** Shown between the title and the Close button. */
  headerAccessory?: ReactNode;
  children: ReactNode;
}

interface SheetPanelProps extends Omit<SheetProps, 'onClose'> {
  motion: SheetMotion;
  onHeightChange?: (height: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** The surface of a sheet, with its draggable header. */
export function SheetPanel({
  title,
  subtitle,
  onBack,
  headerAccessory,
  children,
  motion,
  onHeightChange,
  style,
}: SheetPanelProps) {
  const { colors } = useTheme();

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    motion.height.set(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  return (
    <Animated.View
      testID="sheet"
      onLayout={handleLayout}
      onAccessibilityEscape={motion.dismiss}
      style={[
        styles.panel,
        { backgroundColor: colors.chrome, borderColor: colors.border },
        style,
        motion.panelStyle,
      ]}
    >
      <GestureDetector gesture={motion.dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.switchTrack }]} />
          <View style={styles.header}>
            {onBack && (
              <IconButton
                icon="chevron-left"
                iconSize={24}
                accessibilityLabel="Back"
                onPress={onBack}
                style={styles.backButton}
              />
            )}
            <View style={styles.title}>
              <ControlText role="heading" variant="heading" numberOfLines={headerAccessory ? 1 : 2}>
                {title}
              </ControlText>
              {subtitle !== undefined && (
                <ControlText variant="label" color="textMuted">
                  {subtitle}
                </ControlText>
              )}
            </View>
            {headerAccessory}
            <IconButton
              icon="x"
              iconSize={22}
              accessibilityLabel="Close"
              onPress={motion.dismiss}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { alignSelf: 'center', width: 36, height: 5, marginTop: SPACING.sm, borderRadius: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: 6,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1, marginRight: SPACING.sm },
});
