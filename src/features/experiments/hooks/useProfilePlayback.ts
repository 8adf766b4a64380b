import { useRef, useState } from 'react';

import { showSheetFrame } from '@/src/features/molecule/sheetScene';
import { useFrameLoop } from '@/src/features/viewer/hooks/useFrameLoop';
import type { ProfilePoint } from '@/src/simulation/experiments/profile';

import { getValueRange, interpolateProfile, snapToPoint } from '../profile';

const PLAYBACK_DURATION_MS = 4000;
/** The atoms move on every frame, and the marker and the slider at this interval. */
const RENDER_INTERVAL_MS = 60;

interface PlaybackOptions {
  /** The point that the `SheetScene` shows. Defaults to the first. */
  initialPoint?: ProfilePoint;
  /** A drag snaps to it. */
  peak?: ProfilePoint;
  autoplays?: boolean;
}

export type ProfilePlayback = ReturnType<typeof useProfilePlayback>;

/** Moves the atoms of the mounted `SheetScene` along `points`. */
export function useProfilePlayback(
  points: readonly ProfilePoint[],
  { initialPoint = points[0], peak, autoplays = false }: PlaybackOptions
) {
  const [point, setPoint] = useState(initialPoint);
  const [isPlaying, setIsPlaying] = useState(autoplays);
  const valueRef = useRef(initialPoint.value);
  const range = getValueRange(points);
  const valuePerMs = (range.max - range.min) / PLAYBACK_DURATION_MS;

  function showValue(value: number): ProfilePoint {
    const frame = interpolateProfile(points, value);
    valueRef.current = value;
    showSheetFrame(frame.positions, frame.topology);
    return frame;
  }

  function pauseAt(value: number): void {
    setIsPlaying(false);
    setPoint(showValue(snapToPoint(points, value, peak)));
  }

  function togglePlayback(): void {
    if (isPlaying) {
      pauseAt(valueRef.current);
    } else {
      setPoint(showValue(point.value === range.max ? range.min : point.value));
      setIsPlaying(true);
    }
  }

  useFrameLoop(isPlaying, elapsedMs => {
    const value = valueRef.current + valuePerMs * elapsedMs;
    if (value >= range.max) {
      pauseAt(range.max);
      return;
    }
    const frame = showValue(value);
    if (value - point.value >= valuePerMs * RENDER_INTERVAL_MS) {
      setPoint(frame);
    }
  });

  return {
    point,
    isAtPeak: point.value === peak?.value,
    range,
    isPlaying,
    pauseAt,
    togglePlayback,
  };
}
