import { timeInRounds, type Timer } from '@/scripts/bench/stepTime/rounds';

function createTimer(getCallTimeMs: () => number): Timer {
  return {
    label: 'Fake',
    supportsInput: () => true,
    timeSlice: async (_, callCount) => ({ callCount, cpuTimeMs: callCount * getCallTimeMs() }),
    close: jest.fn(),
  };
}

describe('timeInRounds', () => {
  it('keeps the ratio of two timers when the machine slows down midway', async () => {
    let sliceCount = 0;
    const getSlowdown = () => (sliceCount++ < 20 ? 1 : 2);
    const timers = [createTimer(getSlowdown), createTimer(() => 10 * getSlowdown())];

    const [fast, slow] = await timeInRounds(timers, 1);

    expect(slow.timesMs[0] / fast.timesMs[0]).toBeCloseTo(10);
  });

  it('excludes a slow first call', async () => {
    const timer = createTimer(jest.fn(() => 2).mockReturnValueOnce(500));

    expect(await timeInRounds([timer], 1)).toMatchObject([{ timesMs: [2] }]);
  });

  it('measures a timer whose one call exceeds the budget of all rounds', async () => {
    const timer = createTimer(() => 100_000);

    expect(await timeInRounds([timer], 1)).toMatchObject([{ timesMs: [100_000] }]);
  });
});
