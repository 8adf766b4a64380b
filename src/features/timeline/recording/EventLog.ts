import type { EventClip, ReactionEvent } from '@/src/engine/analysis/types';

export const MAX_EVENT_COUNT = 500;
const MAX_CLIP_COUNT = 100;
/** For the molecules of all events. Only events of more than 20 atoms each can reach it. */
const MAX_MOLECULE_BYTES = 4e6;

/** Estimated heap sizes. */
const ATOM_BYTES = 128;
const MOLECULE_BYTES = 256;

export interface LoggedEvent extends ReactionEvent {
  /** Only the newest MAX_CLIP_COUNT events keep their clip. */
  clip: EventClip | null;
}

/** The newest events of a run, at most MAX_EVENT_COUNT. */
export class EventLog {
  /** Newest first. Every change replaces the array. */
  events: readonly LoggedEvent[] = [];
  /** The number of events that were too old to keep. */
  droppedEventCount = 0;

  get byteLength(): number {
    return this.events.reduce((sum, event) => sum + estimateByteLength(event), 0);
  }

  /** `clips` may belong to `newEvents` or to earlier events. */
  addEvents(newEvents: readonly ReactionEvent[], clips: readonly EventClip[]): void {
    if (newEvents.length === 0 && clips.length === 0) {
      return;
    }
    const clipsByEventId = new Map(clips.map(clip => [clip.eventId, clip]));
    const events = [...this.events];
    for (const event of newEvents) {
      // Products take different times to settle, so events arrive slightly out of order.
      const olderIndex = events.findIndex(other => other.step <= event.step);
      events.splice(olderIndex === -1 ? events.length : olderIndex, 0, { ...event, clip: null });
    }
    this.droppedEventCount += events.splice(countRetainedEvents(events)).length;
    this.events = events.map((event, index) => {
      const clip = index < MAX_CLIP_COUNT ? (clipsByEventId.get(event.id) ?? event.clip) : null;
      return clip === event.clip ? event : { ...event, clip };
    });
  }

  removeEventsAfter(step: number): void {
    this.events = this.events.filter(event => event.confirmationStep <= step);
  }
}

function countRetainedEvents(events: readonly LoggedEvent[]): number {
  let byteLength = 0;
  const overflowIndex = events.findIndex(
    event => (byteLength += estimateMoleculeBytes(event)) > MAX_MOLECULE_BYTES
  );
  return overflowIndex === -1 ? MAX_EVENT_COUNT : Math.min(overflowIndex, MAX_EVENT_COUNT);
}

function estimateMoleculeBytes({ reactants, products }: LoggedEvent): number {
  return [...reactants, ...products].reduce(
    (sum, molecule) => sum + MOLECULE_BYTES + molecule.atomIndices.length * ATOM_BYTES,
    0
  );
}

function estimateByteLength(event: LoggedEvent): number {
  const { clip } = event;
  const clipBytes = clip ? clip.positions.byteLength + 2 * clip.kineticEnergiesEv.byteLength : 0;
  return clipBytes + estimateMoleculeBytes(event);
}
