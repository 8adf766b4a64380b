import {
  describeNetReaction,
  listLogRows,
  selectNextReplay,
} from '@/src/features/timeline/logRows';
import { logTransfers, recordHydrogenTransfer } from '@/test/support/trajectories';

const { events } = logTransfers([10, 30], {}, logTransfers([20], { equation: 'A → B' }));

it('collapses the repeats of an equation into one row', () => {
  const steps = listLogRows(events).map(row => row.events.map(event => event.step));

  expect(steps).toEqual([[30, 10], [20]]);
});

it.each([
  [undefined, '30'],
  ['30', '10'],
  ['10', '30'],
])('replays after the event %s the event %s', (replayedId, expectedId) => {
  expect(selectNextReplay(listLogRows(events)[0], replayedId)?.id).toBe(expectedId);
});

it('has no replay for a row without a clip', () => {
  const [row] = listLogRows([{ ...events[0], clip: null }]);

  expect(selectNextReplay(row)).toBeUndefined();
});

it('has no net equation before a reaction', () => {
  expect(describeNetReaction(recordHydrogenTransfer(100))).toBeNull();
});

it('has the net equation of a run that has outgrown its samples', () => {
  expect(describeNetReaction(recordHydrogenTransfer(100_000, 5000))).toBe(
    'Overall: H₂ + O → OH• + H•'
  );
});
