import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { CARD_PRESSED_SCALE } from './Card';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A short tinted label before `detail`, such as a count. */
  badge?: string;
  /** A monospace value at the end of the row. */
  detail?: string;
  trailing?: ReactNode;
  /** Marks the current row with a leading accent. */
  isAccented?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A row for lists in a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  badge,
  detail,
  trailing,
  isAccented,
  isDestructive,
  onPress,
  accessibilityLabel = [title, subtitle, badge, detail].filter(Boolean).join(', '),
  style,
}: ListRowProps) {
  const { colors } = useTheme();
  const color = isDestructive ? 'errorText' : 'text';
  const rowStyle = [
    styles.row,
    { backgroundColor: colors.raised, borderColor: isAccented ? colors.accent : colors.raised },
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={18} color={color} />}
      <View style={styles.texts}>
        <Text font="medium" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {badge !== undefined && (
        <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
          <Text variant="caption" font="bold" color="accentText">
            {badge}
          </Text>
        </View>
      )}
      {detail !== undefined && (
        <Text variant="mono" color="textMuted">
          {detail}
        </Text>
      )}
      {trailing}
    </>
  );

  if (onPress === undefined) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isAccented}
      isRepeatable={false}
      pressedScale={CARD_PRESSED_SCALE}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    borderLeftWidth: 3,
    borderRadius: RADII.button,
  },
  texts: { flex: 1 },
  badge: {
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.button,
  },
});
