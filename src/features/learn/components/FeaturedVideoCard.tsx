import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { SHADOWS } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { TutorialVideo } from '../catalog';
import { formatClockTime } from '../time';
import { Poster } from './Poster';
import { VideoCard } from './VideoCard';

const BADGE_SIZE = 52;

/** The poster's height: a fraction of the window's, within limits in pt. */
const POSTER_HEIGHT = { windowFraction: 0.225, min: 130, max: 260 };

export function FeaturedVideoCard({ video }: { video: TutorialVideo }) {
  const { colors } = useTheme();
  const { windowFraction, min, max } = POSTER_HEIGHT;
  const height = clamp(windowFraction * useWindowDimensions().height, min, max);

  return (
    <VideoCard video={video} style={styles.card}>
      <Poster video={video} width={1.4 * height} height={height} style={styles.poster} />
      <View style={styles.texts}>
        <Text variant="label" color="textMuted">
          Start here · {formatClockTime(video.durationSec)}
        </Text>
        <Text variant="subheading" font="bold">
          {video.title}
        </Text>
        <View style={[styles.badge, { backgroundColor: colors.thumb }]}>
          <Icon name="play" size={22} color="primary" />
        </View>
      </View>
    </VideoCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  poster: {
    width: '100%',
    borderRadius: 0,
    // Inside the card's 1 pt border.
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  texts: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    paddingRight: BADGE_SIZE + SPACING.xl,
  },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 2,
    right: SPACING.lg,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.thumb,
  },
});
