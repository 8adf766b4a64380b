import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InlineSheet, type SheetHostProps } from '@/src/components/ui/InlineSheet';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';

import { useRecording } from '../hooks/useRecording';
import { useRecordingStore } from '../recordingStore';
import { NoRunState } from './NoRunState';
import { TimelineContent, type TimelineTab } from './TimelineContent';

/** The sheet takes this fraction of the window's height, up to MAX_HEIGHT. */
const HEIGHT_FRACTION = 0.55;
const MAX_HEIGHT = 520;

/** In a lower sheet the events do not fit under the curves, and get a tab of their own. */
const MIN_REGULAR_HEIGHT = 425;

const REGULAR_TABS = [
  { value: 'energy', label: 'Energy' },
  { value: 'temperature', label: 'Temperature' },
] as const;

const COMPACT_TABS = [
  { value: 'events', label: 'Events' },
  { value: 'energy', label: 'Energy' },
  { value: 'temperature', label: 'Temp.' },
] as const;

/** Keep it mounted while it is closed, because it records the runs. */
export function TimelineSheet(sheetProps: SheetHostProps) {
  useRecording();
  const snapshot = useRecordingStore(state => (sheetProps.isOpen ? state.snapshot : null));
  const [selectedTab, setSelectedTab] = useState<TimelineTab>('events');
  const height = Math.min(MAX_HEIGHT, HEIGHT_FRACTION * useWindowDimensions().height);

  const isCompact = height < MIN_REGULAR_HEIGHT;
  const tab = selectedTab === 'events' && !isCompact ? 'energy' : selectedTab;

  return (
    <InlineSheet
      {...sheetProps}
      title="Timeline"
      style={{ height }}
      headerAccessory={
        snapshot && (
          <SegmentedControl
            accessibilityLabel="Timeline view"
            options={isCompact ? COMPACT_TABS : REGULAR_TABS}
            value={tab}
            onChange={setSelectedTab}
            style={styles.tabs}
          />
        )
      }
    >
      {snapshot ? (
        <TimelineContent snapshot={snapshot} tab={tab} isCompact={isCompact} />
      ) : (
        <NoRunState isCompact={isCompact} onClose={sheetProps.onClose} />
      )}
    </InlineSheet>
  );
}

const styles = StyleSheet.create({
  // The tabs take all the width that the title leaves.
  tabs: { flexBasis: 0, flexGrow: 100, maxWidth: 222 },
});
