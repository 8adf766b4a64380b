import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useFrameLoop } from '@/src/features/viewer/hooks/useFrameLoop';
import { showLiveSystem } from '@/src/store/recording';

import { advancePlayback, pausePlayback, usePlaybackStore } from '../playbackStore';

/** Drives playback. Losing the focus pauses it, and unmounting returns to the live system. */
export function usePlaybackLoop(): void {
  const isPlaying = usePlaybackStore(state => state.isPlaying);

  useFrameLoop(isPlaying, advancePlayback);
  useFocusEffect(useCallback(() => pausePlayback, []));
  useEffect(() => showLiveSystem, []);
}
