import type { AnalysisReport, EventClip, ReactionEvent } from '../analysis/types';
import { estimateClipBytes, estimateMoleculeBytes, sumByteLengths } from './memory';

export const MAX_EVENT_COUNT = 500;

/** Beyond this many events, only the newest occurrence of each equation keeps its clip. */
const MAX_REPEAT_CLIP_INDEX = 100;

const MAX_MOLECULE_BYTES = 2.5e6;
const MAX_CLIP_BYTES = 2e6;

export interface LoggedEvent extends ReactionEvent {
  clip: EventClip | null;
  byteLength: number;
}

export interface EventLog {
  /** Newest first. */
  events: readonly LoggedEvent[];
  /** The numbers of events that were too old to keep. */
  droppedReactionCount: number;
  droppedExchangeCount: number;
  byteLength: number;
}

export const EMPTY_EVENT_LOG: EventLog = {
  events: [],
  droppedReactionCount: 0,
  droppedExchangeCount: 0,
  byteLength: 0,
};

/** The report's clips may belong to its events or to earlier ones. */
export function logEvents(
  log: EventLog,
  report: Pick<AnalysisReport, 'events' | 'clips'>
): EventLog {
  if (report.events.length === 0 && report.clips.length === 0) {
    return log;
  }
  // After a reaction no exchange is listed, so none may displace a reaction.
  const hasReacted = log.events.some(event => !event.isExchange);
  const events = [...log.events];
  for (const event of report.events.filter(({ isExchange }) => !(isExchange && hasReacted))) {
    // Products take different times to settle, so events arrive slightly out of order.
    const olderIndex = events.findIndex(other => other.step <= event.step);
    events.splice(olderIndex === -1 ? events.length : olderIndex, 0, attachClip(event, null));
  }
  for (const clip of report.clips) {
    const index = events.findIndex(event => event.id === clip.eventId);
    if (index !== -1) {
      events[index] = attachClip(events[index], clip);
    }
  }
  const droppedEvents = events.splice(countRetainedEvents(events));
  const exchangeCount = droppedEvents.filter(event => event.isExchange).length;
  const retainedEvents = dropOldestClips(events);
  return {
    events: retainedEvents,
    droppedReactionCount: log.droppedReactionCount + droppedEvents.length - exchangeCount,
    droppedExchangeCount: log.droppedExchangeCount + exchangeCount,
    byteLength: sumByteLengths(retainedEvents),
  };
}

/** Keeps the events that the sample at `step` shows. */
export function removeEventsAfter(log: EventLog, step: number): EventLog {
  const events = log.events.filter(event => event.confirmationStep <= step);
  return events.length === 0
    ? EMPTY_EVENT_LOG
    : { ...log, events, byteLength: sumByteLengths(events) };
}

function attachClip(event: ReactionEvent, clip: EventClip | null): LoggedEvent {
  const moleculeBytes = estimateMoleculeBytes([...event.reactants, ...event.products]);
  return { ...event, clip, byteLength: moleculeBytes + estimateClipBytes(clip) };
}

function countRetainedEvents(events: readonly LoggedEvent[]): number {
  let moleculeBytes = 0;
  const overflowIndex = events.findIndex((event, index) => {
    moleculeBytes += event.byteLength - estimateClipBytes(event.clip);
    return index === MAX_EVENT_COUNT || moleculeBytes > MAX_MOLECULE_BYTES;
  });
  return overflowIndex === -1 ? events.length : overflowIndex;
}

function dropOldestClips(events: readonly LoggedEvent[]): LoggedEvent[] {
  const newerEquations = new Set<string>();
  let remainingBytes = MAX_CLIP_BYTES;
  return events.map((event, index) => {
    if (event.clip === null) {
      return event;
    }
    const isOldRepeat = index >= MAX_REPEAT_CLIP_INDEX && newerEquations.has(event.equation);
    if (isOldRepeat || estimateClipBytes(event.clip) > remainingBytes) {
      return attachClip(event, null);
    }
    newerEquations.add(event.equation);
    remainingBytes -= estimateClipBytes(event.clip);
    return event;
  });
}
