import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { Text } from '@/src/components/ui/Text';
import { CELL_PADDING, useListLayout } from '@/src/components/ui/useListLayout';

import { TUTORIALS, WALKTHROUGHS, type TutorialVideo } from '../catalog';
import { FeaturedVideoCard } from './FeaturedVideoCard';
import { VideoRow } from './VideoRow';

const [FIRST_TUTORIAL, ...OTHER_TUTORIALS] = TUTORIALS;

export function LearnScreen() {
  const { columnCount, padding } = useListLayout();

  function renderCell(video: TutorialVideo) {
    return (
      <View key={video.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <VideoRow video={video} />
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Learn" />
      <ScrollView contentContainerStyle={padding}>
        <View style={styles.cell}>
          <FeaturedVideoCard video={FIRST_TUTORIAL} />
        </View>
        <View style={styles.grid}>{OTHER_TUTORIALS.map(renderCell)}</View>
        <View style={[styles.cell, styles.sectionHeader]}>
          <Text role="heading" variant="heading">
            Classic reactions
          </Text>
          <Text variant="label" color="textMuted">
            Longer walk-throughs that need a connection.
          </Text>
        </View>
        <View style={styles.grid}>{WALKTHROUGHS.map(renderCell)}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  sectionHeader: { marginTop: SPACING.md },
});
