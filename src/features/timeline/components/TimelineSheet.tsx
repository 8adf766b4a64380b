import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { InlineSheet, type SheetHostProps } from '@/src/components/ui/InlineSheet';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { selectChartableRecording } from '@/src/store/recording';
import { useWorkspaceStore } from '@/src/store/workspace';

import { subscribeToLiveSystem } from '../playbackStore';
import { NoRunState } from './NoRunState';
import { RunButton } from './RunButton';
import { ShareButton } from './ShareButton';
import { TimelineContent, type TimelineTab } from './TimelineContent';

/** The sheet takes one of these fractions of the window's height, up to MAX_HEIGHT. */
const HEIGHT_FRACTIONS = { regular: 0.6, compact: 0.57 };
const MAX_HEIGHT = 560;

/** In pt. A narrower header has no room for the main action's longest label. */
const MIN_REGULAR_WIDTH = 375;

export function TimelineSheet(sheetProps: SheetHostProps) {
  useEffect(() => subscribeToLiveSystem(), []);
  const recording = useWorkspaceStore(state =>
    sheetProps.isOpen ? selectChartableRecording(state) : null
  );
  const [selectedTab, setSelectedTab] = useState<TimelineTab>('Log');
  const window = useWindowDimensions();
  const isCompact = useScreenLayout().isShort;
  const heightFraction = HEIGHT_FRACTIONS[isCompact ? 'compact' : 'regular'];
  const height = Math.min(MAX_HEIGHT, heightFraction * window.height);
  const tab = selectedTab === 'Log' && !isCompact ? 'Amounts' : selectedTab;

  return (
    <InlineSheet
      {...sheetProps}
      title="Timeline"
      style={{ height }}
      headerAccessory={
        recording && (
          <>
            <RunButton isNarrow={sheetProps.isPanel || window.width < MIN_REGULAR_WIDTH} />
            <ShareButton recording={recording} chartName={tab === 'Log' ? 'Amounts' : tab} />
          </>
        )
      }
    >
      {recording ? (
        <TimelineContent
          recording={recording}
          tab={tab}
          onSelectTab={setSelectedTab}
          isCompact={isCompact}
        />
      ) : (
        <NoRunState isCompact={isCompact} onClose={sheetProps.onClose} />
      )}
    </InlineSheet>
  );
}
