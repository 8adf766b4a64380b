import { EventEmitter } from 'node:events';

import type { VideoPlayerEvents, VideoPlayerStatus, VideoSource } from 'expo-video';
import { createElement, useImperativeHandle, useMemo, type Ref } from 'react';

/** The part of expo-video's `VideoPlayer` that the app uses. A test emits the native events. */
export class FakeVideoPlayer {
  readonly source: VideoSource;
  status: VideoPlayerStatus = 'loading';
  playing = false;
  currentTime = 0;
  duration = 30;
  private rate = 1;
  private readonly emitter = new EventEmitter();

  constructor(source: VideoSource) {
    this.source = source;
  }

  get playbackRate(): number {
    return this.rate;
  }

  /** Starts playback, as it does on iOS. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.play();
  }

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  addListener(eventName: keyof VideoPlayerEvents, listener: () => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emitEvent(eventName: keyof VideoPlayerEvents, payload?: object): void {
    this.emitter.emit(eventName, payload);
  }

  emitStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.emitEvent('statusChange', { status });
  }
}

export function useVideoPlayer(source: VideoSource): FakeVideoPlayer {
  return useMemo(() => new FakeVideoPlayer(source), [source]);
}

interface VideoViewProps {
  ref: Ref<unknown>;
  onFullscreenEnter: () => void;
  onFullscreenExit: () => void;
}

/** Tests reach the props, among them the player, through the host element. */
export function VideoView({ ref, ...props }: VideoViewProps) {
  useImperativeHandle(ref, () => ({
    enterFullscreen: async () => props.onFullscreenEnter(),
    exitFullscreen: async () => props.onFullscreenExit(),
  }));
  return createElement('VideoView', { testID: 'video-view', ...props });
}
