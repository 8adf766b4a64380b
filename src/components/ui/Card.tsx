import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SHADOWS } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { SpringPressable } from './SpringPressable';

export const CARD_PRESSED_SCALE = 0.98;

/** A pressable card is one element to a screen reader, so it must contain no other control. */
type PressProps = { onPress: () => void; accessibilityLabel: string } | { onPress?: undefined };

type CardProps = PressProps & {
  children: ReactNode;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];

  if (props.onPress === undefined) {
    return <View style={cardStyle} {...props} />;
  }
  return (
    <SpringPressable
      isRepeatable={false}
      pressedScale={CARD_PRESSED_SCALE}
      style={cardStyle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1, boxShadow: SHADOWS.card },
});
