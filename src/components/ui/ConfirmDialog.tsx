import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHADOWS } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { ModalWindow } from './ModalWindow';
import { FixedTextArea, Text } from './Text';
import { useScreenLayout } from './useScreenLayout';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** A text field, shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  // Above a landscape keyboard there is room only for the title and a field.
  const isMessageHidden = useScreenLayout().isPhoneLandscape && children !== undefined;

  if (!isOpen) {
    return null;
  }
  return (
    <ModalWindow onDismiss={onCancel}>
      <ModalLayer contentPosition="center" onDismiss={onCancel}>
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: colors.chrome, borderColor: colors.border }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <FixedTextArea>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && !isMessageHidden && (
                <Text color="textMuted">{message}</Text>
              )}
              {children && <View style={styles.field}>{children}</View>}
            </FixedTextArea>
            <View style={styles.actions}>
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </View>
      </ModalLayer>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    flexShrink: 1,
    alignSelf: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.sm, padding: 20 },
  field: { marginTop: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  action: { flex: 1 },
});
