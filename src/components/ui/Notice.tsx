import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type NoticeTone = 'info' | 'success' | 'warning' | 'error';

export const NOTICE_TONES: Record<
  NoticeTone,
  { icon: IconName; color: ColorName; fill: ColorName }
> = {
  info: { icon: 'info', color: 'accentText', fill: 'accentTint' },
  success: { icon: 'check-circle', color: 'successText', fill: 'successTint' },
  warning: { icon: 'alert-triangle', color: 'warningText', fill: 'warningTint' },
  error: { icon: 'alert-circle', color: 'errorText', fill: 'errorTint' },
};

interface NoticeProps {
  tone?: NoticeTone;
  title: string;
  message?: string;
  actions?: readonly ButtonProps[];
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone = 'info',
  title,
  message,
  actions = [],
  children,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { icon, color, fill } = NOTICE_TONES[tone];
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <Text variant="label" font="bold" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textMuted">
            {message}
          </Text>
        )}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="secondary" size="small" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.tile },
  body: { flex: 1, gap: SPACING.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
