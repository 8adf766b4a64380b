import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

import type { TutorialVideo } from '../catalog';
import { formatClockTime } from '../time';
import { Poster } from './Poster';
import { VideoCard } from './VideoCard';

export function VideoRow({ video }: { video: TutorialVideo }) {
  const length = formatClockTime(video.durationSec);

  return (
    <VideoCard video={video} style={styles.card}>
      <Poster video={video} width={96} height={64} />
      <View style={styles.texts}>
        <Text font="bold">{video.title}</Text>
        <Text variant="label" color="textMuted">
          {video.isStreamed ? `${length} · Streamed` : length}
        </Text>
      </View>
      <Icon name="play-circle" color="textMuted" />
    </VideoCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: SPACING.md },
  texts: { flex: 1 },
});
