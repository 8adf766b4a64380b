import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ControlText } from './Text';
import { useOverlayStyle } from './useOverlayStyle';

const HEIGHTS = { filter: 34, overlay: 28 };

interface ChipProps {
  label: string;
  /** `filter` sits above a list, and `overlay` over the 3D view. */
  variant?: 'filter' | 'overlay';
  icon?: IconName;
  color?: ColorName;
  selected?: boolean;
  /** Without it the chip is a static label. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  variant = 'filter',
  icon,
  color = 'text',
  selected,
  onPress,
  accessibilityLabel = label,
  testID,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const overlayStyle = useOverlayStyle();
  const contentColor = selected ? 'background' : color;

  const containerProps = {
    accessibilityLabel,
    testID,
    style: [
      styles.chip,
      { minHeight: HEIGHTS[variant] },
      variant === 'overlay' ? overlayStyle : { backgroundColor: colors.field },
      selected && { backgroundColor: colors.text },
      style,
    ],
  };
  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <ControlText
        adjustsFontSizeToFit
        variant="label"
        font="medium"
        color={contentColor}
        style={styles.label}
      >
        {label}
      </ControlText>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible {...containerProps}>
        {content}
      </View>
    );
  }
  const verticalSlop = (MIN_TOUCH_SIZE - HEIGHTS[variant]) / 2;
  return (
    <SpringPressable
      aria-selected={selected}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={onPress}
      {...containerProps}
    >
      {variant === 'overlay' && <View collapsable={false} style={styles.touchTarget} />}
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
  // On Android, gesture-handler ignores `hitSlop` and passes a touch to the 3D view unless it hits
  // a view with a background drawable. `borderRadius` creates one; a transparent colour does not.
  touchTarget: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: MIN_TOUCH_SIZE,
    marginTop: -MIN_TOUCH_SIZE / 2,
    borderRadius: RADII.chip,
  },
});
