import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useScreenLayout } from './useScreenLayout';

const EMBLEM_SIZE = 116;

interface EmptyStateProps {
  /** Leave it out where height is short. A phone in landscape never shows it. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An empty or failed state with its next action. Only the button takes touches. */
export function EmptyState({ icon, title, message, action, style }: EmptyStateProps) {
  const { isPhoneLandscape } = useScreenLayout();

  return (
    <View style={[styles.container, style]}>
      <View style={styles.description}>
        {icon && !isPhoneLandscape && <Emblem icon={icon} />}
        <Text variant="subheading" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textMuted" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button shape="pill" {...action} />}
    </View>
  );
}

/** An `EmptyState` that fills its parent, and scrolls when it does not fit. */
export function ScrollingEmptyState(props: EmptyStateProps) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

function Emblem({ icon }: { icon: IconName }) {
  const { accent } = useTheme().colors;

  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width="100%" height="100%" viewBox="-58 -58 116 116" style={StyleSheet.absoluteFill}>
        <G stroke={accent} fill="none">
          <Circle r={56} strokeOpacity={0.18} />
          <Circle r={43} strokeOpacity={0.4} />
          <Circle r={29} strokeWidth={2} strokeDasharray="4 5.1" fill={accent} fillOpacity={0.14} />
        </G>
      </Svg>
      <Icon name={icon} size={28} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  scrollContent: { flexGrow: 1 },
  description: { maxWidth: 300, alignItems: 'center', gap: SPACING.sm, pointerEvents: 'none' },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  text: { textAlign: 'center' },
});
