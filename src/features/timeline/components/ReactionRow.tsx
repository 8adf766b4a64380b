import type { StyleProp, ViewStyle } from 'react-native';

import { insertNoBreakSpaces } from '@/src/chemistry/labels';
import { ListRow } from '@/src/components/ui/ListRow';

import { selectNextReplay, type LogRow } from '../logRows';
import { replayEvent, usePlaybackStore } from '../playbackStore';
import { formatTime } from '../time';

interface ReactionRowProps {
  row: LogRow;
  isCurrent: boolean;
  style: StyleProp<ViewStyle>;
}

/** One equation, with its count and the time of the occurrence that is newest or being replayed. */
export function ReactionRow({ row, isCurrent, style }: ReactionRowProps) {
  const { equation, events } = row;
  const replayedEvent = usePlaybackStore(({ track }) =>
    events.find(event => event.id === track?.event?.id)
  );
  const nextEvent = selectNextReplay(row, replayedEvent?.id);
  const time = formatTime((replayedEvent ?? events[0]).step);

  function describeReplay(): string | undefined {
    if (nextEvent === undefined) {
      return 'Too long ago to replay';
    }
    return replayedEvent && replayedEvent !== nextEvent ? 'Tap to replay another' : undefined;
  }

  return (
    <ListRow
      title={insertNoBreakSpaces(equation)}
      subtitle={describeReplay()}
      badge={events.length > 1 ? `×${events.length}` : undefined}
      detail={time}
      isAccented={isCurrent}
      onPress={nextEvent && (() => replayEvent(nextEvent))}
      style={style}
    />
  );
}
