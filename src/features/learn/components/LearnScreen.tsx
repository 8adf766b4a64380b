import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Text } from '@/src/components/ui/Text';
import { useListPadding } from '@/src/components/ui/useListPadding';

import { TUTORIALS, WALKTHROUGHS } from '../catalog';
import { FeaturedVideoCard } from './FeaturedVideoCard';
import { VideoRow } from './VideoRow';

const [FIRST_TUTORIAL, ...OTHER_TUTORIALS] = TUTORIALS;

export function LearnScreen() {
  const padding = useListPadding();

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Learn" />
      <ScrollView contentContainerStyle={[styles.list, padding]}>
        <FeaturedVideoCard video={FIRST_TUTORIAL} />
        {OTHER_TUTORIALS.map(video => (
          <VideoRow key={video.id} video={video} />
        ))}
        <View style={styles.sectionHeader}>
          <Text role="heading" variant="heading">
            Classic reactions
          </Text>
          <Text variant="label" color="textMuted">
            Longer walk-throughs that need a connection.
          </Text>
        </View>
        {WALKTHROUGHS.map(video => (
          <VideoRow key={video.id} video={video} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { gap: SPACING.md },
  sectionHeader: { marginTop: SPACING.md },
});
