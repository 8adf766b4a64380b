import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { NOTICE_TONES, type NoticeTone } from '@/src/components/ui/Notice';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useTheme } from '@/src/context/theme';

import { useIsCompact } from '../hooks/useIsCompact';
import { useIsNarrow } from '../hooks/useIsNarrow';

/** In pt. Longer text scrolls. */
const MAX_HEIGHTS = { regular: 136, compact: 72 };

export interface OverlayNoticeProps {
  tone: NoticeTone;
  title?: string;
  message?: string;
  action?: ButtonProps;
  onDismiss?: () => void;
}

/** A notice in one row, which takes little of the 3D view's height. */
export function OverlayNotice({ tone, title, message, action, onDismiss }: OverlayNoticeProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const { icon, color, fill } = NOTICE_TONES[tone];
  const variant = isCompact || isNarrow ? 'caption' : 'label';
  useAnnouncement([title, message].filter(text => text !== undefined).join('. '));

  return (
    <View
      aria-live="polite"
      style={[styles.notice, isNarrow && styles.wrapping, { backgroundColor: colors[fill] }]}
    >
      {action === undefined && !isNarrow && <Icon name={icon} size={18} color={color} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.body, { maxHeight: MAX_HEIGHTS[isCompact ? 'compact' : 'regular'] }]}
        contentContainerStyle={styles.text}
      >
        {title !== undefined && (
          <Text variant={variant} font="bold" color={color}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant={variant} font="regular">
            {message}
          </Text>
        )}
      </ScrollView>
      {action && <Button size="small" {...action} />}
      {onDismiss && (
        <IconButton
          icon="x"
          iconSize={18}
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADII.tile,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  // Buttons that would leave less than this width move to a second row.
  body: { flex: 1, minWidth: 80 },
  text: { flexGrow: 1, justifyContent: 'center', paddingVertical: 6 },
  dismissButton: { marginHorizontal: -SPACING.sm },
});
