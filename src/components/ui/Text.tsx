import { createContext, use, type PropsWithChildren } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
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

const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

/** Limits large text inside it, for an area with little room to grow. */
export function FixedTextArea({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.fixedArea}>{children}</MaxFontScaleContext>;
}

/** Turns large text off inside it, for a picture whose layout must not depend on the device. */
export function UnscaledTextArea({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>;
}

export function Text({ variant = 'body', color = 'text', font, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / fontStyle.fontSize)}
      style={[
        fontStyle,
        // iOS shrinks text to 4 pt when rounding leaves its frame lower than a fixed line height.
        props.adjustsFontSizeToFit ? { includeFontPadding: false } : { lineHeight },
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
  const maxFontScale = Math.min(MAX_FONT_SCALE.control, use(MaxFontScaleContext));
  return <Text numberOfLines={1} maxFontSizeMultiplier={maxFontScale} {...props} />;
}
