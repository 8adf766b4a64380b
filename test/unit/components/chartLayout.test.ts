import type { ChartData } from '@/src/components/ui/chartData';
import { computeChartLayout } from '@/src/components/ui/chartLayout';
import { createSeries, ENERGY_CHART } from '@/test/fixtures/chart';

const WIDTH = 300;

function computeLayout(changes: Partial<ChartData> = {}) {
  return computeChartLayout({ ...ENERGY_CHART, ...changes }, WIDTH, 150);
}

it('fills the plot with the range of the points', () => {
  const { plot, scaleY } = computeLayout();

  expect([scaleY(-1.25), scaleY(2)]).toEqual([plot.bottom, plot.top]);
});

it('breaks a curve at a missing value', () => {
  const { paths } = computeLayout({ series: [createSeries('A', [1, 2, null, 3, 4])] });

  expect(paths[0].match(/M/g)).toHaveLength(2);
});

it('keeps the last tick label inside the chart', () => {
  const ticks = [{ value: 2, label: 'products' }];

  const label = computeLayout({ xAxis: { ...ENERGY_CHART.xAxis, ticks } }).tickLabels.at(-1)!;

  expect(label.left + label.width).toBeCloseTo(WIDTH);
});

it('labels the last two of three close marks', () => {
  const marks = [400, 500, 600].map((kelvin, index) => ({
    x: 1 + 0.01 * index,
    label: `${kelvin} K`,
  }));

  expect(computeLayout({ marks }).markLabels.map(label => label.text)).toEqual(['600 K', '500 K']);
});

it('writes no space before a degree sign', () => {
  const { tickLabels } = computeLayout({ xAxis: { label: 'Angle', unit: '°' } });

  expect(tickLabels.map(label => label.text)).toContain('0°');
});
