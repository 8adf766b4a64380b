import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';

import { usePlaybackLoop } from '../hooks/usePlaybackLoop';
import type { RecordingSnapshot } from '../recordingStore';
import { EnergyCurves } from './EnergyCurves';
import { EventList } from './EventList';
import { Scrubber } from './Scrubber';
import { TemperatureCurve } from './TemperatureCurve';
import { TimelineActions } from './TimelineActions';

export type TimelineTab = 'events' | 'energy' | 'temperature';

interface TimelineContentProps {
  snapshot: RecordingSnapshot;
  tab: TimelineTab;
  /** A compact sheet shows the events in their tab only. */
  isCompact: boolean;
}

export function TimelineContent({ snapshot, tab, isCompact }: TimelineContentProps) {
  usePlaybackLoop();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.md);

  return (
    <>
      <View style={isCompact ? styles.fill : styles.curves}>
        {tab === 'events' && <EventList snapshot={snapshot} />}
        {tab === 'energy' && <EnergyCurves snapshot={snapshot} />}
        {tab === 'temperature' && <TemperatureCurve snapshot={snapshot} />}
      </View>
      <Scrubber snapshot={snapshot} />
      <TimelineActions snapshot={snapshot} />
      {isCompact ? (
        <View style={{ height: bottomInset }} />
      ) : (
        <View style={styles.events}>
          <EventList snapshot={snapshot} bottomInset={bottomInset} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  curves: { height: '40%', minHeight: 156, maxHeight: 320 },
  events: { flex: 1, marginTop: SPACING.md },
});
