import type { ElementSymbol } from '@/src/chemistry/elements';
import { countSpecies } from '@/src/chemistry/species';
import type { EventClip, ReactionEvent } from '@/src/engine/analysis/types';
import { EventLog, MAX_EVENT_COUNT } from '@/src/features/timeline/recording/EventLog';
import { Recording } from '@/src/features/timeline/recording/Recording';
import {
  analyzeTrajectory,
  HYDROGEN_TRANSFER,
  recordHydrogenTransfer,
} from '@/test/support/trajectories';

interface EventTemplate {
  events: ReactionEvent[];
  clips: EventClip[];
}

const [TRANSFER_REPORT] = analyzeTrajectory(HYDROGEN_TRANSFER, 600);

/** Logs a copy of the template's event and clip at each of `steps`. */
function logEvents(log: EventLog, steps: number[], template: EventTemplate = TRANSFER_REPORT) {
  for (const step of steps) {
    const id = String(step);
    log.addEvents([{ ...template.events[0], id, step }], [{ ...template.clips[0], eventId: id }]);
  }
  return log;
}

function listSteps(count: number, firstStep = 0): number[] {
  return Array.from({ length: count }, (_, index) => firstStep + index);
}

describe('EventLog', () => {
  it('orders events newest first when they arrive out of order', () => {
    const log = logEvents(new EventLog(), [20, 10, 40, 30]);

    expect(log.events.map(event => event.step)).toEqual([40, 30, 20, 10]);
  });

  it('keeps the clips of the newest 100 events', () => {
    const log = logEvents(new EventLog(), listSteps(120));

    const clipSteps = log.events.filter(event => event.clip).map(event => event.step);
    expect(clipSteps).toEqual(listSteps(100, 20).reverse());
  });

  it('counts the events that it drops', () => {
    const log = logEvents(new EventLog(), listSteps(MAX_EVENT_COUNT + 7));

    expect(log.droppedEventCount).toBe(7);
  });
});

describe('Recording', () => {
  it('replaces the partial clip of an event with the complete one', () => {
    const [event] = recordHydrogenTransfer(1000).eventLog.events;

    expect(event.clip?.potentialEnergiesEv).toHaveLength(101);
  });

  it('remembers the initial species after a reaction', () => {
    expect(countSpecies(recordHydrogenTransfer(1000).initialMolecules)).toEqual({ H2: 1, O: 1 });
  });

  it.each([
    [390, { H2: 1, O: 1 }],
    [460, { H: 1, HO: 1 }],
  ])('returns the molecules at step %d', (step, expectedSpecies) => {
    const { topology } = recordHydrogenTransfer(1000).samples.getSample(step);

    expect(countSpecies(topology.molecules)).toEqual(expectedSpecies);
  });

  it('discards an event that the sample at the cut does not yet show', () => {
    const recording = recordHydrogenTransfer(1000);

    recording.truncateAfter(450);

    expect(recording.eventLog.events).toEqual([]);
  });

  it('discards later samples and events when truncated', () => {
    const recording = recordHydrogenTransfer(1000);

    recording.truncateAfter(300);

    expect(recording.samples.lastStep).toBe(300);
    expect(recording.eventLog.events).toEqual([]);
  });

  it('stays under 32 MB when every event splits 300 atoms into 50 molecules', () => {
    const elements = new Array<ElementSymbol>(300).fill('C');
    const getCoordinates = (step: number) =>
      elements.map((_, index) => 1.5 * index + (step < 200 ? 0 : 5 * Math.floor(index / 6)));
    const [report] = analyzeTrajectory({ elements, getCoordinates }, 800);
    const recording = new Recording(elements);

    logEvents(recording.eventLog, listSteps(2 * MAX_EVENT_COUNT), report);

    expect(recording.byteLength).toBeLessThan(32e6);
  });
});
