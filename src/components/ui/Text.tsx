import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type FontName,
  type TextVariant,
} from '@/constants/Typography';
import { useTheme } from '@/src/context/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the font of `variant`. */
  font?: FontName;
}

export function Text({ variant = 'body', color = 'text', font, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        style,
      ]}
      {...props}
    />
  );
}

/** One line of text inside a control, where large text sizes have little room. */
export function ControlText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.control} {...props} />;
}
