import { range } from 'd3-array';

import { MAX_EVENT_COUNT } from '@/src/engine/recording/eventLog';
import { logTransfers } from '@/test/support/trajectories';

it('orders events newest first when they arrive out of order', () => {
  const log = logTransfers([20, 10, 40, 30]);

  expect(log.events.map(event => event.step)).toEqual([40, 30, 20, 10]);
});

it('keeps the clips of the newest 100 repeats', () => {
  const log = logTransfers(range(120));

  const clipSteps = log.events.filter(event => event.clip).map(event => event.step);
  expect(clipSteps).toEqual(range(20, 120).reverse());
});

it('keeps the clip of an older event that has not been repeated', () => {
  const log = logTransfers(range(1, 120), {}, logTransfers([0], { equation: 'A → B' }));

  expect(log.events.at(-1)?.clip).not.toBeNull();
});

it('counts the reactions that it drops', () => {
  expect(logTransfers(range(MAX_EVENT_COUNT + 7)).droppedReactionCount).toBe(7);
});

it('never drops a reaction for an exchange', () => {
  const log = logTransfers(range(1, 2 * MAX_EVENT_COUNT), { isExchange: true }, logTransfers([0]));

  expect(log.events).toMatchObject([{ step: 0 }]);
});
