import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';

export interface EmptySectionProps {
  title: string;
  message: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An empty state that is small enough for the chart's or the log's part of the sheet. */
export function EmptySection({ title, message, action, style }: EmptySectionProps) {
  return (
    <View style={[styles.section, style]}>
      <Text font="medium">{title}</Text>
      <Text variant="label" color="textMuted" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tinted" shape="pill" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.md },
  message: { textAlign: 'center' },
});
