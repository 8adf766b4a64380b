import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A stream that buffers for this long counts as failed. The native players wait far longer. */
export const STALL_TIMEOUT_MS = 10_000;

const TIME_UPDATE_INTERVAL_SEC = 0.25;
const PLAYBACK_RATES = [1, 1.5, 0.5];

export interface PlaybackState {
  /** `loading` lasts until the first frame is ready, and `buffering` is any later wait. */
  status: 'loading' | 'ready' | 'buffering' | 'ended' | 'failed';
  /** Stays true while playback waits for data. */
  isPlaying: boolean;
  positionSec: number;
  playbackRate: number;
}

/** Where and how fast a new player starts. */
export type PlaybackStart = Pick<PlaybackState, 'positionSec' | 'playbackRate'>;

export const DEFAULT_PLAYBACK_START: PlaybackStart = { positionSec: 0, playbackRate: 1 };

/** Controls an expo-video player, and reduces its platform-specific events to one state. */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  readonly player: VideoPlayer;

  private readonly durationSec: number;
  private hasLoaded = false;
  /** Null unless the user is dragging the scrubber. */
  private scrub: { wasPlaying: boolean } | null = null;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(player: VideoPlayer, durationSec: number, start: PlaybackStart) {
    this.player = player;
    this.durationSec = durationSec;
    this.store = createStore<PlaybackState>(() => ({
      status: 'loading',
      isPlaying: true,
      positionSec: start.positionSec,
      playbackRate: start.playbackRate,
    }));
  }

  /** Starts playback once the source has loaded. Returns a function that unsubscribes. */
  connectPlayer(): () => void {
    const { player } = this;
    // The videos are silent, so they must not interrupt another app's audio.
    player.muted = true;
    player.audioMixingMode = 'mixWithOthers';
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;

    const subscriptions = [
      player.addListener('statusChange', ({ status }) => this.handleStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener('timeUpdate', ({ currentTime }) => this.handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => this.handleEnd()),
    ];
    this.handleStatus(player.status);

    // The player may already be released here, and any call on it would throw.
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      clearTimeout(this.stallTimer);
    };
  }

  play(): void {
    if (this.getStatus() === 'ended') {
      this.seekTo(0);
    }
    this.store.setState({ isPlaying: true });
    if (this.hasLoaded) {
      // Catches up with a status that was ignored after the end.
      this.handleStatus(this.player.status);
      this.player.play();
    }
  }

  pause(): void {
    this.store.setState({ isPlaying: false });
    this.player.pause();
  }

  togglePlayback(): void {
    if (this.store.getState().isPlaying) {
      this.pause();
    } else {
      this.play();
    }
  }

  seekTo(positionSec: number): void {
    const status = this.getStatus();
    this.store.setState({ positionSec, status: status === 'ended' ? 'ready' : status });
    if (this.hasLoaded) {
      this.player.currentTime = positionSec;
    }
    if (!this.scrub && this.isAtEnd()) {
      this.handleEnd();
    }
  }

  beginScrub(): void {
    this.scrub = { wasPlaying: this.store.getState().isPlaying };
    this.pause();
  }

  endScrub(): void {
    if (this.isAtEnd()) {
      this.handleEnd();
    } else if (this.scrub?.wasPlaying && this.getStatus() !== 'ended') {
      this.play();
    }
    this.scrub = null;
  }

  cyclePlaybackRate(): void {
    const currentIndex = PLAYBACK_RATES.indexOf(this.store.getState().playbackRate);
    this.setPlaybackRate(PLAYBACK_RATES[(currentIndex + 1) % PLAYBACK_RATES.length]);
  }

  private setPlaybackRate(playbackRate: number): void {
    const { isPlaying } = this.store.getState();
    this.store.setState({ playbackRate });
    this.player.playbackRate = playbackRate;
    // On iOS, setting a rate also starts playback.
    if (!isPlaying) {
      this.player.pause();
    }
  }

  private getStatus(): PlaybackState['status'] {
    return this.store.getState().status;
  }

  /** A seek to the end emits no `playToEnd`, and playing from there would restart the video. */
  private isAtEnd(): boolean {
    return this.store.getState().positionSec >= this.durationSec;
  }

  private handleStatus(playerStatus: VideoPlayerStatus): void {
    clearTimeout(this.stallTimer);
    // After the last frame Android reports `idle`, and iOS `loading` for its empty buffer.
    if (this.getStatus() === 'ended') {
      return;
    }
    if (playerStatus === 'error') {
      this.store.setState({ status: 'failed' });
    } else if (playerStatus === 'readyToPlay') {
      this.handleReady();
    } else if (this.getStatus() !== 'failed') {
      this.store.setState({ status: this.hasLoaded ? 'buffering' : 'loading' });
      this.stallTimer = setTimeout(
        () => this.store.setState({ status: 'failed' }),
        STALL_TIMEOUT_MS
      );
    }
  }

  private handleReady(): void {
    const { positionSec, isPlaying, playbackRate } = this.store.getState();
    this.store.setState({ status: 'ready' });
    if (this.hasLoaded) {
      return;
    }
    this.hasLoaded = true;
    this.setPlaybackRate(playbackRate);
    if (positionSec > 0) {
      this.seekTo(positionSec);
    }
    if (isPlaying) {
      this.player.play();
    }
  }

  /** Follows the system's full-screen controls. A player also stops playing while it buffers. */
  private handlePlayingChange(isPlaying: boolean): void {
    if (isPlaying) {
      clearTimeout(this.stallTimer);
      this.store.setState({ isPlaying, status: 'ready' });
    } else if (this.getStatus() === 'ready') {
      this.store.setState({ isPlaying });
    }
  }

  private handleTimeUpdate(positionSec: number): void {
    if (this.getStatus() === 'ready' && !this.scrub) {
      this.store.setState({ positionSec });
    }
  }

  private handleEnd(): void {
    clearTimeout(this.stallTimer);
    this.store.setState({ status: 'ended', positionSec: this.durationSec });
    // Otherwise Android resumes at the next seek, and iOS does not.
    this.pause();
  }
}
