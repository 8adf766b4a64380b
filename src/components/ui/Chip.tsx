import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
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
}: ChipProps) {
  const { colors } = useTheme();
  const overlayStyle = useOverlayStyle();
  const contentColor = selected ? 'background' : color;
  const containerProps = { accessibilityLabel, testID };

  const pill = (
    <View
      style={[
        styles.pill,
        { minHeight: HEIGHTS[variant] },
        variant === 'overlay' ? overlayStyle : { backgroundColor: colors.field },
        selected && { backgroundColor: colors.text },
      ]}
    >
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
    </View>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={styles.chip} {...containerProps}>
        {pill}
      </View>
    );
  }
  return (
    <SpringPressable
      aria-selected={selected}
      onPress={onPress}
      style={styles.chip}
      {...containerProps}
    >
      {pill}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a touch on to the 3D view unless it hits a view with a
  // background drawable. `borderRadius` creates one; a transparent colour does not.
  chip: { maxWidth: '100%', flexShrink: 1, borderRadius: RADII.chip },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
