import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipRow } from '@/src/components/ui/ChipRow';
import type { Recording } from '@/src/engine/recording/recording';

import { CHART_NAMES, type ChartName } from '../charts/createChart';
import { usePlaybackLoop } from '../hooks/usePlaybackLoop';
import { ChartPanel } from './ChartPanel';
import { ReactionLog } from './ReactionLog';
import { Scrubber } from './Scrubber';

export type TimelineTab = ChartName | 'Log';

const CHART_TABS = CHART_NAMES.map(name => ({ value: name, label: name }));
const COMPACT_TABS = [{ value: 'Log', label: 'Log' } as const, ...CHART_TABS];

interface TimelineContentProps {
  recording: Recording;
  tab: TimelineTab;
  onSelectTab: (tab: TimelineTab) => void;
  /** A compact sheet has no room for the log under the chart, and gives it a tab. */
  isCompact: boolean;
}

export function TimelineContent({ recording, tab, onSelectTab, isCompact }: TimelineContentProps) {
  usePlaybackLoop();
  const bottomInset = useSafeAreaInsets().bottom;

  return (
    <>
      <ChipRow<TimelineTab>
        options={isCompact ? COMPACT_TABS : CHART_TABS}
        value={tab}
        onChange={onSelectTab}
      />
      <View style={isCompact ? styles.fill : styles.chart}>
        {tab === 'Log' ? (
          <ReactionLog recording={recording} />
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
            <ChartPanel name={tab} recording={recording} />
          </ScrollView>
        )}
      </View>
      <Scrubber recording={recording} />
      {isCompact ? (
        <View style={{ height: bottomInset }} />
      ) : (
        <View style={styles.fill}>
          <ReactionLog recording={recording} bottomInset={bottomInset} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chart: { height: '43%', maxHeight: 320 },
  scrollContent: { flexGrow: 1 },
});
