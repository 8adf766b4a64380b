import type { VideoPlayer } from 'expo-video';

import {
  DEFAULT_PLAYBACK_START,
  PlaybackController,
  STALL_TIMEOUT_MS,
} from '@/src/features/learn/PlaybackController';
import { FakeVideoPlayer } from '@/test/support/expoVideoMock';

function connectPlayback(player = new FakeVideoPlayer('video.mp4')) {
  const playback = new PlaybackController(
    player as unknown as VideoPlayer,
    player.duration,
    DEFAULT_PLAYBACK_START
  );
  const disconnect = playback.connectPlayer();
  return { player, playback, disconnect, getState: playback.store.getState };
}

function startPlayback() {
  const connection = connectPlayback();
  connection.player.emitStatus('readyToPlay');
  return connection;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('loading', () => {
  it('plays a source that was ready before the connection', () => {
    const player = new FakeVideoPlayer('video.mp4');
    player.emitStatus('readyToPlay');

    connectPlayback(player);

    expect(player.playing).toBe(true);
  });

  it('applies an early seek once the source is ready', () => {
    const { player, playback } = connectPlayback();

    playback.seekTo(12);
    player.emitEvent('timeUpdate', { currentTime: 0 });
    player.emitStatus('readyToPlay');

    expect(player.currentTime).toBe(12);
  });

  it('stays paused after an early pause', () => {
    const { player, playback } = connectPlayback();

    playback.pause();
    player.emitStatus('readyToPlay');

    expect(player.playing).toBe(false);
  });
});

describe('failure', () => {
  it('fails when buffering outlasts the timeout', () => {
    const { player, getState } = startPlayback();

    player.emitStatus('loading');
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(getState().status).toBe('failed');
  });

  it('does not fail after buffering that ends in time', () => {
    const { player, getState } = startPlayback();

    player.emitStatus('loading');
    player.emitStatus('readyToPlay');
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(getState().status).toBe('ready');
  });

  it('recovers when data arrives after the timeout', () => {
    const { player, getState } = connectPlayback();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    player.emitStatus('readyToPlay');

    expect(getState().status).toBe('ready');
  });

  it('stays failed when the buffer empties after an error', () => {
    const { player, getState } = startPlayback();

    player.emitStatus('error');
    player.emitStatus('loading');

    expect(getState().status).toBe('failed');
  });

  it('cancels the timeout on disconnection', () => {
    const { disconnect, getState } = connectPlayback();

    disconnect();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(getState().status).toBe('loading');
  });
});

describe('playing', () => {
  it('follows a pause from the system controls', () => {
    const { player, getState } = startPlayback();

    player.emitEvent('playingChange', { isPlaying: false });

    expect(getState().isPlaying).toBe(false);
  });

  it('does not count buffering as a pause', () => {
    const { player, getState } = startPlayback();

    player.emitStatus('loading');
    player.emitEvent('playingChange', { isPlaying: false });

    expect(getState()).toMatchObject({ status: 'buffering', isPlaying: true });
  });

  it('stays paused when the rate changes', () => {
    const { player, playback } = startPlayback();

    playback.pause();
    playback.cyclePlaybackRate();

    expect(player.playing).toBe(false);
  });
});

describe('scrubbing', () => {
  it('ignores the lagging position of the player', () => {
    const { player, playback, getState } = startPlayback();

    playback.beginScrub();
    playback.seekTo(20);
    player.emitEvent('timeUpdate', { currentTime: 3 });

    expect(getState().positionSec).toBe(20);
  });

  it.each([true, false])('restores playing = %s afterwards', isPlaying => {
    const { player, playback } = startPlayback();
    player.emitEvent('playingChange', { isPlaying });

    playback.beginScrub();
    playback.endScrub();

    expect(player.playing).toBe(isPlaying);
  });
});

describe('the end', () => {
  it('is reached by scrubbing there during playback', () => {
    const { player, playback, getState } = startPlayback();

    playback.beginScrub();
    playback.seekTo(player.duration);
    playback.endScrub();

    expect(getState().status).toBe('ended');
    expect(player.playing).toBe(false);
  });

  it('is not reached by a scrub that returns from there', () => {
    const { player, playback } = startPlayback();

    playback.beginScrub();
    playback.seekTo(player.duration);
    playback.seekTo(10);
    playback.endScrub();

    expect(player).toMatchObject({ playing: true, currentTime: 10 });
  });

  it('is reached by a seek without a scrub, as from a screen reader', () => {
    const { player, playback, getState } = startPlayback();

    playback.seekTo(player.duration);

    expect(getState().status).toBe('ended');
  });

  it.each(['idle', 'loading'] as const)('is not a stall when the status becomes %s', status => {
    const { player, getState } = startPlayback();

    player.emitEvent('playToEnd');
    player.emitStatus(status);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(getState().status).toBe('ended');
  });

  it('leads to a failure when a replay gets no data', () => {
    const { player, playback, getState } = startPlayback();
    player.emitEvent('playToEnd');
    player.emitStatus('loading');

    playback.play();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(getState().status).toBe('failed');
  });

  it('is left when the system controls play again', () => {
    const { player, getState } = startPlayback();

    player.emitEvent('playToEnd');
    player.emitEvent('playingChange', { isPlaying: true });

    expect(getState()).toMatchObject({ status: 'ready', isPlaying: true });
  });
});
