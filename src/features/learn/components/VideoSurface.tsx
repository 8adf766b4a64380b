import { VideoView } from 'expo-video';
import { useEffect, useState, type RefObject } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SHADOWS, THEME_COLORS } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';
import { Tile } from '@/src/components/ui/Tile';
import { useGuardedPress } from '@/src/components/ui/useGuardedPress';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

import type { TutorialVideo } from '../catalog';
import type { PlaybackController } from '../PlaybackController';
import { VIDEO_VIEWPORT } from '../videoFormat';

/** Every seek buffers briefly, and should not flash the spinner. */
const SPINNER_DELAY_MS = 400;

interface VideoSurfaceProps {
  video: TutorialVideo;
  playback: PlaybackController;
  viewRef: RefObject<VideoView | null>;
}

/** The picture, on its poster's gradient. A tap plays or pauses. */
export function VideoSurface({ video, playback, viewRef }: VideoSurfaceProps) {
  const status = useStore(playback.store, state => state.status);
  const [isFullScreen, setIsFullScreen] = useState(false);

  // The ended and failed states are drawn on this screen, which full screen covers.
  useEffect(() => {
    if (isFullScreen && (status === 'ended' || status === 'failed')) {
      void viewRef.current?.exitFullscreen();
    }
  }, [isFullScreen, status, viewRef]);

  const surfacePress = useGuardedPress(() => playback.togglePlayback());

  return (
    <Tile gradient={video.poster.gradient} width="100%" height="100%" style={styles.backdrop}>
      <View style={styles.frame}>
        <VideoView
          ref={viewRef}
          player={playback.player}
          // iOS applies this prop in full screen too, where the native controls are the way out.
          nativeControls={isFullScreen}
          onFullscreenEnter={() => setIsFullScreen(true)}
          onFullscreenExit={() => setIsFullScreen(false)}
          // Android's default SurfaceView ignores rounded corners and screen transitions.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          playsInline
          style={styles.video}
        />
        {status === 'loading' && (
          <View style={[StyleSheet.absoluteFill, styles.overlay, styles.poster]}>
            <StructureThumbnail structure={video.poster.structure} width={150} height={120} />
            <Spinner />
          </View>
        )}
        {status === 'buffering' && (
          <Animated.View
            entering={FadeIn.delay(SPINNER_DELAY_MS)}
            style={[StyleSheet.absoluteFill, styles.overlay]}
          >
            <Spinner />
          </Animated.View>
        )}
      </View>
      <Pressable
        aria-hidden
        testID="video-surface"
        {...surfacePress}
        style={[StyleSheet.absoluteFill, styles.tapTarget]}
      />
    </Tile>
  );
}

function Spinner() {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator color={THEME_COLORS.dark.text} />
      <ControlText variant="label" font="medium" color="textOnFill">
        Loading video…
      </ControlText>
    </View>
  );
}

// The videos show the dark theme, so their frame uses it in both themes.
const styles = StyleSheet.create({
  backdrop: { borderRadius: 0, paddingVertical: SPACING.sm },
  frame: {
    height: '100%',
    aspectRatio: VIDEO_VIEWPORT.width / VIDEO_VIEWPORT.height,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: THEME_COLORS.dark.chrome,
    boxShadow: SHADOWS.floating,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEME_COLORS.dark.scrim,
  },
  poster: { backgroundColor: THEME_COLORS.dark.chrome },
  spinner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: THEME_COLORS.dark.chrome,
  },
  tapTarget: { outlineStyle: 'solid', outlineWidth: 0 },
});
