import { computeRange, computeTicks, formatChartValue } from '@/src/components/ui/chartScale';

describe('computeTicks', () => {
  it.each([
    [-7, 6, ['−5', '0', '5']],
    [0, 0.07, ['0', '0.02', '0.04', '0.06']],
    [1800, 3300, ['2000', '2500', '3000']],
    [2, 2, []],
  ])('labels round values from %d to %d', (min, max, expectedLabels) => {
    expect(computeTicks({ min, max }, 4).map(tick => tick.label)).toEqual(expectedLabels);
  });

  it('has no fractional tick on an integer axis', () => {
    const ticks = computeTicks({ min: 0, max: 2 }, 7, { isInteger: true });

    expect(ticks.map(tick => tick.label)).toEqual(['0', '1', '2']);
  });
});

describe('computeRange', () => {
  it('widens a flat curve to the minimum span', () => {
    expect(computeRange([5, 5], 2)).toEqual({ min: 4, max: 6 });
  });
});

describe('formatChartValue', () => {
  it.each([
    [1.234, '+1.23'],
    [-1.234, '−1.23'],
    [-0.001, '0.00'],
  ])('writes %d as %s when signed', (value, expectedText) => {
    expect(formatChartValue(value, 2, true)).toBe(expectedText);
  });
});
