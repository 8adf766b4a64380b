import { useEffect } from 'react';

import { subscribeToLiveSystem } from '../playbackStore';
import { startRecording } from '../recordingStore';

/** Records the Workspace's runs for as long as the calling component is mounted. */
export function useRecording(): void {
  useEffect(() => startRecording(), []);
  useEffect(() => subscribeToLiveSystem(), []);
}
