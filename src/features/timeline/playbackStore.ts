import { create } from 'zustand';

import { CLIP_MARGIN_STEPS } from '@/src/engine/analysis/ClipRecorder';
import { READOUT_INTERVAL_MS } from '@/src/store/FramePublisher';
import { continueFromFrame, showLiveSystem, showRecordedFrame } from '@/src/store/recording';
import { pauseRun } from '@/src/store/run';
import { workspaceSceneStore } from '@/src/store/scene';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { LoggedEvent } from './recording/EventLog';
import type { Recording } from './recording/Recording';
import {
  createEventTrack,
  createRunTrack,
  findNearestFrameStep,
  interpolateFrame,
  type Track,
} from './recording/tracks';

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
  speed: number;
}

export const usePlaybackStore = create<PlaybackState>()(() => ({
  track: null,
  step: 0,
  isPlaying: false,
  speed: 1,
}));

/** Returns the frame that texts describe. While playing, it changes five times a second. */
export function selectReadoutStep({ track, step, isPlaying, speed }: PlaybackState): number | null {
  const readoutIntervalSteps = READOUT_INTERVAL_MS * speed * NORMAL_STEPS_PER_MS;
  const readoutStep = isPlaying ? step - (step % readoutIntervalSteps) : step;
  return track && findNearestFrameStep(track, readoutStep);
}

/** Ends playback whenever an edit, an undo or a run brings the live system back into view. */
export function subscribeToLiveSystem(): () => void {
  return useWorkspaceStore.subscribe(({ recordedReadout }, previous) => {
    if (recordedReadout === null && previous.recordedReadout !== null) {
      usePlaybackStore.setState({ track: null, isPlaying: false });
      workspaceSceneStore.setState({ followedAtoms: null });
    }
  });
}

/** Shows the frame nearest to `step` in the current track, which by default is the whole run. */
export function seekToStep(recording: Recording, step: number): void {
  showNearestFrame(usePlaybackStore.getState().track ?? openRunTrack(recording), step);
}

export function moveByFrames(recording: Recording, frameCount: number): void {
  const { track, step } = usePlaybackStore.getState();
  const { lastStep, intervalSteps } = track ?? openRunTrack(recording);
  seekToStep(recording, (track ? step : lastStep) + frameCount * intervalSteps);
}

/** Plays from the current frame, or from the start when there is nothing after it. */
export function startPlayback(recording: Recording): void {
  const { track, step } = usePlaybackStore.getState();
  if (track === null || step === track.lastStep) {
    const nextTrack = track ?? openRunTrack(recording);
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
  const { track, step, speed, isPlaying } = usePlaybackStore.getState();
  if (track === null || !isPlaying) {
    return;
  }
  const nextStep = step + elapsedMs * speed * NORMAL_STEPS_PER_MS;
  if (nextStep < track.lastStep) {
    showStep(track, nextStep);
  } else {
    showNearestFrame(track, track.lastStep);
  }
}

export function cycleSpeed(): void {
  const index = PLAYBACK_SPEEDS.indexOf(usePlaybackStore.getState().speed);
  usePlaybackStore.setState({ speed: PLAYBACK_SPEEDS[(index + 1) % PLAYBACK_SPEEDS.length] });
}

/** Plays the clip of `event` in slow motion. Without a clip, plays the whole run from there. */
export function replayEvent(recording: Recording, event: LoggedEvent): void {
  const track = event.clip
    ? createEventTrack(recording.elements, event, event.clip)
    : openRunTrack(recording);
  showStep(track, findNearestFrameStep(track, event.step - CLIP_MARGIN_STEPS));
  usePlaybackStore.setState({ isPlaying: true, speed: REPLAY_SPEED });
}

/** Leaves an event's replay for the whole system at the same moment. */
export function closeReplay(recording: Recording): void {
  showNearestFrame(openRunTrack(recording), usePlaybackStore.getState().step);
}

/** Runs on from the frame on display, and discards what the recording holds after it. */
export function continueFromCursor(recording: Recording): void {
  const step = findNearestFrameStep(openRunTrack(recording), usePlaybackStore.getState().step);
  const sample = recording.samples.getSample(step);
  if (continueFromFrame({ ...sample, molecules: sample.topology.molecules })) {
    recording.truncateAfter(step);
  }
}

/** Pauses first, because a run would overwrite the track's oldest frames. */
function openRunTrack(recording: Recording): Track {
  pauseRun();
  return createRunTrack(recording);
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
    const followedAtoms = track.event && frame.elements.map((_, atomIndex) => atomIndex);
    workspaceSceneStore.setState({ followedAtoms });
  }
  usePlaybackStore.setState({ track, step });
}
