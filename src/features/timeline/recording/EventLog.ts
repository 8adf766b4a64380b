import { listAtomIndices } from '@/src/chemistry/species';
import type { EventClip, ReactionEvent } from '@/src/engine/analysis/types';

export const MAX_EVENT_COUNT = 500;
const MAX_CLIP_COUNT = 100;

/** Estimated heap sizes. */
const ATOM_INDEX_BYTES = 8;
const MOLECULE_BYTES = 128;

export interface LoggedEvent extends ReactionEvent {
  /** Only the newest MAX_CLIP_COUNT events keep their clip. */
  clip: EventClip | null;
}

/** The newest MAX_EVENT_COUNT events of a run. */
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
    this.droppedEventCount += events.splice(MAX_EVENT_COUNT).length;
    this.events = events.map((event, index) => {
      const clip = index < MAX_CLIP_COUNT ? (clipsByEventId.get(event.id) ?? event.clip) : null;
      return clip === event.clip ? event : { ...event, clip };
    });
  }

  removeEventsAfter(step: number): void {
    this.events = this.events.filter(event => event.step <= step);
  }
}

function estimateByteLength({ reactants, products, clip }: LoggedEvent): number {
  const molecules = [...reactants, ...products];
  const clipBytes = clip ? clip.positions.byteLength + 2 * clip.kineticEnergiesEv.byteLength : 0;
  const atomIndexBytes = listAtomIndices(molecules).length * ATOM_INDEX_BYTES;
  return clipBytes + atomIndexBytes + molecules.length * MOLECULE_BYTES;
}
