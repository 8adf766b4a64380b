import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { CELL_PADDING, useListLayout } from '@/src/components/ui/useListLayout';

import { listErrors, summarizeAccuracy, type ModelAccuracy } from '../accuracy';
import {
  LIMITS,
  MODEL_PARAGRAPHS,
  PRIVACY_PARAGRAPHS,
  TRAINING_PARAGRAPHS,
  UNITS,
} from '../content';
import { LICENCE_CREDITS, TRAINING_CREDITS } from '../credits';
import { AboutHero } from './AboutHero';
import { AboutSection } from './AboutSection';
import { CreditsButton } from './CreditsButton';
import { EntryList } from './EntryList';

export function AboutScreen({ accuracy }: { accuracy: ModelAccuracy }) {
  const { padding } = useListLayout({ maxColumnCount: 1 });

  return (
    <>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={padding}>
        <View style={styles.content}>
          <AboutHero />
          <AboutSection
            title="The model"
            icon="cpu"
            gradient="purple"
            paragraphs={MODEL_PARAGRAPHS}
          />
          <AboutSection
            title="What it learned from"
            icon="database"
            gradient="cyan"
            paragraphs={TRAINING_PARAGRAPHS}
          >
            <CreditsButton title="Data credits" groups={TRAINING_CREDITS} />
          </AboutSection>
          <AboutSection
            title="How accurate it is"
            icon="target"
            gradient="green"
            paragraphs={[summarizeAccuracy(accuracy)]}
          >
            <EntryList entries={listErrors(accuracy)} />
          </AboutSection>
          <AboutSection title="Its limits" icon="alert-triangle" gradient="orange">
            <EntryList entries={LIMITS} />
          </AboutSection>
          <AboutSection title="Units" icon="thermometer" gradient="blue">
            <EntryList entries={UNITS} />
          </AboutSection>
          <AboutSection
            title="Your privacy"
            icon="shield"
            gradient="green"
            paragraphs={PRIVACY_PARAGRAPHS}
          />
          <CreditsButton title="Licences" groups={LICENCE_CREDITS} />
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: CELL_PADDING },
});
