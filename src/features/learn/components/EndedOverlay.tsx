import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, THEME_COLORS } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { Card, CARD_PRESSED_SCALE } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import { findNextVideo, type TutorialVideo } from '../catalog';
import { formatClockTime } from '../time';
import { Poster } from './Poster';

interface EndedOverlayProps {
  video: TutorialVideo;
  onTry: () => void;
  onReplay: () => void;
}

export function EndedOverlay({ video, onTry, onReplay }: EndedOverlayProps) {
  const insets = useSafeAreaInsets();
  const nextVideo = findNextVideo(video);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={[styles.content, { paddingLeft: Math.max(insets.left, SPACING.lg) }]}
    >
      <Card style={styles.card}>
        <View>
          <Text role="heading" variant="heading">
            Your turn
          </Text>
          <Text variant="label" color="textMuted">
            Start where the video started.
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            label="Replay"
            icon="rotate-ccw"
            variant="tinted"
            onPress={onReplay}
            style={styles.fill}
          />
          <Button
            label="Try it"
            accessibilityLabel="Try it in the Workspace"
            trailingIcon="arrow-right"
            onPress={onTry}
            style={styles.fill}
          />
        </View>
        {nextVideo && <NextVideoButton video={nextVideo} />}
      </Card>
    </ScrollView>
  );
}

function NextVideoButton({ video }: { video: TutorialVideo }) {
  const { colors } = useTheme();

  return (
    <SpringPressable
      accessibilityLabel={`Up next: ${video.title}`}
      pressedScale={CARD_PRESSED_SCALE}
      onPress={() => router.replace(`/video/${video.id}`)}
      style={[styles.nextVideo, { backgroundColor: colors.inset }]}
    >
      <Poster video={video} width={66} height={44} style={styles.poster} />
      <View style={styles.fill}>
        <Text variant="caption" font="regular" color="textMuted">
          Up next · {formatClockTime(video.durationSec)}
        </Text>
        <Text variant="label" font="bold">
          {video.title}
        </Text>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: THEME_COLORS.dark.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: 330, gap: SPACING.md, boxShadow: SHADOWS.floating },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  nextVideo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  poster: { borderRadius: SPACING.sm },
});
