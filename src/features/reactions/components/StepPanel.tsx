import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { ControlText, Text } from '@/src/components/ui/Text';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { computeDurationPs, type GuidedReaction } from '../guidedReaction';
import { EnergyCard } from './EnergyCard';
import { StepList } from './StepList';

/** In pt. The height is fixed, so that a longer caption scrolls and never resizes the 3D view. */
const PANEL_HEIGHTS = { regular: 294, short: 268 };
const CHART_HEIGHTS = { regular: 70, short: 54 };
const SIDE_PANEL_CHART_HEIGHTS = { regular: 160, short: 88 };

interface StepPanelProps {
  reaction: GuidedReaction;
  stepIndex: number;
  energiesEv: readonly number[];
  /** The footer. */
  children: ReactNode;
}

/** The caption and the energy curve: under the 3D view, or beside it on a wide screen. */
export function StepPanel({ reaction, stepIndex, energiesEv, children }: StepPanelProps) {
  const { colors } = useTheme();
  const { hasSidePanel, sidePanelWidth, isShort } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const { example, steps } = reaction;
  const isTablet = hasSidePanel && !isShort;
  const size = isShort ? 'short' : 'regular';
  const paddingBottom = Math.max(insets.bottom, SPACING.md);

  return (
    <View
      style={[
        { borderColor: colors.border, paddingBottom },
        hasSidePanel
          ? [styles.sidePanel, { width: sidePanelWidth, paddingRight: insets.right }]
          : [styles.bottomPanel, { height: PANEL_HEIGHTS[size] + paddingBottom }],
      ]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View aria-live="polite" style={isTablet ? styles.tabletTexts : styles.texts}>
          <ControlText variant="label" color="textMuted">
            {`${example.title} · Step ${stepIndex + 1} of ${steps.length}`}
          </ControlText>
          <Text role="heading" variant={isShort ? 'subheading' : 'heading'} font="bold">
            {steps[stepIndex].title}
          </Text>
          <Text variant={isShort ? 'label' : 'body'}>{steps[stepIndex].caption}</Text>
        </View>
        <EnergyCard
          energiesEv={energiesEv}
          durationPs={computeDurationPs(steps)}
          chartHeight={(hasSidePanel ? SIDE_PANEL_CHART_HEIGHTS : CHART_HEIGHTS)[size]}
        />
        {isTablet && <StepList steps={steps} currentIndex={stepIndex} />}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomPanel: { borderTopWidth: StyleSheet.hairlineWidth },
  sidePanel: { borderLeftWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  texts: { flexGrow: 1, gap: SPACING.xxs },
  tabletTexts: { minHeight: 150, gap: SPACING.xs, paddingTop: SPACING.sm },
});
