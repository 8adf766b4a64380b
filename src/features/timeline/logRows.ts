import { groups } from 'd3-array';

import { formatNetEquation } from '@/src/chemistry/equation';
import type { LoggedEvent } from '@/src/engine/recording/eventLog';
import type { Recording } from '@/src/engine/recording/recording';
import { getLastSample } from '@/src/engine/recording/sampleChunks';

import { listSpecies } from './speciesList';

export interface LogRow {
  equation: string;
  /** Its occurrences, newest first. */
  events: LoggedEvent[];
}

/** Returns one row per equation. `events` and the rows are ordered newest first. */
export function listLogRows(events: readonly LoggedEvent[]): LogRow[] {
  return groups(events, event => event.equation).map(([equation, occurrences]) => ({
    equation,
    events: occurrences,
  }));
}

/** Returns the newest occurrence with a clip or, while one of them is replayed, the one before it. */
export function selectNextReplay(row: LogRow, replayedEventId?: string): LoggedEvent | undefined {
  const events = row.events.filter(event => event.clip !== null);
  return events[events.findIndex(event => event.id === replayedEventId) + 1] ?? events[0];
}

/** Returns a text such as `Overall: 8 H₂ + 4 O₂ → 8 H₂O`, or null when the species are unchanged. */
export function describeNetReaction({ chunks, checkpoints }: Recording): string | null {
  const { initialMolecules, topology, summary } = getLastSample(chunks);
  const equation = formatNetEquation(initialMolecules, topology.molecules);
  const hasOneCharge = checkpoints.every(
    ({ settings }) => settings.charge === summary.settings.charge
  );
  return equation && `${hasOneCharge ? 'Overall' : 'Since the charge changed'}: ${equation}`;
}

/** Returns the final species, such as `8 N₂ + 8 H₂`. */
export function describeMixture({ chunks }: Recording): string {
  const speciesList = listSpecies(getLastSample(chunks).topology.molecules, null);
  return speciesList.map(species => species.label).join(' + ');
}
