import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { useOverlayStyle } from './useOverlayStyle';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: IconName;
  iconSize?: number;
  /** `secondary` matches the `Button` of that variant. */
  variant?: 'plain' | 'overlay' | 'filled' | 'secondary';
  color?: ColorName;
}

export function IconButton({
  icon,
  iconSize = 20,
  variant = 'plain',
  color = variant === 'filled' ? 'textOnFill' : 'text',
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const overlayStyle = useOverlayStyle();

  return (
    <SpringPressable
      pressedScale={variant === 'plain' ? 0.85 : undefined}
      style={[
        styles.button,
        variant === 'overlay' && overlayStyle,
        variant === 'filled' && { backgroundColor: colors.primary },
        variant === 'secondary' && [styles.square, { backgroundColor: colors.raised }],
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
  },
  square: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADII.button },
});
