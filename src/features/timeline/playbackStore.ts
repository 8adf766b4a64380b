import { create } from 'zustand';

import type { LoggedEvent } from '@/src/engine/recording/eventLog';
import { READOUT_INTERVAL_MS } from '@/src/store/FramePublisher';
import {
  continueFromSample,
  pauseRecording,
  showLiveSystem,
  showRecordedFrame,
} from '@/src/store/recording';
import { workspaceSceneStore } from '@/src/store/scene';
import { useWorkspaceStore } from '@/src/store/workspace';

import {
  createEventTrack,
  createRunTrack,
  findNearestFrameStep,
  interpolateFrame,
  type Track,
} from './tracks';

/** Multiples of the pace of a run at Normal speed. */
const PLAYBACK_SPEEDS = [0.1, 0.25, 1, 4, 16];

const NORMAL_STEPS_PER_MS = 0.36;
const REPLAY_SPEED = 0.25;

export interface PlaybackState {
  /** Null while the view shows the live system. */
  track: Track | null;
  /** The position in `track`. It lies between frames only while playing. */
  step: number;
  isPlaying: boolean;
  runSpeed: number;
  clipSpeed: number;
}

export const usePlaybackStore = create<PlaybackState>()(() => ({
  track: null,
  step: 0,
  isPlaying: false,
  runSpeed: 1,
  clipSpeed: REPLAY_SPEED,
}));

export function selectSpeed({ track, runSpeed, clipSpeed }: PlaybackState): number {
  return track?.event ? clipSpeed : runSpeed;
}

/** Returns the frame that texts describe. While playing, it changes five times a second. */
export function selectReadoutStep(state: PlaybackState): number | null {
  const { track, step, isPlaying } = state;
  const readoutIntervalSteps = READOUT_INTERVAL_MS * selectSpeed(state) * NORMAL_STEPS_PER_MS;
  const readoutStep = isPlaying ? step - (step % readoutIntervalSteps) : step;
  return track && findNearestFrameStep(track, readoutStep);
}

/** Ends playback whenever an edit, an undo or a run brings the live system back into view. */
export function subscribeToLiveSystem(): () => void {
  return useWorkspaceStore.subscribe(({ recordedFrame }, previous) => {
    if (recordedFrame === null && previous.recordedFrame !== null) {
      usePlaybackStore.setState({ track: null, isPlaying: false });
      workspaceSceneStore.setState({ followedAtoms: null });
    }
  });
}

/** Shows the frame nearest to `step` in the current track, which by default is the whole run. */
export function seekToStep(step: number): void {
  showNearestFrame(usePlaybackStore.getState().track ?? openRunTrack(), step);
}

export function moveByFrames(frameCount: number): void {
  const { track, step } = usePlaybackStore.getState();
  const { lastStep, intervalSteps } = track ?? openRunTrack();
  seekToStep((track ? step : lastStep) + frameCount * intervalSteps);
}

/** Plays from the current frame, or from the start when there is nothing after it. */
export function startPlayback(): void {
  const { track, step } = usePlaybackStore.getState();
  if (track === null || step === track.lastStep) {
    const nextTrack = track ?? openRunTrack();
    showStep(nextTrack, nextTrack.firstStep);
  }
  usePlaybackStore.setState({ isPlaying: true });
}

export function pausePlayback(): void {
  const { track, step } = usePlaybackStore.getState();
  if (track !== null) {
    showNearestFrame(track, step);
  }
}

export function advancePlayback(elapsedMs: number): void {
  const state = usePlaybackStore.getState();
  const { track, step, isPlaying } = state;
  if (track === null || !isPlaying) {
    return;
  }
  const nextStep = step + elapsedMs * selectSpeed(state) * NORMAL_STEPS_PER_MS;
  if (nextStep < track.lastStep) {
    showStep(track, nextStep);
  } else {
    showNearestFrame(track, track.lastStep);
  }
}

export function cycleSpeed(): void {
  usePlaybackStore.setState(state => {
    const index = PLAYBACK_SPEEDS.indexOf(selectSpeed(state));
    const speed = PLAYBACK_SPEEDS[(index + 1) % PLAYBACK_SPEEDS.length];
    return state.track?.event ? { clipSpeed: speed } : { runSpeed: speed };
  });
}

/** Plays the clip of `event` in slow motion. */
export function replayEvent(event: LoggedEvent): void {
  if (event.clip === null) {
    throw new Error(`event "${event.id}" has no clip`);
  }
  const track = createEventTrack(pauseRecording(), event, event.clip);
  showStep(track, track.firstStep);
  usePlaybackStore.setState({ isPlaying: true, clipSpeed: REPLAY_SPEED });
}

/** Leaves an event's replay for the whole system at the same moment. */
export function closeReplay(): void {
  showNearestFrame(openRunTrack(), usePlaybackStore.getState().step);
}

/** Runs on from the frame on display. */
export function continueFromCursor(): void {
  continueFromSample(findNearestFrameStep(openRunTrack(), usePlaybackStore.getState().step));
}

function openRunTrack(): Track {
  return createRunTrack(pauseRecording());
}

/** Stops playing. The end of the whole run is the live system. */
function showNearestFrame(track: Track, step: number): void {
  const frameStep = findNearestFrameStep(track, step);
  usePlaybackStore.setState({ isPlaying: false });
  if (track.event === null && frameStep === track.lastStep) {
    showLiveSystem();
  } else {
    showStep(track, frameStep);
  }
}

function showStep(track: Track, step: number): void {
  const frame = interpolateFrame(track, step);
  const isNewTrack = track !== usePlaybackStore.getState().track;
  showRecordedFrame(frame, isNewTrack ? 'edit' : 'motion');
  if (isNewTrack) {
    const followedAtoms = track.event && [...frame.structure.elements.keys()];
    workspaceSceneStore.setState({ followedAtoms });
  }
  usePlaybackStore.setState({ track, step });
}
