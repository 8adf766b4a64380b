import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { insertNoBreakSpaces } from '@/src/chemistry/labels';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { selectListedEvents } from '@/src/engine/analysis/events';
import type { EventLog } from '@/src/engine/recording/eventLog';
import type { Recording } from '@/src/engine/recording/recording';

import { describeNetReaction, listLogRows } from '../logRows';
import { usePlaybackStore } from '../playbackStore';
import { formatTime } from '../time';
import { EmptySection } from './EmptySection';
import { ReactionRow } from './ReactionRow';

/** FlashList's default would hold the old rows still and insert new events out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface ReactionLogProps {
  recording: Recording;
  bottomInset?: number;
}

/** The net equation, then the reactions, newest first. The accent marks the last before the cursor. */
export function ReactionLog({ recording, bottomInset = 0 }: ReactionLogProps) {
  const { firstStep, lastStep, checkpoints } = recording;
  const isLongRun = firstStep > checkpoints[0].step;

  return (
    <LogList
      eventLog={recording.eventLog}
      netReaction={describeNetReaction(recording)}
      rewindLimit={isLongRun ? formatTime(lastStep - firstStep, 0) : null}
      bottomInset={bottomInset}
    />
  );
}

interface LogListProps {
  eventLog: EventLog;
  netReaction: string | null;
  /** Such as `40 ps`, or null while the whole run can be rewound. */
  rewindLimit: string | null;
  bottomInset: number;
}

// FlashList measures every row after each render, so its props must not change with the readout.
const LogList = memo(function LogList({
  eventLog,
  netReaction,
  rewindLimit,
  bottomInset,
}: LogListProps) {
  const { accentTint } = useTheme().colors;
  const events = useMemo(() => selectListedEvents(eventLog.events), [eventLog]);
  const rows = useMemo(() => listLogRows(events), [events]);
  const currentEquation = usePlaybackStore(({ track, step }) =>
    track ? (track.event ?? events.find(event => event.step <= step))?.equation : undefined
  );
  const droppedCount = events[0]?.isExchange
    ? eventLog.droppedExchangeCount
    : eventLog.droppedReactionCount;

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.equation}
      renderItem={({ item }) => (
        <ReactionRow row={item} isCurrent={item.equation === currentEquation} style={styles.row} />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        <>
          {netReaction !== null && (
            <ListRow
              title={insertNoBreakSpaces(netReaction)}
              style={[styles.row, { backgroundColor: accentTint, borderColor: accentTint }]}
            />
          )}
          {rewindLimit !== null && (
            <Note text={`Long run: you can rewind the last ${rewindLimit}`} />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptySection
          title="No reactions yet"
          message="Each one is listed here, ready to replay. Try a higher temperature or a smaller box."
        />
      }
      ListFooterComponent={
        droppedCount > 0 ? (
          <Note
            text={`These are the newest ${events.length} of ${events.length + droppedCount} reactions`}
          />
        ) : null
      }
    />
  );
});

function Note({ text }: { text: string }) {
  return (
    <Text variant="caption" font="regular" color="textMuted" style={[styles.row, styles.centered]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  centered: { textAlign: 'center' },
});
