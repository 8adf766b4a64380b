import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/Typography';
import { useTheme } from '@/src/context/theme';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  isMonospace?: boolean;
}

/** A bare input in the theme's font and colours. */
export function TextInput({ isMonospace, style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = isMonospace ? TEXT_STYLES.mono : TEXT_STYLES.body;

  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixedArea}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
