import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { MAX_FONT_SCALE } from '@/constants/Typography';
import { ControlText, FixedTextArea, Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/components/ui/useAnnouncement';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { computeDurationPs, type GuidedReaction } from '../guidedReaction';
import { EnergyCard } from './EnergyCard';
import { StepList } from './StepList';

/** In pt. A longer caption scrolls above the curve, and never resizes the 3D view. */
const PANEL_HEIGHTS = { regular: 294, short: 268 };

/** Holds a caption of three lines, so that the curve keeps its size from step to step. */
const MIN_TEXT_HEIGHTS = { regular: 116, short: 108 };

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
  const { title, caption } = steps[stepIndex];
  const isTablet = hasSidePanel && !isShort;
  const size = isShort ? 'short' : 'regular';
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixedArea);
  const largeTextHeight = Math.max(fontScale - 1, 0) * MIN_TEXT_HEIGHTS[size];

  const scrollRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);
  useAnnouncement(`${title}. ${caption}`);

  return (
    <View
      style={[
        { borderColor: colors.border, paddingBottom },
        hasSidePanel
          ? [styles.sidePanel, { width: sidePanelWidth, paddingRight: insets.right }]
          : [styles.bottomPanel, { height: PANEL_HEIGHTS[size] + largeTextHeight + paddingBottom }],
      ]}
    >
      <View style={[styles.content, isTablet && styles.tabletContent]}>
        <FixedTextArea>
          <ScrollView ref={scrollRef} alwaysBounceVertical={false} style={styles.scrollArea}>
            <View aria-live="polite" style={[styles.texts, { minHeight: MIN_TEXT_HEIGHTS[size] }]}>
              <ControlText variant="label" color="textMuted">
                {`${example.title} · Step ${stepIndex + 1} of ${steps.length}`}
              </ControlText>
              <Text role="heading" variant={isShort ? 'subheading' : 'heading'} font="bold">
                {title}
              </Text>
              <Text variant={isShort ? 'label' : 'body'}>{caption}</Text>
            </View>
          </ScrollView>
          <EnergyCard energiesEv={energiesEv} durationPs={computeDurationPs(steps)} />
          {isTablet && (
            <ScrollView alwaysBounceVertical={false} style={styles.scrollArea}>
              <StepList steps={steps} currentIndex={stepIndex} />
            </ScrollView>
          )}
        </FixedTextArea>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomPanel: { borderTopWidth: StyleSheet.hairlineWidth },
  sidePanel: { borderLeftWidth: StyleSheet.hairlineWidth },
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  tabletContent: { gap: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
  scrollArea: { flexGrow: 0 },
  texts: { gap: SPACING.xxs },
});
