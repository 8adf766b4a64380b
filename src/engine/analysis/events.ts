import { formatEquation, isExchange } from '@/src/chemistry/equation';
import type { Reaction } from '@/src/chemistry/reactionEvents';

import type { ReactionEvent } from './types';

export function createEvent(reaction: Reaction): ReactionEvent {
  return {
    ...reaction,
    id: `${reaction.confirmationStep}-${reaction.reactants[0].atomIndices[0]}`,
    equation: formatEquation(reaction),
    isExchange: isExchange(reaction),
  };
}

/** Returns the events that a log lists: exchanges are hidden unless nothing else happens. */
export function selectListedEvents<Event extends ReactionEvent>(
  events: readonly Event[]
): readonly Event[] {
  const reactions = events.filter(event => !event.isExchange);
  return reactions.length > 0 ? reactions : events;
}
