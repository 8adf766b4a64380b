import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** Shown under the field. */
  error?: string | null;
  /** Marks the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Applies to the container. A multiline input fills it. */
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  style,
  inputStyle,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" font="medium" color="textMuted">
          {label}
        </Text>
      )}
      <TextInput
        accessibilityLabel={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.raised, borderColor: colors.border },
          isFocused && { borderColor: colors.accent },
          isInvalid && { borderColor: colors.error },
          inputStyle,
        ]}
        {...props}
      />
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="label" color="errorText">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 48, paddingHorizontal: 14, borderRadius: RADII.tile, borderWidth: 1 },
  multiline: {
    flex: 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
