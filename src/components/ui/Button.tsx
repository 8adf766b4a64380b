import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { BUTTON_HEIGHT, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ControlText } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName }> = {
  primary: { fill: 'primary', content: 'textOnFill' },
  secondary: { fill: 'raised', content: 'text' },
  tinted: { fill: 'accentTint', content: 'accentText' },
  destructive: { fill: 'error', content: 'textOnFill' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` belongs on the chrome colour, and `tinted` on cards and the background. */
  variant?: ButtonVariant;
  shape?: 'rounded' | 'pill';
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** When true, a double tap is two presses. */
  isRepeatable?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  shape = 'rounded',
  size = 'regular',
  icon,
  trailingIcon,
  isRepeatable = false,
  accessibilityLabel = label,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <SpringPressable accessibilityLabel={accessibilityLabel} isRepeatable={isRepeatable} {...props}>
      <View
        style={[
          styles.button,
          styles[shape],
          isSmall && styles.small,
          { backgroundColor: colors[fill] },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={content} />}
        <ControlText
          adjustsFontSizeToFit
          variant={isSmall ? 'label' : 'body'}
          font="medium"
          color={content}
          style={styles.label}
        >
          {label}
        </ControlText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  rounded: { borderRadius: RADII.button, paddingHorizontal: SPACING.sm },
  pill: { borderRadius: RADII.pill, paddingHorizontal: SPACING.xl },
  small: { minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
