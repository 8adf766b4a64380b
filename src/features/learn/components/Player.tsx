import type { VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import type { TutorialVideo } from '../catalog';
import { usePlayback } from '../hooks/usePlayback';
import type { PlaybackStart } from '../PlaybackController';
import { EndedOverlay } from './EndedOverlay';
import { FailureOverlay } from './FailureOverlay';
import { PlayerControls } from './PlayerControls';
import { StepList } from './StepList';
import { VideoSurface } from './VideoSurface';

interface PlayerProps {
  video: TutorialVideo;
  start: PlaybackStart;
  /** Pauses the video, because a dialog or another screen lies over it. */
  isCovered: boolean;
  onRetry: (start: PlaybackStart) => void;
  onTry: () => void;
}

/** The video above its controls and steps, or beside them in landscape. */
export function Player({ video, start, isCovered, onRetry, onTry }: PlayerProps) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewRef = useRef<VideoView>(null);
  const playback = usePlayback(video, start);
  const status = useStore(playback.store, state => state.status);
  const isLandscape = width > height;

  useEffect(() => {
    if (isCovered) {
      playback.pause();
    }
  }, [playback, isCovered]);

  return (
    <View style={[styles.player, isLandscape && styles.landscapePlayer]}>
      <View style={isLandscape ? styles.landscapeVideo : styles.portraitVideo}>
        <VideoSurface video={video} playback={playback} viewRef={viewRef} />
        {status === 'ended' && (
          <EndedOverlay video={video} onTry={onTry} onReplay={() => playback.play()} />
        )}
        {status === 'failed' && (
          <FailureOverlay
            isStreamed={video.isStreamed}
            onRetry={() => onRetry(playback.store.getState())}
          />
        )}
      </View>
      <View style={[styles.panel, { backgroundColor: colors.chrome, paddingRight: insets.right }]}>
        <View style={styles.panelContent}>
          <PlayerControls
            playback={playback}
            durationSec={video.durationSec}
            onEnterFullScreen={() => void viewRef.current?.enterFullscreen()}
          />
          <StepList video={video} playback={playback} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  landscapePlayer: { flexDirection: 'row' },
  portraitVideo: { height: '66%' },
  landscapeVideo: { width: '46%' },
  panel: { flex: 1, alignItems: 'center' },
  panelContent: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
