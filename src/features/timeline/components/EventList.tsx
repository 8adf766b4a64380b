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
  const currentEventId = usePlaybackStore(({ track, step }) =>
    track ? (track.event ?? events.find(event => event.step <= step))?.id : undefined
  );
  const isLongRun = runTrack.firstStep > recording.start.step;

  return (
    <FlashList
      data={events}
      keyExtractor={event => event.id}
      renderItem={({ item: event }) => (
        <EventRow
          recording={recording}
          event={event}
          isCurrent={event.id === currentEventId}
          isReplayable={event.clip !== null || event.step >= runTrack.firstStep}
        />
      )}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={
        isLongRun ? (
          <Note
            text={`Long run: you can rewind the last ${formatTime(runTrack.lastStep - runTrack.firstStep, 0)}`}
          />
        ) : null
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
}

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
      subtitle={isReplayable ? describeExchange(event) : 'Too long ago to replay'}
      detail={formatTime(event.step)}
      isAccented={isCurrent}
      onPress={isReplayable ? () => replayEvent(recording, event) : undefined}
      style={styles.row}
    />
  );
});

/** Explains an equation whose sides are equal, such as `H₂ + H → H₂ + H`. */
function describeExchange({ equation }: LoggedEvent): string | undefined {
  const [reactants, products] = equation.split(' → ');
  return reactants === products ? 'Atoms swapped partners' : undefined;
}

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
