import { useMemo } from 'react';

import type { Recording } from '@/src/engine/recording/recording';
import { usePreferencesStore } from '@/src/store/preferences';

import { createChart, type ChartName } from '../charts/createChart';
import type { TimelineChart } from '../charts/timelineChart';
import { selectReadoutStep, usePlaybackStore } from '../playbackStore';

/** A chart over time keeps its identity while the scrubber moves. */
export function useChart(name: ChartName, recording: Recording): TimelineChart | null {
  const energyUnit = usePreferencesStore(state => state.energyUnit);
  const step = usePlaybackStore(state => (name === 'Speeds' ? selectReadoutStep(state) : null));
  return useMemo(
    () => createChart(name, recording, energyUnit, step ?? recording.lastStep),
    [name, recording, energyUnit, step]
  );
}
