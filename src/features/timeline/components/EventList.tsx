import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';

import { replayEvent, usePlaybackStore } from '../playbackStore';
import type { LoggedEvent } from '../recording/EventLog';
import type { Recording } from '../recording/Recording';
import type { RecordingSnapshot } from '../recordingStore';
import { formatTime } from '../time';

/** FlashList's default would hold the old rows still and insert new events out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface EventListProps {
  snapshot: RecordingSnapshot;
  bottomInset?: number;
}

/** The reaction events, newest first. The accent marks the last one before the cursor. */
export function EventList({ snapshot, bottomInset = 0 }: EventListProps) {
  const { recording, runTrack, events, droppedEventCount } = snapshot;
  const { firstStep, lastStep } = runTrack;
  const isLongRun = firstStep > recording.start.step;

  return (
    <EventRows
      recording={recording}
      events={events}
      droppedEventCount={droppedEventCount}
      rewindableEventCount={events.filter(event => event.step >= firstStep).length}
      rewindLimit={isLongRun ? formatTime(lastStep - firstStep, 0) : null}
      bottomInset={bottomInset}
    />
  );
}

interface EventRowsProps extends Omit<RecordingSnapshot, 'runTrack'> {
  /** The number of leading events that the scrubber still reaches. */
  rewindableEventCount: number;
  /** Such as `40 ps`, or null while the whole run can be rewound. */
  rewindLimit: string | null;
  bottomInset: number;
}

// FlashList measures every row after each render, so its props must not change with the readout.
const EventRows = memo(function EventRows({
  recording,
  events,
  droppedEventCount,
  rewindableEventCount,
  rewindLimit,
  bottomInset,
}: EventRowsProps) {
  const currentEventId = usePlaybackStore(({ track, step }) =>
    track ? (track.event ?? events.find(event => event.step <= step))?.id : undefined
  );

  return (
    <FlashList
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item: event, index }) => (
        <EventRow
          recording={recording}
          event={event}
          isCurrent={event.id === currentEventId}
          isReplayable={event.clip !== null || index < rewindableEventCount}
        />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        rewindLimit === null ? null : (
          <Note text={`Long run: you can rewind the last ${rewindLimit}`} />
        )
      }
      ListEmptyComponent={NoEventsState}
      ListFooterComponent={
        droppedEventCount > 0 ? (
          <Note
            text={`These are the newest ${events.length} of ${events.length + droppedEventCount} reactions`}
          />
        ) : null
      }
    />
  );
});

interface EventRowProps {
  recording: Recording;
  event: LoggedEvent;
  isCurrent: boolean;
  isReplayable: boolean;
}

const EventRow = memo(function EventRow({
  recording,
  event,
  isCurrent,
  isReplayable,
}: EventRowProps) {
  return (
    <ListRow
      title={event.equation}
      subtitle={isReplayable ? undefined : 'Too long ago to replay'}
      detail={formatTime(event.step)}
      isAccented={isCurrent}
      onPress={isReplayable ? () => replayEvent(recording, event) : undefined}
      style={styles.row}
    />
  );
});

function NoEventsState() {
  return (
    <View style={styles.noEvents}>
      <Text font="medium">No reactions yet</Text>
      <Text variant="label" color="textMuted" style={styles.centered}>
        Each one is listed here, ready to replay. Try a higher temperature or a smaller box.
      </Text>
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Text variant="caption" font="regular" color="textMuted" style={[styles.row, styles.centered]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  noEvents: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  centered: { textAlign: 'center' },
});
