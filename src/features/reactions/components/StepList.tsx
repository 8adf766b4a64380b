import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { ControlText, Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { ReactionStep } from '../guidedReaction';

const BADGE_SIZE = 28;

interface StepListProps {
  steps: readonly ReactionStep[];
  currentIndex: number;
}

/** The outline of a reaction, with its finished steps ticked. */
export function StepList({ steps, currentIndex }: StepListProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      {steps.map(({ title }, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View
            key={title}
            accessible
            aria-label={`${index + 1}. ${title}`}
            aria-selected={isCurrent}
            style={styles.step}
          >
            <View
              style={[
                styles.badge,
                { backgroundColor: isCurrent ? colors.primary : colors.raised },
              ]}
            >
              {index < currentIndex ? (
                <Icon name="check" size={16} color="successText" />
              ) : (
                <ControlText
                  variant="label"
                  font="bold"
                  color={isCurrent ? 'textOnFill' : 'textMuted'}
                >
                  {index + 1}
                </ControlText>
              )}
            </View>
            <Text
              font={isCurrent ? 'bold' : 'regular'}
              color={isCurrent ? 'text' : 'textMuted'}
              style={styles.title}
            >
              {title}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
