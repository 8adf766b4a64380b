import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/context/services';

import type { TutorialVideo } from '../catalog';
import { PlaybackController, type PlaybackStart } from '../PlaybackController';

/** Plays `video` from `start`, and pauses when the app goes to the background. */
export function usePlayback(video: TutorialVideo, start: PlaybackStart): PlaybackController {
  const { videoBaseUrl } = useServices();
  const player = useVideoPlayer(
    video.isStreamed ? `${videoBaseUrl}/${video.source}` : video.source
  );
  const playback = useMemo(
    () => new PlaybackController(player, video.durationSec, start),
    [player, video.durationSec, start]
  );

  useEffect(() => playback.connectPlayer(), [playback]);

  // expo-video pauses a playing video by itself, but one that is still loading would start later.
  // Pausing in every state would be wrong: Android's full screen also backgrounds this activity.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && playback.store.getState().status !== 'ready') {
        playback.pause();
      }
    });
    return () => subscription.remove();
  }, [playback]);

  return playback;
}
