import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { showLiveSystem } from '@/src/store/recording';

import { advancePlayback, pausePlayback, usePlaybackStore } from '../playbackStore';

/** After a longer gap, as when the app was in the background, playback resumes without a jump. */
const MAX_FRAME_INTERVAL_MS = 100;

/** Drives playback. Losing the focus pauses it, and unmounting returns to the live system. */
export function usePlaybackLoop(): void {
  const isPlaying = usePlaybackStore(state => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let previousTimeMs: number | undefined;
    let requestId = requestAnimationFrame(function advanceFrame(timeMs) {
      requestId = requestAnimationFrame(advanceFrame);
      advancePlayback(Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_INTERVAL_MS));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isPlaying]);

  useFocusEffect(useCallback(() => pausePlayback, []));
  useEffect(() => showLiveSystem, []);
}
